import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SWIPE_DISTANCE, type SwipeAreaProps } from './swipeContract';

const SLOP = 16;

export function SwipeArea({ onStep, ...view }: SwipeAreaProps) {
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .withTestId(view.testID)
        .runOnJS(true)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onEnd(({ translationX }, completed) => {
          if (completed && Math.abs(translationX) > SWIPE_DISTANCE)
            onStep(-Math.sign(translationX));
        }),
    [onStep, view.testID],
  );
  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
