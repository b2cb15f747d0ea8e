// Work that grows with a document or the library must pause more often as that grows.
import { add } from '@/notebook/document/commands';
import { sheetBox } from '@/notebook/paper';
import { backupOf } from '@/storage/backup/writeBackup';
import { itemsIn } from '@/storage/backup/readBackup';
import { packItem } from '@/storage/format/checkpoint';
import { Library } from '@/storage/library/library';
import { saveIndex, scan, sweep } from '@/storage/library/libraryIndex';
import { deleteItem } from '@/storage/library/organize';
import { SearchCache } from '@/storage/library/searchCache';
import { loadThumbnail } from '@/storage/library/thumbnails';
import { trashDocument } from '@/storage/library/trash';
import { expireTrash } from '@/storage/library/trashListing';
import { versionsInLog } from '@/storage/versions/fromLog';
import { syncRound } from '@/sync/round';
import { format1JournalsOf } from '../../bench/jitless/format1';
import { memoryCloud } from '../support/memoryCloud';
import { MemoryDisk } from '../support/memoryDisk';
import {
  backupBytes,
  draw,
  fileOf,
  fillSheets,
  newDocument,
  noPause,
  pagesOf,
  quietly,
  titlesIn,
  type,
  write,
} from '../support/writer';

const pause = jest.fn();
let disk: MemoryDisk;
let library: Library;
const launch = () => new Library(disk.files(), disk.windows(), { newPause: () => pause });

beforeEach(() => {
  pause.mockReset().mockResolvedValue(undefined);
  disk = new MemoryDisk();
  library = launch();
});

async function pausesIn(work: () => Promise<unknown>) {
  pause.mockClear();
  await work();
  return pause.mock.calls.length;
}

async function documentWith(edit, title?: string) {
  const id = await newDocument(library, title);
  await write(library, id, edit);
  return id;
}

/** Stores one paragraph of about 100 lines, which nothing has laid out. */
async function unseenParagraph(word: string) {
  const id = await newDocument(library);
  const item = await library.read(id);
  const block = {
    id: 'block',
    x: 36,
    y: 48,
    width: 400,
    fontSize: 12,
    text: `${word} `.repeat(1400),
  };
  for (const change of add({ blocks: [block] })(item.draft)) item.draft.apply(change);
  await library.use(id, (journal) => journal.restart(item));
  return id;
}

describe('work on a document pauses', () => {
  test('while sync compares two copies of a sheet', async () => {
    const [cloud, other] = [memoryCloud(), await new MemoryDisk().launch()];
    const id = await documentWith((draft) => fillSheets(draft, 1));
    for (const device of [library, other]) await syncRound(device, cloud, noPause);
    await write(other, id, (draft) => draw(draft, 100));
    await syncRound(other, cloud, noPause);
    await write(library, id, (draft) => draw(draft, 200));
    await library.use(id, (journal) => journal.compact(noPause));
    expect(await pausesIn(() => syncRound(library, cloud, noPause))).toBeGreaterThan(400);
    expect(titlesIn(library)).toEqual(['Draft', 'Draft (conflict copy)']);
  });

  test('within a sheet that is migrated', async () => {
    const item = await library.read(await documentWith((draft) => fillSheets(draft, 1)));
    const id = await newDocument(library);
    disk.stored.set(
      `${id}/2.journal`,
      format1JournalsOf({ open: () => item, closed: () => item })(),
    );
    expect(await pausesIn(() => library.read(id))).toBeGreaterThan(300);
    expect(pagesOf((await library.read(id)).draft)).toEqual(pagesOf(item.draft));
  });

  test.each([
    ['ink', () => documentWith((draft) => fillSheets(draft, 1))],
    ['text', () => unseenParagraph('thumb')],
  ])('while it readies the %s of a thumbnail', async (_, make) => {
    const show = jest.fn();
    const request = {
      id: await make(),
      updatedAt: 0,
      signal: new AbortController().signal,
      draw: async (draft) => String(Object.values(draft.marksIn(sheetBox(0))).flat().length > 0),
      show,
    };
    expect(await pausesIn(() => loadThumbnail(library, request))).toBeGreaterThan(100);
    expect(show.mock.lastCall[0].png).toBe('true');
  });

  test('while it counts the sheets that damage has left', async () => {
    const id = await unseenParagraph('marred');
    const bytes = disk.stored.get(library.entries.get(id).savedAs.path);
    bytes[bytes.length - 1] ^= 1;
    expect(await pausesIn(() => library.read(id))).toBeGreaterThan(100);
  });

  test('between the paragraphs of a checkpoint', async () => {
    const item = await library.read(await documentWith((draft) => type(draft, 'A\n'.repeat(100))));
    expect(await pausesIn(() => packItem(item, pause))).toBeGreaterThan(100);
  });

  test('while it looks through a log for a version', async () => {
    const id = await documentWith((draft) => Array.from({ length: 200 }, () => draw(draft)));
    expect(await pausesIn(() => versionsInLog(library.files, id, [1], pause))).toBeGreaterThan(70);
  });
});

describe('work on the library pauses for each document', () => {
  const COUNT = 64;
  beforeEach(async () => {
    for (let count = 0; count < COUNT; count++) await documentWith((draft) => type(draft, 'Words'));
  });
  const expectPauses = async (work) => expect(await pausesIn(work)).toBeGreaterThanOrEqual(COUNT);

  test('in reading the index, and in sweeping', async () => {
    await saveIndex(library);
    await expectPauses(() => scan(launch()));
    await expectPauses(() => sweep(library));
  });

  test('in reading the search files', async () => {
    await new SearchCache(library).save(noPause);
    const cache = new SearchCache(library);
    await expectPauses(() => cache.read(noPause));
    await expectPauses(() => cache.read(pause));
  });

  test('in writing and reading the list of a backup', async () => {
    const progress = { ...quietly, pause };
    const file = fileOf(await backupBytes(library));
    await expectPauses(() => itemsIn(file, progress).next());
    disk.stored.forEach((_, path) => disk.unreadable.add(path));
    await expectPauses(() => backupOf(library, progress, () => {}).next());
  });

  test('in aging Recently deleted', async () => {
    for (const id of library.entries.keys()) await trashDocument(library, id);
    await expireTrash(library);
    await expectPauses(() => expireTrash(library));
  });
});

describe('what goes during a pause does not come back', () => {
  const secret = () => documentWith((draft) => type(draft, 'Secret'), 'Secret');
  const removals = [
    ['deleted', (id: string) => deleteItem(library, id)],
    ['erased', () => library.erase()],
  ] as const;

  test.each(removals)('in the index, once %s', async (_, remove) => {
    const id = await secret();
    pause.mockImplementationOnce(() => remove(id));
    await saveIndex(library);
    expect(disk.holds('Secret')).toBe(false);
  });

  test.each(removals)('in a search file, once %s', async (_, remove) => {
    const cache = new SearchCache(library);
    const id = await secret();
    pause.mockImplementationOnce(() => remove(id));
    await cache.save(noPause);
    expect(disk.holds('Secret')).toBe(false);
  });

  test('in the list that a scan makes', async () => {
    await secret();
    await saveIndex(library);
    pause.mockImplementationOnce(() => library.erase());
    await scan(library);
    expect(titlesIn(library)).toEqual([]);
  });
});
