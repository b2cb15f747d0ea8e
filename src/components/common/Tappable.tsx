import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { usePalmGuardedPress } from '@/gestures/usePalmGuard';
import { TOUCH_TARGET } from '@/theme/metrics';
import { withoutSecondTap } from './secondTap';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  testID: string;
  /** For a control that stays in place and is meant to be tapped in quick succession, like Undo. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Tappable({ repeatable, onPress, onLongPress, style, ...pressable }: TappableProps) {
  const press = usePalmGuardedPress(onPress && withoutSecondTap(onPress, { repeatable }));
  const wasHeld = useRef(false);
  const longPress: PressableProps | null | undefined = onLongPress && {
    onLongPress(event) {
      wasHeld.current = true;
      onLongPress(event);
    },
    onTouchEnd(event) {
      // On lifting, a browser clicks whatever the long press has put under the finger.
      if (wasHeld.current && event.cancelable) event.preventDefault();
    },
    onTouchStart: () => (wasHeld.current = false),
  };
  return (
    <Pressable
      role="button"
      {...pressable}
      {...press}
      {...longPress}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.dimmed,
        pressable.disabled && styles.unavailable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
  unavailable: { opacity: 0.35 },
});
