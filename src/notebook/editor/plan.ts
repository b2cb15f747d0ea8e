import { joinBoxes } from '@/geometry/box';
import { add, reframe, remove, shiftBelow, spliceText } from '../document/commands';
import type { Command, Draft } from '../document/draft';
import { extentOnPage } from '../document/inkLayer';
import { hasWords, type TextBlock } from '../document/marks';
import { isPlanLabel, labelRemoval, withoutPlanLabel } from '../document/planLabels';
import { ROW_HEIGHT, SHEET_HEIGHT } from '../paper';
import { blockBounds } from '../text/layout';
import { blockAt } from './textBlocks';

/** A paragraph of a plan. */
export interface PlanPart {
  name: string;
  /** Its length beside the others, from 1 to 5. */
  weight: number;
}

/** A name keeps this far from a sheet's top and bottom edges. */
const CLEARANCE = 2 * ROW_HEIGHT;

/** The name's own row, and enough for the paragraph in handwriting. */
const roomFor = ({ weight }: PlanPart) => (4 + 3 * weight) * ROW_HEIGHT;

function firstGoodRow(from: number): number {
  const y = Math.ceil(from / ROW_HEIGHT) * ROW_HEIGHT;
  const edge = Math.round(y / SHEET_HEIGHT) * SHEET_HEIGHT;
  return Math.abs(y - edge) <= CLEARANCE ? edge + CLEARANCE : y;
}

function underAllWriting({ ink, blocks }: Draft): number {
  const bottoms = ink.chunks.map((chunk) => extentOnPage(chunk).bottom);
  return Math.max(0, joinBoxes(blocks.map(blockBounds)).bottom, ...bottoms) + ROW_HEIGHT;
}

function labelAt(y: number, { name }: PlanPart, id: string): TextBlock {
  return { ...blockAt({ x: 0, y }, id), text: name, planLabel: name };
}

/** Types each name under whatever is written, with room below it. */
export function addPlan(parts: readonly PlanPart[], newBlockId: () => string): Command {
  return function* (draft) {
    let free = underAllWriting(draft);
    for (const part of parts) {
      const y = firstGoodRow(free);
      yield* add({ blocks: [labelAt(y, part, newBlockId())] })(draft);
      free = y + roomFor(part);
    }
  };
}

/** Adds one part again, ahead of the parts that follow it. They move down with their writing. */
export function repeatPart(parts: readonly PlanPart[], index: number, blockId: string): Command {
  return function* (draft) {
    const part = parts[index]!;
    const indexOf = ({ planLabel }: TextBlock) => parts.findIndex(({ name }) => name === planLabel);
    const labels = draft.blocks.filter(isPlanLabel);
    const latest = labels.findLastIndex((label) => indexOf(label) === index);
    const next = labels.slice(latest + 1).find((label) => indexOf(label) > index);
    const free =
      next?.y ?? Math.max(underAllWriting(draft), ...labels.map(({ y }) => y + roomFor(part)));
    const y = firstGoodRow(free);
    yield* shiftBelow(free, firstGoodRow(y + roomFor(part)) - free)(draft);
    yield* add({ blocks: [labelAt(y, part, blockId)] })(draft);
  };
}

/** Takes the names away. Ink stays, and so does whatever was typed into a name's block. */
export const clearPlan: Command = function* (draft) {
  for (const label of draft.blocks.filter(isPlanLabel)) {
    if (hasWords(withoutPlanLabel(label))) {
      yield* spliceText(label.id, labelRemoval(label))(draft);
      yield* reframe(label.id, { planLabel: undefined })(draft);
    } else yield* remove({ blocks: [label] })(draft);
  }
};
