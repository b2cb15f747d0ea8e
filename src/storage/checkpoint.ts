import { patchBetween } from './blockPatch';
import { encodeChange } from './change';
import type { Contents } from './contents';
import type { Notes } from './schema';

/** Long work awaits this between its slices, to let the pen and the screen through. */
export type Pause = () => Promise<void>;

const SLICE_SIZE = 1 << 18;

function* recordsOf(contents: Contents, about: Notes): Generator<Uint8Array> {
  yield encodeChange(contents.changeOf(about));
  for (const block of contents.blocks.values()) {
    yield encodeChange(contents.changeOf({ blocks: [patchBetween(undefined, block)] }));
  }
  for (const sheet of contents.inkedSheets()) {
    const added = contents.packSheet(sheet);
    if (added.length > 0) {
      yield encodeChange(contents.changeOf({}, [{ sheet, removedIds: [], added }]));
    }
  }
  yield encodeChange(contents.changeOf({ ...about, sealed: true }));
}

/**
 * The records that build `contents` from nothing, a slice at a time. There is one for each block and
 * sheet, so that damage costs no more than that, between two that both say what the item is.
 */
export function* checkpointOf(contents: Contents, extras: Notes = {}): Generator<Uint8Array[]> {
  let slice: Uint8Array[] = [];
  let size = 0;
  for (const record of recordsOf(contents, { subject: contents.subject, ...extras })) {
    slice.push(record);
    size += record.length;
    if (size < SLICE_SIZE) continue;
    yield slice;
    [slice, size] = [[], 0];
  }
  if (slice.length > 0) yield slice;
}
