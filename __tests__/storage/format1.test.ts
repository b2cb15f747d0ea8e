import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import expected from '../fixtures/format-1/expected.json';
import { MemoryDisk } from '../support/memoryDisk';
import { everythingIn, listed, restoreBytes } from '../support/writer';

// These files stand for what is on writers' devices. Never make them again: add a new set beside them.
const FIXTURE = '__tests__/fixtures/format-1';

function storedLibrary() {
  const disk = new MemoryDisk();
  for (const name of readdirSync(join(FIXTURE, 'library'), { recursive: true, encoding: 'utf8' })) {
    const path = join(FIXTURE, 'library', name);
    if (statSync(path).isFile())
      disk.stored.set(name.replace(sep, '/'), new Uint8Array(readFileSync(path)));
  }
  return disk;
}

test.each(['with', 'without'])('a format-1 library opens %s its index', async (index) => {
  const disk = storedLibrary();
  if (index === 'without') disk.stored.delete('index');
  const library = await disk.launch();
  expect(await everythingIn(library)).toEqual(expected);
  expect([...library.entries.values()].flatMap(({ damage }) => damage.kept)).toEqual([]);
  expect(listed(library).documents.map(({ syncState }) => syncState)).toEqual([
    'pending',
    'pending',
  ]);
  expect((await library.read(expected.documents[0].id)).view).toMatchObject({
    top: 96,
    panelKind: 'narrative',
  });
});

test('a format-1 backup restores', async () => {
  const library = await new MemoryDisk().launch();
  await restoreBytes(library, new Uint8Array(readFileSync(join(FIXTURE, 'library.essaybackup'))));
  expect(await everythingIn(library)).toEqual(expected);
});
