import type { Host } from './hostContract';
import { pageLeft } from './pageLeft';
import { keepTail } from './unsavedTails';

/** Long enough for another window to finish a rename, or to close. */
const CLAIM_WAIT_MS = 1500;

const channel = new BroadcastChannel('library');
const left = new Promise((resolve) => pageLeft.addEventListener('abort', resolve));

export const host: Host = {
  claim: (id) =>
    new Promise((resolve, reject) => {
      const signal = AbortSignal.timeout(CLAIM_WAIT_MS);
      // The browser holds the lock until the inner promise resolves, or the page is left.
      navigator.locks
        .request(`library/${id}`, { signal }, () =>
          Promise.race([new Promise<void>((unclaim) => resolve(unclaim)), left]),
        )
        .catch((error: unknown) => (signal.aborted ? resolve(null) : reject(error)));
    }),
  announce: () => channel.postMessage('changed'),
  onAnnouncement: (listener) => channel.addEventListener('message', listener),
  keepOnLeaving(unsaved) {
    pageLeft.addEventListener('abort', () => void Promise.allSettled(unsaved().map(keepTail)));
  },
  warnBeforeClosing(hasUnsavedWork) {
    window.addEventListener(
      'beforeunload',
      (event) => {
        if (hasUnsavedWork()) event.preventDefault();
      },
      { signal: pageLeft },
    );
  },
  askToKeepFiles: async () => ((await navigator.storage.persist()) ? 'persistent' : 'evictable'),
};
