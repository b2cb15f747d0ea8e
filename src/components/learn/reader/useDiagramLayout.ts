import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '@/store/reading';
import { SPACING } from '@/theme/metrics';
import { STICKY_HEIGHT, TWO_COLUMNS } from '../diagram/StructureDiagram';

/** Holds the fullest switch, the drawing and the first purpose, one above another. */
const TALL_PHONE = 780;
/** Holds the narrowest drawing beside its buttons' whole names. */
const WIDE_PHONE = 360;

/** How a diagram fits this window, at the reader's text size. */
export function useDiagramLayout() {
  const { left, top, right, bottom } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const magnify = useTextScale();
  const compact =
    width - left - right - 2 * SPACING < TWO_COLUMNS * fontScale * Math.max(magnify, 1);
  const short = compact && height - top - bottom < TALL_PHONE;
  const narrow = width < WIDE_PHONE;
  const stickyDrawing = !compact && height >= STICKY_HEIGHT;
  return useMemo(
    () => ({ magnify, compact, short, narrow, stickyDrawing }),
    [magnify, compact, short, narrow, stickyDrawing],
  );
}
