import * as fc from 'fast-check';
import { ROW_PAUSE_MS, WORD_PAUSE_MS } from '@/notebook/followWriting';
import { toScreen, visibleBox } from '@/viewport/camera/camera';
import { runningCanvas } from '../support/runningCanvas';

jest.useFakeTimers();

const wait = (ms: number) => jest.advanceTimersByTime(ms);
const SETTLED_MS = ROW_PAUSE_MS + 1000;

function writer({ width = 800, zoomScale = 3, left = 20, following = true } = {}) {
  const window = { width, height: 600 };
  const desk = runningCanvas({ window, view: { zoomMode: 'custom', zoomScale, left, top: 40 } });
  desk.canvas.follower.setEnabled(following);
  const pen = (phase, x, y) => desk.point('pen', phase, toScreen(desk.camera(), { x, y }));
  /** One cursive word, during which the page must hold still. */
  const word = (from: number, to: number, y = 114, takesMs = 100) => {
    const before = desk.camera();
    pen('down', from, y);
    pen('move', (from + to) / 2, y - 8);
    wait(takesMs);
    expect(desk.camera()).toEqual(before);
    pen('up', to, y);
  };
  return { ...desk, word, view: () => visibleBox(desk.camera(), window) };
}

test('rows are written from margin to margin in either direction, with no scrolling by hand', () => {
  const sitting = fc.record({
    way: fc.constantFrom(1, -1),
    width: fc.integer({ min: 640, max: 1200 }),
    zoomScale: fc.constantFrom(2.5, 3, 4),
    lengths: fc.array(fc.integer({ min: 20, max: 40 }), { minLength: 1, maxLength: 5 }),
    dotAfterMs: fc.integer({ min: 0, max: WORD_PAUSE_MS - 1 }),
    takesMs: fc.integer({ min: 50, max: 2500 }),
  });
  fc.assert(
    fc.property(sitting, ({ way, lengths, dotAfterMs, takesMs, ...zoom }) => {
      const { word, view, camera } = writer({ ...zoom, left: way > 0 ? 0 : 612 });
      const across = (along: number) => (way > 0 ? along : 612 - along);
      for (const y of [114, 138]) {
        const { top } = camera();
        for (let start = 36, count = 0, end = 0; end <= 552; start = end + 6) {
          end = Math.min(start + lengths[count++ % lengths.length], 576);
          const before = camera();
          for (const x of [start, end].map(across)) {
            expect(x).toBeGreaterThanOrEqual(view().left);
            expect(x).toBeLessThanOrEqual(view().right);
          }
          word(across(start), across(end), y, takesMs);
          wait(dotAfterMs);
          expect(camera()).toEqual(before);
          word(across(start + 5), across(start + 5), y - 6);
          wait(SETTLED_MS);
          if (end <= 552) expect((camera().left - before.left) * way).toBeGreaterThanOrEqual(0);
        }
        expect(way > 0 ? view().left : view().right).toBeCloseTo(across(24));
        expect(camera().top).toBeCloseTo(top + 24);
        expect(camera().scale).toBe(zoom.zoomScale);
      }
    }),
    { numRuns: 15 },
  );
});

test('the page never moves under the pen, even one that lands in mid-slide', () => {
  const steps = fc.array(fc.tuple(fc.integer({ min: 0, max: 95 }), fc.nat(1500)), {
    minLength: 5,
  });
  let slides = 0;
  fc.assert(
    fc.property(steps, (words) => {
      const { word, view } = writer();
      for (const [percent, pause] of words) {
        const { left, right } = view();
        word(left + 10, left + ((right - left) * percent) / 100, 114, 1500);
        wait(pause);
        if (view().left !== left) slides++;
      }
    }),
    { numRuns: 30 },
  );
  expect(slides).toBeGreaterThan(10);
});

test.each([
  ['is off', { following: false }, ({ word }) => word(100, 270)],
  ['shows the whole row', { zoomScale: 1.25 }, ({ word }) => word(400, 570)],
  [
    'has right-to-left writing begun at its right edge',
    { left: 612 },
    ({ word }) => [570, 560, 550, 540].forEach((x) => word(x - 7, x)),
  ],
  [
    'has a correction further back',
    {},
    ({ word }) => {
      word(100, 270);
      word(105, 120);
    },
  ],
  [
    'has the word undone',
    {},
    ({ word, canvas }) => {
      word(100, 270);
      canvas.editor.undo();
    },
  ],
  [
    'is being erased',
    {},
    ({ word, hand }) => {
      hand.tool = { name: 'eraser', mode: 'stroke' };
      word(100, 270);
    },
  ],
])('it stays when it %s', (_name, options, act) => {
  const desk = writer(options);
  const before = desk.camera();
  act(desk);
  wait(SETTLED_MS);
  expect(desk.camera()).toEqual(before);
});

test('a scroll by hand during the pause has the last word', () => {
  const { word, canvas, camera } = writer();
  word(100, 270);
  canvas.viewport.send({ type: 'scrollBy', by: { screenX: 0, screenY: 30 } });
  const scrolled = camera();
  wait(SETTLED_MS);
  expect(camera()).toEqual(scrolled);
});
