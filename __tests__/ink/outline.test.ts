import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import * as fc from 'fast-check';
import { loopHolds } from '@/geometry/segments';
import { followOutline, outlineOf, outlinesIn } from '@/ink/outline';
import { strokeThrough } from '@/ink/stroke';
import { denseSheet, seededRandom } from '../support/handwriting';
import { anyPath, discsAlong } from '../support/inkShapes';

const STYLES = [
  ...[0.5, 1.5, 3].map((width) => ({ nib: 'pen', color: 'default', width })),
  { nib: 'marker', color: 'yellow', width: 14 },
];
const anyStyle = fc.constantFrom(...STYLES);

function edgeOf(outline) {
  const edge = [];
  followOutline(outline, {
    moveTo: (x, y) => edge.push({ x, y }),
    quadTo(controlX, controlY, x, y) {
      const from = edge.at(-1);
      for (let t = 1 / 8; t <= 1; t += 1 / 8) {
        const mix = (a, b, c) => (1 - t) ** 2 * a + 2 * t * (1 - t) * b + t * t * c;
        edge.push({ x: mix(from.x, controlX, x), y: mix(from.y, controlY, y) });
      }
    },
  });
  return edge;
}

/** Those spots well inside the discs that the stroke's outline leaves blank. */
function gapsIn(stroke, discs = discsAlong(stroke)) {
  const edge = edgeOf(outlineOf(stroke));
  const spots = discs.flatMap(({ x, y, radius }, index) =>
    [0.1, 0.5, 0.75, 0.75].map((share, turn) => ({
      x: x + share * radius * Math.cos(index + 2.4 * turn),
      y: y + share * radius * Math.sin(index + 2.4 * turn),
    })),
  );
  return spots.filter((spot) => !loopHolds(edge, spot));
}

test('any stroke is whole, whatever its pressure and sampling', () => {
  fc.assert(
    fc.property(anyPath, anyStyle, (path, style) => {
      expect(gapsIn(strokeThrough(path, style, 1))).toEqual([]);
    }),
    { seed: 1, numRuns: 300 },
  );
  expect(
    denseSheet(0)
      .slice(0, 10)
      .flatMap((stroke) => gapsIn(stroke)),
  ).toEqual([]);
});

test.each(STYLES)('a slow line in whole pixels is whole: $nib $width', (style) => {
  const path = Array.from({ length: 70 }, (_, step) => ({
    x: Math.round(step * 0.6) * 0.77,
    y: Math.round(6 * Math.sin(step / 9)) * 0.77,
    pressure: 0.5,
  }));
  expect(gapsIn(strokeThrough(path, style, 1))).toEqual([]);
});

test('a fast zigzag is inked right into its corners', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 45 }), anyStyle, (across, style) => {
      const corners = [0, 1, 2, 3, 4].map((step) => ({
        x: step * across,
        y: (step % 2) * 30,
        pressure: 0.5,
        radius: style.width / 2,
      }));
      const discs = corners.flatMap((corner) => Array(8).fill(corner));
      expect(gapsIn(strokeThrough(corners, style, 1), discs)).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('flickering pressure makes no beads, and the lightest touch still shows', () => {
  const radiiOf = (pressureAt, style) => {
    const path = Array.from({ length: 40 }, (_, x) => ({ x, y: 0, pressure: pressureAt(x) }));
    return discsAlong(strokeThrough(path, style, 1)).map(({ radius }) => radius);
  };
  const flickering = radiiOf((x) => (x === 0 ? 0.5 : x % 2), STYLES[1]).slice(1, -1);
  expect(Math.max(...flickering) / Math.min(...flickering)).toBeLessThan(1.1);
  expect(Math.min(...radiiOf(() => 0, STYLES[0]))).toBeGreaterThanOrEqual(0.2);
});

test('a long stroke is traced only near a region, and looks the same there', () => {
  const random = seededRandom(1);
  const path = Array.from({ length: 400 }, (_, step) => ({
    x: 100 * Math.sin(step / 5) + (step ? random() : 0),
    y: step / 4,
    pressure: random(),
  }));
  const stroke = strokeThrough(path, STYLES[2], 1);
  const whole = edgeOf(outlineOf(stroke));
  for (let trial = 0; trial < 20; trial++) {
    const [left, top] = [random() * 200 - 110, random() * 100 - 5];
    const region = { left, top, right: left + 20, bottom: top + 10 };
    const parts = outlinesIn(stroke, region).map(edgeOf);
    expect(parts.flat().length).toBeLessThan(whole.length / 3);
    const spots = Array.from({ length: 60 }, () => ({
      x: left + 20 * random(),
      y: top + 10 * random(),
    }));
    expect(spots.map((spot) => parts.some((edge) => loopHolds(edge, spot)))).toEqual(
      spots.map((spot) => loopHolds(whole, spot)),
    );
  }
});

const INK_SAMPLES = process.env.INK_SAMPLES;
(INK_SAMPLES ? test : test.skip).each([
  'jsdraw-pen-writing',
  'jsdraw-touch-writing',
  'wacom-processable',
])('recorded handwriting is whole: %s', (name) => {
  const { strokes } = JSON.parse(readFileSync(join(INK_SAMPLES, `${name}.json`), 'utf8'));
  strokes.slice(0, 60).forEach((samples, index) => {
    const path = samples.map(([x, y, pressure]) => ({ x: x / 2, y: y / 2, pressure }));
    expect(gapsIn(strokeThrough(path, STYLES[index % 3], 1))).toEqual([]);
  });
});
