// Writes the page font's advance widths, so that laying out text needs no font file.
import { readFileSync, writeFileSync } from 'node:fs';
import { create, type Font } from '@cantoo/fontkit';

const FONT_FILE = require.resolve('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
const OUTPUT = 'src/notebook/text/advances.generated.ts';

const font = create(readFileSync(FONT_FILE)) as Font;
const advances = font.characterSet
  .filter((codePoint) => font.hasGlyphForCodePoint(codePoint))
  .map((codePoint) => [
    codePoint,
    font.glyphForCodePoint(codePoint)!.advanceWidth / font.unitsPerEm,
  ]);

writeFileSync(
  OUTPUT,
  `/** In ems, by code point. */
export const ADVANCES: Record<number, number> = ${JSON.stringify(Object.fromEntries(advances))};
`,
);
