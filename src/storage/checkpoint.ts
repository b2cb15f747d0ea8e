import { patchBetween } from './blockPatch';
import { encodeChange } from './change';
import type { Contents } from './contents';
import type { Notes } from './schema';

/**
 * The records that build `contents` from nothing: one for each sheet and block, so that damage
 * costs no more than that, between two that both carry `about`.
 */
export function* checkpointOf(contents: Contents, about: Notes): Generator<Uint8Array> {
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
