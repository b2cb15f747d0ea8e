import {
  boxesOverlap,
  boxHolds,
  commonBox,
  shiftBox,
  type Box,
  type PagePoint,
} from '@/geometry/box';
import type { PixelArea } from '@/notebook/painter';
import type { Overlay } from '@/notebook/tools/toolRun';
import { visibleBox } from '@/viewport/camera';
import type { Steering } from '@/viewport/steeringState';
import type { Bitmap } from './bitmapContract';
import { bitmaps } from './bitmaps.web';
import type { Frame } from './pageViewContract';
import { pageOnScreen, pixelAligned } from './placement';
import type { TileLevel } from './tileLevel';

/** Spare pixels around an overlay, so that a growing stroke seldom needs a new canvas. */
const OVERLAY_SLACK = 128;
/** Overlays come in few sizes, so that their canvases can be reused. */
const OVERLAY_STEP = 512;
/** Tiles are placed from a nearby anchor, because the compositor works in single precision. */
const ANCHOR_PIXELS = 16_384;

interface Layer {
  element: HTMLElement;
  origin: PagePoint;
  density: number;
}

const MOVABLE = 'position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform';

function boxOf({ origin, density, width, height }: PixelArea): Box {
  return {
    left: origin.x,
    top: origin.y,
    right: origin.x + width / density,
    bottom: origin.y + height / density,
  };
}

/** Shows tiles as canvases that the browser's compositor moves, at no cost to the main thread. */
export class DomScreen {
  private readonly layers = new Map<TileLevel<HTMLCanvasElement>, Layer>();
  private readonly page: HTMLElement;
  private readonly foot: HTMLElement;
  private levels: Frame<HTMLCanvasElement>['levels'] = [];
  private overlay: { bitmap: Bitmap<HTMLCanvasElement>; painted: Overlay } | null = null;

  constructor(private readonly root: HTMLElement) {
    this.page = this.append(`${MOVABLE};width:1px;height:1px;background:var(--page)`);
    // Covers what the last row of tiles holds beyond the last sheet.
    this.foot = this.append(`${MOVABLE};width:100%;height:100%;background:var(--desk)`);
  }

  show(frame: Frame<HTMLCanvasElement>, state: Steering): void {
    if (frame.levels !== this.levels) this.showLevels(frame.levels, state);
    this.showOverlay(frame, state);
    this.follow(state);
    if (frame.sharp) this.root.dataset.sharp = 'true';
  }

  follow(state: Steering): void {
    const { camera } = state;
    const place = ({ element, origin, density }: Layer) => {
      const { screenX, screenY } = pixelAligned(camera, origin, devicePixelRatio);
      element.style.transform = `translate(${screenX}px,${screenY}px) scale(${camera.scale / density})`;
    };
    this.layers.forEach(place);
    this.hideUnseenTiles(state);
    if (this.overlay) {
      const { bitmap, painted } = this.overlay;
      const { left, top } = shiftBox(boxOf(bitmap.area), painted.shift ?? { x: 0, y: 0 });
      place({ element: bitmap.image(), origin: { x: left, y: top }, density: bitmap.area.density });
    }
    const { x, y, width, height } = pageOnScreen(state, devicePixelRatio);
    this.page.style.transform = `translate(${x}px,${y}px) scale(${width},${height})`;
    this.foot.style.transform = `translateY(${y + height}px)`;
    delete this.root.dataset.sharp;
  }

  dispose(): void {
    this.overlay?.bitmap.dispose();
    this.root.replaceChildren();
  }

  private append(style: string): HTMLElement {
    const element = document.createElement('div');
    element.style.cssText = style;
    return this.root.appendChild(element);
  }

  /** Chromium spends time on every displayed canvas in every frame, even one that is covered. */
  private hideUnseenTiles({ camera, stage }: Steering): void {
    const page = { left: 0, top: 0, right: stage.content.width, bottom: stage.content.height };
    const visible = commonBox(page, visibleBox(camera, stage.window));
    const topmost = this.levels.at(-1)!;
    for (const level of this.levels) {
      for (const bitmap of level.bitmaps) {
        const tile = boxOf(bitmap.area);
        const seen =
          boxesOverlap(tile, visible) && (level === topmost || !topmost.hides(tile, visible));
        bitmap.image().style.display = seen ? '' : 'none';
      }
    }
  }

  private showLevels(
    levels: Frame<HTMLCanvasElement>['levels'],
    { camera, stage }: Steering,
  ): void {
    this.levels = levels;
    for (const [level, { element }] of this.layers) {
      if (levels.includes(level)) continue;
      element.remove();
      this.layers.delete(level);
    }
    for (const level of levels) {
      const { density } = level;
      const element =
        this.layers.get(level)?.element ??
        this.root.insertBefore(this.append(`${MOVABLE};overflow-x:clip`), this.foot);
      element.style.width = `${Math.round(stage.content.width * density)}px`;
      const anchor = Math.floor((camera.top * density) / ANCHOR_PIXELS) * ANCHOR_PIXELS;
      this.layers.set(level, { element, density, origin: { x: 0, y: anchor / density } });
      for (const bitmap of level.bitmaps) {
        const canvas = bitmap.image();
        const { x, y } = bitmap.area.origin;
        Object.assign(canvas.style, {
          position: 'absolute',
          left: `${Math.round(x * density)}px`,
          top: `${Math.round(y * density) - anchor}px`,
        });
        if (!canvas.parentNode) element.append(canvas);
      }
    }
  }

  private showOverlay(
    { overlay, pageColor }: Frame<HTMLCanvasElement>,
    { camera, stage }: Steering,
  ): void {
    const { x, y } = overlay?.shift ?? { x: 0, y: 0 };
    const needed =
      overlay &&
      commonBox(overlay.bounds, shiftBox(visibleBox(camera, stage.window), { x: -x, y: -y }));
    const density = camera.scale * devicePixelRatio;
    const shows = needed !== null && needed.left < needed.right && needed.top < needed.bottom;
    const area = this.overlay?.bitmap.area;
    const fits =
      shows &&
      area?.density === density &&
      boxHolds(boxOf(area), { x: needed.left, y: needed.top }) &&
      boxHolds(boxOf(area), { x: needed.right, y: needed.bottom });
    if (!fits) {
      this.overlay?.bitmap.dispose();
      this.overlay = null;
    }
    if (!overlay || !shows) return;
    const bitmap = this.overlay?.bitmap ?? this.newOverlayBitmap(needed, density);
    if (this.overlay?.painted.paint !== overlay.paint) {
      bitmap.image().getContext('2d')!.clearRect(0, 0, bitmap.area.width, bitmap.area.height);
      bitmap.paint(commonBox(boxOf(bitmap.area), overlay.bounds), (painter) =>
        overlay.paint(painter, pageColor),
      );
    }
    this.overlay = { bitmap, painted: overlay };
  }

  private newOverlayBitmap({ left, top, right, bottom }: Box, density: number) {
    const sizeFor = (length: number) =>
      Math.ceil((length * density + 2 * OVERLAY_SLACK) / OVERLAY_STEP) * OVERLAY_STEP;
    const [width, height] = [sizeFor(right - left), sizeFor(bottom - top)];
    const origin = {
      x: Math.round(((left + right) * density - width) / 2) / density,
      y: Math.round(((top + bottom) * density - height) / 2) / density,
    };
    const bitmap = bitmaps.create({ origin, density, width, height }, 'clear');
    bitmap.image().style.cssText = MOVABLE;
    this.root.append(bitmap.image());
    return bitmap;
  }
}
