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
/** For each triple of a centerline: six pairs on either side. */
const MOST_NUMBERS = 24;

// The bundle looks an import up at each use, which is too slow for a loop over samples.
const [UNIT, turnsSharply] = [1 / FINE_GRID, isCorner];

/** Every outline is traced here and copied out, since Hermes is slow to convert a plain array. */
let edge = new Float32Array();
let size = 0;

/** In the centerline's units. */
function addPair(x: number, y: number): void {
  edge[size] = x * UNIT;
  edge[size + 1] = y * UNIT;
  size += 2;
}

/** Goes clockwise around a center, from `angle` on by `turn`. */
function addArc(x: number, y: number, radius: number, angle: number, turn: number): void {
  const steps = Math.ceil(turn / ARC_STEP);
  const reach = radius / Math.cos(turn / steps / 2);
  addPair(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  for (let step = 0.5; step < steps; step++) {
    const toward = angle + (turn * step) / steps;
    addPair(x + reach * Math.cos(toward), y + reach * Math.sin(toward));
  }
  addPair(x + radius * Math.cos(angle + turn), y + radius * Math.sin(angle + turn));
}

/** A doubled pair keeps the curve from cutting the corner. */
function addCorner(x: number, y: number): void {
  addPair(x, y);
  addPair(x, y);
}

/** The inside of a corner, by way of its center. */
function addPivot(x: number, y: number, radius: number, angle: number, turn: number): void {
  addCorner(x + radius * Math.cos(angle), y + radius * Math.sin(angle));
  addPair(x, y);
  addCorner(x + radius * Math.cos(angle + turn), y + radius * Math.sin(angle + turn));
}

/**
 * Walks to the end of a line and back, keeping to its left. Every part winds the same way, so ink
 * that crosses itself leaves no hole.
 */
function trace(line: Centerline): Outline {
  const room = (line.length / 3) * MOST_NUMBERS;
  if (edge.length < room) edge = new Float32Array(room);
  size = 0;
  const last = line.length - 3;
  if (last === 0) {
    addArc(line[0]!, line[1]!, line[2]!, 0, 2 * Math.PI);
    return edge.slice(0, size);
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
    if (folds || turnsSharply(dot, cross)) {
      const from = Math.atan2(-inX, inY);
      const turn = cross === 0 ? Math.PI : Math.atan2(cross, dot);
      const add = turn > 0 ? addArc : addPivot;
      add(x, y, radius, from, turn);
    } else {
      addPair(
        x + (inY * outLength + outY * inLength) * miter,
        y - (inX * outLength + outX * inLength) * miter,
      );
    }
    inX = outX;
    inY = outY;
    inLength = outLength;
  } while (at > 0);
  return edge.slice(0, size);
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
