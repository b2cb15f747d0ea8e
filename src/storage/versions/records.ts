import { PbfWriter } from 'pbf';
import * as z from '@/schema/zod';
import { layoutFieldsSchema } from '@/notebook/document/changes';
import { storedDocumentSchema } from '../format/metadata';
import { decodeWhole, readJson } from '../format/protobuf';

const manifestSchema = z.object({
  type: z.literal('manifest'),
  details: storedDocumentSchema,
  updatedAt: z.number(),
  writtenAt: z.number(),
  sheetCount: z.number(),
  nextStrokeId: z.number(),
  /** How often the document had been found damaged by then. */
  damageCount: z.number(),
  /** When it was kept: by the clock, and in time counted from the document's first version. */
  keptAt: z.number(),
  elapsed: z.number(),
  blocks: layoutFieldsSchema.shape.blocks,
  paragraphs: z.array(z.string()),
  chunks: z.array(
    z.object({ id: z.int(), offset: z.int(), top: z.int(), bottom: z.int(), key: z.string() }),
  ),
});

/** One earlier version. It names its paragraphs and chunks by the keys of their pieces. */
export type Manifest = z.infer<typeof manifestSchema>;

const pieceSchema = z.object({
  type: z.literal('piece'),
  key: z.string(),
  /** The whole piece that this one patches. */
  base: z.optional(z.string()),
});

/** One paragraph, or one chunk's ink, stored once for all the versions that have it. */
export type Piece = z.infer<typeof pieceSchema> & { data: Uint8Array };

export type VersionRecord = Manifest | Piece;

const headSchema = z.discriminatedUnion('type', [manifestSchema, pieceSchema]);

export function encodeVersionRecord(record: VersionRecord): Uint8Array {
  const writer = new PbfWriter();
  writer.writeString(JSON.stringify({ ...record, data: undefined }));
  if (record.type === 'piece') writer.writeBytes(record.data);
  return writer.finish();
}

/** Null for bytes that are not a record. */
export const decodeVersionRecord = (bytes: Uint8Array) =>
  decodeWhole(bytes, (reader): VersionRecord => {
    const head = readJson(reader, headSchema);
    return head.type === 'piece' ? { ...head, data: reader.readBytes() } : head;
  });

export const keysIn = ({ paragraphs, chunks }: Manifest) => [
  ...paragraphs,
  ...chunks.map(({ key }) => key),
];
