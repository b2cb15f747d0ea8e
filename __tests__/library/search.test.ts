import fc from 'fast-check';
import { filterDocuments } from '@/notebook/listing';
import { matchingLine, searchable } from '@/notebook/search';
import { copyOf } from '@/storage/format/item';
import { saveIndex } from '@/storage/library/libraryIndex';
import { deleteItem } from '@/storage/library/organize';
import { SearchCache } from '@/storage/library/searchCache';
import { MemoryDisk } from '../support/memoryDisk';
import {
  backupBytes,
  listed,
  newDocument,
  noPause,
  restoreBytes,
  titlesIn,
  type,
  write,
} from '../support/writer';

const lineFor = (text: string, query: string) =>
  matchingLine({ text, searchable: searchable(text) }, query)
    .map((part) => (part.isMatch ? `[${part.text}]` : part.text))
    .join('');

test.each([
  ['One.\n\tA cafe\u0301 opened.\nThree.', 'CAFÉ', 'A [cafe\u0301] opened.'],
  ['Die Straße ist ﬁne', 'fine strasse', 'Die [Straße] ist [ﬁne]'],
  ['Maß', 'mas', '[Maß]'],
  ['A red hen.\nA fox.\nThe red fox.', 'red fox', 'The [red fox].'],
  [
    'It was late in the long afternoon when Brutus came.',
    'brutus',
    '…afternoon when [Brutus] came.',
  ],
  ['The sen\u00adate’s œuvre', "senate's oeuvre", 'The [sen\u00adate’s œuvre]'],
  ['これは作文の下書きです', '下書', 'これは作文の[下書]きです'],
  ['Nothing here', 'rome', ''],
])('the line of %j that matches “%s”', (text, query, line) => {
  expect(lineFor(text, query)).toBe(line);
});

test('any typed word is marked in a short line, with no character cut in two', () => {
  const text = fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' });
  fc.assert(
    fc.property(text, text, (before, after) => {
      const line = lineFor(`${before}Zoë${after}`, 'zoe');
      expect(line).toContain('[Zoë');
      expect(line.isWellFormed()).toBe(true);
      expect(Array.from(line).length).toBeLessThan(150);
    }),
  );
});

async function launch(disk: MemoryDisk) {
  const library = await disk.launch();
  const cache = new SearchCache(library);
  await cache.prune();
  const find = async (query: string) =>
    filterDocuments(listed(library).documents, undefined, query, await cache.read(noPause)).map(
      ({ title }) => title,
    );
  async function add(title: string, text: string) {
    const id = await newDocument(library, title);
    await write(library, id, (draft) => type(draft, text));
    return id;
  }
  return { library, cache, find, add };
}

async function savedLibrary() {
  const disk = new MemoryDisk();
  const app = await launch(disk);
  const id = await app.add('Rome', 'Hannibal came from Carthage');
  await app.add('Carthage', 'A harbor');
  await app.cache.save(noPause);
  await saveIndex(app.library);
  return { disk, id, ...app };
}

const searchFiles = (disk: MemoryDisk) => disk.paths.filter((path) => path.startsWith('search/'));
const keepsWord = (disk: MemoryDisk) =>
  searchFiles(disk).some((path) => Buffer.from(disk.stored.get(path)).includes('Hannibal'));

test('after a launch, a search reads no journal, and lists titles before texts', async () => {
  const { disk } = await savedLibrary();
  disk.reads = [];
  const { find } = await launch(disk);
  expect(disk.reads.filter((path) => path.startsWith('search/'))).toEqual([]);
  expect(await find('carthage')).toEqual(['Carthage', 'Rome']);
  expect(await find('rome hannibal')).toEqual(['Rome']);
  expect(disk.reads.filter((path) => path.endsWith('.journal'))).toEqual([]);
});

test('an edit is found at once, and after a kill that came before the cache was saved', async () => {
  const { disk, library, id, find } = await savedLibrary();
  await write(library, id, (draft) => type(draft, 'Scipio'));
  expect([await find('scipio'), await find('hannibal')]).toEqual([['Rome'], []]);
  disk.kill();
  const next = await launch(disk);
  expect([await next.find('scipio'), await next.find('hannibal')]).toEqual([['Rome'], []]);
});

test('so is a restored document, and one that sync replaces under the same date', async () => {
  const { library, id, find } = await savedLibrary();
  const elsewhere = await launch(new MemoryDisk());
  await restoreBytes(elsewhere.library, await backupBytes(library));
  expect(await elsewhere.find('hannibal')).toEqual(['Rome']);

  const theirs = copyOf(await library.read(id));
  type(theirs.draft, 'Scipio');
  await library.use(id, (journal) => journal.replace(theirs));
  expect([await find('scipio'), await find('hannibal')]).toEqual([['Rome'], []]);
});

test('a torn file or a full disk costs only time', async () => {
  const { disk } = await savedLibrary();
  for (const path of searchFiles(disk)) disk.stored.set(path, disk.stored.get(path).slice(0, 30));
  disk.capacity = disk.used;
  const { cache, find } = await launch(disk);
  expect(await find('hannibal')).toEqual(['Rome']);
  await cache.save(noPause);
  expect(searchFiles(disk)).toEqual([]);
  disk.capacity = Infinity;
  await cache.save(noPause);
  expect(keepsWord(disk)).toBe(true);
});

test('no word of a deleted document is kept, wherever a kill falls', async () => {
  for (let writes = 0, finished = false; !finished; writes++) {
    const { disk, library, cache, id } = await savedLibrary();
    await write(library, id, (draft) => type(draft, 'Hannibal again'));
    let left = writes;
    disk.killer = () => (left-- === 0 ? 0.4 + 0.5 * (writes % 2) : undefined);
    const deleting = deleteItem(library, id).then(() => cache.prune());
    await Promise.allSettled([cache.save(noPause), deleting]);
    finished = left >= 0;
    if (finished) expect(keepsWord(disk)).toBe(false);

    disk.killer = () => undefined;
    disk.kill();
    const next = await launch(disk);
    if (titlesIn(next.library).includes('Rome')) expect(await next.find('again')).toEqual(['Rome']);
    else expect([keepsWord(disk), await next.find('hannibal')]).toEqual([false, []]);
  }
});
