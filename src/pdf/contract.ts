import type { DocumentInfo } from '@/notebook/document/details';
import type { Draft } from '@/notebook/document/draft';
import type { Pause } from '@/platform/scheduling/timeSlices';
import type { SharedFile } from '@/platform/sharing/shareMenuContract';

export const FILE_FORMATS = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  word: {
    extension: 'docx',
    mimeType: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  },
};
export type FileFormat = keyof typeof FILE_FORMATS;

export interface ExportedDocument {
  info: Pick<DocumentInfo, 'title' | 'paper'>;
  draft: Draft;
}

export type ExportFailure = 'failed' | 'outOfSpace';

export interface RenderOptions {
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
}

/** Makes a file's bytes. `pause` lets other work run, and throws once the export is canceled. */
export type FileWriter = (
  doc: ExportedDocument,
  pause: Pause,
  onProgress?: RenderOptions['onProgress'],
) => Promise<Uint8Array<ArrayBuffer>>;

export interface PdfExporter {
  format: FileFormat;
  /** Renders the document as it is now. It may be edited while the work goes on. */
  render(
    doc: ExportedDocument,
    options?: RenderOptions,
  ): Promise<{ file: SharedFile } | { error: ExportFailure | 'cancelled' }>;
}
