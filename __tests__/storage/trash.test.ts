import { EditSession } from '@/storage/autosave/editSession';
import { duplicateItem } from '@/storage/library/duplicate';
import { saveIndex, scan } from '@/storage/library/libraryIndex';
import { createItem, deleteItem } from '@/storage/library/organize';
import { DAY } from '@/storage/library/timePassed';
import { deleteForGood, restoreDocument, trashDocument } from '@/storage/library/trash';
import { bytesIn, expireTrash, listTrash } from '@/storage/library/trashListing';
import { killAtEachWrite } from '../support/killAtEachWrite';
import { MemoryDisk } from '../support/memoryDisk';
import { deletedTexts, sit, textOf, versionTexts } from '../support/sittings';
import { storedLibrary } from '../support/storedLibrary';
import {
  backupBytes,
  draftOf,
  draw,
  everythingIn,
  listed,
  newDocument,
  pagesOf,
  restoreBytes,
  titlesIn,
  type,
} from '../support/writer';

let disk: MemoryDisk, library, id: string, folderId: string, now: number;

async function relaunch(after = 0) {
  now += after;
  disk.kill();
  library = await disk.launch(() => now);
  await expireTrash(library);
}
const daysLeft = async () => (await listTrash(library))[0]?.daysLeft;
const tracesOn = (from: MemoryDisk) => [
  ...['Hamlet', 'To be', 'question'].filter((words) => from.holds(words)),
  ...from.paths.filter(
    (path) =>
      path.startsWith(id) && (!path.endsWith('journal') || from.stored.get(path).length > 500),
  ),
];

beforeEach(async () => {
  [disk, now] = [new MemoryDisk(), 1000 * DAY];
  await relaunch();
  folderId = await createItem(library, { kind: 'folder', name: 'Plays' });
  id = await newDocument(library, 'Hamlet', folderId);
  await sit(library, id, (draft) => [type(draft, 'To be'), draw(draft, 400)]);
  await sit(library, id, (draft) => type(draft, 'A question'));
  disk.stored.set(`${id}/thumbnail`, new Uint8Array(90));
  await saveIndex(library);
});

test('a deleted document leaves the Library, and returns whole to its folder', async () => {
  const pages = pagesOf(await draftOf(library, id));
  await trashDocument(library, id);
  await relaunch();
  expect([titlesIn(library), await listTrash(library)]).toMatchObject([
    [],
    [{ title: 'Hamlet', daysLeft: 30 }],
  ]);
  await expect(EditSession.open(library, id)).rejects.toThrow('missing');
  await restoreDocument(library, id);
  await relaunch();
  expect((await everythingIn(library)).documents).toMatchObject([{ folderId, ...pages }]);
  expect([await listTrash(library), await versionTexts(library, id)]).toEqual([[], ['To be']]);
});

test('one whose folder has gone returns unfiled', async () => {
  await trashDocument(library, id);
  await deleteItem(library, folderId);
  await restoreDocument(library, id);
  expect(listed(library).documents).toMatchObject([{ id, folderId: null }]);
});

test('a format-1 document can be deleted and restored', async () => {
  disk = storedLibrary('format-1');
  await relaunch();
  const [{ id: old, ink, text }] = (await everythingIn(library)).documents;
  await trashDocument(library, old);
  await relaunch();
  await restoreDocument(library, old);
  expect(pagesOf(await draftOf(library, old))).toEqual({ ink, text });
});

describe('the 30 days', () => {
  beforeEach(() => trashDocument(library, id));

  test('end with nothing left', async () => {
    for (let halfDays = 1; halfDays < 60; halfDays++) await relaunch(DAY / 2);
    expect(await daysLeft()).toBe(1);
    await relaunch(DAY / 2);
    expect([await daysLeft(), tracesOn(disk)]).toEqual([undefined, []]);
  });

  test('count a jump ahead as one day and a jump back as none, and go on from there', async () => {
    const left = [];
    for (const days of [400, 0, -900, 1, 1]) {
      await relaunch(days * DAY);
      left.push(await daysLeft());
    }
    expect(left).toEqual([29, 29, 29, 28, 27]);
  });

  test('are counted once by two windows, and start again at the next deletion', async () => {
    const other = await disk.launch(() => now);
    for (let day = 0; day < 10; day++) {
      now += DAY;
      await Promise.all([expireTrash(library), expireTrash(other)]);
    }
    expect(await daysLeft()).toBe(20);
    await restoreDocument(library, id);
    await trashDocument(library, id);
    expect(await daysLeft()).toBe(30);
  });
});

