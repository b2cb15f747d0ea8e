import type { PagePoint } from '@/geometry/box';
import type { InkPoint } from '@/ink/stroke';

/** A stroke that starts within this many layout points of the ruler follows its edge. */
const PULL = 28;

/** The ruler as it lies on the page. `angle` is in radians, clockwise. */
export interface Ruler {
  centre: PagePoint;
  angle: number;
  length: number;
  breadth: number;
}

/** Moves each point of a stroke onto the edge that it started by, or copies it if there is none. */
export function edgeFollower(
  ruler: Ruler | null,
  start: PagePoint,
  inkWidth: number,
  screenUnit: number,
): (point: InkPoint) => InkPoint {
  const freehand = (point: InkPoint) => ({ ...point });
  if (!ruler) return freehand;
  const { centre, angle, length, breadth } = ruler;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const along = ({ x, y }: PagePoint) => (x - centre.x) * cos + (y - centre.y) * sin;
  const across = (start.y - centre.y) * cos - (start.x - centre.x) * sin;
  const pull = PULL * screenUnit;
  if (Math.abs(along(start)) > length / 2 + pull || Math.abs(across) > breadth / 2 + pull)
    return freehand;
  const offset = ((across < 0 ? -1 : 1) * (breadth + inkWidth)) / 2;
  return (point) => ({
    x: centre.x + along(point) * cos - offset * sin,
    y: centre.y + along(point) * sin + offset * cos,
    pressure: 0.5,
  });
}
