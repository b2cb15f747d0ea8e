import type { Windows } from './windowsContract';
import { pageLeft } from './pageLeft';
import { keepTail } from '../files/unsavedTails';

const channel = new BroadcastChannel('library');
const left = new Promise((resolve) => pageLeft.addEventListener('abort', resolve));

export const windows: Windows = {
  lock: (name, waitMs) =>
    new Promise((resolve, reject) => {
      const signal = AbortSignal.timeout(waitMs);
      // The browser holds the lock until the inner promise resolves, or the page is left.
      navigator.locks
        .request(`library/${name}`, { signal }, () =>
          Promise.race([new Promise<void>((unlock) => resolve(unlock)), left]),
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
  requestPersistence: async () =>
    (await navigator.storage.persist()) ? 'persistent' : 'evictable',
};
