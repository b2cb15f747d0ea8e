import * as fc from 'fast-check';
import { toPage, toScreen } from '@/viewport/camera/camera';
import { reduceViewport } from '@/viewport/camera/reducer';
import { atRest, opened, real, windows } from '../support/cameras';

const TABLET = { width: 820, height: 1080 };
const after = (state, ...events) =>
  events.reduce((now, event) => reduceViewport(now, event), state);
const pair = (gap: number, screenY: number) =>
  [-1, 1].map((side, id) => ({ id, screenX: 400 + (side * gap) / 2, screenY }));
const landing = (touches) => touches.map((touch) => ({ type: 'touchDown', touch, time: 0 }));
const moving = (touches) => ({ type: 'touchesMove', touches, time: 0 });

test('a two-finger scroll keeps its zoom in every frame, though the fingers drift', () => {
  fc.assert(
    fc.property(real(40, 200), real(-18, 18), (gap, drift) => {
      const start = opened(9, TABLET, { top: 2000 });
      let state = after(start, ...landing(pair(gap, 800)));
      for (let step = 1; step <= 25; step++) {
        const touches = pair(gap + (drift * step) / 25, 800 - 10 * step);
        state = after(state, ...touches.map((touch) => moving([touch])));
        expect(state.camera.scale).toBe(start.camera.scale);
      }
    }),
  );
});

test('a pinch that grows out of a scroll starts with no jump, and ends as the fingers ask', () => {
  const start = opened(9, TABLET, { top: 2000 });
  let state = after(start, ...landing(pair(100, 800)), moving(pair(100, 500)));
  for (let gap = 101; gap <= 200; gap++) {
    const { scale } = state.camera;
    state = after(state, moving(pair(gap, 500)));
    expect(state.camera.scale / scale).toBeGreaterThanOrEqual(1);
    expect(state.camera.scale / scale).toBeLessThan(1.021);
  }
  expect(state.camera.scale).toBeCloseTo(2 * start.camera.scale, 9);
});

test('the page eases after a finger that is believed late, and loses none of its way', () => {
  const start = opened(9, TABLET, { top: 2000 });
  const [from, to] = [800, 680].map((screenY) => [{ id: 0, screenX: 400, screenY }]);
  let state = after(start, { type: 'touchesJoin', ids: [0], from, since: 0, to, time: 200 });
  const scrolled = () => (state.camera.top - start.camera.top) * start.camera.scale;
  expect(scrolled()).toBe(0);
  for (let frame = 0; frame < 8; frame++) {
    const before = scrolled();
    state = after(state, { type: 'tick', elapsed: 16 });
    expect(scrolled() - before).toBeLessThan(32);
  }
  expect(scrolled()).toBeCloseTo(120, 6);
});

test('a pen that lands during a change of view holds it there, and it ends afterwards', () => {
  const easing = after(
    opened(9, TABLET),
    { type: 'showView', mode: 'actual' },
    { type: 'tick', elapsed: 16 },
  );
  const frozen = after(
    easing,
    { type: 'freeze', camera: easing.camera },
    { type: 'tick', elapsed: 16 },
  );
  expect(frozen.camera).toEqual(easing.camera);
  expect(atRest(after(frozen, { type: 'unfreeze' })).camera.scale).toBe(1);
});

test('the place being written stays in any new window, at any zoom', () => {
  const views = fc.record({
    zoomMode: fc.constantFrom('fit', 'custom'),
    zoomScale: real(2.4, 4),
    top: real(0, 5000),
  });
  fc.assert(
    fc.property(
      windows,
      fc.array(windows),
      views,
      real(0.05, 0.95),
      real(0.05, 0.95),
      (first, later, view, across, down) => {
        let state = opened(20, first, view);
        const focus = toPage(state.camera, {
          screenX: across * first.width,
          screenY: down * first.height,
        });
        state = after(state, { type: 'setFocus', focus });
        for (const window of later) {
          state = after(state, { type: 'setLayout', change: { window } });
          const { screenX, screenY } = toScreen(state.camera, focus);
          expect(
            Math.min(screenX, screenY, window.width - screenX, window.height - screenY),
          ).toBeGreaterThan(0);
        }
      },
    ),
  );
});

test('a place that has been scrolled away is not brought back', () => {
  const start = opened(9, TABLET, { top: 3000 });
  const turn = { type: 'setLayout', change: { window: { width: 1180, height: 720 } } };
  expect(after(start, { type: 'setFocus', focus: { x: 300, y: 100 } }, turn).camera.top).toBe(3000);
});
