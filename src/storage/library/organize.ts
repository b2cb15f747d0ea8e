import { randomUUID } from 'expo-crypto';
import type { DocumentDetails } from '@/notebook/document/details';
import { StorageError } from '../errors';
import { isGone, isLive, newItem, type Item } from '../format/item';
import { withCleanName } from '../format/metadata';
import type { Journal } from '../journal/journal';
import type { Library } from './library';
import { saveIndex } from './libraryIndex';

type NewDetails = ({ kind: 'document' } & DocumentDetails) | { kind: 'folder'; name: string };

export async function createItem(library: Library, details: NewDetails): Promise<string> {
  const id = randomUUID();
  const createdAt = library.dateAfter(null);
  const item = newItem(withCleanName({ ...details, createdAt }), createdAt);
  await library.use(id, (journal) => journal.restart(item));
  return id;
}

export function changeItem(
  library: Library,
  id: string,
  change: Partial<DocumentDetails> | { name: string },
): Promise<void> {
  return library.use(id, (journal) => {
    const { item } = journal;
    if (!item || !isLive(item)) throw new StorageError('missing');
    const given = Object.entries(change).filter(([, value]) => value !== undefined);
    const details = withCleanName({ ...item.details, ...Object.fromEntries(given) });
    if (JSON.stringify(details) !== JSON.stringify(item.details)) journal.changeDetails(details);
  });
}

/**
 * Deletes for good each item of which `isDoomed` holds once it is locked. That leaves a tombstone:
 * an id, a date and the mark that sync needs. One that fails rejects only after the rest are done.
 */
export async function deleteItems(
  library: Library,
  ids: readonly string[],
  isDoomed: (item: Item) => boolean,
): Promise<void> {
  const leaveTombstone = async (journal: Journal) => {
    const { item } = journal;
    if (!item || isGone(item) || !isDoomed(item)) return;
    // To sync, what is in Recently deleted has been deleted already.
    const date = isLive(item) ? library.dateAfter(item) : item.updatedAt;
    await journal.restart({ ...newItem({ kind: 'deleted' }, date), sync: item.sync });
  };
  const errors: unknown[] = [];
  for (const id of ids) {
    await library
      .use(id, leaveTombstone, { evenIfUnreadable: true })
      .catch((error: unknown) => errors.push(error));
  }
  if (errors.length < ids.length) await saveIndex(library);
  if (errors.length > 0) throw errors[0];
}

/**
 * A folder's documents are not touched: one whose folder is gone is unfiled, so there is no halfway
 * state for a kill to leave.
 */
export const deleteItem = (library: Library, id: string) => deleteItems(library, [id], () => true);
