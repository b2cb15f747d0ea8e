const leaving = new AbortController();

/**
 * Aborts when the browser leaves this page, which must then let go of storage for good: frozen in
 * the back-forward cache, it would block every other page with whatever it held.
 */
export const pageLeft = leaving.signal;

export function watchLeavingAndReturning(): void {
  addEventListener('pagehide', () => {
    // The editor hands over its last typing on `visibilitychange`, which may come first or second.
    if (document.hidden) leaving.abort();
    else addEventListener('visibilitychange', () => leaving.abort());
  });
  // Other pages may have written meanwhile, so one that returns starts again from what is stored.
  addEventListener('pageshow', ({ persisted }) => {
    if (!persisted) return;
    document.body.inert = true;
    location.reload();
  });
}
