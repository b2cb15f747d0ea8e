import { nearestIn } from '@/geometry/box';
import { insertSpace } from '../document/commands';
import { ROW_HEIGHT, SHEET_WIDTH, snapToRow } from '../paper';
import { dashedBox } from './dashedLoop';
import type { ToolContext, ToolRun } from './toolRun';

/** Drags everything below the nearest line down by whole rows, or back up over empty ones. */
export function startSpace(
  { page, start, screenUnit }: ToolContext,
  newBlockId: () => string,
): ToolRun {
  const line = Math.max(0, snapToRow(start.y));
  let distance = 0;
  return {
    scrollsAtEdges: true,
    extend(pointer, view) {
      const wanted = snapToRow(nearestIn(view, pointer).y - start.y);
      if (wanted === distance) return;
      distance = wanted;
      page.previewCommand(insertSpace(line, distance, newBlockId));
    },
    finish: () => null,
    overlay() {
      const [top, bottom] = [line + Math.min(0, distance), line + Math.max(0, distance)];
      return dashedBox(
        { left: -ROW_HEIGHT, top, right: SHEET_WIDTH + ROW_HEIGHT, bottom },
        screenUnit,
      );
    },
  };
}
