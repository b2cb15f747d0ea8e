import { commonBox, joinBoxes, type Box } from '@/geometry/box';
import { boxOf, pixelsOf, type PixelArea } from '@/notebook/painter';
import type { Bitmap } from '../bitmapContract';
import { paintOnCanvas } from './canvasPainter';
import { CanvasPart } from './canvasPart';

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
  /** Painted since `image` was last called, to take the place of the whole or of the patch. */
  let pending: { canvas: OffscreenCanvas; box: Box } | null = null;

  /** `box` must hold what is pending. */
  function contextFor(box: Box): OffscreenCanvasRenderingContext2D {
    if (pending?.box === box) return pending.canvas.getContext('2d')!;
    const canvas = new OffscreenCanvas(box.right - box.left, box.bottom - box.top);
    const context = canvas.getContext('2d', { alpha })!;
    for (const part of pending ? [...shown, pending] : shown)
      context.drawImage(part.canvas, part.box.left - box.left, part.box.top - box.top);
    pending = { canvas, box };
    return context;
  }

  function image(): CanvasPart[] {
    if (!pending) return shown;
    const [base = new CanvasPart(), patch] = shown;
    if (pending.box === whole) patch?.dispose();
    shown = pending.box === whole ? [base] : [base, patch ?? new CanvasPart()];
    shown.at(-1)!.show(pending.canvas, pending.box);
    pending = null;
    return shown;
  }

  return {
    area,
    paint(clip, draw, options) {
      const { x, y, width, height } = pixelsOf(commonBox(clip, boxOf(area)), area);
      if (width <= 0 || height <= 0) return;
      const painted = { left: x, top: y, right: x + width, bottom: y + height };
      const changed = joinBoxes([painted, (pending ?? shown[1])?.box ?? painted]);
      const saving = pixelCount(whole) - pixelCount(changed);
      // Where the two share an edge, a little of the old shows through while they are scaled.
      const leavesTrace = !options?.onlyAdds && reachesEdge(painted, whole);
      const patches = shown.length > 0 && !alpha && !leavesTrace && saving >= LEAST_SAVING;
      const box = patches ? changed : whole;
      paintOnCanvas(contextFor(box), partOf(area, box), clip, draw);
    },
    image,
    toPngBase64() {
      contextFor(whole);
      return image()[0]!.canvas.toDataURL().replace('data:image/png;base64,', '');
    },
    toRgba: () =>
      new Uint8Array(contextFor(whole).getImageData(0, 0, area.width, area.height).data.buffer),
    dispose() {
      for (const part of shown) part.dispose();
      if (pending) pending.canvas.width = 0;
      pending = null;
    },
  };
}
