import { stemsOf } from './words';

const setOf = (words: string) => new Set(stemsOf(words));

const AUXILIARIES = setOf('am are can could do does is may must should will would');
/** The words that turn a topic into a question. */
const STOP_WORDS = setOf(`a about an and as at be between by for from get how if in into it its me
  mean my need of ok okay on or so that the this to use using versus vs was what whats when where
  which why with`);
/** Stop words in “can I,” and the topic in “use I.” */
const ASKERS = setOf('i you');
const CLAUSE_OPENERS = setOf('if when after before because but what how');
/** Any question may have these, whatever its topic, so they do little more than break a tie. */
const COMMONPLACE = setOf(`essay paper write good better best make teacher professor say says said
  told know want go goes put keep have has help fix tips way thing something really just always
  come up out more they them`);
const COMMONPLACE_WEIGHT = 0.25;

export function isStopWord(stem: string, before?: string): boolean {
  if (ASKERS.has(stem))
    return before === undefined || AUXILIARIES.has(before) || CLAUSE_OPENERS.has(before);
  return STOP_WORDS.has(stem) || AUXILIARIES.has(stem);
}

/** The stems that say what a phrase is about. A phrase of nothing but stop words keeps them all. */
export function keywordsOf(stems: string[]): string[] {
  const keywords = stems.filter((stem, index) => !isStopWord(stem, stems[index - 1]));
  return [...new Set(keywords.length > 0 ? keywords : stems)];
}

export const weightOf = (...keywords: string[]) =>
  keywords.reduce((sum, stem) => sum + (COMMONPLACE.has(stem) ? COMMONPLACE_WEIGHT : 1), 0);
