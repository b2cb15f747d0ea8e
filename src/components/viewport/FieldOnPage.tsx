import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { hasMoved } from '@/viewport/input/thresholds';

interface FieldOnPageProps {
  viewport: Viewport;
  /** A text field. */
  children: ReactElement;
}

/**
 * Android's field claims each touch that lands on it, which cancels every gesture, unless it gets
 * the touch through gesture-handler. It loses the touch once that scrolls, since a field that
 * moves with the finger would take it for a long press.
 */
function SharingTouches({ viewport, children }: FieldOnPageProps) {
  const scrolling = useViewportValue(
    viewport,
    ({ fingers }) => fingers.some((finger) => hasMoved(finger.landed, finger)),
    false,
  );
  const gesture = useMemo(
    () => Gesture.Native().withTestId('field').enabled(!scrolling),
    [scrolling],
  );
  return <GestureDetector gesture={gesture}>{children}</GestureDetector>;
}

/** Lets a touch that starts on a text field scroll and pinch the page under it. */
export function FieldOnPage(props: FieldOnPageProps) {
  return Platform.OS === 'android' ? <SharingTouches {...props} /> : props.children;
}
