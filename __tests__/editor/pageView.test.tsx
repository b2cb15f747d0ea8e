/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { line } from '../../e2e/support/hands';
import { InkCanvas } from '@/canvas/inkCanvas';
import { PageView } from '@/canvas/PageView';
import { WritingArea } from '@/components/editor/WritingArea';
import { useInkCanvas } from '@/hooks/useInkCanvas';
import '@/i18n';
import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { switchKeyboard, useActiveTools, useToolChoices } from '@/store/tools';
import { nativeHands, TOOLBAR, waitInReact as wait } from '../support/nativeHands';
import { around, BLACK, isInk, pagePixels, shownCanvas } from '../support/pagePixels';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());
jest.useFakeTimers();

test('Skia is given a new scene only for a new colour', () => {
  const source = new InkCanvas(new Draft(), FIRST_VIEW, {});
  const page = (pageColor) => (
    <PageView source={source} paper="plain" pageColor={pageColor} deskColor="#888" />
  );
  const scene = () => screen.UNSAFE_getByType('SkiaCanvas').props.children;
  render(page('black'));
  const first = scene();
  screen.rerender(page('black'));
  expect(scene() === first).toBe(true);

  screen.rerender(page('white'));
  const fills = screen.UNSAFE_getAllByType('SkiaFill').map(({ props }) => props.color);
  expect(fills).toEqual(['#888', PAGE_LOOKS.white.page]);
});

/** The page fits it at 100%, with 12 points of desk on each side. */
const WINDOW = { width: 636, height: 400 };
const MIDDLE = { x: 318, y: TOOLBAR + 200 };
const beside = (x: number, y = 0) => ({ x: MIDDLE.x + x, y: MIDDLE.y + y });
const STROKE = line(beside(-50), beside(50), 10);
const REST_MS = 1500;

const inkBox = () => pagePixels().boxOf(isInk, around(MIDDLE, 150));
const widthOf = ({ left, right }) => right - left;
const middleOf = ({ top, bottom }) => (top + bottom) / 2;

