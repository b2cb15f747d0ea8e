import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/** Inside the library, which is in no cloud backup and goes with "Erase everything". */
const folder = () => new Directory(Paths.document, 'library', 'exports');

/** A place for a file on its way out. An app may read one long after it was shared, so none is reused. */
export const newExportCopy = (name: string) => new File(folder(), randomUUID(), name);

export async function removeExportCopies(): Promise<void> {
  if (folder().exists) folder().delete();
}
