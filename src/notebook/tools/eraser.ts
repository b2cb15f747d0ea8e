import { boxAround, growBox, nearestIn, type PagePoint } from '@/geometry/box';
import { clipSegment, type Segment } from '@/geometry/segments';
import { cutStroke, sweepTouches } from '@/ink/erase';
import { differenceOf } from '../document/difference';
import { dashedLoop } from './dashedLoop';
import type { ToolContext, ToolRun } from './toolRun';

export const ERASER_MODES = ['stroke', 'part'] as const;
export type EraserMode = (typeof ERASER_MODES)[number];

/** In layout points. */
const RADII: Record<EraserMode, number> = { stroke: 6, part: 10 };

export function startEraser(
  { page, start, screenUnit, view }: ToolContext,
  mode: EraserMode,
): ToolRun {
  const radius = RADII[mode] * screenUnit;
  // Its rim stops at the edge, not its middle.
  const reach = growBox(view, -radius);
  let at: PagePoint = start;
  const extend = (point: PagePoint) => {
    const seen = clipSegment([at, point], view);
    at = point;
    if (!seen) return;
    const sweep: Segment = [nearestIn(reach, seen[0]), nearestIn(reach, seen[1])];
    const touched = page
      .marksIn(growBox(boxAround(sweep), radius))
      .strokes.filter((stroke) => sweepTouches(stroke, sweep, radius));
    const removed = { strokes: touched };
    if (mode === 'stroke') return page.preview(differenceOf({ removed }));
    const cuts = touched.map((stroke) => cutStroke(stroke, sweep, radius));
    const strokes = cuts.flatMap(({ pieces }) =>
      pieces.map((piece) => ({ ...piece, id: page.draft.takeStrokeId() })),
    );
    const changed = cuts.map((cut) => cut.changed);
    page.preview({ ...differenceOf({ removed, added: { strokes } }), changed });
  };
  extend(start);
  return {
    extend,
    finish: () => null,
    overlay: () =>
      dashedLoop(
        Array.from({ length: 24 }, (_, step) => ({
          x: at.x + radius * Math.cos((step * Math.PI) / 12),
          y: at.y + radius * Math.sin((step * Math.PI) / 12),
        })),
        screenUnit,
      ),
  };
}
