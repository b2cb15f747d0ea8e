/** Work that can wait is done this long after it is first asked for. */
export const UPKEEP_DELAY_MS = 2000;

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

/** Lets waiting input through, then waits for the pen to lift, since devices write on the JS thread. */
export async function giveWayToPen(): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve));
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
