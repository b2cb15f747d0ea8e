import { typedNumber } from '@/notebook/text/digits';

test.each([' 190 ', '１９０', '١٩٠', '۱۹۰', '१९०', '๑๙๐'])('%s is a number', (typed) =>
  expect(typedNumber(typed)).toBe(190),
);

test('a word is not', () => expect(typedNumber('1st')).toBeNaN());
