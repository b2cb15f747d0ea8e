import { joinBytes, sizeOf } from '@/platform/bytes';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { inSlices } from '@/work/steps';
import { StorageError } from '../errors';
import { checkpointOf } from '../format/checkpoint';
import { framing } from '../format/frames';
import { isLive } from '../format/item';
import { encodingJson, utf8 } from '../format/json';
import { WRITE_SIZE } from '../format/writes';
import type { Entry } from '../library/entry';
import type { Library } from '../library/library';
import {
  BACKUP_LIMITS,
  ENDING,
  ITEM_LABEL,
  MANIFEST_LABEL,
  OPENING,
  type Progress,
} from './backupFormat';
import { inBatches } from './batches';

/** Told of each item that could not be read and is left out, or that has lost writing to damage. */
type OnFlaw = (id: string, flaw: 'leftOut' | 'damaged') => void;

async function* readAll(library: Library, entries: Entry[], onFlaw: OnFlaw, pause: Pause) {
  const read = async ({ id, sheetCount }: Entry) => {
    const item = await library.read(id).catch(() => void onFlaw(id, 'leftOut'));
    if (item?.damage.untold) onFlaw(id, 'damaged');
    return { id, sheetCount, item };
  };
  for await (const batch of inBatches(entries, ({ sheetCount }) => sheetCount)) {
    const reads = [];
    // Begun together, their first steps would outlast a slice.
    for (const entry of batch) {
      await pause();
      reads.push(read(entry));
    }
    yield* await Promise.all(reads);
  }
}

/** Items as one file, unsaved work included. It keeps to the limits of a restore. */
export async function* backupOfItems(
  library: Library,
  entries: Entry[],
  { report, pause }: Progress,
  onFlaw: OnFlaw,
  limits = BACKUP_LIMITS,
): AsyncGenerator<Uint8Array> {
  const listed = entries.map(({ id, details }) => ({ id, details }));
  const manifest = await inSlices(encodingJson(listed), pause);
  const waiting: Uint8Array[] = [OPENING, joinBytes([utf8(MANIFEST_LABEL), manifest])];
  let [frames, size] = [0, 0];
  const nextPiece = async () => {
    const bodies = waiting.splice(0);
    const bytes = await inSlices(framing(bodies, frames), pause);
    frames += bodies.length;
    size += bytes.length;
    if (size > limits.file) throw new StorageError('tooLarge');
    return bytes;
  };
  const allSheets = entries.reduce((sum, { sheetCount }) => sum + sheetCount, 0);
  let doneSheets = 0;

  for await (const { id, sheetCount, item } of readAll(library, entries, onFlaw, pause)) {
    if (item && isLive(item)) {
      waiting.push(utf8(ITEM_LABEL + id));
      let [itemSize, records] = [0, 0];
      for await (const slice of checkpointOf(item, { view: item.view }, pause)) {
        itemSize += sizeOf(slice);
        if (itemSize > limits.item) throw new StorageError('tooLarge');
        waiting.push(...slice);
        // Small items go out together.
        if (sizeOf(waiting) >= WRITE_SIZE) yield nextPiece();
        records += slice.length;
        report((doneSheets + Math.min(records, sheetCount)) / allSheets);
        await pause();
      }
    }
    doneSheets += sheetCount;
  }
  waiting.push(ENDING);
  yield nextPiece();
}

export const liveEntries = ({ entries }: Library) =>
  [...entries.values()].filter(({ details }) => details.kind !== 'deleted');

/** The whole library, without Recently deleted and earlier versions. */
export const backupOf = (
  library: Library,
  progress: Progress,
  onFlaw: OnFlaw,
  limits = BACKUP_LIMITS,
) => backupOfItems(library, liveEntries(library), progress, onFlaw, limits);
