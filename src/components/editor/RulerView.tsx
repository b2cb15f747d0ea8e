import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RULER_BREADTH, type RulerPose } from '@/canvas/rulerPose';
import { Icon } from '@/components/common/Icon';
import { clamp } from '@/geometry/clamp';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { Viewport } from '@/gestures/viewport';
import { TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { middleOf } from '@/viewport/camera/camera';

const LONGEST = 760;
const TICK_SPACING = 10;
/** It settles on a multiple of 45° from this near, in radians. */
const DETENT = 0.03;

function ticksAlong(length: number): string {
  return Array.from({ length: Math.floor(length / TICK_SPACING) }, (_, tick) => {
    const depth = tick % 5 === 0 ? 11 : 6;
    return `M${tick * TICK_SPACING} 0v${depth}m0 ${RULER_BREADTH - 2 * depth}v${depth}`;
  }).join('');
}

interface RulerViewProps {
  viewport: Viewport;
  pose: SharedValue<RulerPose>;
}

/** A straightedge that moves by its body, and turns by its knob or with two fingers. */
export function RulerView({ viewport, pose }: RulerViewProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { state } = viewport;
  const length = useViewportValue(
    viewport,
    ({ layout }) => Math.min(LONGEST, Math.round(layout.window.width) - 48),
    LONGEST,
  );
  useLayoutEffect(
    () => pose.set({ ...middleOf(state.get().layout.window), angle: 0, length }),
    [pose, state, length],
  );
  const grabbed = useSharedValue({ x: 0, y: 0, angle: 0 });

  const [gestures] = useState(() => {
    const grab = ({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }) => {
      'worklet';
      grabbed.set({ x: absoluteX, y: absoluteY, angle: pose.get().angle });
    };
    // A hand that steadies the ruler must not move it under the pen.
    const place = (change: Partial<RulerPose>) => {
      'worklet';
      if (!state.get().frozen) pose.set({ ...pose.get(), ...change });
    };
    const turnTo = (angle: number) => {
      'worklet';
      const detent = (Math.round(angle / (Math.PI / 4)) * Math.PI) / 4;
      place({ angle: Math.abs(angle - detent) < DETENT ? detent : angle });
    };
    const slide = Gesture.Pan()
      .minDistance(2)
      .averageTouches(true)
      .onBegin(grab)
      .onChange(({ changeX, changeY }) => {
        'worklet';
        const { width, height } = state.get().layout.window;
        place({
          screenX: clamp(pose.get().screenX + changeX, 0, width),
          screenY: clamp(pose.get().screenY + changeY, 0, height),
        });
      });
    const twist = Gesture.Rotation().onUpdate(({ rotation }) => {
      'worklet';
      turnTo(grabbed.get().angle + rotation);
    });
    const knob = Gesture.Pan()
      .minDistance(0)
      .onBegin(grab)
      .onUpdate(({ absoluteX, absoluteY }) => {
        'worklet';
        const { x, y, angle } = grabbed.get();
        const arm = (pose.get().length - RULER_BREADTH) / 2;
        turnTo(
          Math.atan2(arm * Math.sin(angle) + absoluteY - y, arm * Math.cos(angle) + absoluteX - x),
        );
      });
    return { body: Gesture.Simultaneous(slide, twist), knob };
  });
  const placement = useAnimatedStyle(() => {
    const { screenX, screenY, angle } = pose.get();
    return {
      transform: [
        { translateX: screenX - length / 2 },
        { translateY: screenY - RULER_BREADTH / 2 },
        { rotate: `${angle}rad` },
      ],
    };
  });

  return (
    <Animated.View style={[styles.ruler, { width: length }, placement]}>
      <View
        style={[styles.body, { backgroundColor: palette.card, borderColor: palette.strongLine }]}
      >
        <Svg width={length} height={RULER_BREADTH} style={styles.ticks}>
          <Path d={ticksAlong(length)} stroke={palette.quietText} />
        </Svg>
      </View>
      <GestureDetector gesture={gestures.body}>
        <View
          testID="ruler"
          role="img"
          aria-label={t('editor.moveRuler')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <GestureDetector gesture={gestures.knob}>
        <View
          testID="ruler-knob"
          role="img"
          aria-label={t('editor.turnRuler')}
          collapsable={false}
          style={[styles.knob, { backgroundColor: palette.accent }]}
        >
          <Icon name="sync" color="onAccent" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const KNOB_INSET = (RULER_BREADTH - TOUCH_TARGET) / 2;

const styles = StyleSheet.create({
  // Only this strip takes pointers, so that a pen that lands just on an edge draws along it.
  ruler: { position: 'absolute', left: 0, top: KNOB_INSET, height: TOUCH_TARGET },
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
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
