import { StyleSheet } from 'react-native';
import { MovingView } from '@/gestures/MovingView';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { usePalette } from '@/theme/usePalette';
import { THUMB_INSET, THUMB_LENGTH, thumbTop } from '@/viewport/camera/scrollThumb';
import type { ViewportState } from '@/viewport/camera/state';

function place(state: ViewportState) {
  'worklet';
  const top = thumbTop(state);
  return { screenX: 0, screenY: top ?? 0, opacity: top === null ? 0 : 1 };
}

interface ScrollThumbProps {
  viewport: Viewport;
}

/** Only shows the scroll indicator. The camera drags it, so that the rule for palms applies. */
export function ScrollThumb({ viewport }: ScrollThumbProps) {
  const palette = usePalette();
  const held = useViewportValue(viewport, ({ fingers }) => !!fingers[0]?.holdsThumb, false);
  const look = held
    ? { width: 10, backgroundColor: palette.accent }
    : { width: 6, backgroundColor: palette.strongLine };
  return (
    <MovingView
      testID="scroll-thumb"
      follows={viewport.state}
      place={place}
      style={[styles.thumb, look]}
    />
  );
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
