import { boxAround, boxHolds, nearestIn, type PagePoint } from '@/geometry/box';
import { distanceBetween, loopHolds } from '@/geometry/segments';
import { pathOf } from '@/ink/stroke';
import { isBlank, type TextBlock } from '../document/marks';
import { ENDLESS_PAGE, ROW_HEIGHT } from '../paper';
import { layOutText } from '../text/layout';
import { dashedLoop } from './dashedLoop';
import type { ToolContext, ToolRun } from './toolRun';

/** In layout points. A coarser loop is quicker to test against. */
const LOOP_STEP = 4;

const isOnPaper = (point: PagePoint) => boxHolds(ENDLESS_PAGE, point);

function middlesOfRuns(block: TextBlock): PagePoint[] {
  return layOutText(block).flatMap((line, row) =>
    line.map((run) => ({
      x: block.x + run.x + run.width / 2,
      y: block.y + (row + 0.5) * ROW_HEIGHT,
    })),
  );
}

/** Selects each stroke and text block that lies mostly inside the loop. */
export function startLasso({ page, start, screenUnit }: ToolContext): ToolRun {
  const loop: PagePoint[] = [start];
  return {
    scrollsAtEdges: true,
    extend(pointer, view) {
      const point = nearestIn(view, pointer);
      if (distanceBetween(loop[loop.length - 1]!, point) >= LOOP_STEP * screenUnit)
        loop.push(point);
    },
    finish() {
      const region = boxAround(loop);
      const mostlyInside = (points: readonly PagePoint[]) =>
        points.filter((point) => boxHolds(region, point) && loopHolds(loop, point)).length >
        points.length / 2;
      const { strokes, blocks } = page.marksIn(region);
      const caught = {
        strokes: strokes.filter((stroke) => mostlyInside(pathOf(stroke).filter(isOnPaper))),
        blocks: blocks.filter((block) => mostlyInside(middlesOfRuns(block))),
      };
      return isBlank(caught) ? null : caught;
    },
    overlay: () => dashedLoop(loop, screenUnit),
  };
}
