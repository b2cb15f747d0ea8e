import type { Box } from '@/geometry/box';
import type { Painter, PixelArea } from '@/notebook/painter';
import type { Size } from '@/viewport/camera/camera';

/** Pixels in main memory that cover one area of the page. */
export interface Bitmap<Image = unknown> {
  readonly area: PixelArea;
  /** Paints over what is there, inside `clip`. `onlyAdds` promises that it takes no ink away. */
  paint(clip: Box, draw: (painter: Painter) => void, options?: { onlyAdds: boolean }): void;
  /** What the platform shows. It is valid until the next `paint`. */
  image(): Image;
  toPngBase64(): string;
  /** Row by row, and not premultiplied. */
  toRgba(): Uint8Array;
  dispose(): void;
}

/** Met by Skia on a device, and by the browser's own canvas on the web. */
export interface BitmapMaker<Image> {
  /** In pixels. */
  largestTile: Size;
  /** Resolves once typed text can be painted. */
  loadFont(): Promise<void>;
  create(area: PixelArea, backing: 'opaque' | 'clear'): Bitmap<Image>;
}
