import * as z from '@/schema/zod';
import { mapping } from '@/work/steps';
import { isGone } from '../format/item';
import { jsonList } from '../format/json';
import { cacheFile } from './cacheFile';
import { ENTRY_WORK, entrySchema, format1EntrySchema, unknownEntry, type Entry } from './entry';
import type { FileEntry } from '@/platform/files/filesContract';
import type { Library } from './library';
import { generationOf, INDEX_PATH, leftovers, newestJournal } from '../journal/paths';

const indexOf = (library: Library) =>
  cacheFile(library, INDEX_PATH, jsonList(z.union([entrySchema, format1EntrySchema])));

function describes(entry: Entry | undefined, found: FileEntry[]): boolean {
  const newest = newestJournal(found);
  return !!newest && entry?.savedAs?.path === newest.path && entry.savedAs.size === newest.size;
}

/**
 * Brings the library's entries in line with the files. The index only saves reading: an item whose
 * journal is not the one that its entry describes is read afresh.
 */
export async function scan(library: Library): Promise<void> {
  // One of these that leaves while the scan pauses was erased, and must not be adopted again.
  const known = new Set(library.entries.keys());
  const [index, items] = await Promise.all([indexOf(library).read(), library.filesByItem()]);
  const indexed = new Map(index?.map((entry) => [entry.id, entry]));
  const stale = [...library.entries.keys()].filter((id) => !items.has(id));
  const compare = ([id, found]: [string, FileEntry[]]) => {
    // Even an outdated entry can give a damaged item its title.
    if (indexed.has(id) && !known.has(id) && !library.entries.has(id))
      library.adopt(indexed.get(id)!);
    if (!describes(library.entries.get(id), found)) stale.push(id);
  };
  await library.inSlices(mapping(items, compare, ENTRY_WORK));
  for (const id of stale) {
    // An item that cannot be read stays listed, and opening it tells why.
    await library.read(id).catch(() => {
      if (!library.entries.has(id))
        library.adopt(unknownEntry(id, library.dateAfter(null), 'Unreadable document'));
    });
  }
  // A kill can leave the title of what was deleted for good.
  if (index?.some((entry) => !isGone(entry) && isGone(library.entries.get(entry.id))))
    await saveIndex(library);
}

export function saveIndex(library: Library): Promise<void> {
  const entries = [...library.entries.values()];
  if (entries.length === 0) return library.files.remove(INDEX_PATH);
  // Whatever deletes an item meanwhile sees to the index itself.
  const isStillThere = (entry: Entry) => !isGone(library.entries.get(entry.id)) || isGone(entry);
  return indexOf(library).write(entries, () => entries.every(isStillThere));
}

/** Finishes what a kill or a compaction left: older generations, parts, and half-done deletions. */
export async function sweep(library: Library): Promise<void> {
  const pause = library.newPause();
  for (const [id, found] of await library.filesByItem()) {
    await pause();
    const newest = newestJournal(found);
    const entry = library.entries.get(id);
    const needed = [newest ? generationOf(newest) : 0, ...(entry?.damage.kept ?? [])];
    if (leftovers(id, found, needed, isGone(entry)).length === 0) continue;
    await library.use(id, (journal) => journal.tidy()).catch(() => {});
  }
}
