import type { InkColor, InkStyle } from '@/ink/stroke';

export const PAGE_COLORS = ['black', 'white'] as const;
export type PageColor = (typeof PAGE_COLORS)[number];

/** Keeps whichever color stands out more from the page, so that a marker seems to go under ink. */
export type Blend = 'lighten' | 'darken';

interface PageLook {
  page: string;
  rule: string;
  sheetEdge: string;
  /** Between the edges of two sheets. */
  sheetGap: string;
  selection: string;
  /** Each keeps 3:1 contrast on the page. Typed text takes `default`. */
  ink: Record<InkColor, string>;
  /** Solid, so that a second pass looks like the first. Plain ink keeps 3:1 contrast on each. */
  marker: Record<InkColor, string>;
  markerBlend: Blend;
}

export const PAGE_LOOKS: Record<PageColor, PageLook> = {
  black: {
    page: '#000000',
    rule: '#30353f',
    sheetEdge: '#8a93a1',
    sheetGap: '#6b7280',
    selection: '#7db4fb',
    markerBlend: 'lighten',
    ink: {
      default: '#ffffff',
      blue: '#6aa9ff',
      red: '#ff7070',
      green: '#4ade80',
      orange: '#fb9a3c',
      yellow: '#fde047',
    },
    marker: {
      default: '#666666',
      blue: '#2a4466',
      red: '#662d2d',
      green: '#1e5933',
      orange: '#643e18',
      yellow: '#655a1c',
    },
  },
  white: {
    page: '#ffffff',
    rule: '#d9d9d9',
    sheetEdge: '#8a93a1',
    sheetGap: '#e5e7eb',
    selection: '#2563eb',
    markerBlend: 'darken',
    ink: {
      default: '#000000',
      blue: '#1d4ed8',
      red: '#d01f1f',
      green: '#15803d',
      orange: '#d9600a',
      yellow: '#b08a00',
    },
    marker: {
      default: '#999999',
      blue: '#c3ddff',
      red: '#ffc6c6',
      green: '#b7f2cc',
      orange: '#fdd7b1',
      yellow: '#fef3b5',
    },
  },
};

export const inkColor = ({ nib, color }: InkStyle, pageColor: PageColor) =>
  PAGE_LOOKS[pageColor][nib === 'pen' ? 'ink' : 'marker'][color];
