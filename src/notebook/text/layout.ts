import type { Box } from '@/geometry/box';
import type { TextBlock } from '../document/marks';
import { ROW_HEIGHT } from '../paper';
import { cellsOf } from './cells';
import { runsOf, type TextRun } from './runs';
import { wrap } from './wrap';

export type { TextRun };

/** Line `n` fills the row that starts at `block.y + n * ROW_HEIGHT`. */
type TextLine = readonly TextRun[];

/** Windows and old Mac line ends, and the breaks that word processors put on the clipboard. */
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

export const splitParagraphs = (text: string) => text.split(LINE_END);

export type TextMeasure = Pick<TextBlock, 'width' | 'fontSize'>;

/** A browser lets a line overrun by this many points. */
const SLACK = 1 / 64;
/** Characters' worth of paragraphs that are remembered: several books. */
const REMEMBERED = 2_000_000;

const layouts = new WeakMap<TextBlock, readonly TextLine[]>();
/** A keystroke makes a new block, but changes only one of its paragraphs. */
const paragraphs = new Map<string, TextLine[]>();
let remembered = 0;

export const wrapParagraph = (paragraph: string, { width, fontSize }: TextMeasure) =>
  wrap(cellsOf(paragraph), (width + SLACK) / fontSize);

export function layOutParagraph(paragraph: string, measure: TextMeasure): TextLine[] {
  const { width, fontSize } = measure;
  const key = `${width} ${fontSize} ${paragraph}`;
  let lines = paragraphs.get(key);
  if (lines) return lines;
  if ((remembered += key.length) > REMEMBERED) {
    paragraphs.clear();
    remembered = key.length;
  }
  lines = wrapParagraph(paragraph, measure).map((line) => runsOf(line, fontSize));
  paragraphs.set(key, lines);
  return lines;
}

/** The one layout of typed text, for the canvas and the PDF alike. It has at least one line. */
export function layOutText(block: TextBlock): readonly TextLine[] {
  let lines = layouts.get(block);
  if (!lines) {
    lines = splitParagraphs(block.text).flatMap((paragraph) => layOutParagraph(paragraph, block));
    layouts.set(block, lines);
  }
  return lines;
}

export function blockBounds(block: TextBlock): Box {
  const { x, y, width } = block;
  return { left: x, top: y, right: x + width, bottom: y + layOutText(block).length * ROW_HEIGHT };
}
