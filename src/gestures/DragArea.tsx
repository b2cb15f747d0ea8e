import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { DragAreaProps } from './contracts';

export function DragArea({ drag, ...view }: DragAreaProps) {
  const pan = useMemo(() => {
    const landing = { x: 0, y: 0 };
    return Gesture.Pan()
      .withTestId(`${view.testID}`)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ absoluteX, absoluteY }) => {
        Object.assign(landing, { x: absoluteX, y: absoluteY });
        drag.start();
      })
      .onUpdate(({ absoluteX, absoluteY }) =>
        drag.move({ screenX: absoluteX - landing.x, screenY: absoluteY - landing.y }),
      )
      .onFinalize(() => drag.end());
  }, [drag, view.testID]);
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
