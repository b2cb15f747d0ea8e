import { bitmaps } from '@/canvas/bitmaps';
import { pdfExporter } from '@/pdf/exporter';
import { isDark, readPdf } from '../support/readPdf';
import { across, documentOf, typed } from './documents';

jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));

afterEach(() => jest.restoreAllMocks());

const bytesOf = async (added) => (await pdfExporter.render(documentOf(added))).file.bytes;

/** One letter's picture: red, in bands that are clear, half clear and solid. */
function bands({ width, height }) {
  const rgba = new Uint8Array(4 * width * height);
  for (let pixel = 0; pixel < width * height; pixel++)
    rgba.set([255, 0, 0, [0, 128, 255][Math.floor((3 * (pixel % width)) / width)]], 4 * pixel);
  return { paint() {}, toRgba: () => rgba, dispose() {} };
}

async function bandsShownFor(text: string) {
  jest.spyOn(bitmaps, 'create').mockImplementation(bands);
  const [page] = readPdf(await bytesOf({ blocks: [typed(text)] }), 2).pages;
  return [35, 43.5, 51].map((x) => page.colorAt(x, 60).join());
}

it('shows letters in the color of their ink', async () => {
  expect(await bandsShownFor('文')).toEqual(['255,255,255', '127,127,127', '0,0,0']);
});

it('shows each word at its own size and place', async () => {
  const sizes = [14, 10, 18, 12];
  const blocks = sizes.map((fontSize, row) => ({
    ...typed('文'.repeat(row + 1), 36, 48 * (row + 1)),
    fontSize,
  }));
  const [page] = readPdf(await bytesOf({ blocks }), 3).pages;
  for (const { y, text, fontSize } of blocks) {
    const shown = page.boxOf(isDark, { left: 0, right: 612, top: y - 12, bottom: y + 36 });
    const expected = [36, y + 18 - fontSize, 36 + text.length * fontSize, y + 18];
    expect(Object.values(shown).map(Math.round)).toEqual(expected);
  }
});

it('shows an emoji in its own colors', async () => {
  expect(await bandsShownFor('😀')).toEqual(['255,255,255', '255,127,127', '255,0,0']);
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
