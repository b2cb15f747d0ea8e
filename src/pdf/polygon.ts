import { followOutline, type Outline } from '@/ink/outline';

/** In points: less than one dot of a 600 dpi printer. */
const TOLERANCE = 0.1;
/** Small marks are held closer, so that a full stop stays round. */
const TOLERANCE_BY_LENGTH = 1 / 150;

/** x and y pairs along the outline's curve, so close that chords stay within the tolerance. */
function flatten(outline: Outline): number[] {
  const flat: number[] = [];
  followOutline(outline, {
    moveTo: (x, y) => flat.push(x, y),
    quadTo(controlX, controlY, x, y) {
      const startX = flat[flat.length - 2]!;
      const startY = flat[flat.length - 1]!;
      const bendX = startX - 2 * controlX + x;
      const bendY = startY - 2 * controlY + y;
      const steps = Math.ceil(Math.sqrt((Math.abs(bendX) + Math.abs(bendY)) / (2 * TOLERANCE)));
      for (let step = 1; step < steps; step++) {
        const t = step / steps;
        flat.push(
          startX + t * (2 * (controlX - startX) + t * bendX),
          startY + t * (2 * (controlY - startY) + t * bendY),
        );
      }
      flat.push(x, y);
    },
  });
  return flat;
}

/**
 * The farthest pair that a straight line from the pair at `from` can reach while passing near all
 * those between. Each pair narrows the range of slopes left to the line.
 */
function reachFrom(flat: number[], from: number, tolerance: number): number {
  let aheadX = 0;
  let aheadY = 0;
  let farthest = 0;
  let lowest = -Infinity;
  let highest = Infinity;
  let at = from + 2;
  for (; at < flat.length; at += 2) {
    const x = flat[at]! - flat[from]!;
    const y = flat[at + 1]! - flat[from + 1]!;
    if (farthest === 0) {
      const distance = Math.sqrt(x * x + y * y);
      if (distance <= tolerance) continue;
      aheadX = x / distance;
      aheadY = y / distance;
    }
    const along = x * aheadX + y * aheadY;
    const across = y * aheadX - x * aheadY;
    if (along < farthest || across < lowest * along || across > highest * along) break;
    farthest = along;
    lowest = Math.max(lowest, (across - tolerance) / along);
    highest = Math.min(highest, (across + tolerance) / along);
  }
  return at - 2;
}

/**
 * The few corners that look the same as an outline, as x and y pairs. PDF has no quadratic curve,
 * and its cubic one takes six numbers.
 */
export function polygonOf(outline: Outline): number[] {
  const flat = flatten(outline);
  let length = 0;
  for (let at = 2; at < flat.length; at++) length += Math.abs(flat[at]! - flat[at - 2]!);
  const tolerance = Math.min(TOLERANCE, length * TOLERANCE_BY_LENGTH);
  const corners: number[] = [];
  for (let at = 0; at < flat.length - 2; at = reachFrom(flat, at, tolerance)) {
    corners.push(flat[at]!, flat[at + 1]!);
  }
  return corners;
}
