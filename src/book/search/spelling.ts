import SearchableMap from 'minisearch/SearchableMap';
import { stemOf, wordsOf } from './words';

const SHORTEST_CORRECTED = 4;
/** From this length a word may have two slips. */
const LONG_WORD = 8;

const sorted = (word: string) => [...word].sort().join('');

/**
 * Gives a function that respells a query in the book's own words. `vocabulary` has the likeliest
 * words first, `names` are the glossary's, and `isIndexed` says whether the book has some form of a word.
 */
export function createSpeller(
  vocabulary: string[],
  names: string[],
  isIndexed: (stem: string) => boolean,
) {
  const ranks = new SearchableMap<number>();
  vocabulary.forEach((word, rank) =>
    ranks.update(word.replaceAll('-', ''), (earlier) => earlier ?? rank),
  );
  const pairs = new SearchableMap<string[]>();
  for (const words of names.map(wordsOf)) if (words.length === 2) pairs.set(words.join(' '), words);
  const likeliest = (found: number[]) => vocabulary[Math.min(...found)];

  const complete = (word: string) => likeliest([...ranks.atPrefix(word).values()]);

  function correct(word: string): string | undefined {
    if (word.length < SHORTEST_CORRECTED) return undefined;
    const near = [...ranks.fuzzyGet(word, 2)].map(([other, [rank, edits]]) => ({
      rank,
      // Two letters that change places are one slip.
      slips: sorted(other) === sorted(word) ? 1 : edits,
    }));
    const within = (most: number) =>
      likeliest(near.filter(({ slips }) => slips <= most).map(({ rank }) => rank));
    return within(1) ?? (word.length >= LONG_WORD ? within(2) : undefined);
  }

  function respell(word: string): string {
    const rank = ranks.get(word);
    if (rank !== undefined) return vocabulary[rank]!;
    return complete(word) ?? (isIndexed(stemOf(word)) ? word : (correct(word) ?? word));
  }

  /** Mends a slip that makes another word, as in “works sited.” */
  function correctPair(pair: string[]): string[] {
    const typed = pair.join(' ');
    if (pairs.has(typed) || pair.some((word) => word.length < SHORTEST_CORRECTED)) return pair;
    return [...pairs.fuzzyGet(typed, 1).values()][0]?.[0] ?? pair;
  }

  /** “Free writing,” “counter-argument” and “R/O” are each one word in the book. */
  function closeUp(first: string, second: string): boolean {
    const word = first + second;
    if (second.length > 2) return ranks.has(word) || ranks.has(word.replace(/s$/, ''));
    return word.length === 2 && ranks.has(word);
  }

  return (query: string): string[] => {
    const words: string[] = [];
    for (const word of wordsOf(query)) {
      const last = words.pop();
      if (!last) words.push(word);
      else if (closeUp(last, word)) words.push(last + word);
      else words.push(...correctPair([last, word]));
    }
    return words.flatMap((word) => respell(word).split('-'));
  };
}
