import { joinBoxes, type Box } from '@/geometry/box';
import type { Slide } from '@/notebook/document/difference';
import { ENDLESS_PAGE } from '@/notebook/paper';
import type { TileLevel } from './tileLevel';

/** Tiles that moved with their rows, shown until the sharp level covers the window again. */
export class SlidTiles<Image> {
  readonly levels: TileLevel<Image>[] = [];
  /** Of the first level. Later ones may have gaps, since they were taken while being painted. */
  private top = 0;
  /** How far rows have slid since the last frame, and the band that this uncovered. */
  private uncovered: { band: Box; distance: number } | null = null;

  /** `sharp` loses every tile from `changedTop` down, so the slide need not be exact. */
  take(sharp: TileLevel<Image>, { line, distance }: Slide, changedTop: number): void {
    if (this.levels.length === 0) this.top = sharp.rowAt(line).bottom;
    this.levels.push(sharp.takeBelow(line));
    for (const level of this.levels) level.moveDown(distance);
    this.top += distance;
    sharp.free((tile) => tile.bottom > changedTop);
    const band = { ...ENDLESS_PAGE, top: sharp.rowAt(changedTop).top, bottom: this.top };
    this.uncovered = {
      band: joinBoxes([band, this.uncovered?.band ?? band]),
      distance: distance + (this.uncovered?.distance ?? 0),
    };
  }

  /** The parts of the window that have lost their tiles since this was last asked. */
  takeUncovered(visible: Box): Box[] {
    if (!this.uncovered) return [];
    const { band, distance } = this.uncovered;
    this.uncovered = null;
    const atLine = { ...band, top: Math.max(band.top, visible.top) };
    return distance < 0 ? [atLine, { ...visible, top: visible.bottom + distance }] : [atLine];
  }

  drop(): void {
    for (const level of this.levels.splice(0)) level.free();
  }
}
