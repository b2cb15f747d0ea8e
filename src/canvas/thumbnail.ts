import type { Draft } from '@/notebook/document/draft';
import { paintPage, type PageStyle } from '@/notebook/paintPage';
import { SHEET_HEIGHT, SHEET_WIDTH, sheetBox } from '@/notebook/paper';
import { bitmaps } from './bitmaps';

const THUMBNAIL_DENSITY = 2 / 3;

export const drawThumbnail = (draft: Draft, style: PageStyle) =>
  drawSheet(draft, style, 0, THUMBNAIL_DENSITY);

/** As a PNG, in base64. */
export async function drawSheet(
  draft: Draft,
  style: PageStyle,
  index: number,
  density: number,
): Promise<string> {
  await bitmaps.loadFont();
  const sheet = sheetBox(index);
  const bitmap = bitmaps.create(
    {
      origin: { x: 0, y: 0 },
      density,
      width: Math.round(SHEET_WIDTH * density),
      height: Math.round(SHEET_HEIGHT * density),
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
