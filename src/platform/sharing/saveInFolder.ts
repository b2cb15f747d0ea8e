import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { appendToFile } from '../files/appendToFile';
import type { SaveFile } from './saveFileContract';
import { unusedFileName } from './unusedFileName';

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

/** Writes straight into a folder that the writer picks, and so needs no room on the device. */
export const saveInFolder: SaveFile = async ({ name, mimeType, chunks }) => {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  const taken = folder.list().map((child) => child.name);
  const file = folder.createFile(unusedFileName(name, taken), mimeType);
  try {
    let append = false;
    for await (const chunk of chunks) {
      // Android's handle never closes a picked document, so its drive is not told that it is whole.
      if (Platform.OS === 'android') file.write(chunk, { append });
      else appendToFile(file, chunk);
      append = true;
    }
  } catch (error) {
    if (file.exists) file.delete();
    throw error;
  }
  return 'saved';
};
