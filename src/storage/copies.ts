import { str as crc32 } from 'crc-32';
import { shortenTo, TITLE_LIMIT } from '@/notebook/names';
import { sameBytes } from './bytes';
import type { Contents } from './contents';
import type { Library } from './library';
import { NEVER_SYNCED, NO_DAMAGE } from './schema';

export const isLive = (contents: Contents | null) =>
  contents !== null && contents.subject.kind !== 'deleted';

const titleOf = ({ subject }: Contents) => (subject.kind === 'document' ? subject.title : '');

function pageAndText({ subject, blocks }: Contents): string {
  const page = subject.kind === 'document' && [subject.paper, subject.pageColor];
  const text = [...blocks.values()]
    .map(({ id, x, y, width, fontSize, text }) => JSON.stringify([id, x, y, width, fontSize, text]))
    .sort();
  return JSON.stringify([page, text]);
}

function samePages(a: Contents, b: Contents): boolean {
  const sheets = [...new Set([...a.inkedSheets(), ...b.inkedSheets()])];
  return (
    pageAndText(a) === pageAndText(b) &&
    sheets.every((sheet) => sameBytes(a.packSheet(sheet), b.packSheet(sheet)))
  );
}

/** Where an item is filed, when it was changed and what a folder is called make no second copy. */
export const sameWriting = (a: Contents, b: Contents) =>
  titleOf(a) === titleOf(b) && samePages(a, b);

/** Stores an item under an id that is free or deleted. False if something is there after all. */
export function settleIn(library: Library, id: string, contents: Contents): Promise<boolean> {
  return library.use(id, async (journal) => {
    if (isLive(journal.contents)) return false;
    // To sync, this is a new edit of what was deleted, even if that version was once uploaded.
    const sync = { ...(journal.contents?.sync ?? NEVER_SYNCED), agreedAt: null, token: null };
    await journal.replace(contents.copy({ sync }));
    return true;
  });
}

/** The same for the same version on every device and every try, so that a copy is made only once. */
function copyIdOf(id: string, { updatedAt }: Contents): string {
  return id.slice(0, -8) + (crc32(`${id} ${updatedAt}`) >>> 0).toString(16).padStart(8, '0');
}

/** Keeps a version of document `id` beside it, as "Title (label)". False if it was kept before. */
export async function keepCopy(
  library: Library,
  id: string,
  version: Contents,
  label: 'conflict copy' | 'restored copy',
): Promise<boolean> {
  const suffix = ` (${label})`;
  const title = shortenTo(TITLE_LIMIT - suffix.length, titleOf(version)) + suffix;
  const { subject } = version;
  const copy = version.copy({
    subject: { ...subject, ...(subject.kind === 'document' && { title }) },
    damage: NO_DAMAGE,
  });
  // An earlier copy may have been written in since. It is then a document like any other.
  for (let copyId = copyIdOf(id, version); ; copyId = copyIdOf(copyId, version)) {
    const there = await library.read(copyId);
    if (there && isLive(there) && samePages(there, copy)) return false;
    if (!isLive(there) && (await settleIn(library, copyId, copy))) return true;
  }
}