describe('on a full disk', () => {
  beforeEach(() => void (disk.capacity = disk.used));

  test('deleting destroys nothing, not even unsaved writing', async () => {
    await sit(library, id, (draft) => type(draft, 'Unsaved'));
    await trashDocument(library, id);
    expect([titlesIn(library), await deletedTexts(library)]).toEqual([[], ['Unsaved']]);
    disk.capacity = Infinity;
    await library.saveAll();
    await relaunch();
    expect(await deletedTexts(library)).toEqual(['Unsaved']);
  });

  test('deleting for good frees what was said, and waiting work is then saved', async () => {
    await newDocument(library, 'Waiting');
    await trashDocument(library, id);
    const files = disk.paths.filter((path) => path.startsWith(id));
    expect(await bytesIn(library, [id])).toBe(
      Buffer.concat(files.map((path) => disk.stored.get(path))).length,
    );
    await deleteForGood(library, [id]);
    await relaunch();
    expect([titlesIn(library), tracesOn(disk)]).toEqual([['Waiting'], []]);
  });

  test('deleting for good needs no room at all', async () => {
    disk.capacity = 0;
    await trashDocument(library, id);
    await deleteForGood(library, [id]);
    expect([await listTrash(library), tracesOn(disk)]).toEqual([[], []]);
  });
});

test.each(['with room', 'on a full disk'])(
  'a kill while deleting for good %s leaves it restorable, or leaves no trace',
  async (room) => {
    await trashDocument(library, id);
    await saveIndex(library);
    if (room !== 'with room') disk.capacity = disk.used;
    await killAtEachWrite(
      disk,
      (doomed) => deleteForGood(doomed, [id]),
      async (next, nextDisk) => {
        const texts = await deletedTexts(next);
        expect(titlesIn(next)).toEqual([]);
        if (texts.length > 0) expect(texts).toEqual(['A question']);
        else expect(tracesOn(nextDisk)).toEqual([]);
      },
    );
  },
);

test('erasing takes Recently deleted and earlier versions too', async () => {
  await trashDocument(library, id);
  await expireTrash(library);
  await library.erase();
  expect([disk.paths, await listTrash(library)]).toEqual([[], []]);
});

test('a stale window cannot delete for good what another has restored', async () => {
  await trashDocument(library, id);
  await restoreDocument(await disk.launch(), id);
  await deleteForGood(library, [id]);
  expect(titlesIn(library)).toEqual(['Hamlet']);
});

test('a backup and a duplicate hold no earlier version, and a backup nothing deleted', async () => {
  const restored = await new MemoryDisk().launch();
  await restoreBytes(restored, await backupBytes(library));
  expect([titlesIn(restored), await versionTexts(restored, id)]).toEqual([['Hamlet'], []]);
  const copy = await duplicateItem(library, await library.read(id));
  expect(await versionTexts(library, copy.id)).toEqual([]);
  for (const doomed of [id, copy.id]) await trashDocument(library, doomed);
  expect(Buffer.from(await backupBytes(library)).toString()).not.toMatch(/Hamlet|To be|question/);
});

describe('restoring a backup', () => {
  test('leaves later writing in Recently deleted with its versions, whenever it is killed', async () => {
    const backup = await backupBytes(library);
    await sit(library, id, (draft) => type(draft, 'Later'));
    await trashDocument(library, id);
    await killAtEachWrite(
      disk,
      (first) => restoreBytes(first, backup),
      async (next) => {
        expect(await deletedTexts(next)).toContain('Later');
        await restoreBytes(next, backup);
        expect([titlesIn(next), textOf(await draftOf(next, id))]).toEqual([
          ['Hamlet'],
          'A question',
        ]);
        expect([await deletedTexts(next), await versionTexts(next, id)]).toEqual([['Later'], []]);
        expect(await versionTexts(next, (await listTrash(next))[0].id)).toEqual([
          'A question',
          'To be',
        ]);
      },
    );
  });

  test('of the very same writing brings it back, with its versions', async () => {
    const backup = await backupBytes(library);
    await trashDocument(library, id);
    await restoreBytes(library, backup);
    expect([
      titlesIn(library),
      await deletedTexts(library),
      await versionTexts(library, id),
    ]).toEqual([['Hamlet'], [], ['To be']]);
  });
});

describe('a document that cannot be read', () => {
  beforeEach(async () => {
    disk.unreadable.add(`${id}/1.journal`);
    await expect(EditSession.open(library, id)).rejects.toThrow();
  });

  test('still has its earlier versions', async () => {
    expect(await versionTexts(library, id)).toEqual(['To be']);
  });

  test('can be deleted, and then for good', async () => {
    await trashDocument(library, id);
    await relaunch();
    expect([titlesIn(library), await listTrash(library)]).toMatchObject([
      [],
      [{ title: 'Hamlet' }],
    ]);
    await deleteForGood(library, [id]);
    expect(tracesOn(disk)).toEqual([]);
  });

  test('is restored whole if it can be read by then', async () => {
    await trashDocument(library, id);
    await relaunch();
    disk.unreadable.clear();
    await restoreDocument(library, id);
    await scan(library);
    expect([textOf(await draftOf(library, id)), library.entries.get(id).damage.untold]).toEqual([
      'A question',
      false,
    ]);
  });

  test('is otherwise restored as damaged, with its file kept', async () => {
    await trashDocument(library, id);
    await restoreDocument(library, id);
    await relaunch();
    expect([library.entries.get(id).damage.untold, disk.holds('question')]).toEqual([true, true]);
  });
});
