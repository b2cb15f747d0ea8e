import { bitmaps } from '@/canvas/bitmaps';
import type { Box } from '@/geometry/box';
import type { TextRun } from '@/notebook/text/layout';

/** Pixels to a point, which makes 216 dpi. */
export const DENSITY = 3;
/** In points: about eight words, which the platform paints well within a slice. */
const STRIP_WIDTH = 300;
/** Keeps a glyph that overreaches out of its neighbor's picture. */
const GAP = 6;

export interface RunPicture {
  run: TextRun;
  fontSize: number;
  color: string;
  /** The whole points that its glyphs may reach, from the start of its baseline. */
  box: Box;
}

/** Pictures side by side, each at its own `x` and with its top at the strip's. */
export type Strip<Picture = RunPicture> = (Picture & { x: number })[];

export const reachOf = (run: TextRun, fontSize: number): Box => ({
  left: -Math.ceil(fontSize * 0.2),
  top: -Math.ceil(fontSize * 1.3),
  right: Math.ceil(run.width + fontSize * 0.2),
  bottom: Math.ceil(fontSize * 0.6),
});

/** A bitmap costs more to make than a word does to paint, so several share one. */
export function stripsOf<Picture extends RunPicture>(pictures: Picture[]): Strip<Picture>[] {
  const strips: Strip<Picture>[] = [];
  let x = Infinity;
  for (const picture of pictures) {
    const width = picture.box.right - picture.box.left;
    if (x + width > STRIP_WIDTH) {
      strips.push([]);
      x = 0;
    }
    strips.at(-1)!.push({ ...picture, x });
    x += width + GAP;
  }
  return strips;
}

/** Paints as on the canvas, and gives a PNG in base64. */
export function paintStrip(strip: Strip): string {
  const right = Math.max(...strip.map(({ x, box }) => x + box.right - box.left));
  const bottom = Math.max(...strip.map(({ box }) => box.bottom - box.top));
  const size = { width: right * DENSITY, height: bottom * DENSITY };
  const bitmap = bitmaps.create({ origin: { x: 0, y: 0 }, density: DENSITY, ...size }, 'clear');
  try {
    bitmap.paint({ left: 0, top: 0, right, bottom }, (painter) => {
      for (const { run, fontSize, color, box, x } of strip)
        painter.drawRun(run, { x: x - box.left, y: -box.top }, fontSize, color);
    });
    return bitmap.toPngBase64();
  } finally {
    bitmap.dispose();
  }
}
