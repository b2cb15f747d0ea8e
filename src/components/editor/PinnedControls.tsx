import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import type { Box } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { Viewport } from '@/gestures/viewport';
import { RAISED_SHADOW, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { toScreen } from '@/viewport/camera/camera';

const GAP = 12;

interface ControlPillProps {
  direction: 'row' | 'column';
  placement: ComponentProps<typeof Animated.View>['style'];
  children: ReactNode;
}

export function ControlPill({ direction, placement, children }: ControlPillProps) {
  const look = { flexDirection: direction, backgroundColor: usePalette().card };
  return <Animated.View style={[styles.pill, look, placement]}>{children}</Animated.View>;
}

interface PinnedControlsProps {
  viewport: Viewport;
  /** The region that the controls act on. */
  beside: Box;
  count: number;
  children: ReactNode;
}

/** A pill of round controls that follows a region of the page, and never leaves the window. */
export function PinnedControls({
  viewport: { state },
  beside,
  count,
  children,
}: PinnedControlsProps) {
  const { top, right, bottom } = beside;
  const placement = useAnimatedStyle(() => {
    const { camera, layout } = state.get();
    const corner = toScreen(camera, { x: right, y: top });
    const above = corner.screenY - TOUCH_TARGET - GAP;
    const below = toScreen(camera, { x: right, y: bottom }).screenY + GAP;
    const lowest = layout.window.height - TOUCH_TARGET - GAP;
    const width = count * TOUCH_TARGET;
    return {
      transform: [
        { translateX: clamp(corner.screenX - width, GAP, layout.window.width - width - GAP) },
        { translateY: clamp(above < 0 && below < lowest ? below : above, 0, lowest) },
      ],
    };
  });
  return (
    <ControlPill direction="row" placement={placement}>
      {children}
    </ControlPill>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    left: 0,
    top: 0,
    borderRadius: TOUCH_TARGET / 2,
    boxShadow: RAISED_SHADOW,
  },
});
