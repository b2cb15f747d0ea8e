import { CLEAN_FORMAT } from '@/notebook/cleanCopy/format';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import type { PagePainter } from '@/notebook/painter';
import type { Steps } from '@/work/steps';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { layingOut, layOutText } from '@/notebook/text/layout';

type Lines = ReturnType<typeof layOutText>;

const { fontSize, lineSpacing, margin, header } = CLEAN_FORMAT;
const LINE_HEIGHT = fontSize * lineSpacing;
const BASELINE = (LINE_HEIGHT * 2) / 3;
/** The layout's second tab stop is half an inch in, at whichever side a paragraph starts. */
const INDENT = '\t\t';

export const LINES_PER_PAGE = Math.floor((SHEET_HEIGHT - 2 * margin) / LINE_HEIGHT);

const blockOf = (text: string) => ({
  id: '',
  x: 0,
  y: 0,
  width: SHEET_WIDTH - 2 * margin,
  fontSize,
  text,
});

/** A first word too long to follow the indent starts at the margin, with no empty line above. */
export function* settingParagraph(paragraph: string): Steps<Lines> {
  return (yield* layingOut(blockOf(INDENT + paragraph))).flat().filter((line) => line.length > 0);
}

export function* paintCleanPage(painter: PagePainter, lines: Lines, number: number): Steps {
  function* paintLine(line: Lines[number], left: number, top: number): Steps {
    for (const run of line) {
      const start = { x: left + run.x, y: top + BASELINE };
      painter.drawRun(run, start, fontSize, PAGE_LOOKS.white.ink.default);
      yield run.text.length;
    }
  }
  const numeral = layOutText(blockOf(String(number)))[0]!;
  yield* paintLine(numeral, SHEET_WIDTH - margin - numeral[0]!.width, header);
  for (const [row, line] of lines.entries())
    yield* paintLine(line, margin, margin + row * LINE_HEIGHT);
}
