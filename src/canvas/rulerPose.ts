import type { Ruler } from '@/notebook/tools/ruler';
import { toPage, type Camera, type ScreenPoint } from '@/viewport/camera/camera';

export const RULER_BREADTH = 64;
/** Only a strip this broad takes pointers, so that a pen that lands just on an edge draws along it. */
export const RULER_HANDLE = 44;

/** The ruler lies on the glass, so the page can move and zoom under it. */
export interface RulerPose extends ScreenPoint {
  angle: number;
  length: number;
}

export function rulerOnPage(pose: RulerPose, camera: Camera): Ruler {
  return {
    centre: toPage(camera, pose),
    angle: pose.angle,
    length: pose.length / camera.scale,
    breadth: RULER_BREADTH / camera.scale,
  };
}
