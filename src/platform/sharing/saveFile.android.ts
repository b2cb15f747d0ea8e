import { errorCodes, isErrorWithCode, saveDocuments } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { appendToFile } from '../files/appendToFile';
import { isOutOfSpace } from '../files/isOutOfSpace';
import { newExportCopy } from './exportCopies';
import type { SaveFile } from './saveFileContract';
import { saveInFolder } from './saveInFolder';

async function saveAs(source: File, fileName: string, mimeType: string): ReturnType<SaveFile> {
  try {
    const [{ uri, error }] = await saveDocuments({ sourceUris: [source.uri], fileName, mimeType });
    if (!error) return 'saved';
    new File(uri).delete();
    throw new Error(error);
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return 'cancelled';
    throw error;
  }
}

/** Android's folder picker refuses Downloads. "Save as" allows it, but only copies a finished file. */
export const saveFile: SaveFile = async (file) => {
  const copy = newExportCopy('outgoing');
  try {
    for await (const chunk of file.chunks) appendToFile(copy, chunk);
  } catch (error) {
    if (copy.exists) copy.delete();
    // Work that a full device cannot save must still get out, to a memory card or a drive.
    if (isOutOfSpace(error)) return saveInFolder(file);
    throw error;
  }
  return saveAs(copy, file.name, file.mimeType).finally(() => copy.exists && copy.delete());
};
