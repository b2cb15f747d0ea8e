import type { Host } from './hostContract';

/** Long enough for another window to finish a rename, or to close. */
const CLAIM_WAIT_MS = 1500;

const channel = new BroadcastChannel('library');

export const host: Host = {
  claim: (id) =>
    new Promise((resolve, reject) => {
      const signal = AbortSignal.timeout(CLAIM_WAIT_MS);
      // The browser holds the lock until the inner promise resolves, or the window dies.
      navigator.locks
        .request(
          `library/${id}`,
          { signal },
          () => new Promise<void>((unclaim) => resolve(unclaim)),
        )
        .catch((error: unknown) => (signal.aborted ? resolve(null) : reject(error)));
    }),
  announce: () => channel.postMessage('changed'),
  onAnnouncement: (listener) => channel.addEventListener('message', listener),
  warnBeforeClosing(hasUnsavedWork) {
    window.addEventListener('beforeunload', (event) => {
      if (hasUnsavedWork()) event.preventDefault();
    });
  },
  askToKeepFiles: async () => ((await navigator.storage.persist()) ? 'persistent' : 'evictable'),
};
