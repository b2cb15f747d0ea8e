'worklet';
import { screenDistance, type ScreenPoint } from '../camera/camera';

// Lengths are in layout points, of which a tablet has about five to the millimeter.

/** The wobble of a tap. */
export const TAP_SLOP = 10;
export const TAP_MS = 350;
/** Further than a palm slides as it takes the hand's weight. */
export const NUDGE = 32;
/** Further than a palm brushes the glass in passing. */
export const SWIPE = 48;
/** Further than the writing hand shifts between words. */
export const LONG_SWIPE = 120;
/** The fingers of one gesture land, and start to move, within this time of each other. */
export const TOGETHER_MS = 200;
/** A contact that goes no further than a tap's wobble in this time is at rest, even if it creeps. */
export const REST_MS = 400;
/** Contact diameters. Between the two lie both a flat thumb and the edge of a hand. */
export const FINGERTIP_SIZE = 66;
export const PALM_SIZE = 85;

export function hasMoved(from: ScreenPoint, to: ScreenPoint): boolean {
  return screenDistance(from, to) > TAP_SLOP;
}
