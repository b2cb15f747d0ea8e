import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { appendToFile } from '../files/appendToFile';
import type { ShareMenu } from './shareMenuContract';

/** Inside the library, which is in no cloud backup and goes with "Erase everything". */
const copies = () => new Directory(Paths.document, 'library', 'exports');

export const shareMenu: ShareMenu = {
  async offer({ name, mimeType, bytes }) {
    // The receiving app may read a copy long after the sheet has closed, so none is reused.
    const copy = new File(copies(), randomUUID(), name);
    try {
      appendToFile(copy, bytes);
      await shareAsync(copy.uri, { mimeType });
      return true;
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
  },
  async removeCopies() {
    if (copies().exists) copies().delete();
  },
};
