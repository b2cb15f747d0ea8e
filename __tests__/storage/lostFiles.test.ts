import { EditSession } from '@/storage/autosave/editSession';
import { HEADER_SIZE, wholeFrames } from '@/storage/format/frames';
import { saveIndex, scan } from '@/storage/library/libraryIndex';
import { restoreDocument, trashDocument } from '@/storage/library/trash';
import { earlierVersions } from '@/storage/versions/earlierVersions';
import { MemoryDisk } from '../support/memoryDisk';
import { sit, textOf, versionContents, versionTexts } from '../support/sittings';
import {
  backupBytes,
  draftOf,
  draw,
  fillSheets,
  newDocument,
  noPause,
  pagesOf,
  restoreBytes,
  titlesIn,
  type,
  write,
} from '../support/writer';

const PARAGRAPHS = ['First thoughts.', 'Second thoughts.', 'Third thoughts.'];

let disk: MemoryDisk, library, id: string, journal: string;

const settled = () => new Promise((resolve) => setTimeout(resolve));

/** A fresh launch on a copy of the disk, with one file changed or gone. */
function launchWith(path: string, bytes?: Uint8Array) {
  const copy = new MemoryDisk();
  copy.stored = new Map(disk.stored);
  if (bytes) copy.stored.set(path, bytes);
  else copy.stored.delete(path);
  return copy.launch();
}

/** The file with one bit flipped: in each field of each header, and through each body. */
function* withEachPartFlipped(path: string) {
  const bytes = disk.stored.get(path);
  let start = 0;
  for (const { body } of wholeFrames(bytes)) {
    const inBody = [0, body.length >> 1, body.length - 1].map((at) => HEADER_SIZE + at);
    for (const at of [0, 2, 6, 10, 14, 18, ...inBody])
      yield bytes.map((byte, index) => (index === start + at ? byte ^ (1 << (at % 8)) : byte));
    start += HEADER_SIZE + body.length;
  }
}

/** How many paragraphs and sheets of ink are not as they should be. */
function partsLost(draft, whole) {
  const partsOf = (one) => [
    ...PARAGRAPHS.map((_, at) => textOf(one).split('\n')[at]),
    ...[0, 1, 2].map((sheet) => String(pagesOf(one).ink[sheet] ?? '')),
  ];
  const parts = partsOf(draft);
  return partsOf(whole).filter((part, at) => part !== parts[at]).length;
}

beforeEach(async () => {
  disk = new MemoryDisk();
  library = await disk.launch();
  id = await newDocument(library, 'Essay');
  await sit(library, id, (draft) => [
    type(draft, PARAGRAPHS.join('\n')),
    draw(draft, 400),
    draw(draft, 1200),
  ]);
  await library.use(id, (held) => held.compact(noPause));
  await sit(library, id, (draft) => [
    type(draft, `${PARAGRAPHS.join('\n')} More.`),
    draw(draft, 2000),
  ]);
  journal = `${id}/2.journal`;
  await saveIndex(library);
});

describe('one flipped bit', () => {
  test.each(['in the Library', 'in Recently deleted'])(
    'in a journal %s costs one part at most, is told, and leaves the last version whole',
    async (place) => {
      const [whole, [{ draft: earlier }]] = [
        await draftOf(library, id),
        await versionContents(library, id),
      ];
      if (place !== 'in the Library') await trashDocument(library, id);
      const losses = new Set();
      for (const bytes of withEachPartFlipped(journal)) {
        const harmed = await launchWith(journal, bytes);
        await restoreDocument(harmed, id);
        const { draft, damage, details } = await harmed.read(id);
        const [version] = await earlierVersions(harmed, id, noPause);
        expect([details.title, damage.untold, version.predatesDamage]).toEqual([
          'Essay',
          true,
          true,
        ]);
        expect(partsLost((await version.read(noPause)).draft, earlier)).toBe(0);
        losses.add(partsLost(draft, whole));
      }
      expect(losses).toEqual(new Set([0, 1]));
    },
  );

  test('among the versions costs one part at most, is told, and spoils no later version', async () => {
    const path = `${id}/1.versions`;
    const [whole, [{ draft: earlier }]] = [
      await draftOf(library, id),
      await versionContents(library, id),
    ];
    for (const bytes of withEachPartFlipped(path)) {
      const harmed = await launchWith(path, bytes);
      const [{ draft, isWhole }] = await versionContents(harmed, id);
      expect(partsLost(draft, earlier)).toBe(isWhole ? 0 : 1);
      await sit(harmed, id, (open) => draw(open));
      expect(partsLost((await versionContents(harmed, id))[0].draft, whole)).toBe(0);
    }
  });
});

