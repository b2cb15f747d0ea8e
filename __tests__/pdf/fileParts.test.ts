import { PNG } from 'pngjs';
import { bitmaps } from '@/canvas/bitmaps';
import { pdfExporter } from '@/pdf/exporter';
import { alphaOf } from '@/pdf/pngAlpha';
import { atOnce } from '@/work/steps';
import { seededRandom } from '../support/handwriting';
import { isDark, readPdf } from '../support/readPdf';
import { across, documentOf, typed } from './documents';

jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));

afterEach(() => jest.restoreAllMocks());

const bytesOf = async (added) => (await pdfExporter.render(documentOf(added))).file.bytes;

/** One letter's picture: red, in bands that are clear, half clear and solid. */
function bands(options): Buffer {
  const png = new PNG({ width: 60, height: 84 });
  for (let pixel = 0; pixel < 60 * 84; pixel++)
    png.data.set([255, 0, 0, [0, 128, 255][Math.floor((pixel % 60) / 20)]], 4 * pixel);
  return PNG.sync.write(png, options);
}

async function bandsShownFor(text: string, options = {}) {
  const painted = {
    paint() {},
    toPngBase64: () => bands(options).toString('base64'),
    dispose() {},
  };
  jest.spyOn(bitmaps, 'create').mockReturnValue(painted);
  const [page] = readPdf(await bytesOf({ blocks: [typed(text)] }), 2).pages;
  return [35, 43.5, 51].map((x) => page.colorAt(x, 60).join());
}

it.each([0, 1, 2, 3, 4])('reads the alpha of a PNG with filter %d', (filterType) => {
  const [png, random] = [new PNG({ width: 70, height: 50 }), seededRandom(1)];
  png.data = png.data.map(() => (random() < 0.6 ? 0 : random() * 256));
  const rows = atOnce(alphaOf(PNG.sync.write(png, { filterType })));
  expect(Buffer.concat(rows).equals(png.data.filter((_, at) => at % 4 === 3))).toBe(true);
});

it('shows letters in the color of their ink', async () => {
  expect(await bandsShownFor('文')).toEqual(['255,255,255', '127,127,127', '0,0,0']);
});

it('paints several words on one bitmap, and shows each by itself', async () => {
  const sizes = [14, 10, 18, 12];
  const blocks = sizes.map((fontSize, row) => ({
    ...typed('文'.repeat(row + 1), 36, 48 * (row + 1)),
    fontSize,
  }));
  const create = jest.spyOn(bitmaps, 'create');
  const [page] = readPdf(await bytesOf({ blocks }), 3).pages;
  expect(create).toHaveBeenCalledTimes(1);
  for (const { y, text, fontSize } of blocks) {
    const shown = page.boxOf(isDark, { left: 0, right: 612, top: y - 12, bottom: y + 36 });
    const expected = [36, y + 18 - fontSize, 36 + text.length * fontSize, y + 18];
    expect(Object.values(shown).map(Math.round)).toEqual(expected);
  }
});

it('shows an emoji in its own colors', async () => {
  expect(await bandsShownFor('😀')).toEqual(['255,255,255', '255,127,127', '255,0,0']);
});

it('shows an unusual kind of PNG by decoding it', async () => {
  const grayAndAlpha = { colorType: 4 };
  expect(atOnce(alphaOf(bands(grayAndAlpha)))).toBeNull();
  expect(await bandsShownFor('文', grayAndAlpha)).toEqual([
    '255,255,255',
    '170,170,170',
    '85,85,85',
  ]);
});

// Readers mend these without a word, so drawing a page does not check them.
it('says where each object starts, and how long each stream is', async () => {
  const bytes = await bytesOf({ blocks: [typed('Café 文 😀')], strokes: [across(900)] });
  const file = Buffer.from(bytes).toString('latin1');
  const table = file.slice(Number(/startxref\n(\d+)\n%%EOF$/.exec(file)[1]));
  const objects = [...file.matchAll(/^(\d+) 0 obj$/gm)];
  const size = objects.length + 1;
  const rows = objects.map(({ index }) => `${String(index).padStart(10, '0')} 00000 n \n`);
  expect(objects.map(([, number]) => Number(number))).toEqual(rows.map((_, row) => row + 1));
  expect(table.split('trailer')[0]).toBe(`xref\n0 ${size}\n0000000000 65535 f \n${rows.join('')}`);
  expect(table).toContain(`/Size ${size}\n`);
  const streams = [...file.matchAll(/\/Length (\d+)\n>>\nstream\n/g)];
  expect(streams).toHaveLength(file.split('endstream').length - 1);
  for (const { 0: head, 1: length, index } of streams)
    expect(file.startsWith('\nendstream', index + head.length + Number(length))).toBe(true);
});
