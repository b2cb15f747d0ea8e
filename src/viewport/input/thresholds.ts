'worklet';
import { screenDistance, type ScreenPoint } from '../camera/camera';

/** For this long after the pen lifts or hovers, a lone touch is the writing hand. */
const PEN_NEAR_MS = 600;
/** Fingers that land together, as in a pinch, do so within this time. */
export const TOGETHER_MS = 300;
export const PALM_SIZE = 56;
/** In layout points: the wobble of a tap, and the most that a settling palm slides. */
export const TAP_SLOP = 10;
export const PALM_DRIFT = 64;
export const TAP_MS = 350;

export function penIsNear(penSeenAt: number, time: number): boolean {
  return time - penSeenAt < PEN_NEAR_MS;
}

export function hasMoved(from: ScreenPoint, to: ScreenPoint): boolean {
  return screenDistance(from, to) > TAP_SLOP;
}
