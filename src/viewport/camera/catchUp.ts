'worklet';
import { EASE_MS } from './animation';
import { middleOf, sameCamera, type Camera } from './camera';
import type { PanZoomGesture, ViewportState } from './state';

const CATCH_UP_MS = 120;

/** Shows the camera that the fingers ask for, less the share of the way that is still to go. */
export function showGesture(state: ViewportState, gesture: PanZoomGesture): ViewportState {
  const { target, lag } = gesture;
  if (!lag) return { ...state, gesture, camera: target };
  const share = lag.share ** 2;
  const camera: Camera = {
    left: target.left + (lag.from.left - target.left) * share,
    top: target.top + (lag.from.top - target.top) * share,
    scale: target.scale / (1 + (target.scale / lag.from.scale - 1) * share),
  };
  return { ...state, gesture, camera };
}

export function stepCatchUp(state: ViewportState, elapsed: number): ViewportState {
  const { gesture } = state;
  if (!gesture?.lag) return state;
  const share = gesture.lag.share - elapsed / CATCH_UP_MS;
  return showGesture(state, { ...gesture, lag: share > 0 ? { ...gesture.lag, share } : null });
}

export function caughtUp(state: ViewportState): ViewportState {
  return stepCatchUp(state, CATCH_UP_MS);
}

/** A finger that was believed late is ahead of the page, which then eases after it. */
export function catchUpFrom(shown: Camera, state: ViewportState): ViewportState {
  const { camera, gesture, animation, layout, options } = state;
  if (sameCamera(shown, camera)) return state;
  if (gesture)
    return { ...state, camera: shown, gesture: { ...gesture, lag: { from: shown, share: 1 } } };
  if (options.reducedMotion) return state;
  const easing = { goal: camera, focus: middleOf(layout.window), panMs: EASE_MS };
  return { ...state, camera: shown, animation: animation ?? easing };
}
