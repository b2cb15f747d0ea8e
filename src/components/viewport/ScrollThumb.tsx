import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { usePalette } from '@/theme/usePalette';
import { THUMB_INSET, THUMB_LENGTH, thumbTop } from '@/viewport/camera/scrollThumb';

interface ScrollThumbProps {
  viewport: Viewport;
}

/** Only shows the scroll indicator. The camera drags it, so that the rule for palms applies. */
export function ScrollThumb({ viewport }: ScrollThumbProps) {
  const palette = usePalette();
  const { state } = viewport;
  const held = useViewportValue(viewport, ({ fingers }) => !!fingers[0]?.holdsThumb, false);
  const place = useAnimatedStyle(() => {
    const top = thumbTop(state.get());
    return { opacity: top === null ? 0 : 1, transform: [{ translateY: top ?? 0 }] };
  });
  const look = held
    ? { width: 10, backgroundColor: palette.accent }
    : { width: 6, backgroundColor: palette.strongLine };
  return <Animated.View testID="scroll-thumb" style={[styles.thumb, look, place]} />;
}

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    right: THUMB_INSET,
    height: THUMB_LENGTH,
    borderRadius: 5,
    pointerEvents: 'none',
  },
});
