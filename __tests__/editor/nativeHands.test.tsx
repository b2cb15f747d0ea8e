/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { WritingArea } from '@/components/editor/WritingArea';
import { useInkCanvas } from '@/hooks/useInkCanvas';
import '@/i18n';
import { sweepTouches } from '@/ink/erase';
import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { pageBox } from '@/notebook/paper';
import { chooseFingerDraw } from '@/store/fingerDraw';
import { useSettings } from '@/store/settings';
import { toPage } from '@/viewport/camera/camera';
import { gestureScripts } from '../support/gestureScripts';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

const TOOLBAR = 101;
const PEN_ID = 9;
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

beforeEach(() => {
  jest.useFakeTimers();
  useSettings.setState(useSettings.getInitialState());
});

async function openCanvas() {
  const document = { draft: new Draft(), view: FIRST_VIEW, saveView() {}, setPenDown() {} };
  const report = jest.fn();
  function Harness() {
    const opened = useInkCanvas(document);
    report(opened.canvas);
    return <WritingArea {...opened} paper="plain" pageColor="black" />;
  }
  render(<Harness />);
  fireEvent(screen.getByTestId('editor-canvas'), 'layout', {
    nativeEvent: { layout: { width: 1024, height: 1366 - TOOLBAR } },
  });
  await wait(100);
  return report.mock.lastCall[0];
}

/** Hands that emit only what each native source really does. */
function nativeHands({ pointerEvents = true } = {}) {
  const down = new Map();
  let firstType;
  const pointerEvent = (name, id, { x, y, pressure = 0.5 }) => {
    const nativeEvent = {
      pointerId: id,
      pointerType: id === PEN_ID ? 'pen' : 'touch',
      clientX: x,
      clientY: y,
      pressure: Platform.OS === 'ios' ? pressure : 0.5,
    };
    if (pointerEvents) fireEvent(screen.getByTestId('pointer-surface'), name, { nativeEvent });
  };
  const touchEvent = async (handler, spots) => {
    const changedTouches = spots.map(([id, { x, y }]) => ({
      id,
      x,
      y: y - TOOLBAR,
      absoluteX: x,
      absoluteY: y,
    }));
    act(() =>
      getByGestureTestId('touches').handlers[handler](
        { changedTouches, numberOfTouches: down.size, pointerType: firstType },
        { fail() {} },
      ),
    );
    await wait(16);
  };
  const land = async (id, spot) => {
    if (down.size === 0) firstType = id === PEN_ID ? PointerType.STYLUS : PointerType.TOUCH;
    down.set(id, spot);
    // The two sources reach React Native's thread in either order.
    if (Platform.OS === 'ios') pointerEvent('pointerDown', id, spot);
    await touchEvent('onTouchesDown', [[id, spot]]);
    if (Platform.OS !== 'ios') pointerEvent('pointerDown', id, spot);
  };
  const move = async (spots) => {
    const moved = Object.entries(spots).map(([id, spot]) => [Number(id), spot]);
    for (const [id, spot] of moved) down.set(id, spot);
    // Moves are merged, and only that of the last pointer to land gets through.
    pointerEvent('pointerMove', ...[...down].at(-1));
    await touchEvent('onTouchesMove', moved);
  };
  const lift = async (handler, ids) => {
    const spots = ids.map((id) => [id, down.get(id)]);
    for (const id of ids) down.delete(id);
    await touchEvent(handler, spots);
  };
  const sweep = async (paths) => {
    for (const [id, path] of paths) await land(id, path[0]);
    for (let step = 1; step < paths[0][1].length; step++)
      await move(Object.fromEntries(paths.map(([id, path]) => [id, path[step]])));
    for (const [id] of paths) await lift('onTouchesUp', [id]);
  };
  return {
    wait,
    pen: {
      async hover(spot) {
        pointerEvent('pointerMove', PEN_ID, spot);
        await wait(16);
      },
      down: (spot) => land(PEN_ID, spot),
      move: (spot) => move({ [PEN_ID]: spot }),
      up: () => lift('onTouchesUp', [PEN_ID]),
      draw: (path) => sweep([[PEN_ID, path]]),
    },
    fingers: {
      down: land,
      move,
      up: (id) => lift('onTouchesUp', [id]),
      cancel: () => lift('onTouchesCancelled', [...down.keys()]),
      sweep: (...paths) => sweep([...paths.entries()]),
    },
  };
}

function observerOf({ editor, viewport }) {
  const restingCamera = async () => {
    do await wait(100);
    while (viewport.state.get().animation);
    return viewport.state.get().camera;
  };
  return {
    percent: async () => Math.round((await restingCamera()).scale * 100),
    async inkAt({ x, y }) {
      const camera = await restingCamera();
      const spot = toPage(camera, { screenX: x, screenY: y - TOOLBAR });
      return editor.page
        .marksIn(pageBox(3))
        .strokes.some((stroke) => sweepTouches(stroke, [spot, spot], 1 / camera.scale));
    },
    fingerDraw: async () => useSettings.getState().fingerDraw,
    async toggleFingerDraw() {
      act(() => chooseFingerDraw(!useSettings.getState().fingerDraw));
      await wait(50);
    },
    async undoSteps() {
      let steps = 0;
      for (; editor.status.getState().canUndo; steps++) act(() => editor.undo());
      return steps;
    },
  };
}

test.each(Object.entries(gestureScripts))('%s', async (_name, play) => {
  await play(nativeHands(), observerOf(await openCanvas()), expect);
});

test('a lone pen still writes if pointer events never come', async () => {
  const page = observerOf(await openCanvas());
  await nativeHands({ pointerEvents: false }).pen.draw([
    { x: 300, y: 400 },
    { x: 400, y: 400 },
  ]);
  await wait(200);
  expect(await page.inkAt({ x: 350, y: 400 })).toBe(true);
});

test('a whole drawing moves between canvases, and a bad blob changes nothing', async () => {
  const first = await openCanvas();
  await nativeHands().pen.draw([
    { x: 300, y: 400 },
    { x: 400, y: 400 },
  ]);
  const blob = first.getData();
  screen.unmount();
  const second = await openCanvas();
  const changed = jest.fn();
  second.onStrokeChanged(changed);
  act(() => second.setData(blob));
  expect(() => second.setData(blob.slice(0, -4))).toThrow('Malformed stroke');
  expect(second.getData()).toEqual(blob);
  expect(changed).toHaveBeenCalledTimes(1);
});
