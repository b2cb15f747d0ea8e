import { bitmaps } from '@/canvas/bitmaps';
import { INK_COLORS } from '@/ink/stroke';
import { add } from '@/notebook/document/commands';
import { layOutText } from '@/notebook/text/layout';
import { cleanCopyExporters, pdfExporter } from '@/pdf/exporter';
import { denseSheet } from '../support/handwriting';
import { isDark, marginOf, readPdf } from '../support/readPdf';
import { across, documentOf, down, ink, typed } from './documents';

jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));

const WHITE = [255, 255, 255];
const BLACK = [0, 0, 0];
const isMarked = (color) => Math.min(...color) < 250;

const bytesOf = async (doc) => (await pdfExporter.render(doc)).file.bytes;
const pagesOf = async (added, paper?, scale?) =>
  readPdf(await bytesOf(documentOf(added, paper)), scale).pages;

function expectNear(box, expected, within) {
  for (const side of Object.keys(expected)) {
    expect(Math.abs(box[side] - expected[side])).toBeLessThanOrEqual(within);
  }
}

describe('pages', () => {
  it('gives an empty document one blank Letter page', async () => {
    const pages = await pagesOf({});
    expect(pages.map((page) => [page.size, page.boxOf(isMarked)])).toEqual([[[612, 792], null]]);
  });

  it('keeps empty sheets in the middle and drops those at the end', async () => {
    const strokes = [across(792 + 100), across(4 * 792 - 3)];
    const blocks = [typed(`Last${'\n'.repeat(80)}`, 36, 3 * 792)];
    const pages = await pagesOf({ strokes, blocks });
    expect(pages.map((page) => page.boxOf() !== null)).toEqual([false, true, false, true]);
  });

  it('counts a last sheet as empty when only the rim of a stroke reaches it', async () => {
    const rim = across(790, { nib: 'marker', color: 'yellow', width: 20 });
    expect(await pagesOf({ strokes: [rim, across(791)] })).toHaveLength(1);
    expect(await pagesOf({ strokes: [down(100, 780, 797)] })).toHaveLength(2);
    expect(await pagesOf({ strokes: [ink([[100, 793]])] })).toHaveLength(2);
    const [, middle] = await pagesOf({ strokes: [rim, across(2000)] });
    expectNear(middle.boxOf(isMarked), { top: 0, bottom: 8 }, 1);
  });

  it.each([
    ['plain', WHITE, WHITE],
    ['ruled', [217, 217, 217], WHITE],
    ['grid', [217, 217, 217], [217, 217, 217]],
  ])('draws %s paper in light grey on every page', async (paper, rule, column) => {
    for (const page of await pagesOf({ strokes: [across(900)] }, paper, 4)) {
      expect([page.colorAt(30, 42), page.colorAt(42, 30)]).toEqual([rule, column]);
      expect(page.colorAt(30, 1.5)).toEqual(WHITE);
    }
  });

  it('names the document and nothing else', async () => {
    const doc = documentOf({ blocks: [typed('Text')] });
    doc.info.title = 'Café (draft) \\ 文 >>';
    const bytes = await bytesOf(doc);
    expect(readPdf(bytes).info.Title).toBe(doc.info.title);
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(
      /\/(Producer|Creator|Author|CreationDate|ModDate|Metadata|ID )/,
    );
  });
});

