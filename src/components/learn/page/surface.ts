import { createContext, useContext, type ReactNode, type Ref } from 'react';
import type { TextProps, View } from 'react-native';
import { figureColors, type FigureColors } from '@/book/figureColors';
import type { Marks } from '@/book/search/result';
import type { Arrangement, Figure } from '@/book/types';
import { useScheme } from '@/theme/usePalette';

/** Only what has an address may be a link: a browser ignores Enter on any other. */
export type LinkProps = Pick<TextProps, 'onPress'> &
  ({ role: 'link'; href: string } | { role?: never });

/**
 * What the book's components are drawn on: the reader, the editor's panel, a full-screen view or
 * the web edition. Whatever a surface leaves out is drawn without its control.
 */
export interface Surface {
  colors?: FigureColors;
  /** Enlarges all text, on top of the system's own text size. */
  magnify?: number;
  /** The drawing has no room beside the rows, so all that stands above them is kept brief. */
  compact?: boolean;
  /** Compact, and too low for the switch to describe every arrangement at once. */
  short?: boolean;
  /** The buttons beside the drawing have room for one word each. */
  narrow?: boolean;
  /** The drawing stays in view beside the rows. */
  stickyDrawing?: boolean;
  /** The words that a search found. */
  marks?: Marks;
  markPlace?: (place: string) => { id?: string; ref?: Ref<View> };
  linkToPlace?: (place: string) => LinkProps;
  linkToChapter?: (chapterId: string) => LinkProps;
  linkToTerm?: (termId: string) => LinkProps;
  /** With a `place`, the reader stays there. */
  linkToArrangement?: (arrangementId: string, place?: string) => LinkProps;
  enlargeFigure?: (figure: Figure) => void;
  diagramActions?: (arrangement: Arrangement) => ReactNode;
}

export const SurfaceContext = createContext<Surface>({});

export const useSurface = () => useContext(SurfaceContext);

export function useBookColors(): FigureColors {
  const scheme = useScheme();
  return useSurface().colors ?? figureColors[scheme];
}
