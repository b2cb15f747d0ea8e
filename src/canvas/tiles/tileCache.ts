import { boxesOverlap, commonBox, growBox, joinBoxes, type Box } from '@/geometry/box';
import type { Stroke } from '@/ink/stroke';
import { boundsOfEach, type Difference, type Slide } from '@/notebook/document/difference';
import { isBlank } from '@/notebook/document/marks';
import { paintMarks, paintPage, type PageStyle } from '@/notebook/paintPage';
import { ENDLESS_PAGE, pageBox } from '@/notebook/paper';
import type { ShownPage } from '@/notebook/editor/shownPage';
import { visibleBox, type Camera, type Size } from '@/viewport/camera/camera';
import { MIN_SCALE } from '@/viewport/camera/layout';
import type { BitmapMaker } from '../bitmapContract';
import type { Activity } from './cameraActivity';
import { SlidTiles } from './slidTiles';
import { TileLevel, tileSizeFor, type PaintRegion } from './tileLevel';

const OVERVIEW_DENSITY = 1;
const OVERVIEW_TILE_PIXELS = { width: 306, height: 306 };
/** Room for the softened edge of ink, and for accents and descenders that leave their row. */
const SPILL = 6;
/** The sharp level is still extended while the zoom is within this ratio of it. */
const USEFUL_RATIO = 1.3;

/** Painting time in a frame, in ms. At least one tile is always painted. */
const BUDGETS = { opening: 120, sharpening: 30, moving: 3, idle: 5 };

const outside = (region: Box) => (tile: Box) => !boxesOverlap(tile, region);

export interface Look {
  camera: Camera;
  window: Size;
  pixelRatio: number;
  activity: Activity;
}

/**
 * Pixels of the page near the camera. A coarse overview lies under the sharp level, so that a
 * gesture only moves pixels and never uncovers a blank.
 */
export class TileCache<Image> {
  private readonly overview: TileLevel<Image>;
  private sharp: TileLevel<Image> | null = null;
  /** The sharp level of the last zoom, shown until the new one covers the window. */
  private outgoing: TileLevel<Image> | null = null;
  private readonly slid = new SlidTiles<Image>();
  private readonly trail: Stroke[] = [];
  private readonly paintRegion: PaintRegion = (painter, region) => {
    paintPage(painter, region, this.page.marksIn(growBox(region, SPILL)), this.style);
    const strokes = this.trail.filter(({ bounds }) => boxesOverlap(bounds, region));
    paintMarks(painter, region, { strokes, blocks: [] }, this.style.pageColor);
  };

  constructor(
    private readonly page: ShownPage,
    private style: PageStyle,
    private readonly maker: BitmapMaker<Image>,
  ) {
    this.overview = new TileLevel(
      OVERVIEW_DENSITY,
      OVERVIEW_TILE_PIXELS,
      { x: 0, y: 0 },
      maker,
      this.paintRegion,
    );
  }

  /** From the bottom up. */
  get levels(): TileLevel<Image>[] {
    return [this.overview, ...this.slid.levels, this.outgoing, this.sharp].filter(
      (level) => level !== null,
    );
  }

  restyle(style: PageStyle): void {
    this.style = style;
    this.outdate([pageBox(this.page.draft.sheetCount + 2)]);
  }

  change({ removed, added, changed, shifted, slide }: Difference): void {
    const regions = changed ?? [...boundsOfEach(removed), ...boundsOfEach(added)];
    if (slide) return this.slide(slide, joinBoxes(shifted ? [shifted, ...regions] : regions));
    if (shifted) this.outdate([shifted]);
    const [stroke, ...others] = added.strokes;
    const onTop =
      isBlank(removed) &&
      added.blocks.length + others.length + this.trail.length === 0 &&
      stroke?.nib === 'pen' &&
      stroke.order === this.page.draft.nextStrokeId - 1;
    if (onTop) this.paintOver(stroke);
    else this.outdate(regions);
  }

  /** Takes in the new parts of the stroke in hand, or drops them all once it has ended. */
  showTrail(trail: readonly Stroke[]): void {
    if (trail[0] !== this.trail[0]) this.outdate(this.trail.splice(0).map(({ bounds }) => bounds));
    for (const part of trail.slice(this.trail.length)) {
      this.trail.push(part);
      this.paintOver(part);
    }
  }

