import * as fc from 'fast-check';
import { buf as crc32 } from 'crc-32';
import { noFindings, restore } from '@/storage/backup/restore';
import { framed, HEADER_SIZE, wholeFrames } from '@/storage/format/frames';
import { createItem } from '@/storage/library/organize';
import { MemoryDisk } from '../support/memoryDisk';
import { storedFile } from '../support/storedLibrary';
import {
  backupBytes,
  draw,
  everythingIn,
  fileOf,
  fillSheets,
  newDocument,
  quietly,
  restoreBytes,
  titlesIn,
  type,
  write,
} from '../support/writer';

const DAMAGED = ' (damaged copy)';

async function tenDocuments() {
  // One date for all, so that nothing can tell the documents apart by it.
  const library = await new MemoryDisk().launch(() => 1e12);
  const folder = await createItem(library, { kind: 'folder', name: 'English' });
  for (let n = 0; n < 10; n++) {
    const id = await newDocument(library, `Essay ${n}`, n % 2 ? folder : null);
    await write(library, id, (draft) => {
      type(draft, `Opening ${n}\nBody ${n}\nClose ${n}`);
      draw(draft, 400 + n);
      draw(draft, 2000 + n);
    });
  }
  return backupBytes(library);
}

const FORMATS = [
  ['format 2', tenDocuments],
  ['format 1', async () => storedFile('format-1', 'library.essaybackup')],
] as const;

const flipped = (bytes: Uint8Array, at: number, bit = at % 8) =>
  bytes.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte));

function framesOf(bytes: Uint8Array) {
  let end = 0;
  return wholeFrames(bytes).map(({ body }) => {
    const start = end;
    end += HEADER_SIZE + body.length;
    return { start, end, text: Buffer.from(body).toString() };
  });
}

const frameWith = (bytes: Uint8Array, words: string) =>
  framesOf(bytes).find(({ text }) => text.includes(words));

async function restoreInto(library, bytes: Uint8Array) {
  const findings = noFindings();
  await restore(library, fileOf(bytes), quietly, findings);
  return { library, ...findings, ...(await everythingIn(library)) };
}

const restoreAfresh = async (bytes: Uint8Array) =>
  restoreInto(await new MemoryDisk().launch(), bytes);

/** A document's paragraphs and strokes. */
const piecesOf = ({ text, ink }) => [
  ...text.flatMap((block) => block.at(-1).split('\n')).filter(Boolean),
  ...new Set(ink.flat()),
];

/** Holds what is true of any damage, and returns the titles of the documents that lost something. */
function expectHonest(result, whole): string[] {
  const { library, documents, harmed } = result;
  const original = (title) => whole.documents.find((one) => one.title === title);
  for (const { id, ...document } of documents) {
    const title = document.title.replace(DAMAGED, '');
    const isDamaged = title !== document.title;
    expect(library.entries.get(id).damage.untold).toBe(isDamaged);
    if (!isDamaged) {
      expect(piecesOf(document)).toEqual(piecesOf(original(title)));
      continue;
    }
    expect(harmed).toContainEqual({ title, harm: 'partial' });
    const sources = original(title) ? [original(title)] : whole.documents;
    const isPartOf = (source) => piecesOf(document).every((one) => piecesOf(source).includes(one));
    expect(sources.some(isPartOf)).toBe(true);
  }
  const lost = whole.documents
    .map(({ title }) => title)
    .filter((title) => !documents.some((one) => one.title === title));
  if (!result.mayLackOthers)
    expect(harmed.map(({ title }) => title)).toEqual(expect.arrayContaining(lost));
  return lost;
}

