import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { buf as crc32 } from 'crc-32';
import { Deflate, Inflate } from 'fflate';
import { encodeStrokes } from '@/ink/encoding';
import { moveStroke, sameStroke } from '@/ink/stroke';
import { passingThrough, QUICKLY } from '@/platform/compression';
import { atOnce } from '@/work/steps';
import { restore } from '@/storage/backup/restore';
import { backupOf } from '@/storage/backup/writeBackup';
import { checksumming } from '@/platform/checksum';
import { duplicateItem } from '@/storage/library/duplicate';
import { Library } from '@/storage/library/library';
import { denseSheet } from '../support/handwriting';
import { MemoryDisk } from '../support/memoryDisk';
import {
  backupBytes,
  draw,
  fileOf,
  fillSheets,
  newDocument,
  quietly,
  write,
} from '../support/writer';

const ink = encodeStrokes([0, 1, 2].flatMap((sheet) => denseSheet(sheet)));
const LENGTHS = [0, 1, 2048, 4095, 4096, 4097, 4098, 8192, 8195, 98_304, 200_001];

test.each(LENGTHS)('the checksum of %d bytes is their CRC-32, wherever they start', (length) => {
  for (const start of [0, 1, 2, 3]) {
    const bytes = ink.map((byte, at) => byte * at).subarray(start, start + length);
    expect(atOnce(checksumming(bytes))).toBe(crc32(bytes));
  }
});

test.each(LENGTHS)('%d bytes are compressed and expanded as zlib has them', (length) => {
  const bytes = ink.subarray(0, length);
  const compressed = atOnce(passingThrough(new Deflate(QUICKLY), bytes));
  expect(inflateRawSync(compressed).equals(bytes)).toBe(true);
  const expanded = atOnce(passingThrough(new Inflate(), deflateRawSync(bytes)));
  expect(Buffer.from(expanded).equals(bytes)).toBe(true);
});

test('strokes are the same only if all that is stored of them is', () => {
  const [stroke] = denseSheet(0);
  const { points } = stroke;
  expect(sameStroke(stroke, { ...stroke, points: points.slice() })).toBe(true);
  const differences = [
    ...[{ id: 9 }, { order: 9 }, { nib: 'marker' }, { color: 'red' }, { width: 2 }],
    ...[{ points: points.slice(0, -3) }, { points: points.slice().fill(0, -1) }],
    ...[moveStroke(stroke, { x: 1 / 16, y: 0 }), moveStroke(stroke, { x: 0, y: 1 / 16 })],
  ];
  expect(differences.filter((one) => sameStroke({ ...stroke, ...one }, stroke))).toEqual([]);
});

// A whole sheet's checksum, decoding or compression would hold the pen for a frame or more.
test.each([
  ['a duplicate', 10, async (library, id) => duplicateItem(library, await library.read(id))],
  [
    'a backup',
    10,
    (library, _, pause) => backupOf(library, { ...quietly, pause }, () => {}).next(),
  ],
  ['an earlier version', 40, (_, __, pause, session) => session.keepVersion(pause)],
  [
    'a restore',
    100,
    async (library, _, pause) =>
      restore(await new MemoryDisk().launch(), fileOf(await backupBytes(library)), {
        ...quietly,
        pause,
      }),
  ],
  [
    'a comparison',
    10,
    async (library) => restore(library, fileOf(await backupBytes(library)), quietly),
  ],
])('%s can pause %d times within one dense sheet', async (_, times, work) => {
  const [disk, pause] = [new MemoryDisk(), jest.fn(async () => {})];
  const library = new Library(disk.files(), disk.windows(), { newPause: () => pause });
  const id = await newDocument(library);
  await write(library, id, (draft) => fillSheets(draft, 1));
  await write(library, id, async (_draft, session) => {
    pause.mockClear();
    await work(library, id, pause, session);
    expect(pause.mock.calls.length).toBeGreaterThanOrEqual(times);
  });
});

test('a compaction can pause while it encodes an edited sheet again', async () => {
  const [library, pause] = [await new MemoryDisk().launch(), jest.fn(async () => {})];
  const id = await newDocument(library);
  await write(library, id, (draft) => [fillSheets(draft, 1), draw(draft)]);
  await library.use(id, (journal) => journal.compact(pause));
  expect(pause.mock.calls.length).toBeGreaterThanOrEqual(200);
});
