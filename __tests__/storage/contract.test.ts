import 'fake-indexeddb/auto';
import { files as deviceFiles } from '@/platform/files/files';
import { FileCutShort } from '@/platform/files/filesContract';
import { windows } from '@/platform/windows/windows';
import { Library } from '@/storage/library/library';
import { saveIndex, scan, sweep } from '@/storage/library/libraryIndex';
import { deleteItem } from '@/storage/library/organize';
import { MemoryDisk } from '../support/memoryDisk';
import {
  draftOf,
  draw,
  fillSheets,
  newDocument,
  noPause,
  pagesOf,
  titlesIn,
  type,
  write,
} from '../support/writer';

// fake-indexeddb clones with this global, and the polyfill that Expo installs is not a browser's.
const cloneValue = (value) => (value instanceof Uint8Array ? value.slice() : { ...value });
Object.defineProperty(globalThis, 'structuredClone', { value: cloneValue });

const { files: browserFiles } = require('@/platform/files/files.web');

const bytes = (...values: number[]) => Uint8Array.from(values);

describe.each([
  ['expo-file-system', deviceFiles],
  ['IndexedDB', browserFiles],
  ['the disk that the crash tests use', new MemoryDisk().files()],
])('files on %s', (_, files) => {
  const read = async (path: string) => {
    const found = await files.read(path);
    return found && [...found];
  };
  const list = async (folder?: string) =>
    (await files.list(folder)).map(({ path, size }) => `${path} ${size}`).sort();
  const launch = async () => {
    const library = new Library(files, windows);
    await scan(library);
    await sweep(library);
    return library;
  };

  afterEach(async () => {
    for (const { path } of await files.list()) await files.remove(path);
  });

  test('start empty, and a missing file reads as null and can be removed', async () => {
    await files.remove('a/none');
    expect([await list(), await list('a'), await read('a/none')]).toEqual([[], [], null]);
  });

  test('appends create a file and arrive in order', async () => {
    for (let count = 0; count < 12; count++) await files.append('a/log', bytes(count));
    expect(await read('a/log')).toEqual([...Array(12).keys()]);
  });

  test('a view on a larger buffer stores only what it shows', async () => {
    await files.append('a/log', bytes(1, 2, 3, 4).subarray(1, 3));
    expect(await read('a/log')).toEqual([2, 3]);
  });

  test('a folder lists its own files, with their sizes', async () => {
    await files.append('a/one', bytes(1, 2));
    await files.append('ab/two', bytes(1));
    await files.overwrite('top', bytes(1, 2, 3));
    expect(await list('a')).toEqual(['a/one 2']);
    expect(await list()).toEqual(['a/one 2', 'ab/two 1', 'top 3']);
  });

  test('overwriting leaves nothing of a longer file', async () => {
    await files.overwrite('top', bytes(1, 2, 3));
    await files.overwrite('top', bytes(9));
    expect(await read('top')).toEqual([9]);
  });

  test('a renamed file goes on under its new name, and frees its old one', async () => {
    await files.append('a/part', bytes(1));
    await files.rename('a/part', 'a/log');
    await files.append('a/log', bytes(2));
    await files.append('a/part', bytes(7));
    expect([await read('a/log'), await read('a/part')]).toEqual([[1, 2], [7]]);
  });

  test('a file that does not exist cannot be renamed', async () => {
    await expect(files.rename('a/none', 'a/log')).rejects.toThrow();
  });

  test('a removed file starts afresh', async () => {
    await files.append('a/log', bytes(1, 2));
    await files.remove('a/log');
    await files.append('a/log', bytes(3));
    expect(await read('a/log')).toEqual([3]);
  });

  test('nothing is appended to a file that is shorter than it was', async () => {
    await expect(files.append('a/log', bytes(1), 1)).rejects.toThrow(FileCutShort);
    expect(await list()).toEqual([]);
    await files.append('a/log', bytes(1, 2));
    await expect(files.append('a/log', bytes(9), 3)).rejects.toThrow(FileCutShort);
    await files.append('a/log', bytes(3), 2);
    expect(await read('a/log')).toEqual([1, 2, 3]);
  });

  test('a document lives through edits, compaction, launches, deletion and erasing', async () => {
    const library = await launch();
    const id = await newDocument(library, 'Life');
    let written;
    await write(library, id, async (draft, session) => {
      fillSheets(draft, 2);
      await session.compactIfDue(noPause);
      type(draft, 'Ça va 👩‍👩‍👧');
      draw(draft, 790);
      written = pagesOf(draft);
    });
    await saveIndex(library);

    const next = await launch();
    expect(titlesIn(next)).toEqual(['Life']);
    expect(pagesOf(await draftOf(next, id))).toEqual(written);
    expect((await files.list(id)).map(({ path }) => path)).toEqual([`${id}/2.journal`]);
    await deleteItem(next, id);
    expect(titlesIn(await launch())).toEqual([]);
    await next.erase();
    expect(await list()).toEqual([]);
  });
});

test('a device lets input through while it lists the folders of a library', async () => {
  for (const folder of 'abcdef') await deviceFiles.overwrite(`${folder}/log`, bytes(1));
  let [now, hadTurn] = [Date.now(), false];
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  setTimeout(() => (hadTurn = true));
  const { length } = await deviceFiles.list();
  clock.mockRestore();
  expect([length, hadTurn]).toEqual([6, true]);
});
