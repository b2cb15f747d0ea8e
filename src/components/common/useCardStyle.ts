import type { ViewStyle } from 'react-native';
import { FAINT_SHADOW, RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

export function useCardStyle(): ViewStyle {
  const palette = usePalette();
  return {
    backgroundColor: palette.card,
    borderColor: palette.line,
    borderWidth: 1,
    borderRadius: RADIUS,
    boxShadow: FAINT_SHADOW,
  };
}
