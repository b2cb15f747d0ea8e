import { PixelRatio } from 'react-native';
import { commonBox } from '@/geometry/box';
import type { PageStyle } from '@/notebook/paintPage';
import { pageBox } from '@/notebook/paper';
import type { Overlay } from '@/notebook/tools/toolRun';
import { isMoving } from '@/viewport/camera/state';
import type { BitmapMaker } from '../bitmapContract';
import type { Frame, PageSource } from '../pageViewContract';
import { CameraActivity } from './cameraActivity';
import { TileCache } from './tileCache';
import type { TileLevel } from './tileLevel';

/** Paints in frames, for as long as there is something to paint, and hands each to `show`. */
export class PageRenderer<Image> {
  private readonly tiles: TileCache<Image>;
  private readonly subscriptions: (() => void)[] = [];
  private request: number | null = null;
  private running = false;
  private disposed = false;
  private readonly activity = new CameraActivity();
  private shown = { version: '', levels: [] as TileLevel<Image>[] };
  private overlay: Overlay | null = null;
  private overlayOutdated = true;
  private overlayScale = 0;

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
        this.activity.typedAt = editor.status.getState().typing && viewport.state.get().camera;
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

  private paintFrame(): void {
    this.request = null;
    const state = this.source.viewport.state.get();
    const { camera, layout } = state;
    if (layout.window.width === 0) return;
    const { activity, expires } = this.activity.in(state, performance.now());
    if (this.overlayOutdated || camera.scale !== this.overlayScale) {
      const overlay = this.source.editor.overlay(1 / camera.scale);
      this.overlay = overlay && {
        ...overlay,
        bounds: commonBox(overlay.bounds, pageBox(Infinity)),
      };
      this.tiles.showTrail(overlay?.trail ?? []);
      this.overlayOutdated = false;
      this.overlayScale = camera.scale;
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
    if (!done || expires) this.wake();
  }
}
