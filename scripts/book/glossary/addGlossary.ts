import type { GlossaryEntry } from '@/book/glossary';
import { headingOf } from '@/book/headings';
import { places, type Destination } from '@/book/places';
import type { Chapter, Shelf } from '@/book/types';
import type { ReadFile } from '../source';
import { linksTo, linkTerms } from './linkTerms';
import { readTerms, type Term } from './readTerms';

/** The paragraph of its section that defines a term, or else the top of that section. */
function taughtAt(term: Term, { id: chapterId, blocks }: Chapter): Destination {
  const rest = blocks.slice(blocks.findIndex(({ place }) => place === term.headingPlace) + 1);
  const block = rest.find((one) => headingOf(one) || linksTo(one, term));
  return block && !headingOf(block)
    ? { chapterId, place: block.place, arrangementId: block.only }
    : { chapterId, place: term.headingPlace ?? places.opening };
}

const chaptersOn = (shelves: Shelf[]) => shelves.flatMap((shelf) => shelf.chapters);

/** The glossary, and the book with its terms linked to it. */
export function addGlossary(read: ReadFile, unlinked: Shelf[]) {
  const terms = readTerms(read, chaptersOn(unlinked));
  const shelves = unlinked.map((shelf) => ({
    ...shelf,
    chapters: shelf.chapters.map((chapter) => linkTerms(chapter, terms)),
  }));
  const chapters = chaptersOn(shelves);
  const glossary = terms.map((source): GlossaryEntry => {
    const { id, term, also, meaning, example } = source;
    const chapter = chapters.find((one) => one.id === source.chapter)!;
    return { id, term, also, meaning, example, taught: taughtAt(source, chapter) };
  });
  return { shelves, chapters, glossary };
}
