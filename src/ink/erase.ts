import { distanceBetween, distanceToSegment, segmentGap, type Segment } from '@/geometry/segments';
import { pathOf, type InkPoint, type Stroke } from './stroke';

/** Cuts fall a little outside the eraser, so that rounding to the grid leaves nothing under it. */
const CLEARANCE = 0.15;
const SHORTEST_PIECE = 0.5;
const SEARCH_STEPS = 32;

const reachOf = (stroke: Stroke, radius: number) => radius + stroke.width / 2;

/** Whether an eraser of this radius, drawn along `sweep`, touches the stroke. */
export function sweepTouches(stroke: Stroke, sweep: Segment, radius: number): boolean {
  const reach = reachOf(stroke, radius);
  return pathOf(stroke).some(
    (point, index, path) => segmentGap([path[index - 1] ?? point, point], sweep) < reach,
  );
}

function between(from: InkPoint, to: InkPoint, share: number): InkPoint {
  const mix = (a: number, b: number) => a + (b - a) * share;
  return { x: mix(from.x, to.x), y: mix(from.y, to.y), pressure: mix(from.pressure, to.pressure) };
}

/** Where a segment enters and leaves the swept area. That is convex, so it does each only once. */
function crossing(
  from: InkPoint,
  to: InkPoint,
  sweep: Segment,
  reach: number,
): [InkPoint, InkPoint] {
  const gapAt = (share: number) => distanceToSegment(between(from, to, share), sweep);
  let [low, high] = [0, 1];
  for (let step = 0; step < SEARCH_STEPS; step++) {
    const third = (high - low) / 3;
    if (gapAt(low + third) < gapAt(high - third)) high -= third;
    else low += third;
  }
  const edgeTowards = (end: number) => {
    let [inside, outside] = [low, end];
    for (let step = 0; step < SEARCH_STEPS; step++) {
      const middle = (inside + outside) / 2;
      if (gapAt(middle) < reach) inside = middle;
      else outside = middle;
    }
    return between(from, to, outside);
  };
  return [edgeTowards(0), edgeTowards(1)];
}

/** The paths that are left of a stroke after the eraser has passed along `sweep`. */
export function piecesLeft(stroke: Stroke, sweep: Segment, radius: number): InkPoint[][] {
  const reach = reachOf(stroke, radius) + CLEARANCE;
  const path = pathOf(stroke);
  const pieces = [[path[0]!]];
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    if (segmentGap([from, to], sweep) < reach) {
      const [entry, exit] = crossing(from, to, sweep, reach);
      pieces[pieces.length - 1]!.push(entry);
      pieces.push([exit]);
    }
    pieces[pieces.length - 1]!.push(to);
  }
  return pieces.filter((piece) =>
    piece.some((point) => distanceBetween(point, piece[0]!) >= SHORTEST_PIECE),
  );
}
