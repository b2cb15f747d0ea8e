import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '@/theme/metrics';
import { STICKY_HEIGHT, TWO_COLUMNS } from '../diagram/StructureDiagram';

/** Holds the fullest switch, the drawing and the first purpose, one above another. */
const TALL_PHONE = 780;

/** How a diagram fits this window. */
export function useDiagramLayout() {
  const { left, top, right, bottom } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const compact = width - left - right - 2 * SPACING < TWO_COLUMNS * fontScale;
  const short = height - top - bottom < TALL_PHONE;
  const stickyDrawing = !compact && height >= STICKY_HEIGHT;
  return useMemo(() => ({ compact, short, stickyDrawing }), [compact, short, stickyDrawing]);
}
