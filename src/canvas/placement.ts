'worklet';
import type { PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { toScreen, type Camera, type ScreenPoint } from '@/viewport/camera';
import type { Steering } from '@/viewport/steeringState';

/** Where pixels that start at `origin` go: on a whole device pixel, so that they stay sharp. */
export function pixelAligned(camera: Camera, origin: PagePoint, pixelRatio: number): ScreenPoint {
  const { screenX, screenY } = toScreen(camera, origin);
  return {
    screenX: Math.round(screenX * pixelRatio) / pixelRatio,
    screenY: Math.round(screenY * pixelRatio) / pixelRatio,
  };
}

/** The part of the window that the page fills. */
export function pageOnScreen({ camera, stage }: Steering, pixelRatio: number) {
  const start = pixelAligned(camera, { x: 0, y: 0 }, pixelRatio);
  const end = pixelAligned(camera, { x: 0, y: stage.content.height }, pixelRatio);
  const y = clamp(start.screenY, 0, stage.window.height);
  const width = Math.round(stage.content.width * camera.scale * pixelRatio) / pixelRatio;
  return { x: start.screenX, y, width, height: clamp(end.screenY, 0, stage.window.height) - y };
}
