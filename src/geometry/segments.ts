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

/** How far along a line, where 0 is the start of its segment and 1 the end. */
type Shares = [first: number, last: number];

const NOWHERE: Shares = [Infinity, -Infinity];
const EVERYWHERE: Shares = [-Infinity, Infinity];

/** Where a value that goes from `start` by `change` lies between two limits. */
function sharesBetween(start: number, change: number, low: number, high: number): Shares {
  if (change === 0) return start > low && start < high ? EVERYWHERE : NOWHERE;
  const atLow = (low - start) / change;
  const atHigh = (high - start) / change;
  return change > 0 ? [atLow, atHigh] : [atHigh, atLow];
}

function sharesInDisc(
  from: PagePoint,
  dx: number,
  dy: number,
  center: PagePoint,
  radius: number,
): Shares {
  const x = center.x - from.x;
  const y = center.y - from.y;
  const square = dx * dx + dy * dy;
  const depth = radius * radius - x * x - y * y;
  if (square === 0) return depth > 0 ? EVERYWHERE : NOWHERE;
  const middle = (x * dx + y * dy) / square;
  const half = Math.sqrt(middle * middle + depth / square);
  return half > 0 ? [middle - half, middle + half] : NOWHERE;
}

/** The part of a segment that is within `reach` of another. That area is convex, so there is one. */
export function sharesNear([from, to]: Segment, [a, b]: Segment, reach: number): Shares | null {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const length = distanceBetween(a, b);
  const cos = (b.x - a.x) / (length || 1);
  const sin = (b.y - a.y) / (length || 1);
  const x = from.x - a.x;
  const y = from.y - a.y;
  const along = sharesBetween(x * cos + y * sin, dx * cos + dy * sin, 0, length);
  const across = sharesBetween(y * cos - x * sin, dy * cos - dx * sin, -reach, reach);
  const both: Shares = [Math.max(along[0], across[0]), Math.min(along[1], across[1])];
  const beside = both[0] < both[1] ? both : NOWHERE;
  const atA = sharesInDisc(from, dx, dy, a, reach);
  const atB = sharesInDisc(from, dx, dy, b, reach);
  const first = Math.max(0, Math.min(beside[0], atA[0], atB[0]));
  const last = Math.min(1, Math.max(beside[1], atA[1], atB[1]));
  return first < last ? [first, last] : null;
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
