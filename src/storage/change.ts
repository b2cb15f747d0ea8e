import { PbfReader, PbfWriter } from 'pbf';
import { notesSchema, type Notes } from './schema';

/** What happened on one sheet, with the added strokes left encoded. */
export interface SheetChange {
  sheet: number;
  removedIds: number[];
  added: Uint8Array;
}

/** The one kind of record in a journal. It takes effect whole or not at all. */
export interface Change {
  updatedAt: number;
  sheetCount: number;
  nextStrokeId: number;
  ink: SheetChange[];
  notes: Notes;
}

export function encodeChange(change: Change): Uint8Array {
  const writer = new PbfWriter();
  writer.writeVarint(change.updatedAt);
  writer.writeVarint(change.sheetCount);
  writer.writeVarint(change.nextStrokeId);
  writer.writeVarint(change.ink.length);
  for (const { sheet, removedIds, added } of change.ink) {
    writer.writeVarint(sheet);
    writer.writeVarint(removedIds.length);
    for (const id of removedIds) writer.writeVarint(id);
    writer.writeBytes(added);
  }
  const json = JSON.stringify(change.notes);
  writer.writeString(json === '{}' ? '' : json);
  return writer.finish();
}

const utf8 = new TextDecoder();

function readList<Item>(reader: PbfReader, readItem: () => Item): Item[] {
  const length = reader.readVarint();
  if (length > reader.length - reader.pos) throw new Error('Malformed list');
  return Array.from({ length }, readItem);
}

/** Null for bytes that are not a change. Its ink stays a view on `bytes`. */
export function decodeChange(bytes: Uint8Array): Change | null {
  const reader = new PbfReader(bytes);
  try {
    const updatedAt = reader.readVarint();
    const sheetCount = reader.readVarint();
    const nextStrokeId = reader.readVarint();
    const ink = readList(reader, () => ({
      sheet: reader.readVarint(),
      removedIds: readList(reader, () => reader.readVarint()),
      added: reader.readBytes(),
    }));
    const json = utf8.decode(reader.readBytes());
    if (reader.pos !== reader.length) return null;
    const notes = json ? notesSchema.parse(JSON.parse(json)) : {};
    return { updatedAt, sheetCount, nextStrokeId, ink, notes };
  } catch {
    return null;
  }
}
