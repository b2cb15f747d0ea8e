import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Box } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { MovingViewProps } from '@/gestures/contracts';
import { MovingView } from '@/gestures/MovingView';
import type { Viewport } from '@/gestures/viewport';
import { RAISED_SHADOW, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { toScreen } from '@/viewport/camera/camera';
import type { ViewportState } from '@/viewport/camera/state';

const GAP = 12;

interface ControlPillProps extends MovingViewProps<ViewportState> {
  direction: 'row' | 'column';
}

export function ControlPill({ direction, ...view }: ControlPillProps) {
  const { card, line } = usePalette();
  const look = { flexDirection: direction, backgroundColor: card, outlineColor: line };
  return <MovingView {...view} style={[styles.pill, look]} />;
}

interface PinnedControlsProps {
  viewport: Viewport;
  /** The region that the controls act on. */
  beside: Box;
  children: ReactNode;
}

/** A pill of controls that follows a region of the page, and never leaves the window. */
export function PinnedControls({ viewport: { state }, beside, children }: PinnedControlsProps) {
  const { top, right, bottom } = beside;
  const [width, setWidth] = useState(0);
  const place = ({ camera, layout }: ViewportState) => {
    'worklet';
    const corner = toScreen(camera, { x: right, y: top });
    const above = corner.screenY - TOUCH_TARGET - GAP;
    const below = toScreen(camera, { x: right, y: bottom }).screenY + GAP;
    const lowest = layout.window.height - TOUCH_TARGET - GAP;
    return {
      opacity: width > 0 ? 1 : 0,
      screenX: clamp(corner.screenX - width, GAP, layout.window.width - width - GAP),
      screenY: clamp(above < 0 && below < lowest ? below : above, 0, lowest),
    };
  };
  return (
    <ControlPill
      direction="row"
      follows={state}
      place={place}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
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
    outlineWidth: 1,
    outlineStyle: 'solid',
    boxShadow: RAISED_SHADOW,
  },
});
