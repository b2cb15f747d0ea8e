import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { Icon, type IconName } from '@/components/common/Icon';
import type { PagePoint } from '@/geometry/box';
import { useContactsOnControl } from '@/gestures/usePalmGuard';
import type { TextBlock } from '@/notebook/document/marks';
import { TOUCH_TARGET } from '@/theme/metrics';

interface BlockHandleProps {
  canvas: InkCanvas;
  icon: IconName;
  label: string;
  testID: string;
  reshape: (block: TextBlock, by: PagePoint) => TextBlock;
}

const cancel = (event: Event) => event.preventDefault();

/** In Chromium a quick drag would start an unseen fling, which takes the next tap. */
function withoutFling(handle: View | null): void {
  if (Platform.OS === 'web' && handle instanceof HTMLElement)
    handle.addEventListener('touchmove', cancel, { passive: false });
}

/** Dragged to move or resize the block that is being typed. */
export function BlockHandle({
  canvas: { editor, viewport },
  icon,
  label,
  testID,
  reshape,
}: BlockHandleProps) {
  const { landed, onPointerDown } = useContactsOnControl();
  const [drag] = useState(() => {
    const grabbed: { block?: TextBlock; x: number; y: number } = { x: 0, y: 0 };
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .onBegin(({ absoluteX, absoluteY }) => {
        Object.assign(grabbed, {
          block: editor.status.getState().typing?.block,
          x: absoluteX,
          y: absoluteY,
        });
      })
      .onUpdate(({ absoluteX, absoluteY }) => {
        if (!grabbed.block || [...landed].some(({ role }) => role === 'palm')) return;
        const { scale } = viewport.state.get().camera;
        const { x, y, width } = reshape(grabbed.block, {
          x: (absoluteX - grabbed.x) / scale,
          y: (absoluteY - grabbed.y) / scale,
        });
        editor.changeBlock({ x, y, width });
      })
      .onFinalize(() => editor.dropBlock());
  });
  return (
    <GestureDetector gesture={drag}>
      <View
        ref={withoutFling}
        testID={testID}
        role="img"
        aria-label={label}
        collapsable={false}
        style={styles.handle}
        onPointerDown={onPointerDown}
      >
        <Icon name={icon} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
