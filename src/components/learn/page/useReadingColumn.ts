import { useSurface } from './surface';
import { textLength } from './textUnits';

/** About seventy characters of the book's prose, at any text size. Diagrams run wider. */
export function useReadingColumn() {
  const { magnify = 1 } = useSurface();
  return { alignSelf: 'center', width: '100%', maxWidth: textLength(640 * magnify) } as const;
}
