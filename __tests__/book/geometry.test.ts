import fc from 'fast-check';
import { bookmarkAt, scrollTopOf } from '@/book/places';
import { boxAround, boxesOverlap } from '@/geometry/box';
import { loopHolds } from '@/geometry/segments';
import { drawArrow } from '../../scripts/book/silhouette/arrow';
import { FORMS } from '../../scripts/book/silhouette/forms';
import { letterInside } from '../../scripts/book/silhouette/lettering';
import { outlineOf, outlinePath } from '../../scripts/book/silhouette/outline';
import { areaOf, centroidOf, pointAround, stepToward } from '../../scripts/book/silhouette/polygon';

const between = (min, max) => fc.integer({ min, max });
const area = between(2000, 20_000);
const form = fc.constantFrom(...Object.keys(FORMS));
const place = between(0, 300);
const fixedSpan = fc.tuple(place, between(60, 250)).map(([from, length]) => [from, from + length]);
const freeSpan = place.chain((at) => fc.constantFrom(at, [at, null], [null, at]));
const stretched = fc.oneof(
  fc.record({ form, x: fixedSpan, y: freeSpan }),
  fc.record({ form, x: freeSpan, y: fixedSpan }),
  fc.record({ form, x: freeSpan, y: freeSpan }),
);
const sector = fc.record({
  form: fc.constant('sector'),
  around: fc.tuple(place, place),
  inner: between(0, 100),
  angles: fc.oneof(
    fc.constant([0, 360]),
    fc.tuple(between(-180, 180), between(20, 300)).map(([from, sweep]) => [from, from + sweep]),
  ),
});

test('a piece of any form covers the area that its weight asks for', () => {
  fc.assert(
    fc.property(fc.oneof(stretched, sector), area, (plan, wanted) => {
      const outline = outlineOf(plan, wanted);
      const covered = areaOf(outline.edge) - (outline.hole ? areaOf(outline.hole) : 0);
      expect(covered / wanted).toBeCloseTo(1, 2);
      expect(outlinePath(outline)).toMatch(/^M[-\d. LQMZ]+Z$/);
    }),
  );
});

test('a piece keeps the edges that its plan fixes', () => {
  const expectKept = (span, from, to) => {
    if (typeof span === 'number') return expect((from + to) / 2).toBeCloseTo(span);
    expect(from).toBeCloseTo(span[0] ?? from);
    expect(to).toBeCloseTo(span[1] ?? to);
  };
  fc.assert(
    fc.property(stretched, area, (plan, wanted) => {
      const { left, top, right, bottom } = boxAround(outlineOf(plan, wanted).edge);
      expectKept(plan.x, left, right);
      expectKept(plan.y, top, bottom);
    }),
  );
});

test('an arrow starts just clear of its piece', () => {
  fc.assert(
    fc.property(stretched, area, between(0, 359), (plan, wanted, angle) => {
      const { edge } = outlineOf(plan, wanted);
      const target = pointAround(centroidOf(edge), 600, angle);
      const [shaft] = drawArrow({ from: 1, to: [target.x, target.y], via: [], width: 2 }, [edge]);
      const [x, y] = shaft.path.match(/-?[\d.]+/g).map(Number);
      const exit = { x, y };
      expect(loopHolds(edge, exit)).toBe(false);
      expect(loopHolds(edge, stepToward(exit, centroidOf(edge), 4.5))).toBe(true);
    }),
  );
});

test('lettering keeps every word, inside its piece and clear of its number', () => {
  const role = fc.array(fc.stringMatching(/^[a-z]{1,9}$/), { minLength: 1, maxLength: 4 });
  const measure = (text) => text.length * 7;
  fc.assert(
    fc.property(stretched, area, role, (plan, wanted, words) => {
      const { edge } = outlineOf(plan, wanted);
      const lettering = letterInside(edge, words.join(' '), 9, measure);
      fc.pre(lettering !== undefined);
      expect(lettering.label.flatMap((line) => line.text.split(' '))).toEqual(words);
      for (const { text, x, y } of lettering.label)
        for (const end of [x - measure(text) / 2, x + measure(text) / 2])
          expect(loopHolds(edge, { x: end, y })).toBe(true);
      const [number, ...lines] = lettering.boxes;
      expect(lines.some((line) => boxesOverlap(line, number))).toBe(false);
    }),
  );
});

describe('a bookmark', () => {
  const laidOut = (heights) => {
    let top = 100;
    return heights.map((height, index) => {
      top += height;
      return { place: `passage-${index}`, top: top - height, height };
    });
  };

  test('finds the same place, and the same passage at another width', () => {
    const passages = fc.array(fc.tuple(between(20, 900), between(20, 900)), { minLength: 1 });
    fc.assert(
      fc.property(passages, fc.nat(), (heights, distance) => {
        const [wide, narrow] = [0, 1].map((width) => laidOut(heights.map((pair) => pair[width])));
        const scrollTop = 100 + (distance % (wide.at(-1).top + wide.at(-1).height - 100));
        const bookmark = bookmarkAt(wide, scrollTop);
        expect(scrollTopOf(wide, bookmark)).toBeCloseTo(scrollTop);
        expect(bookmarkAt(narrow, scrollTopOf(narrow, bookmark)).place).toBe(bookmark.place);
      }),
    );
  });

  test('made in a drawing above the rows stays at the drawing once it is beside them', () => {
    const span = (place, top, height) => ({ place, top, height });
    const above = [span('shape', 100, 300), span('one', 400, 500), span('two', 900, 500)];
    const beside = [span('shape', 100, 800), span('one', 100, 400), span('two', 500, 400)];
    expect(scrollTopOf(beside, bookmarkAt(above, 350))).toBe(100);
    expect(bookmarkAt(beside, 300)).toEqual({ place: 'one', scrollOffset: 0.5 });
  });

  test('leads to the opening when its passage has gone', () => {
    expect(scrollTopOf(laidOut([50]), { place: 'gone', scrollOffset: 0.5 })).toBe(0);
  });
});
