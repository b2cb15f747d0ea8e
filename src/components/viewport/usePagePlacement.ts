import { useAnimatedStyle } from 'react-native-reanimated';
import type { Viewport } from '@/gestures/viewport';
import { toScreen } from '@/viewport/camera/camera';

/** Lays a view, sized in page points and with its origin top left, at a place on the page. */
export function usePagePlacement({ state }: Viewport, x: number, y: number) {
  return useAnimatedStyle(() => {
    const { camera } = state.get();
    const { screenX, screenY } = toScreen(camera, { x, y });
    return {
      transform: [{ translateX: screenX }, { translateY: screenY }, { scale: camera.scale }],
    };
  });
}
