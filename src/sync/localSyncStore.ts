import type { SyncStore } from './syncStore';

const refuse = () => Promise.reject(new Error('No cloud account'));

/** The store that ships. It has no cloud behind it and says so, and so it never accepts anything. */
export const localSyncStore: SyncStore = {
  status: async () => 'unavailable',
  push: refuse,
  pullSince: refuse,
};
