import type { Box } from '@/geometry/box';

/** Shows part of a bitmap. It takes only finished pixels: Chromium copies a 2D canvas each frame. */
export class CanvasPart {
  readonly canvas = document.createElement('canvas');
  /** In the bitmap's pixels. */
  box: Box = { left: 0, top: 0, right: 0, bottom: 0 };
  // Not marked opaque: without a GPU, Chromium takes twice as long to show such a canvas.
  private readonly renderer = this.canvas.getContext('bitmaprenderer')!;

  /** Takes the pixels out of `source`. */
  show(source: OffscreenCanvas, box: Box): void {
    const { width, height } = source;
    this.box = box;
    Object.assign(this.canvas, { width, height });
    this.renderer.transferFromImageBitmap(source.transferToImageBitmap());
  }

  dispose(): void {
    this.canvas.remove();
    // Frees the pixels now, without waiting for the garbage collector.
    Object.assign(this.canvas, { width: 1, height: 1 });
    this.renderer.transferFromImageBitmap(null);
  }
}
