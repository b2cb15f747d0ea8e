import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/metrics';

const SMALLEST_CARD = 190;

/** How many cards fit in a row. A phone squeezes in two, unless its text is very large. */
export function useGridColumns(): number {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const fitting = Math.floor(
    (width - left - right - SPACING) / (SMALLEST_CARD * fontScale + SPACING),
  );
  return Math.max(fontScale > 1.5 ? 1 : 2, fitting);
}
