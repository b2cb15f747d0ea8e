import { commonBox, joinBoxes, type Box } from '@/geometry/box';
import { boxOf, pixelsOf, type PixelArea } from '@/notebook/painter';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import type { BitmapMaker } from './bitmapContract';
import { paintOnCanvas } from './dom/canvasPainter';
import { CanvasPart } from './dom/canvasPart';

/** A patch is one more layer to show, so it must spare the copying of this many pixels. */
const LEAST_SAVING = 200_000;

const pixelCount = ({ left, top, right, bottom }: Box) => (right - left) * (bottom - top);

const reachesEdge = (part: Box, whole: Box) =>
  (['left', 'top', 'right', 'bottom'] as const).some((side) => part[side] === whole[side]);

function partOf({ origin, density }: PixelArea, { left, top, right, bottom }: Box): PixelArea {
  const corner = { x: origin.x + left / density, y: origin.y + top / density };
  return { origin: corner, density, width: right - left, height: bottom - top };
}

/** Painting copies a canvas whole, so small changes gather on a patch that lies over the rest. */
export const bitmaps: BitmapMaker<CanvasPart[]> = {
  // Each canvas costs the compositor time in every frame.
  largestTile: { width: 1040, height: 448 },
  async loadFont() {
    await document.fonts.load(`1em ${PAGE_FONT}`);
  },
  create(area, backing) {
    const alpha = backing === 'clear';
    const whole = { left: 0, top: 0, right: area.width, bottom: area.height };
    /** The whole, and then its patch if it has one. */
    let parts: CanvasPart[] = [];

    function copy({ left, top, right, bottom }: Box) {
      const context = new OffscreenCanvas(right - left, bottom - top).getContext('2d', { alpha })!;
      for (const { canvas, box } of parts)
        context.drawImage(canvas, box.left - left, box.top - top);
      return context;
    }
    function showWhole(source: OffscreenCanvas): CanvasPart {
      const [base = new CanvasPart(), patch] = parts;
      base.show(source, whole);
      patch?.dispose();
      parts = [base];
      return base;
    }
    return {
      area,
      paint(clip, draw, options) {
        const { x, y, width, height } = pixelsOf(commonBox(clip, boxOf(area)), area);
        if (width <= 0 || height <= 0) return;
        const [base, lastPatch] = parts;
        const painted = { left: x, top: y, right: x + width, bottom: y + height };
        const changed = joinBoxes([painted, lastPatch?.box ?? painted]);
        const saving = pixelCount(whole) - pixelCount(changed);
        // Where the two share an edge, a little of the old shows through while they are scaled.
        const leavesTrace = !options?.onlyAdds && reachesEdge(painted, whole);
        const patches = base && !alpha && !leavesTrace && saving >= LEAST_SAVING;
        const box = patches ? changed : whole;
        const context = copy(box);
        paintOnCanvas(context, partOf(area, box), clip, draw);
        if (!patches) return void showWhole(context.canvas);
        const patch = lastPatch ?? new CanvasPart();
        patch.show(context.canvas, box);
        parts = [base, patch];
      },
      image: () => parts,
      toPngBase64: () =>
        showWhole(copy(whole).canvas).canvas.toDataURL().replace('data:image/png;base64,', ''),
      toRgba: () =>
        new Uint8Array(copy(whole).getImageData(0, 0, area.width, area.height).data.buffer),
      dispose: () => parts.forEach((part) => part.dispose()),
    };
  },
};
