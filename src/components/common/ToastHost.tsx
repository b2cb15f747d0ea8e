import { useEffect, useId } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { hideToast, useToastStore } from '@/store/toast';
import { RADIUS, RAISED_SHADOW, SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { Label } from './Label';
import { Tappable } from './Tappable';

/** Clears the floating button and the editor's sheet indicator. */
const CLEARANCE = 88;

/** A modal covers everything behind it, so each has a dock, and the newest shows the toast. */
const useDocks = create(() => ({ ids: [] as string[] }));

interface ToastDockProps {
  /** For a sheet, whose own controls are at the bottom. */
  atTop?: boolean;
}

export function ToastDock({ atTop }: ToastDockProps) {
  const id = useId();
  useEffect(() => {
    useDocks.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useDocks.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  const inFront = useDocks(({ ids }) => ids[ids.length - 1] === id);
  const { message, action } = useToastStore();
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  // The border sets it off from a page of its own color.
  const colors = { backgroundColor: palette.text, borderColor: palette.strongLine };
  const margin = atTop ? { marginTop: top + SPACING } : { marginBottom: bottom + CLEARANCE };
  return (
    <KeyboardAvoidingView
      role="status"
      behavior="padding"
      style={[styles.dock, atTop ? styles.top : styles.bottom]}
    >
      {inFront && message && (
        <View testID="toast" style={[styles.bubble, margin, colors]}>
          <View style={styles.words}>
            <Label variant="small" color="ground">
              {message}
            </Label>
          </View>
          {action && (
            <Tappable
              aria-label={action.label}
              testID="toast-action"
              style={styles.action}
              onPress={() => {
                hideToast();
                action.run();
              }}
            >
              <Label variant="strong" color="ground" style={styles.actionLabel}>
                {action.label}
              </Label>
            </Tappable>
          )}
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
    left: SPACING,
    right: SPACING,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: 0 },
  bubble: {
    flexShrink: 1,
    maxWidth: 560,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS,
    boxShadow: RAISED_SHADOW,
    pointerEvents: 'box-none',
  },
  words: { flexShrink: 1, paddingHorizontal: SPACING, paddingVertical: 12, pointerEvents: 'none' },
  action: { justifyContent: 'center', paddingLeft: 4, paddingRight: SPACING },
  actionLabel: { textDecorationLine: 'underline' },
});
