import { sizeOf } from '@/platform/bytes';
import { StorageError } from '../errors';
import { checkpointOf } from '../format/checkpoint';
import { framed } from '../format/frames';
import { isLive } from '../format/item';
import type { Entry } from '../library/entry';
import type { Library } from '../library/library';
import {
  BACKUP_LIMITS,
  ENDING,
  ITEM_LABEL,
  MANIFEST_LABEL,
  OPENING,
  utf8,
  type Progress,
} from './backupFormat';
import { inBatches } from './batches';

/** Small items go out together, since each piece costs a write of its own. */
const SMALLEST_PIECE = 1 << 18;

async function* readAll(library: Library, entries: Entry[], onLeftOut: (id: string) => void) {
  const read = async ({ id, sheetCount }: Entry) => {
    const item = await library.read(id).catch(() => void onLeftOut(id));
    return { id, sheetCount, item };
  };
  for await (const batch of inBatches(entries, ({ sheetCount }) => sheetCount)) {
    yield* await Promise.all(batch.map(read));
  }
}

/** The whole library as one file, unsaved work included. It keeps to the limits of a restore. */
export async function* backupOf(
  library: Library,
  { report, pause }: Progress,
  onLeftOut: (id: string) => void,
  limits = BACKUP_LIMITS,
): AsyncGenerator<Uint8Array> {
  const entries = [...library.entries.values()].filter(({ details }) => details.kind !== 'deleted');
  const manifest = JSON.stringify(entries.map(({ id, details }) => ({ id, details })));
  const waiting: Uint8Array[] = [OPENING, utf8(MANIFEST_LABEL + manifest)];
  let [frames, size] = [0, 0];
  const nextPiece = () => {
    const bodies = waiting.splice(0);
    const bytes = framed(bodies, frames);
    frames += bodies.length;
    size += bytes.length;
    if (size > limits.file) throw new StorageError('tooLarge');
    return bytes;
  };
  const allSheets = entries.reduce((sum, { sheetCount }) => sum + sheetCount, 0);
  let doneSheets = 0;

  for await (const { id, sheetCount, item } of readAll(library, entries, onLeftOut)) {
    if (item && isLive(item)) {
      waiting.push(utf8(ITEM_LABEL + id));
      let [itemSize, records] = [0, 0];
      for (const slice of checkpointOf(item, { view: item.view })) {
        itemSize += sizeOf(slice);
        if (itemSize > limits.item) throw new StorageError('tooLarge');
        waiting.push(...slice);
        if (sizeOf(waiting) >= SMALLEST_PIECE) yield nextPiece();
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
