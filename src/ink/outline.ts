import { getStroke } from 'perfect-freehand';
import { FULL_PRESSURE, GRID, type Stroke } from './stroke';

/**
 * A stroke's edge, as x and y pairs in points from the stroke's own origin. The edge is the closed
 * curve through the midpoints of neighbouring pairs, filled by the non-zero rule.
 */
export type Outline = Float32Array;

// Keyed by the points, which a moved stroke shares with its original.
const outlines = new WeakMap<Int32Array, Outline>();

type Sample = [x: number, y: number, pressure: number];

const gapBetween = (a: Sample, b: Sample) => Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

/** A turn of more than a right angle. Gentler ones are left to be smoothed into a curve. */
function isCorner(before: Sample | undefined, at: Sample, after: Sample | undefined): boolean {
  if (!before || !after) return false;
  const onward =
    (at[0] - before[0]) * (after[0] - at[0]) + (at[1] - before[1]) * (after[1] - at[1]);
  return onward < 0;
}

/**
 * Adds a sample close to either side of each corner. Without them perfect-freehand twists the edge
 * between the far-apart corners of a quick zigzag, and the line thins to nothing.
 */
function withCornersBraced(samples: readonly Sample[], size: number): Sample[] {
  const braced: Sample[] = [];
  samples.forEach((sample, index) => {
    const before = samples[index - 1];
    const after = samples[index + 1];
    if (!isCorner(before, sample, after)) return braced.push(sample);
    const towards = (other: Sample) => {
      const share = Math.min(1 / 3, size / 2 / gapBetween(sample, other));
      return sample.map((value, axis) => value + (other[axis]! - value) * share) as Sample;
    };
    return braced.push(towards(before!), sample, towards(after!));
  });
  return braced;
}

function traceOutline({ points, width, nib }: Stroke): Outline {
  // Grid units, because perfect-freehand's fixed tolerances mangle stroke ends in points.
  const samples: Sample[] = [];
  for (let at = 0; at < points.length; at += 3) {
    samples.push([points[at]!, points[at + 1]!, points[at + 2]! / FULL_PRESSURE]);
  }
  // Given only two samples it drops their pressure.
  if (samples.length === 2) samples.push(samples[1]!);
  const size = width * GRID;
  const edge = getStroke(withCornersBraced(samples, size), {
    size,
    thinning: nib === 'pen' ? 0.45 : 0,
    smoothing: 0.3,
    streamline: 0,
    simulatePressure: false,
    last: true,
  });
  const outline = new Float32Array(edge.length * 2);
  edge.forEach(([x, y], index) => {
    outline[index * 2] = x / GRID;
    outline[index * 2 + 1] = y / GRID;
  });
  return outline;
}

export function outlineOf(stroke: Stroke): Outline {
  let outline = outlines.get(stroke.points);
  if (!outline) outlines.set(stroke.points, (outline = traceOutline(stroke)));
  return outline;
}

export interface CurvePath {
  moveTo(x: number, y: number): unknown;
  quadTo(controlX: number, controlY: number, x: number, y: number): unknown;
}

export function followOutline(outline: Outline, path: CurvePath): void {
  const { length } = outline;
  path.moveTo((outline[length - 2]! + outline[0]!) / 2, (outline[length - 1]! + outline[1]!) / 2);
  for (let at = 0; at < length; at += 2) {
    const next = (at + 2) % length;
    const x = outline[at]!;
    const y = outline[at + 1]!;
    path.quadTo(x, y, (x + outline[next]!) / 2, (y + outline[next + 1]!) / 2);
  }
}
