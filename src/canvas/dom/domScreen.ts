import { boxesOverlap, commonBox, type Box } from '@/geometry/box';
import { boxOf } from '@/notebook/painter';
import { visibleBox } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';
import type { CanvasPart } from './canvasPart';
import { MOVABLE, placeLayer } from './domLayer';
import { DomOverlay } from './domOverlay';
import { DomTiles } from './domTiles';
import type { Frame } from '../pageViewContract';
import { pageOnScreen } from '../placement';
import type { TileLevel } from '../tiles/tileLevel';

/** Shows tiles as canvases that the browser's compositor moves, at no cost to the main thread. */
export class DomScreen {
  private readonly layers = new Map<TileLevel<CanvasPart[]>, DomTiles>();
  private readonly page: HTMLElement;
  private readonly desk: Record<keyof Box, HTMLElement>;
  readonly overlay: DomOverlay;
  private levels: Frame<CanvasPart[]>['levels'] = [];
  /** The topmost level fills the window, and every tile of the others is hidden. */
  private covered = false;

  constructor(private readonly root: HTMLElement) {
    this.page = this.append(`${MOVABLE};width:1px;height:1px;background:var(--page)`);
    // These cover what tiles hold beyond the sheets. WebKit cannot clip a layer on one axis alone.
    const desk = `${MOVABLE};width:100%;height:100%;background:var(--desk)`;
    this.desk = {
      top: this.append(`${desk};top:-100%`),
      bottom: this.append(desk),
      left: this.append(`${desk};left:-100%`),
      right: this.append(desk),
    };
    this.overlay = new DomOverlay(root);
  }

  show(frame: Frame<CanvasPart[]>, state: ViewportState): void {
    this.overlay.show(frame.overlay, frame.pageColor, state);
    if (frame.levels === this.levels) this.overlay.follow(state.camera);
    else {
      this.showLevels(frame.levels, state);
      this.follow(state);
    }
    if (frame.sharp) this.root.dataset.sharp = 'true';
    else delete this.root.dataset.sharp;
  }

  /** Must be called whenever the camera changes. */
  follow(state: ViewportState): void {
    for (const layer of this.layers.values()) placeLayer(layer, state.camera);
    this.hideCoveredTiles(state);
    this.overlay.follow(state.camera);
    const { x, y, width, height } = pageOnScreen(state, devicePixelRatio);
    this.page.style.transform = `translate(${x}px,${y}px) scale(${width},${height})`;
    this.desk.top.style.transform = `translateY(${y}px)`;
    this.desk.bottom.style.transform = `translateY(${y + height}px)`;
    this.desk.left.style.transform = `translateX(${x}px)`;
    this.desk.right.style.transform = `translateX(${x + width}px)`;
    delete this.root.dataset.sharp;
  }

  dispose(): void {
    this.root.replaceChildren();
  }

  private append(style: string): HTMLElement {
    const element = document.createElement('div');
    element.style.cssText = style;
    return this.root.appendChild(element);
  }

  /** While it scales them, the compositor would draw even the tiles that lie under others. */
  private hideCoveredTiles({ camera, layout }: ViewportState): void {
    const page = { left: 0, top: 0, right: layout.content.width, bottom: layout.content.height };
    const visible = commonBox(page, visibleBox(camera, layout.window));
    const topmost = this.levels.at(-1);
    if (!topmost) return;
    const wasCovered = this.covered;
    this.covered = topmost.hides(visible, visible);
    if (this.covered && wasCovered) return;
    for (const bitmap of this.levels.slice(0, -1).flatMap((level) => level.bitmaps)) {
      const tile = boxOf(bitmap.area);
      const seen = boxesOverlap(tile, visible) && !topmost.hides(tile, visible);
      for (const { canvas } of bitmap.image()) canvas.style.display = seen ? '' : 'none';
    }
  }

  private showLevels(levels: Frame<CanvasPart[]>['levels'], { camera }: ViewportState): void {
    this.levels = levels;
    this.covered = false;
    for (const [level, { element }] of this.layers) {
      if (levels.includes(level)) continue;
      element.remove();
      this.layers.delete(level);
    }
    for (const level of levels) {
      const layer =
        this.layers.get(level) ??
        new DomTiles(level, this.root.insertBefore(this.append(MOVABLE), this.desk.top));
      this.layers.set(level, layer);
      layer.update(camera);
    }
  }
}
