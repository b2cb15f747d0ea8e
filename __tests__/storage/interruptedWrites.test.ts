import { saveIndex } from '@/storage/library/libraryIndex';
import { createItem, deleteItem } from '@/storage/library/organize';
import { killAtEachWrite } from '../support/killAtEachWrite';
import { MemoryDisk } from '../support/memoryDisk';
import {
  backupBytes,
  draftOf,
  draw,
  everythingIn,
  listed,
  newDocument,
  noPause,
  restoreBytes,
  type,
  write,
} from '../support/writer';

test('a stop at every byte of a stroke keeps the one before, and the next is saved after it', async () => {
  const start = new MemoryDisk();
  const first = await start.launch();
  const id = await newDocument(first);
  await write(first, id, (draft) => draw(draft));
  const path = `${id}/1.journal`;
  const before = start.stored.get(path).length;
  await write(first, id, (draft) => draw(draft, 200));

  for (let size = before; size < start.stored.get(path).length; size++) {
    const disk = new MemoryDisk();
    disk.stored.set(path, start.stored.get(path).slice(0, size));
    await write(await disk.launch(), id, (draft) => draw(draft, 300));
    const item = await (await disk.launch()).read(id);
    expect(item.draft.strokesOn(0).map(({ y }) => Math.round(y / 100))).toEqual([1, 3]);
    expect(item.damage.untold).toBe(false);
  }
});

async function filedLibrary() {
  const disk = new MemoryDisk();
  const library = await disk.launch();
  const folder = await createItem(library, { kind: 'folder', name: 'History' });
  const ids = [
    await newDocument(library, 'One', folder),
    await newDocument(library, 'Two', folder),
  ];
  for (const id of ids) {
    await write(library, id, async (draft) => {
      type(draft, 'older words');
      await library.use(id, (journal) => journal.compact(noPause));
      type(draft, 'newer words');
    });
  }
  await saveIndex(library);
  return { disk, library, folder, ids };
}

test('a kill while deleting a folder leaves both documents in it, or both unfiled', async () => {
  const { disk, folder } = await filedLibrary();
  const seen = new Set();
  await killAtEachWrite(
    disk,
    (library) => deleteItem(library, folder),
    (library) => {
      const { documents, folders } = listed(library);
      const place = folders[0]?.id ?? null;
      expect(documents.map(({ folderId }) => folderId)).toEqual([place, place]);
      seen.add(place);
    },
  );
  expect(seen).toEqual(new Set([folder, null]));
});

test('after a kill while restoring, restoring again completes the library', async () => {
  const { library } = await filedLibrary();
  const [backup, whole] = [await backupBytes(library), await everythingIn(library)];
  await killAtEachWrite(
    new MemoryDisk(),
    (empty) => restoreBytes(empty, backup),
    async (partial) => {
      await restoreBytes(partial, backup);
      expect(await everythingIn(partial)).toEqual(whole);
    },
  );
});

test('a kill while erasing never brings an older version back', async () => {
  const { disk } = await filedLibrary();
  await killAtEachWrite(
    disk,
    (library) => library.erase(),
    async (library) => {
      for (const { id } of listed(library).documents) {
        expect((await draftOf(library, id)).blocks[0].text).toBe('newer words');
      }
    },
  );
});
