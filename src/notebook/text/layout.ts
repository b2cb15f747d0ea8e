import type { Box } from '@/geometry/box';
import type { TextBlock } from '../edit';
import { ROW_HEIGHT } from '../paper';
import { cellsOf } from './cells';
import { runsOf, type TextRun } from './runs';
import { wrap } from './wrap';

export type { TextRun };

/** Line `n` fills the row that starts at `block.y + n * ROW_HEIGHT`. */
export type TextLine = readonly TextRun[];

/** Windows and old Mac line ends, and the breaks that word processors put on the clipboard. */
const LINE_END = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;

const layouts = new WeakMap<TextBlock, readonly TextLine[]>();
/** The block laid out last. A keystroke changes one of its paragraphs, and the rest are reused. */
let latest = { width: 0, fontSize: 0, paragraphs: new Map<string, TextLine[]>() };

function layOutParagraphs({ text, width, fontSize }: TextBlock): TextLine[] {
  const known = latest.width === width && latest.fontSize === fontSize ? latest.paragraphs : null;
  const paragraphs = new Map<string, TextLine[]>();
  latest = { width, fontSize, paragraphs };
  return text.split(LINE_END).flatMap((paragraph) => {
    const lines =
      known?.get(paragraph) ??
      wrap(cellsOf(paragraph), width / fontSize).map((line) => runsOf(line, fontSize));
    paragraphs.set(paragraph, lines);
    return lines;
  });
}

/** The one layout of typed text, for the canvas and the PDF alike. It has at least one line. */
export function layOutText(block: TextBlock): readonly TextLine[] {
  let lines = layouts.get(block);
  if (!lines) layouts.set(block, (lines = layOutParagraphs(block)));
  return lines;
}

export function blockBounds(block: TextBlock): Box {
  const { x, y, width } = block;
  return { left: x, top: y, right: x + width, bottom: y + layOutText(block).length * ROW_HEIGHT };
}
