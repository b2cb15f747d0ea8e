import { useEffect, useRef, useState } from 'react';
import { findArrangement } from '@/book/lookups';
import type { Bookmark } from '@/book/places';
import { resumeChapter } from '@/book/resume';
import type { Chapter } from '@/book/types';
import { keepArrangement, keepBookmark, leftOffIn, usePendingMarks } from '@/store/reading';

/** A scroll reports every frame, and each bookmark that is kept is written to disk. */
const KEEP_EVERY_MS = 100;

/** Where a chapter opens and which arrangement it shows. Both are kept while it is in front. */
export function useReadingPlace(chapter: Chapter, linkedId: string | undefined, inFront: boolean) {
  const [opening] = useState(() => resumeChapter(chapter, leftOffIn(chapter.id), linkedId));
  const arrangement = findArrangement(chapter, linkedId) ?? opening.arrangement;
  const [marks] = useState(usePendingMarks.getState().marks);
  useEffect(() => usePendingMarks.setState({ marks: undefined }), []);
  const latest = useRef(opening.bookmark);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (inFront && arrangement) keepArrangement(chapter.id, arrangement.id);
  }, [chapter.id, arrangement, inFront]);

  useEffect(() => {
    if (!inFront) return;
    keepBookmark(chapter.id, latest.current);
    return () => {
      if (timer.current) keepBookmark(chapter.id, latest.current);
      clearTimeout(timer.current);
      timer.current = undefined;
    };
  }, [chapter.id, inFront]);

  const onMove = (bookmark: Bookmark) => {
    latest.current = bookmark;
    if (!inFront) return;
    timer.current ??= setTimeout(() => {
      timer.current = undefined;
      keepBookmark(chapter.id, latest.current);
    }, KEEP_EVERY_MS);
  };

  return { arrangement, openingBookmark: opening.bookmark, marks, onMove };
}
