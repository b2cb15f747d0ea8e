/** Work that can wait is done this long after it is first asked for. */
export const UPKEEP_DELAY_MS = 2000;
const WORK_SLICE_MS = 12;

let penUp = Promise.resolve();
let liftPen: (() => void) | null = null;

export function holdUpkeep(penDown: boolean): void {
  if (!penDown) {
    liftPen?.();
    liftPen = null;
  } else if (!liftPen) {
    penUp = new Promise((resolve) => (liftPen = resolve));
  }
}

let gaveWayAt = 0;

/** Lets input through now and then, and waits while the pen is down: devices write on the JS thread. */
export async function giveWayToPen(): Promise<void> {
  if (Math.abs(Date.now() - gaveWayAt) >= WORK_SLICE_MS) {
    await new Promise((resolve) => setTimeout(resolve));
    gaveWayAt = Date.now();
  }
  await penUp;
}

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
