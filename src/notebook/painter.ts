import type { Box, PagePoint } from '@/geometry/box';
import type { Stroke } from '@/ink/stroke';
import type { Blend } from './pageColors';
import type { TextRun } from './text/layout';

/** Draws in page coordinates. */
export interface PagePainter {
  /** Device pixels to a point. */
  readonly density: number;
  /** Such a painter has no break between sheets to show. */
  readonly printsOneSheet?: boolean;
  fillBox(box: Box, color: string): void;
  /** What lies outside `region` may be left out. */
  drawStroke(stroke: Stroke, region: Box, color: string, blend?: Blend): void;
  /** `start` is the left end of the run's baseline. */
  drawRun(run: TextRun, start: PagePoint, fontSize: number, color: string): void;
}

/** Also draws what only the screen shows. */
export interface Painter extends PagePainter {
  /** At an even width and to the nearest pixel, which is far quicker for a small picture. */
  drawRoughStroke(stroke: Stroke, color: string): void;
  dashLoop(points: readonly PagePoint[], width: number, color: string): void;
}

/** A grid of device pixels laid over the page. */
export interface PixelArea {
  /** The page point at its top left corner. */
  origin: PagePoint;
  density: number;
  width: number;
  height: number;
}

/** The whole pixels of `area` that a region of the page covers. */
export function pixelsOf({ left, top, right, bottom }: Box, { origin, density }: PixelArea) {
  const toPixels = (length: number) => Math.round(length * density);
  const [x, y] = [toPixels(left - origin.x), toPixels(top - origin.y)];
  return { x, y, width: toPixels(right - origin.x) - x, height: toPixels(bottom - origin.y) - y };
}

export function boxOf({ origin, density, width, height }: PixelArea): Box {
  return {
    left: origin.x,
    top: origin.y,
    right: origin.x + width / density,
    bottom: origin.y + height / density,
  };
}
