import type { Camera } from '@/viewport/camera/camera';
import type { Bitmap } from '../bitmapContract';
import type { TileLevel } from '../tiles/tileLevel';
import type { CanvasPart } from './canvasPart';
import type { Layer } from './domLayer';

/** Tiles are placed from a nearby anchor, because the compositor works in single precision. */
const ANCHOR_PIXELS = 16_384;

/** The canvases of one level, laid out in one element. */
export class DomTiles implements Layer {
  readonly density: number;
  private anchor = 0;
  private placed = new WeakMap<Bitmap, CanvasPart[]>();

  constructor(
    private readonly level: TileLevel<CanvasPart[]>,
    readonly element: HTMLElement,
  ) {
    this.density = level.density;
  }

  get origin() {
    return { x: 0, y: this.anchor / this.density };
  }

  /** Places the tiles that are new, patched or moved. */
  update(camera: Camera): void {
    const { density, element } = this;
    const anchor = Math.floor((camera.top * density) / ANCHOR_PIXELS) * ANCHOR_PIXELS;
    if (anchor !== this.anchor) this.placed = new WeakMap();
    this.anchor = anchor;
    for (const bitmap of this.level.bitmaps) {
      const parts = bitmap.image();
      if (this.placed.get(bitmap) === parts) continue;
      this.placed.set(bitmap, parts);
      const { x, y } = bitmap.area.origin;
      for (const { canvas, box } of parts) {
        Object.assign(canvas.style, {
          position: 'absolute',
          left: `${Math.round(x * density) + box.left}px`,
          top: `${Math.round(y * density) + box.top - anchor}px`,
        });
        if (canvas.parentNode !== element) element.append(canvas);
      }
    }
  }
}
