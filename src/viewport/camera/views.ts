export const ZOOM_MODES = ['fit', 'actual', 'sheet', 'custom'] as const;
export type ZoomMode = (typeof ZOOM_MODES)[number];

/** A view that can be restored in a window of any size. */
export interface ViewPlace {
  zoomMode: ZoomMode;
  zoomScale: number;
  /** The page point at the window's top left corner. */
  left: number;
  top: number;
}

/** The gap between the page and the window's edge, in layout points. */
export const GUTTER = 12;

export const FITTED_AT_START: ViewPlace = { zoomMode: 'fit', zoomScale: 1, left: 0, top: -GUTTER };
