import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';
import type { ExportedDocument, ExportFailure, FileFormat, PdfExporter } from '@/pdf/contract';
import { failureOf, pdfExporter } from '@/pdf/exporter';
import { shareFile } from '@/platform/sharing/shareFile';
import { saveFile } from '@/platform/sharing/saveFile';
import type { SharedFile } from '@/platform/sharing/shareMenuContract';
import { showToast } from '@/store/toast';

interface ExportState {
  format: FileFormat;
  /** Null unless a file is being made. */
  percent: number | null;
  failure: ExportFailure | null;
  /** Cancels the work, or puts its failure away. */
  dismiss(): void;
}

/** A store, so that progress renders the strip and not the whole editor. */
export type ExportJob = StoreApi<ExportState>;

const IDLE = { percent: null, failure: null, dismiss() {} };

/** One export at a time. Leaving the editor cancels it. */
export function usePdfExport(getDocument: () => ExportedDocument) {
  const { t } = useTranslation();
  const [job] = useState(() => createStore<ExportState>(() => ({ ...IDLE, format: 'pdf' })));
  useEffect(() => () => job.getState().dismiss(), [job]);

  const announce = (outcome: 'saved' | 'cancelled', format: FileFormat) =>
    showToast(t(`exporting.${outcome}`, { file: t(`exporting.formats.${format}`) }));
  const fail = (failure: ExportFailure) =>
    job.setState({ percent: null, failure, dismiss: () => job.setState(IDLE) });

  async function exportTo(
    deliver: (file: SharedFile, format: FileFormat) => Promise<void>,
    { format, render }: PdfExporter,
  ) {
    if (job.getState().percent !== null) return;
    const cancel = new AbortController();
    job.setState({ format, percent: 0, failure: null, dismiss: () => cancel.abort() });
    const result = await render(getDocument(), {
      signal: cancel.signal,
      onProgress: (done) => job.setState({ percent: Math.floor(done * 100) }),
    });
    job.setState(IDLE);
    if ('file' in result)
      await deliver(result.file, format).catch((cause) => fail(failureOf(cause)));
    else if (result.error === 'cancelled') announce('cancelled', format);
    else fail(result.error);
  }

  async function saveCopy({ name, mimeType, bytes }: SharedFile, format: FileFormat) {
    const outcome = await saveFile({ name, mimeType, chunks: [bytes] });
    if (outcome === 'saved') announce('saved', format);
  }

  return {
    share: (exporter = pdfExporter) => void exportTo(shareFile, exporter),
    save: (exporter = pdfExporter) => void exportTo(saveCopy, exporter),
    job,
  };
}

export type Exporting = ReturnType<typeof usePdfExport>;
