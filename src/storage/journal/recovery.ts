import type { FileEntry, Files } from '@/platform/files/filesContract';
import { inSlices } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { salvaging, type Salvage } from '../format/frames';
import { isGone, isLive, newItem, type Item } from '../format/item';
import { mending } from '../format/mend';
import { NEVER_SYNCED } from '../format/metadata';
import { isOutdated, replayFiles } from '../format/replay';
import { NO_FILE, type JournalEnd } from './generations';
import { generationOf, journalPath, newestJournal, segmentOf } from './paths';

export interface Recovered {
  item: Item;
  end: JournalEnd;
  damaged: boolean;
  /** Nothing can be appended to the file. */
  outdated: boolean;
  /** The file as the index remembers it, if less than that was found. */
  cutFrom?: FileEntry;
}

/** What the index remembers of an item. */
interface LastKnown extends Pick<Item, 'details' | 'updatedAt'> {
  savedAs?: FileEntry | null;
  cutFrom?: FileEntry;
}

const fallsShortOf = (file: FileEntry, { generation, size }: JournalEnd) =>
  generation === generationOf(file) ? size < file.size : generation < generationOf(file);

/** Reads all that can be read of an item, and writes nothing. Null if there is no such item. */
export async function recover(
  files: Files,
  id: string,
  lastKnown: LastKnown,
  pause: Pause,
): Promise<Recovered | null> {
  const found = await files.list(id);
  const newest = newestJournal(found);
  // Deleting removes earlier versions first, so where only they are left the journal was lost.
  if (!newest && !found.some(segmentOf)) return null;
  const bytes = newest ? await files.read(newest.path) : new Uint8Array();
  // Another window replaced it between the two calls.
  if (!bytes) return recover(files, id, lastKnown, pause);
  const generation = newest ? generationOf(newest) : 0;
  return recoverGeneration(files, { id, generation, bytes }, lastKnown, pause);
}

export async function recoverGeneration(
  files: Files,
  { id, generation, bytes }: { id: string; generation: number; bytes: Uint8Array },
  lastKnown: LastKnown & Partial<Pick<Item, 'trash'>>,
  pause: Pause,
): Promise<Recovered> {
  const read = async (...generations: Salvage[]) => {
    const item = newItem(lastKnown.details, lastKnown.updatedAt);
    const outcome = await replayFiles(generations, item, pause);
    // No record said what the item is.
    if (item.details === lastKnown.details) item.trash = lastKnown.trash ?? null;
    return { item, ...outcome };
  };
  const file = await inSlices(salvaging(bytes), pause);
  const { isWhole, checkpointSize, ...found } = await read(file);
  const end = { generation, size: bytes.length, checkpointSize, nextNumber: file.nextNumber };
  const remembered = lastKnown.savedAs ?? lastKnown.cutFrom;
  const cutFrom = remembered && fallsShortOf(remembered, end) ? remembered : undefined;
  if (cutFrom) end.generation = generationOf(cutFrom);
  const damaged = file.damaged || !isWhole || !!cutFrom;
  // The generation before ended where this one begins, so it can fill holes in the checkpoint.
  const before =
    damaged && !isGone(found.item) && (await files.read(journalPath(id, generation - 1)));
  const { item } = before ? await read(await inSlices(salvaging(before), pause), file) : found;
  if (isLive(item)) item.trash = null;
  if (damaged && !isGone(item)) {
    await inSlices(mending(item.draft), pause);
    item.damage = { kept: [...item.damage.kept, generation], untold: true };
    // Sync then keeps both, rather than letting this copy replace a whole one in the cloud.
    item.sync = NEVER_SYNCED;
  }
  return { item, damaged, outdated: isOutdated(file), end, cutFrom };
}

/** An empty item in the place of one that cannot be read. Changing it keeps every file it has. */
export async function standInFor(
  files: Files,
  id: string,
  { details, updatedAt, sync, trash }: Pick<Item, 'details' | 'updatedAt' | 'sync' | 'trash'>,
): Promise<Recovered> {
  const kept = (await files.list(id)).map(generationOf).filter(Boolean);
  const item = { ...newItem(details, updatedAt), sync, trash, damage: { kept, untold: true } };
  const end = { ...NO_FILE, generation: Math.max(0, ...kept) };
  return { item, damaged: false, outdated: true, end };
}
