import { i18n } from '@/i18n';

const BRITISH = [
  /(col|fav|behavi|neighb|hon|hum|lab|flav|harb|rum|endeav)our/,
  /(organ|recogn|custom|summar|synchron|apolog|priorit|minim|maxim|personal|real|final|author|capital|italic|categor|memor|critic|emphas|optim|initial)is(e|ing|ation)/,
  /(anal|paral)ys(e\b|ed|ing)/,
  /(cancel|label|travel|model|signal)l(ed|ing)/,
  /(cent|met|theat|fib)re[sd]?\b/,
  /\b(grey|licence|defence|offence|practis|programme\b|judgement|catalogue|whilst|amongst|learnt|spelt|anticlockwise)/,
  /\b(to|after|back|up|down)wards\b/,
];

const stringsIn = (value): string[] =>
  typeof value === 'string' ? [value] : Object.values(value).flatMap(stringsIn);

test('the interface is spelled as Americans spell', () => {
  const strings = stringsIn(i18n.getResourceBundle('en', 'translation'));
  expect(strings).toContain('Page color');
  const isBritish = (text: string) => BRITISH.some((form) => form.test(text.toLowerCase()));
  expect(strings.filter(isBritish)).toEqual([]);
});