describe('ink', () => {
  it('turns a black page’s white ink black, and keeps 3:1 contrast in every colour', async () => {
    const strokes = INK_COLORS.map((color, row) => across(100 + row * 20, { color }));
    const [page] = await pagesOf({ strokes });
    const colors = strokes.map(({ y }) => page.colorAt(200, y));
    expect([page.colorAt(200, 50), colors[0]]).toEqual([WHITE, BLACK]);
    expect(new Set(colors.map(String)).size).toBe(INK_COLORS.length);
    for (const color of colors) {
      const [red, green, blue] = color.map((value) => ((value / 255 + 0.055) / 1.055) ** 2.4);
      expect(1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05)).toBeGreaterThan(3);
    }
  });

  it('lets writing show through the marker, and no other ink', async () => {
    const under = across(100);
    const marker = down(200, 50, 250, { nib: 'marker', color: 'yellow', width: 16 });
    const [page] = await pagesOf({ strokes: [under, marker, across(200)] });
    expect(isDark(page.colorAt(200, 100))).toBe(true);
    expect(page.colorAt(200, 150)[2]).toBeLessThan(200);
    expect(page.colorAt(200, 200)).toEqual(BLACK);
  });

  it('keeps ink and text as they are under any number of marker passes', async () => {
    const pass = (x) => down(x, 30, 150, { nib: 'marker', color: 'blue', width: 20 });
    const strokes = [across(100, { color: 'red' }), ...[150, 200, 200, 200, 200].map(pass)];
    const [page] = await pagesOf({ strokes, blocks: [typed('■'.repeat(30))] }, 'ruled', 4);
    expect(page.colorAt(200, 100)).toEqual(page.colorAt(250, 100));
    expect(page.colorAt(200, 125)).toEqual(page.colorAt(150, 125));
    expect(page.colorAt(200, 138)).toEqual([217, 217, 217]);
    const letters = { left: 192, right: 208, top: 56, bottom: 66 };
    expect(page.boxOf((color) => Math.max(...color) === 0, letters)).not.toBeNull();
  });

  it('shows a stroke that crosses a sheet’s edge on both pages', async () => {
    const [first, second] = await pagesOf({ strokes: [down(100, 750, 850)] });
    expectNear(first.boxOf(), { top: 748, bottom: 792 }, 1);
    expectNear(second.boxOf(), { top: 0, bottom: 60 }, 1);
  });

  it('shows the finest dots, with and without pressure', async () => {
    const strokes = [0, 0.5, 1].map((pressure, at) =>
      ink([[100 + at * 20, 100]], { width: 1 }, pressure),
    );
    const [page] = await pagesOf({ strokes }, 'plain', 4);
    for (const { bounds } of strokes) expect(page.boxOf(isDark, bounds)).not.toBeNull();
  });

  it('takes at most 120 kB for a dense sheet', async () => {
    const bytes = await bytesOf(documentOf({ strokes: denseSheet(0) }, 'grid'));
    expect(bytes.length).toBeLessThan(120_000);
    expectNear(readPdf(bytes).pages[0].boxOf(), { left: 27, top: 28, right: 575, bottom: 740 }, 3);
  });
});

