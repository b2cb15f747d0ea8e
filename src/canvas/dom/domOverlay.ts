import { boxHolds, commonBox, shiftBox, type Box } from '@/geometry/box';
import type { PageColor } from '@/notebook/pageColors';
import { boxOf, type PixelArea } from '@/notebook/painter';
import type { Overlay } from '@/notebook/tools/toolRun';
import { visibleBox, type Camera } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';
import { paintOnCanvas } from './canvasPainter';
import { MOVABLE, placeLayer } from './domLayer';

/** Spare pixels around an overlay, so that a growing stroke seldom outgrows the canvas. */
const SLACK = 64;
/** The canvas comes in few sizes, because each change of size allocates its pixels again. */
const SIZE_STEP = 256;
const UNSHIFTED = { x: 0, y: 0 };

function areaAround({ left, top, right, bottom }: Box, density: number): PixelArea {
  const sizeFor = (length: number) =>
    Math.ceil((length * density + 2 * SLACK) / SIZE_STEP) * SIZE_STEP;
  const [width, height] = [sizeFor(right - left), sizeFor(bottom - top)];
  const origin = {
    x: Math.round(((left + right) * density - width) / 2) / density,
    y: Math.round(((top + bottom) * density - height) / 2) / density,
  };
  return { origin, density, width, height };
}

const covers = (area: PixelArea, { left, top, right, bottom }: Box) =>
  boxHolds(boxOf(area), { x: left, y: top }) && boxHolds(boxOf(area), { x: right, y: bottom });

/** Shows the stroke or selection in hand, on a clear canvas not much larger than it. */
export class DomOverlay {
  private readonly canvas = document.createElement('canvas');
  private shown: { area: PixelArea; overlay: Overlay } | null = null;

  constructor(private readonly root: HTMLElement) {
    this.canvas.style.cssText = MOVABLE;
  }

  show(overlay: Overlay | null, pageColor: PageColor, { camera, layout }: ViewportState): void {
    if (!overlay) return this.hide();
    const { x, y } = overlay.shift ?? UNSHIFTED;
    const seen = shiftBox(visibleBox(camera, layout.window), { x: -x, y: -y });
    const needed = commonBox(overlay.bounds, seen);
    if (needed.left >= needed.right || needed.top >= needed.bottom) return this.hide();

    const density = camera.scale * devicePixelRatio;
    const last = this.shown;
    const fits = last?.area.density === density && covers(last.area, needed);
    const area = fits ? last.area : areaAround(needed, density);
    if (!fits || last.overlay.paint !== overlay.paint) this.paint(area, overlay, pageColor);
    this.shown = { area, overlay };
    if (!last) this.root.append(this.canvas);
  }

  follow(camera: Camera): void {
    if (!this.shown) return;
    const { area, overlay } = this.shown;
    const { left: x, top: y } = shiftBox(boxOf(area), overlay.shift ?? UNSHIFTED);
    placeLayer({ element: this.canvas, origin: { x, y }, density: area.density }, camera);
  }

  /** The next `show` paints afresh. */
  hide(): void {
    this.canvas.remove();
    this.shown = null;
  }

  private paint(area: PixelArea, overlay: Overlay, pageColor: PageColor): void {
    const { canvas } = this;
    const { width, height } = area;
    if (canvas.width !== width || canvas.height !== height)
      Object.assign(canvas, { width, height });
    const context = canvas.getContext('2d')!;
    context.clearRect(0, 0, width, height);
    // The page is on other canvases, so only the compositor can blend with it.
    let blendMode = 'normal';
    paintOnCanvas(context, area, commonBox(boxOf(area), overlay.bounds), (painter) =>
      overlay.paint(
        {
          ...painter,
          drawStroke(stroke, region, color, blend) {
            blendMode = blend ?? blendMode;
            painter.drawStroke(stroke, region, color);
          },
        },
        pageColor,
      ),
    );
    canvas.style.mixBlendMode = blendMode;
  }
}
