/*
 * A page's operators, compressed as they are written. Ink is digits that hardly repeat, so a
 * library's search for repeats saves little, and without a JIT takes longer than all the rest of an
 * export. This writes one zlib block (RFC 1950 and 1951) with a code that is fixed beforehand.
 */

/** The characters with a code of each length. With 128 rare ones, they use up every code. */
const COMMON: Record<number, string> = {
  2: ' ',
  3: '1l',
  4: '0234',
  5: '56789',
  6: 'Smw',
  7: '-c',
};
const RARE_LENGTH = 12;
const FIRST_UNUSED = 144;
const END_OF_BLOCK = 256;
const ADLER_MODULUS = 65521;
/** A remainder is slow, so it is taken only to keep the sums among the engines' small integers. */
const LARGEST_SUM = 1 << 23;
/** Numbers below this have tokens of their own. */
const TABULATED = 1000;

const CODE_LENGTHS = Array.from({ length: END_OF_BLOCK + 1 }, (_, symbol): number =>
  symbol < FIRST_UNUSED || symbol === END_OF_BLOCK ? RARE_LENGTH : 0,
);
for (const [length, characters] of Object.entries(COMMON)) {
  for (const character of characters) CODE_LENGTHS[character.charCodeAt(0)] = Number(length);
}

/** Up to 24 bits, and what the characters that they stand for add to the checksum. */
interface Token {
  bits: number;
  length: number;
  characters: number;
  sum: number;
  sumOfSums: number;
}

const field = (bits: number, length: number): Token => ({
  bits,
  length,
  characters: 0,
  sum: 0,
  sumOfSums: 0,
});

/** Codes are written from their highest bit, and all else from the lowest. */
function reversed(code: number, length: number): number {
  let bits = 0;
  for (let bit = 0; bit < length; bit++) bits = (bits << 1) | ((code >> bit) & 1);
  return bits;
}

const CODES: number[] = [];
for (let length = 1, code = 0; length <= RARE_LENGTH; length++, code *= 2) {
  CODE_LENGTHS.forEach((its, symbol) => {
    if (its === length) CODES[symbol] = reversed(code++, length);
  });
}

function tokenOf(text: string): Token {
  const token = field(0, 0);
  for (; token.characters < text.length; token.characters++) {
    const symbol = text.charCodeAt(token.characters);
    token.bits |= CODES[symbol]! << token.length;
    token.length += CODE_LENGTHS[symbol]!;
    token.sumOfSums += token.sum += symbol;
  }
  return token;
}

const HEADER = [
  field(0x0178, 16),
  // The last block, with codes of its own: 257 for literals, 2 for distances and 19 for lengths.
  ...[field(0b101, 3), field(0, 5), field(1, 5), field(15, 4)],
  // No length is given as a repeat, and each takes four bits.
  ...Array.from({ length: 19 }, (_, index) => field(index < 3 ? 0 : 4, 3)),
  ...[...CODE_LENGTHS, 1, 1].map((length) => field(reversed(length, 4), 4)),
];

const characterTokens = Array.from({ length: 128 }, (_, code) =>
  tokenOf(String.fromCharCode(code)),
);
const numberTokens = new Array<Token | undefined>(TABULATED);
const lineEndTokens = new Array<Token | undefined>(TABULATED);
const [MOVE, STROKE] = [tokenOf('m '), tokenOf('S ')];

export interface ContentStream {
  /** ASCII only. */
  write(operators: string): void;
  /** Strokes a line through x and y pairs, which are whole numbers. */
  strokeThrough(corners: readonly number[]): void;
  /** The bytes of a stream whose filter is FlateDecode. */
  finish(): Uint8Array;
}

export function openContentStream(): ContentStream {
  let bytes = new Uint8Array(4096);
  let [size, room] = [0, bytes.length];
  let [pending, pendingLength] = [0, 0];
  let [sum, sumOfSums] = [1, 0];

  function put(token: Token): void {
    if (size + 4 > room) {
      const full = bytes;
      (bytes = new Uint8Array((room *= 2))).set(full);
    }
    let bits = pending | (token.bits << pendingLength);
    let length = pendingLength + token.length;
    for (; length >= 8; length -= 8, bits >>= 8) bytes[size++] = bits;
    pending = bits;
    pendingLength = length;
    sumOfSums += token.characters * sum + token.sumOfSums;
    sum += token.sum;
    if (sumOfSums > LARGEST_SUM) reduceSums();
  }

  function reduceSums(): void {
    sumOfSums %= ADLER_MODULUS;
    sum %= ADLER_MODULUS;
  }

  function write(operators: string): void {
    for (let at = 0; at < operators.length; at++) put(characterTokens[operators.charCodeAt(at)]!);
  }

  HEADER.forEach(put);
  return {
    write,
    strokeThrough(corners) {
      for (let at = 0, { length } = corners; at < length; at += 2) {
        const x = corners[at]!;
        const y = corners[at + 1]!;
        if ((x | y) < 0 || x >= TABULATED || y >= TABULATED) {
          write(`${x} ${y} ${at > 0 ? 'l' : 'm'} `);
          continue;
        }
        put((numberTokens[x] ??= tokenOf(`${x} `)));
        if (at > 0) put((lineEndTokens[y] ??= tokenOf(`${y} l `)));
        else {
          put((numberTokens[y] ??= tokenOf(`${y} `)));
          put(MOVE);
        }
      }
      put(STROKE);
    },
    finish() {
      put(field(CODES[END_OF_BLOCK]!, RARE_LENGTH));
      put(field(0, (8 - pendingLength) % 8));
      reduceSums();
      for (const byte of [sumOfSums >> 8, sumOfSums, sum >> 8, sum]) put(field(byte & 0xff, 8));
      return bytes.slice(0, size);
    },
  };
}
