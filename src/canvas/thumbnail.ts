import type { Draft } from '@/notebook/document/draft';
import { paintPage, type PageStyle } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH, sheetBox } from '@/notebook/paper';
import { bitmaps } from './bitmaps';

const DENSITY = 2 / 3;

/** The first sheet as a PNG, in base64. */
export async function drawThumbnail(draft: Draft, style: PageStyle): Promise<string> {
  await bitmaps.loadFont();
  const sheet = sheetBox(0);
  const bitmap = bitmaps.create(
    {
      origin: { x: 0, y: 0 },
      density: DENSITY,
      width: Math.round(SHEET_WIDTH * DENSITY),
      height: Math.round(SHEET_HEIGHT * DENSITY),
    },
    'opaque',
  );
  bitmap.paint(sheet, (painter) => {
    paintPage(painter, sheet, draft.marksIn({ ...sheet, bottom: sheet.bottom - 1 }), style);
  });
  const png = bitmap.toPngBase64();
  bitmap.dispose();
  return png;
}
