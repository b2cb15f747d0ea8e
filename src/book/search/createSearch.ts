import MiniSearch from 'minisearch';
import { namesOf, type GlossaryEntry } from '../glossary';
import { keywordsOf, weightOf } from './keywords';
import { resultIn, type SearchResult } from './result';
import { INDEX_OPTIONS, type SearchIndex, type Section } from './searchIndex';
import { createSpeller } from './spelling';
import { phrasePattern, stemOf, stemsOf } from './words';

const MOST_RESULTS = 12;
const MOST_TERMS = 2;
/** Characters. The rest of a pasted page is ignored. */
const LONGEST_QUERY = 200;
/** A model essay uses words, where the rest of the book explains them. */
const PART_WEIGHTS: Record<Section['part'], number> = {
  opening: 1,
  text: 1,
  diagram: 0.8,
  model: 0.5,
};
/** Above 1, having more of the query's words counts for more than having one of them often. */
const COVERAGE_POWER = 1.5;
/** What a section gains by teaching a term that makes up the whole query. */
const TERM_BOOST = 2;
/** A query this long is also looked for word for word, in this many sections. Longer gains more. */
const PHRASE = { words: 3, keywords: 2, sections: 40 };

export interface Findings {
  /** The glossary's entries that the whole query names. */
  terms: GlossaryEntry[];
  results: SearchResult[];
}

export const teaches = ({ chapterId, headingPlace, passages }: Section, entry: GlossaryEntry) =>
  chapterId === entry.taught.chapterId &&
  (headingPlace === entry.taught.place ||
    passages.some(
      ({ place, arrangementId }) =>
        place === entry.taught.place && arrangementId === entry.taught.arrangementId,
    ));

const termStemsOf = (entry: GlossaryEntry) => keywordsOf(stemsOf(namesOf(entry)[0]));

export async function createSearch(
  { serialized, sections, vocabulary }: SearchIndex,
  glossary: GlossaryEntry[],
) {
  const index = await MiniSearch.loadJSONAsync(serialized, INDEX_OPTIONS);
  const respell = createSpeller(
    vocabulary,
    glossary.flatMap(namesOf),
    (stem) => index.search(stem).length > 0,
  );
  const names = glossary
    .flatMap((entry) =>
      namesOf(entry).map((name, position) => ({ entry, position, stems: stemsOf(name) })),
    )
    .sort((a, b) => a.position - b.position);

  /** The terms whose names are in a query, each with the share of the query that it makes up. */
  function termsIn(stems: string[], keywords: string[]) {
    return names
      .filter((name) => name.stems.every((stem) => stems.includes(stem)))
      .map(({ entry, stems: named }) => ({
        entry,
        share: weightOf(...keywords.filter((stem) => named.includes(stem))) / weightOf(...keywords),
      }))
      .filter(({ share }) => share > 0)
      .sort((a, b) => b.share - a.share);
  }

  return (query: string): Findings => {
    const words = respell(query.slice(0, LONGEST_QUERY));
    const stems = words.map(stemOf);
    const keywords = keywordsOf(stems);
    const terms = termsIn(stems, keywords);
    const named = terms.filter(({ share }) => share === 1).map(({ entry }) => entry);
    // “Attention grabber” finds every hook. The words of a longer term would stray apart.
    const synonym =
      named
        .slice(0, 1)
        .map(termStemsOf)
        .find(({ length }) => length === 1) ?? [];
    const isPhrase = words.length >= PHRASE.words && weightOf(...keywords) >= PHRASE.keywords;
    const phrase = phrasePattern(words);
    const results = index
      .search([...new Set([...keywords, ...synonym])].join(' '))
      .map(({ id, score, queryTerms }, rank) => {
        const section = sections[id]!;
        const term = terms.find(({ entry }) => teaches(section, entry));
        const mayQuote = isPhrase && queryTerms.length >= keywords.length && rank < PHRASE.sections;
        const quoted = mayQuote
          ? section.passages.find(({ text }) => phrase.test(text))
          : undefined;
        // MiniSearch multiplies a score by the number of words matched, however little each weighs.
        const coverage = weightOf(...queryTerms) ** COVERAGE_POWER / queryTerms.length;
        const boost = 1 + Math.max(TERM_BOOST * (term?.share ?? 0), quoted ? words.length - 2 : 0);
        return {
          section,
          entry: term?.entry,
          place: quoted && term?.share !== 1 ? quoted.place : term?.entry.taught.place,
          score: score * coverage * boost * PART_WEIGHTS[section.part],
        };
      })
      .sort((a, b) => b.score - a.score)
      .slice(0, MOST_RESULTS)
      .map(({ section, entry, place }) => {
        // “CS” marks the words “comma splice.”
        const termStems = entry ? termStemsOf(entry) : [];
        return resultIn(section, [...keywords, ...termStems], place);
      });
    return { terms: [...new Set(named)].slice(0, MOST_TERMS), results };
  };
}
