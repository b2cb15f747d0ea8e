import type { DocumentInfo, Folder, SyncState } from '@/notebook/document';
import type { Entry } from './entry';

export function syncStateOf({ sync, updatedAt }: Entry, syncEnabled: boolean): SyncState {
  if (sync.conflict) return 'conflict';
  if (sync.agreedAt === updatedAt) return 'synced';
  return syncEnabled || sync.revision !== null ? 'pending' : 'local';
}

/** The library as the writer sees it, oldest first. A document whose folder is gone is unfiled. */
export function listingOf(entries: ReadonlyMap<string, Entry>, syncEnabled: boolean) {
  const documents: DocumentInfo[] = [];
  const folders: Folder[] = [];
  for (const entry of entries.values()) {
    const { id, subject, updatedAt, sheetCount } = entry;
    if (subject.kind === 'folder') {
      folders.push({ id, name: subject.name, createdAt: subject.createdAt, updatedAt });
    } else if (subject.kind === 'document') {
      const { title, paper, pageColor, createdAt } = subject;
      const isFiled = entries.get(subject.folderId ?? '')?.subject.kind === 'folder';
      const folderId = isFiled ? subject.folderId : null;
      const syncState = syncStateOf(entry, syncEnabled);
      documents.push({
        id,
        title,
        folderId,
        paper,
        pageColor,
        sheetCount,
        createdAt,
        updatedAt,
        syncState,
      });
    }
  }
  const byAge = (a: Folder | DocumentInfo, b: Folder | DocumentInfo) =>
    a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
  return { documents: documents.sort(byAge), folders: folders.sort(byAge) };
}
