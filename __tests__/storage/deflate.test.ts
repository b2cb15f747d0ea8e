import { deflateRawSync, inflateRawSync } from 'node:zlib';
import * as fc from 'fast-check';
import { Inflate } from 'fflate';
import { encodeStrokes } from '@/ink/encoding';
import { passingThrough } from '@/platform/compression';
import { codeLengthsFor } from '@/platform/huffman';
import { deflating } from '@/storage/versions/deflate';
import { atOnce } from '@/work/steps';
import { denseSheet, seededRandom } from '../support/handwriting';

const ink = encodeStrokes(denseSheet(0));
const random = seededRandom(1);
const made = (length: number, byteAt: (at: number) => number) =>
  Uint8Array.from({ length }, (_, at) => byteAt(at));

function expectRoundTrip(bytes: Uint8Array) {
  const compressed = atOnce(deflating(bytes));
  expect(inflateRawSync(compressed).equals(bytes)).toBe(true);
  expect(Buffer.from(atOnce(passingThrough(new Inflate(), compressed))).equals(bytes)).toBe(true);
}

test.each([0, 1, 700, 4095, 4096, 4097, 65_534, 65_535, 65_536, 70_000])(
  'zlib and fflate expand %d bytes of any kind',
  (length) => {
    expectRoundTrip(ink.subarray(0, length));
    expectRoundTrip(made(length, () => 7));
    expectRoundTrip(made(length, () => random() * 256));
    // Only the first of these is counted, so the others get the longest codes.
    expectRoundTrip(made(length, (at) => (at % 16 ? at : 0)));
  },
);

test('they expand bytes of any skew', () => {
  const skews = fc.tuple(fc.nat(9000), fc.integer({ min: 1, max: 60 }));
  fc.assert(
    fc.property(skews, ([length, spread]) =>
      expectRoundTrip(made(length, () => -Math.log(random()) * spread)),
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a code is complete, and no longer than deflate allows', () => {
  const lengths = codeLengthsFor(Array.from({ length: 257 }, (_, at) => 2 ** Math.min(at, 30)));
  expect(Math.max(...lengths)).toBeLessThanOrEqual(15);
  expect(lengths.reduce((sum, length) => sum + 2 ** -length, 0)).toBe(1);
});

test('ink gets about as small as zlib makes it, and a short text hardly grows', () => {
  expect(atOnce(deflating(ink)).length).toBeLessThan(
    deflateRawSync(ink, { level: 1 }).length * 1.05,
  );
  expect(atOnce(deflating(ink.subarray(0, 40)))).toHaveLength(45);
});
