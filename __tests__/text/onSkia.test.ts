/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { bitmaps } from '@/canvas/bitmaps';
import { cellBoxesOf } from '@/notebook/text/cellBoxes';
import { layOutParagraph } from '@/notebook/text/layout';
import { runsOf } from '@/notebook/text/runs';

jest.mock('@shopify/react-native-skia', () => require('../support/skia').skiaWithPageFont());

const MEASURE = { width: 200, fontSize: 14 };
const [WIDTH, HEIGHT] = [800, 96];

beforeAll(() => bitmaps.loadFont());

function inkedPixels(runs) {
  const area = { origin: { x: 0, y: 0 }, density: 4, width: WIDTH, height: HEIGHT };
  const bitmap = bitmaps.create(area, 'clear');
  bitmap.paint({ left: 0, top: 0, right: 200, bottom: 24 }, (painter) => {
    painter.fillBox({ left: 0, top: 0, right: 200, bottom: 24 }, '#ffffff');
    for (const run of runs) painter.drawRun(run, { x: run.x, y: 18 }, 14, '#000000');
  });
  const data = bitmap.toRgba();
  return [...Array(WIDTH * HEIGHT).keys()].filter((pixel) => data[4 * pixel] < 128);
}

test('a device gives a picture’s colors at full strength, however faint it is', () => {
  const pixel = { left: 0, top: 0, right: 1, bottom: 1 };
  const bitmap = bitmaps.create({ origin: { x: 0, y: 0 }, density: 1, width: 2, height: 1 });
  bitmap.paint(pixel, (painter) => painter.fillBox(pixel, '#ff000080'));
  expect([...bitmap.toRgba()]).toEqual([255, 0, 0, 128, 0, 0, 0, 0]);
});

test('a device draws each letter of right-to-left text in its own place', () => {
  const text = 'שלחתי (PDF) למורה.';
  const oneByOne = inkedPixels(cellBoxesOf(text, MEASURE).flatMap((box) => runsOf([box])));
  expect(oneByOne.length).toBeGreaterThan(2000);
  expect(inkedPixels(layOutParagraph(text, MEASURE)[0])).toEqual(oneByOne);
});

test.each(['●', '○'])('a device draws %s round', (bullet) => {
  const pixels = inkedPixels(layOutParagraph(bullet, MEASURE)[0]);
  const across = new Set(pixels.map((pixel) => pixel % WIDTH)).size;
  const down = new Set(pixels.map((pixel) => Math.floor(pixel / WIDTH))).size;
  expect(across).toBeGreaterThan(30);
  expect(Math.abs(across - down)).toBeLessThanOrEqual(1);
});
