import { DAY } from '../library/timePassed';
import type { Manifest } from './records';

const ALL_KEPT_DAYS = 7;
const ONE_A_DAY_KEPT_DAYS = 30;

const dayOf = (manifest?: Manifest) => manifest && Math.floor(manifest.elapsed / DAY);

/** Every version of the last week, then the first of each day, counted back from the newest. */
export function thinned(oldestFirst: readonly Manifest[]): Manifest[] {
  const now = oldestFirst.at(-1)?.elapsed ?? 0;
  return oldestFirst.filter((manifest, index) => {
    const isFirstOfDay = dayOf(manifest) !== dayOf(oldestFirst[index - 1]);
    return now - manifest.elapsed <= (isFirstOfDay ? ONE_A_DAY_KEPT_DAYS : ALL_KEPT_DAYS) * DAY;
  });
}
