import type { Destination } from './places';
import { wordsOf } from './search/words';

export interface GlossaryEntry {
  id: string;
  /** A word with several senses carries a note, as in “subject (of a sentence).” */
  term: string;
  /** Other words and margin marks that lead here. They are not all synonyms. */
  also: string[];
  meaning: string;
  example: string;
  taught: Destination;
}

/** The term without its note, and then its other names. */
export function namesOf(entry: Pick<GlossaryEntry, 'term' | 'also'>): [string, ...string[]] {
  return [entry.term.replace(/ \(.*\)$/, ''), ...entry.also];
}

/** The entries with a word in one of their names that begins with the query. */
export function filterGlossary(glossary: GlossaryEntry[], query: string): GlossaryEntry[] {
  if (query.trim() === '') return glossary;
  const spaced = (text: string) => ` ${wordsOf(text).join(' ')}`;
  const wanted = spaced(query).replace(/(\w{3})s$/, '$1');
  if (wanted === ' ') return [];
  return glossary.filter((entry) => namesOf(entry).some((name) => spaced(name).includes(wanted)));
}

export const loadGlossary = async () => (await import('./glossary.generated')).glossary;

/** The build turns a term in a chapter's text into a link to this address. */
export const termAddress = (id: string) => `term:${id}`;

export const linkedTermId = (href: string) => /^term:(.+)$/.exec(href)?.[1];
