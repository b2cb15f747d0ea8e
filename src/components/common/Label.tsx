import { Text, type TextProps } from 'react-native';
import { typeScale } from '@/theme/metrics';
import type { Palette } from '@/theme/palette';
import { usePalette } from '@/theme/usePalette';

interface LabelProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: keyof Palette;
}

/** Large system text stops here, where a long word still fits across a phone. Body text triples. */
const LARGEST_SIZE = 48;

/** All interface text. */
export function Label({ variant = 'body', color = 'text', style, ...text }: LabelProps) {
  const palette = usePalette();
  const type = typeScale[variant];
  return (
    <Text
      maxFontSizeMultiplier={LARGEST_SIZE / type.fontSize}
      {...text}
      style={[type, { color: palette[color] }, style]}
    />
  );
}
