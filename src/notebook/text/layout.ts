import type { Box } from '@/geometry/box';
import type { TextBlock, TextFrame } from '../document/marks';
import { ROW_HEIGHT } from '../paper';
import { placeCells, type TextMeasure } from './cellBoxes';
import { runsOf, type TextRun } from './runs';

export type { TextRun };

/** Line `n` fills the row that starts at `block.y + n * ROW_HEIGHT`. */
type TextLine = readonly TextRun[];

/** Windows and old Mac line ends, and the breaks that word processors put on the clipboard. */
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export const splitParagraphs = (text: string) => text.split(LINE_END);

/** Characters' worth of paragraphs that are remembered: several books. */
const REMEMBERED = 2_000_000;

/** By measure and text. A keystroke makes a new block, but changes only one of its paragraphs. */
const laidOut = new Map<string, Map<string, TextLine[]>>();
let remembered = 0;

function layOutParagraphs(paragraphs: readonly string[], measure: TextMeasure): TextLine[][] {
  if (remembered > REMEMBERED) {
    laidOut.clear();
    remembered = 0;
  }
  const key = `${measure.width} ${measure.fontSize}`;
  if (!laidOut.has(key)) laidOut.set(key, new Map());
  const known = laidOut.get(key)!;
  return paragraphs.map((paragraph) => {
    let lines = known.get(paragraph);
    if (!lines) {
      known.set(paragraph, (lines = placeCells(paragraph, measure).rows.map(runsOf)));
      remembered += paragraph.length + 1;
    }
    return lines;
  });
}

export const layOutParagraph = (paragraph: string, measure: TextMeasure) =>
  layOutParagraphs([paragraph], measure)[0]!;

/** What follows from a block's text, worked out when it is first needed. */
interface Derived {
  paragraphs: readonly string[];
  linesOfEach?: TextLine[][];
  lines?: TextLine[];
  rowCount?: number;
}

const derived = new WeakMap<TextBlock, Derived>();

function derivedFrom(block: TextBlock): Derived {
  if (!derived.has(block)) derived.set(block, { paragraphs: splitParagraphs(block.text) });
  return derived.get(block)!;
}

/** A block that remembers its paragraphs, so that laying it out need not read all its text. */
export function joinParagraphs(frame: TextFrame, paragraphs: readonly string[]): TextBlock {
  const block = { ...frame, text: paragraphs.join('\n') };
  derived.set(block, { paragraphs });
  return block;
}

export const paragraphsOf = (block: TextBlock) => derivedFrom(block).paragraphs;

export const linesByParagraph = (block: TextBlock): readonly TextLine[][] =>
  (derivedFrom(block).linesOfEach ??= layOutParagraphs(paragraphsOf(block), block));

/** The one layout of typed text, for the canvas and the PDF alike. It has at least one line. */
export const layOutText = (block: TextBlock): readonly TextLine[] =>
  (derivedFrom(block).lines ??= linesByParagraph(block).flat());

export function blockBounds(block: TextBlock): Box {
  const { x, y, width } = block;
  const countRows = () => linesByParagraph(block).reduce((sum, { length }) => sum + length, 0);
  const rows = (derivedFrom(block).rowCount ??= countRows());
  return { left: x, top: y, right: x + width, bottom: y + rows * ROW_HEIGHT };
}
