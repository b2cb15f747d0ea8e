const pairs = (slots: string, symbols: string) =>
  [...symbols].map((symbol, index): [string, string] => [
    String.fromCharCode(0xf000 + slots.charCodeAt(index)),
    symbol,
  ]);

/** Word copies a character of its Symbol and Wingdings fonts as U+F000 plus its place in the font. */
export const WORD_SYMBOLS = new Map([
  ...pairs('abcdefghijklmnopqrstuvwxyz', 'αβχδεφγηιϕκλμνοπθρστυ❖ωξψζ'),
  ...pairs('DFGPQSWXY', 'ΔΦΓΠΘΣΩΞΨ'),
  ...pairs(' ()*+-<=>[]', ' ()*+−<=>[]'),
  ...pairs('\xa3\xa5\xab\xac\xae\xb0\xb1\xb3\xb4\xb7\xb8\xb9\xbb\xbe\xd6\xde', '≤∞↔←→°±≥×•÷≠≈—√⇒'),
  ...pairs('JL\x9f\xa1\xa7\xa8\xd8\xfb\xfc\xfd\xfe', '☺☹•○▪□➢✗✓☒☑'),
  ...pairs('\xdf\xe0\xe1\xe2\xe7\xe8\xef\xf0\xf3', '←→↑↓←➔⇦⇨⇔'),
]);

/** These share their places with Greek letters, and are bullets before a tab. */
const BULLETS = new Map(pairs('lnoqu', '●■□❑◆'));

/** With Word's own breaks and symbols, which other programs show as boxes, made plain. As long as `text`. */
export const withPlainMarks = (text: string) =>
  text
    .replace(/[\v\f\u0085\u2028\u2029]/g, '\n')
    .replaceAll('\u001e', '\u2011')
    .replaceAll('\u001f', '\u00ad')
    .replace(/[\uf020-\uf0ff](?=\t)/g, (symbol) => BULLETS.get(symbol) ?? symbol)
    .replace(/[\uf020-\uf0ff]/g, (symbol) => WORD_SYMBOLS.get(symbol) ?? symbol);
