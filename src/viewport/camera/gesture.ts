'worklet';
import { clamp } from '@/geometry/clamp';
import { cameraShowing, screenDistance, toPage, type ScreenPoint } from './camera';
import { FLING_MS, EASE_MS } from './animation';
import { showGesture } from './catchUp';
import { easeTo, goalScale, zoomedAbout } from './commands';
import { rubberBand, inverseRubberBand } from './rubberBand';
import {
  clampCamera,
  leftRange,
  scaleOfView,
  scaleRange,
  topRange,
  clampToRange,
  type Range,
} from './layout';
import type { PanZoomGesture, CameraView, ViewportState } from './state';

/** How far the page stretches past an end, in layout points, and past a zoom limit, as a log. */
const MAX_OVERSCROLL = 160;
const MAX_OVERZOOM = 0.3;
/** A pinch that ends within this ratio of Fit or Actual snaps to it. */
const SNAP = 0.05;
/** Scrolling fingers drift apart: by this many layout points, growing with the way they have come. */
const DRIFT = { least: 5, perPoint: 0.25, most: 20 };
const VELOCITY_WINDOW_MS = 100;
/** In layout points a millisecond. */
const SLOWEST_FLING = 0.15;
const FASTEST_FLING = 8;

function measureFingers(fingers: readonly ScreenPoint[]): { middle: ScreenPoint; spread: number } {
  const middle = { screenX: 0, screenY: 0 };
  for (const finger of fingers) {
    middle.screenX += finger.screenX / fingers.length;
    middle.screenY += finger.screenY / fingers.length;
  }
  const spread = fingers.reduce((sum, finger) => sum + screenDistance(finger, middle), 0);
  return { middle, spread: Math.max(spread, 1) };
}

function logScaleRange(state: ViewportState, before: CameraView): Range {
  const { from, to } = scaleRange(state.layout, before.camera.scale);
  return { from: Math.log(from), to: Math.log(to) };
}

/** Starts from the page as it is now, whenever the set of panning fingers changes. */
export function beginGesture(
  state: ViewportState,
  fingers: readonly ScreenPoint[],
  time: number,
): ViewportState {
  const { camera, layout, gesture } = state;
  const resting = state.animation
    ? zoomedAbout(state, goalScale(state), state.animation.focus)
    : camera;
  const before = gesture?.before ?? { camera: resting, mode: state.mode };
  const { middle, spread } = measureFingers(fingers);
  const top = inverseRubberBand(
    camera.top,
    topRange(layout, camera.scale),
    MAX_OVERSCROLL / camera.scale,
  );
  return {
    ...state,
    animation: null,
    gesture: {
      before,
      anchor: toPage({ ...camera, top }, middle),
      spread,
      drift: DRIFT.least,
      scale: camera.scale,
      logScale: inverseRubberBand(
        Math.log(camera.scale),
        logScaleRange(state, before),
        MAX_OVERZOOM,
      ),
      middle,
      target: camera,
      lag: null,
      pinchedAt: fingers.length > 1 ? middle : (gesture?.pinchedAt ?? null),
      velocitySamples: gesture?.velocitySamples ?? [{ screenX: 0, screenY: 0, time }],
    },
  };
}

/** Ignores a change of spread up to `drift`, and makes that up smoothly by twice as far. */
function withoutDrift(change: number, drift: number): number {
  const size = Math.abs(change);
  return Math.sign(change) * clamp(2 * (size - drift), 0, size);
}

/** The allowance stops growing once a pinch has begun, or a later scroll would undo that. */
function driftAllowed(gesture: PanZoomGesture, middle: ScreenPoint, change: number): number {
  const step = screenDistance(gesture.middle, middle);
  const grown = Math.min(gesture.drift + DRIFT.perPoint * step, DRIFT.most);
  return Math.abs(change) <= grown ? grown : gesture.drift;
}

