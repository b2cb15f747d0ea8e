import type { ViewProps } from 'react-native';

export const SWIPE_DISTANCE = 48;

/** A swipe to the left steps on, and one to the right steps back. Scrolling is left alone. */
export interface SwipeAreaProps extends ViewProps {
  testID: string;
  onStep: (step: number) => void;
}
