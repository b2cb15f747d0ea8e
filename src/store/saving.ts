import { AppState } from 'react-native';
import { create } from 'zustand';
import { host } from '@/storage/host';
import type { SaveFailure } from '@/storage/library';
import { saveIndex } from '@/storage/libraryIndex';
import { deviceLibrary } from './deviceLibrary';
import { deferred, UPKEEP_DELAY_MS } from './upkeep';

const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 15_000;

export const useSaving = create<{ failure: SaveFailure | null }>(() => ({ failure: null }));

let isRetrying = false;

async function retryUntilSaved(): Promise<void> {
  isRetrying = true;
  for (
    let wait = FIRST_RETRY_MS;
    deviceLibrary.failure;
    wait = Math.min(wait * 2, SLOWEST_RETRY_MS)
  ) {
    await new Promise((resolve) => setTimeout(resolve, wait));
    await deviceLibrary.saveAll();
  }
  isRetrying = false;
}

const writeIndex = () => saveIndex(deviceLibrary).catch(() => {});

/** While an editor is open the index can wait: an outdated entry only costs one read at launch. */
export const indexUpkeep = deferred(
  UPKEEP_DELAY_MS,
  () => deviceLibrary.opened.size || writeIndex(),
);

/** Shows and retries failed saves, and keeps the index fresh. */
export function watchSaving(): void {
  deviceLibrary.onChange(() => {
    const { failure } = deviceLibrary;
    if (failure !== useSaving.getState().failure) useSaving.setState({ failure });
    if (failure && !isRetrying) void retryUntilSaved();
    indexUpkeep.request();
  });
  // Coming back counts too, since the writer may have left to make room.
  AppState.addEventListener('change', (state) => {
    void deviceLibrary.saveAll().then(state === 'background' ? writeIndex : null);
  });
  host.keepOnLeaving(() => deviceLibrary.unsavedTails);
  host.warnBeforeClosing(() => deviceLibrary.hasUnsavedWork);
}
