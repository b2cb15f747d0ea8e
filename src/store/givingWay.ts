import type { Pause } from '@/storage/checkpoint';
import { paceFor } from '@/storage/pace';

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

/** A pause that also waits while the pen is down, since devices write on the JS thread. */
export function givingWayToPen(): Pause {
  const pace = paceFor();
  return () => pace().then(() => penUp);
}
