import { BACKUP_LIMITS } from '@/storage/backup/backupFormat';
import { checkBackup, itemsIn } from '@/storage/backup/readBackup';
import { backupOf } from '@/storage/backup/writeBackup';
import { framed, wholeFrames } from '@/storage/format/frames';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { restore } from '@/storage/backup/restore';
import { hasUnfinishedRestore, markedAsRestoring } from '@/storage/backup/restoreMark';
import { MemoryDisk } from '../support/memoryDisk';
import {
  backupBytes,
  draftOf,
  draw,
  everythingIn,
  fileOf,
  fillSheets,
  listed,
  newDocument,
  quietly,
  restoreBytes,
  titlesIn,
  type,
  write,
} from '../support/writer';

let disk: MemoryDisk;
let library, folder: string, essay: string, notes: string, backup: Uint8Array;
const NOTHING = { documents: 0, copies: 0, folders: 0 };

beforeEach(async () => {
  disk = new MemoryDisk();
  library = await disk.launch();
  folder = await createItem(library, { kind: 'folder', name: '../Ιστορία' });
  essay = await newDocument(library, 'Essay', folder);
  notes = await newDocument(library, 'Notes');
  await write(library, essay, (draft) => [draw(draft, 790), type(draft, '“Ça” 漢字 👩‍👩‍👧\tend')]);
  await deleteItem(library, await newDocument(library, 'Deleted'));
  backup = await backupBytes(library);
});

test('a backup restores the whole library on an empty device, and again adds nothing', async () => {
  const other = new MemoryDisk();
  expect(await restoreBytes(await other.launch(), backup)).toEqual({
    documents: 2,
    copies: 0,
    folders: 1,
  });
  expect(await everythingIn(await other.launch())).toEqual(await everythingIn(library));
  const before = new Map(other.stored);
  expect(await restoreBytes(await other.launch(), backup)).toEqual(NOTHING);
  expect(other.stored).toEqual(before);
});

test('a window that has not heard of a restore in another adds nothing either', async () => {
  const other = new MemoryDisk();
  const [first, second] = [await other.launch(), await other.launch()];
  await restoreBytes(first, backup);
  expect(await restoreBytes(second, backup)).toEqual(NOTHING);
  expect(titlesIn(second)).toEqual(['Essay', 'Notes']);
});

test('a new item is restored in two writes, even over what a stopped restore left', async () => {
  const other = new MemoryDisk();
  const target = await other.launch();
  other.stored.set(`${notes}/next.part`, disk.stored.get(`${essay}/1.journal`));
  const writes = [];
  other.killer = (operation, path) => void (path.startsWith(notes) && writes.push(operation));
  await restoreBytes(target, backup);
  expect(writes).toEqual(['overwrite', 'rename']);
  expect(await everythingIn(await other.launch())).toEqual(await everythingIn(library));
});

test('a backup lists its items before any of their writing', () => {
  const manifest = new TextDecoder().decode(wholeFrames(backup)[1].body);
  expect(JSON.parse(manifest.replace(/^Items /, ''))).toMatchObject([
    { id: folder, details: { name: '../Ιστορία' } },
    { id: essay, details: { title: 'Essay' } },
    { id: notes, details: { title: 'Notes' } },
  ]);
});

test('an empty library backs up and restores', async () => {
  const empty = await backupBytes(await new MemoryDisk().launch());
  expect(await restoreBytes(library, empty)).toEqual(NOTHING);
});

test('deleted documents and folders come back, filed as they were', async () => {
  const before = await everythingIn(library);
  await deleteItem(library, essay);
  await deleteItem(library, folder);
  expect(await restoreBytes(library, backup)).toEqual({ documents: 1, copies: 0, folders: 1 });
  expect(await everythingIn(library)).toEqual(before);
});

