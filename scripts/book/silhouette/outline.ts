import { boxAround, type PagePoint } from '@/geometry/box';
import { loopHolds } from '@/geometry/segments';
import { FORMS, toPoint } from './forms';
import type { PiecePlan, Span } from './plan';
import { arcAround, areaOf, pointAround, softenedPath, type Polygon } from './polygon';

const CORNER_RADIUS = 3.5;

/** A ring has a hole; no other piece does. */
export interface Outline {
  edge: Polygon;
  hole?: Polygon;
}

function fixedLength(span: Span): number | undefined {
  if (typeof span === 'number' || span[0] === null || span[1] === null) return undefined;
  return span[1] - span[0];
}

function startOf(span: Span, length: number): number {
  if (typeof span === 'number') return span - length / 2;
  return span[0] === null ? span[1] - length : span[0];
}

function stretch(form: Polygon, xSpan: Span, ySpan: Span, area: number): Polygon {
  const { left, top, right, bottom } = boxAround(form);
  const growth = area / areaOf(form);
  const [width, height] = [fixedLength(xSpan), fixedLength(ySpan)];
  const freeScale = height ? (growth * (bottom - top)) / height : Math.sqrt(growth);
  const xScale = width ? width / (right - left) : freeScale;
  const yScale = growth / xScale;
  const x0 = startOf(xSpan, (right - left) * xScale);
  const y0 = startOf(ySpan, (bottom - top) * yScale);
  return form.map(({ x, y }) => ({ x: x0 + (x - left) * xScale, y: y0 + (y - top) * yScale }));
}

function sector(plan: Extract<PiecePlan, { form: 'sector' }>, area: number): Outline {
  const { inner, lead = 0 } = plan;
  const [from, to] = plan.angles;
  const centre = toPoint(plan.around);
  const outer = Math.sqrt(inner ** 2 + (area * 360) / (Math.PI * (to - from)));
  if (to - from === 360)
    return { edge: arcAround(centre, outer, 0, 355), hole: arcAround(centre, inner, 0, 355) };
  const tip = (angle: number) =>
    lead ? [pointAround(centre, (inner + outer) / 2, angle + lead)] : [];
  return {
    edge: [
      ...arcAround(centre, outer, from, to),
      ...tip(to),
      ...(inner ? arcAround(centre, inner, to, from) : [centre]),
      ...tip(from),
    ],
  };
}

/** The piece as planned, with its free edge moved until it covers `area`. */
export function outlineOf(plan: PiecePlan, area: number): Outline {
  if (plan.form === 'sector') return sector(plan, area);
  const form = typeof plan.form === 'string' ? FORMS[plan.form] : plan.form.map(toPoint);
  return { edge: stretch(form, plan.x, plan.y, area) };
}

export function outlineHolds({ edge, hole }: Outline, point: PagePoint): boolean {
  return loopHolds(edge, point) && !(hole && loopHolds(hole, point));
}

export function outlinePath({ edge, hole }: Outline): string {
  // A hole runs the other way round, which leaves it unfilled.
  const loops = hole ? [edge, [...hole].reverse()] : [edge];
  return loops.map((loop) => softenedPath(loop, CORNER_RADIUS)).join('');
}
