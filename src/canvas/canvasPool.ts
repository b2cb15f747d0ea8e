import type { Size } from '@/viewport/camera';

const SPARE_PIXELS = 40 * 512 * 512;

/** Showing a new canvas costs the browser several times what reusing one does. */
const spares: CanvasRenderingContext2D[] = [];

const pixelsOf = ({ canvas }: CanvasRenderingContext2D) => canvas.width * canvas.height;

/** An opaque canvas may still hold its last picture. */
export function takeCanvas({ width, height }: Size, alpha: boolean): CanvasRenderingContext2D {
  const index = spares.findLastIndex(
    (spare) =>
      spare.canvas.width === width &&
      spare.canvas.height === height &&
      spare.getContextAttributes().alpha === alpha,
  );
  if (index < 0)
    return Object.assign(document.createElement('canvas'), { width, height }).getContext('2d', {
      alpha,
    })!;
  const context = spares.splice(index, 1)[0]!;
  if (alpha) context.clearRect(0, 0, width, height);
  return context;
}

export function returnCanvas(context: CanvasRenderingContext2D): void {
  context.canvas.remove();
  spares.push(context);
  freeSpareCanvases(SPARE_PIXELS);
}

export function freeSpareCanvases(pixelsToKeep = 0): void {
  // A width of 0 frees the pixels now, without waiting for the garbage collector.
  while (spares.reduce((sum, spare) => sum + pixelsOf(spare), 0) > pixelsToKeep)
    spares.shift()!.canvas.width = 0;
}
