import * as fc from 'fast-check';
import { cleanCopyExporters } from '@/pdf/exporter';
import { marginOf, readPdf } from '../support/readPdf';
import { readWord } from '../support/readWord';
import { across, documentOf, typed } from './documents';

jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));

const LONG = Array.from({ length: 500 }, (_, number) => `word${number}`).join(' ');
const ADDRESS = `example.org/${'a'.repeat(90)}`;
const PARAGRAPHS = ['Left <w:b/> & “right”', 'CURRENT', 'Beside\tit', LONG, ADDRESS];

const essay = () =>
  documentOf(
    {
      blocks: [
        typed(`\t${LONG}\n\n \u200b\n${ADDRESS}\n`, 36, 240),
        { ...typed('Beside\tit', 320, 96), width: 200 },
        { ...typed('Left <w:b/> & “right”\r\n\r\n   CURRENT', 36, 96), width: 250 },
        { ...typed('Introduction'), planLabel: 'Introduction' },
      ],
      strokes: [across(20), across(5000)],
    },
    'grid',
  );
const fileOf = async (format, doc = essay()) => (await cleanCopyExporters[format].render(doc)).file;

it('sets the typed text alone as a PDF, the way an essay is handed in', async () => {
  const file = await fileOf('pdf');
  const { pages } = readPdf(file.bytes);
  expect([file.name, pages.length]).toEqual(['Essay.pdf', 3]);
  pages.forEach(({ textBoxes: [number, ...lines], inkStrokes, boxOf }, index) => {
    expect([number.text, Math.round(number.right), inkStrokes]).toEqual([`${index + 1}`, 540, 0]);
    expect(number.top).toBeGreaterThanOrEqual(36);
    expect(lines.filter((box) => box.size !== 12 || marginOf(box) < 71.9)).toEqual([]);
    const baselines = [...new Set(lines.map(({ baseline }) => baseline))];
    expect(baselines).toEqual(baselines.map((_, row) => 88 + row * 24));
    expect(boxOf((color) => Math.min(...color) < 250).left).toBeGreaterThanOrEqual(71);
  });
  const lines = pages.flatMap((page) => page.textBoxes.slice(1));
  const letters = (texts) => texts.join('').replace(/\s/g, '');
  expect(letters(lines.map(({ text }) => text))).toBe(letters(PARAGRAPHS));
  const indented = lines.filter(({ left }) => Math.abs(left - 108) < 3);
  expect(indented.map(({ text }) => text.slice(0, 4))).toEqual(['Left', 'CURR', 'Besi', 'word']);
});

it('sets the same text as a Word file that names no author', async () => {
  const file = await fileOf('word');
  const { parts, paragraphs } = readWord(file.bytes);
  expect([file.name, paragraphs]).toEqual(['Essay.docx', PARAGRAPHS]);
  const body = parts['word/document.xml'];
  expect(body.match(/w:line="480"/g)).toHaveLength(PARAGRAPHS.length);
  expect(body.match(/w:firstLine="720"/g)).toHaveLength(PARAGRAPHS.length);
  expect(body).toMatch(/w:w="12240" w:h="15840".*(w:(top|right|bottom|left)="1440" ){4}/);
  expect(parts['word/styles.xml']).toMatch(/<w:rPrDefault>.*<w:sz w:val="24"\/>.*<\/w:rPrDefault>/);
  expect(parts['word/header1.xml']).toContain('>PAGE<');
  expect(parts['docProps/core.xml']).not.toMatch(/<dc:creator|<cp:lastModifiedBy/);
});

it('tells Word which paragraphs and phrases run from right to left', async () => {
  const doc = documentOf({ blocks: [typed('שלחתי PDF למורה.\nShe wrote مرحبا بالعالم.')] });
  const body = readWord((await fileOf('word', doc)).bytes).parts['word/document.xml'];
  const leftward = [...body.matchAll(/<w:rtl\/><\/w:rPr><w:t[^>]*>([^<]*)/g)].map(
    ([, text]) => text,
  );
  expect(leftward).toEqual(['שלחתי ', ' למורה.', 'مرحبا بالعالم']);
  expect(body.match(/<w:bidi\/>/g)).toHaveLength(1);
});

it('makes a well-formed Word file with every letter of any text', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'<>&"\'\t\r\n\v\0\x1b\uffff a文😀ש', '\ud800', '&amp;', ']]>', '{1}'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  );
  const letters = (text) => text.replace(/[^\p{L}\p{N}\p{P}<>😀]/gu, '');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, size: 'medium' }), async (text) => {
      const doc = documentOf({ blocks: [typed(`A${text}`)] });
      doc.info.title = text;
      const { paragraphs } = readWord((await fileOf('word', doc)).bytes);
      expect(letters(paragraphs.join(''))).toBe(letters(`A${text}`));
    }),
    { seed: 1, numRuns: 30 },
  );
});
