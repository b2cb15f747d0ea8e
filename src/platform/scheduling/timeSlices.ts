import { AppState } from 'react-native';

/** Long work awaits this between its steps, to let the pen and the screen through. */
export type Pause = (next?: { isLong: boolean }) => Promise<void>;

/** With the step that overruns it, under half a frame. */
const SLICE_MS = 4;
/** A hidden browser tab runs one timer a second, and nobody is writing in it. */
const HIDDEN_SLICE_MS = 500;

/** All long work shares one slice, or the pen would wait for each piece of it in turn. */
let slice: { start: number } | null = null;
/** Work that found the slice used up. Each gets a later one, after whatever else is due by then. */
const waiting: (() => void)[] = [];

function joinSlice(): void {
  const joined = (slice ??= { start: Date.now() });
  const takeNextTurn = () => {
    if (slice !== joined) return;
    slice = null;
    if (waiting.length > 0) joinSlice();
    waiting.shift()?.();
  };
  // Asked for as the slice starts, so that a timer's least delay has passed by the time it ends.
  setTimeout(takeNextTurn);
  // React Native runs timers only once a frame, which would leave most of each frame unused.
  globalThis.requestIdleCallback?.(takeNextTurn);
}

/** For one piece of long work. It lets input through, and throws once `signal` cancels the work. */
export function timeSlices(signal?: AbortSignal): Pause {
  joinSlice();
  return async (next) => {
    // A long step gets a slice to itself.
    const whileSeen = next?.isLong ? 1 : SLICE_MS;
    const length = AppState.currentState === 'background' ? HIDDEN_SLICE_MS : whileSeen;
    if (!slice) joinSlice();
    else if (Math.abs(Date.now() - slice.start) >= length)
      await new Promise<void>((resume) => waiting.push(resume));
    if (signal?.aborted) throw new Error('Canceled');
  };
}

let penUp = Promise.resolve();
let liftPen: (() => void) | null = null;

export function setPenDown(penDown: boolean): void {
  if (!penDown) {
    liftPen?.();
    liftPen = null;
  } else if (!liftPen) {
    penUp = new Promise((resolve) => (liftPen = resolve));
  }
}

export const penLifted = () => penUp;

/** Time slices that also wait while the pen is down, since devices write on the JS thread. */
export function backgroundSlices(): Pause {
  const pause = timeSlices();
  return (next) => pause(next).then(penLifted);
}
