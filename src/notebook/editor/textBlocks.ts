import { joinBoxes, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { Marks, TextBlock } from '../document/marks';
import { ROW_HEIGHT, SHEET_WIDTH } from '../paper';
import { blockBounds, layOutText } from '../text/layout';
import { PAGE_FONT_SIZE } from '../text/pageFont';

/** Characters in one block: about 35,000 words. Far more would stall the text field. */
export const BLOCK_LIMIT = 200_000;

const MARGIN = 36;
const NARROWEST = 60;
const NARROWEST_NEW = 120;

/** A block this near to a tap, along its row, is edited: a new one would be typed over it. */
export function reachOfTap({ x, y }: PagePoint): Box {
  const inMargins = clamp(x, MARGIN, SHEET_WIDTH - MARGIN);
  return { left: inMargins - MARGIN, top: y, right: inMargins + MARGIN, bottom: y + 0.01 };
}

/** Where typing goes on in a region: at the end of its lowest block, or under its lowest ink. */
export function nextTypingSpot({ strokes, blocks }: Marks, region: Box): PagePoint {
  const inRegion = (y: number) => Math.min(y, region.bottom) - 1;
  const inkEnd = joinBoxes(strokes.map((stroke) => stroke.bounds)).bottom;
  const [lowest] = blocks.map(blockBounds).sort((a, b) => b.bottom - a.bottom);
  return lowest && lowest.bottom + ROW_HEIGHT > inkEnd
    ? { x: lowest.right - 1, y: inRegion(lowest.bottom) }
    : { x: MARGIN, y: inRegion(Math.max(inkEnd, region.top + MARGIN) + ROW_HEIGHT) };
}

/** Word's own breaks and bullets, which a text field shows as boxes. The length stays the same. */
export const withPlainMarks = (text: string) =>
  text.replace(/[\v\f\u0085\u2028\u2029]/g, '\n').replace(/[\uf0a7\uf0b7]/g, '•');

/** An empty block on the tapped row, reaching to the right margin. */
export function blockAt({ x, y }: PagePoint, id: string): TextBlock {
  const left = Math.round(clamp(x, MARGIN, SHEET_WIDTH - MARGIN - NARROWEST_NEW));
  return {
    id,
    x: left,
    y: Math.floor(y / ROW_HEIGHT) * ROW_HEIGHT,
    width: SHEET_WIDTH - MARGIN - left,
    text: '',
    fontSize: PAGE_FONT_SIZE,
  };
}

/** Moved by whole rows, and narrowed rather than pushed off the sheet. */
export function movedBlock(block: TextBlock, by: PagePoint): TextBlock {
  const x = Math.round(clamp(block.x + by.x, 0, SHEET_WIDTH - NARROWEST));
  const y = Math.max(0, block.y + Math.round(by.y / ROW_HEIGHT) * ROW_HEIGHT);
  return { ...block, x, y, width: Math.min(block.width, SHEET_WIDTH - x) };
}

export function widenedBlock(block: TextBlock, by: PagePoint): TextBlock {
  return {
    ...block,
    width: Math.round(clamp(block.width + by.x, NARROWEST, SHEET_WIDTH - block.x)),
  };
}

/** The row and place of the caret after `offset` characters. */
export function caretBox(block: TextBlock, offset: number): Box {
  const lines = layOutText(
    offset >= block.text.length ? block : { ...block, text: block.text.slice(0, offset) },
  );
  const run = lines[lines.length - 1]!.at(-1);
  const x = block.x + (run ? run.x + run.width : 0);
  const bottom = block.y + lines.length * ROW_HEIGHT;
  return { left: x, top: bottom - ROW_HEIGHT, right: x, bottom };
}

/** The caret for a tap: after the tapped word, or at the end of the tapped row. */
export function caretOffsetAt(block: TextBlock, point: PagePoint): number {
  const stops = [
    ...Array.from(block.text.matchAll(/\s/g), (space) => space.index),
    block.text.length,
  ];
  let [low, high] = [0, stops.length - 1];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const caret = caretBox(block, stops[middle]!);
    if (caret.top > point.y || (caret.bottom > point.y && caret.left >= point.x)) high = middle;
    else low = middle + 1;
  }
  const pastTheRow = low > 0 && caretBox(block, stops[low]!).top > point.y;
  return stops[pastTheRow ? low - 1 : low]!;
}
