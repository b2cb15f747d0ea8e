import type { DocumentInfo, Folder } from './document/details';

export const SORT_ORDERS = ['modified', 'title'] as const;
type SortOrder = (typeof SORT_ORDERS)[number];

/** A folder's id, `null` for Unfiled, or `undefined` for all documents. */
export type FolderScope = string | null | undefined;

/** The device's alphabet, with "Draft 2" before "Draft 10". */
const collator = new Intl.Collator(undefined, { numeric: true });

const newestFirst = (a: DocumentInfo, b: DocumentInfo) =>
  b.updatedAt - a.updatedAt || (a.id < b.id ? -1 : 1);

const byTitle = (a: DocumentInfo, b: DocumentInfo) =>
  collator.compare(a.title, b.title) || newestFirst(a, b);

export function sortDocuments(documents: readonly DocumentInfo[], order: SortOrder) {
  return [...documents].sort(order === 'title' ? byTitle : newestFirst);
}

export function sortFolders(folders: readonly Folder[]) {
  return [...folders].sort((a, b) => collator.compare(a.name, b.name) || a.createdAt - b.createdAt);
}

/** Struck letters have no accent to split off, and keyboards curl quotes unasked. */
const PLAIN_FORMS: Record<string, string> = {
  Ø: 'O',
  Ł: 'L',
  Đ: 'D',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};

// Upper case, because it also joins ß with ss and the two forms of sigma.
const searchable = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase()
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS[character] ?? character);

/** Those in `scope` whose title holds every word of `query`, whatever the case and accents. */
export function filterDocuments(
  documents: readonly DocumentInfo[],
  scope: FolderScope,
  query: string,
) {
  const inScope = documents.filter(({ folderId }) => scope === undefined || folderId === scope);
  const words = searchable(query).match(/\S+/g);
  if (!words) return inScope;
  return inScope.filter((document) => {
    const title = searchable(document.title);
    return words.every((word) => title.includes(word));
  });
}
