import { useEffect, useId } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { useToastStore } from '@/store/toast';
import { RAISED_SHADOW, SPACING } from '@/theme/metrics';
import { Label } from './Label';
import { useCardStyle } from './useCardStyle';

/** Clears the floating button and the editor's sheet indicator. */
const CLEARANCE = 88;

/** A modal covers everything behind it, so each has a dock, and the newest shows the toast. */
const useDocks = create(() => ({ ids: [] as string[] }));

export function ToastDock() {
  const id = useId();
  useEffect(() => {
    useDocks.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDocks.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const inFront = useDocks(({ ids }) => ids[ids.length - 1] === id);
  const message = useToastStore((state) => state.message);
  const card = useCardStyle();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="status" behavior="padding" style={styles.dock}>
      {inFront && message && (
        <View testID="toast" style={[card, styles.bubble, { marginBottom: bottom + CLEARANCE }]}>
          <Label variant="small">{message}</Label>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

export function ToastHost() {
  const message = useToastStore((state) => state.message);
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <ToastDock />;
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    bottom: 0,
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