describe('typed text', () => {
  it('can be copied in reading order', async () => {
    const blocks = [typed('third', 36, 240), typed('second', 300), typed('first')];
    const [page] = await pagesOf({ blocks });
    expect(page.text.split(/\s+/)).toEqual(['first', 'second', 'third']);
  });

  it('shows every letter, accented, Greek and Cyrillic ones too', async () => {
    const text = '“Café” (fix) \\ Nguyễn’s λόγος ἀρχῇ Съешь';
    const letters = typed([...text.replaceAll(' ', '')].join('\t'), 36, 96);
    const [page] = await pagesOf({ blocks: [typed(text.normalize('NFD')), letters] }, 'plain', 3);
    expect(page.text.split('\n')[0]).toBe(text);
    layOutText(letters).forEach((line, row) => {
      for (const { x, width } of line) {
        const top = 96 + row * 24;
        const cell = { left: 36 + x, right: 36 + x + width, top, bottom: top + 24 };
        expect(page.boxOf(isDark, cell)).not.toBeNull();
      }
    });
  });

  it('flows over sheets with each line whole and on one page', async () => {
    const lines = Array.from({ length: 70 }, (_, row) => `Typing ${row}`);
    const pages = await pagesOf({ blocks: [typed(lines.join('\r\n'))] });
    expect(pages.map((page) => page.text.split('\n'))).toEqual([
      lines.slice(0, 31),
      lines.slice(31, 64),
      lines.slice(64),
    ]);
    expectNear(
      pages[1].boxOf(),
      { top: 36 + (7 * 720) / 792, bottom: 36 + (789 * 720) / 792 },
      1.5,
    );
  });

  it('keeps a circled word circled within 1 pt, far down a long document', async () => {
    // Kerning or ligatures would move the word by several points.
    const text = `${'AVAVAV To Ty office waffle '.repeat(2)}\u00a0HIGH`;
    const widthOf = (words) => layOutText(typed(words))[0][0].width;
    const right = 36 + widthOf(text);
    const left = right - widthOf('HIGH');
    const top = 5 * 792 + 96;
    const circle = ink(
      Array.from({ length: 41 }, (_, step) => [
        (left + right) / 2 + 28 * Math.cos((step * Math.PI) / 20),
        top + 13 + 14 * Math.sin((step * Math.PI) / 20),
      ]),
      { color: 'red', width: 1 },
    );
    const blocks = [typed(text, 36, top)];
    const page = (await pagesOf({ blocks, strokes: [circle] }, 'plain', 2))[5];
    const ring = page.boxOf(([red, green]) => red - green > 80);
    const word = page.boxOf(isDark, { ...ring, left: left - 3 });
    expectNear(word, { bottom: 96 + 18 }, 1);
    expect(Math.abs(ring.left + ring.right - word.left - word.right) / 2).toBeLessThan(1);
    expectNear(ring, { top: 96 - 1.5, bottom: 96 + 27.5 }, 1);
  });

  it('lies under the ink', async () => {
    const strike = across(62, { color: 'red', width: 6 });
    const [page] = await pagesOf(
      { blocks: [typed('M'.repeat(30))], strokes: [strike] },
      'plain',
      2,
    );
    expect(page.boxOf(isDark, { left: 40, right: 90, top: 60, bottom: 64 })).not.toBeNull();
    expect(page.boxOf(isDark, { left: 110, right: 290, top: 60, bottom: 64 })).toBeNull();
  });

  it('keeps text of both directions in its order, ending at the right margin', async () => {
    const lines = ['שלחתי PDF למורה אתמול.', 'ارتفع النهر في الليل.'];
    const block = typed(lines.join('\n'));
    const [page] = await pagesOf({ blocks: [block] }, 'plain', 2);
    expect(page.text.split('\n')).toEqual(lines);
    expectNear(page.boxOf(isDark), { right: block.x + block.width }, 1);
  });

  it('shows what the font lacks as a picture in its place, and still as text', async () => {
    const blocks = [typed('\t文章'), typed('😀', 36, 96), typed('مرحبا بالعالم 25', 36, 144)];
    const [page] = await pagesOf({ blocks }, 'plain', 2);
    const picture = page.boxOf(isDark, { left: 0, right: 612, top: 0, bottom: 90 });
    expectNear(picture, { left: 58.4, right: 86.4, top: 52, bottom: 66 }, 1);
    expect(page.text.split('\n')).toEqual(['文章', '😀', 'مرحبا بالعالم 25']);
  });
});

describe('margins', () => {
  it.each([
    ['across a sheet break', typed('Typing goes on. '.repeat(250))],
    ['on the first row', typed('Title', 200, 0)],
    ['on the last row of a later sheet', typed('gypsy', 200, 2 * 792 - 24)],
    ['at the left edge', typed('Note', 0, 240)],
    ['at the right edge', { ...typed('m'.repeat(30), 530, 240), width: 82 }],
  ])('text %s is half an inch in, and no further', async (_, block) => {
    const pages = await pagesOf({ blocks: [block, typed('Middle', 200, 24 * 14)] });
    const nearest = Math.min(...pages.flatMap((page) => page.textBoxes).map(marginOf));
    expect(nearest).toBeGreaterThanOrEqual(36);
    expect(nearest).toBeLessThan(38);
    for (const page of pages) expect(marginOf(page.boxOf())).toBeGreaterThanOrEqual(36);
  });

  it('scales ink and paper with the text on every sheet, and clips them to it', async () => {
    const strokes = [down(100, 700, 900), ink([500, 700].map((x) => [x, 1000]))];
    const [, page] = await pagesOf({ strokes, blocks: [typed('Title', 36, 0)] }, 'ruled', 4);
    const scaled = (x, y) => [306 + ((x - 306) * 10) / 11, 36 + (y * 10) / 11];
    const [[left], [right, bottom]] = [scaled(98, 0), scaled(612, 210)];
    expectNear(page.boxOf(), { left, top: 36, right, bottom }, 0.5);
    expectNear(page.boxOf(isMarked), { left: 612 - right, right }, 0.5);
    expect(page.colorAt(...scaled(300, 42))).toEqual([217, 217, 217]);
  });

  it('leaves a document at full size when its text is inside the margins', async () => {
    const block = { ...typed('Typing goes on. '.repeat(100)), width: 540 };
    const [page] = await pagesOf({ blocks: [block], strokes: [down(3, 3, 780)] });
    expect(page.textBoxes[0]).toMatchObject({ size: 14, left: 36, baseline: 66 });
  });
});

