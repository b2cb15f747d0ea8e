import { stemmer } from 'stemmer';

const LETTERS = '[a-z0-9\\u00c0-\\u024f]+';
const WORD = `${LETTERS}(?:['’]${LETTERS})*`;
/** A word with its hyphens, or one of the signs that instructors put in a margin. */
const SPELLING = /[a-z0-9]+(?:-[a-z0-9]+)*|¶|\^|\/\//g;

/** The words of a text, without case, accents or apostrophes. */
export function spellingsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/[\u0300-\u036f\u00ad'‘’]/g, '');
  return plain.toLowerCase().match(SPELLING) ?? [];
}

export const wordsOf = (text: string) => spellingsOf(text).flatMap((word) => word.split('-'));

const DIGITS = 'zero one two three four five six seven eight nine'.split(' ');

export function stemOf(word: string): string {
  if (/^\d$/.test(word)) return DIGITS[Number(word)]!;
  // Short words stay whole, or “CS” would be “c” and “its” would be “it.”
  return word.length > 3 ? stemmer(word) : word;
}

export const stemsOf = (text: string) => wordsOf(text).map(stemOf);

/** Finds the words in a row in the book's text, which has apostrophes and punctuation among them. */
export function phrasePattern(words: string[]): RegExp {
  const spelled = words.map((word) => (word.match(/\w/g) ?? []).join('’?'));
  return new RegExp(spelled.filter(Boolean).join('\\W+'), 'i');
}

export interface MarkedRun {
  text: string;
  /** Present on a word that was looked for. */
  stem?: string;
}

/** Cuts a text around each word that has one of the stems. */
export function markWords(text: string, stems: string[]): MarkedRun[] {
  // Stemming is slow without a JIT, so only words that begin like a stem are tried.
  const beginnings = stems.flatMap((stem) => stem.match(/^\w\w?/) ?? []);
  const runs: MarkedRun[] = [];
  let end = 0;
  for (const match of text.matchAll(new RegExp(`\\b(?=${beginnings.join('|')})${WORD}`, 'gi'))) {
    const [stem = ''] = stemsOf(match[0]);
    if (!stems.includes(stem)) continue;
    runs.push({ text: text.slice(end, match.index) }, { text: match[0], stem });
    end = match.index + match[0].length;
  }
  return [...runs, { text: text.slice(end) }].filter((run) => run.text);
}
