'worklet';
import { screenDistance } from './camera';
import { followGrip, releaseGrip, takeGrip } from './grip';
import {
  hasMoved,
  PALM_BREADTH,
  PALM_DRIFT,
  penIsNear,
  TAP_MS,
  TAP_SLOP,
  TOGETHER_MS,
} from './hand';
import { SETTLE_MS } from './motion';
import { halt, toggleCloseView } from './moves';
import type { Finger, Steering, Touch } from './steeringState';

function withRole(fingers: readonly Finger[], role: Finger['role']): Finger[] {
  return fingers.filter((finger) => finger.role === role);
}

function recast(fingers: readonly Finger[], from: Finger['role'], to: Finger['role']): Finger[] {
  return fingers.map((finger) => (finger.role === from ? { ...finger, role: to } : finger));
}

function regrip(state: Steering, time: number): Steering {
  const steering = withRole(state.fingers, 'steering');
  if (steering.length > 0) return takeGrip(state, steering, time);
  return state.grip ? releaseGrip(state, state.grip, time) : state;
}

/** Near the pen, only two fingertips that land together may come to steer. */
function landNearPen(state: Steering, finger: Finger): Steering {
  const fingers = state.fingers.map((other): Finger => {
    if (other.role !== 'waiting') return other;
    return {
      ...other,
      role: finger.landedAt - other.landedAt < TOGETHER_MS ? 'doubtful' : 'resting',
    };
  });
  const role = withRole(fingers, 'doubtful').length > 0 ? 'doubtful' : 'waiting';
  return { ...state, fingers: [...fingers, { ...finger, role }] };
}

export function touchDown(before: Steering, touch: Touch, time: number): Steering {
  const state = { ...before, caughtGlide: (before.motion?.panMs ?? 0) > SETTLE_MS };
  const finger: Finger = { ...touch, landed: touch, landedAt: time, role: 'waiting' };
  const nearPen = penIsNear(state.penSeenAt, time);
  if (state.held || (nearPen && (touch.breadth ?? 0) >= PALM_BREADTH)) {
    return { ...state, fingers: [...state.fingers, { ...finger, role: 'resting' }] };
  }
  if (nearPen && !state.grip) return landNearPen(state, finger);
  const fingers = [...state.fingers, finger];
  const steers =
    state.grip || state.rules.oneFingerScrolls || withRole(fingers, 'waiting').length > 1;
  return steers
    ? regrip({ ...state, fingers: recast(fingers, 'waiting', 'steering') }, time)
    : halt({ ...state, fingers });
}

/** The side of a hand often lands as two small contacts, which then spread and slide a little. */
function movesOnPurpose(pair: readonly Finger[]): boolean {
  const travel = pair.reduce((sum, finger) => sum + screenDistance(finger.landed, finger), 0);
  return travel > PALM_DRIFT && pair.every((finger) => (finger.breadth ?? 0) < PALM_BREADTH);
}

export function touchesMove(before: Steering, touches: readonly Touch[], time: number): Steering {
  const fingers = before.fingers.map((finger) => ({
    ...finger,
    ...touches.find((touch) => touch.id === finger.id),
  }));
  let state = { ...before, fingers };
  const pair = withRole(fingers, 'doubtful');
  if (pair.length > 1 && movesOnPurpose(pair)) {
    // Gripped from where they landed, so the page catches up with the fingers.
    const landings = pair.map((finger) => finger.landed);
    state = takeGrip(
      { ...state, fingers: recast(recast(fingers, 'steering', 'resting'), 'doubtful', 'steering') },
      landings,
      time,
    );
  }
  return state.grip
    ? followGrip(state, state.grip, withRole(state.fingers, 'steering'), time)
    : state;
}

function afterTap(state: Steering, finger: Finger, time: number): Steering {
  const { lastTap, rules } = state;
  const second =
    lastTap &&
    finger.landedAt - lastTap.time < TAP_MS &&
    screenDistance(lastTap, finger) < 4 * TAP_SLOP;
  if (!second)
    return { ...state, lastTap: { screenX: finger.screenX, screenY: finger.screenY, time } };
  return rules.doubleTapZooms && !rules.zoomLocked
    ? toggleCloseView({ ...state, lastTap: null }, finger)
    : state;
}

export function touchUp(before: Steering, id: number, time: number, cancelled: boolean): Steering {
  const finger = before.fingers.find((other) => other.id === id);
  if (!finger) return before;
  let state = { ...before, fingers: before.fingers.filter((other) => other !== finger) };
  if (finger.role === 'doubtful') state.fingers = recast(state.fingers, 'doubtful', 'resting');
  // A cancelled touch was never let go, so it leaves no momentum.
  if (finger.role === 'steering') state = regrip(state, cancelled ? Infinity : time);
  const alone = before.fingers.length === 1 && !before.grip?.pinchedAt;
  const tapped =
    alone && !cancelled && time - finger.landedAt < TAP_MS && !hasMoved(finger.landed, finger);
  return tapped && finger.role !== 'resting' && !penIsNear(state.penSeenAt, finger.landedAt)
    ? afterTap(state, finger, time)
    : state;
}

function onlyDrifted(state: Steering): boolean {
  return withRole(state.fingers, 'steering').every(
    (finger) => screenDistance(finger.landed, finger) < PALM_DRIFT,
  );
}

/** Whatever touches the glass is the writing hand: it stops steering, and its drift is undone. */
export function restHand(state: Steering): Steering {
  const { grip } = state;
  const fingers = state.fingers.map((finger): Finger => ({ ...finger, role: 'resting' }));
  if (grip && onlyDrifted(state)) return { ...state, ...grip.before, fingers, grip: null };
  return halt({ ...(grip ? releaseGrip(state, grip, Infinity) : state), fingers });
}

export function penHovers(state: Steering, time: number): Steering {
  const palmCameFirst = state.grip && !state.grip.pinchedAt && onlyDrifted(state);
  return { ...(palmCameFirst ? restHand(state) : state), penSeenAt: time };
}
