import { EditSession } from '@/storage/autosave/editSession';
import expected from '../fixtures/format-1/expected.json';
import { MemoryDisk } from '../support/memoryDisk';
import { storedFile, storedLibrary } from '../support/storedLibrary';
import { draftOf, draw, everythingIn, listed, restoreBytes, write } from '../support/writer';

const BACKUP = storedFile('format-1', 'library.essaybackup');
const [{ id: essay }, { id: notes }] = expected.documents;

const formatsOn = (disk: MemoryDisk, id: string) =>
  disk.paths.filter((path) => path.startsWith(id)).map((path) => disk.stored.get(path)[2]);

test.each(['with', 'without'])('a format-1 library opens %s its index', async (index) => {
  const disk = storedLibrary('format-1');
  if (index === 'without') disk.stored.delete('index');
  const library = await disk.launch();
  expect(await everythingIn(library)).toEqual(expected);
  expect([...library.entries.values()].flatMap(({ damage }) => damage.kept)).toEqual([]);
  expect(listed(library).documents.map(({ syncState }) => syncState)).toEqual([
    'pending',
    'pending',
  ]);
  expect((await library.read(essay)).view).toMatchObject({ top: 96, panelKind: 'narrative' });
});

test('a format-1 index still saves reading the items that it describes', async () => {
  const disk = storedLibrary('format-1');
  expect(listed(await disk.launch()).folders).toEqual(expected.folders);
  expect(disk.reads.filter((path) => path.startsWith(expected.folders[0].id))).toEqual([]);
});

test('a format-1 backup restores', async () => {
  const library = await new MemoryDisk().launch();
  await restoreBytes(library, BACKUP);
  expect(await everythingIn(library)).toEqual(expected);
});

test('opening migrates a document alike each time, and its old backup then adds nothing', async () => {
  const disks = [storedLibrary('format-1'), storedLibrary('format-1')];
  for (const disk of disks)
    for (const id of [essay, notes]) await write(await disk.launch(), id, () => {});
  expect(disks[0].stored).toEqual(disks[1].stored);

  const library = await disks[0].launch();
  expect([formatsOn(disks[0], essay), formatsOn(disks[0], notes)]).toEqual([[2], [2]]);
  expect(await restoreBytes(library, BACKUP)).toEqual({ documents: 0, copies: 0, folders: 0 });
  expect(await everythingIn(library)).toEqual(expected);
});

test('with no room to migrate, a document opens, and its edits are saved once there is', async () => {
  const disk = storedLibrary('format-1');
  const library = await disk.launch();
  disk.capacity = disk.used + 100;
  const { draft } = await EditSession.open(library, notes);
  expect([library.failure, formatsOn(disk, notes)]).toEqual([null, [1]]);
  draw(draft);
  await library.saveAll();
  expect([library.failure, formatsOn(disk, notes)]).toEqual(['full', [1]]);

  disk.capacity = Infinity;
  await library.saveAll();
  disk.kill();
  expect((await draftOf(await disk.launch(), notes)).strokesOn(0)).toHaveLength(2);
});

test('a migrated file that a power cut emptied is made good from the old one', async () => {
  const disk = storedLibrary('format-1');
  await EditSession.open(await disk.launch(), notes);
  disk.stored.set(`${notes}/2.journal`, new Uint8Array());
  disk.kill();
  expect(await everythingIn(await disk.launch())).toEqual(expected);
});
