import { decodeChange } from './change';
import { Contents } from './contents';
import type { Files } from './filesContract';
import { HEADER_SIZE, salvageFrames } from './frames';
import { generationOf, journalPath, newestJournal } from './paths';
import { NEVER_SYNCED } from './schema';

/** Where an item's current journal ends. */
export interface JournalEnd {
  generation: number;
  size: number;
  checkpointSize: number;
  nextNumber: number;
}

export interface Recovered {
  contents: Contents;
  end: JournalEnd;
  damaged: boolean;
}

function replay(bytes: Uint8Array, contents: Contents) {
  const salvage = salvageFrames(bytes);
  let { damaged } = salvage;
  let replayed = 0;
  let checkpointSize = 0;
  for (const body of salvage.bodies) {
    const change = decodeChange(body);
    replayed += HEADER_SIZE + body.length;
    if (change) contents.apply(change);
    else damaged = true;
    if (change?.notes.sealed) checkpointSize = replayed;
  }
  return { nextNumber: salvage.nextNumber, checkpointSize, damaged: damaged || !checkpointSize };
}

/** Reads all that can be read of an item, and writes nothing. Null if there is no such item. */
export async function recover(
  files: Files,
  id: string,
  lastKnown: Pick<Contents, 'subject' | 'updatedAt'>,
): Promise<Recovered | null> {
  const newest = newestJournal(await files.list(id));
  if (!newest) return null;
  const generation = generationOf(newest);
  const bytes = await files.read(newest.path);
  // Another window replaced it between the two calls.
  if (!bytes) return recover(files, id, lastKnown);

  let contents = new Contents(lastKnown.subject, lastKnown.updatedAt);
  const { damaged, ...end } = replay(bytes, contents);
  if (damaged) {
    // The generation before ended where this one begins, so it can fill holes in the checkpoint.
    const before = await files.read(journalPath(id, generation - 1));
    if (before) {
      contents = new Contents(lastKnown.subject, lastKnown.updatedAt);
      replay(before, contents);
      replay(bytes, contents);
    }
    if (contents.subject.kind !== 'deleted') {
      contents.damage = { kept: [...contents.damage.kept, generation], untold: true };
      // Sync then keeps both, rather than letting this copy replace a whole one in the cloud.
      contents.sync = NEVER_SYNCED;
    }
  }
  return { contents, damaged, end: { ...end, generation, size: bytes.length } };
}
