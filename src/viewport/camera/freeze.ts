'worklet';
import { EASE_MS } from './animation';
import { middleOf, type Camera } from './camera';
import { easeTo, goalScale, zoomedAbout } from './commands';
import { clampCamera, clampToRange, scaleRange } from './layout';
import { setLayout } from './resize';
import type { ViewportState } from './state';

/** Holds the page exactly as the writer sees it, even in the middle of a gesture or an easing. */
export function freeze(state: ViewportState, camera: Camera): ViewportState {
  const before = state.gesture?.before.camera.scale;
  const pendingScale = before
    ? clampToRange(camera.scale, scaleRange(state.layout, before))
    : goalScale(state);
  return {
    ...state,
    camera,
    mode: before && before !== pendingScale ? 'custom' : state.mode,
    fingers: [],
    gesture: null,
    animation: null,
    frozen: true,
    pendingScale,
    stoppedFling: false,
  };
}

/** Does what had to wait: a zoom that was under way, a return inside the limits, a new window. */
export function unfreeze(state: ViewportState): ViewportState {
  const { camera, layout, pendingScale, pendingWindow } = state;
  if (pendingScale === null) return state;
  const focus = middleOf(layout.window);
  const goal =
    pendingScale === camera.scale
      ? clampCamera(layout, camera)
      : zoomedAbout(state, pendingScale, focus);
  const free = { ...state, frozen: false, pendingScale: null, pendingWindow: null };
  const eased = easeTo(free, goal, focus, EASE_MS);
  return pendingWindow ? setLayout(eased, { window: pendingWindow }) : eased;
}
