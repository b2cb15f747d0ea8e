import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { Icon, type IconName } from '@/components/common/Icon';
import type { PagePoint } from '@/geometry/box';
import type { Drag } from '@/gestures/contracts';
import { DragArea } from '@/gestures/DragArea';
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

/** Dragged to move or resize the block that is being typed. */
export function BlockHandle({
  canvas: { editor, viewport },
  icon,
  label,
  testID,
  reshape,
}: BlockHandleProps) {
  const { landed, onPointerDown } = useContactsOnControl();
  const [drag] = useState((): Drag => {
    let grabbed: TextBlock | undefined;
    return {
      start() {
        grabbed = editor.status.getState().typing?.block;
      },
      move({ screenX, screenY }) {
        if (!grabbed || [...landed].some(({ role }) => role === 'palm')) return;
        const { scale } = viewport.state.get().camera;
        const { x, y, width } = reshape(grabbed, { x: screenX / scale, y: screenY / scale });
        editor.changeBlock({ x, y, width });
      },
      end: () => editor.dropBlock(),
    };
  });
  return (
    <DragArea
      drag={drag}
      testID={testID}
      role="img"
      aria-label={label}
      style={styles.handle}
      onPointerDown={onPointerDown}
    >
      <Icon name={icon} />
    </DragArea>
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
