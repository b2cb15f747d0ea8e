import { PbfWriter, type PbfReader } from 'pbf';
import {
  layoutFieldsSchema,
  paragraphFieldsSchema,
  type Change,
} from '@/notebook/document/changes';
import type { Item } from './item';
import { metadataPatchSchema, type Metadata } from './metadata';
import { decodeWhole, readInkPatch, readJson, readList, writeInkPatch } from './protobuf';

export type Payload = Change | { type: 'metadata'; metadata: Partial<Metadata> };

/** Stored by position: add new ones only at the end. */
const TYPES = ['metadata', 'layout', 'ink', 'paragraph'] as const;

/** One frame's body. It is record `index` of the `count` that make a transaction. */
export interface JournalRecord {
  index: number;
  count: number;
  updatedAt: number;
  writtenAt: number;
  sheetCount: number;
  nextStrokeId: number;
  payload: Payload;
}

function writePayload(writer: PbfWriter, payload: Payload): void {
  const writeJson = (value: object) => writer.writeString(JSON.stringify(value));
  writer.writeVarint(TYPES.indexOf(payload.type));
  switch (payload.type) {
    case 'metadata':
      return writeJson(payload.metadata);
    case 'layout': {
      const { chunks, blocks, removedBlockIds } = payload;
      writer.writeVarint(chunks.length);
      for (const { id, offset } of chunks) {
        writer.writeVarint(id);
        writer.writeSVarint(offset);
      }
      return writeJson({ blocks, removedBlockIds });
    }
    case 'ink':
      writer.writeVarint(payload.id);
      for (const length of [payload.offset, payload.top, payload.bottom])
        writer.writeSVarint(length);
      return writeInkPatch(writer, payload);
    case 'paragraph': {
      const { id, blockId, text, anchors } = payload;
      writeJson({ id, blockId, text, anchors });
      return writeInkPatch(writer, payload);
    }
  }
}

function readPayload(reader: PbfReader): Payload {
  const readPlace = () => ({ id: reader.readVarint(), offset: reader.readSVarint() });
  const type = TYPES[reader.readVarint()];
  switch (type) {
    case 'metadata':
      return { type, metadata: readJson(reader, metadataPatchSchema) };
    case 'layout':
      return { type, chunks: readList(reader, readPlace), ...readJson(reader, layoutFieldsSchema) };
    case 'ink': {
      const { id, offset } = readPlace();
      const [top, bottom] = [reader.readSVarint(), reader.readSVarint()];
      return { type, id, offset, top, bottom, ...readInkPatch(reader) };
    }
    case 'paragraph':
      return { type, ...readJson(reader, paragraphFieldsSchema), ...readInkPatch(reader) };
    default:
      throw new Error('Unknown record');
  }
}

/** `item` is as the whole transaction leaves it. */
export function encodeRecord(item: Item, payload: Payload, index: number, count: number) {
  const { updatedAt, writtenAt, draft } = item;
  const writer = new PbfWriter();
  for (const number of [index, count, updatedAt, updatedAt - writtenAt]) writer.writeVarint(number);
  writer.writeVarint(draft.sheetCount);
  writer.writeVarint(draft.nextStrokeId);
  writePayload(writer, payload);
  return writer.finish();
}

/** Null for bytes that are not a record. */
export const decodeRecord = (bytes: Uint8Array) =>
  decodeWhole(bytes, (reader): JournalRecord => {
    const next = () => reader.readVarint();
    const [index, count, updatedAt] = [next(), next(), next()];
    const [writtenAt, sheetCount, nextStrokeId] = [updatedAt - next(), next(), next()];
    const payload = readPayload(reader);
    return { index, count, updatedAt, writtenAt, sheetCount, nextStrokeId, payload };
  });

/** One edit. A layout places other writing than its own, so it is written twice against damage. */
export function encodeTransaction(item: Item, payloads: readonly Payload[]): Uint8Array[] {
  return payloads
    .flatMap((payload): Payload[] => (payload.type === 'layout' ? [payload, payload] : [payload]))
    .map((payload, index, all) => encodeRecord(item, payload, index, all.length));
}