  /** Does one frame's share of painting. */
  advance({ camera, window, pixelRatio, activity }: Look): { sharp: boolean; done: boolean } {
    const page = pageBox(this.page.draft.sheetCount);
    const seen = visibleBox(camera, window);
    const around = (across: number, down: number) =>
      commonBox(page, {
        left: seen.left - across,
        top: seen.top - down,
        right: seen.right + across,
        bottom: seen.bottom + down,
      });
    const visible = around(0, 0);
    // The frame after a slide paints only this, coarsely, so that it shows at once.
    const uncovered = this.slid.takeUncovered(visible);
    for (const region of uncovered) this.overview.repaint(region);
    if (uncovered.length > 0) return { sharp: false, done: false };
    const density = camera.scale * pixelRatio;
    const sharpening = this.sharp ? BUDGETS.sharpening : BUDGETS.opening;
    const sharp =
      activity === 'zooming' && this.sharp ? this.sharp : this.levelFor(density, visible);
    const span = sharp.span.height;
    const useful = Math.abs(Math.log(density / sharp.density)) < Math.log(USEFUL_RATIO);
    // As far as the widest zoom could show, and at least half a window beyond that zoom's own.
    const widest = window.height / MIN_SCALE;
    const screenful = seen.bottom - seen.top;
    const far = Math.max(widest - screenful, widest / 2);

    // Before painting, so that the two levels are never both whole in memory.
    this.outgoing?.free((tile) => !boxesOverlap(tile, visible) || sharp.hides(tile, visible));
    this.outgoing?.refresh(visible);
    sharp.refresh(visible);
    const moving = activity !== 'idle' && activity !== 'writing';
    const showing = useful && activity !== 'skimming' && sharp.wantedIn(visible).length > 0;
    const plan: [TileLevel<Image>, Box][] = [];
    if (moving) plan.push([this.overview, around(Infinity, span)]);
    if (showing) plan.push([sharp, visible]);
    const resting = activity === 'idle' && !showing;
    if (activity === 'moving' || resting)
      plan.push([this.overview, around(Infinity, far)], [sharp, around(span / 2, span)]);
    // A screenful ahead each way, so that an ordinary scroll has nothing to paint.
    if (resting)
      plan.push(
        [sharp, around(span / 2, screenful)],
        [this.overview, around(Infinity, far + screenful)],
      );
    const { done, painted } = this.follow(
      plan,
      moving ? BUDGETS.moving : showing ? sharpening : BUDGETS.idle,
    );

    const covered = density === sharp.density && sharp.wantedIn(visible).length === 0;
    if (covered) {
      this.dropOutgoing();
      this.slid.drop();
    }
    // Only painting takes memory, so a gesture that paints nothing need free nothing.
    if (painted || !moving) {
      this.overview.free(outside(around(Infinity, far + 2 * screenful)));
      if (useful) sharp.free(outside(around(span / 2, screenful + span)));
    }
    return { sharp: covered, done: done && !showing };
  }

  dispose(): void {
    for (const level of this.levels) level.free();
  }

  private slide(slide: Slide, changed: Box): void {
    this.dropOutgoing();
    this.overview.outdate(ENDLESS_PAGE);
    if (this.sharp) this.slid.take(this.sharp, slide, changed.top - SPILL);
  }

  private paintOver(stroke: Stroke): void {
    const draw: PaintRegion = (painter, region) =>
      paintMarks(painter, region, { strokes: [stroke], blocks: [] }, this.style.pageColor);
    this.slid.drop();
    for (const level of this.levels) level.paintOver(growBox(stroke.bounds, SPILL), draw);
  }

  private outdate(regions: readonly Box[]): void {
    this.slid.drop();
    for (const level of this.levels) {
      for (const region of regions) level.outdate(growBox(region, SPILL));
    }
  }

  private levelFor(density: number, visible: Box): TileLevel<Image> {
    if (this.sharp?.density === density) return this.sharp;
    // A level that never came to cover the window is worth less than the one it was replacing.
    if (this.outgoing) this.sharp?.free();
    else this.outgoing = this.sharp;
    // Laid from the window's corner, a third fewer tiles cover it.
    const corner = { x: visible.left, y: visible.top };
    const size = tileSizeFor(visible, density, this.maker.largestTile);
    return (this.sharp = new TileLevel(density, size, corner, this.maker, this.paintRegion));
  }

  private dropOutgoing(): void {
    this.outgoing?.free();
    this.outgoing = null;
  }

  /** Says whether the whole plan is painted, and whether any of it had to be. */
  private follow(plan: [TileLevel<Image>, Box][], budget: number) {
    const deadline = performance.now() + budget;
    let painted = false;
    for (const [level, region] of plan) {
      for (const slot of level.wantedIn(region)) {
        if (painted && performance.now() > deadline) return { done: false, painted };
        level.fill(slot);
        painted = true;
      }
    }
    return { done: true, painted };
  }
}
