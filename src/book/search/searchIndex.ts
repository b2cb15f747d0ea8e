import type { Options } from 'minisearch';
import { isStopWord, weightOf } from './keywords';
import { stemOf, wordsOf } from './words';

export interface Passage {
  place: string;
  /** It is shown only under this arrangement. */
  arrangementId?: string;
  text: string;
  /** Its text describes a picture, and does not run down the page. */
  drawn?: boolean;
}

/** What one result stands for: a chapter's opening, a `##` section, a diagram or a model essay. */
export interface Section {
  chapterId: string;
  /** The chapter's number, and its title unless that is the heading. */
  chapter: string;
  part: 'opening' | 'text' | 'diagram' | 'model';
  heading: string;
  headingPlace?: string;
  passages: Passage[];
}

/** What the build writes. */
export interface SearchIndex {
  /** MiniSearch's own form, in which a document's id is its position in `sections`. */
  serialized: string;
  sections: Section[];
  /** Every word in the book, with the glossary's first and then the commonest. */
  vocabulary: string[];
}

/**
 * `names` and `meanings` are those of the glossary's terms that a section teaches. `mentions` are
 * words that it talks about: those that stand alone in quotation marks, italics or bold. `label`
 * is what a student would call a diagram or a whole essay.
 */
export const FIELD_WEIGHTS = {
  chapter: 1.5,
  heading: 2,
  names: 3,
  meanings: 1,
  mentions: 1,
  label: 2,
  text: 1,
};

export type IndexedSection = { id: number } & Record<keyof typeof FIELD_WEIGHTS, string>;

export const INDEX_OPTIONS: Options<IndexedSection> = {
  fields: Object.keys(FIELD_WEIGHTS),
  tokenize: wordsOf,
  processTerm: (word, field) => {
    const stem = stemOf(word);
    // A query that is all stop words is about those words, which a title only uses.
    return (field === 'chapter' || field === 'heading') && isStopWord(stem) ? null : stem;
  },
  // A query arrives as stems.
  searchOptions: {
    boost: FIELD_WEIGHTS,
    processTerm: (stem) => stem,
    boostTerm: (stem) => weightOf(stem),
  },
};