describe('a journal that is shorter than the index remembers', () => {
  test('is reported wherever it was cut, and still after another launch', async () => {
    const bytes = disk.stored.get(journal);
    let end = 0;
    const cuts = wholeFrames(bytes).flatMap(({ body }) => [
      end,
      (end += HEADER_SIZE + body.length) - 1,
    ]);
    for (const size of cuts) {
      const harmed = await launchWith(journal, bytes.slice(0, size));
      await write(harmed, id, () => {});
      expect((await harmed.read(id)).damage).toEqual({ kept: [2], untold: true });
    }
    disk.stored.set(journal, bytes.slice(0, -1));
    await saveIndex(await disk.launch());
    expect((await (await disk.launch()).read(id)).damage.untold).toBe(true);
  });

  test('is reported if only the generation before is left', async () => {
    await write(library, id, async (draft) => {
      await library.use(id, (held) => held.compact(noPause));
      draw(draft);
    });
    await saveIndex(library);
    const harmed = await launchWith(`${id}/3.journal`);
    expect((await harmed.read(id)).damage.untold).toBe(true);
  });

  test('is reported if it is gone, and its versions stay', async () => {
    const harmed = await launchWith(journal);
    await sit(harmed, id, (draft) => type(draft, 'Afresh'));
    expect([titlesIn(harmed), harmed.entries.get(id).damage.untold]).toEqual([['Essay'], true]);
    expect(await versionTexts(harmed, id)).toEqual([PARAGRAPHS.join('\n')]);
  });
});

describe('when storage is cleared under an open document', () => {
  let session;
  beforeEach(async () => void (session = await EditSession.open(library, id)));

  async function expectWholeAfterKill() {
    disk.kill();
    const { draft, damage, details } = await (await disk.launch()).read(id);
    expect([details.title, damage.untold, pagesOf(draft)]).toEqual([
      'Essay',
      false,
      pagesOf(session.draft),
    ]);
  }

  test.each([
    ['the next edit', () => type(session.draft, `A${textOf(session.draft)}`)],
    ['closing', () => session.close()],
    ['leaving the app', () => library.saveAll()],
  ])('%s writes it whole again', async (_, act) => {
    disk.stored.clear();
    await act();
    await settled();
    await expectWholeAfterKill();
  });

  test.each([0, 1])(
    'it is written whole again even after slice %i of a compaction',
    async (fatal) => {
      fillSheets(session.draft, 4);
      let slice = 0;
      await session.compactIfDue(async () => {
        if (slice++ !== fatal) return;
        disk.stored.clear();
        draw(session.draft, 3500);
        await settled();
      });
      expect([slice > fatal, library.failure]).toEqual([true, null]);
      await expectWholeAfterKill();
    },
  );

  test('a backup gets what memory holds, though nothing can be written', async () => {
    disk.stored.clear();
    disk.capacity = 0;
    await session.close();
    await scan(library);
    const other = await new MemoryDisk().launch();
    await restoreBytes(other, await backupBytes(library));
    expect([library.failure, pagesOf(await draftOf(other, id))]).toEqual([
      'full',
      pagesOf(session.draft),
    ]);
  });
});
