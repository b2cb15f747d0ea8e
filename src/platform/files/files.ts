import { Directory, File, Paths } from 'expo-file-system';
import { atOnce, inSlices, WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { timeSlices } from '../scheduling/timeSlices';
import { appendToFile } from './appendToFile';
import { FileCutShort, type FileEntry, type Files } from './filesContract';

/** Never removed, since this folder carries the mark that keeps it out of iCloud backups. */
const ROOT = 'library';

const fileAt = (path: string) => new File(Paths.document, ROOT, path);

function* listing(prefix: string): Steps<FileEntry[]> {
  const folder = new Directory(Paths.document, ROOT, prefix);
  const children = folder.exists ? folder.list() : [];
  // Before any pause, in which one of them could be removed.
  const found = children.flatMap((child) =>
    child instanceof File ? { path: prefix + child.name, size: child.size } : [],
  );
  for (const child of children) {
    if (child instanceof File) continue;
    yield WORK_PER_PAUSE;
    found.push(...(yield* listing(`${prefix}${child.name}/`)));
  }
  return found;
}

export const files: Files = {
  // Each folder takes several calls that hold the thread. A save lists only its own, and never waits.
  list: async (folder) =>
    folder ? atOnce(listing(`${folder}/`)) : inSlices(listing(''), timeSlices()),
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
