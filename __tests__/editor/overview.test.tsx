/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { sheetDrawer } from '@/canvas/thumbnail';
import { SheetGrid } from '@/components/editor/overview/SheetGrid';
import '@/i18n';
import { strokeThrough } from '@/ink/stroke';
import { add } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

const STYLE = { paper: 'plain', pageColor: 'black' };

test('a thumbnail shows the lines and dots of its own sheet, and no break', async () => {
  const draft = new Draft();
  const at = (x, y) => ({ x, y: 999 * 792 + y, pressure: 0.5 });
  const strokes = [[at(90, 180), at(270, 180), at(270, 360)], [at(451, 451)]].map((path) =>
    strokeThrough(path, { nib: 'pen', color: 'default', width: 9 }, draft.takeStrokeId()),
  );
  draft.perform(add({ strokes }));
  const png = await sheetDrawer(draft, STYLE)(999, new AbortController().signal);
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBase64(png));
  const pixel = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  };
  const red = ([x, y]) => image.readPixels(x, y, pixel)[0];
  for (const inked of [
    [60, 60],
    [90, 90],
    [150, 150],
  ])
    expect(red(inked)).toBeGreaterThan(200);
  for (const blank of [
    [75, 75],
    [100, 0],
  ])
    expect(red(blank)).toBe(0);
});

test('a sheet that is scrolled past before its turn is not drawn', async () => {
  const passed = new AbortController();
  const drawing = sheetDrawer(new Draft(), STYLE)(0, passed.signal);
  passed.abort();
  expect(await drawing).toBeNull();
});

test('of 1,000 sheets it draws only those around the current one', async () => {
  const [draw, onChoose] = [jest.fn(async () => 'cGljdHVyZQ=='), jest.fn()];
  render(
    <SheetGrid count={1000} current={700} pageColor="black" draw={draw} onChoose={onChoose} />,
  );
  const layout = { width: 720, height: 740 };
  await act(async () =>
    fireEvent(screen.getByTestId('sheet-grid'), 'layout', { nativeEvent: { layout } }),
  );
  for (const [sheet] of draw.mock.calls) expect(Math.abs(sheet - 700)).toBeLessThan(16);
  expect(draw).toHaveBeenCalledWith(700, expect.anything());
  expect(screen.getByLabelText('Sheet 701 of 1000')).toBeSelected();
  fireEvent.press(screen.getByLabelText('Sheet 703 of 1000'));
  expect(onChoose).toHaveBeenCalledWith(702);
});
