import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { isMoving } from '@/viewport/camera/state';

/** The scale at which the camera last stood still, so that a gesture renders nothing. */
export function useRestingScale(viewport: Viewport): number | null {
  return useViewportValue(
    viewport,
    (state, last) => (isMoving(state) ? last : state.camera.scale),
    1,
  );
}
