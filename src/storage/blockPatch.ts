import type { TextBlock } from '@/notebook/edit';
import type { BlockPatch } from './schema';

const splitsPair = (text: string, at: number) => /[\udc00-\udfff]/.test(text.charAt(at));

/** Holds only the text that changed, so a keystroke costs the same in a long essay as in a word. */
export function patchBetween(before: TextBlock | undefined, after: TextBlock): BlockPatch {
  const { id, x, y, width, fontSize, text } = after;
  const whole = { id, x, y, width, fontSize, text };
  if (!before) return whole;
  const old = before.text;
  const shorter = Math.min(old.length, text.length);
  let head = 0;
  while (head < shorter && old[head] === text[head]) head++;
  if (head > 0 && splitsPair(text, head)) head--;
  let tail = 0;
  while (tail < shorter - head && old[old.length - 1 - tail] === text[text.length - 1 - tail])
    tail++;
  if (splitsPair(text, text.length - tail)) tail--;
  return {
    ...whole,
    text: text.slice(head, text.length - tail),
    splice: { at: head, cut: old.length - tail - head, of: old.length },
  };
}

export function patched(
  before: TextBlock | undefined,
  { splice, ...block }: BlockPatch,
): TextBlock {
  if (!before || !splice) return block;
  const old = before.text;
  // After a patch was lost to damage, the others no longer line up: let them add, but never cut.
  const cut = old.length === splice.of ? splice.cut : 0;
  return { ...block, text: old.slice(0, splice.at) + block.text + old.slice(splice.at + cut) };
}
