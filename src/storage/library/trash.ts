import { StorageError } from '../errors';
import { isLive, type Item } from '../format/item';
import type { Journal } from '../journal/journal';
import { journalPath } from '../journal/paths';
import { recoverGeneration } from '../journal/recovery';
import type { Library } from './library';
import { deleteItems } from './organize';

/** What an item's tombstone needs for Recently deleted. Null for all but a document. */
export function trashOf(library: Library, { details, trash }: Item): Item['trash'] {
  return details.kind === 'document' ? { details, deletedAt: library.clock() } : trash;
}

/**
 * Moves a document to Recently deleted. It is one more edit of the same journal, so on a full disk
 * it waits in memory, along with any unsaved writing.
 */
export function trashDocument(library: Library, id: string): Promise<void> {
  const markDeleted = (journal: Journal) => {
    const { item } = journal;
    const trash = item && isLive(item) && trashOf(library, item);
    if (!trash) return;
    // A stand-in, which from now on is the item.
    if (library.unreadable.delete(id)) trash.unreadGeneration = Math.max(0, ...item.damage.kept);
    journal.changeDetails({ kind: 'deleted' }, { trash });
  };
  return library.use(id, markDeleted, { evenIfUnreadable: true });
}

/** Whatever kept a generation from being read may have passed. */
async function readAgain({ files, newPause }: Library, id: string, deleted: Item) {
  const generation = deleted.trash?.unreadGeneration;
  const bytes = generation && (await files.read(journalPath(id, generation)));
  if (!bytes) return null;
  return (await recoverGeneration(files, { id, generation, bytes }, deleted, newPause())).item;
}

/** Brings a document back from Recently deleted, to the folder that it was in. */
export function restoreDocument(library: Library, id: string): Promise<void> {
  return library.use(id, async (journal) => {
    const { item } = journal;
    if (isLive(item)) return;
    if (!item?.trash) throw new StorageError('missing');
    const { details } = item.trash;
    // A new token, so that a late answer to the deletion's upload is not taken for this edit's.
    const sync = { ...item.sync, agreedAt: null, token: null };
    const found = await readAgain(library, id, item).catch(() => null);
    if (!found) return journal.changeDetails(details, { trash: null, sync });
    const updatedAt = Math.max(library.dateAfter(item), library.dateAfter(found));
    await journal.replace({ ...found, details, trash: null, sync, updatedAt });
  });
}

/** Leaves alone a document that another window has restored meanwhile. */
export async function deleteForGood(library: Library, ids: readonly string[]): Promise<void> {
  await deleteItems(library, ids, ({ trash }) => trash !== null);
  // Other work may have been waiting for the room.
  await library.saveAll();
}
