import * as fc from 'fast-check';
import { applyPatch, patchFor } from '@/notebook/document/textPatch';
import { indented } from '@/notebook/text/indent';
import { spliceBetween } from '@/notebook/text/splice';

test('an insertion or deletion is found where the caret says, whatever repeats', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, text, (head, middle, tail) => {
      const [short, long] = [head + tail, head + middle + tail];
      expect([
        spliceBetween(short, long, (head + middle).length),
        spliceBetween(long, short, head.length),
      ]).toEqual([
        { at: head.length, cut: 0, text: middle },
        { at: head.length, cut: middle.length, text: '' },
      ]);
    }),
    { seed: 13 },
  );
});

test.each([
  ['cat sat', 'cat hat sat', { at: 4, cut: 0, text: 'hat ' }],
  ['thesis', 'the thesis', { at: 0, cut: 0, text: 'the ' }],
  ['a the thesis', 'a thesis', { at: 2, cut: 4, text: '' }],
])('with no caret, %j to %j is taken as a whole word', (before, after, splice) => {
  expect(spliceBetween(before, after)).toEqual(splice);
});

test('a text patch gives the new text through JSON, and never holds half a character', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'b', '👍', '👎', '🍍', 'e\u0301', '\n', '\0', '\ufeff'),
  });
  fc.assert(
    fc.property(text, text, text, text, (head, cut, put, tail) => {
      const [before, after] = [head + cut + tail, head + put + tail];
      const patch = JSON.parse(JSON.stringify(patchFor(before, spliceBetween(before, after))));
      expect(applyPatch({ text: before }, patch).text).toBe(after);
      expect(patch.text).not.toMatch(/\p{Surrogate}/u);
      expect(patch.text.length).toBeLessThanOrEqual(put.length + 2);
    }),
    { numRuns: 500 },
  );
});

test.each([
  [0, 0, { text: '\tone\ntwo\nsix', start: 1, end: 1 }],
  [5, 5, { text: 'one\nt\two\nsix', start: 6, end: 6 }],
  [1, 6, { text: '\tone\n\ttwo\nsix', start: 2, end: 8 }],
  [4, 8, { text: 'one\n\ttwo\nsix', start: 5, end: 9 }],
])('Tab with %i to %i selected indents, and keeps every word', (start, end, result) => {
  expect(indented('one\ntwo\nsix', { start, end })).toEqual(result);
});
