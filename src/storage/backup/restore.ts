import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import { isLive, type Item } from '../format/item';
import { addIfAbsent, keepCopy } from '../library/copies';
import type { Library } from '../library/library';
import { comparingWriting } from '../library/sameWriting';
import { BACKUP_LIMITS, type Progress } from './backupFormat';
import { inBatches } from './batches';
import { itemsIn, type FoundItem, type Survey } from './readBackup';

/** How many documents came back, how many differed and were kept as copies, and how many folders. */
export interface Restored {
  documents: number;
  copies: number;
  folders: number;
}

/**
 * What became of a document that a backup does not hold whole: its remains were added, nothing of
 * it could be read, or the library already has that version.
 */
export type Harm = 'partial' | 'missing' | 'wholeHere';

/** Filled in as a restore goes, so that one that stops can still be described. */
export interface Findings extends Survey {
  /** How many of the file's documents have been dealt with. */
  handled: number;
  harmed: { title: string; harm: Harm }[];
}

export const noFindings = (): Findings => ({ handled: 0, harmed: [] });

/** An unlisted id needs no reading, since `addIfAbsent` looks at the disk itself. */
const readIfListed = async (library: Library, id: string) =>
  library.entries.has(id) ? library.read(id).catch(() => 'unreadable' as const) : null;

async function restoreWhole(
  library: Library,
  id: string,
  item: Item,
): Promise<keyof Restored | null> {
  const isDocument = item.details.kind === 'document';
  const here = await readIfListed(library, id);
  if (here !== 'unreadable') {
    if (!here || !isLive(here)) {
      if (await addIfAbsent(library, id, item)) return isDocument ? 'documents' : 'folders';
      // Another window has just put it there.
      return restoreWhole(library, id, item);
    }
    if (await library.inSlices(comparingWriting(here, item))) return null;
  }
  return isDocument && (await keepCopy(library, id, item, 'restored copy')) ? 'copies' : null;
}

/** Remains become a copy, which leaves the document's own place free for a good backup or sync. */
async function restoreRemains(library: Library, { id, item }: FoundItem): Promise<Harm> {
  if (!item) return 'missing';
  const here = await readIfListed(library, id);
  if (here && here !== 'unreadable' && isLive(here)) {
    if (here.writtenAt === item.writtenAt && here.damage.kept.length === 0) return 'wholeHere';
  }
  await keepCopy(library, id, item, 'damaged copy');
  return 'partial';
}

/**
 * Adds what can be read of a backup and the library lacks, and never changes what is there. No item
 * is ever half written, so after a stop, restoring again adds the rest.
 */
export async function restore(
  library: Library,
  file: IncomingFile,
  progress: Progress,
  findings = noFindings(),
): Promise<Restored> {
  const restored: Restored = { documents: 0, copies: 0, folders: 0 };
  const restoreItem = async (found: FoundItem): Promise<Findings['harmed']> => {
    const { id, details, item, isWhole } = found;
    if (details.kind === 'deleted') return [];
    const added = item && isWhole && (await restoreWhole(library, id, item));
    if (added) restored[added]++;
    if (details.kind !== 'document') return [];
    const harm = isWhole ? null : await restoreRemains(library, found);
    findings.handled++;
    return harm ? [{ title: details.title, harm }] : [];
  };

  const items = itemsIn(file, progress, BACKUP_LIMITS, findings);
  for await (const batch of inBatches(items, ({ item }) => item?.draft.sheetCount ?? 0)) {
    const restoring = batch.map(restoreItem);
    // After a failure, none may still be writing when it is reported.
    await Promise.allSettled(restoring);
    findings.harmed.push(...(await Promise.all(restoring)).flat());
    await progress.pause();
  }
  return restored;
}
