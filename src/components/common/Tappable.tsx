import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '@/theme/metrics';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  testID: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Tappable({ style, ...pressable }: TappableProps) {
  return (
    <Pressable
      role="button"
      {...pressable}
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
