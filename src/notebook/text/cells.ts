import { graphemeSegments } from 'unicode-segmenter/grapheme';
import { mapping, type Steps } from '@/work/steps';
import { ADVANCES } from './advances.generated';
import { WORD_SYMBOLS } from './wordSymbols';

/** One character as a reader counts them, which a line never splits. */
export interface Cell {
  /** With its accents composed. */
  typed: string;
  /** UTF-16 units that it takes in the text. */
  length: number;
  /** What is drawn for it: nothing, for tabs and control characters. */
  shown: string;
  /** In ems. A tab's depends on where it stands, and is 0 here. */
  width: number;
  bundled: boolean;
}

const UNSEEN = /[\p{Cc}\p{Default_Ignorable_Code_Point}]/gu;
const LONE_SURROGATE = /\p{Cs}/gu;
export const EMOJI = /\p{Emoji_Presentation}|\p{Emoji}[\ufe0f\u20e3]/u;
const TAKES_NO_ROOM = /[\p{Mn}\p{Me}\p{Cf}]/u;

const EMOJI_WIDTH = 1.25;
const USUAL_WIDTH = 0.62;
/** Typical advances of scripts that the font lacks. */
const SCRIPT_WIDTHS: [RegExp, number][] = [
  [
    /[\u2001\u2460-\u24ff\u2e80-\ud7ff\uf900-\ufaff\ufe30-\ufe4f\uff00-\uff60\u{20000}-\u{3ffff}]/u,
    1,
  ],
  [/[اأإآٱل]/, 0.28],
  [/[بتثنيئپٹی]/, 0.3],
  [/[جحخچ]/, 0.63],
  [/[سشصضطظ]/, 0.8],
  [/\p{Script=Arabic}/u, 0.48],
  [/[،؛]/, 0.32],
  [/\p{Script=Hebrew}/u, 0.54],
  [/\p{Mc}/u, 0.3],
  [/\p{Zs}/u, 0.4],
  [/\p{So}/u, 0.85],
];
const ARABIC_LETTER = /[\u0620-\u064a\u066e-\u06d3]/;
/** What Arabic letters gain at the end of a word, where they have their tails. */
const TAIL_WIDTHS: [RegExp, number][] = [
  [/[بتثپٹف]/, 0.55],
  [/[سشصضلنيئی]/, 0.42],
  [/[قكکگى]/, 0.28],
];

function estimateWidth(grapheme: string): number {
  let width = 0;
  for (const character of grapheme) {
    if (TAKES_NO_ROOM.test(character)) continue;
    width +=
      ADVANCES[character.codePointAt(0)!] ??
      SCRIPT_WIDTHS.find(([script]) => script.test(character))?.[1] ??
      USUAL_WIDTH;
  }
  // An accent with no letter under it still needs room to be seen.
  return width || USUAL_WIDTH;
}

function measure(typed: string): Omit<Cell, 'length'> {
  if (EMOJI.test(typed)) return { typed, shown: typed, width: EMOJI_WIDTH, bundled: false };
  const shown = WORD_SYMBOLS.get(typed) ?? typed.replace(UNSEEN, '');
  if (!shown) return { typed, shown, width: 0, bundled: true };
  // Accents that do not compose must be placed by a shaper, so they are left to the platform.
  const advance = shown.length === 1 && ADVANCES[shown.charCodeAt(0)];
  if (advance) return { typed, shown, width: advance, bundled: true };
  // Joiners stay, since Persian and Indic spelling depend on them.
  const whole = typed.replace(LONE_SURROGATE, '\ufffd');
  return { typed, shown: whole, width: estimateWidth(shown), bundled: false };
}

const measured = new Map<string, Cell>();

export function cellOf(grapheme: string): Cell {
  let cell = measured.get(grapheme);
  if (!cell) {
    cell = { ...measure(grapheme.normalize('NFC')), length: grapheme.length };
    measured.set(grapheme, cell);
  }
  return cell;
}

function withTail(cell: Cell, next: Cell | undefined): Cell {
  if (cell.bundled || ARABIC_LETTER.test(next?.typed ?? '')) return cell;
  const tail = TAIL_WIDTHS.find(([letters]) => letters.test(cell.typed));
  return tail ? { ...cell, width: cell.width + tail[1] } : cell;
}

const CELLS_PER_STEP = 150;

export function* measuringCells(paragraph: string): Steps<Cell[]> {
  const cells: Cell[] = [];
  for (const { segment } of graphemeSegments(paragraph))
    if (cells.push(cellOf(segment)) % CELLS_PER_STEP === 0) yield CELLS_PER_STEP;
  if (!ARABIC_LETTER.test(paragraph)) return cells;
  return yield* mapping(cells, (cell, index) => withTail(cell, cells[index + 1]), 1);
}

export const isSpace = ({ typed }: Cell) => typed === ' ' || typed === '\t' || typed === '\u3000';

const SPACE_WIDTH = cellOf(' ').width;
const TAB_STOP = 8 * SPACE_WIDTH;

/** Where a cell that starts at `x` ends, in ems from the start of its line. */
export function endOf(cell: Cell, x: number): number {
  if (cell.typed !== '\t') return x + cell.width;
  // A stop that is nearer than half a space is skipped.
  return (Math.floor((x + SPACE_WIDTH / 2) / TAB_STOP) + 1) * TAB_STOP;
}
