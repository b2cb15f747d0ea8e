import { growBox } from '@/geometry/box';
import { distanceBetween } from '@/geometry/segments';
import { pathOf, snapToGrid, type Stroke } from '@/ink/stroke';
import { ROW_HEIGHT } from '../../paper';
import type { CellBox } from '../../text/cellBoxes';
import { middleOf } from '../marks';
import type { MarkedWord } from './anchor';

/** The band that typed letters fill, from the top of their row. Notes are written outside it. */
const LETTERS = { top: 8, bottom: 20 };
/** A generous circle round one line. Anything taller is about several. */
const TALLEST_MARK = 2 * ROW_HEIGHT;
/** An underline may wave, but handwriting is longer than this for its width. */
const STRAIGHTNESS = 1.45;
/** A mark overshoots onto its neighbors by less than this. */
const OVERSHOOT = 12;

function isLine(stroke: Stroke, width: number): boolean {
  const length = pathOf(stroke).reduce(
    (sum, point, index, path) => sum + distanceBetween(point, path[index - 1] ?? point),
    0,
  );
  return length <= STRAIGHTNESS * width;
}

/** The cells of a row in words, from left to right. */
function wordsIn(row: readonly CellBox[]): CellBox[][] {
  const words: CellBox[][] = [];
  let last: CellBox | undefined;
  for (const cell of [...row].sort((a, b) => a.left - b.left)) {
    const continues = last && (last.end === cell.start || last.start === cell.end);
    last = cell.isSpace ? undefined : cell;
    if (last && continues) words.at(-1)!.push(cell);
    else if (last) words.push([cell]);
  }
  return words;
}

/**
 * The words that a stroke strikes, circles, underlines or highlights: none, if it is a note. The
 * stroke is given from its block's left and the top of `row`.
 */
export function wordsMarkedBy(stroke: Stroke, row: readonly CellBox[]): MarkedWord[] {
  const { left, top, right, bottom } = growBox(stroke.bounds, -stroke.width);
  const middle = middleOf(stroke);
  const isOverLetters =
    stroke.nib === 'marker' || (LETTERS.top <= middle && middle <= LETTERS.bottom);
  const isUnderline = () => middle > LETTERS.bottom && isLine(stroke, right - left);
  if (bottom - top > TALLEST_MARK || !(isOverLetters || isUnderline())) return [];

  const reach = stroke.width / 2;
  const isCovered = (cell: CellBox) =>
    Math.abs(cell.left + cell.right - left - right) <= right - left + 2 * reach;
  const widthOf = (cells: CellBox[]) => cells.reduce((sum, one) => sum + one.right - one.left, 0);
  return wordsIn(row).flatMap((word): MarkedWord[] => {
    const covered = word.filter(isCovered);
    if (widthOf(covered) <= Math.min(OVERSHOOT, widthOf(word) / 2)) return [];
    const [first, last] = [covered[0]!, covered.at(-1)!];
    const range = [Math.min(first.start, last.start), Math.max(first.end, last.end)] as const;
    return [[...range, snapToGrid(first.left), snapToGrid(last.right)]];
  });
}
