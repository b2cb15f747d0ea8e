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
    /** The arrangement last read, by chapter. */
    arrangements: z.catch(z.record(z.string(), z.string()), {}),
    /** The paragraph that Step through was closed on, by chapter and arrangement. */
    steps: z.catch(z.record(z.string(), z.int()), {}),
  }),
);

export function keepBookmark(chapterId: string, bookmark = AT_OPENING): void {
  useReading.setState({ chapterId, ...bookmark, updatedAt: Date.now() });
}

export function keepArrangement(chapterId: string, arrangementId: string): void {
  useReading.setState(({ arrangements }) => ({
    arrangements: { ...arrangements, [chapterId]: arrangementId },
  }));
}

/** The arrangement last read, and the place if that was past the opening of this chapter. */
export function leftOffIn(id: string) {
  const { chapterId, place, scrollOffset, arrangements } = useReading.getState();
  const pastOpening = chapterId === id && place !== places.opening;
  return {
    arrangementId: arrangements[id],
    bookmark: pastOpening ? { place, scrollOffset } : undefined,
  };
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
