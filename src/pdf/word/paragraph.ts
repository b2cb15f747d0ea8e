import { CLEAN_FORMAT } from '@/notebook/cleanCopy/format';
import { mapping, type Steps } from '@/work/steps';
import { element, xmlText } from './xml';

export const twips = (points: number) => points * 20;

const SINGLE_SPACING = 240;
const SPACING =
  element('w:spacing', {
    'w:line': SINGLE_SPACING * CLEAN_FORMAT.lineSpacing,
    'w:lineRule': 'auto',
  }) + element('w:ind', { 'w:firstLine': twips(CLEAN_FORMAT.indent) });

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

function runsOf(text: string, rightToLeft: boolean): string {
  const direction = rightToLeft ? element('w:rPr', {}, element('w:rtl')) : '';
  const contentOf = (part: string) =>
    part === '\t' ? element('w:tab') : element('w:t', { 'xml:space': 'preserve' }, xmlText(part));
  return (text.match(/\t|[^\t]+/g) ?? [])
    .map((part) => element('w:r', {}, direction, contentOf(part)))
    .join('');
}

/** Word takes the direction of spaces and punctuation from their run, not from the letters by them. */
export function* writingParagraph(text: string): Steps<string> {
  const startsAtRight = STARTS_AT_RIGHT.test(text);
  const phrases = text.split(startsAtRight ? RIGHTWARD_PHRASE : LEFTWARD_PHRASE);
  yield text.length;
  const runs = yield* mapping(phrases, (phrase, index) =>
    runsOf(phrase, startsAtRight === (index % 2 === 0)),
  );
  const properties = element('w:pPr', {}, startsAtRight ? element('w:bidi') : '', SPACING);
  return element('w:p', {}, properties, runs.join(''));
}
