import { Text, type TextProps } from 'react-native';
import { typeScale } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface LabelProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
}

/** All interface text. */
export function Label({ variant = 'body', color = 'text', style, ...text }: LabelProps) {
  const palette = usePalette();
  return <Text {...text} style={[typeScale[variant], { color: palette[color] }, style]} />;
}
