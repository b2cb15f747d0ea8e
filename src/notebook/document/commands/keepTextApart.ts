import { boxesOverlap, type Box } from '@/geometry/box';
import { ROW_HEIGHT } from '../../paper';
import { blockBounds } from '../../text/layout';
import type { Command, Draft } from '../draft';
import { extentOnPage } from '../inkLayer';
import { middleOf, type TextBlock } from '../marks';
import { shiftBelow } from './shiftBelow';

/** Tall letters may reach this far into the row above their own. */
const ASCENDER = 4;

/** The top of the first row of handwriting in a region. It decodes no ink below that. */
function firstInkRow({ ink }: Draft, region: Box): number {
  const chunks = ink.chunksIn(region).sort((a, b) => extentOnPage(a).top - extentOnPage(b).top);
  let top = Infinity;
  for (const chunk of chunks) {
    if (extentOnPage(chunk).top > top) break;
    for (const stroke of ink.strokesOf(chunk)) {
      if (middleOf(stroke) >= region.top && boxesOverlap(stroke.bounds, region))
        top = Math.min(top, stroke.bounds.top);
    }
  }
  return Math.max(region.top, Math.floor((top + ASCENDER) / ROW_HEIGHT) * ROW_HEIGHT);
}

/** Pushes down what a block has grown into, and all that lies below that. */
function pushBelowGrowth(block: TextBlock, oldHeight: number): Command {
  return function* (draft) {
    const gained = { ...blockBounds(block), top: block.y + oldHeight };
    if (gained.bottom <= gained.top) return;
    const tops = draft.blocks
      .filter((other) => other.y >= gained.top && boxesOverlap(blockBounds(other), gained))
      .map(({ y }) => y);
    const first = Math.min(...tops, firstInkRow(draft, gained));
    if (first < gained.bottom) yield* shiftBelow(gained.top, gained.bottom - first)(draft);
  };
}

/** Of two blocks that overlap, the one that starts lower gives way; on one row, the other does. */
function pushOverlapping(blockId: string): Command {
  return function* (draft) {
    for (;;) {
      const block = draft.text.block(blockId)!;
      const bounds = blockBounds(block);
      const other = draft.blocks.find(
        (one) => one !== block && one.y < bounds.bottom && boxesOverlap(blockBounds(one), bounds),
      );
      if (!other) return;
      const [upper, lower] = other.y < block.y ? [other, block] : [block, other];
      yield* shiftBelow(lower.y, blockBounds(upper).bottom - lower.y, upper.id)(draft);
    }
  };
}

/** The command, followed by whatever keeps the text that it changed from printing over anything. */
export function keepTextApart(command: Command): Command {
  return function* (draft) {
    const before = new Map(draft.blocks.map((block) => [block.id, block]));
    yield* command(draft);
    for (const { id } of draft.blocks.filter((block) => block !== before.get(block.id))) {
      const old = before.get(id);
      const oldHeight = old ? blockBounds(old).bottom - old.y : ROW_HEIGHT;
      yield* pushBelowGrowth(draft.text.block(id)!, oldHeight)(draft);
      yield* pushOverlapping(id)(draft);
    }
  };
}
