// The parts of a deflate block (RFC 1951) that holds only literals. `lengths` has one for each symbol.

export const END_OF_BLOCK = 256;
/** The format allows 15 bits, but a reader's table doubles with each. */
const LONGEST_CODE = 13;

/** The lengths of a Huffman code for symbols that occur this often. */
export function codeLengthsFor(counts: readonly number[]): number[] {
  const lengths = counts.map(() => 0);
  const leaves = counts
    .map((count, symbol) => ({ count, symbols: [symbol] }))
    .sort((a, b) => b.count - a.count);
  // Branches are made in rising order, so the rarest of all is at one of two ends.
  const branches: typeof leaves = [];
  let joined = 0;
  const takeRarest = () =>
    (leaves.at(-1)?.count ?? Infinity) <= (branches[joined]?.count ?? Infinity)
      ? leaves.pop()!
      : branches[joined++]!;
  while (branches.length < counts.length - 1) {
    const [a, b] = [takeRarest(), takeRarest()];
    const symbols = a.symbols.concat(b.symbols);
    for (const symbol of symbols) lengths[symbol]!++;
    branches.push({ count: a.count + b.count, symbols });
  }
  if (lengths.every((length) => length <= LONGEST_CODE)) return lengths;
  return codeLengthsFor(counts.map((count) => Math.ceil(count / 2)));
}

/** Codes are written from their highest bit, and all else from the lowest. */
function reversed(code: number, length: number): number {
  let bits = 0;
  for (let bit = 0; bit < length; bit++) bits = (bits << 1) | ((code >> bit) & 1);
  return bits;
}

/** Each symbol's code, ready to be written from its lowest bit. */
export function codesOf(lengths: readonly number[]): Uint16Array {
  const codes = new Uint16Array(lengths.length);
  for (let length = 1, code = 0; length <= LONGEST_CODE; length++, code *= 2) {
    for (let symbol = 0; symbol <= END_OF_BLOCK; symbol++)
      if (lengths[symbol] === length) codes[symbol] = reversed(code++, length);
  }
  return codes;
}

export function writeBlockHeader(
  lengths: readonly number[],
  put: (bits: number, length: number) => void,
): void {
  // The last block, with codes of its own: 257 for literals, 2 for distances and 19 for lengths.
  put(0b101, 3);
  put(0, 5);
  put(1, 5);
  put(15, 4);
  // No length is given as a repeat, and each takes four bits.
  for (let index = 0; index < 19; index++) put(index < 3 ? 0 : 4, 3);
  for (const length of [...lengths, 1, 1]) put(reversed(length, 4), 4);
}
