import { boxAround, growBox, joinBoxes, type Box } from '@/geometry/box';
import { sharesNear, type Segment } from '@/geometry/segments';
import { spansNear } from './spansNear';
import { GRID, withBounds, type Stroke } from './stroke';

/** Cuts fall a little outside the eraser, so that rounding to the grid leaves nothing under it. */
const CLEARANCE = 0.15;
const SHORTEST_PIECE = 0.5;

/** Part of a stroke, counted in samples: 2.5 is halfway from the third to the fourth. */
type Stretch = [from: number, to: number];

function stretchesWithin(stroke: Stroke, sweep: Segment, reach: number): Stretch[] {
  const { x, y, points } = stroke;
  const pointAt = (at: number) => ({ x: x + points[at]! / GRID, y: y + points[at + 1]! / GRID });
  if (points.length === 3) return sharesNear([stroke, stroke], sweep, reach) ? [[0, 0]] : [];
  const stretches: Stretch[] = [];
  let open: Stretch | undefined;
  for (const { start, end } of spansNear(points, stroke, GRID, growBox(boxAround(sweep), reach))) {
    for (let at = start, from = pointAt(at); at + 3 < end; at += 3) {
      const shares = sharesNear([from, (from = pointAt(at + 3))], sweep, reach);
      if (!shares) continue;
      if (open?.[1] === at / 3 + shares[0]) open[1] = at / 3 + shares[1];
      else stretches.push((open = [at / 3 + shares[0], at / 3 + shares[1]]));
    }
  }
  return stretches;
}

/** It has the id of the whole. */
function partOf(stroke: Stroke, [from, to]: Stretch): Stroke {
  const whole = stroke.points;
  const points = whole.slice(Math.floor(from) * 3, Math.ceil(to) * 3 + 3);
  const valueAt = (place: number, field: number) => {
    const before = whole[Math.floor(place) * 3 + field]!;
    return Math.round(before + (whole[Math.ceil(place) * 3 + field]! - before) * (place % 1));
  };
  for (let field = 0; field < 3; field++) {
    points[field] = valueAt(from, field);
    points[points.length - 3 + field] = valueAt(to, field);
  }
  const x = points[0]!;
  const y = points[1]!;
  for (let at = 0; at < points.length; at += 3) {
    points[at]! -= x;
    points[at + 1]! -= y;
  }
  return withBounds({ ...stroke, x: stroke.x + x / GRID, y: stroke.y + y / GRID, points });
}

const isSpeck = ({ bounds: { left, top, right, bottom }, width }: Stroke) =>
  Math.hypot(right - left - 2 * width, bottom - top - 2 * width) < SHORTEST_PIECE;

/** Whether an eraser of this radius, drawn along `sweep`, touches the stroke. */
export const sweepTouches = (stroke: Stroke, sweep: Segment, radius: number) =>
  stretchesWithin(stroke, sweep, radius + stroke.width / 2).length > 0;

/**
 * What is left of a stroke after the eraser has passed along `sweep`. Outside `changed`, the pieces
 * look as the whole did.
 */
export function cutStroke(
  stroke: Stroke,
  sweep: Segment,
  radius: number,
): { pieces: Stroke[]; changed: Box } {
  const gaps = stretchesWithin(stroke, sweep, radius + stroke.width / 2 + CLEARANCE);
  const last = stroke.points.length / 3 - 1;
  const ends = [...gaps.map(([from]) => from), last];
  const pieces = ends.map((to, index) => partOf(stroke, [gaps[index - 1]?.[1] ?? 0, to]));
  // The curve around a sample depends on the one to either side.
  const around = ([from, to]: Stretch) =>
    partOf(stroke, [Math.max(0, Math.floor(from) - 1), Math.min(last, Math.ceil(to) + 1)]).bounds;
  return {
    pieces: pieces.filter((piece) => !isSpeck(piece)),
    changed: joinBoxes(gaps.map(around)),
  };
}
