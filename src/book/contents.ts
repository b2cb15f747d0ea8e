import { shelves } from './book.generated';
import type { Chapter, Structure } from './types';

export { shelves };

export const chapters = shelves.flatMap((shelf) => shelf.chapters);

export const kindChapters = chapters.filter(
  (chapter): chapter is Chapter & { structure: Structure } => chapter.structure !== null,
);

export function findChapter(id: string | null): Chapter | undefined {
  return chapters.find((chapter) => chapter.id === id);
}

export function neighborsOf({ order }: Chapter): { previous?: Chapter; next?: Chapter } {
  return { previous: chapters[order - 2], next: chapters[order] };
}
