import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PointerSurfaceProps } from '@/gestures/pointerSurfaceContract';
import { PointerSurface } from '@/gestures/PointerSurface';
import { useReducedMotion } from '@/gestures/useReducedMotion';
import { useShortcuts } from '@/gestures/useShortcuts';
import { ScrollThumb } from './ScrollThumb';
import { useFrameSize } from './useFrameSize';

const ARROW_STEP = 60;

interface ViewportFrameProps extends PointerSurfaceProps {
  testID: string;
  label?: string;
}

/** The window of a camera: it tells the camera its size, and takes pointers and keys. */
export function ViewportFrame({ testID, label, controls, ...surface }: ViewportFrameProps) {
  const { viewport } = surface;
  const reducedMotion = useReducedMotion();
  useEffect(
    () => viewport.send({ type: 'setOptions', change: { reducedMotion } }),
    [viewport, reducedMotion],
  );

  const zoom = (direction: 1 | -1) => () => viewport.send({ type: 'zoomByStep', direction });
  const scroll = (screenY: number) =>
    viewport.send({ type: 'scrollBy', by: { screenX: 0, screenY } });
  const screenful = () => viewport.state.get().layout.window.height - ARROW_STEP;
  useShortcuts({
    'mod+=': zoom(1),
    'mod++': zoom(1),
    'mod+-': zoom(-1),
    'mod+0': () => viewport.send({ type: 'showView', mode: 'actual' }),
    ArrowDown: () => scroll(ARROW_STEP),
    ArrowUp: () => scroll(-ARROW_STEP),
    PageDown: () => scroll(screenful()),
    PageUp: () => scroll(-screenful()),
  });

  const sizing = useFrameSize(viewport);
  return (
    <View
      testID={testID}
      role={label ? 'group' : undefined}
      aria-label={label}
      style={styles.frame}
      {...sizing}
    >
      <PointerSurface
        {...surface}
        controls={
          <>
            <ScrollThumb viewport={viewport} />
            {controls}
          </>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
