'worklet';
import { clamp } from '@/geometry/clamp';
import { toScreen, type Camera } from './camera';
import { stopAnimation } from './commands';
import {
  clampCamera,
  gutterOf,
  MAX_SCALE,
  scaleOfView,
  scaleRange,
  type ViewportLayout,
} from './layout';
import type { ViewportState } from './state';

/** In page points: a row of writing on each side of the focus. */
const FOCUS_MARGIN = 24;

/** Along one side of the window: the scroll that returns a place that has been pushed out of it. */
function scrollBack(shareBefore: number, place: number, side: number, margin: number): number {
  const wasInView = shareBefore >= 0 && shareBefore <= 1;
  const staysInView = place >= margin && place <= side - margin;
  return wasInView && !staysInView ? place - shareBefore * side : 0;
}

function keepingFocus(before: ViewportState, layout: ViewportLayout, camera: Camera): Camera {
  if (!before.focus) return camera;
  const { left, top, scale } = camera;
  const { width, height } = before.layout.window;
  const was = toScreen(before.camera, before.focus);
  const now = toScreen(camera, before.focus);
  const margin = FOCUS_MARGIN * scale;
  return clampCamera(layout, {
    left: left + scrollBack(was.screenX / width, now.screenX, layout.window.width, margin) / scale,
    top: top + scrollBack(was.screenY / height, now.screenY, layout.window.height, margin) / scale,
    scale,
  });
}

/** Follows a new window or new content, keeping the view, and the top line or the one being written. */
export function setLayout(state: ViewportState, change: Partial<ViewportLayout>): ViewportState {
  const layout = { ...state.layout, ...change };
  const before = state.layout.window;
  const onlyGrew = !change.window && layout.sheetHeight !== undefined;
  if (layout.window.width === 0 || onlyGrew) return { ...state, layout };
  const { camera } = stopAnimation(state);
  const scale =
    state.mode === 'custom'
      ? clamp(camera.scale, scaleRange(layout, scaleOfView(layout, 'sheet')).from, MAX_SCALE)
      : scaleOfView(layout, state.mode);
  const left =
    before.width === 0
      ? camera.left
      : camera.left + (before.width / camera.scale - layout.window.width / scale) / 2;
  const atStart = camera.top * camera.scale < 1e-6 - gutterOf(state.layout);
  const top = atStart ? -Infinity : camera.top;
  return {
    ...state,
    layout,
    camera: keepingFocus({ ...state, camera }, layout, clampCamera(layout, { left, top, scale })),
    animation: null,
    gesture: null,
    fingers: [],
  };
}
