import * as fc from 'fast-check';
import { followOutline, outlineOf } from '@/ink/outline';
import { strokeThrough } from '@/ink/stroke';
import { polygonOf } from '@/pdf/polygon';

const { hypot, max, min } = Math;

function distanceToEdge(corners: number[], x: number, y: number) {
  let nearest = Infinity;
  for (let at = 0; at < corners.length; at += 2) {
    const next = (at + 2) % corners.length;
    const [sideX, sideY] = [corners[next] - corners[at], corners[next + 1] - corners[at + 1]];
    const [toX, toY] = [x - corners[at], y - corners[at + 1]];
    const along = min(1, max(0, (toX * sideX + toY * sideY) / (sideX ** 2 + sideY ** 2) || 0));
    nearest = min(nearest, hypot(toX - along * sideX, toY - along * sideY));
  }
  return nearest;
}

it('stays within a sixth of a point of any stroke’s curve', () => {
  const paths = fc.constantFrom(1, 10, 300).chain((extent) => {
    const place = fc.nat(100).map((share) => (share * extent) / 100);
    const pressure = fc.constantFrom(0, 0.5, 1);
    return fc.array(fc.record({ x: place, y: place, pressure }), { minLength: 1 });
  });
  fc.assert(
    fc.property(paths, fc.constantFrom(0.75, 2, 18), (path, width) => {
      const outline = outlineOf(strokeThrough(path, { nib: 'pen', color: 'default', width }, 1));
      const corners = polygonOf(outline);
      let [fromX, fromY, worst] = [0, 0, 0];
      followOutline(outline, {
        moveTo: (x, y) => ([fromX, fromY] = [x, y]),
        quadTo(controlX, controlY, x, y) {
          const middle = [(fromX + 2 * controlX + x) / 4, (fromY + 2 * controlY + y) / 4];
          worst = max(worst, distanceToEdge(corners, x, y), distanceToEdge(corners, ...middle));
          [fromX, fromY] = [x, y];
        },
      });
      expect(worst).toBeLessThan(1 / 6);
    }),
  );
});
