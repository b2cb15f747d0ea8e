/** Work that can wait is done this long after it is first asked for. */
export const UPKEEP_DELAY_MS = 2000;

/** Runs `task` once for any number of requests, at most `delay` after the first. */
export function deferred(delay: number, task: () => unknown) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = () => {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    task();
  };
  return { request: () => void (timer ??= setTimeout(flush, delay)), flush };
}
