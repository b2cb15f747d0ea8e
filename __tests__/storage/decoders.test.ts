import * as fc from 'fast-check';
import { decodeStrokes, encodeStrokes } from '../../src/ink/encoding';
import { INK_COLORS, NIBS, strokeThrough } from '../../src/ink/stroke';
import { atOnce } from '@/work/steps';
import { framed, salvaging, wholeFrames } from '@/storage/format/frames';
import { StorageError } from '@/storage/errors';
import { checkInk, unpack } from '@/storage/format/unpack';
import { checkpointOf } from '@/storage/format/checkpoint';
import { MemoryDisk } from '../support/memoryDisk';
import { draw, newDocument, noPause, pagesOf, type, write } from '../support/writer';

const between = (min: number, max: number) => fc.double({ min, max, noNaN: true });
const strokes = fc.array(
  fc
    .tuple(
      fc.array(
        fc.record({ x: between(-50, 700), y: between(-50, 800_000), pressure: between(0, 1) }),
        { minLength: 1 },
      ),
      fc.record({
        nib: fc.constantFrom(...NIBS),
        color: fc.constantFrom(...INK_COLORS),
        width: fc.nat(400).map((n) => n / 16),
      }),
      fc.nat(),
      fc.nat(),
    )
    .map((parts) => strokeThrough(...parts)),
);
const bodies = fc.array(
  fc.uint8Array({ maxLength: 40 }).map((bytes) => Uint8Array.of(...bytes, 0)),
  { minLength: 1 },
);
const flaws = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 255 })), {
  minLength: 1,
  maxLength: 4,
});

function spoilt(bytes: Uint8Array, changes: [number, number][]) {
  const copy = bytes.slice();
  for (const [at, mask] of changes) copy[at % copy.length] ^= mask;
  return copy;
}

test('strokes decode to exactly what was encoded', () => {
  fc.assert(
    fc.property(strokes, (given) => {
      // Through JSON, which has no negative zero.
      const plain = (value) => JSON.parse(JSON.stringify(value));
      expect(plain(decodeStrokes(encodeStrokes(given)))).toEqual(plain(given));
    }),
  );
});

test('any bytes give an error, or strokes no larger than the bytes could hold', () => {
  const nearlyStrokes = fc
    .tuple(strokes, flaws)
    .map(([given, changes]) => spoilt(encodeStrokes(given), changes));
  fc.assert(
    fc.property(fc.oneof(fc.uint8Array(), nearlyStrokes), (bytes) => {
      let decoded;
      try {
        decoded = decodeStrokes(bytes);
      } catch (error) {
        return /Malformed|varint/i.test(error.message);
      }
      return decoded.every(
        (s) => s.nib && s.color && s.points.length > 0 && s.points.length < bytes.length,
      );
    }),
    { numRuns: 1000 },
  );
});

test('frames survive any run of stopped writes, and none counts as damage', () => {
  const attempts = fc.array(fc.tuple(bodies, fc.array(fc.nat(), { maxLength: 3 })));
  fc.assert(
    fc.property(attempts, fc.nat(), (writes, lastStop) => {
      const parts = [];
      const expected = [];
      for (const [batch, stops] of writes) {
        const bytes = framed(batch, expected.length);
        parts.push(...stops.map((stop) => bytes.subarray(0, stop % (bytes.length + 1))), bytes);
        expected.push(...batch);
      }
      parts.push(framed([new Uint8Array(9)], expected.length).subarray(0, lastStop % 28));
      const found = atOnce(salvaging(new Uint8Array(Buffer.concat(parts))));
      expect(found).toMatchObject({ nextNumber: expected.length, damaged: false });
      expect(found.frames.map(({ body }) => body)).toEqual(expected);
    }),
    { numRuns: 300 },
  );
});

test('one spoilt byte is always noticed, and costs exactly the frame that it is in', () => {
  fc.assert(
    fc.property(bodies, flaws, (given, [flaw]) => {
      const bytes = spoilt(framed(given), [flaw]);
      const hit = given.findIndex(
        (_, index) => framed(given.slice(0, index + 1)).length > flaw[0] % bytes.length,
      );
      const found = atOnce(salvaging(bytes));
      expect(found.frames.map(({ body }) => body)).toEqual(
        given.filter((_, index) => index !== hit),
      );
      expect(found.damaged).toBe(true);
      expect(() => wholeFrames(bytes)).toThrow(StorageError);
    }),
    { numRuns: 500 },
  );
});

describe('a real document', () => {
  const disk = new MemoryDisk();
  let id: string;
  beforeAll(async () => {
    const library = await disk.launch();
    id = await newDocument(library);
    await write(library, id, (draft) => {
      for (let count = 1; count <= 8; count++) {
        draw(draft, count * 198);
        type(draft, 'word '.repeat(count));
      }
    });
  });

  test('opens however it is spoilt or cut, with only strokes that were drawn, and takes more', async () => {
    const path = `${id}/1.journal`;
    const drawn = pagesOf((await (await disk.launch()).read(id)).draft).ink.flat();
    await fc.assert(
      fc.asyncProperty(flaws, fc.nat(), async (changes, cut) => {
        const broken = new MemoryDisk();
        const bytes = spoilt(disk.stored.get(path), changes);
        broken.stored.set(path, cut % 2 ? bytes : bytes.slice(0, cut % bytes.length));
        let seen;
        await write(await broken.launch(), id, (draft) => {
          expect(drawn).toEqual(expect.arrayContaining(pagesOf(draft).ink.flat()));
          draw(draft);
          seen = pagesOf(draft);
        });
        await write(await broken.launch(), id, (draft) => expect(pagesOf(draft)).toEqual(seen));
      }),
      { numRuns: 200 },
    );
  });

  test('from outside, with good checksums over bad records, is refused or fully readable', async () => {
    const records = [];
    for await (const some of checkpointOf(await (await disk.launch()).read(id)))
      records.push(...some);
    let refused = 0;
    await fc.assert(
      fc.asyncProperty(fc.nat(records.length - 1), flaws, async (which, changes) => {
        const given = records.map((record, index) =>
          index === which ? spoilt(record, changes) : record,
        );
        let draft;
        try {
          ({ draft } = await unpack(wholeFrames(framed(given)), noPause));
          await checkInk(draft, noPause);
        } catch (error) {
          refused++;
          return error instanceof StorageError;
        }
        const everywhere = { left: -Infinity, top: -Infinity, right: Infinity, bottom: Infinity };
        return draft.marksIn(everywhere).strokes.every((s) => s.id < draft.nextStrokeId);
      }),
      { numRuns: 500 },
    );
    expect(refused).toBeGreaterThan(100);
  });
});
