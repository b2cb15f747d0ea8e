import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type GestureResponderHandlers } from 'react-native';

const CLOSING_DISTANCE = 80;
/** A flick closes over a shorter way. */
const FLICK = { distance: 24, pointsPerMs: 0.5 };

/** For a bottom sheet: what its handle listens with, and how far down it has been pulled. */
export function useDragToClose(onClose: () => void) {
  const [pulled] = useState(() => new Animated.Value(0));
  const start = useRef({ pageY: 0, timestamp: 0 });
  const distanceOf = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(0, nativeEvent.pageY - start.current.pageY);
  const slideBack = () =>
    Animated.timing(pulled, { toValue: 0, duration: 150, useNativeDriver: false }).start();

  const handlers: GestureResponderHandlers = {
    // On landing, since a modal takes every touch that nothing inside it has taken by then.
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant({ nativeEvent: { pageY, timestamp } }) {
      start.current = { pageY, timestamp };
    },
    onResponderMove: (event) => pulled.setValue(distanceOf(event)),
    onResponderRelease(event) {
      const distance = distanceOf(event);
      const speed = distance / (event.nativeEvent.timestamp - start.current.timestamp);
      slideBack();
      if (distance >= (speed >= FLICK.pointsPerMs ? FLICK.distance : CLOSING_DISTANCE)) onClose();
    },
    onResponderTerminate: slideBack,
  };
  return { handlers, pulled };
}
