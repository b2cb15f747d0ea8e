import { boxesOverlap, type Box } from '@/geometry/box';
import type { Nib } from '@/ink/stroke';
import { atOnce, type Steps } from '@/work/steps';
import type { DocumentDetails } from './document/details';
import type { Marks, TextBlock } from './document/marks';
import { inkColor, PAGE_LOOKS, type Blend, type PageColor } from './pageColors';
import type { PagePainter } from './painter';
import { PAPER_LINES, ROW_BASELINE, ROW_HEIGHT, SHEET_HEIGHT, sheetsUnder } from './paper';
import { layOutText } from './text/layout';

export type PageStyle = Pick<DocumentDetails, 'paper' | 'pageColor'>;

const RULE_WIDTH = 0.5;
/** A break lies at the top of its sheet, above the letters of the first row. */
const SHEET_BREAK = 6;
const SHEET_EDGE_WIDTH = 1.5;

function paintPaperLines(painter: PagePainter, region: Box, { paper, pageColor }: PageStyle): void {
  const look = PAGE_LOOKS[pageColor];
  const { density } = painter;
  // Whole device pixels, so that every line is as sharp and as thick as the next.
  const band = (centre: number, width: number): [number, number] => {
    const pixels = Math.max(1, Math.round(width * density));
    const first = Math.round(centre * density - pixels / 2);
    return [first / density, (first + pixels) / density];
  };
  const across = (y: number, width: number, color: string) => {
    const [top, bottom] = band(y, width);
    if (bottom > region.top && top < region.bottom)
      painter.fillBox({ ...region, top, bottom }, color);
  };

  for (const x of PAPER_LINES[paper].vertical) {
    const [left, right] = band(x, RULE_WIDTH);
    if (right > region.left && left < region.right)
      painter.fillBox({ ...region, left, right }, look.rule);
  }
  for (const sheet of sheetsUnder(region)) {
    const top = sheet * SHEET_HEIGHT;
    for (const y of PAPER_LINES[paper].horizontal) across(top + y, RULE_WIDTH, look.rule);
    if (sheet === 0 || painter.printsOneSheet) continue;
    across(top + SHEET_BREAK / 2, SHEET_BREAK, look.sheetEdge);
    across(top + SHEET_BREAK / 2, SHEET_BREAK - 2 * SHEET_EDGE_WIDTH, look.sheetGap);
  }
}

function* paintBlock(painter: PagePainter, region: Box, block: TextBlock, color: string): Steps {
  const lines = layOutText(block);
  // One row more each way, for accents and descenders that leave their own.
  const first = Math.max(0, Math.floor((region.top - block.y) / ROW_HEIGHT) - 1);
  const end = Math.min(lines.length, Math.ceil((region.bottom - block.y) / ROW_HEIGHT) + 1);
  for (let row = first; row < end; row++) {
    const y = block.y + row * ROW_HEIGHT + ROW_BASELINE;
    for (const run of lines[row]!) {
      painter.drawRun(run, { x: block.x + run.x, y }, block.fontSize, color);
      yield run.text.length;
    }
  }
}

/** From the bottom up: the page, the marker, the paper's lines, text and the pen. */
export function* paintInSteps(
  painter: PagePainter,
  region: Box,
  { strokes, blocks }: Marks,
  { paper, pageColor }: Partial<PageStyle> & { pageColor: PageColor },
): Steps {
  const look = PAGE_LOOKS[pageColor];
  function* paintInk(nib: Nib, blend?: Blend): Steps {
    for (const stroke of strokes) {
      if (stroke.nib !== nib || !boxesOverlap(stroke.bounds, region)) continue;
      painter.drawStroke(stroke, region, inkColor(stroke, pageColor), blend);
      yield stroke.points.length / 3;
    }
  }
  if (paper) painter.fillBox(region, look.page);
  yield* paintInk('marker', paper ? undefined : look.markerBlend);
  if (paper) paintPaperLines(painter, region, { paper, pageColor });
  for (const block of blocks) yield* paintBlock(painter, region, block, look.ink.default);
  yield* paintInk('pen');
}

export function paintPage(painter: PagePainter, region: Box, marks: Marks, style: PageStyle): void {
  atOnce(paintInSteps(painter, region, marks, style));
}

/** Over a page that is painted already. Its writing shows through the marker. */
export function paintMarks(
  painter: PagePainter,
  region: Box,
  marks: Marks,
  pageColor: PageColor,
): void {
  atOnce(paintInSteps(painter, region, marks, { pageColor }));
}
