'worklet';
import { clamp } from '@/geometry/clamp';
import { pinning, screenDistance, toPage, type ScreenPoint } from './camera';
import { GLIDE_MS, SETTLE_MS } from './motion';
import { easeTo, goalScale, zoomedAbout } from './moves';
import { resist, unresist } from './resistance';
import { confine, leftRange, scaleOfView, scaleRange, topRange, within, type Range } from './stage';
import type { Grip, Pose, Steering } from './steeringState';

/** How far the page stretches past an end, in layout points, and past a zoom limit, as a log. */
const SCROLL_GIVE = 160;
const ZOOM_GIVE = 0.3;
/** A pinch that ends within this ratio of Fit or Actual settles on it. */
const SNAP = 0.05;
const TRAIL_MS = 100;
/** In layout points a millisecond. */
const SLOWEST_FLING = 0.15;
const FASTEST_FLING = 8;

function handOf(fingers: readonly ScreenPoint[]): { middle: ScreenPoint; spread: number } {
  const middle = { screenX: 0, screenY: 0 };
  for (const finger of fingers) {
    middle.screenX += finger.screenX / fingers.length;
    middle.screenY += finger.screenY / fingers.length;
  }
  const spread = fingers.reduce((sum, finger) => sum + screenDistance(finger, middle), 0);
  return { middle, spread: Math.max(spread, 1) };
}

function logScaleRange(state: Steering, before: Pose): Range {
  const { from, to } = scaleRange(state.stage, before.camera.scale);
  return { from: Math.log(from), to: Math.log(to) };
}

/** Takes hold of the page as it is now, whenever the set of steering fingers changes. */
export function takeGrip(state: Steering, fingers: readonly ScreenPoint[], time: number): Steering {
  const { camera, stage, grip } = state;
  const resting = state.motion ? zoomedAbout(state, goalScale(state), state.motion.focus) : camera;
  const before = grip?.before ?? { camera: resting, mode: state.mode };
  const { middle, spread } = handOf(fingers);
  const top = unresist(camera.top, topRange(stage, camera.scale), SCROLL_GIVE / camera.scale);
  return {
    ...state,
    motion: null,
    grip: {
      before,
      anchor: toPage({ ...camera, top }, middle),
      spread,
      logScale: unresist(Math.log(camera.scale), logScaleRange(state, before), ZOOM_GIVE),
      middle,
      pinchedAt: fingers.length > 1 ? middle : (grip?.pinchedAt ?? null),
      trail: grip?.trail ?? [{ screenX: 0, screenY: 0, time }],
    },
  };
}

export function followGrip(
  state: Steering,
  grip: Grip,
  fingers: readonly ScreenPoint[],
  time: number,
): Steering {
  const { middle, spread } = handOf(fingers);
  const pinching = fingers.length > 1 && !state.rules.zoomLocked;
  const wanted = grip.logScale + Math.log(spread / grip.spread);
  const scale = pinching
    ? Math.exp(resist(wanted, logScaleRange(state, grip.before), ZOOM_GIVE))
    : state.camera.scale;
  const free = pinning(grip.anchor, middle, scale);
  const camera = {
    left: within(free.left, leftRange(state.stage, scale)),
    top: resist(free.top, topRange(state.stage, scale), SCROLL_GIVE / scale),
    scale,
  };
  const total = grip.trail[grip.trail.length - 1]!;
  const travelled = {
    screenX: total.screenX + middle.screenX - grip.middle.screenX,
    screenY: total.screenY + middle.screenY - grip.middle.screenY,
    time,
  };
  const trail = [...grip.trail.filter((mark) => time - mark.time <= TRAIL_MS), travelled];
  return {
    ...state,
    camera,
    grip: { ...grip, middle, trail, pinchedAt: fingers.length > 1 ? middle : grip.pinchedAt },
  };
}

function releaseVelocity(grip: Grip, time: number): ScreenPoint {
  const first = grip.trail[0]!;
  const last = grip.trail[grip.trail.length - 1]!;
  const elapsed = Math.max(last.time - first.time, 16);
  const speed = screenDistance(first, last) / elapsed;
  if (speed < SLOWEST_FLING || time - last.time > TRAIL_MS) return { screenX: 0, screenY: 0 };
  const perMs = Math.min(1, FASTEST_FLING / speed) / elapsed;
  return {
    screenX: (last.screenX - first.screenX) * perMs,
    screenY: (last.screenY - first.screenY) * perMs,
  };
}

function ratioBetween(a: number, b: number): number {
  return Math.abs(Math.log(a / b));
}

function settledView(state: Steering, grip: Grip): Pick<Pose, 'mode'> & { scale: number } {
  const unchanged = { mode: grip.before.mode, scale: grip.before.camera.scale };
  if (!grip.pinchedAt || state.rules.zoomLocked) return unchanged;
  const scale = within(state.camera.scale, scaleRange(state.stage, unchanged.scale));
  // Fingers drift apart a little in any two-finger scroll, which should not change the view.
  const views = [
    unchanged,
    { mode: 'fit' as const, scale: scaleOfView(state.stage, 'fit') },
    { mode: 'actual' as const, scale: 1 },
  ];
  const nearest = views.reduce((best, view) =>
    ratioBetween(view.scale, scale) < ratioBetween(best.scale, scale) ? view : best,
  );
  return ratioBetween(nearest.scale, scale) < SNAP ? nearest : { mode: 'custom', scale };
}

/** Lets go: springs back inside the limits, settles on a view, and glides on after a scroll. */
export function releaseGrip(state: Steering, grip: Grip, time: number): Steering {
  const { mode, scale } = settledView(state, grip);
  const focus = grip.pinchedAt ?? grip.middle;
  const rest = zoomedAbout(state, scale, focus);
  const released = { ...state, mode, grip: null };
  if (scale !== grip.before.camera.scale || state.rules.reducedMotion)
    return easeTo(released, rest, focus, SETTLE_MS);

  const velocity = releaseVelocity(grip, time);
  const reach = GLIDE_MS / scale;
  const goal = confine(state.stage, {
    left: rest.left - velocity.screenX * reach,
    top: rest.top - velocity.screenY * reach,
    scale,
  });
  // A glide cut short by an end brakes harder, so that it still starts at the fingers' speed.
  const across = Math.abs((goal.left - rest.left) / (velocity.screenX || 1));
  const down = Math.abs((goal.top - rest.top) / (velocity.screenY || 1));
  const panMs =
    (Math.abs(velocity.screenX) > Math.abs(velocity.screenY) && across > 0 ? across : down) * scale;
  return easeTo(released, goal, focus, clamp(panMs, SETTLE_MS, GLIDE_MS));
}
