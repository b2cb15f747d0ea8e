import { Directory, File, Paths } from 'expo-file-system';
import { appendToFile } from './appendToFile';
import { FileCutShort, type FileEntry, type Files } from './filesContract';

/** Never removed, since this folder carries the mark that keeps it out of iCloud backups. */
const ROOT = 'library';

const fileAt = (path: string) => new File(Paths.document, ROOT, path);

function entriesUnder(prefix: string): FileEntry[] {
  const folder = new Directory(Paths.document, ROOT, prefix);
  if (!folder.exists) return [];
  return folder
    .list()
    .flatMap((child) =>
      child instanceof File
        ? { path: prefix + child.name, size: child.size }
        : entriesUnder(`${prefix}${child.name}/`),
    );
}

export const files: Files = {
  list: async (folder) => entriesUnder(folder ? `${folder}/` : ''),
  async read(path) {
    const file = fileAt(path);
    return file.exists ? file.bytes() : null;
  },
  async append(path, bytes, leastSize = 0) {
    const file = fileAt(path);
    if ((file.exists ? file.size : 0) < leastSize) throw new FileCutShort();
    appendToFile(file, bytes);
  },
  async overwrite(path, bytes) {
    const file = fileAt(path);
    if (file.exists) file.delete();
    appendToFile(file, bytes);
  },
  rename: async (path, to) => fileAt(path).rename(fileAt(to).name),
  async remove(path) {
    const file = fileAt(path);
    if (!file.exists) return;
    const folder = file.parentDirectory;
    file.delete();
    if (path.includes('/') && folder.list().length === 0) folder.delete();
  },
};
