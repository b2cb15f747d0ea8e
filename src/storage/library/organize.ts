import { randomUUID } from 'expo-crypto';
import type { DocumentDetails } from '@/notebook/document/details';
import { StorageError } from '../errors';
import { isLive, newItem } from '../format/item';
import { withCleanName } from '../format/metadata';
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
 * Leaves a tombstone: an id, a date and the mark that sync needs. A folder's documents are not
 * touched: one whose folder is gone is unfiled, so there is no halfway state for a kill to leave.
 */
export async function deleteItem(library: Library, id: string): Promise<void> {
  await library.use(id, async (journal) => {
    const { item } = journal;
    if (!item || !isLive(item)) return;
    const tombstone = newItem({ kind: 'deleted' }, library.dateAfter(item));
    await journal.restart({ ...tombstone, sync: item.sync });
  });
  await saveIndex(library);
}
