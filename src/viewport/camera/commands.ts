'worklet';
import type { Box, PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import {
  middleOf,
  cameraShowing,
  sameCamera,
  toPage,
  type Camera,
  type ScreenPoint,
} from './camera';
import { EASE_MS, stepAnimation } from './animation';
import {
  clampCamera,
  MAX_SCALE,
  leftRange,
  scaleOfView,
  scaleRange,
  sheetInView,
  clampToRange,
  type ViewportLayout,
} from './layout';
import type { ViewportState } from './state';
import { GUTTER, type ZoomMode } from './views';

const ZOOM_STOPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4];
/** A longer way, in windows, is jumped: there would be nothing to see on it. */
const LONGEST_EASED_JUMP = 2;
/** In page points: about a word. */
const NEAR_FOCUS = 48;

export function easeTo(
  state: ViewportState,
  goal: Camera,
  focus: ScreenPoint,
  panMs: number,
): ViewportState {
  return sameCamera(state.camera, goal) || state.options.reducedMotion
    ? { ...state, camera: goal, animation: null }
    : { ...state, animation: { goal, focus, panMs } };
}

export function tick(state: ViewportState, elapsed: number): ViewportState {
  if (!state.animation) return state;
  const camera = stepAnimation(state.camera, state.animation, elapsed);
  if (camera === state.animation.goal) return { ...state, camera, animation: null };
  return {
    ...state,
    camera: { ...camera, left: clampToRange(camera.left, leftRange(state.layout, camera.scale)) },
  };
}

/** The camera at another scale, with the page point under `focus` kept there if it can be. */
export function zoomedAbout(state: ViewportState, scale: number, focus: ScreenPoint): Camera {
  return clampCamera(state.layout, cameraShowing(toPage(state.camera, focus), focus, scale));
}

export function goalScale(state: ViewportState): number {
  return (state.animation?.goal ?? state.camera).scale;
}

/** Stops a glide where it is, and completes a zoom. */
export function stopAnimation(state: ViewportState): ViewportState {
  if (!state.animation) return state;
  return {
    ...state,
    camera: zoomedAbout(state, goalScale(state), state.animation.focus),
    animation: null,
  };
}

/** At the very start of the content, the line one is on is the first. */
function readingPoint(state: ViewportState): ScreenPoint {
  const middle = middleOf(state.layout.window);
  return state.camera.top <= 0 && state.layout.sheetHeight
    ? { ...middle, screenY: GUTTER }
    : middle;
}

function sheetCamera(layout: ViewportLayout, sheet: number, camera: Camera): Camera {
  return clampCamera(layout, {
    ...camera,
    top: sheet * (layout.sheetHeight ?? 0) - GUTTER / camera.scale,
  });
}

export function showView(
  state: ViewportState,
  mode: Exclude<ZoomMode, 'custom'>,
  about?: ScreenPoint,
): ViewportState {
  const { layout } = state;
  const focus = about ?? readingPoint(state);
  let goal = zoomedAbout(state, scaleOfView(layout, mode), focus);
  if (mode === 'sheet') goal = sheetCamera(layout, sheetInView(layout, state.camera), goal);
  return easeTo({ ...state, mode }, goal, focus, EASE_MS);
}

function zoomTo(state: ViewportState, wanted: number, focus: ScreenPoint): ViewportState {
  const scale = clampToRange(wanted, scaleRange(state.layout, goalScale(state)));
  if (scale === goalScale(state)) return state;
  return easeTo(
    { ...state, mode: scale === 1 ? 'actual' : 'custom' },
    zoomedAbout(state, scale, focus),
    focus,
    EASE_MS,
  );
}

export function zoomByStep(
  state: ViewportState,
  direction: 1 | -1,
  about?: ScreenPoint,
): ViewportState {
  const scale = goalScale(state);
  const ahead = ZOOM_STOPS.filter((stop) => (stop / scale - 1) * direction > 0.02);
  const next = direction === 1 ? Math.min(...ahead) : Math.max(...ahead);
  return zoomTo(state, next, about ?? readingPoint(state));
}

export function zoomByFactor(
  state: ViewportState,
  factor: number,
  focus: ScreenPoint,
): ViewportState {
  return state.options.zoomLocked
    ? state
    : stopAnimation(zoomTo(state, goalScale(state) * factor, focus));
}

export function toggleZoom(state: ViewportState, spot: ScreenPoint): ViewportState {
  const fit = scaleOfView(state.layout, 'fit');
  if (state.mode !== 'fit' && state.mode !== 'sheet') return showView(state, 'fit', spot);
  return zoomTo(state, clamp(2 * fit, 1.25, MAX_SCALE), spot);
}

export function scrollBy(moving: ViewportState, by: ScreenPoint): ViewportState {
  const state = stopAnimation(moving);
  const { left, top, scale } = state.camera;
  return {
    ...state,
    camera: clampCamera(state.layout, {
      left: left + by.screenX / scale,
      top: top + by.screenY / scale,
      scale,
    }),
  };
}

function scrollTo(state: ViewportState, goal: Camera): ViewportState {
  const far =
    Math.abs(goal.top - state.camera.top) * goal.scale >
    LONGEST_EASED_JUMP * state.layout.window.height;
  return far
    ? { ...state, camera: goal, animation: null }
    : easeTo(state, goal, middleOf(state.layout.window), EASE_MS);
}

export function showSheet(moving: ViewportState, sheet: number): ViewportState {
  const state = stopAnimation(moving);
  return scrollTo(state, sheetCamera(state.layout, sheet, state.camera));
}

/** A scroll that nobody's hand asked for, so it gives way to anything done since `from`. */
export function slide(state: ViewportState, from: Camera, by: PagePoint): ViewportState {
  const busy = state.frozen || state.animation || state.fingers.length > 0;
  if (busy || !sameCamera(state.camera, from)) return state;
  const goal = { ...from, left: from.left + by.x, top: from.top + by.y };
  return scrollTo(state, clampCamera(state.layout, goal));
}

/** Scrolls as little as will bring a region into view. */
export function reveal(moving: ViewportState, region: Box): ViewportState {
  const state = stopAnimation(moving);
  const { window, bottomInset } = state.layout;
  const { scale } = state.camera;
  const left = clamp(
    state.camera.left,
    region.right - (window.width - GUTTER) / scale,
    region.left - GUTTER / scale,
  );
  const top = clamp(
    state.camera.top,
    region.bottom - (window.height - bottomInset) / scale,
    region.top - GUTTER / scale,
  );
  const focus = { x: (region.left + region.right) / 2, y: (region.top + region.bottom) / 2 };
  const goal = clampCamera(state.layout, { left, top, scale });
  // Each key reveals the caret, and any new state would redraw the page.
  const isNearFocus = state.focus?.y === focus.y && Math.abs(state.focus.x - focus.x) < NEAR_FOCUS;
  if (isNearFocus && !moving.animation && sameCamera(goal, moving.camera)) return moving;
  return scrollTo({ ...state, focus }, goal);
}