test('where a document differs both are kept, once; moving one is no difference', async () => {
  await write(library, essay, (draft) => type(draft, 'Rewritten'));
  await changeItem(library, notes, { folderId: folder });
  expect(await restoreBytes(library, backup)).toEqual({ ...NOTHING, copies: 1 });
  expect(await restoreBytes(library, backup)).toEqual(NOTHING);
  expect(titlesIn(library)).toEqual(['Essay', 'Essay (restored copy)', 'Notes']);
  expect((await draftOf(library, essay)).blocks[0].text).toBe('Rewritten');
});

test('a restored copy that was written in is not overwritten by the next restore', async () => {
  await write(library, essay, (draft) => type(draft, 'Second'));
  await restoreBytes(library, backup);
  const copy = listed(library).documents.find(({ title }) => title.endsWith('copy)'));
  await write(library, copy.id, (draft) => type(draft, 'Third'));
  await restoreBytes(library, backup);
  const texts = (await everythingIn(library)).documents.flatMap(({ text }) =>
    text.map((block) => block.at(-1)),
  );
  expect(texts.sort()).toEqual(['Second', 'Third', '“Ça” 漢字 👩‍👩‍👧\tend']);
});

test('a backup that holds a document and its restored copy adds that copy once', async () => {
  await write(library, essay, (draft) => type(draft, 'Rewritten'));
  const other = await new MemoryDisk().launch();
  await restoreBytes(other, await backupBytes(library));
  await restoreBytes(library, backup);
  await deleteItem(library, essay);
  await restoreBytes(library, backup);
  await restoreBytes(other, await backupBytes(library));
  expect(titlesIn(other)).toEqual(['Essay', 'Essay (restored copy)', 'Notes']);
});

test('work that a full disk has not taken is in the backup', async () => {
  disk.capacity = disk.used;
  await write(library, notes, (draft) => draw(draft));
  const other = await new MemoryDisk().launch();
  await restoreBytes(other, await backupBytes(library));
  expect((await draftOf(other, notes)).strokesOn(0)).toHaveLength(1);
});

test('several unreadable documents are left out, and the rest are still backed up', async () => {
  const unreadable = [notes, await newDocument(library, 'Outline')];
  const { read } = library.files;
  library.files.read = (path: string) =>
    unreadable.some((id) => path.startsWith(id)) ? Promise.reject(new Error('EIO')) : read(path);
  const [pieces, leftOut] = [[], []];
  for await (const piece of backupOf(library, quietly, (id) => leftOut.push(id)))
    pieces.push(piece);
  expect(leftOut).toEqual(unreadable);
  const other = await new MemoryDisk().launch();
  await restoreBytes(other, new Uint8Array(Buffer.concat(pieces)));
  expect(titlesIn(other)).toEqual(['Essay']);
});

test('a restore onto a full disk stops with the cause and leaves no half document', async () => {
  const small = new MemoryDisk();
  small.capacity = 900;
  const target = await small.launch();
  await expect(restoreBytes(target, backup)).rejects.toThrow('ENOSPC');
  expect([small.paths, target.failure]).toEqual([[`${folder}/1.journal`], null]);
});

test('a large document goes out and comes in by pieces, with rising progress', async () => {
  await write(library, notes, (draft) => fillSheets(draft, 30));
  const [chunks, shares, reads] = [[], [], []];
  const progress = { ...quietly, report: (share) => shares.push(share) };
  for await (const chunk of backupOf(library, progress, () => {})) chunks.push(chunk);
  expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThan(400_000);
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect([shares.length > 8, shares.at(-1)]).toEqual([true, 1]);

  const { size, read } = fileOf(new Uint8Array(Buffer.concat(chunks)));
  await restore(
    await new MemoryDisk().launch(),
    { size, read: (at, length) => reads.push(length) && read(at, length) },
    quietly,
  );
  expect(Math.max(...reads)).toBeLessThan(size / 2);
});

