import { handOver } from '@/storage/handOver';
import { PDF_TYPE, type PdfSharing } from './contract';

export const sharing: PdfSharing = {
  async share({ name, bytes }) {
    try {
      await navigator.share({ files: [new File([bytes], name, { type: PDF_TYPE })] });
    } catch (error) {
      if ((error as Error).name === 'AbortError') return;
      // Some browsers share no files, and the rest refuse once the tap is a few seconds old.
      await handOver({ name, mimeType: PDF_TYPE, chunks: [bytes] });
    }
  },
  async removeCopies() {},
};
