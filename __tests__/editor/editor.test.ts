import * as fc from 'fast-check';
import { distanceToSegment, loopHolds } from '@/geometry/segments';
import { cutStroke } from '@/ink/erase';
import { outlineOf } from '@/ink/outline';
import { pathOf, strokeThrough } from '@/ink/stroke';
import { Draft } from '@/notebook/document/draft';
import { Editor } from '@/notebook/editor/editor';
import { pageBox } from '@/notebook/paper';

const STYLE = { nib: 'pen', color: 'default', width: 1.5 };
const PEN = { name: 'ink', style: STYLE };
const at = (x: number, y: number) => ({ x, y, pressure: 0.5 });
const near = (from: number, to: number) =>
  fc.integer({ min: from * 8, max: to * 8 }).map((eighths) => eighths / 8);
// Around the first sheet's foot, so that strokes cross onto the second.
const point = fc.record({ x: near(100, 220), y: near(720, 860), pressure: near(0, 1) });
const path = fc.array(point, { minLength: 1, maxLength: 6 });

function newEditor() {
  let blocks = 0;
  return new Editor(new Draft(), () => `block-${++blocks}`);
}

function use(editor, tool, points, { finish = true, screenUnit = 1, ruler = null } = {}) {
  editor.begin(tool, points[0], screenUnit, ruler);
  for (const next of points.slice(1)) editor.extend(next);
  if (finish) editor.finish();
  else editor.abandon();
}

function contentsOf(source) {
  const { strokes, blocks } = source.marksIn(pageBox(5));
  return { strokes, blocks: [...blocks].sort((a, b) => a.id.localeCompare(b.id)) };
}

const tool = fc.constantFrom(
  PEN,
  PEN,
  { name: 'eraser', mode: 'part' },
  { name: 'eraser', mode: 'stroke' },
  { name: 'lasso' },
  { name: 'lasso' },
);
const action = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.tuple(tool, path, fc.boolean()).map(
      ([tool, points, finish]) =>
        (editor) =>
          use(editor, tool, points, { finish }),
    ),
  },
  fc.constant((editor) =>
    use(editor, { name: 'lasso' }, [at(0, 600), at(600, 600), at(600, 999), at(0, 999)]),
  ),
  fc.tuple(point, fc.constantFrom('', 'word', 'two\nrows')).map(([spot, text]) => (editor) => {
    editor.typeAt(spot);
    editor.changeBlock({ text });
  }),
  fc
    .constantFrom('undo', 'redo', 'deleteSelection', 'deleteBlock', 'dropBlock')
    .map((name) => (editor) => editor[name]()),
);
const sessions = fc.array(action, { maxLength: 30, size: 'max' });

test('undo leads back to a blank page, redo to the same work, and what shows is what is kept', () => {
  fc.assert(
    fc.property(sessions, (actions) => {
      const editor = newEditor();
      const replayed = new Draft();
      editor.draft.onEdit((changes) => changes.forEach((change) => replayed.apply(change)));
      for (const act of actions) act(editor);
      editor.commit();
      const work = contentsOf(editor.draft);
      expect(contentsOf(editor.page)).toEqual(work);
      expect(contentsOf(replayed)).toEqual(work);
      let steps = 0;
      for (; editor.status.getState().canUndo; steps++) editor.undo();
      expect(contentsOf(editor.draft)).toEqual({ strokes: [], blocks: [] });
      while (steps--) editor.redo();
      expect(contentsOf(editor.draft)).toEqual(work);
    }),
    { numRuns: 200 },
  );
});

test('a cancelled tool changes nothing', () => {
  fc.assert(
    fc.property(sessions, tool, path, (actions, tool, points) => {
      const editor = newEditor();
      for (const act of actions) act(editor);
      editor.commit();
      const before = [contentsOf(editor.page), editor.status.getState()];
      editor.draft.onEdit(() => {
        throw new Error('The draft was edited');
      });
      use(editor, tool, points, { finish: false });
      expect([contentsOf(editor.page), editor.status.getState()]).toEqual(before);
    }),
  );
});

test('erasing in part leaves nothing under the eraser, and takes nothing clear of it', () => {
  fc.assert(
    fc.property(path, point, point, near(1, 20), (points, from, to, radius) => {
      const stroke = strokeThrough(points, STYLE, 1);
      const segmentsOf = (line) => line.slice(1).map((end, index) => [line[index], end]);
      const along = ([a, b]) =>
        Array.from({ length: 41 }, (_, step) => ({
          x: a.x + ((b.x - a.x) * step) / 40,
          y: a.y + ((b.y - a.y) * step) / 40,
        }));
      const left = cutStroke(stroke, [from, to], radius).pieces.map(pathOf).flatMap(segmentsOf);
      for (const spot of left.flatMap(along))
        expect(distanceToSegment(spot, [from, to])).toBeGreaterThan(radius);
      const clear = segmentsOf(pathOf(stroke))
        .filter(([a, b]) => Math.hypot(a.x - b.x, a.y - b.y) > 2)
        .flatMap(along)
        .filter((spot) => distanceToSegment(spot, [from, to]) > radius + 2);
      const lost = clear.filter(
        (spot) => !left.some((segment) => distanceToSegment(spot, segment) < 0.6),
      );
      expect(lost).toEqual([]);
    }),
  );
});

