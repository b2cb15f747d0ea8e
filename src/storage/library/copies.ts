import { str as crc32 } from 'crc-32';
import { withSuffix } from '@/notebook/names';
import { copyOf, isGone, isLive, type Item } from '../format/item';
import { NEVER_SYNCED, NO_DAMAGE } from '../format/metadata';
import type { Journal } from '../journal/journal';
import { moveSegments } from '../versions/segments';
import type { Library } from './library';
import { comparingPages, comparingWriting, titleOf } from './sameWriting';

/** Gives a document in Recently deleted another id, along with its earlier versions. */
async function setAside(library: Library, id: string, deleted: Item): Promise<void> {
  const trash = deleted.trash && { ...deleted.trash, unreadGeneration: undefined };
  const takeIn = async (journal: Journal) => {
    const there = journal.item;
    if (isGone(there)) {
      const sync = there?.sync ?? NEVER_SYNCED;
      await journal.replace(copyOf(deleted, { sync, trash, damage: NO_DAMAGE }));
    } else if (!there?.trash || !(await library.inSlices(comparingWriting(there, deleted)))) {
      return false;
    }
    await moveSegments(library.files, id, journal.id, library.newPause());
    return true;
  };
  let newId = copyIdOf(id, deleted);
  while (!(await library.use(newId, takeIn))) newId = copyIdOf(newId, deleted);
}

/** Stores an item from a backup or the cloud. Other writing that was deleted stays recoverable. */
export async function replaceItem(library: Library, journal: Journal, item: Item): Promise<void> {
  const old = journal.item;
  if (old?.trash && !(await library.inSlices(comparingWriting(old, item))))
    await setAside(library, journal.id, old);
  await journal.replace(copyOf(item, { trash: null, versionsDue: [] }));
}

/** Stores an item under an id that is free or deleted. False if something is there after all. */
export function addIfAbsent(library: Library, id: string, item: Item): Promise<boolean> {
  return library.use(id, async (journal) => {
    if (isLive(journal.item)) return false;
    // To sync, this is a new edit of what was deleted, even if that version was once uploaded.
    const sync = { ...(journal.item?.sync ?? NEVER_SYNCED), agreedAt: null, token: null };
    await replaceItem(library, journal, copyOf(item, { sync }));
    return true;
  });
}

/** The same for the same version on every device and every try, so that a copy is made only once. */
function copyIdOf(id: string, { updatedAt }: Item): string {
  return id.slice(0, -8) + (crc32(`${id} ${updatedAt}`) >>> 0).toString(16).padStart(8, '0');
}

/** Keeps a version of document `id` beside it, as "Title (label)". False if it was kept before. */
export async function keepCopy(
  library: Library,
  id: string,
  version: Item,
  label: 'conflict copy' | 'restored copy' | 'damaged copy',
): Promise<boolean> {
  const title = withSuffix(titleOf(version), label);
  const { details } = version;
  const copy = copyOf(version, {
    details: { ...details, ...(details.kind === 'document' && { title }) },
    damage: { ...NO_DAMAGE, untold: label === 'damaged copy' },
  });
  // An earlier copy may have been written in since. It is then a document like any other.
  for (let copyId = copyIdOf(id, version); ; copyId = copyIdOf(copyId, version)) {
    const there = await library.read(copyId);
    if (there && isLive(there) && (await library.inSlices(comparingPages(there, copy))))
      return false;
    if (!isLive(there) && (await addIfAbsent(library, copyId, copy))) return true;
  }
}
