'worklet';
// Files marked as worklets run on the UI thread of a device. There a function captures the ones it
// calls when it is defined, so each must come after those that it uses.
import type { Box, PagePoint } from '@/geometry/box';

/** A place in the viewport, in layout points from its top left corner. */
export interface ScreenPoint {
  screenX: number;
  screenY: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `left` and `top` are the page point at the viewport's top left corner. */
export interface Camera {
  left: number;
  top: number;
  scale: number;
}

/** True also where they differ only by rounding. */
export function sameCamera(a: Camera, b: Camera): boolean {
  return Math.hypot(a.left - b.left, a.top - b.top, a.scale - b.scale) < 1e-7;
}

export function toPage(camera: Camera, point: ScreenPoint): PagePoint {
  return {
    x: camera.left + point.screenX / camera.scale,
    y: camera.top + point.screenY / camera.scale,
  };
}

export function toScreen(camera: Camera, point: PagePoint): ScreenPoint {
  return {
    screenX: (point.x - camera.left) * camera.scale,
    screenY: (point.y - camera.top) * camera.scale,
  };
}

/** The camera of this scale that shows `page` at `screen`. */
export function cameraShowing(page: PagePoint, screen: ScreenPoint, scale: number): Camera {
  return { left: page.x - screen.screenX / scale, top: page.y - screen.screenY / scale, scale };
}

export function visibleBox(camera: Camera, window: Size): Box {
  const { left, top, scale } = camera;
  return { left, top, right: left + window.width / scale, bottom: top + window.height / scale };
}

export function middleOf(window: Size): ScreenPoint {
  return { screenX: window.width / 2, screenY: window.height / 2 };
}

export function screenDistance(a: ScreenPoint, b: ScreenPoint): number {
  return Math.hypot(a.screenX - b.screenX, a.screenY - b.screenY);
}
