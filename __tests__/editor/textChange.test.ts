import * as fc from 'fast-check';
import { changeBetween, indented } from '@/notebook/textChange';

test('an insertion or deletion is found where the caret says, whatever repeats', () => {
  const text = fc.string({ unit: fc.constantFrom('a', 'b'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, text, (head, middle, tail) => {
      const [short, long] = [head + tail, head + middle + tail];
      const charactersAfter = tail.length;
      expect([
        changeBetween(short, long, (head + middle).length),
        changeBetween(long, short, head.length),
      ]).toEqual([
        { removed: '', inserted: middle, charactersAfter },
        { removed: middle, inserted: '', charactersAfter },
      ]);
    }),
    { seed: 13 },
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
