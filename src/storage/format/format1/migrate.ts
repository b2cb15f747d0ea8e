import { add, addingStrokes } from '@/notebook/document/commands/add';
import { EncodedInk } from '@/notebook/document/encodedInk';
import { inReadingOrder, type TextBlock } from '@/notebook/document/marks';
import { applySplice } from '@/notebook/text/splice';
import { mapping, type Steps } from '@/work/steps';
import { FRAME_WORK } from '../frames';
import type { Item } from '../item';
import { findingFormat1Boxes } from './layout';
import { decodeFormat1Record, type BlockPatch } from './records';

/** Format 1 kept whole text blocks, and each stroke on every sheet that it touches. */
class Format1Writing {
  readonly sheets = new Map<number, EncodedInk>();
  readonly blocks = new Map<string, TextBlock>();
  /** Those that lost a patch to damage. Later ones no longer line up: they may add, but not cut. */
  private readonly damagedBlockIds = new Set<string>();

  patchBlock({ splice, ...block }: BlockPatch): void {
    const { id } = block;
    const old = this.blocks.get(id)?.text ?? '';
    if (!splice) this.damagedBlockIds.delete(id);
    else if (splice.of !== old.length) this.damagedBlockIds.add(id);
    const { at, cut } = splice ?? { at: 0, cut: old.length };
    const typed = { at, cut: this.damagedBlockIds.has(id) ? 0 : cut, text: block.text };
    this.blocks.set(id, { ...block, text: applySplice(old, typed) });
  }
}

/**
 * Reads records of format 1 into a new item. The same writing always gives the same draft, from a
 * journal or from a backup. Tells whether they were all readable, with a whole checkpoint.
 */
export function* migratingFormat1(bodies: readonly Uint8Array[], item: Item): Steps<boolean> {
  const { draft } = item;
  const writing = new Format1Writing();
  const decoded = yield* mapping(bodies, decodeFormat1Record);
  const records = decoded.filter((record) => record !== null);
  for (const { updatedAt, nextStrokeId, sheets, fields } of records) {
    const { subject: details = item.details, view = item.view, sync = item.sync } = fields;
    const damage = fields.damage ?? item.damage;
    Object.assign(item, { details, view, sync, damage, updatedAt, writtenAt: updatedAt });
    draft.nextStrokeId = Math.max(draft.nextStrokeId, nextStrokeId);
    for (const { sheet, ...patch } of sheets)
      writing.sheets.set(sheet, (writing.sheets.get(sheet) ?? EncodedInk.EMPTY).with(patch));
    for (const id of fields.removedBlocks ?? []) writing.blocks.delete(id);
    for (const patch of fields.blocks ?? []) writing.patchBlock(patch);
    yield FRAME_WORK;
  }

  for (const change of add({ blocks: [...writing.blocks.values()].sort(inReadingOrder) })(draft)) {
    draft.apply(change);
    yield FRAME_WORK;
  }
  yield* draft.text.layOutInSteps();
  const seen = new Set<number>();
  for (const [, ink] of [...writing.sheets].sort(([a], [b]) => a - b)) {
    const strokes = (yield* ink.decodeInSteps()).filter(({ id }) => !seen.has(id));
    for (const { id } of strokes) seen.add(id);
    for (const change of yield* addingStrokes(draft, strokes, findingFormat1Boxes))
      draft.apply(change);
  }
  draft.countSheets();
  return records.length === bodies.length && records.some(({ fields }) => fields.sealed);
}
