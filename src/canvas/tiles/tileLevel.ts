import {
  boxesOverlap,
  commonBox,
  joinBoxes,
  shiftBox,
  type Box,
  type PagePoint,
} from '@/geometry/box';
import { boxOf, type Painter } from '@/notebook/painter';
import type { Size } from '@/viewport/camera/camera';
import type { Bitmap, BitmapMaker } from '../bitmapContract';

export type PaintRegion = (painter: Painter, region: Box) => void;

interface Slot {
  key: number;
  box: Box;
}

interface Tile<Image> extends Slot {
  bitmap: Bitmap<Image>;
  outdated: Box | null;
}

/** More than any row has, so that a row and a column make one number. */
const KEYS_PER_ROW = 1024;
/** Pixels that a tile shares with the next, or their softened edges would show a seam in a pinch. */
const OVERLAP = 2;

/** The size in pixels at which tiles laid from a region's corner cover it with the least to spare. */
export function tileSizeFor(
  { left, top, right, bottom }: Box,
  density: number,
  largest: Size,
): Size {
  const divide = (from: number, to: number, most: number) => {
    const pixels = Math.max(most / 2, Math.floor(to * density) + 1 - Math.floor(from * density));
    return Math.ceil(pixels / Math.ceil(pixels / most));
  };
  return { width: divide(left, right, largest.width), height: divide(top, bottom, largest.height) };
}

/** The page at one density, as a sparse grid of bitmaps, which may overhang the page. */
export class TileLevel<Image> {
  /** Rises whenever a tile comes, goes or is painted. */
  version = 0;
  private readonly tiles = new Map<number, Tile<Image>>();
  /** The first tile's corner: on a whole pixel, and at or before the page's. */
  private readonly start: PagePoint;
  /** A tile's size in points. */
  readonly span: Size;

  /** Four tiles meet at `corner`. */
  constructor(
    readonly density: number,
    private readonly tilePixels: Size,
    corner: PagePoint,
    private readonly maker: BitmapMaker<Image>,
    private readonly paintRegion: PaintRegion,
  ) {
    const firstEdge = (edge: number, length: number) => {
      const pixel = Math.floor(edge * density);
      return (pixel - Math.ceil(pixel / length) * length) / density;
    };
    const { width, height } = tilePixels;
    this.start = { x: firstEdge(corner.x, width), y: firstEdge(corner.y, height) };
    this.span = { width: width / density, height: height / density };
  }

  get bitmaps(): Bitmap<Image>[] {
    return Array.from(this.tiles.values(), (tile) => tile.bitmap);
  }

  /** The slots in a region that are missing or outdated, nearest its middle first. */
  wantedIn(region: Box): Slot[] {
    const { width, height } = this.span;
    const { x, y } = this.start;
    const grid = shiftBox(region, { x: -x, y: -y });
    const slots: Slot[] = [];
    for (let row = Math.floor(grid.top / height); row * height < grid.bottom; row++) {
      for (let column = Math.floor(grid.left / width); column * width < grid.right; column++) {
        const key = row * KEYS_PER_ROW + column;
        if (this.tiles.get(key)?.outdated === null) continue;
        const [left, top] = [x + column * width, y + row * height];
        slots.push({ key, box: { left, top, right: left + width, bottom: top + height } });
      }
    }
    const offCentre = ({ box }: Slot) =>
      Math.abs(box.top + box.bottom - region.top - region.bottom);
    return slots.sort((a, b) => offCentre(a) - offCentre(b));
  }

  /** The edges of the row of tiles that holds this height. */
  rowAt(y: number): { top: number; bottom: number } {
    const { height } = this.span;
    const top = this.start.y + Math.floor((y - this.start.y) / height) * height;
    return { top, bottom: top + height };
  }

  /** Whether up-to-date tiles hide all of a tile of another level, as far as the window shows it. */
  hides(tile: Box, visible: Box): boolean {
    return this.wantedIn(commonBox(tile, visible)).length === 0;
  }

  fill(slot: Slot): void {
    const tile = this.tiles.get(slot.key) ?? this.addTile(slot);
    const region = tile.outdated;
    tile.outdated = null;
    if (region) this.paint(tile, region);
  }

  /** Repaints what is outdated in a region, and adds no tiles. */
  refresh(region: Box): void {
    for (const tile of this.tilesIn(region)) this.fill(tile);
  }

  paintOver(region: Box, draw: PaintRegion): void {
    for (const tile of this.tilesIn(region)) this.paint(tile, region, draw);
  }

  /** Paints just this region afresh, whatever else of its tiles is outdated. */
  repaint(region: Box): void {
    for (const tile of this.tilesIn(region)) this.paint(tile, region);
  }

  /** Gives up the tiles that lie wholly below a line, as a level that is only shown. */
  takeBelow(line: number): TileLevel<Image> {
    const { density, tilePixels, start, maker, paintRegion } = this;
    const taken = new TileLevel(density, tilePixels, start, maker, paintRegion);
    for (const tile of this.tiles.values()) {
      if (tile.box.top < line || tile.outdated) continue;
      taken.tiles.set(tile.key, tile);
      this.tiles.delete(tile.key);
    }
    this.version++;
    return taken;
  }

  /** Its tiles are then off the grid, and can be painted no more. */
  moveDown(distance: number): void {
    for (const tile of this.tiles.values()) {
      tile.box = shiftBox(tile.box, { x: 0, y: distance });
      const origin = { x: tile.box.left, y: tile.box.top };
      tile.bitmap = { ...tile.bitmap, area: { ...tile.bitmap.area, origin } };
    }
    this.version++;
  }

  outdate(region: Box): void {
    const { density } = this;
    // Out to whole pixels and one more, so that no softened edge is left behind.
    const before = (edge: number) => (Math.floor(edge * density) - 1) / density;
    const after = (edge: number) => (Math.ceil(edge * density) + 1) / density;
    const padded = {
      left: before(region.left),
      top: before(region.top),
      right: after(region.right),
      bottom: after(region.bottom),
    };
    for (const tile of this.tilesIn(padded)) {
      const part = commonBox(tile.box, padded);
      tile.outdated = tile.outdated ? joinBoxes([tile.outdated, part]) : part;
    }
  }

  free(isSpare: (tile: Box) => boolean = () => true): void {
    for (const tile of this.tiles.values()) {
      if (!isSpare(tile.box)) continue;
      tile.bitmap.dispose();
      this.tiles.delete(tile.key);
      this.version++;
    }
  }

  private tilesIn(region: Box): Tile<Image>[] {
    return [...this.tiles.values()].filter((tile) => boxesOverlap(tile.box, region));
  }

  private addTile({ key, box: { left, top } }: Slot): Tile<Image> {
    const { density, tilePixels } = this;
    const [width, height] = [tilePixels.width + OVERLAP, tilePixels.height + OVERLAP];
    const area = { origin: { x: left, y: top }, density, width, height };
    const box = boxOf(area);
    const tile = { key, box, bitmap: this.maker.create(area, 'opaque'), outdated: box };
    this.tiles.set(key, tile);
    return tile;
  }

  /** Paints the region afresh, unless there is only an `addition` to paint over it. */
  private paint(tile: Tile<Image>, region: Box, addition?: PaintRegion): void {
    const part = commonBox(tile.box, region);
    const draw = addition ?? this.paintRegion;
    tile.bitmap.paint(part, (painter) => draw(painter, part), { onlyAdds: !!addition });
    this.version++;
  }
}