test('any stroke, even a dot, has an outline with area, inside its bounds', () => {
  fc.assert(
    fc.property(
      path,
      fc.constantFrom(1, 3, 20),
      fc.constantFrom('pen', 'marker'),
      (points, width, nib) => {
        const stroke = strokeThrough(points, { ...STYLE, nib, width }, 1);
        const outline = outlineOf(stroke);
        const xs = outline.filter((_, index) => index % 2 === 0).map((x) => x + stroke.x);
        const ys = outline.filter((_, index) => index % 2 === 1).map((y) => y + stroke.y);
        const { left, top, right, bottom } = stroke.bounds;
        expect([
          Math.min(...xs) >= left,
          Math.max(...xs) <= right,
          Math.min(...ys) >= top,
          Math.max(...ys) <= bottom,
        ]).toEqual([true, true, true, true]);
        expect(
          Math.min(Math.max(...xs) - Math.min(...xs), Math.max(...ys) - Math.min(...ys)),
        ).toBeGreaterThan(width / 3);
      },
    ),
    { numRuns: 300 },
  );
});

test('a quick zigzag keeps its width between the corners', () => {
  const leg = fc.record({ across: near(2, 12), down: near(15, 40) });
  fc.assert(
    fc.property(
      fc.array(leg, { minLength: 3, maxLength: 6 }),
      fc.constantFrom(1, 1.5, 3),
      (legs, width) => {
        const corners = [at(0, 0)];
        for (const [index, { across, down }] of legs.entries())
          corners.push(
            at(corners[index].x + across, corners[index].y + (index % 2 ? -down : down)),
          );
        const outline = outlineOf(strokeThrough(corners, { ...STYLE, width }, 1));
        const edge = Array.from({ length: outline.length / 2 }, (_, index) =>
          at(outline[2 * index], outline[2 * index + 1]),
        );
        for (const [index, to] of corners.slice(1).entries()) {
          const middle = at((corners[index].x + to.x) / 2, (corners[index].y + to.y) / 2);
          for (const side of [-0.35, 0.35])
            expect(loopHolds(edge, at(middle.x + side * width, middle.y))).toBe(true);
        }
      },
    ),
  );
});

test('a tap in the margin beside a block edits it, and one well clear starts another', () => {
  const editor = newEditor();
  editor.typeAt(at(36, 100));
  editor.changeBlock({ text: 'A first line' });
  const textAt = (x: number, y: number) => {
    editor.commit();
    editor.typeAt(at(x, y));
    return editor.status.getState().typing.block.text;
  };
  expect([textAt(5, 100), textAt(605, 100)]).toEqual(['A first line', 'A first line']);
  editor.changeBlock({ width: 200 });
  expect([textAt(400, 100), textAt(100, 125)]).toEqual(['', '']);
});

test('a lasso holds what it circles, in either direction and however often', () => {
  fc.assert(
    fc.property(near(-30, 30), near(-30, 30), fc.constantFrom(1, -1, 2), (x, y, turns) => {
      const loop = Array.from({ length: 80 }, (_, step) => ({
        x: 20 * Math.cos((step * turns * Math.PI) / 40),
        y: 20 * Math.sin((step * turns * Math.PI) / 40),
      }));
      fc.pre(Math.abs(Math.hypot(x, y) - 20) > 0.5);
      expect(loopHolds(loop, { x, y })).toBe(Math.hypot(x, y) < 20);
    }),
  );
});

test('ink moved with text stays where it was on its word', () => {
  const editor = newEditor();
  editor.typeAt(at(100, 100));
  editor.changeBlock({ text: 'word' });
  use(editor, PEN, [at(100, 110), at(130, 110)]);
  const offset = () => {
    const { strokes, blocks } = contentsOf(editor.draft);
    return [strokes[0].x - blocks[0].x, strokes[0].y - blocks[0].y, blocks[0].y % 24];
  };
  const before = offset();
  use(editor, { name: 'lasso' }, [at(80, 80), at(160, 80), at(160, 140), at(80, 140)]);
  use(editor, { name: 'lasso' }, [at(110, 110), at(211.3, 917.7)]);
  expect(offset()).toEqual(before);
  expect(editor.draft.strokesOn(0)).toEqual([]);
  expect(editor.draft.sheetCount).toBe(2);
});

test('unbroken typing reaches the draft every quarter of a second', () => {
  jest.useFakeTimers();
  const editor = newEditor();
  editor.typeAt(at(100, 100));
  for (let letters = 1; letters <= 40; letters++) {
    editor.changeBlock({ text: 'a'.repeat(letters) });
    jest.advanceTimersByTime(50);
    expect(editor.draft.blocks[0]?.text.length ?? 0).toBeGreaterThanOrEqual(letters - 5);
  }
  jest.useRealTimers();
});

test('a stroke on the desk beside the page is not kept', () => {
  const editor = newEditor();
  use(editor, PEN, [at(-40, 700), at(-20, 790)]);
  expect([editor.draft.sheetCount, editor.status.getState().canUndo]).toEqual([1, false]);
});
