import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import type { ExportFailure, PdfExporter } from './contract';
import { pdfFileName } from './fileName';

export const failureOf = (cause: unknown): ExportFailure =>
  isOutOfSpace(cause) ? 'outOfSpace' : 'failed';

export const pdfExporter: PdfExporter = {
  async render({ info, draft }, options = {}) {
    const frozen = { info: { ...info }, draft: draft.snapshot() };
    try {
      // The PDF library and the font are large, and most sessions never need them.
      const { writePdf } = await import('./writePdf');
      const bytes = await writePdf(frozen, options);
      return { file: { name: pdfFileName(frozen.info.title), bytes } };
    } catch (cause) {
      return { error: options.signal?.aborted ? 'cancelled' : failureOf(cause) };
    }
  },
};
