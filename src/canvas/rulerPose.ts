import { clamp } from '@/geometry/clamp';
import type { Ruler } from '@/notebook/tools/ruler';
import { toPage, type Camera, type ScreenPoint, type Size } from '@/viewport/camera/camera';

export const RULER_BREADTH = 64;
/** Only a strip this broad takes pointers, so that a pen that lands just on an edge draws along it. */
export const RULER_HANDLE = 44;
const LONGEST = 760;
/** Its middle and the middle of its knob keep this far inside the window. */
const INSET = 24;

/** The ruler lies on the glass, so the page can move and zoom under it. */
export interface RulerPose extends ScreenPoint {
  angle: number;
  length: number;
}

/** From the ruler's middle to its knob's. */
export const knobDistance = (length: number) => (length - RULER_BREADTH) / 2;

/** Short enough that its middle and its knob fit in the window at any angle. */
export function rulerLength({ width, height }: Size): number {
  const upright = 2 * (height - 2 * INSET) + RULER_BREADTH;
  return clamp(Math.floor(Math.min(width - 2 * INSET, upright)), 2 * RULER_BREADTH, LONGEST);
}

/** The nearest pose of the same angle that can be both moved and turned in this window. */
export function withinReach(pose: RulerPose, window: Size): RulerPose {
  const length = rulerLength(window);
  const inside = (middle: number, toKnob: number, side: number) =>
    clamp(middle, INSET - Math.min(0, toKnob), side - INSET - Math.max(0, toKnob));
  const { angle } = pose;
  return {
    screenX: inside(pose.screenX, knobDistance(length) * Math.cos(angle), window.width),
    screenY: inside(pose.screenY, knobDistance(length) * Math.sin(angle), window.height),
    angle,
    length,
  };
}

export function rulerOnPage(pose: RulerPose, camera: Camera): Ruler {
  return {
    centre: toPage(camera, pose),
    angle: pose.angle,
    length: pose.length / camera.scale,
    breadth: RULER_BREADTH / camera.scale,
  };
}
