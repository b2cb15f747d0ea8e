import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { penLifted, timeSlices } from '@/platform/scheduling/timeSlices';
import {
  FILE_FORMATS,
  type ExportFailure,
  type FileFormat,
  type FileWriter,
  type PdfExporter,
} from './contract';
import { fileNameOf } from './fileName';
import { thinned } from './progress';

export const failureOf = (cause: unknown): ExportFailure =>
  isOutOfSpace(cause) ? 'outOfSpace' : 'failed';

/** The libraries and the font are large and seldom needed, so `load` fetches them on first use. */
const exporterOf = (format: FileFormat, load: () => Promise<FileWriter>): PdfExporter => ({
  format,
  async render({ info, draft }, { signal, onProgress } = {}) {
    const frozen = { info: { ...info }, draft: draft.snapshot() };
    const { extension, mimeType } = FILE_FORMATS[format];
    try {
      // Loading cannot pause, so it is done in the tap, and never under the pen.
      await penLifted();
      const write = await load();
      const bytes = await write(frozen, timeSlices(signal), onProgress && thinned(onProgress));
      return { file: { name: fileNameOf(frozen.info.title, extension), mimeType, bytes } };
    } catch (cause) {
      return { error: signal?.aborted ? 'cancelled' : failureOf(cause) };
    }
  },
});

export const pdfExporter = exporterOf('pdf', async () => (await import('./writePdf')).writePdf);

export const cleanCopyExporters: Record<FileFormat, PdfExporter> = {
  pdf: exporterOf('pdf', async () => (await import('./writePdf')).writeCleanPdf),
  word: exporterOf('word', async () => (await import('./writeWord')).writeWord),
};
