import LineBreaker from 'linebreak';
import { cellOf, endOf, isSpace, type Cell } from './cells';

const SOFT_HYPHEN = '\u00ad';
const HYPHEN: Cell = { ...cellOf('-'), length: 0 };

const ASCII_PAIR = /^[!-~]{2}$/;
/** Between ASCII characters, browsers break in fewer places than Unicode allows. */
const ASCII_BREAK = /-[^!$),./\d:;?\]}]|\?[^!"'),./:;?\]}]|[!"#%&)*+,.:;=>\\\]|}~][(<[{]/;
const HYPHEN_INSIDE_NUMBER = /[a-z\d]-\d/i;

/** The indexes of the cells before which Unicode allows a break. */
function unicodeBreaks(cells: readonly Cell[]): Set<number> {
  const breaker = new LineBreaker(cells.map((cell) => cell.typed).join(''));
  const breaks = new Set<number>();
  let [index, offset] = [0, 0];
  for (let found = breaker.nextBreak(); found; found = breaker.nextBreak()) {
    while (offset < found.position) offset += cells[index++]!.typed.length;
    if (offset === found.position) breaks.add(index);
  }
  return breaks;
}

function breakTest(cells: readonly Cell[]): (index: number) => boolean {
  let byUnicode: Set<number> | undefined;
  return (index) => {
    const [before, after] = [cells[index - 1]!, cells[index]!];
    if (isSpace(after)) return false;
    if (isSpace(before)) return true;
    const pair = before.typed + after.typed;
    if (!ASCII_PAIR.test(pair)) return (byUnicode ??= unicodeBreaks(cells)).has(index);
    return ASCII_BREAK.test(pair) || HYPHEN_INSIDE_NUMBER.test(cells[index - 2]?.typed + pair);
  };
}

/**
 * Breaks a paragraph into lines of `width` ems as a browser's textarea does: spaces hang past the
 * edge, and a word is split only when it is longer than a whole line.
 */
export function wrap(cells: readonly Cell[], width: number): Cell[][] {
  const mayBreakBefore = breakTest(cells);
  const lines: Cell[][] = [];
  let start = 0;
  do {
    const ends: number[] = [];
    let overflow = start;
    for (let x = 0; overflow < cells.length; overflow++) {
      const cell = cells[overflow]!;
      x = endOf(cell, x);
      if (x > width && overflow > start && cell.width > 0 && !isSpace(cell)) break;
      ends.push(x);
    }
    const hyphenated = (end: number) => end < cells.length && cells[end - 1]!.typed === SOFT_HYPHEN;
    const mayEndAt = (end: number) =>
      mayBreakBefore(end) && !(hyphenated(end) && ends[end - 1 - start]! + HYPHEN.width > width);

    let end = overflow;
    if (overflow < cells.length) while (end > start && !mayEndAt(end)) end--;
    if (end === start) lines.push(cells.slice(start, (end = overflow)));
    else lines.push(cells.slice(start, end).concat(hyphenated(end) ? HYPHEN : []));
    start = end;
  } while (start < cells.length);
  return lines;
}
