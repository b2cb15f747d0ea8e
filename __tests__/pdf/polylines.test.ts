import * as fc from 'fast-check';
import { distanceToSegment } from '@/geometry/segments';
import { centerlineOf, FINE_GRID } from '@/ink/centerline';
import { strokeThrough } from '@/ink/stroke';
import { polylinesOf } from '@/pdf/polylines';
import { denseSheet } from '../support/handwriting';
import { anyPath, discsAlong } from '../support/inkShapes';

/** How far the edge of the drawn lines is from the stroke's own, at worst. */
function strayOf(stroke): number {
  const segments = polylinesOf(centerlineOf(stroke), stroke.width).flatMap(({ corners, width }) => {
    const corner = (at) => ({ x: corners[2 * at] / FINE_GRID, y: corners[2 * at + 1] / FINE_GRID });
    return Array.from({ length: corners.length / 2 - 1 }, (_, at) => ({
      ends: [corner(at), corner(at + 1)],
      radius: width / FINE_GRID / 2,
    }));
  });
  const strays = discsAlong(stroke).map((disc) =>
    Math.min(
      ...segments.map(
        ({ ends, radius }) => distanceToSegment(disc, ends) + Math.abs(radius - disc.radius),
      ),
    ),
  );
  return Math.max(...strays);
}

it('stays within a sixth of a point of any stroke’s edge', () => {
  fc.assert(
    fc.property(anyPath, fc.constantFrom(0.5, 0.75, 2, 18), (path, width) => {
      const stroke = strokeThrough(path, { nib: 'pen', color: 'default', width }, 1);
      expect(strayOf(stroke)).toBeLessThan(1 / 6);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(Math.max(...denseSheet(0).slice(0, 100).map(strayOf))).toBeLessThan(1 / 6);
});
