import { joinBytes, piecesOf } from '@/platform/bytes';
import { codeLengthsFor, codesOf, END_OF_BLOCK, writeBlockHeader } from '@/platform/huffman';
import { WORK_PER_PAUSE, type Steps } from '@/work/steps';

const BYTES_PER_STEP = 4096;
/** About as many bytes as are counted. */
const SAMPLE = 4096;
const LONGEST_STORED = 0xffff;

function countsIn(bytes: Uint8Array): number[] {
  // From one, since a byte that the sample misses still needs a code.
  const counts = new Array<number>(END_OF_BLOCK + 1).fill(1);
  // Never a multiple of three, or it would meet the same part of every point.
  const stride = 3 * Math.round(bytes.length / SAMPLE / 3) + 1;
  for (let at = 0, { length } = bytes; at < length; at += stride) counts[bytes[at]!]!++;
  return counts;
}

/** A stream of symbols. `write` gives the bytes that they fill, and keeps the bits left over. */
function openBlock(lengths: readonly number[]) {
  const codes = codesOf(lengths);
  const bytes = new Uint8Array(3 * BYTES_PER_STEP);
  const end = { size: 0, bits: 0, length: 0 };
  function put(bits: number, length: number): void {
    end.bits |= bits << end.length;
    for (end.length += length; end.length >= 8; end.length -= 8, end.bits >>= 8)
      bytes[end.size++] = end.bits;
  }
  writeBlockHeader(lengths, put);
  return {
    write(symbols: Uint8Array): Uint8Array {
      // As `put` does, but a call for each byte is slow without a JIT.
      let { size, bits, length } = end;
      for (let at = 0, count = symbols.length; at < count; at++) {
        const symbol = symbols[at]!;
        bits |= codes[symbol]! << length;
        for (length += lengths[symbol]!; length >= 8; length -= 8, bits >>= 8) bytes[size++] = bits;
      }
      Object.assign(end, { size: 0, bits, length });
      return bytes.slice(0, size);
    },
    finish(): Uint8Array {
      put(codes[END_OF_BLOCK]!, lengths[END_OF_BLOCK]!);
      put(0, 7);
      return bytes.slice(0, end.size);
    },
  };
}

function storedBlock(bytes: Uint8Array): Uint8Array {
  const { length } = bytes;
  return joinBytes([Uint8Array.of(1, length, length >> 8, ~length, ~length >> 8), bytes]);
}

/**
 * Compresses to deflate's format by giving common bytes short codes. Ink hardly repeats, so a
 * library's search for repeats saves little, and without a JIT it is most of the cost of a version.
 */
export function* deflating(bytes: Uint8Array): Steps<Uint8Array> {
  const counts = countsIn(bytes);
  yield WORK_PER_PAUSE;
  const lengths = codeLengthsFor(counts);
  yield WORK_PER_PAUSE;
  const block = openBlock(lengths);
  const parts: Uint8Array[] = [];
  for (const piece of piecesOf(bytes, BYTES_PER_STEP)) {
    yield WORK_PER_PAUSE;
    parts.push(block.write(piece));
  }
  const coded = joinBytes([...parts, block.finish()]);
  // The list of codes outweighs what they save on a short paragraph.
  return bytes.length < Math.min(coded.length, LONGEST_STORED) ? storedBlock(bytes) : coded;
}
