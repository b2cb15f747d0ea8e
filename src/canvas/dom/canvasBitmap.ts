import { commonBox, joinBoxes, type Box } from '@/geometry/box';
import { boxOf, pixelsOf, type PixelArea } from '@/notebook/painter';
import type { Bitmap } from '../bitmapContract';
import { paintOnCanvas } from './canvasPainter';
import { CanvasPart } from './canvasPart';

type Context = OffscreenCanvasRenderingContext2D;

/** A patch is one more layer to show, so it must spare the copying of this many pixels. */
const LEAST_SAVING = 200_000;

const pixelCount = ({ left, top, right, bottom }: Box) => (right - left) * (bottom - top);

const reachesEdge = (part: Box, whole: Box) =>
  (['left', 'top', 'right', 'bottom'] as const).some((side) => part[side] === whole[side]);

function partOf({ origin, density }: PixelArea, { left, top, right, bottom }: Box): PixelArea {
  const corner = { x: origin.x + left / density, y: origin.y + top / density };
  return { origin: corner, density, width: right - left, height: bottom - top };
}

/** Painting copies a shown canvas whole, so small changes gather on a patch that lies over it. */
export function canvasBitmap(area: PixelArea, backing: 'opaque' | 'clear'): Bitmap<CanvasPart[]> {
  const alpha = backing === 'clear';
  const whole: Box = { left: 0, top: 0, right: area.width, bottom: area.height };
  /** The whole, and then its patch if it has one. */
  let shown: CanvasPart[] = [];
  /** A clear bitmap is made to be read, so it stays on the canvas where it was painted. */
  let unshown: Context | null = null;

  function contextFor({ left, top, right, bottom }: Box): Context {
    if (unshown) return unshown;
    const context = new OffscreenCanvas(right - left, bottom - top).getContext('2d', { alpha })!;
    for (const { canvas, box } of shown) context.drawImage(canvas, box.left - left, box.top - top);
    return context;
  }

  function show({ canvas }: Context, box: Box): CanvasPart[] {
    const [base = new CanvasPart(), patch] = shown;
    if (box === whole) patch?.dispose();
    shown = box === whole ? [base] : [base, patch ?? new CanvasPart()];
    shown.at(-1)!.show(canvas, box);
    unshown = null;
    return shown;
  }

  return {
    area,
    paint(clip, draw, options) {
      const { x, y, width, height } = pixelsOf(commonBox(clip, boxOf(area)), area);
      if (width <= 0 || height <= 0) return;
      const painted = { left: x, top: y, right: x + width, bottom: y + height };
      const changed = joinBoxes([painted, shown[1]?.box ?? painted]);
      const saving = pixelCount(whole) - pixelCount(changed);
      // Where the two share an edge, a little of the old shows through while they are scaled.
      const leavesTrace = !options?.onlyAdds && reachesEdge(painted, whole);
      const patches = shown.length > 0 && !alpha && !leavesTrace && saving >= LEAST_SAVING;
      const box = patches ? changed : whole;
      const context = contextFor(box);
      paintOnCanvas(context, partOf(area, box), clip, draw);
      // A canvas draws only as its pixels are taken, and a tile's time is measured around this call.
      if (alpha) unshown = context;
      else show(context, box);
    },
    image: () => (unshown ? show(unshown, whole) : shown),
    toPngBase64: () =>
      show(contextFor(whole), whole)[0]!.canvas.toDataURL().replace('data:image/png;base64,', ''),
    toRgba: () =>
      new Uint8Array(contextFor(whole).getImageData(0, 0, area.width, area.height).data.buffer),
    dispose() {
      for (const part of shown) part.dispose();
      if (unshown) unshown.canvas.width = 0;
    },
  };
}
