'worklet';
import { clamp } from '@/geometry/clamp';
import { hasMoved } from '../input/thresholds';
import { sameCamera, type ScreenPoint } from './camera';
import { clampCamera, topRange, type ViewportLayout } from './layout';
import type { Finger, ViewportState } from './state';

export const THUMB_LENGTH = 56;
export const THUMB_INSET = 3;

/** How far from the window's edge a finger takes hold of it: less where the finger could draw. */
export function fingerReach({ options }: ViewportState): number {
  return options.oneFingerScrolls ? 44 : 20;
}

function trackLength({ window }: ViewportLayout): number {
  return Math.max(1, window.height - THUMB_LENGTH - 2 * THUMB_INSET);
}

/** Where the scroll indicator starts in the window. Null if there is nothing to scroll. */
export function thumbTop({ layout, camera }: ViewportState): number | null {
  const { from, to } = topRange(layout, camera.scale);
  if (to <= from) return null;
  return THUMB_INSET + clamp((camera.top - from) / (to - from), 0, 1) * trackLength(layout);
}

export function isOnThumb(state: ViewportState, point: ScreenPoint, reach: number): boolean {
  const top = thumbTop(state);
  return (
    top !== null &&
    point.screenX >= state.layout.window.width - reach &&
    point.screenX <= state.layout.window.width &&
    point.screenY >= top &&
    point.screenY <= top + THUMB_LENGTH
  );
}

export function dragThumb(state: ViewportState, finger: Finger): ViewportState {
  const { layout } = state;
  const { camera } = finger.viewBefore;
  // In a long document the wobble of a tap would be several sheets.
  if (sameCamera(state.camera, camera) && !hasMoved(finger.landed, finger)) return state;
  const { from, to } = topRange(layout, camera.scale);
  const share = (finger.screenY - finger.landed.screenY) / trackLength(layout);
  const top = camera.top + share * (to - from);
  return { ...state, camera: clampCamera(layout, { ...camera, top }), animation: null };
}
