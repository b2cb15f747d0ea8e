import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import {
  RULER_BREADTH,
  RULER_HANDLE,
  rulerLength,
  withinReach,
  type RulerPose,
} from '@/canvas/rulerPose';
import { Icon } from '@/components/common/Icon';
import type { LiveValue } from '@/gestures/contracts';
import { MovingView } from '@/gestures/MovingView';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { usePalette } from '@/theme/usePalette';
import { middleOf } from '@/viewport/camera/camera';

const TICK_SPACING = 10;

function ticksAlong(length: number): string {
  return Array.from({ length: Math.floor(length / TICK_SPACING) }, (_, tick) => {
    const depth = tick % 5 === 0 ? 11 : 6;
    return `M${tick * TICK_SPACING} 0v${depth}m0 ${RULER_BREADTH - 2 * depth}v${depth}`;
  }).join('');
}

interface RulerViewProps {
  viewport: Viewport;
  pose: LiveValue<RulerPose>;
}

/** Shows the straightedge. It lies on the pointer surface, whose pointers move it. */
export function RulerView({ viewport, pose }: RulerViewProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = useViewportValue(viewport, ({ layout }) => layout.window.width, 0);
  const height = useViewportValue(viewport, ({ layout }) => layout.window.height, 0);
  const length = rulerLength({ width, height });
  useLayoutEffect(() => {
    if (width === 0) return;
    const window = { width, height };
    const last = pose.get();
    const neverShown = last.length === 0;
    pose.set(withinReach(neverShown ? { ...last, ...middleOf(window) } : last, window));
  }, [pose, width, height]);
  const place = ({ screenX, screenY, angle }: RulerPose) => {
    'worklet';
    return { screenX: screenX - length / 2, screenY: screenY - RULER_BREADTH / 2, angle };
  };

  return (
    <MovingView
      follows={pose}
      place={place}
      style={[styles.ruler, { width: length, opacity: width === 0 ? 0 : 1 }]}
    >
      <View
        style={[styles.body, { backgroundColor: palette.card, borderColor: palette.strongLine }]}
      >
        <Svg width={length} height={RULER_BREADTH} style={styles.ticks}>
          <Path d={ticksAlong(length)} stroke={palette.quietText} />
        </Svg>
      </View>
      <View
        testID="ruler"
        role="img"
        aria-label={t('editor.moveRuler')}
        style={StyleSheet.absoluteFill}
      />
      <View
        testID="ruler-knob"
        role="img"
        aria-label={t('editor.turnRuler')}
        style={[styles.knob, { backgroundColor: palette.accent }]}
      >
        <Icon name="sync" color="onAccent" />
      </View>
    </MovingView>
  );
}

const KNOB_INSET = (RULER_BREADTH - RULER_HANDLE) / 2;

const styles = StyleSheet.create({
  ruler: {
    position: 'absolute',
    left: 0,
    top: KNOB_INSET,
    height: RULER_HANDLE,
    cursor: 'pointer',
  },
  body: {
    height: RULER_BREADTH,
    marginTop: -KNOB_INSET,
    borderWidth: 1,
    borderRadius: 4,
    opacity: 0.82,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  ticks: { margin: -1, pointerEvents: 'none' },
  knob: {
    position: 'absolute',
    top: 0,
    right: KNOB_INSET,
    width: RULER_HANDLE,
    height: RULER_HANDLE,
    borderRadius: RULER_HANDLE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
