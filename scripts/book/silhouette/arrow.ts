import type { Join } from '@/book/types';
import type { PagePoint } from '@/geometry/box';
import { distanceBetween, loopHolds } from '@/geometry/segments';
import { toPoint } from './forms';
import type { ArrowPlan } from './plan';
import { centroidOf, closedPath, curvedPath, stepToward, type Polygon } from './polygon';

const CLEARANCE = 3;

/** Where a line from the middle of a piece toward `target` comes clear of it. */
function exitToward(edge: Polygon, target: PagePoint): PagePoint {
  const centre = centroidOf(edge);
  let distance = Math.floor(distanceBetween(centre, target));
  while (distance > 0 && !loopHolds(edge, stepToward(centre, target, distance))) distance--;
  return stepToward(centre, target, distance + 1 + CLEARANCE);
}

/** A shaft and its head. An end that names a paragraph follows that piece's edge. */
export function drawArrow({ from, to, via, ...stroke }: ArrowPlan, edges: Polygon[]): Join[] {
  type End = typeof from;
  const middleOf = (end: End) =>
    typeof end === 'number' ? centroidOf(edges[end - 1]!) : toPoint(end);
  const leave = (end: End, toward: PagePoint) =>
    typeof end === 'number' ? exitToward(edges[end - 1]!, toward) : toPoint(end);

  const bends = via.map(toPoint);
  const start = leave(from, bends[0] ?? middleOf(to));
  const approach = bends.at(-1) ?? start;
  const tip = leave(to, approach);
  const neck = stepToward(tip, approach, 5 + stroke.width * 1.5);
  const spread = { x: (tip.y - neck.y) * 0.6, y: (neck.x - tip.x) * 0.6 };
  const barbs = [1, -1].map((side) => ({
    x: neck.x + side * spread.x,
    y: neck.y + side * spread.y,
  }));
  return [
    { ...stroke, path: curvedPath([start, ...bends, neck]) },
    { ...stroke, path: closedPath([tip, ...barbs]), fill: stroke.color, width: 1, dashed: false },
  ];
}
