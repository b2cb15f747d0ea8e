import { remove } from '@/notebook/document/commands';
import { hasWords } from '@/notebook/document/marks';
import type { Files } from '@/platform/files/filesContract';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { salvageFrames, type Salvage } from '../format/frames';
import { isLive, newItem, type Item } from '../format/item';
import { NEVER_SYNCED } from '../format/metadata';
import { isOutdated, replayFiles } from '../format/replay';
import { generationOf, journalPath, newestJournal } from './paths';

/** Where an item's current journal ends. */
export interface JournalEnd {
  generation: number;
  size: number;
  checkpointSize: number;
  nextNumber: number;
}

export interface Recovered {
  item: Item;
  end: JournalEnd;
  damaged: boolean;
  /** The file is in an earlier format. */
  outdated: boolean;
}

/** Reads all that can be read of an item, and writes nothing. Null if there is no such item. */
export async function recover(
  files: Files,
  id: string,
  lastKnown: Pick<Item, 'details' | 'updatedAt'>,
  pause: Pause,
): Promise<Recovered | null> {
  const newest = newestJournal(await files.list(id));
  if (!newest) return null;
  const generation = generationOf(newest);
  const bytes = await files.read(newest.path);
  // Another window replaced it between the two calls.
  if (!bytes) return recover(files, id, lastKnown, pause);

  const read = async (...generations: Salvage[]) => {
    const item = newItem(lastKnown.details, lastKnown.updatedAt);
    return { item, ...(await replayFiles(generations, item, pause)) };
  };
  const file = salvageFrames(bytes);
  const { isWhole, checkpointSize, ...found } = await read(file);
  const damaged = file.damaged || !isWhole;
  // The generation before ended where this one begins, so it can fill holes in the checkpoint.
  const before = damaged && (await files.read(journalPath(id, generation - 1)));
  const { item } = before ? await read(salvageFrames(before), file) : found;
  if (damaged && isLive(item)) {
    const { draft } = item;
    draft.perform(remove({ blocks: draft.blocks.filter((block) => !hasWords(block)) }));
    draft.countSheets();
    item.damage = { kept: [...item.damage.kept, generation], untold: true };
    // Sync then keeps both, rather than letting this copy replace a whole one in the cloud.
    item.sync = NEVER_SYNCED;
  }
  const end = { generation, size: bytes.length, checkpointSize, nextNumber: file.nextNumber };
  return { item, damaged, outdated: isOutdated(file), end };
}
