import type { Box } from '@/geometry/box';
import { atOnce, mapping, type Steps } from '@/work/steps';
import type { TextBlock, TextFrame } from '../document/marks';
import { ROW_HEIGHT } from '../paper';
import { LINE_WORK, placingCells, type TextMeasure } from './cellBoxes';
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

function laidOutTo(measure: TextMeasure): Map<string, TextLine[]> {
  if (remembered > REMEMBERED) {
    laidOut.clear();
    remembered = 0;
  }
  const key = `${measure.width} ${measure.fontSize}`;
  if (!laidOut.has(key)) laidOut.set(key, new Map());
  return laidOut.get(key)!;
}

function* layingOutParagraph(paragraph: string, measure: TextMeasure): Steps<TextLine[]> {
  const lines = yield* mapping((yield* placingCells(paragraph, measure)).rows, runsOf, LINE_WORK);
  laidOutTo(measure).set(paragraph, lines);
  remembered += paragraph.length + 1;
  return lines;
}

function* layingOutParagraphs(paragraphs: readonly string[], measure: TextMeasure) {
  const known = laidOutTo(measure);
  const linesOfEach: TextLine[][] = [];
  for (const paragraph of paragraphs)
    linesOfEach.push(known.get(paragraph) ?? (yield* layingOutParagraph(paragraph, measure)));
  return linesOfEach;
}

export const layOutParagraph = (paragraph: string, measure: TextMeasure) =>
  laidOutTo(measure).get(paragraph) ?? atOnce(layingOutParagraph(paragraph, measure));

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

/** Leaves the functions below nothing slow to do. */
export function* layingOut(block: TextBlock): Steps<readonly TextLine[][]> {
  const its = derivedFrom(block);
  return (its.linesOfEach ??= yield* layingOutParagraphs(its.paragraphs, block));
}

export const linesByParagraph = (block: TextBlock): readonly TextLine[][] =>
  derivedFrom(block).linesOfEach ?? atOnce(layingOut(block));

/** The one layout of typed text, for the canvas and the PDF alike. It has at least one line. */
export const layOutText = (block: TextBlock): readonly TextLine[] =>
  (derivedFrom(block).lines ??= linesByParagraph(block).flat());

export function blockBounds(block: TextBlock): Box {
  const { x, y, width } = block;
  const countRows = () => linesByParagraph(block).reduce((sum, { length }) => sum + length, 0);
  const rows = (derivedFrom(block).rowCount ??= countRows());
  return { left: x, top: y, right: x + width, bottom: y + rows * ROW_HEIGHT };
}
