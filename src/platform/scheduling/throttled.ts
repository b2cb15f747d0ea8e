/** Runs `task` once for any number of requests, at most `delay` after the first. */
export function throttled(delay: number, task: () => unknown) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const flush = () => {
    if (timer === undefined) return;
    clearTimeout(timer);
    timer = undefined;
    task();
  };
  return { request: () => void (timer ??= setTimeout(flush, delay)), flush };
}
