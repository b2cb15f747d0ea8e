import type { Box, PagePoint } from './box';
import { clamp } from './clamp';

export type Segment = readonly [PagePoint, PagePoint];

export const distanceBetween = (a: PagePoint, b: PagePoint) => Math.hypot(a.x - b.x, a.y - b.y);

export function distanceToSegment(point: PagePoint, [from, to]: Segment): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = clamp(
    ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1),
    0,
    1,
  );
  return Math.hypot(from.x + along * dx - point.x, from.y + along * dy - point.y);
}

/** The part of a segment that lies in a box, if any. */
export function clipSegment([from, to]: Segment, box: Box): Segment | null {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  let [enters, leaves] = [0, 1];
  for (const [outwards, room] of [
    [-dx, from.x - box.left],
    [dx, box.right - from.x],
    [-dy, from.y - box.top],
    [dy, box.bottom - from.y],
  ] as const) {
    if (outwards > 0) leaves = Math.min(leaves, room / outwards);
    else if (outwards < 0) enters = Math.max(enters, room / outwards);
    else if (room < 0) return null;
  }
  if (enters > leaves) return null;
  const along = (share: number) => ({ x: from.x + share * dx, y: from.y + share * dy });
  return [along(enters), along(leaves)];
}

const sideOf = (point: PagePoint, [from, to]: Segment) =>
  Math.sign((to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x));

export function segmentGap(a: Segment, b: Segment): number {
  const cross = sideOf(a[0], b) * sideOf(a[1], b) < 0 && sideOf(b[0], a) * sideOf(b[1], a) < 0;
  if (cross) return 0;
  return Math.min(
    distanceToSegment(a[0], b),
    distanceToSegment(a[1], b),
    distanceToSegment(b[0], a),
    distanceToSegment(b[1], a),
  );
}

/** By winding, so that a loop which overlaps its own start still holds what it circles. */
export function loopHolds(loop: readonly PagePoint[], point: PagePoint): boolean {
  let turns = 0;
  let from = loop[loop.length - 1]!;
  for (const to of loop) {
    const downwards = to.y > point.y;
    if (from.y > point.y !== downwards && sideOf(point, [from, to]) === (downwards ? 1 : -1))
      turns += downwards ? 1 : -1;
    from = to;
  }
  return turns !== 0;
}
