import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import type { MovingViewProps } from './contracts';

export function MovingView<Value>({ follows, place, ...view }: MovingViewProps<Value>) {
  const element = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const { style } = element.current!;
    const move = () => {
      const { screenX, screenY, scale = 1, angle = 0, opacity } = place(follows.get());
      style.transform = `translate(${screenX}px, ${screenY}px) scale(${scale}) rotate(${angle}rad)`;
      if (opacity !== undefined) style.opacity = String(opacity);
    };
    move();
    return follows.subscribe?.(move);
  }, [follows, place]);
  return <View {...view} ref={element} />;
}
