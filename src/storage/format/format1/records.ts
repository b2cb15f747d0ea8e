import * as z from '@/schema/zod';
import { textFrameSchema } from '@/notebook/document/marks';
import { itemDetailsSchema, metadataPatchSchema } from '../metadata';
import { decodeWhole, readInkPatch, readJson, readList } from '../protobuf';

const count = z.int().check(z.nonnegative());

const blockPatchSchema = z.extend(textFrameSchema, {
  text: z.string(),
  /** When present, `text` replaces `cut` code units from `at` in a text that was `of` long. */
  splice: z.optional(z.object({ at: count, cut: count, of: count })),
});
export type BlockPatch = z.infer<typeof blockPatchSchema>;

const fieldsSchema = z.extend(metadataPatchSchema, {
  subject: z.optional(itemDetailsSchema),
  blocks: z.optional(z.array(blockPatchSchema)),
  removedBlocks: z.optional(z.array(z.string())),
  /** Ends a checkpoint. */
  sealed: z.optional(z.literal(true)),
});

/** Null for bytes that are not a record of format 1. */
export const decodeFormat1Record = (bytes: Uint8Array) =>
  decodeWhole(bytes, (reader) => ({
    updatedAt: reader.readVarint(),
    sheetCount: reader.readVarint(),
    nextStrokeId: reader.readVarint(),
    sheets: readList(reader, () => ({ sheet: reader.readVarint(), ...readInkPatch(reader) })),
    fields: readJson(reader, fieldsSchema),
  }));
