// Reads the page font once, so that the app needs no font parser: the text layout gets its advance
// widths, and the PDF gets a copy that is ready to embed.
import { writeFileSync } from 'node:fs';
import { create, type Font } from '@cantoo/fontkit';
import { zlibSync } from 'fflate';
import { buildPageFont } from './buildPageFont';

const { file, borrowed } = buildPageFont();
const font = create(file) as Font;
const inThousandths = (length: number) => (length * 1000) / font.unitsPerEm;

// Kerning and alternate glyphs, more than half of the file, are left out.
const subset = font.createSubset();
const advances: Record<number, number> = {};
const glyphIds: Record<number, number> = {};
for (const codePoint of font.characterSet.filter((each) => font.hasGlyphForCodePoint(each))) {
  const glyph = font.glyphForCodePoint(codePoint)!;
  advances[codePoint] = glyph.advanceWidth / font.unitsPerEm;
  glyphIds[codePoint] = subset.includeGlyph(glyph);
}
const program = Uint8Array.from(subset.encode());

const { minX, minY, maxX, maxY } = font.bbox;
const descriptor = {
  FontName: `ESSAYS+${font.postscriptName}`,
  FontBBox: [minX, minY, maxX, maxY].map(inThousandths),
  Ascent: inThousandths(font.ascent),
  Descent: inThousandths(font.descent),
  CapHeight: inThousandths(font.capHeight),
  ItalicAngle: font.italicAngle,
};

writeFileSync(
  'src/notebook/text/advances.generated.ts',
  `/** In ems, by code point. */
export const ADVANCES: Record<number, number> = ${JSON.stringify(advances)};
/** The characters that Literata itself lacks. */
export const BORROWED: string = ${JSON.stringify(borrowed)};
`,
);
writeFileSync(
  'src/pdf/font.generated.ts',
  `/** By code point. */
export const GLYPH_IDS: Record<number, number> = ${JSON.stringify(glyphIds)};
export const DESCRIPTOR = ${JSON.stringify(descriptor)};
export const PROGRAM_LENGTH = ${program.length};
export const DEFLATED_PROGRAM_BASE64: string = '${Buffer.from(zlibSync(program, { level: 9 })).toString('base64')}';
`,
);
