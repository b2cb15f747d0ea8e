import LineBreaker from 'linebreak';
import { cellOf, endOf, isSpace, type Cell } from './cells';

const SOFT_HYPHEN = '\u00ad';
const HYPHEN: Cell = { ...cellOf('-'), length: 0 };

const ASCII_PAIR = /^[!-~]{2}$/;
/** Between ASCII characters, browsers break in fewer places than Unicode allows. */
const ASCII_BREAK = /-[^!$),./\d:;?\]}]|\?[^!"'),./:;?\]}]|[!"#%&)*+,.:;=>\\\]|}~][(<[{]/;
const HYPHEN_INSIDE_NUMBER = /[a-z\d]-\d/i;

/** Tells whether Unicode allows a break before a cell. It reads only as far as it is asked. */
function unicodeBreakTest(cells: readonly Cell[]): (index: number) => boolean {
  const breaker = new LineBreaker(cells.map((cell) => cell.typed).join(''));
  const breaks = new Set<number>();
  let [reached, offset] = [0, 0];
  return (index) => {
    for (let found; reached < index && (found = breaker.nextBreak());) {
      while (offset < found.position) offset += cells[reached++]!.typed.length;
      if (offset === found.position) breaks.add(reached);
    }
    return breaks.has(index);
  };
}

function breakTest(cells: readonly Cell[]): (index: number) => boolean {
  let byUnicode: ((index: number) => boolean) | undefined;
  return (index) => {
    const [before, after] = [cells[index - 1]!, cells[index]!];
    if (isSpace(after)) return false;
    if (isSpace(before)) return true;
    const pair = before.typed + after.typed;
    if (!ASCII_PAIR.test(pair)) return (byUnicode ??= unicodeBreakTest(cells))(index);
    return ASCII_BREAK.test(pair) || HYPHEN_INSIDE_NUMBER.test(cells[index - 2]?.typed + pair);
  };
}

/**
 * Breaks a paragraph into lines of `width` ems as a browser's textarea does: spaces hang past the
 * edge, and a word is split only when it is longer than a whole line.
 */
export function* wrap(cells: readonly Cell[], width: number): Generator<Cell[]> {
  const mayBreakBefore = breakTest(cells);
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
    if (end === start) yield cells.slice(start, (end = overflow));
    else yield cells.slice(start, end).concat(hyphenated(end) ? HYPHEN : []);
    start = end;
  } while (start < cells.length);
}
