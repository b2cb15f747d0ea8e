import * as z from '@/schema/zod';
import { piecesOf } from '@/platform/bytes';
import { LONG_STEP_NEXT, mapping, type Steps } from '@/work/steps';

const BYTES_PER_STEP = 2048;

/** Reads JSON in UTF-8, and throws on anything else. */
export type JsonReader<Value> = (bytes: Uint8Array) => Steps<Value>;

export const utf8 = (text: string) => new TextEncoder().encode(text);

export function* encodingJson(value: unknown): Steps<Uint8Array> {
  yield LONG_STEP_NEXT;
  const text = JSON.stringify(value);
  yield LONG_STEP_NEXT;
  return utf8(text);
}

/** A device's `TextDecoder` is written in JavaScript, and is far slower than its `JSON.parse`. */
function* decodingJson(bytes: Uint8Array): Steps<unknown> {
  const decoder = new TextDecoder();
  const parts = yield* mapping(piecesOf(bytes, BYTES_PER_STEP), (piece) =>
    decoder.decode(piece, { stream: true }),
  );
  return JSON.parse(parts.join('') + decoder.decode());
}

export const jsonValue = <Value>(schema: z.ZodMiniType<Value>): JsonReader<Value> =>
  function* (bytes) {
    return schema.parse(yield* decodingJson(bytes));
  };

/** For a list that grows with the library. It is checked an entry at a time. */
export const jsonList = <Entry>(entrySchema: z.ZodMiniType<Entry>): JsonReader<Entry[]> =>
  function* (bytes) {
    const list = yield* decodingJson(bytes);
    if (!Array.isArray(list)) throw new TypeError('Not a list');
    return yield* mapping(list, (entry) => entrySchema.parse(entry));
  };
