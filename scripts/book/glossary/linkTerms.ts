import { namesOf, termAddress } from '@/book/glossary';
import { wordsOf } from '@/book/search/words';
import type { Chapter, NamedBlock } from '@/book/types';
import { BookFault } from '../source';
import type { Term } from './readTerms';

const LINK = String.raw`\[[^\]]*\]\([^)]*\)`;
const STRONG = String.raw`\*\*[^*]+\*\*`;
/** Words that are already a link, or that are shown and not used. */
const SET_APART = String.raw`${LINK}|${STRONG}|_[^_]+_|“[^”]*”`;

const singular = (name: string) => wordsOf(name).join(' ').replace(/s$/, '');
const link = (words: string, { id }: Term) => `[${words}](${termAddress(id)})`;

export const linksTo = (block: NamedBlock, { id }: Term) =>
  block.type === 'prose' && block.markdown.includes(`](${termAddress(id)})`);

/** The term that strong words name. Of several senses, it is the chapter's own. */
function termNamed(words: string, chapterId: string, terms: Term[]): Term | undefined {
  const wanted = singular(words);
  const isNamed = (name: string) => singular(name) === wanted;
  const isOwn = (term: Term) => term.chapter === chapterId || term.usedIn?.includes(chapterId);
  const senses = terms.filter((term) => isNamed(namesOf(term)[0]));
  // Strong words that end like a sentence are a list's label, or an error on show.
  if (/[.?]$/.test(words)) return senses.find(isOwn);
  const found = senses.length > 0 ? senses : terms.filter(({ also }) => also.some(isNamed));
  const own = found.find(isOwn);
  if (!own && found.length > 1)
    throw new BookFault(
      `${chapterId}/chapter.md`,
      `“${words}” has several senses: list this chapter under the right one’s \`usedIn\``,
    );
  return own ?? found[0];
}

function linkFirstUse(markdown: string, term: Term): string {
  const name = namesOf(term)[0].replace(/[^\p{L} -]/gu, '\\$&');
  const uses = new RegExp(`${SET_APART}|(?<![\\w-])(${name}s?)(?![\\w’-])`, 'gi');
  const use = [...markdown.matchAll(uses)].find((match) => match[1]);
  if (!use) return markdown;
  return (
    markdown.slice(0, use.index) + link(use[0], term) + markdown.slice(use.index + use[0].length)
  );
}

/** Links each strong term, and the first use of each `everywhere` term that is nowhere strong. */
export function linkTerms(chapter: Chapter, terms: Term[]): Chapter {
  const blocks = chapter.blocks.map((block) => ({ ...block }));
  const prose = blocks
    .filter((block) => block.type === 'prose')
    .filter(({ markdown }) => !/^(##|>)/.test(markdown));
  for (const block of prose)
    block.markdown = block.markdown.replace(new RegExp(`${LINK}|${STRONG}`, 'g'), (words) => {
      const term = words.startsWith('**') && termNamed(words.slice(2, -2), chapter.id, terms);
      return term ? link(words, term) : words;
    });

  // “Thesis statement” must be linked before “thesis” can take its first word.
  for (const term of terms.toSorted((a, b) => b.term.length - a.term.length)) {
    if (!term.everywhere || prose.some((block) => linksTo(block, term))) continue;
    const linkedUnder = new Set<string | undefined>();
    for (const block of prose) {
      if (linkedUnder.has(undefined) || linkedUnder.has(block.only)) continue;
      block.markdown = linkFirstUse(block.markdown, term);
      if (linksTo(block, term)) linkedUnder.add(block.only);
    }
  }
  return { ...chapter, blocks };
}
