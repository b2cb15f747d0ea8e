import * as z from '@/schema/zod';
import { create } from 'zustand';
import { places, type Bookmark, type Destination } from '@/book/places';
import type { Marks } from '@/book/search/result';
import { persistedStore } from './persistedStore';

const AT_OPENING: Bookmark = { place: places.opening, scrollOffset: 0 };

export const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5, 1.75] as const;

export const useReading = persistedStore(
  'reading',
  z.object({
    chapterId: z.catch(z.nullable(z.string()), null),
    place: z.catch(z.string(), AT_OPENING.place),
    scrollOffset: z.catch(z.number(), AT_OPENING.scrollOffset),
    updatedAt: z.catch(z.number(), 0),
    /** Where each chapter was left. For the chapter last read, the fields above are newer. */
    bookmarks: z.catch(
      z.record(z.string(), z.object({ place: z.string(), scrollOffset: z.number() })),
      {},
    ),
    textScale: z.catch(z.literal(TEXT_SCALES), 1),
    /** The arrangement last read, by chapter. */
    arrangements: z.catch(z.record(z.string(), z.string()), {}),
    /** The paragraph that Step through was closed on, by chapter and arrangement. */
    steps: z.catch(z.record(z.string(), z.int()), {}),
  }),
);

export const useTextScale = () => useReading(({ textScale }) => textScale);

function allBookmarks(): Record<string, Bookmark> {
  const { chapterId, place, scrollOffset, bookmarks } = useReading.getState();
  return chapterId ? { ...bookmarks, [chapterId]: { place, scrollOffset } } : bookmarks;
}

export function keepBookmark(chapterId: string, bookmark = AT_OPENING): void {
  useReading.setState({ bookmarks: allBookmarks(), chapterId, ...bookmark, updatedAt: Date.now() });
}

export function keepArrangement(chapterId: string, arrangementId: string): void {
  useReading.setState(({ arrangements }) => ({
    arrangements: { ...arrangements, [chapterId]: arrangementId },
  }));
}

/** The arrangement last read, and the place if that was past the opening of this chapter. */
export function leftOffIn(id: string) {
  const bookmark = allBookmarks()[id];
  return {
    arrangementId: useReading.getState().arrangements[id],
    bookmark: bookmark?.place === places.opening ? undefined : bookmark,
  };
}

/** Words for the next chapter that opens to mark. They are never stored, or put in a route. */
export const usePendingMarks = create<{ marks?: Marks }>(() => ({}));

/** Makes a chapter open at a place, and gives the parameters of its route. */
export function prepareVisit({ destination, marks }: { destination: Destination; marks?: Marks }) {
  const { chapterId, arrangementId, place, scrollOffset = 0 } = destination;
  keepBookmark(chapterId, { place, scrollOffset });
  if (arrangementId) keepArrangement(chapterId, arrangementId);
  usePendingMarks.setState({ marks });
  return { chapterId };
}

const stepKey = (chapterId: string, arrangementId: string) => `${chapterId}/${arrangementId}`;

export function useStep(chapterId: string, arrangementId: string): number {
  return useReading(({ steps }) => steps[stepKey(chapterId, arrangementId)] ?? 1);
}

export function keepStep(chapterId: string, arrangementId: string, paragraph: number): void {
  useReading.setState(({ steps }) => ({
    steps: { ...steps, [stepKey(chapterId, arrangementId)]: paragraph },
  }));
}
