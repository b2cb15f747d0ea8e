import { boxesOverlap } from '@/geometry/box';
import { distanceBetween } from '@/geometry/segments';
import { strokeThrough, type InkStyle } from '@/ink/stroke';
import { editOf } from '../edit';
import { paintMarks } from '../paintPage';
import { pageBox } from '../paper';
import { edgeFollower, type Ruler } from './ruler';
import type { ToolContext, ToolRun } from './toolRun';

/** Samples closer than this, in layout points, add only jitter. */
const FINEST_STEP = 0.7;

export function startPen(
  { page, start, screenUnit }: ToolContext,
  style: InkStyle,
  ruler: Ruler | null,
): ToolRun {
  const follow = edgeFollower(ruler, start, style.width, screenUnit);
  const path = [follow(start)];
  return {
    extend(point) {
      const next = follow(point);
      const last = path[path.length - 1]!;
      if (distanceBetween(last, next) >= FINEST_STEP * screenUnit) path.push(next);
      // A pen that presses without moving makes a heavier dot.
      else last.pressure = Math.max(last.pressure, next.pressure);
    },
    finish() {
      const stroke = strokeThrough(path, style, page.draft.takeStrokeId());
      if (boxesOverlap(stroke.bounds, pageBox(page.draft.sheetCount)))
        page.preview(editOf({ added: { strokes: [stroke] } }));
      return null;
    },
    overlay() {
      const stroke = strokeThrough(path, style, 0);
      return {
        bounds: stroke.bounds,
        paint: (painter, pageColor) =>
          paintMarks(painter, stroke.bounds, { strokes: [stroke], blocks: [] }, pageColor),
      };
    },
  };
}
