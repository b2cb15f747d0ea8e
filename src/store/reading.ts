import * as z from 'zod/mini';
import { places, type Bookmark } from '@/book/places';
import { persistedStore } from './persistedStore';

const AT_OPENING: Bookmark = { place: places.opening, scrollOffset: 0 };

export const useReading = persistedStore(
  'reading',
  z.object({
    chapterId: z.catch(z.nullable(z.string()), null),
    place: z.catch(z.string(), AT_OPENING.place),
    scrollOffset: z.catch(z.number(), AT_OPENING.scrollOffset),
    updatedAt: z.catch(z.number(), 0),
  }),
);

export function keepBookmark(chapterId: string, bookmark = AT_OPENING): void {
  useReading.setState({ chapterId, ...bookmark, updatedAt: Date.now() });
}

/** Where the reader left off, if that was past the opening of this chapter. */
export function bookmarkIn(id: string): Bookmark | undefined {
  const { chapterId, place, scrollOffset } = useReading.getState();
  return chapterId === id && place !== places.opening ? { place, scrollOffset } : undefined;
}
