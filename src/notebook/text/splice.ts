/** Puts `text` in place of `cut` UTF-16 units, from `at` on. */
export interface Splice {
  at: number;
  cut: number;
  text: string;
}

export const applySplice = (whole: string, { at, cut, text }: Splice) =>
  whole.slice(0, at) + text + whole.slice(at + cut);

const splitsPair = (text: string, at: number) => /[\udc00-\udfff]/.test(text.charAt(at));

/** The greatest length up to `limit` that `matches`. Slices compare natively, and letters do not. */
function longestMatch(limit: number, matches: (from: number, to: number) => boolean): number {
  let [low, high] = [0, limit];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (matches(low, middle)) low = middle;
    else high = middle - 1;
  }
  return low;
}

/**
 * What was typed, from a text field's value before and after. Where repeated letters leave that
 * open, it ends at `caret` if it can, and otherwise starts with a word.
 */
export function spliceBetween(before: string, after: string, caret?: number): Splice {
  const shorter = Math.min(before.length, after.length);
  const fromEnd = (text: string, from: number, to: number) =>
    text.slice(text.length - to, text.length - from);
  let head = longestMatch(shorter, (from, to) => before.slice(from, to) === after.slice(from, to));
  let tail = longestMatch(
    shorter,
    (from, to) => fromEnd(before, from, to) === fromEnd(after, from, to),
  );
  if (head + tail > shorter) {
    const earliest = shorter - tail;
    const byCaret = (caret ?? -1) - (after.length - shorter);
    const byWord =
      earliest && earliest + Math.max(0, before.slice(earliest - 1, head).search(/\s/));
    head = earliest <= byCaret && byCaret <= head ? byCaret : byWord;
    tail = shorter - head;
  }
  if (head > 0 && (splitsPair(before, head) || splitsPair(after, head))) head--;
  if (splitsPair(after, after.length - tail)) tail--;
  return {
    at: head,
    cut: before.length - tail - head,
    text: after.slice(head, after.length - tail),
  };
}
