import { buf as crc32 } from 'crc-32';
import { sizeOf } from '@/platform/bytes';
import { checksumming } from '@/platform/checksum';
import { atOnce, type Steps } from '@/work/steps';
import { StorageError } from '../errors';

/** The format that is written. docs/formats.md draws the frame, which no later format may change. */
export const FORMAT = 2;
/** The first byte never occurs in UTF-8, so no typed text can pose as a frame. */
export const MARKER = [0xf5, 0xe7] as const;
const AT = { format: 2, number: 3, length: 7, bodyCheck: 11, headerCheck: 15 };
export const HEADER_SIZE = 19;
/** What a short frame counts for as a step. */
export const FRAME_WORK = 30;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** One frame for each body, numbered from `first`. */
export function* framing(bodies: readonly Uint8Array[], first = 0): Steps<Uint8Array> {
  const bytes = new Uint8Array(sizeOf(bodies) + bodies.length * HEADER_SIZE);
  const view = viewOf(bytes);
  let start = 0;
  for (const [index, body] of bodies.entries()) {
    bytes.set([...MARKER, FORMAT], start);
    view.setUint32(start + AT.number, first + index);
    view.setUint32(start + AT.length, body.length);
    view.setInt32(start + AT.bodyCheck, yield* checksumming(body));
    view.setInt32(start + AT.headerCheck, crc32(bytes.subarray(start, start + AT.headerCheck)));
    bytes.set(body, start + HEADER_SIZE);
    start += HEADER_SIZE + body.length;
    yield FRAME_WORK;
  }
  return bytes;
}

export const framed = (bodies: readonly Uint8Array[], first = 0) => atOnce(framing(bodies, first));

interface FrameHeader {
  format: number;
  number: number;
  length: number;
  bodyCheck: number;
}

/** The header that `bytes` start with, if it is intact. Refuses one from a newer format. */
export function readHeader(bytes: Uint8Array): FrameHeader | null {
  if (bytes.length < HEADER_SIZE || bytes[0] !== MARKER[0] || bytes[1] !== MARKER[1]) return null;
  const view = viewOf(bytes);
  if (view.getInt32(AT.headerCheck) !== crc32(bytes.subarray(0, AT.headerCheck))) return null;
  const format = view.getUint8(AT.format);
  if (format > FORMAT) throw new StorageError('newerFormat');
  return {
    format,
    number: view.getUint32(AT.number),
    length: view.getUint32(AT.length),
    bodyCheck: view.getInt32(AT.bodyCheck),
  };
}

export function* isBodyOf(header: FrameHeader, body: Uint8Array): Steps<boolean> {
  yield FRAME_WORK;
  return body.length === header.length && (yield* checksumming(body)) === header.bodyCheck;
}

const isStartOfHeader = (bytes: Uint8Array) =>
  bytes.length < HEADER_SIZE &&
  MARKER.every((byte, at) => at >= bytes.length || bytes[at] === byte);

export interface Frame {
  format: number;
  number: number;
  body: Uint8Array;
}

export interface Salvage {
  frames: Frame[];
  nextNumber: number;
  /** Whether anything that was once written whole is missing, and whether the last of it is. */
  damaged: boolean;
  endsInDamage: boolean;
}

/**
 * Every intact frame of a file, each once. A stopped write leaves part of a frame, and the next
 * write uses its number again. So stray bytes are harmless where the numbers run on, or where the
 * file ends inside a frame. Anywhere else they are damage.
 */
export function* salvaging(bytes: Uint8Array): Steps<Salvage> {
  const frames: Frame[] = [];
  let nextNumber = 0;
  let ending: 'clean' | 'stray' | 'stopped' = 'clean';
  for (let at = 0; at >= 0 && at < bytes.length;) {
    const rest = bytes.subarray(at);
    const header = readHeader(rest);
    const body = rest.subarray(HEADER_SIZE, HEADER_SIZE + (header?.length ?? 0));
    if (header && (yield* isBodyOf(header, body))) {
      if (header.number >= nextNumber) {
        frames.push({ format: header.format, number: header.number, body });
        nextNumber = header.number + 1;
      }
      ending = 'clean';
      at += HEADER_SIZE + body.length;
    } else {
      if (header ? body.length < header.length : isStartOfHeader(rest)) ending = 'stopped';
      else if (ending === 'clean') ending = 'stray';
      at = bytes.indexOf(MARKER[0], at + 1);
      yield FRAME_WORK;
    }
  }
  const endsInDamage = ending === 'stray';
  return { frames, nextNumber, damaged: endsInDamage || frames.length < nextNumber, endsInDamage };
}

/** Frames that came from elsewhere, which must be all there is, intact and in order. */
export function* readingWhole(bytes: Uint8Array): Steps<Frame[]> {
  const frames: Frame[] = [];
  for (let rest = bytes; rest.length > 0;) {
    const header = readHeader(rest);
    const body = rest.subarray(HEADER_SIZE, HEADER_SIZE + (header?.length ?? 0));
    if (header?.number !== frames.length || !(yield* isBodyOf(header, body)))
      throw new StorageError('damagedFile');
    frames.push({ format: header.format, number: header.number, body });
    rest = rest.subarray(HEADER_SIZE + body.length);
  }
  return frames;
}

export const wholeFrames = (bytes: Uint8Array) => atOnce(readingWhole(bytes));
