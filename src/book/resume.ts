import { findArrangement } from './lookups';
import NUMBERED_PASSAGES from './numberedPassages.json';
import { places, type Bookmark } from './places';
import type { Arrangement, Chapter } from './types';

/** The one arrangement under which a place is shown, if it is not shown under all. */
export function arrangementAt(chapter: Chapter, place: string): Arrangement | undefined {
  const only = chapter.blocks.find((block) => block.place === place)?.only;
  return chapter.structure?.arrangements.find(
    ({ id, rows }) =>
      id === only ||
      place === places.shape(id) ||
      rows.some((row) => place === places.row(id, row.paragraphIndex)),
  );
}

/**
 * Version 1.0 stored a passage's number, and numberedPassages.json names what each number held. A
 * passage that has since been rewritten is found from the nearest one above it that remains.
 */
export function upgradeBookmark(chapter: Chapter, bookmark: Bookmark): Bookmark {
  const number = Number(/^passage-(\d+)$/.exec(bookmark.place)?.[1]);
  if (!number) return bookmark;
  const names = (NUMBERED_PASSAGES as Record<string, string>)[chapter.id]?.split(' ') ?? [];
  const name = names[number - 1];
  if (!name) return bookmark;
  if (arrangementAt(chapter, name)) return { place: name, scrollOffset: 0 };

  const present = chapter.blocks.map(({ place }) => place);
  const indexes = names.map((one) => present.indexOf(`passage-${one}`));
  const own = indexes[number - 1]!;
  if (own >= 0) return { ...bookmark, place: present[own]! };
  const above = indexes.slice(0, number).findLastIndex((index) => index >= 0);
  const from = indexes[above] ?? -1;
  const until = indexes.slice(number).find((index) => index > from) ?? present.length - 1;
  return { place: present[Math.min(from + number - 1 - above, until)]!, scrollOffset: 0 };
}

interface LeftOff {
  bookmark?: Bookmark;
  arrangementId?: string;
}

/** Where a chapter opens. A link to another arrangement than the one last read opens at the top. */
export function resumeChapter(chapter: Chapter, leftOff: LeftOff, linkedId?: string) {
  const bookmark = leftOff.bookmark && upgradeBookmark(chapter, leftOff.bookmark);
  const lastRead =
    (bookmark && arrangementAt(chapter, bookmark.place)) ??
    findArrangement(chapter, leftOff.arrangementId) ??
    chapter.structure?.arrangements[0];
  const arrangement = findArrangement(chapter, linkedId) ?? lastRead;
  return { arrangement, bookmark: arrangement === lastRead ? bookmark : undefined };
}
