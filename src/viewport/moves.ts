'worklet';
import type { Box } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { middleOf, pinning, toPage, type Camera, type ScreenPoint } from './camera';
import { SETTLE_MS, stepMotion } from './motion';
import {
  confine,
  HIGHEST_SCALE,
  leftRange,
  scaleOfView,
  scaleRange,
  sheetInView,
  within,
  type Stage,
} from './stage';
import type { Steering } from './steeringState';
import { GUTTER, type ZoomMode } from './views';

const ZOOM_STOPS = [0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 4];
/** A longer way, in windows, is jumped: there would be nothing to see on it. */
const LONGEST_EASED_JUMP = 2;

export function easeTo(state: Steering, goal: Camera, focus: ScreenPoint, panMs: number): Steering {
  const { camera } = state;
  const there = camera.left === goal.left && camera.top === goal.top && camera.scale === goal.scale;
  return there || state.rules.reducedMotion
    ? { ...state, camera: goal, motion: null }
    : { ...state, motion: { goal, focus, panMs } };
}

export function tick(state: Steering, elapsed: number): Steering {
  if (!state.motion) return state;
  const camera = stepMotion(state.camera, state.motion, elapsed);
  if (camera === state.motion.goal) return { ...state, camera, motion: null };
  return {
    ...state,
    camera: { ...camera, left: within(camera.left, leftRange(state.stage, camera.scale)) },
  };
}

/** The camera at another scale, with the page point under `focus` kept there if it can be. */
export function zoomedAbout(state: Steering, scale: number, focus: ScreenPoint): Camera {
  return confine(state.stage, pinning(toPage(state.camera, focus), focus, scale));
}

export function goalScale(state: Steering): number {
  return (state.motion?.goal ?? state.camera).scale;
}

/** Stops a glide where it is, and completes a zoom. */
export function halt(state: Steering): Steering {
  if (!state.motion) return state;
  return {
    ...state,
    camera: zoomedAbout(state, goalScale(state), state.motion.focus),
    motion: null,
  };
}

/** At the very start of the content, the line one is on is the first. */
function readingPoint(state: Steering): ScreenPoint {
  const middle = middleOf(state.stage.window);
  return state.camera.top <= 0 && state.stage.sheetHeight ? { ...middle, screenY: GUTTER } : middle;
}

function sheetCamera(stage: Stage, sheet: number, camera: Camera): Camera {
  return confine(stage, {
    ...camera,
    top: sheet * (stage.sheetHeight ?? 0) - GUTTER / camera.scale,
  });
}

export function showView(
  state: Steering,
  mode: Exclude<ZoomMode, 'custom'>,
  about?: ScreenPoint,
): Steering {
  const { stage } = state;
  const focus = about ?? readingPoint(state);
  let goal = zoomedAbout(state, scaleOfView(stage, mode), focus);
  if (mode === 'sheet') goal = sheetCamera(stage, sheetInView(stage, state.camera), goal);
  return easeTo({ ...state, mode }, goal, focus, SETTLE_MS);
}

function zoomTo(state: Steering, wanted: number, focus: ScreenPoint): Steering {
  const scale = within(wanted, scaleRange(state.stage, goalScale(state)));
  if (scale === goalScale(state)) return state;
  return easeTo(
    { ...state, mode: scale === 1 ? 'actual' : 'custom' },
    zoomedAbout(state, scale, focus),
    focus,
    SETTLE_MS,
  );
}

export function zoomByStep(state: Steering, direction: 1 | -1, about?: ScreenPoint): Steering {
  const scale = goalScale(state);
  const ahead = ZOOM_STOPS.filter((stop) => (stop / scale - 1) * direction > 0.02);
  const next = direction === 1 ? Math.min(...ahead) : Math.max(...ahead);
  return zoomTo(state, next, about ?? readingPoint(state));
}

export function zoomByFactor(state: Steering, factor: number, focus: ScreenPoint): Steering {
  return state.rules.zoomLocked ? state : halt(zoomTo(state, goalScale(state) * factor, focus));
}

export function toggleCloseView(state: Steering, spot: ScreenPoint): Steering {
  const fit = scaleOfView(state.stage, 'fit');
  if (state.mode !== 'fit' && state.mode !== 'sheet') return showView(state, 'fit', spot);
  return zoomTo(state, clamp(2 * fit, 1.25, HIGHEST_SCALE), spot);
}

export function scrollBy(moving: Steering, by: ScreenPoint): Steering {
  const state = halt(moving);
  const { left, top, scale } = state.camera;
  return {
    ...state,
    camera: confine(state.stage, {
      left: left + by.screenX / scale,
      top: top + by.screenY / scale,
      scale,
    }),
  };
}

function travelTo(state: Steering, goal: Camera): Steering {
  const far =
    Math.abs(goal.top - state.camera.top) * goal.scale >
    LONGEST_EASED_JUMP * state.stage.window.height;
  return far
    ? { ...state, camera: goal, motion: null }
    : easeTo(state, goal, middleOf(state.stage.window), SETTLE_MS);
}

export function showSheet(moving: Steering, sheet: number): Steering {
  const state = halt(moving);
  return travelTo(state, sheetCamera(state.stage, sheet, state.camera));
}

/** Scrolls as little as will bring a region into view. */
export function reveal(moving: Steering, region: Box): Steering {
  const state = halt(moving);
  const { window, footroom } = state.stage;
  const { scale } = state.camera;
  const left = clamp(
    state.camera.left,
    region.right - (window.width - GUTTER) / scale,
    region.left - GUTTER / scale,
  );
  const top = clamp(
    state.camera.top,
    region.bottom - (window.height - footroom) / scale,
    region.top - GUTTER / scale,
  );
  return travelTo(state, confine(state.stage, { left, top, scale }));
}

/** Follows a new window or new content, keeping the view and the top line. */
export function restage(state: Steering, change: Partial<Stage>): Steering {
  const stage = { ...state.stage, ...change };
  const before = state.stage.window;
  const onlyGrew = !change.window && stage.sheetHeight !== undefined;
  if (stage.window.width === 0 || onlyGrew) return { ...state, stage };
  const { camera } = halt(state);
  const scale =
    state.mode === 'custom'
      ? clamp(camera.scale, scaleRange(stage, scaleOfView(stage, 'sheet')).from, HIGHEST_SCALE)
      : scaleOfView(stage, state.mode);
  const left =
    before.width === 0
      ? camera.left
      : camera.left + (before.width / camera.scale - stage.window.width / scale) / 2;
  const atStart = camera.top * camera.scale < 1e-6 - GUTTER;
  const top = atStart ? -Infinity : camera.top;
  return {
    ...state,
    stage,
    camera: confine(stage, { left, top, scale }),
    motion: null,
    grip: null,
    fingers: [],
  };
}
