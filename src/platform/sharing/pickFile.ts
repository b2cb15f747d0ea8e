import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode, type FileHandle } from 'expo-file-system';
import type { PickFile } from './pickFileContract';

/** iOS hands over a copy in a temporary folder, where no writing may stay. Android, the original. */
const TEMPORARY_COPY = /^file:.*\/tmp\/[^/]+-Inbox\//;

/**
 * Reads through one handle, because on Android closing a handle leaves a picked document's
 * descriptor open. The garbage collector closes it, even while it is in use: so a failed read is
 * tried once more, on a new handle.
 */
function readerOf(file: File) {
  let handle: FileHandle | undefined;
  const close = () => {
    handle?.close();
    handle = undefined;
  };
  const readOnce = async (offset: number, length: number) => {
    handle ??= file.open(FileMode.ReadOnly);
    handle.offset = offset;
    return handle.readBytes(length);
  };
  const read = (offset: number, length: number) =>
    readOnce(offset, length).catch(() => {
      close();
      return readOnce(offset, length);
    });
  return { read, close };
}

export const pickFile: PickFile = async (work) => {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
  if (!picked) return null;
  const file = new File(picked.uri);
  const { read, close } = readerOf(file);
  try {
    return await work({ size: file.size, read });
  } finally {
    close();
    if (TEMPORARY_COPY.test(picked.uri)) file.delete();
  }
};
