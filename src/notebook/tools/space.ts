import { nearestIn } from '@/geometry/box';
import { insertSpace, possibleSpace } from '../document/commands';
import { ENDLESS_PAGE, snapToRow } from '../paper';
import { dashedBox } from './dashedLoop';
import type { ToolContext, ToolRun } from './toolRun';

/** Drags everything below the nearest line down by whole rows, or back up over empty ones. */
export function startSpace(
  { page, start, screenUnit }: ToolContext,
  newBlockId: () => string,
): ToolRun {
  const line = Math.max(0, snapToRow(start.y));
  let distance = 0;
  const guide = dashedBox({ ...ENDLESS_PAGE, top: line, bottom: line }, screenUnit);
  return {
    scrollsAtEdges: true,
    extend(pointer, view) {
      const wanted = snapToRow(nearestIn(view, pointer).y - start.y);
      const slide = {
        line: line + distance,
        distance: possibleSpace(page.draft, line, wanted) - distance,
      };
      if (slide.distance === 0) return;
      distance += slide.distance;
      page.previewCommand(insertSpace(line, distance, newBlockId), slide);
    },
    finish: () => null,
    overlay: () => ({ ...guide, shift: { x: 0, y: distance } }),
  };
}
