import { AppState } from 'react-native';

/** Short enough that the pen never waits a whole frame. */
const SLICE_MS = 10;
/** A hidden browser tab runs one timer a second, and nobody is writing in it. */
const HIDDEN_SLICE_MS = 500;

/** Awaited between small steps of long work. It lets input through, and throws once cancelled. */
export type Pace = () => Promise<void>;

const nextTask = () => new Promise((resume) => setTimeout(resume));

export function paceFor(signal?: AbortSignal): Pace {
  let sliceStart = Date.now();
  // Set as a slice starts, so that the timer's least delay has passed by the time it ends.
  let turn = nextTask();
  return async () => {
    const slice = AppState.currentState === 'background' ? HIDDEN_SLICE_MS : SLICE_MS;
    if (Date.now() - sliceStart >= slice) {
      await turn;
      turn = nextTask();
      sliceStart = Date.now();
    }
    if (signal?.aborted) throw new Error('The export was cancelled.');
  };
}