export function updateGesture(
  state: ViewportState,
  gesture: PanZoomGesture,
  fingers: readonly ScreenPoint[],
  time: number,
): ViewportState {
  const { middle, spread } = measureFingers(fingers);
  const drift = driftAllowed(gesture, middle, spread - gesture.spread);
  const pinch = state.options.zoomLocked ? 0 : withoutDrift(spread - gesture.spread, drift);
  const wanted = gesture.logScale + Math.log(1 + pinch / gesture.spread);
  const scale = pinch
    ? Math.exp(rubberBand(wanted, logScaleRange(state, gesture.before), MAX_OVERZOOM))
    : gesture.scale;
  const free = cameraShowing(gesture.anchor, middle, scale);
  const target = {
    left: clampToRange(free.left, leftRange(state.layout, scale)),
    top: rubberBand(free.top, topRange(state.layout, scale), MAX_OVERSCROLL / scale),
    scale,
  };
  const total = gesture.velocitySamples[gesture.velocitySamples.length - 1]!;
  const travelled = {
    screenX: total.screenX + middle.screenX - gesture.middle.screenX,
    screenY: total.screenY + middle.screenY - gesture.middle.screenY,
    time,
  };
  const velocitySamples = [
    ...gesture.velocitySamples.filter((mark) => time - mark.time <= VELOCITY_WINDOW_MS),
    travelled,
  ];
  const pinchedAt = fingers.length > 1 ? middle : gesture.pinchedAt;
  return showGesture(state, { ...gesture, middle, drift, target, velocitySamples, pinchedAt });
}

function releaseVelocity(gesture: PanZoomGesture, time: number): ScreenPoint {
  const first = gesture.velocitySamples[0]!;
  const last = gesture.velocitySamples[gesture.velocitySamples.length - 1]!;
  const elapsed = Math.max(last.time - first.time, 16);
  const speed = screenDistance(first, last) / elapsed;
  if (speed < SLOWEST_FLING || time - last.time > VELOCITY_WINDOW_MS)
    return { screenX: 0, screenY: 0 };
  const perMs = Math.min(1, FASTEST_FLING / speed) / elapsed;
  return {
    screenX: (last.screenX - first.screenX) * perMs,
    screenY: (last.screenY - first.screenY) * perMs,
  };
}

function ratioBetween(a: number, b: number): number {
  return Math.abs(Math.log(a / b));
}

function snappedView(
  state: ViewportState,
  gesture: PanZoomGesture,
): Pick<CameraView, 'mode'> & { scale: number } {
  const unchanged = { mode: gesture.before.mode, scale: gesture.before.camera.scale };
  if (!gesture.pinchedAt || state.options.zoomLocked) return unchanged;
  const scale = clampToRange(state.camera.scale, scaleRange(state.layout, unchanged.scale));
  const views = [
    unchanged,
    { mode: 'fit' as const, scale: scaleOfView(state.layout, 'fit') },
    { mode: 'actual' as const, scale: 1 },
  ];
  const nearest = views.reduce((best, view) =>
    ratioBetween(view.scale, scale) < ratioBetween(best.scale, scale) ? view : best,
  );
  return ratioBetween(nearest.scale, scale) < SNAP ? nearest : { mode: 'custom', scale };
}

/** Springs back inside the limits, snaps to a view, and flings after a scroll. */
export function endGesture(
  state: ViewportState,
  gesture: PanZoomGesture,
  time: number,
): ViewportState {
  const { mode, scale } = snappedView(state, gesture);
  const focus = gesture.pinchedAt ?? gesture.middle;
  const rest = zoomedAbout(state, scale, focus);
  const released = { ...state, mode, gesture: null };
  if (scale !== gesture.before.camera.scale || state.options.reducedMotion)
    return easeTo(released, rest, focus, EASE_MS);

  const velocity = releaseVelocity(gesture, time);
  const reach = FLING_MS / scale;
  const goal = clampCamera(state.layout, {
    left: rest.left - velocity.screenX * reach,
    top: rest.top - velocity.screenY * reach,
    scale,
  });
  // A glide cut short by an end brakes harder, so that it still starts at the fingers' speed.
  const across = Math.abs((goal.left - rest.left) / (velocity.screenX || 1));
  const down = Math.abs((goal.top - rest.top) / (velocity.screenY || 1));
  const panMs =
    (Math.abs(velocity.screenX) > Math.abs(velocity.screenY) && across > 0 ? across : down) * scale;
  return easeTo(released, goal, focus, clamp(panMs, EASE_MS, FLING_MS));
}
