import * as fc from 'fast-check';
import { toPage, toScreen } from '@/viewport/camera/camera';
import { rubberBand, inverseRubberBand } from '@/viewport/camera/rubberBand';
import { clampCamera, scaleOfView, sheetInView } from '@/viewport/camera/layout';
import { reduceViewport } from '@/viewport/camera/reducer';
import { restingPlace } from '@/viewport/camera/state';
import { atRest, opened, real, windows } from '../support/cameras';

const spot = fc.record({ screenX: real(0, 1000), screenY: real(0, 1000) });

function expectSameCamera(actual, wanted) {
  expect(actual.scale / wanted.scale).toBeCloseTo(1, 6);
  expect((actual.left - wanted.left) * wanted.scale).toBeCloseTo(0, 3);
  expect((actual.top - wanted.top) * wanted.scale).toBeCloseTo(0, 3);
}

const id = fc.integer({ min: 0, max: 2 });
const anyEvent = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.tuple(id, spot).map(([id, at]) => ({ type: 'touchDown', touch: { id, ...at } })),
  },
  {
    weight: 6,
    arbitrary: fc
      .tuple(id, spot)
      .map(([id, at]) => ({ type: 'touchesMove', touches: [{ id, ...at }] })),
  },
  {
    weight: 3,
    arbitrary: fc.record({ type: fc.constantFrom('touchUp', 'touchCancel', 'touchUndo'), id }),
  },
  { weight: 3, arbitrary: fc.record({ type: fc.constant('tick'), elapsed: real(0, 60) }) },
  fc.tuple(id, spot, spot).map(([id, from, to]) => ({
    type: 'touchesJoin',
    ids: [id],
    from: [{ id, ...from }],
    since: 0,
    to: [{ id, ...to }],
  })),
  fc.record({ type: fc.constantFrom('pageTouched', 'freeze', 'unfreeze', 'unfreeze') }),
  fc.record({ type: fc.constant('showView'), mode: fc.constantFrom('fit', 'actual', 'sheet') }),
  fc.record({ type: fc.constant('zoomByStep'), direction: fc.constantFrom(1, -1) }),
  fc.record({ type: fc.constant('zoomByFactor'), factor: real(0.5, 2), about: spot }),
  fc.record({
    type: fc.constant('scrollBy'),
    by: fc.record({ screenX: real(-9e3, 9e3), screenY: real(-9e3, 9e3) }),
  }),
  fc.record({ type: fc.constant('setLayout'), change: fc.record({ window: windows }) }),
  fc.record({
    type: fc.constant('setOptions'),
    change: fc.record({ oneFingerScrolls: fc.boolean(), reducedMotion: fc.boolean() }),
  }),
);
const histories = fc.array(fc.tuple(anyEvent, fc.integer({ min: 0, max: 120 })), {
  maxLength: 60,
  size: 'max',
});

function play(start, history, afterEach = (_before, _event, _after) => {}) {
  let [state, time] = [start, 0];
  for (const [event, pause] of history) {
    const next = reduceViewport(state, { ...event, camera: state.camera, time: (time += pause) });
    afterEach(state, event, next);
    state = next;
  }
  state = reduceViewport(state, { type: 'unfreeze' });
  return [0, 1, 2].reduce((held, id) => reduceViewport(held, { type: 'touchUp', id, time }), state);
}

test('whatever happens, the camera comes to rest on the page and within its limits', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      windows,
      histories,
      (sheets, window, history) => {
        const { camera, layout, mode, gesture, fingers } = atRest(
          play(opened(sheets, window), history),
        );
        expect([gesture, fingers]).toEqual([null, []]);
        expectSameCamera(camera, clampCamera(layout, camera));
        expect(camera.scale).toBeLessThanOrEqual(4);
        if (mode !== 'custom') expect(camera.scale).toBeCloseTo(scaleOfView(layout, mode), 9);
        else
          expect(camera.scale).toBeGreaterThanOrEqual(
            Math.min(0.5, scaleOfView(layout, 'sheet')) - 1e-9,
          );
      },
    ),
    { numRuns: 400 },
  );
});

test('a finger that joins or leaves a gesture never moves the page', () => {
  fc.assert(
    fc.property(windows, histories, (window, history) => {
      play(opened(5, window), history, (before, event, after) => {
        const relanded = before.fingers.some((finger) => finger.id === event.touch?.id);
        if (
          relanded ||
          !before.gesture ||
          !after.gesture ||
          !['touchDown', 'touchUp'].includes(event.type)
        )
          return;
        expectSameCamera(
          reduceViewport(after, { type: 'touchesMove', touches: after.fingers, time: 0 }).camera,
          before.camera,
        );
      });
    }),
    { numRuns: 400 },
  );
});

