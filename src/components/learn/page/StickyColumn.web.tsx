import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { StickyColumnProps } from './stickyContract';

export function StickyColumn({ sticks, head, children }: StickyColumnProps) {
  return (
    <>
      <View testID="sticky-head" style={sticks && styles.head}>
        {head}
      </View>
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  head: { position: 'sticky' as ViewStyle['position'], top: 0, zIndex: 1 },
});
