import { PAGE_FONT } from '@/notebook/text/pageFont';
import type { BitmapMaker } from './bitmapContract';
import { canvasBitmap } from './dom/canvasBitmap';
import type { CanvasPart } from './dom/canvasPart';

export const bitmaps: BitmapMaker<CanvasPart[]> = {
  // Each canvas costs the compositor time in every frame. Two of these span a 13-inch tablet.
  largestTile: { width: 1040, height: 448 },
  async loadFont() {
    await document.fonts.load(`1em ${PAGE_FONT}`);
  },
  create: canvasBitmap,
};
