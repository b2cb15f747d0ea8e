import { useMemo, useRef } from 'react';
import { Platform, StyleSheet, View, type PointerEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PointerSample } from '@/viewport/pointerRouter';
import type { PointerSurfaceProps } from './contracts';
import { steeringGesture } from './steeringGesture';

/** Touches steer on the UI thread; React Native's pointer events, which tell pen from palm, draw. */
export function PointerSurface({ viewport, onPointer, children, controls }: PointerSurfaceProps) {
  const surface = useRef<View>(null);
  const corner = useRef({ x: 0, y: 0 });
  const draws = onPointer !== undefined;
  const gesture = useMemo(() => steeringGesture(viewport, draws), [viewport, draws]);

  const report = (phase: PointerSample['phase'], { nativeEvent }: PointerEvent) => {
    const { pointerId, pointerType, clientX, clientY, buttons, pressure } = nativeEvent;
    const kind = pointerType === 'pen' || pointerType === 'mouse' ? pointerType : 'touch';
    onPointer?.({
      id: pointerId,
      kind,
      phase: phase === 'move' && buttons === 0 && kind !== 'touch' ? 'hover' : phase,
      screenX: clientX - corner.current.x,
      screenY: clientY - corner.current.y,
      // Android reports a fixed 0.5.
      pressure: kind === 'pen' && Platform.OS === 'ios' ? pressure : 0,
      time: Date.now(),
    });
  };
  const land = (event: PointerEvent) => {
    // Banners and panels move the surface without laying it out again. The answer is synchronous.
    surface.current?.measure((_x, _y, _width, _height, x, y) => (corner.current = { x, y }));
    surface.current?.setPointerCapture(event.nativeEvent.pointerId);
    report('down', event);
  };

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="pointer-surface"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onPointerDown={draws ? land : undefined}
          onPointerMove={draws ? (event) => report('move', event) : undefined}
          onPointerUp={(event) => report('up', event)}
          onPointerCancel={(event) => report('cancel', event)}
        >
          {children}
        </View>
      </GestureDetector>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
});
