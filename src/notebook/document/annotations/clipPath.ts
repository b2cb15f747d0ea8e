import { clamp } from '@/geometry/clamp';
import type { InkPoint } from '@/ink/stroke';

/** The stretches of a path that lie between two upright lines. */
export function clipPath(path: readonly InkPoint[], left: number, right: number): InkPoint[][] {
  const isInside = ({ x }: InkPoint) => left <= x && x <= right;
  const parts: InkPoint[][] = isInside(path[0]!) ? [[path[0]!]] : [];
  for (let index = 1; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    if (Math.max(from.x, to.x) < left || Math.min(from.x, to.x) > right) continue;
    const atEdge = (end: InkPoint): InkPoint => {
      const x = clamp(end.x, left, right);
      return { ...end, x, y: from.y + ((to.y - from.y) * (x - from.x)) / (to.x - from.x) };
    };
    if (!isInside(from)) parts.push([atEdge(from)]);
    parts.at(-1)!.push(isInside(to) ? to : atEdge(to));
  }
  return parts;
}
