import type { Camera } from '@/viewport/camera/camera';
import type { Bitmap } from '../bitmapContract';
import type { TileLevel } from '../tiles/tileLevel';
import type { Layer } from './domLayer';

/** Tiles are placed from a nearby anchor, because the compositor works in single precision. */
const ANCHOR_PIXELS = 16_384;

/** The canvases of one level, laid out in one element. */
export class DomTiles implements Layer {
  readonly density: number;
  private anchor = 0;
  private placed = new WeakSet<Bitmap>();

  constructor(
    private readonly level: TileLevel<HTMLCanvasElement>,
    readonly element: HTMLElement,
  ) {
    this.density = level.density;
  }

  get origin() {
    return { x: 0, y: this.anchor / this.density };
  }

  /** Places the tiles that are new or have moved. */
  update(camera: Camera): void {
    const { density, element } = this;
    const anchor = Math.floor((camera.top * density) / ANCHOR_PIXELS) * ANCHOR_PIXELS;
    if (anchor !== this.anchor) this.placed = new WeakSet();
    this.anchor = anchor;
    for (const bitmap of this.level.bitmaps) {
      if (this.placed.has(bitmap)) continue;
      this.placed.add(bitmap);
      const canvas = bitmap.image();
      const { x, y } = bitmap.area.origin;
      Object.assign(canvas.style, {
        position: 'absolute',
        left: `${Math.round(x * density)}px`,
        top: `${Math.round(y * density) - anchor}px`,
      });
      if (canvas.parentNode !== element) element.append(canvas);
    }
  }
}
