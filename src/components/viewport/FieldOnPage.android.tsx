import { useMemo } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useViewportValue } from '@/gestures/useViewportValue';
import { hasMoved } from '@/viewport/input/thresholds';
import type { FieldOnPageProps } from './fieldOnPageContract';

/**
 * Android's field claims each touch that lands on it, which cancels every gesture, unless it gets
 * the touch through gesture-handler. It loses the touch once that scrolls, since a field that
 * moves with the finger would take it for a long press.
 */
export function FieldOnPage({ viewport, children }: FieldOnPageProps) {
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
