import type { Windows } from './windowsContract';
import { pageLeft } from './pageLeft';
import { keepTail } from '../files/unsavedTails';

const channel = new BroadcastChannel('library');
const left = new Promise((resolve) => pageLeft.addEventListener('abort', resolve));

/** Starts the name of a lock that lists titles. A lock speaks for a frozen tab, and ends with it. */
const UNSAVED = 'unsaved/';
const OWN_UNSAVED = `${UNSAVED}${Math.random().toFixed(16)}/`;
let withdrawUnsaved = () => {};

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
  onPreferenceChange(name, listener) {
    addEventListener('storage', ({ key }) => (key === name || key === null) && listener());
  },
  declareUnsaved(titles) {
    withdrawUnsaved();
    if (titles.length === 0) return;
    const withdrawn = new Promise<void>((resolve) => (withdrawUnsaved = resolve));
    navigator.locks
      .request(OWN_UNSAVED + JSON.stringify(titles), () => Promise.race([withdrawn, left]))
      .catch(() => {});
  },
  async unsavedElsewhere() {
    const { held = [] } = await navigator.locks.query();
    return held.flatMap(({ name }) =>
      name?.startsWith(UNSAVED) && !name.startsWith(OWN_UNSAVED)
        ? (JSON.parse(name.slice(OWN_UNSAVED.length)) as string[])
        : [],
    );
  },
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
  homeScreen() {
    // An iPad calls itself a Mac, but no Mac has a touch screen.
    const isIos = /iPad|iPhone|Macintosh/.test(navigator.userAgent) && navigator.maxTouchPoints > 0;
    if (!isIos) return 'notNeeded';
    const isAdded = 'standalone' in navigator && navigator.standalone;
    return isAdded || matchMedia('(display-mode: standalone)').matches ? 'added' : 'notAdded';
  },
};
