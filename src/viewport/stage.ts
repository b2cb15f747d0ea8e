'worklet';
import { clamp } from '@/geometry/clamp';
import type { Camera, Size } from './camera';
import { GUTTER, type ZoomMode } from './views';

export const LOWEST_SCALE = 0.5;
export const HIGHEST_SCALE = 4;

/** What the camera looks at, and through. */
export interface Stage {
  window: Size;
  /** In page points. */
  content: Size;
  /** What "Whole sheet" fits. Without it the content is one picture, centred when it is short. */
  sheetHeight?: number;
  /** Room after the end of the content, so that it can scroll clear of controls. */
  footroom: number;
}

export interface Range {
  from: number;
  to: number;
}

export function scaleOfView(stage: Stage, mode: Exclude<ZoomMode, 'custom'>): number {
  if (mode === 'actual') return 1;
  const across = (stage.window.width - 2 * GUTTER) / stage.content.width;
  const down = (stage.window.height - 2 * GUTTER) / (stage.sheetHeight ?? stage.content.height);
  return clamp(mode === 'fit' ? across : Math.min(across, down), 0.02, HIGHEST_SCALE);
}

/** A fitted view may be under the lowest scale, and zooming then starts from where it is. */
export function scaleRange(stage: Stage, restingScale: number): Range {
  return {
    from: Math.min(LOWEST_SCALE, scaleOfView(stage, 'fit'), restingScale),
    to: HIGHEST_SCALE,
  };
}

export function leftRange(stage: Stage, scale: number): Range {
  const spare = stage.content.width - stage.window.width / scale;
  const from = Math.min(-GUTTER / scale, spare / 2);
  return { from, to: spare - from };
}

export function topRange(stage: Stage, scale: number): Range {
  const spare = stage.content.height - stage.window.height / scale;
  // Sheets hang from the top, so that adding one moves nothing.
  if (stage.sheetHeight === undefined && spare / 2 <= -GUTTER / scale + 1e-6) {
    return { from: spare / 2, to: spare / 2 };
  }
  const from = -GUTTER / scale;
  const lastSheetAtTop = from + stage.content.height - (stage.sheetHeight ?? stage.content.height);
  return { from, to: Math.max(lastSheetAtTop, spare + (GUTTER + stage.footroom) / scale) };
}

export function within(value: number, range: Range): number {
  return clamp(value, range.from, range.to);
}

/** The nearest camera of the same scale that keeps the page in the window. */
export function confine(stage: Stage, camera: Camera): Camera {
  const { scale } = camera;
  return {
    left: within(camera.left, leftRange(stage, scale)),
    top: within(camera.top, topRange(stage, scale)),
    scale,
  };
}

/** The sheet being read: the one at the middle of the window, or near its top when several show. */
export function sheetInView(stage: Stage, camera: Camera): number {
  const sheetHeight = stage.sheetHeight ?? stage.content.height;
  const y = camera.top + Math.min(stage.window.height / camera.scale, sheetHeight) / 2;
  return Math.floor(clamp(y, 0, stage.content.height - 1) / sheetHeight);
}
