import * as fc from 'fast-check';
import { visibleBox } from '@/viewport/camera/camera';
import { reduceViewport } from '@/viewport/camera/reducer';
import { initialViewportState } from '@/viewport/camera/state';
import { FITTED_AT_START } from '@/viewport/camera/views';
import { atRest, windows } from '../support/cameras';

const heights = fc.integer({ min: 150, max: 900 });

const shown = (layout, window, ...events) =>
  [{ type: 'setLayout', change: { window } }, ...events].reduce(
    (state, event) => atRest(reduceViewport(state, event)),
    initialViewportState({ bottomInset: 0, ...layout }, FITTED_AT_START),
  );

function leastGap({ camera, layout }, height: number) {
  const { left, top, right, bottom } = visibleBox(camera, layout.window);
  return Math.min(-left, -top, right - 480, bottom - height) * camera.scale;
}

test('Fit shows all of a figure, as large as any window allows', () => {
  fc.assert(
    fc.property(heights, windows, windows, (height, first, window) => {
      const figure = { content: { width: 480, height }, gutter: 2 };
      expect(leastGap(shown(figure, first), height)).toBeCloseTo(2);
      const turned = shown(figure, first, { type: 'setLayout', change: { window } });
      expect(leastGap(turned, height)).toBeCloseTo(2);
    }),
  );
});

test('Whole picture goes back to the drawing at the head of a long diagram', () => {
  fc.assert(
    fc.property(heights, windows, (pictureHeight, window) => {
      const whole = shown(
        { content: { width: 480, height: 6000 }, pictureHeight },
        window,
        { type: 'scrollBy', by: { screenX: 0, screenY: 2000 } },
        { type: 'showView', mode: 'sheet' },
      );
      expect(leastGap(whole, pictureHeight)).toBeCloseTo(12);
    }),
  );
});
