import { View } from 'react-native';
import { useDomDrag } from '@/gestures/useDomDrag';
import { SWIPE_DISTANCE, type SwipeAreaProps } from './swipeContract';

export function SwipeArea({ onStep, ...view }: SwipeAreaProps) {
  const area = useDomDrag('pan-y', {
    end(by) {
      if (by && Math.abs(by.screenX) > Math.max(SWIPE_DISTANCE, Math.abs(by.screenY)))
        onStep(-Math.sign(by.screenX));
    },
  });
  return <View {...view} ref={area} />;
}
