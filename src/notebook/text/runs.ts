import { endOf, isSpace, type Cell } from './cells';

/** Drawn from `x` with no kerning or ligatures. */
export interface TextRun {
  text: string;
  /** From the block's left edge. */
  x: number;
  width: number;
  /** False when the bundled font lacks it: the platform draws it, fitted to `width`. */
  bundled: boolean;
}

const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const ENDS_PHRASE = /[\p{L}\t]/u;
const DIGIT = /\d/;

/**
 * The last cell of the right-to-left phrase that starts at `first`. Its spaces, punctuation and
 * numbers must reach the platform in one piece, or its words would come out in the wrong order.
 */
function phraseEnd(cells: readonly Cell[], first: number): number {
  let last = first;
  for (let index = first + 1; index < cells.length; index++) {
    const { typed } = cells[index]!;
    if (RIGHT_TO_LEFT.test(typed) || DIGIT.test(typed)) last = index;
    else if (ENDS_PHRASE.test(typed)) break;
  }
  return last;
}

const PHRASE = new RegExp(`${RIGHT_TO_LEFT.source}(.*(${RIGHT_TO_LEFT.source}|\\d))?`, 'u');

/** A run's characters from left to right, which is how a PDF holds them. Numbers keep their order. */
export const inVisualOrder = (text: string) =>
  text.replace(PHRASE, (phrase) =>
    phrase
      .match(/\p{Nd}+(?:[.,:]\p{Nd}+)*|./gu)!
      .reverse()
      .join(''),
  );

export function runsOf(line: readonly Cell[], fontSize: number): TextRun[] {
  let length = line.length;
  while (length > 0 && (isSpace(line[length - 1]!) || !line[length - 1]!.shown)) length--;

  const runs: TextRun[] = [];
  let open: TextRun | undefined;
  let [x, phraseLast] = [0, -1];
  for (let index = 0; index < length; index++) {
    const cell = line[index]!;
    if (index > phraseLast && !cell.bundled && RIGHT_TO_LEFT.test(cell.typed)) {
      phraseLast = phraseEnd(line, index);
    }
    const end = endOf(cell, x);
    if (cell.shown) {
      const bundled = cell.bundled && index > phraseLast;
      if (open?.bundled !== bundled) {
        runs.push((open = { text: '', x: x * fontSize, width: 0, bundled }));
      }
      open.text += cell.shown;
      open.width = end * fontSize - open.x;
    } else if (end > x) open = undefined;
    x = end;
  }
  return runs;
}