describe('a long export', () => {
  it('reports its progress, and leaves out edits made meanwhile', async () => {
    const doc = documentOf({ strokes: [0, 1, 2, 3].map((sheet) => across(sheet * 792 + 99)) });
    const onProgress = jest.fn();
    const rendering = pdfExporter.render(doc, { onProgress });
    doc.draft.perform(add({ strokes: [across(400), across(4000)] }));
    const { pages } = readPdf((await rendering).file.bytes);
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
    expect([pages.length, pages[0].colorAt(200, 400)]).toEqual([4, WHITE]);
  });

  it('lets other work run, and stops when cancelled', async () => {
    const cancel = new AbortController();
    const doc = documentOf({ strokes: [0, 1, 2, 3, 4, 5].flatMap((sheet) => denseSheet(sheet)) });
    const onProgress = jest.fn(() => setTimeout(() => cancel.abort()));
    const result = await pdfExporter.render(doc, { signal: cancel.signal, onProgress });
    expect(result).toEqual({ error: 'cancelled' });
    expect(onProgress).not.toHaveBeenCalledWith(1);
  });

  it('fails, and never drops text, when a picture cannot be made', async () => {
    jest.spyOn(bitmaps, 'create').mockImplementationOnce(() => {
      throw new Error('No memory for a bitmap.');
    });
    const result = await pdfExporter.render(documentOf({ blocks: [typed('文')] }));
    expect(result).toEqual({ error: 'failed' });
  });
});

it.each([
  ['PDF', pdfExporter, () => require('@/pdf/writePdf').writePdf],
  ['clean PDF', cleanCopyExporters.pdf, () => require('@/pdf/writePdf').writeCleanPdf],
  ['Word file', cleanCopyExporters.word, () => require('@/pdf/writeWord').writeWord],
])('writes the same %s with the globals that Expo gives Hermes', async (_, exporter, load) => {
  // A Word file is dated.
  jest.useFakeTimers({ doNotFake: ['setTimeout'] });
  const doc = documentOf({ blocks: [typed('Café 文章')], strokes: [across(100)] });
  const expected = (await exporter.render(doc)).file.bytes;

  const hermes = {
    TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder,
    Buffer: undefined,
    WebAssembly: undefined,
    crypto: undefined,
    structuredClone: undefined,
    Intl: {},
  };
  const saved = Object.getOwnPropertyDescriptors(globalThis);
  let bytes;
  try {
    for (const [name, value] of Object.entries(hermes)) {
      Object.defineProperty(globalThis, name, { value, configurable: true });
    }
    expect(() => new TextDecoder('ascii')).toThrow('Unknown encoding');
    await jest.isolateModulesAsync(async () => {
      const write = load();
      bytes = await write(doc, async () => {});
    });
  } finally {
    for (const name of Object.keys(hermes)) Object.defineProperty(globalThis, name, saved[name]);
    jest.useRealTimers();
  }
  expect(Buffer.from(bytes).equals(expected)).toBe(true);
});
