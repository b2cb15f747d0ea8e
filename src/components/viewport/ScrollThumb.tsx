import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { clamp } from '@/geometry/clamp';
import type { Viewport } from '@/gestures/viewport';
import { usePalette } from '@/theme/usePalette';
import { topRange } from '@/viewport/camera/layout';

const LENGTH = 56;
const INSET = 4;

interface ScrollThumbProps {
  viewport: Viewport;
}

export function ScrollThumb({ viewport: { state } }: ScrollThumbProps) {
  const palette = usePalette();
  const place = useAnimatedStyle(() => {
    const { layout, camera } = state.get();
    const { from, to } = topRange(layout, camera.scale);
    const progress = to > from ? clamp((camera.top - from) / (to - from), 0, 1) : 0;
    return {
      opacity: to > from ? 1 : 0,
      transform: [{ translateY: progress * (layout.window.height - LENGTH - 2 * INSET) }],
    };
  });
  return (
    <Animated.View
      testID="scroll-thumb"
      style={[styles.thumb, { backgroundColor: palette.strongLine }, place]}
    />
  );
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: INSET,
    right: INSET,
    width: 4,
    height: LENGTH,
    borderRadius: 2,
    pointerEvents: 'none',
  },
});
