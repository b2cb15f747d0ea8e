import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastStore } from '@/store/toast';
import { RAISED_SHADOW, SPACING } from '@/theme/metrics';
import { Label } from './Label';
import { useCardStyle } from './useCardStyle';

/** Clears the floating button and the editor's sheet indicator. */
const CLEARANCE = 88;

export function ToastHost() {
  const message = useToastStore((state) => state.message);
  const card = useCardStyle();
  const { bottom } = useSafeAreaInsets();
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View role="status" style={[styles.dock, { bottom: bottom + CLEARANCE }]}>
      {message && (
        <View testID="toast" style={[card, styles.bubble]}>
          <Label variant="small">{message}</Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: SPACING,
    right: SPACING,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  bubble: {
    maxWidth: 560,
    paddingHorizontal: SPACING,
    paddingVertical: 12,
    boxShadow: RAISED_SHADOW,
  },
});
