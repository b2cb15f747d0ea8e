import { buf as crc32 } from 'crc-32';
import { FIRST_VIEW } from '@/notebook/document/details';
import { add, remove } from '@/notebook/document/commands';
import { EditSession } from '@/storage/autosave/editSession';
import { FORMAT } from '@/storage/format/frames';
import { saveIndex, scan } from '@/storage/library/libraryIndex';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { denseSheet } from '../support/handwriting';
import { MemoryDisk } from '../support/memoryDisk';
import {
  draftOf,
  draw,
  fillSheets,
  listed,
  newDocument,
  noPause,
  pagesOf,
  titlesIn,
  type,
  write,
} from '../support/writer';

let disk: MemoryDisk;
let library;
let id: string;

beforeEach(async () => {
  disk = new MemoryDisk();
  library = await disk.launch();
  id = await newDocument(library, 'Hamlet');
});

const afterKill = () => {
  disk.kill();
  return disk.launch();
};
const settled = () => new Promise((resolve) => setTimeout(resolve));
const compacted = (sheets: number) =>
  write(library, id, async (draft, session) => {
    fillSheets(draft, sheets);
    await session.compactIfDue(noPause);
  });

describe('saving', () => {
  test('a stroke is on disk with no timer, pause or close', async () => {
    const { draft } = await EditSession.open(library, id);
    const stroke = draw(draft);
    await settled();
    expect((await draftOf(await afterKill(), id)).strokesOn(0)).toEqual([stroke]);
  });

  test('an edit that comes during or after the close is saved', async () => {
    const session = await EditSession.open(library, id);
    const closing = session.close();
    type(session.draft, 'during', 'a');
    await closing;
    type(session.draft, 'after', 'b');
    await settled();
    const { blocks } = await draftOf(await afterKill(), id);
    expect(blocks.map(({ text }) => text)).toEqual(['during', 'after']);
  });

  test('a stroke is saved while a compaction waits for the pen', async () => {
    const session = await EditSession.open(library, id);
    fillSheets(session.draft, 2);
    const hasBegun = () => disk.paths.includes(`${id}/next.part`);
    void session.compactIfDue(() => (hasBegun() ? new Promise(() => {}) : noPause()));
    await settled();
    expect(disk.paths).toContain(`${id}/next.part`);
    draw(session.draft);
    await settled();
    expect(pagesOf(await draftOf(await afterKill(), id))).toEqual(pagesOf(session.draft));
  });

  test('a snapshot still reads as it was after its ink is erased and compacted away', async () => {
    await compacted(2);
    await write(library, id, async (draft) => {
      const snapshot = draft.snapshot();
      draft.perform(remove({ strokes: denseSheet(1) }));
      await library.use(id, (journal) => journal.compact(noPause));
      expect(snapshot.strokesOn(1)).toEqual(denseSheet(1));
    });
  });

  test('a new view or an unchanged title is no edit, and every edit has a later date', async () => {
    const stopped = await disk.launch(() => 5);
    const dateNow = () => listed(stopped).documents[0].updatedAt;
    const [before, view] = [dateNow(), { ...FIRST_VIEW, top: 40 }];
    await write(stopped, id, (_, session) => session.saveView(view));
    await changeItem(stopped, id, { title: '  Hamlet ', paper: undefined });
    expect([dateNow(), (await stopped.read(id)).view]).toEqual([before, view]);
    await write(stopped, id, (draft) => draw(draft));
    expect(dateNow()).toBe(before + 1);
  });

  test('on a full disk, work stays in memory, reopens, and is saved when room returns', async () => {
    disk.capacity = disk.used + 30;
    await write(library, id, (draft) => [draw(draft), draw(draft)]);
    const other = await newDocument(library, 'Made on a full disk');
    expect(library.failure).toBe('full');
    await write(library, id, (draft) => expect(draft.strokesOn(0)).toHaveLength(2));
    await write(library, other, (draft) => draw(draft));

    disk.capacity = Infinity;
    await library.saveAll();
    expect([library.failure, library.hasUnsavedWork]).toEqual([null, false]);
    const next = await afterKill();
    expect((await draftOf(next, id)).strokesOn(0)).toHaveLength(2);
    expect((await draftOf(next, other)).strokesOn(0)).toHaveLength(1);
  });

  test('a compaction that finds no room costs nothing and raises no alarm', async () => {
    await write(library, id, async (draft, session) => {
      fillSheets(draft, 2);
      await library.saveAll();
      disk.capacity = disk.used + 5000;
      await session.compactIfDue(noPause);
      draw(draft);
    });
    expect([library.failure, disk.paths]).toEqual([null, [`${id}/1.journal`]]);
  });
});

