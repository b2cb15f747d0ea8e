import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { throttled } from '@/platform/scheduling/throttled';
import { backgroundSlices, timeSlices } from '@/platform/scheduling/timeSlices';
import { deviceLibrary, SearchCache } from '@/storage';

const SAVE_DELAY_MS = 2000;

const cache = new SearchCache(deviceLibrary);
const saves = new TaskQueue();
const saving = throttled(SAVE_DELAY_MS, () => {
  // An open editor would outdate the file again at once.
  if (deviceLibrary.opened.size > 0) return;
  saves.run(() => cache.save(backgroundSlices())).catch(() => {});
});

/** Rejects once `signal` cancels it. */
export const readTypedTexts = (signal: AbortSignal) => cache.read(timeSlices(signal));

interface Listing {
  status: string;
  documents: readonly { id: string }[];
}

/** Brings the search's files in line with a change of what the Library lists. */
export function updateSearch(now: Listing, before: Listing): void {
  if (now.status !== 'ready') return;
  const atLaunch = before.status !== 'ready';
  const listed = new Set(now.documents.map(({ id }) => id));
  // At launch too, since a kill may have come just after a deletion.
  if (atLaunch || before.documents.some(({ id }) => !listed.has(id))) cache.prune().catch(() => {});
  saving.request();
  if (atLaunch) saving.flush();
}
