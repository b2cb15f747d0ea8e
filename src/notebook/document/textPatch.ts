import { str as checksumOf } from 'crc-32';
import * as z from '@/schema/zod';
import { applySplice, type Splice } from '../text/splice';

const count = z.int().check(z.nonnegative());

export const textPatchSchema = z.object({
  at: count,
  cut: count,
  text: z.string(),
  /** Checksums of the whole text. */
  before: z.int(),
  after: z.int(),
});

/** A splice that knows which text it is for. */
export type TextPatch = z.infer<typeof textPatchSchema>;

/** `checksum` is kept once known, so that a long run of patches sums the text only once. */
export interface PatchedText {
  text: string;
  checksum?: number;
}

export function patchFor(text: string, splice: Splice): TextPatch {
  return { ...splice, before: checksumOf(text), after: checksumOf(applySplice(text, splice)) };
}

export function invertPatch(text: string, patch: TextPatch): TextPatch {
  const { at, cut, before, after } = patch;
  return {
    at,
    cut: patch.text.length,
    text: text.slice(at, at + cut),
    before: after,
    after: before,
  };
}

export function applyPatch({ text, checksum }: PatchedText, patch: TextPatch): PatchedText {
  const found = checksum ?? checksumOf(text);
  if (found === patch.after) return { text, checksum: found };
  if (found === patch.before) return { text: applySplice(text, patch), checksum: patch.after };
  // An earlier patch was lost to damage, so this one no longer lines up: it may add, but not cut.
  return { text: applySplice(text, { ...patch, cut: 0 }), checksum: undefined };
}
