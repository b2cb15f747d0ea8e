import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SLOP = 16;
const SWIPE_DISTANCE = 48;

interface SwipeAreaProps extends ViewProps {
  testID: string;
  onStep: (step: number) => void;
}

/** A swipe to the left steps on, and one to the right steps back. Scrolling is left alone. */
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
