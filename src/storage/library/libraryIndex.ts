import * as z from '@/schema/zod';
import { isGone } from '../format/item';
import { cacheFile } from './cacheFile';
import { entrySchema, format1EntrySchema, unknownEntry, type Entry } from './entry';
import type { FileEntry } from '@/platform/files/filesContract';
import type { Library } from './library';
import { generationOf, groupByItem, INDEX_PATH, leftovers, newestJournal } from '../journal/paths';

const indexOf = ({ files }: Library) =>
  cacheFile(files, INDEX_PATH, z.array(z.union([entrySchema, format1EntrySchema])));

function describes(entry: Entry | undefined, found: FileEntry[]): boolean {
  const newest = newestJournal(found);
  return !!newest && entry?.savedAs?.path === newest.path && entry.savedAs.size === newest.size;
}

/**
 * Brings the library's entries in line with the files. The index only saves reading: an item whose
 * journal is not the one that its entry describes is read afresh.
 */
export async function scan(library: Library): Promise<void> {
  const [index, everyFile] = await Promise.all([indexOf(library).read(), library.files.list()]);
  const indexed = new Map(index?.map((entry) => [entry.id, entry]));
  const items = groupByItem(everyFile);
  const stale = [...library.entries.keys()].filter((id) => !items.has(id));
  for (const [id, found] of items) {
    if (describes(library.entries.get(id), found)) continue;
    // Even an outdated entry can give a damaged item its title.
    if (indexed.has(id) && !library.entries.has(id)) library.adopt(indexed.get(id)!);
    if (!describes(library.entries.get(id), found)) stale.push(id);
  }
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
  return entries.length > 0 ? indexOf(library).write(entries) : library.files.remove(INDEX_PATH);
}

/** Finishes what a kill or a compaction left: older generations, parts, and half-done deletions. */
export async function sweep(library: Library): Promise<void> {
  for (const [id, found] of groupByItem(await library.files.list())) {
    const newest = newestJournal(found);
    const entry = library.entries.get(id);
    const needed = [newest ? generationOf(newest) : 0, ...(entry?.damage.kept ?? [])];
    if (leftovers(id, found, needed, isGone(entry)).length === 0) continue;
    await library.use(id, (journal) => journal.tidy()).catch(() => {});
  }
}
