import { PbfReader, type PbfWriter } from 'pbf';
import type { ZodMiniType } from '@/schema/zod';
import type { InkPatch } from '@/notebook/document/encodedInk';

const utf8 = new TextDecoder();

export function readList<Entry>(reader: PbfReader, readEntry: () => Entry): Entry[] {
  const length = reader.readVarint();
  if (length > reader.length - reader.pos) throw new Error('Malformed list');
  const list: Entry[] = [];
  while (list.length < length) list.push(readEntry());
  return list;
}

export const readJson = <Value>(reader: PbfReader, schema: ZodMiniType<Value>) =>
  schema.parse(JSON.parse(utf8.decode(reader.readBytes()) || '{}'));

/** Its ink stays a view on the reader's bytes. */
export const readInkPatch = (reader: PbfReader): InkPatch => ({
  removedIds: readList(reader, () => reader.readVarint()),
  added: reader.readBytes(),
});

export function writeInkPatch(writer: PbfWriter, { removedIds, added }: InkPatch): void {
  writer.writeVarint(removedIds.length);
  for (const id of removedIds) writer.writeVarint(id);
  writer.writeBytes(added);
}

/** Null unless `read` takes all of `bytes` and throws nothing. */
export function decodeWhole<Value>(
  bytes: Uint8Array,
  read: (reader: PbfReader) => Value,
): Value | null {
  const reader = new PbfReader(bytes);
  try {
    const value = read(reader);
    return reader.pos === reader.length ? value : null;
  } catch {
    return null;
  }
}
