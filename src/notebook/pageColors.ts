import type { InkColor, InkStyle } from '@/ink/stroke';

export const PAGE_COLORS = ['black', 'white'] as const;
export type PageColor = (typeof PAGE_COLORS)[number];

interface PageLook {
  page: string;
  rule: string;
  sheetEdge: string;
  selection: string;
  /** Each keeps 3:1 contrast on the page. Typed text takes `default`. */
  ink: Record<InkColor, string>;
}

export const PAGE_LOOKS: Record<PageColor, PageLook> = {
  black: {
    page: '#000000',
    rule: '#30353f',
    sheetEdge: '#6b7280',
    selection: '#7db4fb',
    ink: {
      default: '#ffffff',
      blue: '#6aa9ff',
      red: '#ff7070',
      green: '#4ade80',
      orange: '#fb9a3c',
      yellow: '#fde047',
    },
  },
  white: {
    page: '#ffffff',
    rule: '#d9d9d9',
    sheetEdge: '#8a93a1',
    selection: '#2563eb',
    ink: {
      default: '#000000',
      blue: '#1d4ed8',
      red: '#d01f1f',
      green: '#15803d',
      orange: '#d9600a',
      yellow: '#b08a00',
    },
  },
};

export interface Paint {
  color: string;
  opacity: number;
}

const MARKER_OPACITY = 0.4;

export function inkPaint({ nib, color }: InkStyle, pageColor: PageColor): Paint {
  if (nib === 'pen') return { color: PAGE_LOOKS[pageColor].ink[color], opacity: 1 };
  // A highlight is bright on either page, so that what it covers stays readable.
  const look = PAGE_LOOKS[color === 'default' ? pageColor : 'black'];
  return { color: look.ink[color], opacity: MARKER_OPACITY };
}
