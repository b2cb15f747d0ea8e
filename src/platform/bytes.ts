import { atOnce, type Steps } from '@/work/steps';

/** Bytes that are copied for one unit of a step's work. */
const COPIED = 1024;

export const sizeOf = (parts: readonly Uint8Array[]) =>
  parts.reduce((sum, part) => sum + part.length, 0);

export function* joiningBytes(parts: readonly Uint8Array[]): Steps<Uint8Array<ArrayBuffer>> {
  const joined = new Uint8Array(sizeOf(parts));
  let at = 0;
  for (const part of parts) {
    joined.set(part, at);
    at += part.length;
    yield 1 + part.length / COPIED;
  }
  return joined;
}

export const joinBytes = (parts: readonly Uint8Array[]) => atOnce(joiningBytes(parts));

/** Views on `bytes`, each but the last of this size. */
export const piecesOf = (bytes: Uint8Array, size: number) =>
  Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size),
  );

export function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let at = 0, { length } = a; at < length; at++) if (a[at] !== b[at]) return false;
  return true;
}
