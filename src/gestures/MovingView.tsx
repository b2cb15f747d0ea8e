import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { MovingViewProps } from './contracts';

export function MovingView<Value>({ follows, place, style, ...view }: MovingViewProps<Value>) {
  const placement = useAnimatedStyle(() => {
    const { screenX, screenY, scale = 1, angle = 0, opacity } = place(follows.get());
    const transform = [
      { translateX: screenX },
      { translateY: screenY },
      { scale },
      { rotate: `${angle}rad` },
    ];
    return opacity === undefined ? { transform } : { transform, opacity };
  });
  return <Animated.View {...view} style={[style, placement]} />;
}
