import { shareAsync } from 'expo-sharing';
import { appendToFile } from '../files/appendToFile';
import { newExportCopy, removeExportCopies } from './exportCopies';
import type { ShareMenu } from './shareMenuContract';

export const shareMenu: ShareMenu = {
  async offer({ name, mimeType, bytes }) {
    const copy = newExportCopy(name);
    try {
      appendToFile(copy, bytes);
      await shareAsync(copy.uri, { mimeType });
      return true;
    } catch (error) {
      if (copy.exists) copy.delete();
      throw error;
    }
  },
  removeCopies: removeExportCopies,
};
