import { GRID, type Stroke } from './stroke';

/**
 * A stroke's samples at least a pixel apart, as x and y pairs in grid units. There are always two
 * different ones, so that a dot shows.
 */
export function roughLine({ points }: Stroke, density: number): number[] {
  const pixel = GRID / density;
  const last = points.length - 3;
  let x = points[0]!;
  let y = points[1]!;
  const line = [x, y];
  for (let at = 3; at < last; at += 3) {
    if (Math.abs(points[at]! - x) < pixel && Math.abs(points[at + 1]! - y) < pixel) continue;
    x = points[at]!;
    y = points[at + 1]!;
    line.push(x, y);
  }
  line.push(points[last] === x ? x + 1 : points[last]!, points[last + 1]!);
  return line;
}
