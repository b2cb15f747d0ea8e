import type { DocumentInfo, Folder } from './document/details';
import { firstFreeName, nameKey } from './names';
import { searchable, wordsOf } from './search';

export const SORT_ORDERS = ['modified', 'title'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

/** A folder's id, `null` for Unfiled, or `undefined` for all documents. */
export type FolderScope = string | null | undefined;

/** The device's alphabet, with "Draft 2" before "Draft 10". */
const collator = new Intl.Collator(undefined, { numeric: true });

const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);

const newestFirst = (a: DocumentInfo, b: DocumentInfo) =>
  b.writtenAt - a.writtenAt || b.updatedAt - a.updatedAt || byId(a, b);

const byTitle = (a: DocumentInfo, b: DocumentInfo) =>
  collator.compare(a.title, b.title) || newestFirst(a, b);

export function sortDocuments(documents: readonly DocumentInfo[], order: SortOrder) {
  return [...documents].sort(order === 'title' ? byTitle : newestFirst);
}

export function sortFolders(folders: readonly Folder[]) {
  return [...folders].sort((a, b) => collator.compare(a.name, b.name) || a.createdAt - b.createdAt);
}

/**
 * A restore or sync can bring a second "English". The oldest keeps the name, and the next is shown
 * as "English (2)", as is a folder with a `reserved` name. Nothing stored is changed.
 */
export function withDistinctNames(folders: readonly Folder[], reserved: readonly string[]) {
  const given = new Set(reserved.map(nameKey));
  const taken = new Set([...given, ...folders.map(({ name }) => nameKey(name))]);
  return [...folders]
    .sort((a, b) => a.createdAt - b.createdAt || byId(a, b))
    .map((folder): Folder => {
      const name = given.has(nameKey(folder.name))
        ? firstFreeName(taken, (count) => `${folder.name} (${count + 1})`)
        : folder.name;
      for (const keys of [given, taken]) keys.add(nameKey(name));
      return { ...folder, name };
    });
}

/** Another device's clock may be this far ahead without being wrong. */
const CLOCK_DRIFT_MS = 10 * 60_000;

/** The date that stands in for each date that has yet to come. */
export type DateCorrections = Record<string, number>;

/** A date in the future counts as the start of the day on which it was first seen, and so ages. */
export function correctionsFor(
  documents: readonly DocumentInfo[],
  known: DateCorrections,
  now: number,
): DateCorrections {
  const today = new Date(now).setHours(0, 0, 0, 0);
  return Object.fromEntries(
    documents
      .filter(({ writtenAt }) => writtenAt > now + CLOCK_DRIFT_MS)
      .map(({ writtenAt }) => [writtenAt, Math.min(known[writtenAt] ?? today, today)]),
  );
}

export const withCorrectedDates = (
  documents: readonly DocumentInfo[],
  corrections: DateCorrections,
) =>
  documents.map((document) => {
    const writtenAt = corrections[document.writtenAt];
    return writtenAt === undefined ? document : { ...document, writtenAt };
  });

/**
 * Those in `scope` whose title and text hold every word of `query`, whatever the case and accents.
 * Those whose title alone does come first.
 */
export function filterDocuments(
  documents: readonly DocumentInfo[],
  scope: FolderScope,
  query: string,
  texts?: ReadonlyMap<string, { searchable: string }>,
) {
  const inScope = documents.filter(({ folderId }) => scope === undefined || folderId === scope);
  const words = wordsOf(query);
  if (words.length === 0) return inScope;
  const inTitle: DocumentInfo[] = [];
  const inText: DocumentInfo[] = [];
  for (const document of inScope) {
    const title = searchable(document.title);
    const text = texts?.get(document.id)?.searchable ?? '';
    const rest = words.filter((word) => !title.includes(word));
    if (rest.every((word) => text.includes(word))) (rest.length ? inText : inTitle).push(document);
  }
  return [...inTitle, ...inText];
}
