import { existsSync, readFileSync } from 'node:fs';
import type { Shelf } from '@/book/types';
import { readChapter } from './readChapter';
import { shelvesSchema } from './schemas';
import { sharedMoveFaults } from './sharedMoves';
import { BookFault, readYaml, type ReadFile } from './source';

export const readFromDisk: ReadFile = (path) =>
  existsSync(`book/${path}`) ? readFileSync(`book/${path}`, 'utf8') : undefined;

/** The whole book, and the first fault in each chapter that has one. */
export function readBook(read: ReadFile): { shelves: Shelf[]; faults: string[] } {
  const listed = readYaml(read, 'shelves.yaml', shelvesSchema);
  const chapterIds = listed.flatMap((shelf) => shelf.chapters);
  const faults = chapterIds
    .filter((id, index) => chapterIds.indexOf(id) < index)
    .map((id) => `shelves.yaml: ${id} is listed twice`);
  function attempt<Value>(step: () => Value): Value[] {
    try {
      return [step()];
    } catch (error) {
      if (!(error instanceof BookFault)) throw error;
      faults.push(error.message);
      return [];
    }
  }
  const shelves = listed.map((shelf, index) => ({
    ...shelf,
    order: index + 1,
    chapters: shelf.chapters.flatMap((chapterId) =>
      attempt(() => ({
        ...readChapter({ read, chapterId, chapterIds }),
        shelfId: shelf.id,
        order: chapterIds.indexOf(chapterId) + 1,
      })),
    ),
  }));
  const chapters = shelves.flatMap((shelf) => shelf.chapters);
  // A chapter that could not be read would make its moves look unused.
  if (faults.length === 0) attempt(() => faults.push(...sharedMoveFaults(read, chapters)));
  return { shelves, faults };
}