test('the point between two fingers stays under them, anywhere in a long document', () => {
  const pinch = fc.record({
    top: real(2000, 780_000),
    ratio: real(1, 1.9),
    across: real(-40, 40),
    down: real(-300, 300),
    turn: real(0, 3),
  });
  fc.assert(
    fc.property(pinch, ({ top, ratio, across, down, turn }) => {
      let state = opened(
        1000,
        { width: 1000, height: 1000 },
        { zoomMode: 'custom', zoomScale: 2, left: 56, top },
      );
      const grasped = toPage(state.camera, { screenX: 500, screenY: 500 });
      const fingers = (x, y, half, angle) =>
        [1, -1].map((side, id) => ({
          id,
          screenX: x + side * half * Math.cos(angle),
          screenY: y + side * half * Math.sin(angle),
        }));
      for (const touch of fingers(500, 500, 100, 0))
        state = reduceViewport(state, { type: 'touchDown', touch, time: 0 });
      state = reduceViewport(state, {
        type: 'touchesMove',
        touches: fingers(500 + across, 500 + down, 100 * ratio, turn),
        time: 16,
      });
      // Up to a fifth more, fingers that are also scrolling may only have drifted.
      if (ratio >= 1.2) expect(state.camera.scale).toBeCloseTo(2 * ratio, 9);
      else expect(Math.abs(state.camera.scale - 1 - ratio)).toBeLessThan(ratio - 1 + 1e-9);
      expect(toScreen(state.camera, grasped).screenX).toBeCloseTo(500 + across, 4);
      expect(toScreen(state.camera, grasped).screenY).toBeCloseTo(500 + down, 4);
    }),
  );
});

test('resistance is bounded, keeps order and can be undone', () => {
  fc.assert(
    fc.property(real(-5000, 5000), (value) => {
      const range = { from: -10, to: 10 };
      const resisted = rubberBand(value, range, 50);
      expect(Math.abs(resisted)).toBeLessThan(60);
      expect(rubberBand(value + 1, range, 50)).toBeGreaterThan(resisted);
      expect(inverseRubberBand(resisted, range, 50)).toBeCloseTo(value, 4);
    }),
  );
});

test('a change of view is eased, and keeps the line in the middle of the window', () => {
  const start = opened(20, { width: 1024, height: 1200 }, { top: 5000 });
  const line = toPage(start.camera, { screenX: 512, screenY: 600 });
  let state = reduceViewport(start, { type: 'showView', mode: 'actual' });
  let frames = 0;
  for (; state.animation; frames++) {
    state = reduceViewport(state, { type: 'tick', elapsed: 16 });
    expect(toScreen(state.camera, line).screenY).toBeCloseTo(600, 4);
  }
  expect(frames).toBeGreaterThan(8);
  expect(state.camera.scale).toBe(1);
});

test('a fit under 50% is where a pinch starts from', () => {
  let state = opened(3, { width: 280, height: 600 });
  const { scale } = state.camera;
  for (const id of [0, 1])
    state = reduceViewport(state, {
      type: 'touchDown',
      touch: { id, screenX: 90 + 100 * id, screenY: 300 },
      time: 0,
    });
  state = reduceViewport(state, {
    type: 'touchesMove',
    touches: [{ id: 1, screenX: 200, screenY: 300 }],
    time: 16,
  });
  expect(scale).toBeLessThan(0.45);
  expect(state.camera.scale).toBeCloseTo(scale * 1.1, 9);
});

test('every sheet can be jumped to, and is then the one in view, at any zoom', () => {
  fc.assert(
    fc.property(
      windows,
      real(0.5, 4),
      fc.integer({ min: 0, max: 11 }),
      (window, zoomScale, sheet) => {
        const { layout, camera } = atRest(
          reduceViewport(opened(12, window, { zoomMode: 'custom', zoomScale }), {
            type: 'showSheet',
            sheet,
          }),
        );
        expect(sheetInView(layout, camera)).toBe(sheet);
      },
    ),
  );
});

test('a saved place reopens as it was, and a new sheet moves nothing', () => {
  fc.assert(
    fc.property(windows, histories, (window, history) => {
      const state = atRest(play(opened(4, window), history));
      expectSameCamera(opened(4, state.layout.window, restingPlace(state)).camera, state.camera);
      const grown = reduceViewport(state, {
        type: 'setLayout',
        change: { content: { width: 612, height: 5 * 792 } },
      });
      expect(grown.camera).toEqual(state.camera);
    }),
  );
});

test('a new window waits for the stroke in hand, and is then followed as usual', () => {
  fc.assert(
    fc.property(windows, windows, fc.constantFrom('fit', 'sheet'), (first, second, zoomMode) => {
      const start = opened(5, first, { zoomMode, top: 900 });
      const resize = { type: 'setLayout', change: { window: second } };
      const held = reduceViewport(start, {
        type: 'freeze',
        camera: start.camera,
      });
      const resized = reduceViewport(held, resize);
      expect(resized.camera).toEqual(start.camera);
      expect(reduceViewport(resized, { type: 'unfreeze' })).toEqual(reduceViewport(start, resize));
    }),
  );
});
