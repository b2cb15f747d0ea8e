import { useMemo } from 'react';
import { StyleSheet, View, type PointerEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { nativePointer, surfaceLandings } from './nativePointer';
import type { PointerSurfaceProps } from './pointerSurfaceContract';
import { touchGesture } from './touchGesture';
import { TouchIdentifier } from './touchIdentifier';

export function PointerSurface({ viewport, onPointer, children, controls }: PointerSurfaceProps) {
  const identifier = useMemo(() => onPointer && new TouchIdentifier(onPointer), [onPointer]);
  const gesture = useMemo(
    () => touchGesture(viewport, identifier && ((touch) => identifier.touch(touch))),
    [viewport, identifier],
  );

  const land = (event: PointerEvent) => {
    surfaceLandings.add(event.nativeEvent);
    identifier?.pointerLanded(nativePointer(event, 'down'));
  };

  return (
    <View style={styles.frame}>
      <GestureDetector gesture={gesture}>
        <View
          testID="pointer-surface"
          collapsable={false}
          style={StyleSheet.absoluteFill}
          onPointerDown={land}
          onPointerMove={
            identifier && ((event) => identifier.pointerMoved(nativePointer(event, 'move')))
          }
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
