import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, type StoreApi } from 'zustand';
import { PDF_TYPE, type ExportedDocument, type ExportFailure, type PdfFile } from '@/pdf/contract';
import { failureOf, pdfExporter } from '@/pdf/exporter';
import { shareFile } from '@/platform/sharing/shareFile';
import { saveFile } from '@/platform/sharing/saveFile';
import { showToast } from '@/store/toast';

interface ExportState {
  /** Null unless a PDF is being made. */
  percent: number | null;
  failure: ExportFailure | null;
  /** Cancels the work, or puts its failure away. */
  dismiss(): void;
}

/** A store, so that progress renders the strip and not the whole editor. */
export type ExportJob = StoreApi<ExportState>;

const IDLE: ExportState = { percent: null, failure: null, dismiss() {} };

/** One export at a time. Leaving the editor cancels it. */
export function usePdfExport(getDocument: () => ExportedDocument) {
  const { t } = useTranslation();
  const [job] = useState(() => createStore<ExportState>(() => IDLE));
  useEffect(() => () => job.getState().dismiss(), [job]);

  const fail = (failure: ExportFailure) =>
    job.setState({ percent: null, failure, dismiss: () => job.setState(IDLE) });

  async function exportTo(deliver: (file: PdfFile) => Promise<void>) {
    if (job.getState().percent !== null) return;
    const cancel = new AbortController();
    job.setState({ percent: 0, failure: null, dismiss: () => cancel.abort() });
    const result = await pdfExporter.render(getDocument(), {
      signal: cancel.signal,
      onProgress: (done) => job.setState({ percent: Math.floor(done * 100) }),
    });
    job.setState(IDLE);
    if ('file' in result) await deliver(result.file).catch((cause) => fail(failureOf(cause)));
    else if (result.error === 'cancelled') showToast(t('exporting.cancelled'));
    else fail(result.error);
  }

  async function saveCopy({ name, bytes }: PdfFile) {
    const outcome = await saveFile({ name, mimeType: PDF_TYPE, chunks: [bytes] });
    if (outcome === 'saved') showToast(t('exporting.saved'));
  }

  return {
    share: () => void exportTo((file) => shareFile({ ...file, mimeType: PDF_TYPE })),
    save: () => void exportTo(saveCopy),
    job,
  };
}
