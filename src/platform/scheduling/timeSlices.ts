import { AppState } from 'react-native';

/** Long work awaits this between its steps, to let the pen and the screen through. */
export type Pause = () => Promise<void>;

/** With the step that overruns it, under half a frame. */
const SLICE_MS = 4;
/** A hidden browser tab runs one timer a second, and nobody is writing in it. */
const HIDDEN_SLICE_MS = 500;

/** All long work shares one slice, or the pen would wait for each piece of it in turn. */
let sliceStart: number | null = null;
/** Asked for as a slice starts, so that a timer's least delay has passed by the time it ends. */
let nextTurn: Promise<void> | null = null;

async function askForTurn(): Promise<void> {
  await new Promise((resume) => {
    setTimeout(resume);
    // React Native runs timers only once a frame, which would leave most of each frame unused.
    globalThis.requestIdleCallback?.(resume);
  });
  sliceStart = null;
}

function joinSlice(): void {
  sliceStart ??= Date.now();
  nextTurn = askForTurn();
}

/** For one piece of long work. It lets input through, and throws once `signal` cancels the work. */
export function timeSlices(signal?: AbortSignal): Pause {
  joinSlice();
  return async () => {
    const slice = AppState.currentState === 'background' ? HIDDEN_SLICE_MS : SLICE_MS;
    if (sliceStart === null) joinSlice();
    else if (Math.abs(Date.now() - sliceStart) >= slice) {
      // Whatever else is waiting gets a later turn of its own.
      const turn = nextTurn ?? askForTurn();
      nextTurn = null;
      await turn;
      joinSlice();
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
