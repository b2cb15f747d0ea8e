import type { Box, PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { TextBlock } from '../document/marks';
import { ROW_HEIGHT } from '../paper';
import { placeCells, type CellBox } from './cellBoxes';
import { linesByParagraph, paragraphsOf } from './layout';

/** A place in a block: characters into its text, and the height on the page. */
interface Place {
  offset: number;
  y: number;
}

/** The last paragraph that starts at or before an offset or a height, with its cells placed. */
function paragraphAt(block: TextBlock, by: keyof Place, wanted: number) {
  const [paragraphs, lines] = [paragraphsOf(block), linesByParagraph(block)];
  let start: Place = { offset: 0, y: block.y };
  let index = 0;
  for (; index < paragraphs.length - 1; index++) {
    const next = {
      offset: start.offset + paragraphs[index]!.length + 1,
      y: start.y + lines[index]!.length * ROW_HEIGHT,
    };
    if (next[by] > wanted) break;
    start = next;
  }
  return { start, ...placeCells(paragraphs[index]!, block) };
}

const leadingEdge = (box: CellBox) => (box.rightToLeft ? box.right : box.left);
const trailingEdge = (box: CellBox) => (box.rightToLeft ? box.left : box.right);

/** The row and place of the caret after `offset` characters. */
export function caretBox(block: TextBlock, offset: number): Box {
  const { start, rows } = paragraphAt(block, 'offset', offset);
  const follows = (box?: CellBox) => box !== undefined && start.offset + box.end > offset;
  const next = rows.find((row) => follows(row.at(-1)))?.find(follows);
  const last = rows.at(-1)!.at(-1);
  const edge = next ? leadingEdge(next) : last ? trailingEdge(last) : 0;
  const x = block.x + clamp(edge, 0, block.width);
  const top = start.y + (next?.row ?? rows.length - 1) * ROW_HEIGHT;
  return { left: x, top, right: x, bottom: top + ROW_HEIGHT };
}

/** Whether the line at a height starts at the right. */
export const isRightToLeftAt = (block: TextBlock, y: number) =>
  paragraphAt(block, 'y', y).rightToLeft;

/** The caret for a tap: at the nearest edge of a character, or at the end of a row tapped past it. */
export function caretOffsetAt(block: TextBlock, point: PagePoint): number {
  const { start, rows, rightToLeft } = paragraphAt(block, 'y', point.y);
  let row = rows[clamp(Math.floor((point.y - start.y) / ROW_HEIGHT), 0, rows.length - 1)]!;
  // After the space at which a line wraps, the caret would show on the next.
  if (row !== rows.at(-1) && row.length > 1 && row.at(-1)!.isSpace) row = row.slice(0, -1);
  const x = point.x - block.x;
  if (row.every(({ left, right }) => (rightToLeft ? x <= left : x >= right)))
    return start.offset + (row.at(-1)?.end ?? 0);

  const distanceTo = ({ left, right }: CellBox) => Math.max(left - x, x - right);
  const nearest = row.reduce((a, b) => (distanceTo(b) < distanceTo(a) ? b : a));
  const isBefore = Math.abs(x - leadingEdge(nearest)) < Math.abs(x - trailingEdge(nearest));
  return start.offset + (isBefore ? nearest.start : nearest.end);
}
