import { useContext, useMemo, useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { ScrollContext, type StickyColumnProps } from './stickyContract';

/** A scroll view's own sticky headers span its width, so the head is moved against the scroll. */
export function StickyColumn({ sticks, head, children }: StickyColumnProps) {
  const scroll = useContext(ScrollContext);
  const columnRef = useRef<View>(null);
  const [{ top, height }, setColumn] = useState({ top: 0, height: 0 });
  const [headHeight, setHeadHeight] = useState(0);
  const travel = sticks ? Math.max(height - headHeight, 0) : 0;
  const translateY = useMemo(
    () =>
      scroll?.offset.interpolate({
        inputRange: [top, top + travel],
        outputRange: [0, travel],
        extrapolate: 'clamp',
      }) ?? 0,
    [scroll, top, travel],
  );
  const measure = () => {
    const content = scroll?.contentRef.current;
    if (content)
      columnRef.current?.measureLayout(content, (_left, top, _width, height) =>
        setColumn({ top, height }),
      );
  };
  return (
    <View ref={columnRef} testID="sticky-column" onLayout={measure} style={styles.column}>
      <Animated.View
        testID="sticky-head"
        onLayout={({ nativeEvent }) => setHeadHeight(nativeEvent.layout.height)}
        style={[styles.head, { transform: [{ translateY }] }]}
      >
        {head}
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  head: { zIndex: 1 },
});
