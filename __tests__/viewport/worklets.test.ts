import { pageOnScreen } from '@/canvas/placement';
import { reduceViewport } from '@/viewport/camera/reducer';
import { initialViewportState } from '@/viewport/camera/state';

/** Rebuilds a worklet from its code and closure alone, as a device's UI thread does. */
function onOwnRuntime(worklet, name = 'worklet') {
  if (!worklet.__initData) throw new Error(`${name} is called on the UI thread, but is no worklet`);
  const entries = Object.entries(worklet.__closure).map(([key, value]) => {
    if (value === undefined) throw new Error(`${name} captures ${key} before it is defined`);
    return [key, typeof value === 'function' ? onOwnRuntime(value, key) : value];
  });
  return new Function(`return ${worklet.__initData.code}`)().bind({
    __closure: Object.fromEntries(entries),
  });
}

test('the camera needs nothing that the UI thread lacks', () => {
  const touch = (id, screenX) => ({ id, screenX, screenY: 300 });
  const events = [
    { type: 'setLayout', change: { window: { width: 800, height: 600 } } },
    { type: 'touchDown', touch: touch(0, 300), time: 0 },
    { type: 'touchDown', touch: touch(1, 400), time: 0 },
    { type: 'touchesMove', touches: [touch(1, 500)], time: 16 },
    { type: 'touchUp', id: 0, time: 32 },
    { type: 'touchUp', id: 1, time: 32 },
    { type: 'showView', mode: 'sheet' },
    { type: 'tick', elapsed: 16 },
    { type: 'zoomByStep', direction: 1 },
    { type: 'pageTouched' },
    {
      type: 'touchesJoin',
      ids: [2],
      from: [touch(2, 300)],
      since: 40,
      to: [touch(2, 200)],
      time: 90,
    },
    { type: 'tick', elapsed: 16 },
    { type: 'freeze', camera: { left: 0, top: 100, scale: 5 } },
    { type: 'setFocus', focus: { x: 100, y: 200 } },
    { type: 'setLayout', change: { window: { width: 600, height: 300 } } },
    { type: 'unfreeze' },
    { type: 'slide', from: { left: 0, top: 0, scale: 1 }, by: { x: 50, y: 0 } },
    { type: 'scrollBy', by: { screenX: 0, screenY: -99_999 } },
    { type: 'touchDown', touch: { id: 3, screenX: 595, screenY: 30 }, time: 200 },
    { type: 'touchesMove', touches: [{ id: 3, screenX: 595, screenY: 90 }], time: 216 },
    { type: 'touchUp', id: 3, time: 232 },
    { type: 'showSheet', sheet: 1 },
    { type: 'reveal', region: { left: 0, top: 900, right: 1, bottom: 924 } },
  ];
  const start = initialViewportState(
    { content: { width: 612, height: 2376 }, sheetHeight: 792, bottomInset: 0 },
    { zoomMode: 'fit', zoomScale: 1, left: 0, top: 0 },
  );
  const end = events.reduce((state, event) => reduceViewport(state, event), start);
  const reduceThere = onOwnRuntime(reduceViewport);
  expect(events.reduce((state, event) => reduceThere(state, event), start)).toEqual(end);
  expect(onOwnRuntime(pageOnScreen)(end, 2)).toEqual(pageOnScreen(end, 2));
});
