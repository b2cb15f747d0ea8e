import diffSequences from 'diff-sequences';
import type { ChangeRun } from '@/book/types';

/** Fewer shared words than this between two changes are a coincidence. */
const LEAST_KEPT_WORDS = 3;

const WORD = /[\p{L}\d’]+/u;
/** A word or a sign, with the space before it. */
const TOKEN = new RegExp(`\\s*(?:${WORD.source}|\\S)`, 'gu');

type Stretch = [start: number, length: number];

function runsAround(tokens: string[], shared: Stretch[]): ChangeRun[] {
  const runs: ChangeRun[] = [];
  let done = 0;
  for (const [start, length] of [...shared, [tokens.length, 0] as Stretch]) {
    const [, space, text] = /^(\s*)(.*)$/s.exec(tokens.slice(done, start).join(''))!;
    done = start + length;
    runs.push({ text: space! }, { text: text!, changed: true });
    runs.push({ text: tokens.slice(start, done).join('') });
  }
  return runs.filter(({ text }) => text);
}

/** Splits a broken passage and its repair into the phrases that they share and those that differ. */
export function markChanges(broken: string, repaired: string) {
  const before = broken.match(TOKEN) ?? [];
  const after = repaired.match(TOKEN) ?? [];
  const inBefore: Stretch[] = [];
  const inAfter: Stretch[] = [];
  diffSequences(
    before.length,
    after.length,
    (one, other) => before[one]!.trim() === after[other]!.trim(),
    (length, one, other) => {
      const atAnEnd =
        one + other === 0 || (one + length === before.length && other + length === after.length);
      const words = before.slice(one, one + length).filter((token) => WORD.test(token));
      if (!atAnEnd && words.length < LEAST_KEPT_WORDS) return;
      inBefore.push([one, length]);
      inAfter.push([other, length]);
    },
  );
  return { broken: runsAround(before, inBefore), repaired: runsAround(after, inAfter) };
}
