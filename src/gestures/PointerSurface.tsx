import { useMemo } from 'react';
import { Platform, StyleSheet, View, type PointerEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PointerSurfaceProps } from './pointerSurfaceContract';
import { touchGesture } from './touchGesture';
import { TouchIdentifier } from './touchIdentifier';

// Android reports a fixed pressure.
const pressureOf = ({ nativeEvent }: PointerEvent) =>
  Platform.OS === 'ios' ? nativeEvent.pressure : 0;

export function PointerSurface({ viewport, onPointer, children, controls }: PointerSurfaceProps) {
  const identifier = useMemo(() => onPointer && new TouchIdentifier(onPointer), [onPointer]);
  const gesture = useMemo(
    () => touchGesture(viewport, identifier && ((touch) => identifier.touch(touch))),
    [viewport, identifier],
  );

  const land = (event: PointerEvent) => {
    const { pointerType, clientX, clientY } = event.nativeEvent;
    const kind = pointerType === 'pen' || pointerType === 'mouse' ? pointerType : 'touch';
    identifier?.pointerLanded(
      { kind, windowX: clientX, windowY: clientY, time: Date.now() },
      pressureOf(event),
    );
  };
  const move = (event: PointerEvent) => {
    if (event.nativeEvent.pointerType === 'pen')
      identifier?.penMoved(pressureOf(event), Date.now());
  };

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          testID="pointer-surface"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onPointerDown={land}
          onPointerMove={identifier && move}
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
