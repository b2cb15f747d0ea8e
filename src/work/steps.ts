/** Work that can stop between its steps. Each says how much it did, in ink samples' worth. */
export type Steps<Result = void> = Generator<number, Result>;

/** Between two looks at the clock: a fraction of a millisecond without a JIT. */
export const WORK_PER_PAUSE = 150;
/** Yielded before a step that cannot be divided, and may take a whole slice. */
export const LONG_STEP_NEXT = Infinity;

export function atOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}

/** Like `map`, with a step for each member. */
export function* mapping<Member, Result>(
  members: Iterable<Member>,
  change: (member: Member, index: number) => Result,
  workOfEach = WORK_PER_PAUSE,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const member of members) {
    results.push(change(member, results.length));
    yield workOfEach;
  }
  return results;
}

/** For work that runs while the writer does. */
export async function inSlices<Result>(
  steps: Steps<Result>,
  pause: (next: { isLong: boolean }) => Promise<void>,
): Promise<Result> {
  for (let work = 0; ;) {
    const step = steps.next();
    if (!step.done && (work += step.value) < WORK_PER_PAUSE) continue;
    work = 0;
    await pause({ isLong: step.value === LONG_STEP_NEXT });
    if (step.done) return step.value;
  }
}
