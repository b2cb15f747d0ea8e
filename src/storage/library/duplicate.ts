import { randomUUID } from 'expo-crypto';
import { cleanTitle, titleForCopy } from '@/notebook/names';
import { StorageError } from '../errors';
import { newItem, type Item } from '../format/item';
import type { Library } from './library';

/**
 * Makes a new document, dated now, with the writing, page and folder of `source`. It is called
 * "Title (copy)" unless a title is given. If it cannot be written whole, nothing is added.
 */
export async function duplicateItem(library: Library, source: Item | null, chosenTitle?: string) {
  if (source?.details.kind !== 'document') throw new StorageError('missing');
  const taken = [...library.entries.values()].flatMap(({ details }) =>
    details.kind === 'document' ? details.title : [],
  );
  const title = cleanTitle(chosenTitle ?? titleForCopy(source.details.title, taken));
  const id = randomUUID();
  const createdAt = library.dateAfter(null);
  const blank = newItem({ ...source.details, title, createdAt }, createdAt);
  const copy = { ...blank, view: source.view, draft: source.draft.snapshot() };
  await library.use(id, (journal) => journal.replace(copy));
  return { id, title };
}
