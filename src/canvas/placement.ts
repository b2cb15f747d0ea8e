'worklet';
import type { PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { toScreen, type Camera, type ScreenPoint } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';

/** Where pixels that start at `origin` go: on a whole device pixel, so that they stay sharp. */
export function pixelAligned(camera: Camera, origin: PagePoint, pixelRatio: number): ScreenPoint {
  const { screenX, screenY } = toScreen(camera, origin);
  return {
    screenX: Math.round(screenX * pixelRatio) / pixelRatio,
    screenY: Math.round(screenY * pixelRatio) / pixelRatio,
  };
}

/** The part of the window that the page fills. */
export function pageOnScreen({ camera, layout }: ViewportState, pixelRatio: number) {
  const start = pixelAligned(camera, { x: 0, y: 0 }, pixelRatio);
  const end = pixelAligned(camera, { x: 0, y: layout.content.height }, pixelRatio);
  const y = clamp(start.screenY, 0, layout.window.height);
  const width = Math.round(layout.content.width * camera.scale * pixelRatio) / pixelRatio;
  return { x: start.screenX, y, width, height: clamp(end.screenY, 0, layout.window.height) - y };
}
