// Writes the face of typed text: Literata without its kerning and ligatures. The page's layout uses
// neither, and WebKit's canvas and the text fields of iOS and Android cannot turn both off.
import { readFileSync, writeFileSync } from 'node:fs';
import { createFont } from 'fonteditor-core';
import { PAGE_FONT } from '../src/notebook/text/pageFont';

export function buildPageFont(source: string): void {
  const options = { type: 'ttf', hinting: true } as const;
  const font = createFont(readFileSync(source), options);
  // Ligatures are never read, and kerning comes along with the hinting.
  Reflect.deleteProperty(font.get(), 'GPOS');
  // iOS knows a font by its own names, and the book uses the whole Literata.
  Object.assign(font.get().name, {
    fontFamily: PAGE_FONT,
    fullName: PAGE_FONT,
    postScriptName: PAGE_FONT,
    uniqueSubFamily: PAGE_FONT,
  });
  writeFileSync('src/theme/pageFont.generated.ttf', font.write({ ...options, toBuffer: true }));
}