describe('cost', () => {
  const written = async (work) => {
    const before = disk.bytesWritten;
    await write(library, id, work);
    return disk.bytesWritten - before;
  };

  test('a stroke writes the same on twenty dense sheets as on none', async () => {
    const [stroke] = denseSheet(0);
    const addStroke = (draft) =>
      draft.perform(add({ strokes: [{ ...stroke, id: 20_000, order: 20_000 }] }));
    const onNone = await written(addStroke);
    await compacted(20);
    expect(await written(addStroke)).toBe(onNone);
  });

  test('ink takes under 4.5 bytes a point stroke by stroke, and under 3.5 compacted', async () => {
    const strokes = [...denseSheet(0), ...denseSheet(1)];
    const points = strokes.reduce((sum, stroke) => sum + stroke.points.length / 3, 0);
    await write(library, id, async (draft, session) => {
      for (const stroke of strokes) draft.perform(add({ strokes: [stroke] }));
      await library.saveAll();
      expect(disk.used / points).toBeLessThan(4.5);
      await session.compactIfDue(noPause);
    });
    await afterKill();
    expect(disk.used / points).toBeLessThan(3.5);
  });

  test('a keystroke in a long block writes only itself', async () => {
    const half = 'A long essay. '.repeat(1000);
    await write(library, id, (draft) => type(draft, half + half));
    expect(await written((draft) => type(draft, `${half}x${half}`))).toBeLessThan(200);
  });

  test('1,000 documents list from the index, reading only one that changed since', async () => {
    for (let count = 1; count < 1000; count++) await newDocument(library);
    await saveIndex(library);
    await changeItem(library, id, { title: 'Macbeth' });
    disk.reads = [];
    const titles = titlesIn(await afterKill());
    expect([titles.length, titles.at(-1)]).toEqual([1000, 'Macbeth']);
    expect(disk.reads).toEqual(['index', `${id}/1.journal`]);
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await write(library, id, (draft) => type(draft, 'To be or not'));
    await compacted(2);
    disk.stored.set(`${id}/thumbnail`, new Uint8Array(900));
    await saveIndex(library);
  });

  test.each([
    ['with room', () => Infinity],
    ['on a full disk', () => disk.used - 5000],
  ])('%s leaves no title, text, ink, thumbnail or older generation', async (_, capacity) => {
    disk.capacity = capacity();
    await deleteItem(library, id);
    expect(disk.paths).toEqual([`${id}/3.journal`, 'index']);
    expect([disk.holds('Hamlet'), disk.holds('To be'), disk.used < 1000]).toEqual([
      false,
      false,
      true,
    ]);
    await expect(EditSession.open(await afterKill(), id)).rejects.toThrow('missing');
  });
});

