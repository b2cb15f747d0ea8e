import type { PagePoint } from '@/geometry/box';
import { distanceBetween } from '@/geometry/segments';

export type Polygon = PagePoint[];

function edgesOf(polygon: Polygon): [PagePoint, PagePoint][] {
  return polygon.map((point, index) => [point, polygon[(index + 1) % polygon.length]!]);
}

const cross = (a: PagePoint, b: PagePoint) => a.x * b.y - b.x * a.y;

export function areaOf(polygon: Polygon): number {
  return Math.abs(edgesOf(polygon).reduce((sum, [a, b]) => sum + cross(a, b), 0)) / 2;
}

export function centroidOf(polygon: Polygon): PagePoint {
  const sum = { x: 0, y: 0, weight: 0 };
  for (const [a, b] of edgesOf(polygon)) {
    sum.x += (a.x + b.x) * cross(a, b);
    sum.y += (a.y + b.y) * cross(a, b);
    sum.weight += 3 * cross(a, b);
  }
  return { x: sum.x / sum.weight, y: sum.y / sum.weight };
}

/** Angles are in degrees, clockwise from straight up. */
export function pointAround(centre: PagePoint, radius: number, degrees: number): PagePoint {
  const radians = (degrees * Math.PI) / 180;
  return { x: centre.x + radius * Math.sin(radians), y: centre.y - radius * Math.cos(radians) };
}

export function arcAround(centre: PagePoint, radius: number, from: number, to: number): Polygon {
  const steps = Math.ceil(Math.abs(to - from) / 5);
  return Array.from({ length: steps + 1 }, (_, step) =>
    pointAround(centre, radius, from + ((to - from) * step) / steps),
  );
}

export function stepToward(from: PagePoint, to: PagePoint, distance: number): PagePoint {
  const share = distance / distanceBetween(from, to);
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

export const toTenths = (value: number) => Math.round(value * 10) / 10;

const written = ({ x, y }: PagePoint) => `${toTenths(x)} ${toTenths(y)}`;

export function closedPath(polygon: Polygon): string {
  return `M${polygon.map(written).join('L')}Z`;
}

/** A closed path whose sharp corners are eased by up to `radius`. */
export function softenedPath(polygon: Polygon, radius: number): string {
  const corners = polygon.map((corner, index) => {
    const neighbors = [polygon.at(index - 1)!, polygon[(index + 1) % polygon.length]!];
    const reach = Math.min(radius, ...neighbors.map((to) => distanceBetween(corner, to) / 2));
    if (reach < radius) return written(corner);
    const [before, after] = neighbors.map((to) => written(stepToward(corner, to, reach)));
    return `${before}Q${written(corner)} ${after}`;
  });
  return `M${corners.join('L')}Z`;
}

/** A line from the first point to the last, bending smoothly past those between. */
export function curvedPath(points: PagePoint[]): string {
  const bends = points.slice(1, -1).map((bend, index, all) => {
    const next = all[index + 1];
    const end = next ? { x: (bend.x + next.x) / 2, y: (bend.y + next.y) / 2 } : points.at(-1)!;
    return `Q${written(bend)} ${written(end)}`;
  });
  return `M${written(points[0]!)}${bends.join('') || `L${written(points.at(-1)!)}`}`;
}
