import { add } from '@/notebook/document/commands';
import { EncodedInk } from '@/notebook/document/encodedInk';
import { inReadingOrder, type Marks, type TextBlock } from '@/notebook/document/marks';
import { applySplice } from '@/notebook/text/splice';
import type { Pause } from '@/platform/scheduling/timeSlices';
import type { Item } from '../item';
import { format1CellBoxes } from './layout';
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
 * journal or from a backup. Resolves to whether they were all readable, with a whole checkpoint.
 */
export async function migrateFormat1(bodies: readonly Uint8Array[], item: Item, pause: Pause) {
  const { draft } = item;
  const writing = new Format1Writing();
  const records = bodies.map(decodeFormat1Record).filter((record) => record !== null);
  for (const { updatedAt, nextStrokeId, sheets, fields } of records) {
    const { subject: details = item.details, view = item.view, sync = item.sync } = fields;
    const damage = fields.damage ?? item.damage;
    Object.assign(item, { details, view, sync, damage, updatedAt, writtenAt: updatedAt });
    draft.nextStrokeId = Math.max(draft.nextStrokeId, nextStrokeId);
    for (const { sheet, ...patch } of sheets)
      writing.sheets.set(sheet, (writing.sheets.get(sheet) ?? EncodedInk.EMPTY).with(patch));
    for (const id of fields.removedBlocks ?? []) writing.blocks.delete(id);
    for (const patch of fields.blocks ?? []) writing.patchBlock(patch);
  }

  const addToDraft = (marks: Partial<Marks>) => {
    for (const change of add(marks, format1CellBoxes)(draft)) draft.apply(change);
  };
  addToDraft({ blocks: [...writing.blocks.values()].sort(inReadingOrder) });
  const seen = new Set<number>();
  for (const [, ink] of [...writing.sheets].sort(([a], [b]) => a - b)) {
    const strokes = ink.decode().filter(({ id }) => !seen.has(id));
    for (const { id } of strokes) seen.add(id);
    addToDraft({ strokes });
    await pause();
  }
  draft.countSheets();
  return records.length === bodies.length && records.some(({ fields }) => fields.sealed);
}
