import * as fc from 'fast-check';
import { centerlineOf, FINE_GRID, isCorner } from '@/ink/centerline';

/** From a tremor to a few wild samples across the page, with any pressure. */
export const anyPath = fc.constantFrom(1, 10, 300).chain((extent) => {
  const place = fc.nat(100).map((share) => (share * extent) / 100);
  const pressure = fc.constantFrom(0, 0.5, 1, 4);
  return fc.array(fc.record({ x: place, y: place, pressure }), { minLength: 1 });
});

/** Discs along the curve that a stroke's centerline stands for, in points from its origin. */
export function discsAlong(stroke) {
  const line = centerlineOf(stroke).map((value) => value / FINE_GRID);
  const triples = Array.from({ length: line.length / 3 }, (_, at) =>
    line.slice(3 * at, 3 * at + 3),
  );
  const along = triples.flatMap((at, index) => {
    const [before, after] = [triples[index - 1], triples[index + 1]];
    if (!before || !after) return [at];
    const [inX, inY, outX, outY] = [
      at[0] - before[0],
      at[1] - before[1],
      after[0] - at[0],
      after[1] - at[1],
    ];
    const [start, end] = [before, after].map((one) =>
      one.map((value, axis) => (value + at[axis]) / 2),
    );
    if (isCorner(inX * outX + inY * outY, inX * outY - inY * outX)) return [start, at, end];
    return [0, 0.25, 0.5, 0.75, 1].map((t) =>
      at.map(
        (value, axis) => (1 - t) ** 2 * start[axis] + 2 * t * (1 - t) * value + t * t * end[axis],
      ),
    );
  });
  return along.map(([x, y, radius]) => ({ x, y, radius }));
}
