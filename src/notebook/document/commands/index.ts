import type { Command } from '../draft';

export { add } from './add';
export { insertSpace, possibleSpace } from './insertSpace';
export { keepTextApart } from './keepTextApart';
export { move, reframe } from './move';
export { remove } from './remove';
export { shiftBelow } from './shiftBelow';
export { spliceText } from './spliceText';

/** Several commands as one edit. Each sees what those before it did. */
export function group(commands: readonly Command[]): Command {
  return function* (draft) {
    for (const command of commands) yield* command(draft);
  };
}
