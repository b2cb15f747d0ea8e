'worklet';
import { clamp } from '@/geometry/clamp';
import type { Camera, Size } from './camera';
import { GUTTER, type ZoomMode } from './views';

export const MIN_SCALE = 0.5;
export const MAX_SCALE = 4;

/** What the camera looks at, and through. */
export interface ViewportLayout {
  window: Size;
  /** In page points. */
  content: Size;
  /** What "Whole sheet" fits. Without it the content is one picture, centred when it is short. */
  sheetHeight?: number;
  /** Of a picture with more below it: what "Whole picture" fits, while Fit fills the width. */
  pictureHeight?: number;
  /** The gap at the window's edge, if it is not the usual one. */
  gutter?: number;
  /** Room after the end of the content, so that it can scroll clear of controls. */
  bottomInset: number;
}

export interface Range {
  from: number;
  to: number;
}

export function gutterOf(layout: ViewportLayout): number {
  return layout.gutter ?? GUTTER;
}

export function scaleOfView(layout: ViewportLayout, mode: Exclude<ZoomMode, 'custom'>): number {
  if (mode === 'actual') return 1;
  const { window, content } = layout;
  const gutter = gutterOf(layout);
  const partHeight = layout.sheetHeight ?? layout.pictureHeight;
  const across = (window.width - 2 * gutter) / content.width;
  const down = (window.height - 2 * gutter) / (partHeight ?? content.height);
  const fillsWidth = mode === 'fit' && partHeight !== undefined;
  return clamp(fillsWidth ? across : Math.min(across, down), 0.02, MAX_SCALE);
}

/** A fitted view may be under the lowest scale, and zooming then starts from where it is. */
export function scaleRange(layout: ViewportLayout, restingScale: number): Range {
  return {
    from: Math.min(MIN_SCALE, scaleOfView(layout, 'fit'), restingScale),
    to: MAX_SCALE,
  };
}

export function leftRange(layout: ViewportLayout, scale: number): Range {
  const spare = layout.content.width - layout.window.width / scale;
  const from = Math.min(-gutterOf(layout) / scale, spare / 2);
  return { from, to: spare - from };
}

export function topRange(layout: ViewportLayout, scale: number): Range {
  const spare = layout.content.height - layout.window.height / scale;
  const gutter = gutterOf(layout);
  // Sheets hang from the top, so that adding one moves nothing.
  if (layout.sheetHeight === undefined && spare / 2 <= -gutter / scale + 1e-6) {
    return { from: spare / 2, to: spare / 2 };
  }
  const from = -gutter / scale;
  const lastSheetAtTop =
    from + layout.content.height - (layout.sheetHeight ?? layout.content.height);
  return { from, to: Math.max(lastSheetAtTop, spare + (gutter + layout.bottomInset) / scale) };
}

export function clampToRange(value: number, range: Range): number {
  return clamp(value, range.from, range.to);
}

/** The nearest camera of the same scale that keeps the page in the window. */
export function clampCamera(layout: ViewportLayout, camera: Camera): Camera {
  const { scale } = camera;
  return {
    left: clampToRange(camera.left, leftRange(layout, scale)),
    top: clampToRange(camera.top, topRange(layout, scale)),
    scale,
  };
}

/** The sheet being read: the one at the middle of the window, or near its top when several show. */
export function sheetInView(layout: ViewportLayout, camera: Camera): number {
  const sheetHeight = layout.sheetHeight ?? layout.content.height;
  const y = camera.top + Math.min(layout.window.height / camera.scale, sheetHeight) / 2;
  return Math.floor(clamp(y, 0, layout.content.height - 1) / sheetHeight);
}
