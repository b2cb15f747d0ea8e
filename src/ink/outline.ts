import { growBox, type Box } from '@/geometry/box';
import { centerlineOf, FINE_GRID, isCorner, type Centerline } from './centerline';
import { spansNear } from './spansNear';
import type { Stroke } from './stroke';

/**
 * A stroke's edge, as x and y pairs in points from the stroke's own origin. The edge is the closed
 * curve through the midpoints of neighboring pairs, filled by the non-zero rule.
 */
export type Outline = Float32Array;

/** The most that one quadratic curve turns in a round end or corner. */
const ARC_STEP = Math.PI / 4;
/** A stroke with more samples than this is traced only where it is being painted. */
const LONG_STROKE = 128;

/** Goes clockwise around a center, from `angle` on by `turn`. */
function addArc(edge: number[], x: number, y: number, radius: number, angle: number, turn: number) {
  const steps = Math.ceil(turn / ARC_STEP);
  const reach = radius / Math.cos(turn / steps / 2);
  edge.push(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  for (let step = 0.5; step < steps; step++) {
    const toward = angle + (turn * step) / steps;
    edge.push(x + reach * Math.cos(toward), y + reach * Math.sin(toward));
  }
  edge.push(x + radius * Math.cos(angle + turn), y + radius * Math.sin(angle + turn));
}

/**
 * Walks to the end of a line and back, keeping to its left. Every part winds the same way, so ink
 * that crosses itself leaves no hole.
 */
function trace(line: Centerline): Outline {
  const edge: number[] = [];
  const last = line.length - 3;
  if (last === 0) {
    addArc(edge, line[0]! / FINE_GRID, line[1]! / FINE_GRID, line[2]! / FINE_GRID, 0, 2 * Math.PI);
    return new Float32Array(edge);
  }
  let inLength = Math.hypot(line[0]! - line[3]!, line[1]! - line[4]!);
  let inX = line[0]! - line[3]!;
  let inY = line[1]! - line[4]!;
  let at = 0;
  let onward = 3;
  do {
    if (at === last) onward = -3;
    const x = line[at]!;
    const y = line[at + 1]!;
    const radius = line[at + 2]!;
    at += onward;
    const outX = line[at]! - x;
    const outY = line[at + 1]! - y;
    const outLength = Math.sqrt(outX * outX + outY * outY);
    const dot = inX * outX + inY * outY;
    const cross = inX * outY - inY * outX;
    const miter = radius / (inLength * outLength + dot);
    // Inside a turn that is tighter than the nib, the edge would run backward.
    const folds = cross < 0 && -2 * cross * miter > (inLength < outLength ? inLength : outLength);
    if (folds || isCorner(dot, cross)) {
      const from = Math.atan2(-inX, inY);
      const turn = cross === 0 ? Math.PI : Math.atan2(cross, dot);
      const add = turn > 0 ? addArc : addPivot;
      add(edge, x / FINE_GRID, y / FINE_GRID, radius / FINE_GRID, from, turn);
    } else {
      edge.push(
        (x + (inY * outLength + outY * inLength) * miter) / FINE_GRID,
        (y - (inX * outLength + outX * inLength) * miter) / FINE_GRID,
      );
    }
    inX = outX;
    inY = outY;
    inLength = outLength;
  } while (at > 0);
  return new Float32Array(edge);
}

/** The inside of a corner, by way of its center. A doubled pair keeps the curve from cutting it. */
function addPivot(
  edge: number[],
  x: number,
  y: number,
  radius: number,
  angle: number,
  turn: number,
) {
  const fromX = x + radius * Math.cos(angle);
  const fromY = y + radius * Math.sin(angle);
  const toX = x + radius * Math.cos(angle + turn);
  const toY = y + radius * Math.sin(angle + turn);
  edge.push(fromX, fromY, fromX, fromY, x, y, toX, toY, toX, toY);
}

/** Keyed by the points, which a moved stroke shares with its original. */
function cached<Shape>(make: (stroke: Stroke) => Shape): (stroke: Stroke) => Shape {
  const shapes = new WeakMap<Int32Array, Shape>();
  return (stroke) => {
    let shape = shapes.get(stroke.points);
    if (!shape) shapes.set(stroke.points, (shape = make(stroke)));
    return shape;
  };
}

export const outlineOf = cached((stroke) => trace(centerlineOf(stroke)));
const longCenterlineOf = cached(centerlineOf);

/** What to fill to show a stroke inside a region. Outside it, parts may be missing. */
export function outlinesIn(stroke: Stroke, region: Box): Outline[] {
  if (stroke.points.length <= 3 * LONG_STROKE) return [outlineOf(stroke)];
  const line = longCenterlineOf(stroke);
  return spansNear(line, stroke, FINE_GRID, growBox(region, stroke.width)).map(({ start, end }) =>
    trace(line.slice(start, end)),
  );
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
