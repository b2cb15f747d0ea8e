import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { isInMotion } from '@/viewport/steeringState';

/** The scale at which the camera last stood still, so that a gesture renders nothing. */
export function useRestingScale(viewport: Viewport): number | null {
  return useViewportValue(
    viewport,
    (state, last) => (isInMotion(state) ? last : state.camera.scale),
    1,
  );
}
