import MiniSearch from 'minisearch';
import { namesOf, type GlossaryEntry } from '@/book/glossary';
import { teaches } from '@/book/search/createSearch';
import {
  INDEX_OPTIONS,
  type IndexedSection,
  type SearchIndex,
  type Section,
} from '@/book/search/searchIndex';
import { spellingsOf } from '@/book/search/words';
import type { Chapter } from '@/book/types';
import { sectionsOf } from './sections';

/** A hyphenated word counts whole and in its parts. */
function commonestFirst(texts: string[]): string[] {
  const counts = new Map<string, number>();
  for (const spelling of texts.flatMap(spellingsOf))
    for (const word of new Set([spelling, ...spelling.split('-')]))
      counts.set(word, (counts.get(word) ?? 0) + 1);
  return [...counts].sort((a, b) => b[1] - a[1]).map(([word]) => word);
}

/** One or two words in quotation marks, italics or bold. */
const MENTION = /(“|\b_|\*\*)[\p{L}’-]+( [\p{L}’-]+)?[.,]?(”|_\b|\*\*)/gu;

function mentionsIn({ passages }: Section, { blocks }: Chapter): string[] {
  return blocks
    .filter((block) => passages.some(({ place }) => place === block.place))
    .flatMap((block) => (block.type === 'prose' && block.markdown.match(MENTION)) || []);
}

/** What a student would call a section that has a diagram or a whole essay. */
function labelOf({ part, passages }: Section, { blocks }: Chapter): string {
  if (part === 'diagram') return 'outline structure template starters';
  const introducesEssay = (index: number) => /^(essay|model)$/.test(blocks[index + 1]?.type ?? '');
  const hasEssay =
    part === 'model' ||
    blocks.some(
      (block, index) =>
        introducesEssay(index) && passages.some(({ place }) => place === block.place),
    );
  return hasEssay ? 'sample example model essay' : '';
}

export function buildIndex(chapters: Chapter[], glossary: GlossaryEntry[]): SearchIndex {
  const sections = chapters.flatMap(sectionsOf);
  const documents = sections.map((section, id): IndexedSection => {
    const taught = glossary.filter((entry) => teaches(section, entry));
    const chapter = chapters.find((one) => one.id === section.chapterId)!;
    return {
      id,
      chapter: chapter.title,
      heading: section.heading,
      names: taught.flatMap(namesOf).join(' '),
      meanings: taught.map(({ meaning }) => meaning).join(' '),
      label: labelOf(section, chapter),
      mentions: mentionsIn(section, chapter).join(' '),
      text: section.passages.map(({ text }) => text).join(' '),
    };
  });
  const index = new MiniSearch(INDEX_OPTIONS);
  index.addAll(documents);

  const words = commonestFirst(documents.flatMap(({ id, ...fields }) => Object.values(fields)));
  const named = new Set(commonestFirst(documents.map(({ names }) => names)));
  const vocabulary = words.sort((a, b) => Number(named.has(b)) - Number(named.has(a)));
  return { serialized: JSON.stringify(index), sections, vocabulary };
}
