import { clamp } from './clamp';

/** A place on the page, in points. Places on the screen are `ScreenPoint`s. */
export interface PagePoint {
  x: number;
  y: number;
}

/** A region of the page, in points. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function boxAround(points: readonly PagePoint[]): Box {
  return joinBoxes(points.map(({ x, y }) => ({ left: x, top: y, right: x, bottom: y })));
}

export function joinBoxes(boxes: readonly Box[]): Box {
  const joined = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const box of boxes) {
    joined.left = Math.min(joined.left, box.left);
    joined.top = Math.min(joined.top, box.top);
    joined.right = Math.max(joined.right, box.right);
    joined.bottom = Math.max(joined.bottom, box.bottom);
  }
  return joined;
}

export function commonBox(a: Box, b: Box): Box {
  return {
    left: Math.max(a.left, b.left),
    top: Math.max(a.top, b.top),
    right: Math.min(a.right, b.right),
    bottom: Math.min(a.bottom, b.bottom),
  };
}

export function growBox(box: Box, by: number): Box {
  return { left: box.left - by, top: box.top - by, right: box.right + by, bottom: box.bottom + by };
}

export function shiftBox(box: Box, by: PagePoint): Box {
  return {
    left: box.left + by.x,
    top: box.top + by.y,
    right: box.right + by.x,
    bottom: box.bottom + by.y,
  };
}

export function boxesOverlap(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

export function boxHolds(box: Box, { x, y }: PagePoint): boolean {
  return x >= box.left && x <= box.right && y >= box.top && y <= box.bottom;
}

export function nearestIn(box: Box, { x, y }: PagePoint): PagePoint {
  return { x: clamp(x, box.left, box.right), y: clamp(y, box.top, box.bottom) };
}
