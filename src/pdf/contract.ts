import type { DocumentInfo } from '@/notebook/document/details';
import type { Draft } from '@/notebook/document/draft';

export const PDF_TYPE = 'application/pdf';

export interface ExportedDocument {
  info: Pick<DocumentInfo, 'title' | 'paper'>;
  draft: Draft;
}

export interface PdfFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export type ExportFailure = 'failed' | 'outOfSpace';

export interface RenderOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

export interface PdfExporter {
  /** Renders the document as it is now. It may be edited while the work goes on. */
  render(
    doc: ExportedDocument,
    options?: RenderOptions,
  ): Promise<{ file: PdfFile } | { error: ExportFailure | 'cancelled' }>;
}
