import { atOnce, mapping, type Steps } from '@/work/steps';
import type { TextFrame } from '../document/marks';
import { directionsOf, type Directions } from './bidi';
import { endOf, isSpace, measuringCells, type Cell } from './cells';
import { wrap } from './wrap';

export type TextMeasure = Pick<TextFrame, 'width' | 'fontSize'>;

/** A stretch of one row of a paragraph, from its block's left edge. */
export interface Span {
  row: number;
  left: number;
  right: number;
}

/** Where one character stands, and its range in the paragraph's text. */
export interface CellBox extends Span {
  cell: Cell;
  start: number;
  end: number;
  isSpace: boolean;
  rightToLeft: boolean;
}

/** A browser lets a line overrun by this many points. */
const SLACK = 1 / 64;
/** What one pass over a line counts for as a step. */
export const LINE_WORK = 30;

export const wrappingCells = (cells: readonly Cell[], { width, fontSize }: TextMeasure) =>
  mapping(wrap(cells, (width + SLACK) / fontSize), (line) => line, LINE_WORK);

/** Each row is in the order of the text. A right-to-left paragraph starts at the right. */
export function placingLines(
  lines: readonly Cell[][],
  { width, fontSize }: TextMeasure,
  directions: Directions | null,
): Steps<CellBox[][]> {
  const rightToLeft = directions?.rightToLeft ?? false;
  let offset = 0;
  const placeLine = (line: Cell[], row: number) => {
    const { levels, order } = directions?.lines[row] ?? {};
    const boxes = line.map((cell, index): CellBox => ({
      cell,
      row,
      left: 0,
      right: 0,
      start: offset,
      end: (offset += cell.length),
      isSpace: isSpace(cell),
      rightToLeft: (levels?.[index] ?? 0) % 2 === 1,
    }));
    let x = 0;
    for (const box of order?.map((index) => boxes[index]!) ?? boxes) {
      const from = x * fontSize;
      const to = (x = endOf(box.cell, x)) * fontSize;
      box.left = rightToLeft ? width - to : from;
      box.right = rightToLeft ? width - from : to;
    }
    return boxes;
  };
  return mapping(lines, placeLine, LINE_WORK);
}

interface PlacedCells extends TextMeasure {
  paragraph: string;
  rows: readonly (readonly CellBox[])[];
  rightToLeft: boolean;
}

/** A key needs its paragraph's cells for the lines, for the marks and for the caret. */
let latest: PlacedCells | undefined;

export function* placingCells(paragraph: string, measure: TextMeasure): Steps<PlacedCells> {
  const { width, fontSize } = measure;
  if (latest?.paragraph === paragraph && latest.width === width && latest.fontSize === fontSize)
    return latest;
  const lines = yield* wrappingCells(yield* measuringCells(paragraph), measure);
  const directions = directionsOf(paragraph, lines);
  const rows = yield* placingLines(lines, measure, directions);
  latest = { paragraph, width, fontSize, rows, rightToLeft: directions?.rightToLeft ?? false };
  return latest;
}

export const placeCells = (paragraph: string, measure: TextMeasure) =>
  atOnce(placingCells(paragraph, measure));

/** In the order of the text. */
export function* findingCellBoxes(paragraph: string, measure: TextMeasure): Steps<CellBox[]> {
  return (yield* placingCells(paragraph, measure)).rows.flat();
}

export const cellBoxesOf = (paragraph: string, measure: TextMeasure) =>
  atOnce(findingCellBoxes(paragraph, measure));

const adjoin = (a: Span, b: Span) => a.row === b.row && a.left <= b.right && b.left <= a.right;

/** The index of the first cell that ends after `offset`. */
function indexAt(cells: readonly CellBox[], offset: number): number {
  let [low, high] = [0, cells.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (cells[middle]!.end > offset) high = middle;
    else low = middle + 1;
  }
  return low;
}

export const rowAt = (cells: readonly CellBox[], offset: number) =>
  (cells[indexAt(cells, offset)] ?? cells.at(-1))?.row ?? 0;

/** Where a range of the text stands. A row's end parts it, as a change of direction may. */
export function spansOf(cells: readonly CellBox[], start: number, end: number): Span[] {
  const spans: Span[] = [];
  for (let index = indexAt(cells, start); (cells[index]?.start ?? end) < end; index++) {
    const cell = cells[index]!;
    const { row, left, right } = cell;
    const last = spans.at(-1);
    if (!last || !adjoin(last, cell)) spans.push({ row, left, right });
    else [last.left, last.right] = [Math.min(last.left, left), Math.max(last.right, right)];
  }
  return spans;
}
