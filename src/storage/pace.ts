import { AppState } from 'react-native';
import type { Pause } from './checkpoint';

/** Short enough that the pen never waits a whole frame. */
const SLICE_MS = 10;
/** A hidden browser tab runs one timer a second, and nobody is writing in it. */
const HIDDEN_SLICE_MS = 500;

const nextTask = () => new Promise((resume) => setTimeout(resume));

/** For one piece of long work. It lets input through, and throws once `signal` cancels the work. */
export function paceFor(signal?: AbortSignal): Pause {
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
    if (signal?.aborted) throw new Error('Cancelled');
  };
}
