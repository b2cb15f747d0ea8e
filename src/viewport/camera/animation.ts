'worklet';
import type { PagePoint } from '@/geometry/box';
import { cameraShowing, toPage, type Camera, type ScreenPoint } from './camera';

/** Time constants in ms: each closes about two thirds of the distance that is left. */
export const EASE_MS = 55;
export const FLING_MS = 380;

/** Speeds per ms below which the approach stops slowing, so that it ends. */
const SLOWEST_PAN = 0.04;
const SLOWEST_ZOOM = 0.0001;

/** Momentum, spring-back and a change of view are all one easing towards a camera. */
export interface CameraAnimation {
  goal: Camera;
  /** The place that the scale changes about. */
  focus: ScreenPoint;
  panMs: number;
}

/** The share of `distance` that is still left after `elapsed`. */
function shareLeft(
  distance: number,
  elapsed: number,
  timeConstant: number,
  slowest: number,
): number {
  if (distance === 0) return 0;
  return Math.max(
    0,
    Math.min(Math.exp(-elapsed / timeConstant), 1 - (slowest * elapsed) / distance),
  );
}

/** Returns `animation.goal` itself on arrival. */
export function stepAnimation(camera: Camera, animation: CameraAnimation, elapsed: number): Camera {
  const { goal, focus } = animation;
  const from = toPage(camera, focus);
  const to = toPage(goal, focus);
  const zoom = Math.log(camera.scale / goal.scale);
  const pan = Math.hypot(from.x - to.x, from.y - to.y) * goal.scale;
  const zoomLeft = shareLeft(Math.abs(zoom), elapsed, EASE_MS, SLOWEST_ZOOM);
  const panLeft = shareLeft(pan, elapsed, animation.panMs, SLOWEST_PAN);
  if (zoomLeft === 0 && panLeft === 0) return goal;
  const page: PagePoint = {
    x: to.x + (from.x - to.x) * panLeft,
    y: to.y + (from.y - to.y) * panLeft,
  };
  // Easing the visible width, not the scale, keeps the page's edges moving in step with the pan.
  const scale = goal.scale / (1 + (goal.scale / camera.scale - 1) * zoomLeft);
  return cameraShowing(page, focus, zoomLeft === 0 ? goal.scale : scale);
}
