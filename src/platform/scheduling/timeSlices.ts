import { AppState } from 'react-native';

/** Long work awaits this between its steps, to let the pen and the screen through. */
export type Pause = () => Promise<void>;

/** With the step that overruns it, under half a frame. */
const SLICE_MS = 5;
/** A hidden browser tab runs one timer a second, and nobody is writing in it. */
const HIDDEN_SLICE_MS = 500;

const nextTask = () => new Promise((resume) => setTimeout(resume));

/** For one piece of long work. It lets input through, and throws once `signal` cancels the work. */
export function timeSlices(signal?: AbortSignal): Pause {
  let sliceStart = Date.now();
  // Set as a slice starts, so that the timer's least delay has passed by the time it ends.
  let turn = nextTask();
  return async () => {
    const slice = AppState.currentState === 'background' ? HIDDEN_SLICE_MS : SLICE_MS;
    if (Math.abs(Date.now() - sliceStart) >= slice) {
      await turn;
      turn = nextTask();
      sliceStart = Date.now();
    }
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

/** Time slices that also wait while the pen is down, since devices write on the JS thread. */
export function backgroundSlices(): Pause {
  const pause = timeSlices();
  return () => pause().then(() => penUp);
}
