import type { Box, PagePoint } from '@/geometry/box';

/** Offsets into a list of triples. `end` is just past the last one. */
export interface Span {
  start: number;
  end: number;
}

/**
 * The parts of a line that may reach into a region, with two points to spare at each end. The line
 * is triples that begin with x and y, from `origin`, in `grid` units to a point.
 */
export function spansNear(
  triples: ArrayLike<number>,
  origin: PagePoint,
  grid: number,
  region: Box,
): Span[] {
  const left = Math.floor((region.left - origin.x) * grid);
  const right = Math.ceil((region.right - origin.x) * grid);
  const top = Math.floor((region.top - origin.y) * grid);
  const bottom = Math.ceil((region.bottom - origin.y) * grid);
  const { length } = triples;
  const spans: Span[] = [];
  let open: Span | undefined;
  // One bit for each side of the region that a point is beyond.
  let last = 0b1111;
  let lastTwo = 0b1111;
  for (let at = 0; at < length; at += 3) {
    const x = triples[at]!;
    const y = triples[at + 1]!;
    const beyond = (x < left ? 1 : x > right ? 2 : 0) | (y < top ? 4 : y > bottom ? 8 : 0);
    if ((beyond & lastTwo) === 0) {
      if (!open || open.end <= at - 9) spans.push((open = { start: Math.max(0, at - 9), end: 0 }));
      open.end = at + 6 < length ? at + 6 : length;
    }
    lastTwo = last & beyond;
    last = beyond;
  }
  return spans;
}