describe('damage', () => {
  const spoil = (path: string, share: number) => {
    const bytes = disk.stored.get(path).slice();
    bytes[Math.floor((bytes.length - 1) * share)] ^= 0x10;
    disk.stored.set(path, bytes);
    return bytes;
  };
  const strokeCounts = async (from) =>
    pagesOf(await draftOf(from, id)).ink.map((sheet) => sheet.length);

  test('costs one sheet, is told, and the original is kept until the document is deleted', async () => {
    await compacted(3);
    await afterKill();
    const original = spoil(`${id}/2.journal`, 0.5);
    library = await afterKill();
    await write(library, id, (draft) => draw(draft, 900));
    await library.use(id, (journal) => journal.compact(noPause));

    library = await afterKill();
    expect(await strokeCounts(library)).toEqual([600, 1, 600, 0]);
    expect(library.entries.get(id).damage.untold).toBe(true);
    expect(disk.stored.get(`${id}/2.journal`)).toEqual(original);
    await deleteItem(library, id);
    expect(disk.used).toBeLessThan(1000);
  });

  test('a checkpoint that a power cut emptied is made good from the generation before', async () => {
    await compacted(2);
    disk.stored.set(`${id}/2.journal`, new Uint8Array());
    library = await afterKill();
    expect([titlesIn(library), await strokeCounts(library)]).toEqual([['Hamlet'], [600, 600, 0]]);
  });

  test('a spoilt last stroke is told, unlike one that a kill cut short', async () => {
    await write(library, id, (draft) => [draw(draft), draw(draft)]);
    spoil(`${id}/1.journal`, 0.98);
    library = await afterKill();
    expect([await strokeCounts(library), library.entries.get(id).damage.untold]).toEqual([
      [1],
      true,
    ]);
  });

  test('a journal of noise takes its title from the index, or a stand-in, and blocks nothing', async () => {
    await newDocument(library, 'Othello');
    await saveIndex(library);
    disk.stored.set(`${id}/1.journal`, new Uint8Array(77).fill(7));
    expect(titlesIn(await afterKill())).toEqual(['Hamlet', 'Othello']);
    spoil('index', 0.5);
    expect(titlesIn(await afterKill())).toEqual(['Othello', 'Recovered document']);
  });

  test('a newer format is listed, refused and left as it is', async () => {
    const bytes = Buffer.from(disk.stored.get(`${id}/1.journal`));
    bytes[2] = FORMAT + 1;
    bytes.writeInt32BE(crc32(bytes.subarray(0, 15)), 15);
    disk.stored.set(`${id}/1.journal`, new Uint8Array(bytes));
    disk.stored.set(`${id}/something-new`, Uint8Array.of(1));
    const before = new Map(disk.stored);
    library = await afterKill();
    expect(titlesIn(library)).toHaveLength(1);
    await expect(EditSession.open(library, id)).rejects.toThrow('newerFormat');
    await expect(changeItem(library, id, { title: 'x' })).rejects.toThrow('newerFormat');
    await expect(deleteItem(library, id)).rejects.toThrow('newerFormat');
    expect(disk.stored).toEqual(before);
  });

  test('an address that is no id touches no file', async () => {
    await expect(EditSession.open(library, '../index')).rejects.toThrow('missing');
  });
});

describe('two windows', () => {
  test('only one may change a document, and the other then continues from its work', async () => {
    const other = await disk.launch();
    await write(library, id, async (draft) => {
      draw(draft);
      await expect(EditSession.open(other, id)).rejects.toThrow('openElsewhere');
      await expect(deleteItem(other, id)).rejects.toThrow('openElsewhere');
      await expect(other.erase()).rejects.toThrow('openElsewhere');
    });
    await write(other, id, (draft) => draw(draft));
    expect((await draftOf(library, id)).strokesOn(0).map((stroke) => stroke.id)).toEqual([1, 2]);
  });

  test('a window keeps its claim on unsaved work after leaving the editor', async () => {
    const other = await disk.launch();
    disk.capacity = disk.used;
    await write(library, id, (draft) => draw(draft));
    await expect(EditSession.open(other, id)).rejects.toThrow('openElsewhere');
  });

  test('neither hides the other’s items by writing the index', async () => {
    const other = await disk.launch();
    await createItem(other, { kind: 'folder', name: 'Theirs' });
    await changeItem(other, id, { title: 'Lear' });
    await saveIndex(other);
    await newDocument(library, 'Ours');
    await saveIndex(library);
    await scan(library);
    for (const seen of [library, await disk.launch()]) {
      expect([titlesIn(seen), listed(seen).folders.length]).toEqual([['Lear', 'Ours'], 1]);
    }
  });
});

test('erasing takes unsaved work too, and an open editor writes nothing back', async () => {
  const { draft } = await EditSession.open(library, id);
  disk.capacity = disk.used;
  draw(draft);
  await library.erase();
  disk.capacity = Infinity;
  draw(draft);
  await settled();
  await library.saveAll();
  expect([disk.paths, library.failure, titlesIn(library)]).toEqual([[], null, []]);
});

test('an index that is saved in the middle of erasing leaves no title behind', async () => {
  await newDocument(library);
  disk.killer = () => {
    disk.killer = () => undefined;
    void saveIndex(library);
    return undefined;
  };
  await library.erase();
  expect(disk.paths).toEqual([]);
});
