import { joinBoxes, type Box, type PagePoint } from '@/geometry/box';
import { moveStroke } from '@/ink/stroke';
import type { Draft } from '../document/draft';
import type { Marks } from '../document/marks';
import { ROW_HEIGHT } from '../paper';
import { allowedShift, writtenBounds } from '../tools/selection';

/** Into the middle of the view, or from its top if they are taller, and sideways only if need be. */
export function shiftIntoView(marks: Marks, view: Box): PagePoint {
  const { left, top, right, bottom } = joinBoxes(writtenBounds(marks));
  const spare = Math.max(2 * ROW_HEIGHT, view.bottom - view.top - (bottom - top));
  const showsAcross = left < view.right && right > view.left;
  return {
    x: showsAcross ? 0 : (view.left + view.right - left - right) / 2,
    y: Math.floor((view.top + spare / 2 - top) / ROW_HEIGHT) * ROW_HEIGHT,
  };
}

/** To the first row that is clear of them. */
export function shiftBelowThemselves(marks: Marks): PagePoint {
  const { top, bottom } = joinBoxes(writtenBounds(marks));
  return { x: 0, y: Math.ceil((bottom - top) / ROW_HEIGHT) * ROW_HEIGHT };
}

/** New marks for `draft` that look like these, which may come from another document. */
export function copiesOf(
  marks: Marks,
  wanted: PagePoint,
  draft: Draft,
  newBlockId: () => string,
): Marks {
  const by = allowedShift(marks)(wanted);
  return {
    strokes: marks.strokes.map((stroke) => {
      const id = draft.takeStrokeId();
      return { ...moveStroke(stroke, by), id, order: id };
    }),
    blocks: marks.blocks.map((block) => ({
      ...block,
      id: newBlockId(),
      x: block.x + by.x,
      y: block.y + by.y,
      continues: undefined,
    })),
  };
}
