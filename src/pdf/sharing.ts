import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { appendToFile } from '@/storage/deviceFile';
import { PDF_TYPE, type PdfSharing } from './contract';

/** Inside the library, which is in no cloud backup and goes with "Erase everything". */
const copies = () => new Directory(Paths.document, 'library', 'exports');

export const sharing: PdfSharing = {
  async share({ name, bytes }) {
    // The receiving app may read a copy long after the sheet has closed, so none is reused.
    const copy = new File(copies(), randomUUID(), name);
    try {
      appendToFile(copy, bytes);
      await shareAsync(copy.uri, { mimeType: PDF_TYPE, UTI: 'com.adobe.pdf' });
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
  },
  async removeCopies() {
    if (copies().exists) copies().delete();
  },
};
