import type { Box } from '@/geometry/box';
import { outlineOf } from '@/ink/outline';
import type { DocumentDetails } from './document/details';
import type { Marks, TextBlock } from './document/marks';
import { inkPaint, PAGE_LOOKS, type PageColor } from './pageColors';
import type { PagePainter } from './painter';
import { PAPER_LINES, ROW_BASELINE, ROW_HEIGHT, SHEET_HEIGHT, sheetsUnder } from './paper';
import { layOutText } from './text/layout';

export type PageStyle = Pick<DocumentDetails, 'paper' | 'pageColor'>;

const RULE_WIDTH = 0.5;
const SHEET_EDGE_WIDTH = 1.5;

export function paintPaper(
  painter: PagePainter,
  region: Box,
  { paper, pageColor }: PageStyle,
): void {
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

  painter.fillBox(region, look.page);
  for (const x of PAPER_LINES[paper].vertical) {
    const [left, right] = band(x, RULE_WIDTH);
    if (right > region.left && left < region.right)
      painter.fillBox({ ...region, left, right }, look.rule);
  }
  for (const sheet of sheetsUnder(region)) {
    const top = sheet * SHEET_HEIGHT;
    for (const y of PAPER_LINES[paper].horizontal) across(top + y, RULE_WIDTH, look.rule);
    if (sheet > 0) across(top + SHEET_EDGE_WIDTH, SHEET_EDGE_WIDTH, look.sheetEdge);
  }
}

function paintBlock(painter: PagePainter, region: Box, block: TextBlock, color: string): void {
  const lines = layOutText(block);
  // One row more each way, for accents and descenders that leave their own.
  const first = Math.max(0, Math.floor((region.top - block.y) / ROW_HEIGHT) - 1);
  const end = Math.min(lines.length, Math.ceil((region.bottom - block.y) / ROW_HEIGHT) + 1);
  for (let row = first; row < end; row++) {
    const y = block.y + row * ROW_HEIGHT + ROW_BASELINE;
    for (const run of lines[row]!)
      painter.drawRun(run, { x: block.x + run.x, y }, block.fontSize, color);
  }
}

/** Text first, so that ink lies over it. */
export function paintMarks(
  painter: PagePainter,
  region: Box,
  marks: Marks,
  pageColor: PageColor,
): void {
  for (const block of marks.blocks)
    paintBlock(painter, region, block, PAGE_LOOKS[pageColor].ink.default);
  for (const stroke of marks.strokes) {
    painter.fillOutline(outlineOf(stroke), stroke, inkPaint(stroke, pageColor));
  }
}
