import { PDFString, type PDFContext, type PDFRef } from '@cantoo/pdf-lib';
import { ADVANCES } from '@/notebook/text/advances.generated';
import type { Steps } from '@/work/steps';
import { decodingBase64 } from './base64';
import { DEFLATED_PROGRAM_BASE64, DESCRIPTOR, GLYPH_IDS, PROGRAM_LENGTH } from './font.generated';

const SPACE = 0x20;
const SERIF_AND_SYMBOLIC = 0b110;
/** The most entries that one section of a character map may hold. */
const SECTION_LIMIT = 100;

const hex = (twoBytes: number) => twoBytes.toString(16).padStart(4, '0');
const utf16 = (text: string) => text.split('').map((unit) => hex(unit.charCodeAt(0)));
const advanceOf = (character: string) => ADVANCES[character.codePointAt(0)!] ?? 1;

/** The map that lets a reader search and copy the text. */
function unicodeMap(characters: string[]): string {
  const entries = characters.map((each, code) => `<${hex(code)}> <${utf16(each).join('')}>`);
  const sections: string[] = [];
  for (let first = 0; first < entries.length; first += SECTION_LIMIT) {
    const section = entries.slice(first, first + SECTION_LIMIT);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/**
 * The page font in one PDF, with the layout's own advances. A character that the font lacks gets
 * a blank glyph, so that the text under a picture can still be selected.
 */
export class EmbeddedFont {
  // Readers take code 0 for a missing character.
  private readonly codes = new Map([['\ufffe', 0]]);
  private reserved?: PDFRef;

  constructor(private readonly context: PDFContext) {}

  /** The font is written only if a page asks for this. */
  get ref(): PDFRef {
    return (this.reserved ??= this.context.nextRef());
  }

  /** The text as a PDF string, and its width in ems. */
  encode(text: string): { literal: string; width: number } {
    let [digits, width] = ['', 0];
    for (const character of text) {
      if (!this.codes.has(character)) this.codes.set(character, this.codes.size);
      digits += hex(this.codes.get(character)!);
      width += advanceOf(character);
    }
    return { literal: `<${digits}>`, width };
  }

  /** Called after the last `encode`. */
  *writing(): Steps {
    if (!this.reserved) return;
    const { context } = this;
    const characters = [...this.codes.keys()];
    const glyphIds = characters.flatMap((character) => {
      const id = GLYPH_IDS[character.codePointAt(0)!] ?? GLYPH_IDS[SPACE]!;
      return [id >> 8, id & 0xff];
    });
    const program = context.stream(yield* decodingBase64(DEFLATED_PROGRAM_BASE64), {
      Filter: 'FlateDecode',
      Length1: PROGRAM_LENGTH,
    });
    const descriptor = context.obj({
      Type: 'FontDescriptor',
      ...DESCRIPTOR,
      Flags: SERIF_AND_SYMBOLIC,
      StemV: 0,
      FontFile2: context.register(program),
    });
    const glyphs = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: DESCRIPTOR.FontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      W: [0, characters.map((character) => Math.round(advanceOf(character) * 1000))],
      CIDToGIDMap: context.register(context.flateStream(Uint8Array.from(glyphIds))),
    });
    const font = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: DESCRIPTOR.FontName,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(glyphs)],
      ToUnicode: context.register(context.flateStream(unicodeMap(characters))),
    });
    context.assign(this.reserved, font);
  }
}
