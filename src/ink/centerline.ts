import { FULL_PRESSURE, GRID, type Stroke } from './stroke';

/**
 * The shape of a stroke, which the screen and the PDF both draw: triples of x, y and radius, from
 * the stroke's own origin. The line goes through the ends and the corners. Every other triple is
 * the control point of a quadratic curve between the midpoints on either side of it.
 */
export type Centerline = number[];

/** Units to a point. They are whole, since fractions are slow where there is no JIT. */
export const FINE_GRID = 64;
const FINER = FINE_GRID / GRID;

/** The share of its width that a pen's line gains at full pressure, and loses at none. */
const SWELL = 0.45;
/** A thinner line breaks up on screen and in print. */
const SMALLEST_RADIUS = Math.ceil(0.2 * FINE_GRID);
/** A sharp turn whose curve would pass further than this from its sample is a corner. */
const WIDEST_MISS = 2 * FINE_GRID;
const MOST_HALVINGS = 3;

/** A turn of more than 63°, given the dot and cross products of the steps into and out of it. */
export const isCorner = (dot: number, cross: number) => 2 * dot <= (cross < 0 ? -cross : cross);

type Triple = [x: number, y: number, radius: number];

const mix = (a: Triple, ofA: number, b: Triple, ofB: number): Triple => [
  a[0] * ofA + b[0] * ofB,
  a[1] * ofA + b[1] * ofB,
  a[2] * ofA + b[2] * ofB,
];

/** Halves a curve until no part turns by more than 45°, so that its two edges stay parallel. */
function addBend(line: Centerline, at: Triple, into: Triple, out: Triple, halvings: number): void {
  const dot = into[0] * out[0] + into[1] * out[1];
  if (halvings < MOST_HALVINGS && dot < Math.abs(into[0] * out[1] - into[1] * out[0])) {
    const between = mix(into, 1 / 4, out, 1 / 4);
    addBend(line, mix(at, 1, into, -1 / 4), mix(into, 1 / 2, out, 0), between, halvings + 1);
    addBend(line, mix(at, 1, out, 1 / 4), between, mix(into, 0, out, 1 / 2), halvings + 1);
  } else {
    const x = Math.round(at[0]);
    const y = Math.round(at[1]);
    if (x !== line[line.length - 3] || y !== line[line.length - 2])
      line.push(x, y, Math.round(at[2]));
  }
}

function addSharpTurn(line: Centerline, at: Triple, into: Triple, out: Triple): void {
  const dot = into[0] * out[0] + into[1] * out[1];
  const miss = Math.hypot(out[0] - into[0], out[1] - into[1]) / 8;
  if (dot < 0 || (miss > WIDEST_MISS && isCorner(dot, into[0] * out[1] - into[1] * out[0])))
    line.push(at[0], at[1], at[2]);
  else addBend(line, at, into, out, 0);
}

const radiusTables = new Map<string, number[]>();

/** The radius at each pressure. */
function radiiOf({ nib, width }: Stroke): number[] {
  let radii = radiusTables.get(nib + width);
  if (!radii) {
    radii = Array.from({ length: FULL_PRESSURE + 1 }, (_, pressure) => {
      const share = 0.5 + (nib === 'pen' ? SWELL * (pressure / FULL_PRESSURE - 0.5) : 0);
      return Math.max(SMALLEST_RADIUS, Math.round(width * FINE_GRID * share));
    });
    radiusTables.set(nib + width, radii);
  }
  return radii;
}

/** No two neighbors in it are in the same place. */
export function centerlineOf(stroke: Stroke): Centerline {
  const { points } = stroke;
  const radii = radiiOf(stroke);
  // Some pens report more than full pressure.
  const widest = radii[FULL_PRESSURE]!;
  const line: Centerline = [];
  let x = points[0]! * FINER;
  let y = points[1]! * FINER;
  let radius = radii[points[2]!] ?? widest;
  let inX = 0;
  let inY = 0;
  let inRadius = 0;
  for (let at = 3, { length } = points; at < length; at += 3) {
    const outX = points[at]! * FINER - x;
    const outY = points[at + 1]! * FINER - y;
    const step = (outX < 0 ? -outX : outX) + (outY < 0 ? -outY : outY);
    if (step === 0) continue;
    // Pressure jumps as a pen lands and lifts, and flickers on some. The width follows gradually.
    const steepest = (step + 7) >> 3;
    const wanted = (radii[points[at + 2]!] ?? widest) - radius;
    const outRadius = wanted > steepest ? steepest : wanted < -steepest ? -steepest : wanted;
    const dot = inX * outX + inY * outY;
    const cross = inX * outY - inY * outX;
    if (dot >= cross && dot + cross >= 0) line.push(x, y, radius);
    else addSharpTurn(line, [x, y, radius], [inX, inY, inRadius], [outX, outY, outRadius]);
    x += inX = outX;
    y += inY = outY;
    radius += inRadius = outRadius;
  }
  line.push(x, y, radius);
  return line;
}
