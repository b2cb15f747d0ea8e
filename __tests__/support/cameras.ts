import * as fc from 'fast-check';
import { reduceViewport } from '@/viewport/camera/reducer';
import { initialViewportState } from '@/viewport/camera/state';

export const real = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100);
export const windows = fc.record({
  width: fc.integer({ min: 280, max: 1400 }),
  height: fc.integer({ min: 200, max: 1400 }),
});

export function opened(sheets: number, window, place = {}) {
  const content = {
    content: { width: 612, height: sheets * 792 },
    sheetHeight: 792,
    bottomInset: 48,
  };
  const state = initialViewportState(content, {
    zoomMode: 'fit',
    zoomScale: 1,
    left: 0,
    top: 0,
    ...place,
  });
  return reduceViewport(state, { type: 'setLayout', change: { window } });
}

export function atRest(moving) {
  let state = moving;
  for (let frame = 0; frame < 400 && state.animation; frame++)
    state = reduceViewport(state, { type: 'tick', elapsed: 16 });
  expect(state.animation).toBeNull();
  return state;
}
