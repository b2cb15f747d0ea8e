import * as z from '@/schema/zod';
import { joiningBytes, piecesOf } from '@/platform/bytes';
import { mapping, WORK_PER_PAUSE, type Steps } from '@/work/steps';

const BYTES_PER_STEP = 2048;

/** Between a value and its JSON in UTF-8. Decoding throws on anything else. */
export interface JsonCodec<Value> {
  encoding(value: Value): Steps<Uint8Array>;
  decoding(bytes: Uint8Array): Steps<Value>;
}

export const utf8 = (text: string) => new TextEncoder().encode(text);

/** A device's `TextDecoder` is written in JavaScript. */
function* decodingText(bytes: Uint8Array): Steps<string> {
  const decoder = new TextDecoder();
  const parts = yield* mapping(piecesOf(bytes, BYTES_PER_STEP), (piece) =>
    decoder.decode(piece, { stream: true }),
  );
  return parts.join('') + decoder.decode();
}

export const jsonValue = <Value>(schema: z.ZodMiniType<Value>): JsonCodec<Value> => ({
  *encoding(value) {
    yield WORK_PER_PAUSE;
    return utf8(JSON.stringify(value));
  },
  *decoding(bytes) {
    return schema.parse(JSON.parse(yield* decodingText(bytes)));
  },
});

/** No string can hold this, since its quotes would be escaped there. */
const NEXT_ENTRY = Array.from(',{"id":"', (character) => character.charCodeAt(0));

/** Where the entry that starts at `start` ends, or the list does. */
function endOfEntry(bytes: Uint8Array, start: number): number {
  for (let brace = start; (brace = bytes.indexOf(NEXT_ENTRY[1]!, brace + 1)) >= 0;)
    if (NEXT_ENTRY.every((byte, at) => bytes[brace - 1 + at] === byte)) return brace - 1;
  return bytes.length;
}

/**
 * A list that grows with the library, an entry at a time. It is plain JSON, and is parted where an
 * entry starts with its id, so an entry may not hold such a list of its own.
 */
export function jsonList<Entry extends { id: string }>(
  entrySchema: z.ZodMiniType<Entry>,
): JsonCodec<Entry[]> {
  const schema = z.array(entrySchema);
  return {
    *encoding(entries) {
      const parts = yield* mapping(entries, (entry, index) =>
        utf8((index > 0 ? ',' : '') + JSON.stringify(entry)),
      );
      return yield* joiningBytes([utf8('['), ...parts, utf8(']')]);
    },
    *decoding(bytes) {
      const entries: Entry[] = [];
      for (let start = 0, end; start <= bytes.length; start = end + 1) {
        end = endOfEntry(bytes, start);
        const text = yield* decodingText(bytes.subarray(start, end));
        const list = (start > 0 ? '[' : '') + text + (end < bytes.length ? ']' : '');
        for (const entry of schema.parse(JSON.parse(list))) entries.push(entry);
      }
      return entries;
    },
  };
}
