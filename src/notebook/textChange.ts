import { clamp } from '@/geometry/clamp';

export interface TextRange {
  start: number;
  end: number;
}

/** One stretch of a text, replaced by another. */
export interface TextChange {
  removed: string;
  inserted: string;
  /** How much of the text follows the change, which is the same before and after it. */
  charactersAfter: number;
}

/**
 * The smallest change that makes one text of another. Repeated letters let it lie in several
 * places, and then it ends as near as it can to `caret`, an offset in the new text.
 */
export function changeBetween(before: string, after: string, caret: number): TextChange {
  const shorter = Math.min(before.length, after.length);
  let [prefix, suffix] = [0, 0];
  while (prefix < shorter && before[prefix] === after[prefix]) prefix++;
  while (suffix < shorter && before.at(-1 - suffix) === after.at(-1 - suffix)) suffix++;
  const charactersAfter = clamp(after.length - caret, shorter - prefix, suffix);
  const start = Math.min(prefix, shorter - charactersAfter);
  return {
    removed: before.slice(start, before.length - charactersAfter),
    inserted: after.slice(start, after.length - charactersAfter),
    charactersAfter,
  };
}

/** With a tab at the caret, or before each selected paragraph: Tab never replaces words. */
export function indented(text: string, { start, end }: TextRange): TextRange & { text: string } {
  const from = start === end ? start : text.slice(0, start).lastIndexOf('\n') + 1;
  const part = `\t${text.slice(from, end).replace(/\n(?=.)/g, '\n\t')}`;
  return {
    text: text.slice(0, from) + part + text.slice(end),
    start: start + 1,
    end: from + part.length,
  };
}
