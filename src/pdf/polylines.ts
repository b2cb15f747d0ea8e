import { FINE_GRID, isCorner, type Centerline } from '@/ink/centerline';
import { GRID } from '@/ink/stroke';

/** A line of one width with round ends and corners, in the centerline's units. */
export interface Polyline {
  width: number;
  /** x and y pairs: at least two. */
  corners: number[];
}

/** How far a chord may stray from its curve, and a dropped point from its line: under 0.1 pt. */
const CHORD_TOLERANCE = 3;
const LINE_TOLERANCE = 6;
/** One point stands for a curve whose next step leaves the line of the last by no more than these. */
const GENTLE_TURN_SQUARED = (1.25 * FINE_GRID) ** 2;
const GENTLE_SWELL = FINE_GRID / 4;
/** How far radii may differ within one polyline: a dot of a 600 dpi printer, or less if fine. */
const RADIUS_STEP = FINE_GRID / 8;
const RADIUS_STEP_BY_WIDTH = FINE_GRID / 12;

/** Triples along the line's curve, whose radii differ from one to the next by `step` at most. */
function flatten(line: Centerline, step: number): number[] {
  // The bundle looks an import up at each use, which is too slow for a loop over samples.
  const turnsSharply = isCorner;
  const flat = line.slice(0, 3);
  let lastRadius = line[2]!;
  const lineTo = (x: number, y: number, radius: number) => {
    if (radius - lastRadius > step || lastRadius - radius > step) {
      const at = flat.length - 3;
      lineTo((flat[at]! + x) >> 1, (flat[at + 1]! + y) >> 1, (lastRadius + radius) >> 1);
      lineTo(x, y, radius);
    } else flat.push(x, y, (lastRadius = radius));
  };

  const last = line.length - 3;
  for (let at = 3; at < last; at += 3) {
    const x = line[at]!;
    const y = line[at + 1]!;
    const radius = line[at + 2]!;
    const inX = x - line[at - 3]!;
    const inY = y - line[at - 2]!;
    const outX = line[at + 3]! - x;
    const outY = line[at + 4]! - y;
    const cross = inX * outY - inY * outX;
    if (turnsSharply(inX * outX + inY * outY, cross)) {
      lineTo(x, y, radius);
      continue;
    }
    // The curve bulges from a chord by at most an eighth of `cross` over the shorter step.
    const inSquared = inX * inX + inY * inY;
    const outSquared = outX * outX + outY * outY;
    const lengthSquared = inSquared < outSquared ? inSquared : outSquared;
    const swell = line[at - 1]! - 2 * radius + line[at + 5]!;
    const isGentle = swell <= GENTLE_SWELL && swell >= -GENTLE_SWELL;
    if (isGentle && cross * cross <= GENTLE_TURN_SQUARED * lengthSquared) {
      // One point does, halfway from the curve to its control point.
      lineTo(x + ((outX - inX + 8) >> 4), y + ((outY - inY + 8) >> 4), radius + ((swell + 8) >> 4));
      continue;
    }
    const bulge = (Math.abs(cross) / Math.sqrt(lengthSquared) + Math.abs(swell)) / 8;
    const count = Math.ceil(Math.sqrt(bulge / CHORD_TOLERANCE));
    for (let index = 0.5; index < count; index++) {
      const back = (1 - index / count) ** 2 / 2;
      const on = (index / count) ** 2 / 2;
      lineTo(
        Math.round(x - inX * back + outX * on),
        Math.round(y - inY * back + outY * on),
        Math.round(radius + (line[at - 1]! - radius) * back + (line[at + 5]! - radius) * on),
      );
    }
  }
  lineTo(line[last]!, line[last + 1]!, line[last + 2]!);
  return flat;
}

/** The places from one triple to another, without those that a straight line passes close to. */
function cornersOf(flat: number[], first: number, last: number): number[] {
  let fromX = flat[first]!;
  let fromY = flat[first + 1]!;
  const corners = [fromX, fromY];
  for (let at = first + 3; at <= last;) {
    const aheadX = flat[at]! - fromX;
    const aheadY = flat[at + 1]! - fromY;
    let farthest = aheadX * aheadX + aheadY * aheadY;
    const slack = LINE_TOLERANCE * Math.sqrt(farthest);
    // Each place that is passed narrows the range of slopes left to the line.
    let highest = slack / farthest;
    let lowest = -highest;
    for (at += 3; at <= last; at += 3) {
      const x = flat[at]! - fromX;
      const y = flat[at + 1]! - fromY;
      const along = x * aheadX + y * aheadY;
      const across = y * aheadX - x * aheadY;
      if (along <= farthest || across < lowest * along || across > highest * along) break;
      farthest = along;
      lowest = Math.max(lowest, (across - slack) / along);
      highest = Math.min(highest, (across + slack) / along);
    }
    corners.push((fromX = flat[at - 3]!), (fromY = flat[at - 2]!));
  }
  return corners;
}

/**
 * The few stroked lines that look the same as a stroke of this width. Its filled outline would take
 * twice the points, since PDF has no quadratic curve and no line of changing width.
 */
export function polylinesOf(line: Centerline, width: number): Polyline[] {
  // Some readers draw nothing for a line of no length.
  if (line.length === 3) return [{ width: 2 * line[2]!, corners: [0, 0, FINE_GRID / GRID, 0] }];
  const step = Math.min(RADIUS_STEP, Math.ceil(width * RADIUS_STEP_BY_WIDTH));
  const flat = flatten(line, step);
  const polylines: Polyline[] = [];
  const end = flat.length - 3;
  for (let first = 0, last = 0; first < end; first = last) {
    let thinnest = flat[first + 2]!;
    let thickest = thinnest;
    for (; last < end; last += 3) {
      const radius = flat[last + 5]!;
      if (radius - thinnest > step || thickest - radius > step) break;
      if (radius < thinnest) thinnest = radius;
      else if (radius > thickest) thickest = radius;
    }
    polylines.push({ width: thinnest + thickest, corners: cornersOf(flat, first, last) });
  }
  return polylines;
}
