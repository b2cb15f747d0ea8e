import * as z from '@/schema/zod';
import { clamp } from '@/geometry/clamp';
import type { Stroke } from '@/ink/stroke';
import { SHEET_HEIGHT } from '../../paper';
import type { Splice } from '../../text/splice';

/** No annotation reaches further than this from its row. */
export const ANNOTATION_REACH = SHEET_HEIGHT / 2;

const count = z.int().check(z.nonnegative());

const wordSchema = z.tuple([count, count, z.number(), z.number()]);

/**
 * A marked word: its range in the paragraph now, and its edges from the block's left when the mark
 * was drawn. The range is empty once the word is gone.
 */
export type MarkedWord = [start: number, end: number, left: number, right: number];

export const anchorSchema = z.union([
  z.object({ id: count, words: z.array(wordSchema).check(z.minLength(1)) }),
  z.object({ id: count, at: count }),
]);

/**
 * Ties the stroke with this id to a paragraph. A mark follows its `words`, which run from left to
 * right, and a note follows the line that holds offset `at`.
 */
export type Anchor = z.infer<typeof anchorSchema>;

export const isGone = ([start, end]: MarkedWord) => start >= end;

/** The pieces of an annotation that wraps have fractional ids, between its own and the next. */
export const pieceId = (id: number, index: number, pieces: number) => id + index / pieces;
export const annotationIdOf = (piece: Stroke) => Math.floor(piece.id);

/** The same object if the splice lies after it. Text typed at a word's edge is not part of it. */
export function anchorAfterSplice(anchor: Anchor, { at, cut, text }: Splice): Anchor {
  const growth = text.length - cut;
  if ('at' in anchor) {
    if (anchor.at < at) return anchor;
    const withinNew = Math.min(anchor.at, at + text.length);
    return { ...anchor, at: anchor.at < at + cut ? withinNew : anchor.at + growth };
  }
  if (anchor.words.every(([, end]) => end < at)) return anchor;
  const words = anchor.words.map(([start, end, ...edges]): MarkedWord => {
    const newStart = start < at ? start : Math.max(start, at + cut) + growth;
    const newEnd = end > at + cut ? end + growth : Math.min(end, at);
    return [newStart, Math.max(newStart, newEnd), ...edges];
  });
  return { ...anchor, words };
}

/** The anchor for the paragraph that runs from `from` to `to`, or null if it belongs to others. */
export function anchorWithin(anchor: Anchor, from: number, to: number): Anchor | null {
  const holds = (offset: number) => from <= offset && offset <= to;
  const local = (offset: number) => clamp(offset, from, to) - from;
  if ('at' in anchor) return holds(anchor.at) ? { ...anchor, at: local(anchor.at) } : null;
  const words = anchor.words.map(([start, end, ...edges]): MarkedWord => [
    local(start),
    local(end),
    ...edges,
  ]);
  const belongs = anchor.words.every(isGone) ? holds(anchor.words[0]![0]) : !words.every(isGone);
  return belongs ? { ...anchor, words } : null;
}
