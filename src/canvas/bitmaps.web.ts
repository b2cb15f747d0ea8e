import { PAGE_FONT } from '@/notebook/text/pageFont';
import type { BitmapMaker } from './bitmapContract';
import { paintOnCanvas } from './dom/canvasPainter';

/** A canvas is only handed finished pixels: Chromium can copy a 2D one again in every frame. */
export const bitmaps: BitmapMaker<HTMLCanvasElement> = {
  async loadFont() {
    await document.fonts.load(`1em ${PAGE_FONT}`);
  },
  create(area, backing) {
    const alpha = backing === 'clear';
    const { width, height } = area;
    const canvas = Object.assign(document.createElement('canvas'), { width, height });
    // Not marked opaque: without a GPU, Chromium takes twice as long to show such a canvas.
    const shown = canvas.getContext('bitmaprenderer')!;
    let painted = false;
    function copy() {
      const context = new OffscreenCanvas(width, height).getContext('2d', { alpha })!;
      if (painted) context.drawImage(canvas, 0, 0);
      return context;
    }
    return {
      area,
      paint(clip, draw) {
        const context = copy();
        paintOnCanvas(context, area, clip, draw);
        shown.transferFromImageBitmap(context.canvas.transferToImageBitmap());
        painted = true;
      },
      image: () => canvas,
      toPngBase64: () => canvas.toDataURL().replace('data:image/png;base64,', ''),
      toRgba: () => new Uint8Array(copy().getImageData(0, 0, width, height).data.buffer),
      dispose() {
        canvas.remove();
        // Frees the pixels now, without waiting for the garbage collector.
        Object.assign(canvas, { width: 1, height: 1 });
        shown.transferFromImageBitmap(null);
      },
    };
  },
};
