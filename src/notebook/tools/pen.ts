import { boxHolds, commonBox, joinBoxes } from '@/geometry/box';
import { clipSegment, distanceBetween } from '@/geometry/segments';
import { strokeThrough, type InkStyle } from '@/ink/stroke';
import { differenceOf } from '../document/difference';
import { paintMarks } from '../paintPage';
import { ENDLESS_PAGE, SHEET_HEIGHT } from '../paper';
import { edgeFollower, type Ruler } from './ruler';
import type { ToolContext, ToolRun } from './toolRun';
import { Trail } from './trail';

/** Samples closer than this, in layout points, add only jitter. */
const FINEST_STEP = 0.7;

export function startPen(
  { page, start, screenUnit, view }: ToolContext,
  style: InkStyle,
  ruler: Ruler | null,
): ToolRun {
  const follow = edgeFollower(ruler, start, style.width, screenUnit);
  const paper = commonBox(view, ENDLESS_PAGE);
  let last = follow(start);
  /** One for each time that the pen comes onto the paper in view. */
  const paths = boxHolds(paper, last) ? [[last]] : [];
  const trail = new Trail(style, page.draft.sheetCount * SHEET_HEIGHT);
  return {
    extend(point) {
      const next = follow(point);
      if (distanceBetween(last, next) < FINEST_STEP * screenUnit) {
        // A pen that presses without moving makes a heavier dot.
        last.pressure = Math.max(last.pressure, next.pressure);
        return;
      }
      const drawn = clipSegment([last, next], paper);
      if (drawn) {
        if (!boxHolds(paper, last)) paths.push([{ ...last, ...drawn[0] }]);
        paths.at(-1)!.push(boxHolds(paper, next) ? next : { ...next, ...drawn[1] });
      }
      last = next;
    },
    finish() {
      const strokes = paths.map((path) => strokeThrough(path, style, page.draft.takeStrokeId()));
      page.preview(differenceOf({ added: { strokes } }));
      return null;
    },
    overlay() {
      if (paths.length === 0) return null;
      const strokes = paths.map((path) => trail.restOf(path));
      const bounds = joinBoxes(strokes.map((stroke) => stroke.bounds));
      return {
        bounds,
        trail: trail.parts,
        paint: (painter, pageColor) =>
          paintMarks(painter, bounds, { strokes, blocks: [] }, pageColor),
      };
    },
  };
}
