import type { Box } from '@/geometry/box';

export const SHEET_WIDTH = 612;
export const SHEET_HEIGHT = 792;

/** Rules and typed lines share these rows. A sheet holds exactly 33, so its edge cuts none. */
export const ROW_HEIGHT = 24;
/** From the top of a row to its rule, which is also the baseline of typed text. */
export const ROW_BASELINE = 18;

export const snapToRow = (length: number) => Math.round(length / ROW_HEIGHT) * ROW_HEIGHT;

/** Typed text keeps this far from the sheet's sides. */
export const SIDE_MARGIN = 36;

export const PAPERS = ['plain', 'ruled', 'grid'] as const;
export type Paper = (typeof PAPERS)[number];

const evenlySpaced = (first: number, end: number) =>
  Array.from(
    { length: Math.ceil((end - first) / ROW_HEIGHT) },
    (_, row) => first + row * ROW_HEIGHT,
  );

const RULES = evenlySpaced(ROW_BASELINE, SHEET_HEIGHT);

/** Where the lines of one sheet lie, from its top left corner. */
export const PAPER_LINES: Record<Paper, { horizontal: number[]; vertical: number[] }> = {
  plain: { horizontal: [], vertical: [] },
  ruled: { horizontal: RULES, vertical: [] },
  grid: { horizontal: RULES, vertical: evenlySpaced(ROW_BASELINE, SHEET_WIDTH) },
};

export const sheetAt = (y: number) => Math.max(0, Math.floor(y / SHEET_HEIGHT));

/** The indexes of the sheets that a region touches. */
export function sheetsUnder({ top, bottom }: Pick<Box, 'top' | 'bottom'>): number[] {
  const first = sheetAt(top);
  return Array.from({ length: sheetAt(bottom) - first + 1 }, (_, offset) => first + offset);
}

export function sheetBox(sheet: number): Box {
  return {
    left: 0,
    top: sheet * SHEET_HEIGHT,
    right: SHEET_WIDTH,
    bottom: (sheet + 1) * SHEET_HEIGHT,
  };
}

export function pageBox(sheetCount: number): Box {
  return { ...sheetBox(0), bottom: sheetCount * SHEET_HEIGHT };
}

/** Wherever one may write: marks below the last sheet add the sheets that they need. */
export const ENDLESS_PAGE = pageBox(Infinity);
