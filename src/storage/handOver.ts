import { Directory } from 'expo-file-system';
import { Platform } from 'react-native';
import { appendToFile } from './deviceFile';
import type { HandOver } from './handOverContract';

async function pickFolder(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancelled/i.test(String(error))) return null;
    throw error;
  }
}

/** "Essay 2.pdf" when "Essay.pdf" is there already. */
function freeName(folder: Directory, name: string): string {
  const plain = (text: string) => text.normalize('NFC').toLowerCase();
  const taken = new Set(folder.list().map((child) => plain(child.name)));
  let candidate = name;
  for (let number = 2; taken.has(plain(candidate)); number++) {
    candidate = name.replace(/(\.[^.]*)?$/, ` ${number}$1`);
  }
  return candidate;
}

export const handOver: HandOver = async ({ name, mimeType, chunks }) => {
  const folder = await pickFolder();
  if (!folder) return 'cancelled';
  const file = folder.createFile(freeName(folder, name), mimeType);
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
