import { useEffect, useState } from 'react';
import type { Viewport } from '@/gestures/viewport';

/** The scale at which the camera last stood still, so that a gesture renders nothing. */
export function useRestingScale(viewport: Viewport): number {
  const [scale, setScale] = useState(1);
  useEffect(
    () =>
      viewport.subscribe(() => {
        const { camera, grip, motion } = viewport.state.get();
        if (!grip && !motion) setScale(camera.scale);
      }),
    [viewport],
  );
  return scale;
}
