import type { DocumentInfo, Folder } from '@/notebook/document/details';
import type { Entry } from './entry';
import { syncStateOf } from './syncState';

/** The library as the writer sees it, oldest first. A document whose folder is gone is unfiled. */
export function listingOf(entries: ReadonlyMap<string, Entry>, syncEnabled: boolean) {
  const documents: DocumentInfo[] = [];
  const folders: Folder[] = [];
  for (const entry of entries.values()) {
    const { id, details, updatedAt, writtenAt, sheetCount } = entry;
    if (details.kind === 'folder') {
      folders.push({ id, name: details.name, createdAt: details.createdAt, updatedAt });
    } else if (details.kind === 'document') {
      const { title, paper, pageColor, createdAt } = details;
      const isFiled = entries.get(details.folderId ?? '')?.details.kind === 'folder';
      const folderId = isFiled ? details.folderId : null;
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
        writtenAt,
        syncState,
      });
    }
  }
  const byAge = (a: Folder | DocumentInfo, b: Folder | DocumentInfo) =>
    a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1);
  return { documents: documents.sort(byAge), folders: folders.sort(byAge) };
}
