import * as fc from 'fast-check';
import { caretBox, caretOffsetAt } from '@/notebook/text/caret';
import { cellBoxesOf, spansOf } from '@/notebook/text/cellBoxes';
import { layOutText } from '@/notebook/text/layout';
import { inVisualOrder } from '@/notebook/text/runs';
import { MemoryDisk } from '../support/memoryDisk';
import { storedFile } from '../support/storedLibrary';
import { draftOf, listed, restoreBytes } from '../support/writer';

const block = (text, width = 300) => ({ id: 'a', x: 36, y: 48, width, text, fontSize: 14 });
const seenFromLeft = (text, width?) =>
  layOutText(block(text, width)).map((line) =>
    [...line]
      .sort((a, b) => a.x - b.x)
      .map(inVisualOrder)
      .join(''),
  );
const turned = (text) => [...text].reverse().join('');

describe('text in both directions', () => {
  it.each([
    ['שלחתי PDF למורה אתמול.', `.${turned('למורה אתמול')} PDF ${turned('שלחתי')}`],
    ['ارتفع النهر.', `.${turned('ارتفع النهر')}`],
    ['say مرحبا, بالعالم 2024 now.', `say 2024 ${turned('مرحبا, بالعالم')} now.`],
    ['אב (גד) 3.5%', `3.5% (${turned('גד')}) ${turned('אב')}`],
    ['😀 אב 🌍🌙 גד', turned('😀 אב 🌍🌙 גד')],
  ])('orders %s', (text, seen) => expect(seenFromLeft(text)).toEqual([seen]));

  it('keeps a paragraph’s direction on a line that starts with a Latin word', () => {
    expect(seenFromLeft('שלחתי אתמול Word למורה.', 90)).toEqual([
      turned('שלחתי אתמול'),
      `.${turned('למורה')} Word`,
    ]);
  });

  it('starts each paragraph, and its indent, at its own side', () => {
    const [[hebrew], [latin]] = layOutText(block('\tשלום\n\tPeace'));
    expect([300 - hebrew.x - hebrew.width, latin.x]).toEqual([
      expect.closeTo(22.4),
      expect.closeTo(22.4),
    ]);
  });

  it('hangs a line’s last space past its end, whichever way its last word runs', () => {
    const lines = layOutText(block(`שלום ${'word '.repeat(12)}סוף`, 120));
    for (const line of lines)
      expect(Math.max(...line.map(({ x, width }) => x + width))).toBeCloseTo(120);
  });

  it('parts a range whose letters do not stand together', () => {
    expect(spansOf(cellBoxesOf('abאבג', block('')), 0, 3)).toHaveLength(2);
  });
});

describe('the caret', () => {
  it.each([
    'One two three.\n\nA wordy second paragraph, long enough to wrap once or twice.',
    '川は町の形を決めます。橋はその後に作られます。'.repeat(5),
    'הנהר עלה בלילה, ובבוקר הגשר נעלם. '.repeat(3).trim(),
  ])('goes to where it is tapped in %s', (text) => {
    const typed = block(text);
    for (let offset = 0; offset <= text.length; offset++) {
      const { left, top } = caretBox(typed, offset);
      for (const miss of [-1, 1])
        expect(caretOffsetAt(typed, { x: left + miss, y: top + 12 })).toBe(offset);
    }
  });

  it('goes to the end of a line that is tapped past its end', () => {
    expect(caretOffsetAt(block('say שלום'), { x: 330, y: 60 })).toBe(8);
    expect(caretOffsetAt(block('שלחתי PDF'), { x: 40, y: 60 })).toBe(9);
  });

  it('never lands inside a character', () => {
    const characters = fc.array(fc.constantFrom('a', ' ', '\n', 'e\u0301', '👩🏽‍🏫', 'שָׁ', 'ب', '1'));
    fc.assert(
      fc.property(characters, fc.nat(120), fc.nat(150), (typed, x, y) => {
        const stops = [0, ...typed.map((_, index) => typed.slice(0, index + 1).join('').length)];
        expect(stops).toContain(caretOffsetAt(block(typed.join(''), 60), { x, y }));
      }),
      { seed: 16 },
    );
  });
});

test('strikes drawn in release 1.0 follow their words into today’s layout', async () => {
  const library = await new MemoryDisk().launch();
  await restoreBytes(library, storedFile('format-1-scripts', 'library.essaybackup'));
  const { text, blocks } = await draftOf(library, listed(library).documents[0].id);
  const paragraphs = text.placedParagraphsOf(blocks[0].id);
  const marked = paragraphs.map((one) =>
    one.anchors.flatMap(({ words = [] }) =>
      words.map(([start, end]) => one.text.slice(start, end)),
    ),
  );
  expect(marked).toEqual([['למורה'], ['הנהר'], ['בעולם'], ['it'], ['in'], ['الليل']]);
  for (const paragraph of paragraphs) {
    const { frame, anchors } = paragraph;
    const [[start, end]] = anchors[0].words;
    const [word] = spansOf(cellBoxesOf(paragraph.text, frame), start, end);
    const [{ bounds, width }] = text.annotationsOf(paragraph);
    expect(Math.abs(bounds.left + width - frame.x - word.left)).toBeLessThan(3);
    expect(Math.abs(bounds.right - width - frame.x - word.right)).toBeLessThan(3);
  }
});
