/** Struck letters have no accent to split off, and keyboards curl quotes unasked. */
const PLAIN_FORMS: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  Æ: 'AE',
  Œ: 'OE',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u2010': '-',
};

/** Accents, the invisible marks of pasted text, and all that has a plain form. */
const NOT_PLAIN = /[\u0300-\u036f\u00ad\u200b\u2060øØłŁđĐæÆœŒ‘’“”\u2010]/g;

/**
 * Text without case or accents. Upper case also joins ß with ss and the two forms of sigma. It runs
 * over the whole library, so it leaves all loops to the engine's own functions.
 */
export const searchable = (text: string) =>
  text
    .normalize('NFKD')
    .replace(NOT_PLAIN, (character) => PLAIN_FORMS[character.toUpperCase()] ?? '')
    .toUpperCase();

export const wordsOf = (query: string): string[] => searchable(query).match(/\S+/g) ?? [];

/** A document's typed text. */
export interface TypedText {
  text: string;
  searchable: string;
}

export interface LinePart {
  text: string;
  isMatch: boolean;
}

/** Of a matching line, what is shown before the match and after it. A card's line holds about 20. */
const LEAD = 20;
const TRAIL = 120;

/** The last offset in `text` before which lie no more than `length` searchable characters. */
function offsetIn(text: string, length: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (searchable(text.slice(0, middle)).length <= length) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Where `word` first stands in `text`, as whole characters: "s" finds all of "ß". */
function rangeOf(word: string, text: string): [start: number, end: number] | null {
  const at = searchable(text).indexOf(word);
  if (at < 0) return null;
  const end = at + word.length;
  return [offsetIn(text, at), Math.max(offsetIn(text, end), offsetIn(text, end - 1) + 1)];
}

function excerptAround(line: string, [start, end]: [number, number]): string {
  const lead = Array.from(line.slice(Math.max(0, start - 2 * LEAD - 1), start));
  const trail = Array.from(line.slice(end, end + 2 * TRAIL + 1));
  const before =
    lead.length > LEAD
      ? `…${lead
          .slice(-LEAD)
          .join('')
          .replace(/^\S*\s+/, '')}`
      : lead.join('');
  const after = trail.slice(0, TRAIL).join('') + (trail.length > TRAIL ? '…' : '');
  return (before + line.slice(start, end) + after).replace(/\s+/g, ' ').trim();
}

function markWords(text: string, [word, ...others]: readonly string[]): LinePart[] {
  if (!text) return [];
  if (!word) return [{ text, isMatch: false }];
  const range = rangeOf(word, text);
  if (!range) return markWords(text, others);
  return [
    ...markWords(text.slice(0, range[0]), others),
    { text: text.slice(...range), isMatch: true },
    ...markWords(text.slice(range[1]), others),
  ];
}

/** The words around the whole query, or else around its longest word. Empty if the text has none. */
export function matchingLine(typed: TypedText, query: string): LinePart[] {
  const words = wordsOf(query);
  const phrase = words.join(' ');
  const sought = typed.searchable.includes(phrase)
    ? [phrase]
    : words.filter((word) => typed.searchable.includes(word)).sort((a, b) => b.length - a.length);
  const [best] = sought;
  if (!best) return [];
  const linesBefore = typed.searchable.slice(0, typed.searchable.indexOf(best)).split('\n');
  const line = typed.text.split('\n', linesBefore.length).pop()!;
  const range = rangeOf(best, line);
  return range ? markWords(excerptAround(line, range), sought) : [];
}