describe.each(FORMATS)('a %s backup', (format, make) => {
  let backup: Uint8Array, whole;
  beforeAll(async () => {
    backup = await make();
    whole = await restoreAfresh(backup);
  });

  test('that is whole reports nothing', () => {
    expect([whole.harmed, whole.mayLackOthers]).toEqual([[], false]);
  });

  test('with a bit flipped in any part loses at most that record, until a good one comes', async () => {
    const costly = new Set<number>();
    const frames = framesOf(backup);
    for (const [number, { start, end, text }] of frames.entries()) {
      const inHeader = start + (number % HEADER_SIZE);
      for (const at of [inHeader, (start + HEADER_SIZE + end) >> 1]) {
        const result = await restoreAfresh(flipped(backup, at));
        const lost = expectHonest(result, whole);
        expect(result.harmed.map(({ title }) => title)).toEqual(lost);
        expect([result.folders, result.mayLackOthers]).toEqual([whole.folders, false]);
        if (lost.length === 0) {
          expect(result.documents).toEqual(whole.documents);
          continue;
        }
        costly.add(number);
        expect([lost.length, /^(Essay Notebook|Items? |End of)/.test(text)]).toEqual([1, false]);
        const count = ({ documents }) => documents.flatMap(piecesOf).length;
        if (format === 'format 2') expect(count(whole) - count(result)).toBe(1);
        const { documents } = await restoreInto(result.library, backup);
        expect(documents).toEqual(expect.arrayContaining(whole.documents));
      }
    }
    // Only records that hold writing, and are too long to repair, cost anything.
    expect([frames.length, costly.size]).toEqual(format === 'format 2' ? [106, 50] : [15, 2]);
  });

  test('that is cut off anywhere gives all that came before, and tells of the rest', async () => {
    let most = 0;
    for (const { start, end } of framesOf(backup).slice(1)) {
      for (const length of [start, end - 1]) {
        const result = await restoreAfresh(backup.slice(0, length));
        const kept = whole.documents.length - expectHonest(result, whole).length;
        expect(kept).toBeGreaterThanOrEqual(most);
        most = kept;
      }
    }
    expect(most).toBe(whole.documents.length);
  });

  test.each([
    ['CRLF after it', () => [backup, Buffer.from('\r\n')]],
    ['padding after it', () => [backup, Buffer.alloc(4096)]],
    ['itself after it', () => [backup, backup]],
    ['a byte order mark before it', () => [Buffer.from('\ufeff'), backup]],
    ['its opening wiped', () => [Buffer.alloc(40), backup.slice(40)]],
    ['a flipped opening and CRLF', () => [flipped(backup, 2), Buffer.from('\r\n')]],
  ])('with %s restores whole', async (_, parts) => {
    const { documents, harmed, mayLackOthers } = await restoreAfresh(
      new Uint8Array(Buffer.concat(parts())),
    );
    expect([documents, harmed, mayLackOthers]).toEqual([whole.documents, [], false]);
  });

  test('with a stretch wiped or missing never mixes documents, or passes a part for the whole', async () => {
    const stretches = fc.tuple(fc.nat(backup.length - 1), fc.integer({ min: 1, max: 900 }));
    await fc.assert(
      fc.asyncProperty(stretches, fc.boolean(), async ([at, length], isWiped) => {
        fc.pre(at >= 40 || at + length < backup.length - 32);
        const bytes = isWiped
          ? backup.slice().fill(0, at, at + length)
          : backup.filter((_, index) => index < at || index >= at + length);
        expect(expectHonest(await restoreAfresh(bytes), whole).length).toBeLessThanOrEqual(2);
      }),
      { numRuns: 150 },
    );
  });
});

describe('of ten documents', () => {
  let backup: Uint8Array, damaged: Uint8Array;
  beforeAll(async () => {
    backup = await tenDocuments();
    damaged = flipped(backup, frameWith(backup, 'Body 4').end - 9);
  });

  test('the harmed one comes back once, as a marked copy with its other paragraphs', async () => {
    const { library } = await restoreAfresh(damaged);
    const { documents, harmed } = await restoreInto(library, damaged);
    expect([documents.length, harmed]).toEqual([10, [{ title: 'Essay 4', harm: 'partial' }]]);
    const copy = documents.find(({ title }) => title === `Essay 4${DAMAGED}`);
    expect(copy.text[0].at(-1)).toBe('Opening 4\n\nClose 4');
  });

  test('no remains are added beside the same version whole', async () => {
    const { library } = await restoreAfresh(backup);
    const { documents, harmed } = await restoreInto(library, damaged);
    expect([documents.length, harmed]).toEqual([10, [{ title: 'Essay 4', harm: 'wholeHere' }]]);
  });

  test('those past a cut are named', async () => {
    const { harmed } = await restoreAfresh(backup.slice(0, frameWith(backup, 'Body 7').end));
    expect(harmed).toEqual([
      { title: 'Essay 7', harm: 'partial' },
      { title: 'Essay 8', harm: 'missing' },
      { title: 'Essay 9', harm: 'missing' },
    ]);
  });

  test('the list gives back ids and folders when every label and the folder are wiped', async () => {
    const bytes = backup.slice();
    for (const { start, end, text } of framesOf(backup).slice(2))
      if (/^Item |English/.test(text)) bytes.fill(0, start, end);
    const [result, whole] = [await restoreAfresh(bytes), await restoreAfresh(backup)];
    expect([result.documents, result.folders]).toEqual([whole.documents, whole.folders]);
  });

  test('good checksums over a bad record cost only its document, which still opens', async () => {
    const bodies = wholeFrames(backup).map(({ body }) => body);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 16, max: 24 }), fc.nat(), async (which, at) => {
        const given = bodies.map((one, n) => (n === which ? flipped(one, at % one.length) : one));
        const { documents } = await restoreAfresh(framed(given));
        expect(documents.filter((one) => piecesOf(one).length === 5).length).toBeGreaterThan(8);
      }),
      { numRuns: 60 },
    );
  });

  test('a newer format is named as such, even with a damaged opening, and adds nothing', async () => {
    const newer = Buffer.from(backup);
    for (const { start } of framesOf(backup)) {
      newer[start + 2] = 3;
      newer.writeInt32BE(crc32(newer.subarray(start, start + 15)), start + 15);
    }
    const disk = new MemoryDisk();
    const bytes = new Uint8Array(newer);
    for (const file of [bytes, flipped(bytes, 2), flipped(bytes, 0).slice(0, -50)])
      await expect(restoreBytes(await disk.launch(), file)).rejects.toThrow('newerFormat');
    expect(disk.paths).toEqual([]);
  });
});

test('reading finds its way past a wiped stretch that is longer than one read', async () => {
  const library = await new MemoryDisk().launch();
  await write(library, await newDocument(library, 'Long'), (draft) => fillSheets(draft, 20));
  await newDocument(library, 'After');
  const bytes = (await backupBytes(library)).fill(0, 200_000, 1_400_000);
  expect(titlesIn((await restoreAfresh(bytes)).library)).toEqual(['After', `Long${DAMAGED}`]);
});
