import { endOf, isSpace } from './cells';
import { wrapParagraph, type TextMeasure } from './layout';

/** A stretch of one row of a paragraph, from its block's left edge. */
export interface Span {
  row: number;
  left: number;
  right: number;
}

/** Where one character stands, and its range in the paragraph's text. */
export interface CellBox extends Span {
  start: number;
  end: number;
  isSpace: boolean;
}

/** In the order of the text. */
export function cellBoxesOf(paragraph: string, measure: TextMeasure): CellBox[] {
  const { fontSize } = measure;
  let offset = 0;
  return wrapParagraph(paragraph, measure).flatMap((line, row) => {
    let x = 0;
    return line.map((cell) => ({
      row,
      left: x * fontSize,
      right: (x = endOf(cell, x)) * fontSize,
      start: offset,
      end: (offset += cell.length),
      isSpace: isSpace(cell),
    }));
  });
}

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

/** Where a range of the text stands: one span for each row that it touches. */
export function spansOf(cells: readonly CellBox[], start: number, end: number): Span[] {
  const spans: Span[] = [];
  for (let index = indexAt(cells, start); (cells[index]?.start ?? end) < end; index++) {
    const { row, left, right } = cells[index]!;
    const last = spans.at(-1);
    if (last?.row !== row) spans.push({ row, left, right });
    else [last.left, last.right] = [Math.min(last.left, left), Math.max(last.right, right)];
  }
  return spans;
}
