// Writes the face of typed text: Literata without its kerning and ligatures. The page's layout uses
// neither, and WebKit's canvas and the text fields of iOS and Android cannot turn both off. What
// Literata lacks and needs no shaping comes from DejaVu, so that it has one width everywhere.
import { readFileSync, writeFileSync } from 'node:fs';
import { createFont, type TTF } from 'fonteditor-core';
import { PAGE_FONT } from '../src/notebook/text/pageFont';
import { WORD_SYMBOLS } from '../src/notebook/text/wordSymbols';

const LITERATA = '@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf';

const BORROWED: [file: string, characters: RegExp][] = [
  // Letters of African alphabets and of phonetics, and spaces.
  ['DejaVuSerif', /[ƁƆƉƊƎƐƑƔƖƘƙƝƲƳƴƷǝɐɒ-ɗɛɜɣɨɩɪɲɹɾʃʉʊʋʌʒʔːϕ\u2002-\u2006]/],
  // Hebrew, arrows, shapes, bullets and school mathematics.
  ['DejaVuSans', /[\u05b0-\u05f4₪↔↦⇌⇐-⇔⇦⇨‣⁃▪▫▸►◄◉○◎●◦◯★☆☐☑☒☹☺✓✗❑❖➔➢➤♭♮♯∀∃∈∉∝∠∧∨∩∪∴∵≅≡⊂⊃⊆⊥⋅ℂℕℚℝℤ]/],
];

/** Characters drawn with another's glyph. Literata's own ʻokina has no width. */
const LOOKALIKES: [string, string][] = [
  ['\u02bb', '‘'],
  ['\u2011', '\u2010'],
  ['\u202f', '\u2009'],
  ...WORD_SYMBOLS,
];

const read = (file: string) => readFileSync(require.resolve(file));

function scaled(glyph: TTF.Glyph, by: number): TTF.Glyph {
  const copy = { ...glyph };
  for (const key of ['advanceWidth', 'leftSideBearing', 'xMin', 'xMax', 'yMin', 'yMax'] as const)
    copy[key] = Math.round((glyph[key] ?? 0) * by);
  copy.contours = (glyph.contours ?? []).map((contour) =>
    contour.map((point) => ({
      ...point,
      x: Math.round(point.x * by),
      y: Math.round(point.y * by),
    })),
  );
  return copy;
}

/** Returns the font's file, and the characters that it has from DejaVu. */
export function buildPageFont(): { file: Buffer; borrowed: string } {
  const options = { type: 'ttf', hinting: true } as const;
  const font = createFont(read(LITERATA), options);
  const { glyf: glyphs, head, name } = font.get();
  const glyphOf = (code: number) => glyphs.find(({ unicode }) => unicode?.includes(code));
  // Ligatures are never read, and kerning comes along with the hinting.
  Reflect.deleteProperty(font.get(), 'GPOS');

  let borrowed = '';
  const notices = new Set([name.copyright]);
  for (const [file, characters] of BORROWED) {
    const bytes = read(`dejavu-fonts-ttf/ttf/${file}.ttf`);
    const source = createFont(bytes, { type: 'ttf', compound2simple: true }).get();
    notices.add(source.name.copyright);
    for (const glyph of source.glyf) {
      const code = glyph.unicode?.find((each) => characters.test(String.fromCodePoint(each)));
      if (!code || glyphOf(code)) continue;
      glyphs.push({
        ...scaled(glyph, head.unitsPerEm! / source.head.unitsPerEm!),
        unicode: [code],
      });
      borrowed += String.fromCodePoint(code);
    }
  }
  for (const [character, lookalike] of LOOKALIKES) {
    const code = character.charCodeAt(0);
    const own = glyphOf(code);
    if (own) own.unicode = own.unicode.filter((each) => each !== code);
    glyphOf(lookalike.charCodeAt(0))!.unicode.push(code);
  }

  // iOS knows a font by its own names, and the book uses the whole Literata.
  Object.assign(name, {
    fontFamily: PAGE_FONT,
    fullName: PAGE_FONT,
    postScriptName: PAGE_FONT,
    uniqueSubFamily: PAGE_FONT,
    copyright: [...notices].join('\n'),
  });
  const file = font.write({ ...options, toBuffer: true });
  writeFileSync('src/theme/pageFont.generated.ttf', file);
  return { file, borrowed };
}
