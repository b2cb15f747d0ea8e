import { nameLength, TITLE_LIMIT } from '@/notebook/names';
import { duplicateItem } from '@/storage/library/duplicate';
import { createItem, deleteItem } from '@/storage/library/organize';
import { MemoryDisk } from '../support/memoryDisk';
import {
  draftOf,
  draw,
  listed,
  newDocument,
  pagesOf,
  titlesIn,
  type,
  write,
} from '../support/writer';

const duplicate = async (library, id) => duplicateItem(library, await library.read(id));

async function libraryWith(title: string) {
  const disk = new MemoryDisk();
  const library = await disk.launch();
  const folderId = await createItem(library, { kind: 'folder', name: 'History' });
  const id = await newDocument(library, title, folderId);
  await write(library, id, (draft) => [
    type(draft, 'Seven hills'),
    draw(draft, 50),
    draw(draft, 900),
  ]);
  return { disk, library, folderId, id };
}

test('a duplicate has the same pages and folder, and then goes its own way', async () => {
  const { disk, library, folderId, id } = await libraryWith('Rome');
  const pages = pagesOf(await draftOf(library, id));
  const copy = await duplicate(library, id);
  await write(library, id, (draft) => type(draft, 'Rewritten'));

  const relaunched = await disk.launch();
  expect(pagesOf(await draftOf(relaunched, copy.id))).toEqual(pages);
  expect(listed(relaunched).documents).toContainEqual(
    expect.objectContaining({ title: 'Rome (copy)', folderId, paper: 'ruled' }),
  );
});

test('copies are numbered, and the longest title keeps its number', async () => {
  const { library, id } = await libraryWith('x'.repeat(TITLE_LIMIT));
  const first = await duplicate(library, id);
  const copies = [first, await duplicate(library, id), await duplicate(library, first.id)];
  expect(copies.map(({ title }) => [title.replace(/^x+/, ''), nameLength(title)])).toEqual(
    [' (copy)', ' (copy 2)', ' (copy 3)'].map((suffix) => [suffix, TITLE_LIMIT]),
  );
});

test('a full disk or a deleted document gives no copy', async () => {
  const { disk, library, id } = await libraryWith('Rome');
  disk.capacity = disk.used + 100;
  await expect(duplicate(library, id)).rejects.toThrow('ENOSPC');
  expect([titlesIn(library), titlesIn(await disk.launch())]).toEqual([['Rome'], ['Rome']]);
  disk.capacity = Infinity;
  await deleteItem(library, id);
  await expect(duplicate(library, id)).rejects.toThrow('missing');
});
