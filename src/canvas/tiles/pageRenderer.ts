import { PixelRatio } from 'react-native';
import { commonBox } from '@/geometry/box';
import type { PageStyle } from '@/notebook/paintPage';
import { pageBox } from '@/notebook/paper';
import type { Overlay } from '@/notebook/tools/toolRun';
import { sameCamera, type Camera } from '@/viewport/camera/camera';
import { isMoving, type ViewportState } from '@/viewport/camera/state';
import type { BitmapMaker } from '../bitmapContract';
import type { Frame, PageSource } from '../pageViewContract';
import { TileCache, type Look } from './tileCache';
import type { TileLevel } from './tileLevel';

/** How long the zoom must stay the same before it is worth painting for: by wheel, and by pinch. */
const STEADY_MS = 70;
const STEADY_IN_PINCH_MS = 300;

/** Paints in frames, for as long as there is something to paint, and hands each to `show`. */
export class PageRenderer<Image> {
  private readonly tiles: TileCache<Image>;
  private readonly subscriptions: (() => void)[] = [];
  private request: number | null = null;
  private running = false;
  private disposed = false;
  /** The opening zoom counts as the end of an easing, so that nothing waits for it to settle. */
  private zoom = { scale: 0, since: -Infinity, eased: true };
  private shown = { version: '', levels: [] as TileLevel<Image>[] };
  private overlay: Overlay | null = null;
  private overlayOutdated = true;
  /** Where the camera stood when a key last moved ink. The next key will move it again. */
  private typedAt: Camera | null = null;

  constructor(
    private readonly source: PageSource,
    private style: PageStyle,
    maker: BitmapMaker<Image>,
    private readonly show: (frame: Frame<Image>) => void,
  ) {
    const { editor, viewport } = source;
    this.tiles = new TileCache(editor.page, style, maker);
    this.subscriptions.push(
      viewport.subscribe(() => this.wake()),
      editor.page.onChange((change) => {
        this.tiles.change(change);
        this.typedAt = editor.status.getState().typing && viewport.state.get().camera;
        this.wake();
      }),
      source.onOverlayChange(() => {
        this.overlayOutdated = true;
        this.wake();
      }),
    );
    // Ink is shown even if the font fails, and text then falls back to the system's.
    const start = () => {
      this.running = true;
      this.wake();
    };
    maker.loadFont().then(start, start);
  }

  restyle(style: PageStyle): void {
    if (style.paper === this.style.paper && style.pageColor === this.style.pageColor) return;
    this.style = style;
    this.repaint();
  }

  repaint(): void {
    this.tiles.restyle(this.style);
    this.overlayOutdated = true;
    this.wake();
  }

  dispose(): void {
    this.disposed = true;
    if (this.request !== null) cancelAnimationFrame(this.request);
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.tiles.dispose();
  }

  private wake(): void {
    if (this.running && !this.disposed)
      this.request ??= requestAnimationFrame(() => this.paintFrame());
  }

  private activityOf(state: ViewportState): Look['activity'] {
    const { camera, gesture, frozen } = state;
    const now = performance.now();
    const inMotion = isMoving(state);
    if (camera.scale !== this.zoom.scale) {
      this.zoom = { scale: camera.scale, since: now, eased: inMotion || this.zoom.eased };
      this.overlayOutdated = true;
    }
    // The end of a pinch or an easing is known, and a wheel's can only be waited for.
    if (!inMotion && this.zoom.eased) this.zoom = { ...this.zoom, since: -Infinity, eased: false };
    if (frozen) return 'writing';
    if (now - this.zoom.since < (gesture ? STEADY_IN_PINCH_MS : STEADY_MS)) return 'zooming';
    if (inMotion) return 'moving';
    return this.typedAt && sameCamera(camera, this.typedAt) ? 'writing' : 'idle';
  }

  private paintFrame(): void {
    this.request = null;
    const state = this.source.viewport.state.get();
    const { camera, layout } = state;
    if (layout.window.width === 0) return;
    const activity = this.activityOf(state);
    if (this.overlayOutdated) {
      const overlay = this.source.editor.overlay(1 / camera.scale);
      this.overlay = overlay && {
        ...overlay,
        bounds: commonBox(overlay.bounds, pageBox(Infinity)),
      };
      this.tiles.showTrail(overlay?.trail ?? []);
      this.overlayOutdated = false;
    }
    const { sharp, done } = this.tiles.advance({
      camera,
      window: layout.window,
      pixelRatio: PixelRatio.get(),
      activity,
    });
    const { levels } = this.tiles;
    const version = levels.map((level) => `${level.density}:${level.version}`).join();
    if (version !== this.shown.version) this.shown = { version, levels };
    this.show({
      levels: this.shown.levels,
      overlay: this.overlay,
      pageColor: this.style.pageColor,
      sharp: sharp && !isMoving(state),
    });
    if (!done || activity === 'zooming') this.wake();
  }
}
