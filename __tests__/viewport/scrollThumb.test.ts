import { sheetInView } from '@/viewport/camera/layout';
import { reduceViewport } from '@/viewport/camera/reducer';
import { thumbTop } from '@/viewport/camera/scrollThumb';
import { opened } from '../support/cameras';
import { runningCanvas } from '../support/runningCanvas';

jest.useFakeTimers();

const WINDOW = { width: 800, height: 662 };
const ZOOMED = { zoomMode: 'custom', zoomScale: 3 };

function dragDown({ kind, screenX = 794, size = 0, view = {}, fingerDraw = false }) {
  const { canvas, point } = runningCanvas({ window: WINDOW, view, sheets: 100 });
  canvas.setFingerDraw(fingerDraw);
  for (let step = 0; step <= 31; step++) {
    const phase = step === 0 ? 'down' : step > 30 ? 'up' : 'move';
    point(kind, phase, { screenX, screenY: 30 + 10 * Math.min(step, 30) }, { size });
    jest.advanceTimersByTime(16);
  }
  jest.advanceTimersByTime(2000);
  const state = canvas.viewport.state.get();
  return {
    moved: Math.round(thumbTop(state) - 3),
    sheet: sheetInView(state.layout, state.camera),
    strokes: canvas.draft.strokesOn(0).length,
  };
}

test.each([
  ['a finger', { kind: 'touch', size: 30, screenX: 765 }],
  ['a finger that could draw', { kind: 'touch', size: 30, fingerDraw: true }],
  ['a mouse', { kind: 'mouse' }],
  ['a pen beside the paper', { kind: 'pen' }],
])('%s drags the scroll indicator, which stays under it', (_name, pointer) => {
  expect(dragDown(pointer)).toEqual({ moved: 300, sheet: 50, strokes: 0 });
});

test.each([
  ['a pen on the paper under it writes', { kind: 'pen', view: ZOOMED }, 1],
  ['a finger near it draws', { kind: 'touch', size: 30, screenX: 770, fingerDraw: true }, 1],
  ['a palm on it does nothing', { kind: 'touch', size: 100 }, 0],
])('%s', (_name, pointer, strokes) => {
  expect(dragDown(pointer)).toEqual({ moved: 0, sheet: 0, strokes });
});

test('a pinch with one finger on it is still a pinch', () => {
  const before = opened(100, WINDOW);
  const touch = (id, screenX) => ({ id, screenX, screenY: 30 });
  const after = [
    { type: 'touchDown', touch: touch(0, 790), time: 0 },
    { type: 'touchDown', touch: touch(1, 590), time: 0 },
    { type: 'touchesMove', touches: [touch(1, 390)], time: 16 },
  ].reduce((state, event) => reduceViewport(state, event), before);
  expect(after.camera.scale).toBeCloseTo(2 * before.camera.scale);
});
