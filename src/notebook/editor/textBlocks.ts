import { boxesOverlap, joinBoxes, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { Draft } from '../document/draft';
import { hasWords, middleOf, type Marks, type TextBlock } from '../document/marks';
import { isPlanLabel, withoutPlanLabel } from '../document/planLabels';
import { ROW_HEIGHT, SHEET_WIDTH, SIDE_MARGIN, snapToRow } from '../paper';
import { isRightToLeftAt } from '../text/caret';
import { blockBounds, layOutText, paragraphsOf } from '../text/layout';
import { PAGE_FONT_SIZE } from '../text/pageFont';

/** Characters in one block: about 35,000 words. Far more would stall the text field. */
export const BLOCK_LIMIT = 200_000;

const NARROWEST = 60;
const NARROWEST_NEW = 120;
const RIGHT_MARGIN = SHEET_WIDTH - SIDE_MARGIN;
/** A tap past here asks for text at the side, such as a name or a date. */
const SIDE_NOTES_FROM = (SHEET_WIDTH * 2) / 3;
/** What a block's controls may cover, at the smallest zoom that is typed at. */
const CONTROLS = { width: 66, height: 7 * ROW_HEIGHT };

const rowTopAt = (y: number) => Math.floor(y / ROW_HEIGHT) * ROW_HEIGHT;

/** A block this near to a tap, along its row, is edited: a new one would be typed over it. */
export function reachOfTap({ x, y }: PagePoint): Box {
  const inMargins = clamp(x, SIDE_MARGIN, RIGHT_MARGIN);
  return {
    left: inMargins - SIDE_MARGIN,
    top: y,
    right: inMargins + SIDE_MARGIN,
    bottom: y + 0.01,
  };
}

/** The first of a plan's names that has nothing written under it. */
function unwrittenPart({ strokes, blocks }: Marks): TextBlock | undefined {
  return blocks.find((label, index) => {
    const next = blocks[index + 1];
    if (hasWords(withoutPlanLabel(label)) || (next && !isPlanLabel(next))) return false;
    const isUnder = (y: number) => y > label.y + ROW_HEIGHT && y < (next?.y ?? Infinity);
    return !strokes.map(middleOf).some(isUnder);
  });
}

/**
 * Where typing goes on in a region: in a plan's next empty part, at the end of the lowest block, or
 * under the lowest ink.
 */
export function nextTypingSpot({ strokes, blocks }: Marks, region: Box): PagePoint {
  const label = unwrittenPart({ strokes, blocks });
  if (label) return { x: SIDE_MARGIN, y: blockBounds(label).bottom + ROW_HEIGHT / 2 };
  const inRegion = (y: number) => Math.min(y, region.bottom) - 1;
  const inkEnd = joinBoxes(strokes.map((stroke) => stroke.bounds)).bottom;
  const [lowest] = blocks
    .map((block) => ({ block, ...blockBounds(block) }))
    .sort((a, b) => b.bottom - a.bottom);
  if (!lowest || lowest.bottom + ROW_HEIGHT <= inkEnd)
    return { x: SIDE_MARGIN, y: inRegion(Math.max(inkEnd, region.top + SIDE_MARGIN) + ROW_HEIGHT) };
  const y = inRegion(lowest.bottom);
  return {
    x: isRightToLeftAt(lowest.block, y) ? lowest.left : Math.min(lowest.right, SHEET_WIDTH - 1),
    y,
  };
}

/** Where a tap asks to type. On a row that is free up to it, that is the margin. */
export function typingSpotOf(tap: PagePoint, draft: Draft): PagePoint {
  const middle = rowTopAt(tap.y) + ROW_HEIGHT / 2;
  const row = { left: 0, top: middle, right: SHEET_WIDTH, bottom: middle + 1 };
  const { strokes, blocks } = draft.marksIn(row);
  const followsInk = strokes.some(
    ({ bounds }) => bounds.right > SIDE_MARGIN && bounds.left < tap.x,
  );
  const isOnSheet = tap.x >= 0;
  return !isOnSheet || tap.x > SIDE_NOTES_FROM || followsInk || blocks.length > 0
    ? tap
    : { ...tap, x: SIDE_MARGIN };
}

/** An empty block on the tapped row, reaching to the right margin. */
export function blockAt({ x, y }: PagePoint, id: string): TextBlock {
  const left = Math.round(clamp(x, SIDE_MARGIN, RIGHT_MARGIN - NARROWEST_NEW));
  return {
    id,
    x: left,
    y: rowTopAt(y),
    width: RIGHT_MARGIN - left,
    text: '',
    fontSize: PAGE_FONT_SIZE,
  };
}

/** A block with no line that wraps, such as a title, can do without the room after its words. */
function widthNeeded(block: TextBlock): number {
  const lines = layOutText(block);
  if (lines.length > paragraphsOf(block).length) return block.width;
  const longest = lines.flat().reduce((end, { x, width }) => Math.max(end, x + width), NARROWEST);
  return Math.min(block.width, Math.ceil(longest));
}

/** Moved by whole rows, with its words inside the margins. */
export function movedBlock(block: TextBlock, by: PagePoint): TextBlock {
  const needed = widthNeeded(block);
  // One that already crosses a margin goes no further out.
  const [first, last] = [Math.min(block.x, SIDE_MARGIN), Math.max(block.x, RIGHT_MARGIN - needed)];
  const x = clamp(Math.round(block.x + by.x), first, last);
  const y = Math.max(0, block.y + snapToRow(by.y));
  return { ...block, x, y };
}

/** A title can be moved so far right that the room after its words crosses the margin. */
export const widthInMargins = (block: TextBlock) =>
  block.x + block.width > RIGHT_MARGIN
    ? Math.max(RIGHT_MARGIN - block.x, widthNeeded(block))
    : block.width;

export function widenedBlock(block: TextBlock, by: PagePoint): TextBlock {
  const widest = Math.max(NARROWEST, RIGHT_MARGIN - block.x);
  return { ...block, width: clamp(Math.round(block.width + by.x), NARROWEST, widest) };
}

/** A block's bounds, taken out to the margin if other text stands where its controls would. */
export function withTextBeside(block: TextBlock, blocks: readonly TextBlock[]): Box {
  const bounds = blockBounds(block);
  const beside = {
    left: bounds.right,
    top: bounds.top - CONTROLS.height,
    right: bounds.right + CONTROLS.width,
    bottom: bounds.bottom + CONTROLS.height,
  };
  const isTaken = blocks.some(
    (one) => one.id !== block.id && boxesOverlap(blockBounds(one), beside),
  );
  return { ...bounds, right: isTaken ? RIGHT_MARGIN : Math.min(bounds.right, RIGHT_MARGIN) };
}
