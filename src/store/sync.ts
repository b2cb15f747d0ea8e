import { useSettings } from './settings';

export type SyncStatus = 'off' | 'syncing' | 'upToDate' | 'unavailable';

export function useSyncStatus(): SyncStatus {
  return useSettings((settings) => settings.syncEnabled) ? 'unavailable' : 'off';
}
