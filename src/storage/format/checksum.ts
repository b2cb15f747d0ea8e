import { buf as crc32 } from 'crc-32';
import { WORK_PER_PAUSE, type Steps } from '@/platform/scheduling/steps';

const WORDS_PER_STEP = 2048;
/** Fewer bytes do not repay the making of the tables. */
const LONG = 4096;

/** What a word does to a checksum, for each value of `count` of its bits. */
function tableOf(lowestBit: number, count: number): Int32Array {
  const table = new Int32Array(1 << count);
  for (let bit = 1; bit < table.length; bit *= 2) {
    const effect = ~crc32([0, 0, 0, 0], ~(bit << lowestBit));
    for (let lower = 0; lower < bit; lower++) table[bit + lower] = effect ^ table[lower]!;
  }
  return table;
}

let tables: [Int32Array, Int32Array, Int32Array] | undefined;

/**
 * Opening a document checks all its bytes, and without a JIT each read from an array counts. This
 * makes four reads a word, where the library makes eight. Every platform of ours is little-endian.
 */
function addWords(words: Int32Array, checksum: number): number {
  const [low, middle, high] = (tables ??= [tableOf(0, 11), tableOf(11, 11), tableOf(22, 10)]);
  let sum = ~checksum;
  for (let at = 0, { length } = words; at < length; at++) {
    sum ^= words[at]!;
    sum = low[sum & 0x7ff]! ^ middle[(sum >> 11) & 0x7ff]! ^ high[sum >>> 22]!;
  }
  return ~sum;
}

/** Works out the CRC-32 of any number of bytes. */
export function* checksumming(bytes: Uint8Array): Steps<number> {
  if (bytes.length < LONG) return crc32(bytes);
  const unaligned = -bytes.byteOffset & 3;
  const count = (bytes.length - unaligned) >> 2;
  const words = new Int32Array(bytes.buffer, bytes.byteOffset + unaligned, count);
  let checksum = crc32(bytes.subarray(0, unaligned));
  for (let at = 0; at < count; at += WORDS_PER_STEP) {
    checksum = addWords(words.subarray(at, at + WORDS_PER_STEP), checksum);
    yield WORK_PER_PAUSE;
  }
  return crc32(bytes.subarray(unaligned + words.byteLength), checksum);
}
