import * as fc from 'fast-check';
import { fileNameOf } from '@/pdf/fileName';

it.each([
  ['My essay', 'My essay.pdf'],
  ['Cause/effect: why?', 'Cause effect why.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Draft.PDF', 'Draft.pdf'],
  ['100% “sure” #2', '100% “sure” #2.pdf'],
  ['Cafe\u0301 作文 👩🏽‍🏫', 'Café 作文 👩🏽‍🏫.pdf'],
  ['photo\u202egnp', 'photo gnp.pdf'],
  ['con', 'con_.pdf'],
  ['Conclusion', 'Conclusion.pdf'],
  [' ?. ', 'Untitled.pdf'],
  ['🇬🇷'.repeat(60), `${'🇬🇷'.repeat(25)}.pdf`],
])('names the PDF of %j', (title, name) => {
  expect(fileNameOf(title, 'pdf')).toBe(name);
});

it('makes one visible file name of any title', () => {
  const awkward = fc.constantFrom(...'/\\.: \n\0%文😀a', '\ud800');
  const titles = fc.oneof(
    fc.string({ unit: awkward, maxLength: 120, size: 'max' }),
    fc.string({ unit: 'binary', maxLength: 120, size: 'max' }),
  );
  fc.assert(
    fc.property(titles, (title) => {
      const name = fileNameOf(title, 'pdf');
      expect(name).toMatch(/^(?![. ])[^/\\:*?"<>|\p{Cc}\p{Cs}]+\.pdf$/u);
      expect(Buffer.byteLength(name)).toBeLessThan(240);
    }),
  );
});