describe('many short documents', () => {
  beforeEach(async () => {
    for (let count = 0; count < 40; count++) await newDocument(library, `Note ${count}`);
    backup = await backupBytes(library);
  });

  test('go out in one piece, and all come back', async () => {
    const pieces = [];
    for await (const piece of backupOf(library, quietly, () => {})) pieces.push(piece);
    expect(pieces).toEqual([backup]);
    const other = await new MemoryDisk().launch();
    expect(await restoreBytes(other, backup)).toEqual({ documents: 42, copies: 0, folders: 1 });
    expect(await everythingIn(other)).toEqual(await everythingIn(library));
  });

  test('that fill the disk leave no part behind, and the rest come once there is room', async () => {
    const small = new MemoryDisk();
    small.capacity = backup.length / 2;
    const target = await small.launch();
    await expect(restoreBytes(target, backup)).rejects.toThrow('ENOSPC');
    expect(small.paths).toEqual([...target.entries.keys()].map((id) => `${id}/1.journal`).sort());
    small.capacity = Infinity;
    await restoreBytes(target, backup);
    expect(await everythingIn(await small.launch())).toEqual(await everythingIn(library));
  });
});

describe('a bad file', () => {
  test.each([
    ['empty', () => new Uint8Array(), 'notABackup'],
    ['a PDF', () => new TextEncoder().encode('%PDF-1.7 '.repeat(50)), 'notABackup'],
    ['a journal', () => disk.stored.get(`${essay}/1.journal`), 'notABackup'],
  ])('that is %s is refused from its ends alone', async (_, bytes, reason) => {
    const { size, read } = fileOf(bytes());
    const counted = jest.fn(read);
    await expect(checkBackup({ size, read: counted })).rejects.toThrow(reason);
    expect(counted.mock.calls.reduce((sum, [, length]) => sum + length, 0)).toBeLessThan(100);
  });

  test('past the size limit is refused, and no such file is ever written', async () => {
    const huge = { ...fileOf(backup), size: BACKUP_LIMITS.file + 1 };
    await expect(checkBackup(huge)).rejects.toThrow('tooLarge');
    for (const limits of [
      { file: backup.length - 1, item: 1e6 },
      { file: 1e6, item: 500 },
    ]) {
      await expect(backupBytes(library, limits)).rejects.toThrow('tooLarge');
      const readAll = async () => {
        for await (const item of itemsIn(fileOf(backup), quietly, limits))
          expect(item.id).toBeTruthy();
      };
      await expect(readAll()).rejects.toThrow('tooLarge');
    }
  });

  test('with a path in place of an id writes nowhere else', async () => {
    const label = (id: string) => new TextEncoder().encode(`Item ${id}`);
    const bodies = wholeFrames(backup).map(({ body }) =>
      Buffer.from(body).equals(label(notes)) ? label('../'.repeat(12)) : body,
    );
    const other = new MemoryDisk();
    await restoreBytes(await other.launch(), framed(bodies));
    expect(other.paths).toEqual([folder, essay, notes].map((id) => `${id}/1.journal`).sort());
  });
});

test('a restore that is killed at any write is whole, untouched or reported', async () => {
  const seen = new Set<string>();
  for (let writes = 0, wasKilled = true; wasKilled; writes++) {
    const other = new MemoryDisk();
    const target = await other.launch();
    let count = 0;
    other.killer = () => (count++ === writes ? 0.4 : undefined);
    wasKilled = await markedAsRestoring(target, () => restoreBytes(target, backup)).then(
      () => false,
      () => true,
    );
    other.killer = () => undefined;
    const restarted = await other.launch();
    seen.add(
      (await hasUnfinishedRestore(restarted)) ? 'reported' : `${restarted.entries.size} items`,
    );
  }
  expect([...seen]).toEqual(['0 items', 'reported', '3 items']);
});

test('a restore that another window is still running is not reported', async () => {
  const other = await disk.launch();
  expect(await markedAsRestoring(library, () => hasUnfinishedRestore(other))).toBe(false);
});