async function openPage() {
  const window = { ...WINDOW, scale: 1, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  const document = { draft: new Draft(), view: FIRST_VIEW, saveView() {} };
  function Page() {
    return <WritingArea {...useInkCanvas(document)} paper="plain" pageColor="black" />;
  }
  useToolChoices.setState({ pen: { color: 'default', size: 'broad' } });
  render(<Page />);
  fireEvent(screen.getByTestId('editor-canvas'), 'layout', { nativeEvent: { layout: WINDOW } });
  await wait(100);
  return nativeHands();
}

async function openPageWithStroke() {
  const hands = await openPage();
  await hands.pen.draw(STROKE);
  await wait(REST_MS);
  return hands;
}

async function undo() {
  act(() => shownCanvas().editor.undo());
  await wait(100);
}

describe('the pixels of the scene', () => {
  test('a stroke shows under the pen, and stays there once it lifts', async () => {
    const { pen } = await openPage();
    const { colorAt } = pagePixels();
    expect([colorAt(11, 300), colorAt(12, 300), inkBox()]).toEqual([[221, 225, 231], BLACK, null]);

    await pen.down(STROKE[0]);
    for (const spot of STROKE.slice(1, 6)) await pen.move(spot);
    expect([beside(-45), beside(-5), beside(20)].map(pagePixels().hasInkAt)).toEqual([
      true,
      true,
      false,
    ]);
    for (const spot of STROKE.slice(6)) await pen.move(spot);
    await pen.up();
    await wait(REST_MS);
    const ink = inkBox();
    expect(ink.left).toBeCloseTo(MIDDLE.x - 50, -0.7);
    expect(ink.right).toBeCloseTo(MIDDLE.x + 50, -0.7);
    expect(middleOf(ink)).toBe(MIDDLE.y);
  });

  test('a pinch enlarges the ink about the fingers, and it is sharp again at rest', async () => {
    const { fingers } = await openPageWithStroke();
    const grayRows = () => {
      const { colorAt } = pagePixels();
      const across = Array.from({ length: 30 }, (_, y) => colorAt(MIDDLE.x, MIDDLE.y - 15 + y));
      return across.filter(([red]) => red > 0 && red < 255).length;
    };
    const before = inkBox();
    await fingers.down(0, beside(-60));
    await fingers.down(1, beside(60));
    for (let reach = 65; reach <= 150; reach += 5)
      await fingers.move({ 0: beside(-reach), 1: beside(reach) });
    await wait(100);
    const [pinched, blurred] = [inkBox(), grayRows()];
    expect(widthOf(pinched) / widthOf(before)).toBeCloseTo(2.5, 1);
    expect(middleOf(pinched)).toBeCloseTo(MIDDLE.y, -0.5);

    await fingers.up(0);
    await fingers.up(1);
    await wait(REST_MS);
    expect(widthOf(inkBox())).toBeCloseTo(widthOf(pinched), -1);
    expect(grayRows()).toBeLessThanOrEqual(2);
    expect(blurred).toBeGreaterThan(2);
  });

  test('a scroll moves the ink with the fingers', async () => {
    const { fingers } = await openPageWithStroke();
    const before = inkBox();
    await fingers.down(0, beside(-60, 100));
    await fingers.down(1, beside(60, 100));
    for (let y = 90; y >= 0; y -= 10) await fingers.move({ 0: beside(-60, y), 1: beside(60, y) });
    await wait(300);
    await fingers.up(0);
    await fingers.up(1);
    await wait(REST_MS);
    expect(inkBox()).toEqual({ ...before, top: before.top - 100, bottom: before.bottom - 100 });
  });

  test.each([
    ['stroke', [false, false, false]],
    ['part', [true, false, true]],
  ])('the %s eraser takes ink away, and Undo brings it back', async (eraser, remaining) => {
    const { pen } = await openPageWithStroke();
    const inked = () => [beside(-40), MIDDLE, beside(40)].map(pagePixels().hasInkAt);
    act(() => {
      useToolChoices.setState({ eraser });
      useActiveTools.setState({ tool: 'eraser' });
    });
    await pen.draw(line(beside(0, -40), beside(0, 40), 4));
    await wait(100);
    expect(inked()).toEqual(remaining);
    await undo();
    expect(inked()).toEqual([true, true, true]);
    await undo();
    expect(inkBox()).toBeNull();
  });

  test('typed text is left to the field while that is open, and then painted', async () => {
    const { pen } = await openPage();
    act(() => switchKeyboard(true));
    await pen.draw([beside(-100)]);
    fireEvent.changeText(screen.getByTestId('text-field'), 'Two rivers');
    await wait(100);
    const row = { left: 12, top: MIDDLE.y - 30, right: 624, bottom: MIDDLE.y + 30 };
    expect(pagePixels().boxOf(isInk, row)).toBeNull();
    act(() => switchKeyboard(false));
    await wait(100);
    const words = pagePixels().boxOf(isInk, row);
    const [{ x, y, fontSize }] = shownCanvas().editor.draft.blocks;
    expect(words.left).toBeCloseTo(12 + x, -0.7);
    expect(words.bottom).toBeCloseTo(TOOLBAR + 12 + y + 18, -0.5);
    expect(widthOf(words) / fontSize).toBeCloseTo(5, 0);
    await undo();
    expect(pagePixels().boxOf(isInk, row)).toBeNull();
  });
});

test('a closed page disposes of every picture, though none in the background', async () => {
  const { pen } = await openPage();
  const recording = jest.spyOn(
    Object.getPrototypeOf(Skia.PictureRecorder()),
    'finishRecordingAsPicture',
  );
  const alive = () => recording.mock.results.filter(({ value }) => !value.ref.isDeleted()).length;
  await pen.draw(STROKE);
  await pen.down(beside(0, 50));
  await pen.move(beside(40, 50));
  await wait(REST_MS);
  expect(alive()).toBe(2);

  screen.unmount();
  const listening = jest.mocked(AppState.addEventListener).mockClear();
  AppState.currentState = 'background';
  await wait(REST_MS);
  expect(alive()).toBe(2);
  AppState.currentState = 'active';
  for (const [, listener] of listening.mock.calls) listener('active');
  await wait(REST_MS);
  expect(alive()).toBe(0);
});
