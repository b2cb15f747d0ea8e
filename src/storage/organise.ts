import { randomUUID } from 'expo-crypto';
import type { DocumentDetails } from '@/notebook/document';
import { cleanFolderName, cleanTitle } from '@/notebook/names';
import { Contents } from './contents';
import type { Library } from './library';
import { saveIndex } from './libraryIndex';
import { Refusal } from './refusal';
import type { Subject } from './schema';

export function withCleanName(subject: Subject): Subject {
  if (subject.kind === 'document') return { ...subject, title: cleanTitle(subject.title) };
  if (subject.kind === 'deleted') return subject;
  return { ...subject, name: cleanFolderName(subject.name) || cleanTitle('') };
}

type Details = ({ kind: 'document' } & DocumentDetails) | { kind: 'folder'; name: string };

export async function createItem(library: Library, details: Details): Promise<string> {
  const id = randomUUID();
  const createdAt = library.dateAfter(null);
  const contents = new Contents(withCleanName({ ...details, createdAt }), createdAt);
  await library.use(id, (journal) => journal.restart(contents));
  return id;
}

export function changeItem(
  library: Library,
  id: string,
  details: Partial<DocumentDetails> | { name: string },
): Promise<void> {
  return library.use(id, (journal) => {
    const { contents } = journal;
    if (!contents || contents.subject.kind === 'deleted') throw new Refusal('missing');
    const given = Object.entries(details).filter(([, value]) => value !== undefined);
    const subject = withCleanName({ ...contents.subject, ...Object.fromEntries(given) });
    if (JSON.stringify(subject) === JSON.stringify(contents.subject)) return;
    journal.record({ ...contents.changeOf({ subject }), updatedAt: library.dateAfter(contents) });
  });
}

/**
 * Leaves an id, a date and the mark that sync needs. A folder's documents are not touched: one whose
 * folder is gone is unfiled, so there is no halfway state for a kill to leave.
 */
export async function deleteItem(library: Library, id: string): Promise<void> {
  await library.use(id, async (journal) => {
    const { contents } = journal;
    if (!contents || contents.subject.kind === 'deleted') return;
    const trace = new Contents({ kind: 'deleted' }, library.dateAfter(contents));
    await journal.restart(trace.copy({ sync: contents.sync }));
  });
  await saveIndex(library);
}
