import { shiftBox, type Box, type PagePoint } from '@/geometry/box';

/** Ink is kept on a grid of 1/16 pt: half a device pixel at 400% and double density. */
export const GRID = 16;
export const FULL_PRESSURE = 63;

/** Stored by position: add new names only at the end. */
export const NIBS = ['pen', 'marker'] as const;
/** Roles, which each page colour turns into real colours. Stored by position, like `NIBS`. */
export const INK_COLORS = ['default', 'blue', 'red', 'green', 'orange', 'yellow'] as const;

export type Nib = (typeof NIBS)[number];
export type InkColor = (typeof INK_COLORS)[number];

export interface InkStyle {
  nib: Nib;
  color: InkColor;
  /** In points, at medium pressure. A multiple of 1/16. */
  width: number;
}

/** Immutable. `x` and `y` are the page position of its first point, on the grid. */
export interface Stroke extends InkStyle, PagePoint {
  /** Unique in its document. */
  id: number;
  /** Later ink covers earlier. It equals `id`, except that erased pieces keep their parent's. */
  order: number;
  /** Triples of x and y in grid units from the first point, and pressure up to `FULL_PRESSURE`. */
  points: Int32Array;
  bounds: Box;
}

export interface InkPoint extends PagePoint {
  /** From 0 to 1. */
  pressure: number;
}

export const snapToGrid = (length: number) => Math.round(length * GRID) / GRID;

export function withBounds(stroke: Omit<Stroke, 'bounds'>): Stroke {
  const { id, order, nib, color, width, x, y, points } = stroke;
  let [left, top, right, bottom] = [0, 0, 0, 0];
  for (let at = 0, { length } = points; at < length; at += 3) {
    const across = points[at]!;
    const down = points[at + 1]!;
    if (across < left) left = across;
    else if (across > right) right = across;
    if (down < top) top = down;
    else if (down > bottom) bottom = down;
  }
  // Pressure widens a line, but never to twice its width.
  const bounds = {
    left: x + left / GRID - width,
    top: y + top / GRID - width,
    right: x + right / GRID + width,
    bottom: y + bottom / GRID + width,
  };
  return { id, order, nib, color, width, x, y, points, bounds };
}

/** `path` needs at least one point. */
export function strokeThrough(
  path: readonly InkPoint[],
  { nib, color, width }: InkStyle,
  id: number,
  order = id,
): Stroke {
  const x = snapToGrid(path[0]!.x);
  const y = snapToGrid(path[0]!.y);
  const points = new Int32Array(path.length * 3);
  path.forEach((point, index) => {
    points[index * 3] = Math.round((point.x - x) * GRID);
    points[index * 3 + 1] = Math.round((point.y - y) * GRID);
    points[index * 3 + 2] = Math.round(point.pressure * FULL_PRESSURE);
  });
  return withBounds({ id, order, nib, color, width, x, y, points });
}

export function pathOf({ x, y, points }: Stroke): InkPoint[] {
  const path: InkPoint[] = [];
  for (let at = 0; at < points.length; at += 3) {
    path.push({
      x: x + points[at]! / GRID,
      y: y + points[at + 1]! / GRID,
      pressure: points[at + 2]! / FULL_PRESSURE,
    });
  }
  return path;
}

export function moveStroke(stroke: Stroke, by: PagePoint): Stroke {
  const x = snapToGrid(stroke.x + by.x);
  const y = snapToGrid(stroke.y + by.y);
  return { ...stroke, x, y, bounds: shiftBox(stroke.bounds, { x: x - stroke.x, y: y - stroke.y }) };
}

export const byOrder = (a: Stroke, b: Stroke) => a.order - b.order || a.id - b.id;

/** In all that is stored of them. */
export function sameStroke(a: Stroke, b: Stroke): boolean {
  const headOf = ({ id, order, nib, color, width, x, y, points }: Stroke) =>
    [id, order, nib, color, points.length, ...[width, x, y].map(snapToGrid)].join();
  return headOf(a) === headOf(b) && a.points.every((value, at) => value === b.points[at]);
}
