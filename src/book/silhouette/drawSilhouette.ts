import { boxAround, boxesOverlap, boxHolds, joinBoxes, type Box } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { loopHolds } from '@/geometry/segments';
import type { Silhouette, StructureRow } from '../types';
import { drawArrow } from './arrow';
import { toPoint } from './forms';
import { letterInside, letterOutside, type MeasureText } from './lettering';
import { DRAWING_WIDTH, NUMBER_RADIUS, REPEAT_RADIUS } from './measures';
import { outlineOf, outlinePath } from './outline';
import type { Plan } from './plan';
import { centroidOf } from './polygon';

/** 44 points, where the drawing is at its narrowest. */
const LEAST_TAP = 56;

/** A plan that cannot show its rows. */
export class PlanFault extends Error {
  constructor(
    message: string,
    readonly paragraph?: number,
  ) {
    super(message);
  }
}

function tapBoxAround(box: Box, frame: Box): Box {
  const width = Math.max(box.right - box.left, LEAST_TAP);
  const height = Math.max(box.bottom - box.top, LEAST_TAP);
  const left = clamp((box.left + box.right - width) / 2, 0, frame.right - width);
  const top = clamp((box.top + box.bottom - height) / 2, 0, frame.bottom - height);
  return { left, top, right: left + width, bottom: top + height };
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
        .some((p) => loopHolds(other.edge, p) && !(other.hole && loopHolds(other.hole, p)));
    const rival = drawn.findIndex((other, at) => at !== index && covers(other));
    if (rival >= 0) throw new PlanFault(`its label runs into paragraph ${rival + 1}`, index + 1);
  });

  const edges = drawn.map(({ edge }) => edge);
  return {
    height: plan.height,
    caption: plan.caption,
    pieces: drawn.map(({ edge, hole, number, label, leader, boxes }) => ({
      path: outlinePath({ edge, hole }),
      number,
      label,
      leader,
      // A ring's own box would cover everything inside it.
      tapBox: tapBoxAround(hole ? joinBoxes(boxes) : boxAround(edge), frame),
    })),
    joins: [...plan.scenery, ...plan.arrows.flatMap((arrow) => drawArrow(arrow, edges))],
    notes: plan.notes.map(({ text, color, at }) => ({ text, color, ...toPoint(at) })),
  };
}
