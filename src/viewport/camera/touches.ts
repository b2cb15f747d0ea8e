'worklet';
import { hasMoved, TAP_MS, TAP_SLOP } from '../input/thresholds';
import { EASE_MS } from './animation';
import { screenDistance, type ScreenPoint } from './camera';
import { catchUpFrom, caughtUp } from './catchUp';
import { stopAnimation, toggleZoom } from './commands';
import { beginGesture, endGesture, updateGesture } from './gesture';
import { dragThumb, fingerReach, isOnThumb } from './scrollThumb';
import type { Finger, Touch, TouchesJoin, TouchLeaves, ViewportState } from './state';

function restartGesture(state: ViewportState, time: number): ViewportState {
  const { fingers, gesture, options } = state;
  if (fingers.length === 0) return gesture ? endGesture(state, gesture, time) : state;
  if (fingers[0]?.holdsThumb) return state;
  const pans = gesture || options.oneFingerScrolls || fingers.length > 1;
  return pans ? beginGesture(state, fingers, time) : state;
}

export function touchesMove(
  state: ViewportState,
  touches: readonly Touch[],
  time: number,
): ViewportState {
  const fingers = state.fingers.map((finger) => {
    const touch = touches.find(({ id }) => id === finger.id);
    return touch ? { ...finger, ...touch } : finger;
  });
  if (fingers.every((finger, index) => finger === state.fingers[index])) return state;
  const moved = { ...state, fingers };
  if (fingers[0]?.holdsThumb) return dragThumb(moved, fingers[0]);
  return state.gesture ? updateGesture(moved, state.gesture, fingers, time) : moved;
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

function movedTo(state: ViewportState, finger: Finger, at: ScreenPoint, time: number) {
  return screenDistance(finger, at) > 0 ? touchesMove(state, [{ ...finger, ...at }], time) : state;
}

export function touchLeaves(before: ViewportState, event: TouchLeaves): ViewportState {
  const { type, id, time } = event;
  const finger = before.fingers.find((other) => other.id === id);
  if (!finger) return before;
  const at = event.at ?? finger;
  const last = movedTo(caughtUp(before), finger, at, time);
  const fingers = last.fingers.filter((other) => other.id !== id);
  const undone = type === 'touchUndo' && {
    ...finger.viewBefore,
    animation: finger.holdsThumb ? null : last.animation,
  };
  const left = { ...last, ...undone, fingers };
  // Only a touch that was let go leaves momentum.
  const state = catchUpFrom(
    before.camera,
    restartGesture(left, type === 'touchUp' ? time : Infinity),
  );
  const alone = fingers.length === 0 && !before.gesture?.pinchedAt;
  const tapped =
    type === 'touchUp' && time - finger.landedAt < TAP_MS && !hasMoved(finger.landed, at);
  return alone && tapped && !finger.holdsThumb ? afterTap(state, finger, time) : state;
}

export function touchDown(before: ViewportState, touch: Touch, time: number): ViewportState {
  if (before.frozen) return before;
  // A finger whose lift was never reported must not stay on the page.
  const cleared = caughtUp(touchLeaves(before, { type: 'touchCancel', id: touch.id, time }));
  const holdsThumb =
    cleared.fingers.length === 0 && isOnThumb(cleared, touch, fingerReach(cleared));
  const state = holdsThumb ? stopAnimation(cleared) : cleared;
  const viewBefore = { camera: state.camera, mode: state.mode };
  const finger = { ...touch, landed: touch, landedAt: time, viewBefore, holdsThumb };
  const fingers = [...state.fingers.map((other) => ({ ...other, holdsThumb: false })), finger];
  return catchUpFrom(before.camera, restartGesture({ ...state, fingers }, time));
}

export function touchesJoin(before: ViewportState, event: TouchesJoin): ViewportState {
  const { ids, from, since, to, time } = event;
  let state = touchesMove(caughtUp(before), from, since);
  for (const touch of from) if (ids.includes(touch.id)) state = touchDown(state, touch, since);
  return catchUpFrom(before.camera, touchesMove(state, to, time));
}

/** A finger stops a fling as it lands, and any movement at all if it is about to draw. */
export function pageTouched(state: ViewportState): ViewportState {
  if (!state.animation && !state.stoppedFling) return state;
  const stoppedFling = (state.animation?.panMs ?? 0) > EASE_MS;
  const stops = stoppedFling || !state.options.oneFingerScrolls;
  return { ...(stops ? stopAnimation(state) : state), stoppedFling };
}
