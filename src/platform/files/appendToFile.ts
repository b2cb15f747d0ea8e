import { FileMode, Paths, type File } from 'expo-file-system';

/** A file system needs some room of its own to take any write at all. */
const WORKING_ROOM = 1 << 20;

/** Through a handle, because `File.write` appends with a call that crashes iOS on a full disk. */
export function appendToFile(file: File, bytes: Uint8Array): void {
  try {
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(FileMode.Append);
    try {
      handle.writeBytes(bytes);
    } finally {
      handle.close();
    }
  } catch (cause) {
    // iOS words its errors in the writer's language, and gives none when `create` finds no room.
    if (Paths.availableDiskSpace < bytes.length + WORKING_ROOM)
      throw new Error('ENOSPC', { cause });
    throw cause;
  }
}
