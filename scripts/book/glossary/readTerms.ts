import { headingsOf } from '@/book/headings';
import { wordsOf } from '@/book/search/words';
import type { Chapter } from '@/book/types';
import { glossarySchema } from '../schemas';
import { BookFault, readYaml, type ReadFile } from '../source';

const PATH = 'glossary.yaml';

/** The glossary's source in alphabetical order, checked against the chapters. */
export function readTerms(read: ReadFile, chapters: Chapter[]) {
  const ids = new Set<string>();
  const terms = readYaml(read, PATH, glossarySchema).map(({ also = [], section, ...entry }) => {
    const where = `${PATH}, ${entry.term}`;
    const id = wordsOf(entry.term).join('-');
    if (ids.has(id)) throw new BookFault(where, 'is listed twice');
    ids.add(id);
    const chapter = chapters.find((one) => one.id === entry.chapter);
    if (!chapter) throw new BookFault(where, `there is no chapter ${entry.chapter}`);
    const headingPlace = headingsOf(chapter).find(({ heading }) => heading === section)?.place;
    if (section && !headingPlace)
      throw new BookFault(where, `${chapter.id} has no section “${section}”`);
    const unsearchable = also.find((name) => wordsOf(name).length === 0);
    if (unsearchable) throw new BookFault(where, `search cannot read the mark ${unsearchable}`);
    return { ...entry, id, also, headingPlace };
  });
  return terms.sort((a, b) => (a.id < b.id ? -1 : 1));
}

export type Term = ReturnType<typeof readTerms>[number];
