import { useCallback } from 'react';
import { toScreen } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';

/** Lays a `MovingView`, sized in page points and with its origin top left, on the page. */
export function usePagePlacement(x: number, y: number) {
  return useCallback(
    ({ camera }: ViewportState) => {
      'worklet';
      return { ...toScreen(camera, { x, y }), scale: camera.scale };
    },
    [x, y],
  );
}
