import * as z from '@/schema/zod';
import { anchorSchema } from './annotations/anchor';
import type { InkPatch } from './encodedInk';
import { textFrameSchema } from './marks';
import { textPatchSchema } from './textPatch';

const id = z.int().check(z.nonnegative());

/** A range of heights, in whole points. */
export interface Extent {
  top: number;
  bottom: number;
}

/** `offset` is how far down the page a chunk's own coordinates start. */
export interface ChunkPlace {
  id: number;
  offset: number;
}

/**
 * Adds strokes to one chunk or removes them, in its own coordinates. The extent covers what is
 * added or, after a removal, all that is left.
 */
export interface InkChange extends ChunkPlace, Extent, InkPatch {
  type: 'ink';
}

export const paragraphFieldsSchema = z.object({
  id,
  blockId: z.string(),
  text: z.optional(z.union([z.string(), textPatchSchema])),
  /** Only those that are new or have changed. */
  anchors: z.optional(z.array(anchorSchema)),
});
type ParagraphFields = z.infer<typeof paragraphFieldsSchema>;

/** Changes one paragraph's text, or the ink that is tied to it. */
export interface ParagraphChange extends ParagraphFields, InkPatch {
  type: 'paragraph';
}

const blockLayoutSchema = z.object({ frame: textFrameSchema, paragraphIds: z.array(id) });
export type BlockLayout = z.infer<typeof blockLayoutSchema>;

export const layoutFieldsSchema = z.object({
  blocks: z.array(blockLayoutSchema),
  removedBlockIds: z.array(z.string()),
});
type LayoutFields = z.infer<typeof layoutFieldsSchema>;

/** Says where chunks and text blocks now stand. It holds no writing. */
export interface LayoutChange extends LayoutFields {
  type: 'layout';
  chunks: ChunkPlace[];
}

/**
 * The one way that a draft changes, in memory and on disk. It states results and not distances, so
 * applying it twice, or missing one, moves nothing else.
 */
export type Change = InkChange | ParagraphChange | LayoutChange;

export function layoutChange(fields: Partial<Omit<LayoutChange, 'type'>>): LayoutChange {
  return { type: 'layout', chunks: [], blocks: [], removedBlockIds: [], ...fields };
}
