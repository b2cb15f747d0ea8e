import type { Draft } from '@/notebook/document/draft';
import type { Painter } from '@/notebook/painter';
import { paintPage, type PageStyle } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH, sheetBox } from '@/notebook/paper';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import { bitmaps } from './bitmaps';

const LIBRARY_DENSITY = 2 / 3;
const OVERVIEW_DENSITY = 1 / 3;

function marksOn(draft: Draft, sheet: number) {
  const box = sheetBox(sheet);
  return draft.marksIn({ ...box, bottom: box.bottom - 1 });
}

function sheetAsPng(sheet: number, density: number, draw: (painter: Painter) => void): string {
  const box = sheetBox(sheet);
  const bitmap = bitmaps.create(
    {
      origin: { x: 0, y: box.top },
      density,
      width: Math.round(SHEET_WIDTH * density),
      height: Math.round(SHEET_HEIGHT * density),
    },
    'opaque',
  );
  bitmap.paint(box, draw);
  const png = bitmap.toPngBase64();
  bitmap.dispose();
  return png;
}

export const drawThumbnail = (draft: Draft, style: PageStyle) =>
  drawSheet(draft, style, 0, LIBRARY_DENSITY);

/** As a PNG, in base64. */
export async function drawSheet(
  draft: Draft,
  style: PageStyle,
  sheet: number,
  density: number,
): Promise<string> {
  await bitmaps.loadFont();
  return sheetAsPng(sheet, density, (painter) =>
    paintPage(painter, sheetBox(sheet), marksOn(draft, sheet), style),
  );
}

/** Gives a PNG in base64, or null if `signal` aborted before the sheet's turn came. */
export type DrawSheet = (sheet: number, signal: AbortSignal) => Promise<string | null>;

/** Draws small pictures of sheets in the order asked, in time slices. It keeps none. */
export function sheetDrawer(open: Draft, style: PageStyle): DrawSheet {
  // A copy, so that the ink around the pen stays decoded.
  const draft = open.snapshot();
  const queue = new TaskQueue();
  const pause = timeSlices();
  void queue.run(() => bitmaps.loadFont());
  return (sheet, signal) =>
    queue.run(async () => {
      await pause();
      if (signal.aborted) return null;
      const marks = marksOn(draft, sheet);
      await pause();
      return sheetAsPng(sheet, OVERVIEW_DENSITY, (painter) => {
        const rough: Painter = {
          ...painter,
          printsOneSheet: true,
          drawStroke: (stroke, _region, color) => painter.drawRoughStroke(stroke, color),
        };
        paintPage(rough, sheetBox(sheet), marks, style);
      });
    });
}
