import { DRAWING_WIDTH, NUMBER_RADIUS, REPEAT_RADIUS } from '@/book/drawingMeasures';
import type { Silhouette, StructureRow } from '@/book/types';
import { boxesOverlap, boxHolds, type Box } from '@/geometry/box';
import { drawArrow } from './arrow';
import { toPoint } from './forms';
import { letterInside, letterOutside, type MeasureText } from './lettering';
import { outlineHolds, outlineOf, outlinePath } from './outline';
import type { Plan } from './plan';
import { centroidOf } from './polygon';
import { tapAreas } from './tapAreas';

/** A plan that cannot show its rows. */
export class PlanFault extends Error {
  constructor(
    message: string,
    readonly paragraph?: number,
  ) {
    super(message);
  }
}

const cornersOf = ({ left, top, right, bottom }: Box) =>
  [left, right].flatMap((x) => [top, bottom].map((y) => ({ x, y })));

/** Gives each row a piece whose area is in proportion to its weight, and letters it. */
export function drawSilhouette(plan: Plan, rows: StructureRow[], measure: MeasureText): Silhouette {
  if (plan.pieces.length !== rows.length)
    throw new PlanFault(`has ${plan.pieces.length} pieces for ${rows.length} paragraphs`);
  const stray = plan.arrows
    .flatMap(({ from, to }) => [from, to])
    .find((end) => typeof end === 'number' && end > rows.length);
  if (stray) throw new PlanFault(`has an arrow to paragraph ${stray}, which does not exist`);

  const frame = { left: 0, top: 0, right: DRAWING_WIDTH, bottom: plan.height };
  const drawn = plan.pieces.map((piece, index) => {
    const { weight, role, repeats } = rows[index]!;
    const outline = outlineOf(piece, weight * plan.unit);
    const radius = repeats ? REPEAT_RADIUS : NUMBER_RADIUS;
    const number = piece.number ? toPoint(piece.number) : centroidOf(outline.edge);
    const lettering = piece.label
      ? letterOutside(number, toPoint(piece.label), role, radius, measure)
      : letterInside(outline.edge, role, radius, measure);
    if (!lettering) throw new PlanFault(`“${role}” does not fit inside its piece`, index + 1);
    if (![...outline.edge, ...lettering.boxes.flatMap(cornersOf)].every((p) => boxHolds(frame, p)))
      throw new PlanFault('leaves the frame', index + 1);
    return { ...outline, ...lettering };
  });

  drawn.forEach(({ boxes }, index) => {
    const covers = (other: (typeof drawn)[number]) =>
      boxes.some((box) => other.boxes.some((otherBox) => boxesOverlap(box, otherBox))) ||
      boxes
        .slice(1)
        .flatMap(cornersOf)
        .some((p) => outlineHolds(other, p));
    const rival = drawn.findIndex((other, at) => at !== index && covers(other));
    if (rival >= 0) throw new PlanFault(`its label runs into paragraph ${rival + 1}`, index + 1);
  });

  const edges = drawn.map(({ edge }) => edge);
  const taps = tapAreas(drawn, frame);
  return {
    height: plan.height,
    caption: plan.caption,
    pieces: drawn.map(({ edge, hole, number, label, leader }, index) => ({
      path: outlinePath({ edge, hole }),
      number,
      label,
      leader,
      ...taps[index]!,
    })),
    joins: [...plan.scenery, ...plan.arrows.flatMap((arrow) => drawArrow(arrow, edges))],
    notes: plan.notes.map(({ text, color, at }) => ({ text, color, ...toPoint(at) })),
  };
}
