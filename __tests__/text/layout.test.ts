import * as fc from 'fast-check';
import { blockBounds, layOutText } from '@/notebook/text/layout';
import { fitOf } from '@/notebook/text/runs';
import { withPlainMarks } from '@/notebook/text/wordSymbols';

const block = (text, width = 300, fontSize = 14) => ({
  id: 'a',
  x: 36,
  y: 48,
  width,
  text,
  fontSize,
});
const layOut = (text, width?) => layOutText(block(text, width));
const linesOf = (text, width?) =>
  layOut(text, width).map((line) => line.map((run) => run.text).join(''));
const widthOf = (text) => layOut(text, 10_000)[0][0].width;
const kinds = (text) => layOut(text, 600)[0].map((run) => [run.text, run.bundled]);

describe('wrapping', () => {
  it('fills a line exactly, and lets its spaces hang', () => {
    const width = widthOf('one two');
    expect(linesOf('one two     three', width)).toEqual(['one two', 'three']);
    expect(linesOf('one two three', width - 0.1)).toEqual(['one', 'two', 'three']);
  });

  it('breaks after a hyphen or a dash, but not after a slash or at a no-break space', () => {
    expect(linesOf('a well-known', widthOf('well-known'))).toEqual(['a well-', 'known']);
    expect(linesOf('a this—that', widthOf('this—that'))).toEqual(['a this—', 'that']);
    expect(linesOf('a and/or', widthOf('and/or'))).toEqual(['a', 'and/or']);
    expect(linesOf('a 10\u00a0km', widthOf('10 km'))).toEqual(['a', '10\u00a0km']);
  });

  it('shows a soft hyphen only where it breaks a line', () => {
    expect(linesOf('para\u00adgraph')).toEqual(['paragraph']);
    expect(linesOf('para\u00adgraph', 45)).toEqual(['para-', 'graph']);
  });

  it('starts an overlong word on a new line and then splits it', () => {
    expect(linesOf('a mmmmmmm', widthOf('mmm'))).toEqual(['a', 'mmm', 'mmm', 'm']);
  });

  it('breaks between ideographs, but not before their full stop', () => {
    expect(linesOf('我写文章。好', 14 * 4)).toEqual(['我写文', '章。好']);
  });

  it('keeps empty lines, and gives empty text one', () => {
    expect(linesOf('a\n\nb\n')).toEqual(['a', '', 'b', '']);
    expect(blockBounds(block(''))).toEqual({ left: 36, top: 48, right: 336, bottom: 72 });
  });
});

describe('text as people type and paste it', () => {
  it.each([
    ['Windows line ends', 'a\r\nb\rc', 'a\nb\nc'],
    ['a word processor’s line breaks', 'a\vb\u2028c', 'a\nb\nc'],
    ['decomposed accents', 'Tiếng Việt, café'.normalize('NFD'), 'Tiếng Việt, café'],
    ['control characters', '\ufeffa\u0000b\u001b\u200bc\u200d', 'abc'],
  ])('%s lay out as clean text does', (_, typed, clean) => {
    expect(layOut(typed)).toEqual(layOut(clean));
  });

  it('has curly quotes, Greek and Cyrillic in the bundled font', () => {
    expect(kinds('“It’s” λόγος слово ©')).toEqual([['“It’s” λόγος слово ©', true]]);
  });

  it('moves to the next tab stop', () => {
    const starts = layOut('\ta\tb')[0].map((run) => run.x);
    expect(starts).toEqual([expect.closeTo(22.4), expect.closeTo(44.8)]);
  });

  it('leaves other scripts and emoji to the platform, whole', () => {
    expect(kinds('a 文章 👩🏽‍🏫1️⃣!')).toEqual([
      ['a ', true],
      ['文章', false],
      [' ', true],
      ['👩🏽‍🏫1️⃣', false],
      ['!', true],
    ]);
    expect(linesOf('👩🏽‍🏫🇬🇷', 1)).toEqual(['👩🏽‍🏫', '🇬🇷']);
  });

  it('has the ʻokina, bullets, African letters and Hebrew in the bundled font', () => {
    const text = 'Hawaiʻi ● ○ ✓ ➢ ⇒ ɛɔƙ non\u2011stop';
    expect(kinds(text)).toEqual([[text, true]]);
    expect(widthOf('ʻ')).toBe(widthOf('‘'));
    expect(kinds('שלום עולם')).toEqual([['שלום עולם', true]]);
  });

  it('shows the symbols of Word’s own fonts, whether stored or pasted', () => {
    expect(layOut('\uf0d8 \uf0fc \uf0e0 \uf061')).toEqual(layOut('➢ ✓ → α'));
    expect(withPlainMarks('\uf06c\t\uf06c \uf0b3 5\vco\u001eop')).toBe('●\tλ ≥ 5\nco\u2011op');
  });

  it.each([4, 11, 30])('keeps the shape of what the platform draws %i points wide', (natural) => {
    for (const [text, stretch] of [
      ['①', 1],
      ['😀', 1],
      ['سلام', 1.1],
    ]) {
      const [[run]] = layOut(text);
      const { inset, scaleX, scaleY } = fitOf(run, natural);
      expect(Math.max(scaleX / scaleY, scaleY / scaleX)).toBeLessThan(stretch + 0.001);
      expect(inset).toBeGreaterThan(-0.001);
      expect(2 * inset + natural * scaleX).toBeCloseTo(run.width);
    }
  });
});

describe('any text', () => {
  const PIECES = [...'aW .-?(“é\t\n\u00a0я文。ب', 'word ', '😀', '\r\n'];
  const prose = fc.string({ unit: fc.constantFrom(...PIECES), maxLength: 200, size: 'max' });
  const noise = fc.oneof(
    prose,
    fc.string({ unit: 'binary', size: 'medium' }),
    fc.string({ unit: fc.nat(0xffff).map((unit) => String.fromCharCode(unit)), size: 'medium' }),
  );
  const widths = fc.integer({ min: 48, max: 600 });
  const unspaced = (text) => text.replace(/\s/g, '');

  it('loses and reorders nothing', () => {
    fc.assert(
      fc.property(prose, widths, (text, width) => {
        expect(unspaced(linesOf(text, width).join(''))).toBe(unspaced(text));
      }),
    );
  });

  it('stays inside its block, in runs that never overlap', () => {
    fc.assert(
      fc.property(noise, widths, (text, width) => {
        for (const line of layOut(text, width)) {
          // A full line may overrun by a hair, which is at the left if it starts at the right.
          let end = -0.02;
          for (const run of [...line].sort((a, b) => a.x - b.x)) {
            expect(run.x).toBeGreaterThan(end - 0.001);
            expect(run.width).toBeGreaterThan(0);
            expect(run.text).not.toMatch(/[\p{Cc}\p{Cs}]/u);
            end = run.x + run.width;
          }
          expect(end).toBeLessThan(width + 0.02);
        }
      }),
      { numRuns: 300 },
    );
  });
});

it('lays out again only the paragraph that a keystroke changed', () => {
  const before = layOut('First.\nSecond.\nThird.');
  const after = layOut('First.\nSecond, now.\nThird.');
  expect(after.map((line, row) => line === before[row])).toEqual([true, false, true]);
});
