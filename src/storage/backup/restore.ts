import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import { isLive, type Item } from '../format/item';
import { checkInk } from '../format/unpack';
import { addIfAbsent, keepCopy } from '../library/copies';
import type { Library } from '../library/library';
import { sameWriting } from '../library/sameWriting';
import type { Progress } from './backupFormat';
import { inBatches } from './batches';
import { itemsIn } from './readBackup';

/** How many documents came back, how many differed and were kept as copies, and how many folders. */
export interface Restored {
  documents: number;
  copies: number;
  folders: number;
}

/** Reads a whole backup and changes nothing. Rejects with a `StorageError` that names what is wrong. */
export async function checkBackup(file: IncomingFile, progress: Progress): Promise<void> {
  for await (const { item } of itemsIn(file, progress)) {
    await checkInk(item.draft, progress.pause);
    await progress.pause();
  }
}

async function restoreItem(
  library: Library,
  id: string,
  item: Item,
): Promise<keyof Restored | null> {
  const isDocument = item.details.kind === 'document';
  // An unlisted id needs no reading, since `addIfAbsent` looks at the disk itself.
  const here = library.entries.has(id)
    ? await library.read(id).catch(() => 'unreadable' as const)
    : null;
  if (here !== 'unreadable') {
    if (!here || !isLive(here)) {
      if (await addIfAbsent(library, id, item)) return isDocument ? 'documents' : 'folders';
      // Another window has just put it there.
      return restoreItem(library, id, item);
    }
    if (sameWriting(here, item)) return null;
  }
  return isDocument && (await keepCopy(library, id, item, 'restored copy')) ? 'copies' : null;
}

/**
 * Adds what a checked backup has and the library lacks, and never changes what is there. Each item
 * arrives whole or not at all, so after a stop, restoring again adds the rest.
 */
export async function restore(library: Library, file: IncomingFile, progress: Progress) {
  const restored: Restored = { documents: 0, copies: 0, folders: 0 };
  const items = itemsIn(file, progress);
  for await (const batch of inBatches(items, ({ item }) => item.draft.sheetCount)) {
    const restoring = batch
      .filter(({ item }) => isLive(item))
      .map(({ id, item }) => restoreItem(library, id, item));
    // After a failure, none may still be writing when it is reported.
    await Promise.allSettled(restoring);
    for (const outcome of await Promise.all(restoring)) if (outcome) restored[outcome]++;
    await progress.pause();
  }
  return restored;
}
