/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { line } from '../../e2e/support/hands';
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
import { at, gestureScripts } from '../support/gestureScripts';
import { nativeHands, TOOLBAR, waitInReact as wait } from '../support/nativeHands';
import { palm, palmScripts } from '../support/palmScripts';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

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

function observerOf({ editor, viewport }) {
  const restingCamera = async () => {
    do await wait(100);
    while (viewport.state.get().animation);
    return viewport.state.get().camera;
  };
  return {
    framesPass: () => wait(200),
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

test.each(Object.entries({ ...gestureScripts, ...palmScripts }))('%s', async (_name, play) => {
  const page = observerOf(await openCanvas());
  await play(nativeHands(), page, expect);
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

test("Android's typeless eraser end erases, also beside a palm, and the tip writes on", async () => {
  const page = observerOf(await openCanvas());
  const across = line(at(350, 370), at(350, 430));
  await nativeHands().pen.draw(line(at(300, 400), at(400, 400)));
  const turnedOver = nativeHands({ penType: '' });
  await turnedOver.fingers.down(0, palm(at(600, 600)));
  await turnedOver.pen.draw(across);
  await turnedOver.fingers.up(0);
  expect([await page.inkAt(at(310, 400)), await page.inkAt(at(350, 380))]).toEqual([false, false]);
  await nativeHands().pen.draw(across);
  expect(await page.inkAt(at(350, 380))).toBe(true);
});

test('neither a hovering pen nor a resting palm changes the state that redraws the canvas', async () => {
  const { viewport } = await openCanvas();
  const { pen, fingers } = nativeHands();
  await pen.draw([at(300, 400)]);
  await wait(100);
  const before = viewport.state.get();
  for (const spot of line(at(300, 400), at(400, 400))) await pen.hover(spot);
  await fingers.sweep(line(at(600, 600), at(700, 600)).map(palm));
  expect(viewport.state.get()).toBe(before);
});

if (Platform.OS === 'android')
  test('the open field shares a touch with the page, and gives it up once it scrolls', async () => {
    const canvas = await openCanvas();
    act(() => chooseFingerDraw(false));
    act(() => canvas.editor.typeAt({ x: 100, y: 100 }));
    await wait(100);
    const fieldHasTouch = () => getByGestureTestId('field').config.enabled;
    const { fingers } = nativeHands();
    await fingers.down(0, at(300, 280));
    expect(fieldHasTouch()).toBe(true);
    await fingers.move({ 0: at(300, 240) });
    await wait(50);
    expect(fieldHasTouch()).toBe(false);
    await fingers.up(0);
    await wait(50);
    expect(fieldHasTouch()).toBe(true);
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
