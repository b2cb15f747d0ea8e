import { Document, Header, Packer, PageNumber, Paragraph, Tab, TextRun } from 'docx';
import { CLEAN_FORMAT } from '@/notebook/cleanCopy/format';
import { cleanParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import type { FileWriter } from './contract';

/** Whoever opens the file has this face, and would not have the page's. */
const FONT = 'Times New Roman';
const SINGLE_SPACING = 240;
const twips = (points: number) => points * 20;

/** Word refuses to open a file that holds one of these. */
const NOT_XML = /(?!\t)[\p{Cc}\ufffe\uffff]/gu;
const forXml = (text: string) => text.replace(/\p{Cs}/gu, '\ufffd').replace(NOT_XML, '');

const RIGHT_TO_LEFT = '\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc';
// No negated property goes in brackets, where Hermes takes it for every character.
const OTHER_LETTER = `(?![${RIGHT_TO_LEFT}])\\p{L}`;
const STARTS_AT_RIGHT = new RegExp(`^\\P{L}*[${RIGHT_TO_LEFT}]`, 'u');
const LEFTWARD_PHRASE = new RegExp(
  `([${RIGHT_TO_LEFT}](?:(?:\\P{L}|[${RIGHT_TO_LEFT}])*[${RIGHT_TO_LEFT}])?)`,
  'u',
);
const RIGHTWARD_PHRASE = new RegExp(
  `(${OTHER_LETTER}(?:[^${RIGHT_TO_LEFT}]*${OTHER_LETTER})?)`,
  'u',
);

function runsOf(text: string, rightToLeft: boolean): TextRun[] {
  const direction = rightToLeft ? { rightToLeft } : {};
  return (text.match(/\t|[^\t]+/g) ?? []).map(
    (part) =>
      new TextRun({
        ...direction,
        ...(part === '\t' ? { children: [new Tab()] } : { text: part }),
      }),
  );
}

/** Word takes the direction of spaces and punctuation from their run, not from the letters by them. */
function paragraphOf(text: string): Paragraph {
  const startsAtRight = STARTS_AT_RIGHT.test(text);
  const phrases = forXml(text).split(startsAtRight ? RIGHTWARD_PHRASE : LEFTWARD_PHRASE);
  return new Paragraph({
    ...(startsAtRight && { bidirectional: true }),
    indent: { firstLine: twips(CLEAN_FORMAT.indent) },
    spacing: { line: SINGLE_SPACING * CLEAN_FORMAT.lineSpacing, lineRule: 'auto' },
    children: phrases.flatMap((phrase, index) =>
      runsOf(phrase, startsAtRight === (index % 2 === 0)),
    ),
  });
}

/** The clean copy as a Word file. */
export const writeWord: FileWriter = async ({ info, draft }, pause, onProgress) => {
  const texts = cleanParagraphs(draft.blocks);
  const children: Paragraph[] = [];
  for (const text of texts) {
    await pause();
    children.push(paragraphOf(text));
    onProgress?.(children.length / texts.length);
  }
  const margin = twips(CLEAN_FORMAT.margin);
  const page = {
    size: { width: twips(SHEET_WIDTH), height: twips(SHEET_HEIGHT) },
    margin: {
      top: margin,
      right: margin,
      bottom: margin,
      left: margin,
      header: twips(CLEAN_FORMAT.header),
    },
  };
  const number = new Paragraph({
    alignment: 'right',
    children: [new TextRun({ children: [PageNumber.CURRENT] })],
  });
  const file = new Document({
    title: forXml(info.title),
    // Otherwise the library names an author.
    creator: '',
    lastModifiedBy: '',
    styles: { default: { document: { run: { font: FONT, size: 2 * CLEAN_FORMAT.fontSize } } } },
    sections: [
      { properties: { page }, headers: { default: new Header({ children: [number] }) }, children },
    ],
  });
  const bytes = new Uint8Array(await Packer.toArrayBuffer(file));
  await pause();
  return bytes;
};
