import { itemsIn, type Progress } from './backupFile';
import type { Contents } from './contents';
import { isLive, keepCopy, sameWriting, settleIn } from './copies';
import type { Library } from './library';
import { inLots } from './lots';
import type { IncomingFile } from './pickFileContract';
import { checkInk } from './unpack';

/** How many documents came back, how many differed and were kept as copies, and how many folders. */
export interface Restored {
  documents: number;
  copies: number;
  folders: number;
}

/** Reads a whole backup and changes nothing. Rejects with a `Refusal` that names what is wrong. */
export async function checkBackup(file: IncomingFile, { report, pause }: Progress): Promise<void> {
  for await (const { contents } of itemsIn(file, report)) {
    await checkInk(contents, pause);
    await pause();
  }
}

async function restoreItem(
  library: Library,
  id: string,
  contents: Contents,
): Promise<keyof Restored | null> {
  const isDocument = contents.subject.kind === 'document';
  // An unlisted id needs no reading, since `settleIn` looks at the disk itself.
  const here = library.entries.has(id)
    ? await library.read(id).catch(() => 'unreadable' as const)
    : null;
  if (here !== 'unreadable') {
    if (!here || !isLive(here)) {
      if (await settleIn(library, id, contents)) return isDocument ? 'documents' : 'folders';
      // Another window has just put it there.
      return restoreItem(library, id, contents);
    }
    if (sameWriting(here, contents)) return null;
  }
  return isDocument && (await keepCopy(library, id, contents, 'restored copy')) ? 'copies' : null;
}

/**
 * Adds what a checked backup has and the library lacks, and never changes what is there. Each item
 * arrives whole or not at all, so after a stop, restoring again adds the rest.
 */
export async function restore(library: Library, file: IncomingFile, { report, pause }: Progress) {
  const restored: Restored = { documents: 0, copies: 0, folders: 0 };
  for await (const lot of inLots(itemsIn(file, report), ({ contents }) => contents.sheetCount)) {
    const restoring = lot
      .filter(({ contents }) => isLive(contents))
      .map(({ id, contents }) => restoreItem(library, id, contents));
    // After a failure, none may still be writing when it is reported.
    await Promise.allSettled(restoring);
    for (const outcome of await Promise.all(restoring)) if (outcome) restored[outcome]++;
    await pause();
  }
  return restored;
}
