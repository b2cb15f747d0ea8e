'worklet';
import { screenDistance } from './camera';
import { updateGesture, endGesture, beginGesture } from './gesture';
import {
  hasMoved,
  PALM_SIZE,
  PALM_DRIFT,
  penIsNear,
  TAP_MS,
  TAP_SLOP,
  TOGETHER_MS,
} from '../input/thresholds';
import { EASE_MS } from './animation';
import { stopAnimation, toggleZoom } from './commands';
import type { Finger, ViewportState, Touch } from './state';

function withRole(fingers: readonly Finger[], role: Finger['role']): Finger[] {
  return fingers.filter((finger) => finger.role === role);
}

function changeRole(
  fingers: readonly Finger[],
  from: Finger['role'],
  to: Finger['role'],
): Finger[] {
  return fingers.map((finger) => (finger.role === from ? { ...finger, role: to } : finger));
}

function restartGesture(state: ViewportState, time: number): ViewportState {
  const panning = withRole(state.fingers, 'panning');
  if (panning.length > 0) return beginGesture(state, panning, time);
  return state.gesture ? endGesture(state, state.gesture, time) : state;
}

/** Near the pen, only two fingertips that land together may come to pan. */
function landNearPen(state: ViewportState, finger: Finger): ViewportState {
  const fingers = state.fingers.map((other): Finger => {
    if (other.role !== 'waiting') return other;
    return {
      ...other,
      role: finger.landedAt - other.landedAt < TOGETHER_MS ? 'unconfirmed' : 'palm',
    };
  });
  const role = withRole(fingers, 'unconfirmed').length > 0 ? 'unconfirmed' : 'waiting';
  return { ...state, fingers: [...fingers, { ...finger, role }] };
}

export function touchDown(before: ViewportState, touch: Touch, time: number): ViewportState {
  const state = { ...before, stoppedFling: (before.animation?.panMs ?? 0) > EASE_MS };
  const finger: Finger = { ...touch, landed: touch, landedAt: time, role: 'waiting' };
  const nearPen = penIsNear(state.penSeenAt, time);
  if (state.frozen || (nearPen && (touch.size ?? 0) >= PALM_SIZE)) {
    return { ...state, fingers: [...state.fingers, { ...finger, role: 'palm' }] };
  }
  if (nearPen && !state.gesture) return landNearPen(state, finger);
  const fingers = [...state.fingers, finger];
  const pans =
    state.gesture || state.options.oneFingerScrolls || withRole(fingers, 'waiting').length > 1;
  return pans
    ? restartGesture({ ...state, fingers: changeRole(fingers, 'waiting', 'panning') }, time)
    : stopAnimation({ ...state, fingers });
}

/** The side of a hand often lands as two small contacts, which then spread and slide a little. */
function movesOnPurpose(pair: readonly Finger[]): boolean {
  const travel = pair.reduce((sum, finger) => sum + screenDistance(finger.landed, finger), 0);
  return travel > PALM_DRIFT && pair.every((finger) => (finger.size ?? 0) < PALM_SIZE);
}

export function touchesMove(
  before: ViewportState,
  touches: readonly Touch[],
  time: number,
): ViewportState {
  const fingers = before.fingers.map((finger) => ({
    ...finger,
    ...touches.find((touch) => touch.id === finger.id),
  }));
  let state = { ...before, fingers };
  const pair = withRole(fingers, 'unconfirmed');
  if (pair.length > 1 && movesOnPurpose(pair)) {
    // Gripped from where they landed, so the page catches up with the fingers.
    const landings = pair.map((finger) => finger.landed);
    state = beginGesture(
      {
        ...state,
        fingers: changeRole(changeRole(fingers, 'panning', 'palm'), 'unconfirmed', 'panning'),
      },
      landings,
      time,
    );
  }
  return state.gesture
    ? updateGesture(state, state.gesture, withRole(state.fingers, 'panning'), time)
    : state;
}

function afterTap(state: ViewportState, finger: Finger, time: number): ViewportState {
  const { lastTap, options } = state;
  const second =
    lastTap &&
    finger.landedAt - lastTap.time < TAP_MS &&
    screenDistance(lastTap, finger) < 4 * TAP_SLOP;
  if (!second)
    return { ...state, lastTap: { screenX: finger.screenX, screenY: finger.screenY, time } };
  return options.doubleTapZooms && !options.zoomLocked
    ? toggleZoom({ ...state, lastTap: null }, finger)
    : state;
}

export function touchUp(
  before: ViewportState,
  id: number,
  time: number,
  cancelled: boolean,
): ViewportState {
  const finger = before.fingers.find((other) => other.id === id);
  if (!finger) return before;
  let state = { ...before, fingers: before.fingers.filter((other) => other !== finger) };
  if (finger.role === 'unconfirmed')
    state.fingers = changeRole(state.fingers, 'unconfirmed', 'palm');
  // A cancelled touch was never let go, so it leaves no momentum.
  if (finger.role === 'panning') state = restartGesture(state, cancelled ? Infinity : time);
  const alone = before.fingers.length === 1 && !before.gesture?.pinchedAt;
  const tapped =
    alone && !cancelled && time - finger.landedAt < TAP_MS && !hasMoved(finger.landed, finger);
  return tapped && finger.role !== 'palm' && !penIsNear(state.penSeenAt, finger.landedAt)
    ? afterTap(state, finger, time)
    : state;
}

function onlyDrifted(state: ViewportState): boolean {
  return withRole(state.fingers, 'panning').every(
    (finger) => screenDistance(finger.landed, finger) < PALM_DRIFT,
  );
}

/** Whatever touches the glass is the writing hand: it stops panning, and its drift is undone. */
export function rejectTouches(state: ViewportState): ViewportState {
  const { gesture } = state;
  const fingers = state.fingers.map((finger): Finger => ({ ...finger, role: 'palm' }));
  if (gesture && onlyDrifted(state)) return { ...state, ...gesture.before, fingers, gesture: null };
  return stopAnimation({ ...(gesture ? endGesture(state, gesture, Infinity) : state), fingers });
}

export function penHovers(state: ViewportState, time: number): ViewportState {
  const palmCameFirst = state.gesture && !state.gesture.pinchedAt && onlyDrifted(state);
  return { ...(palmCameFirst ? rejectTouches(state) : state), penSeenAt: time };
}
