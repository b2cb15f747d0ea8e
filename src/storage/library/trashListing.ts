import * as z from '@/schema/zod';
import type { DocumentDetails } from '@/notebook/document/details';
import { mapping } from '@/work/steps';
import { jsonList } from '../format/json';
import { TRASH_AGES_PATH } from '../journal/paths';
import { cacheFile } from './cacheFile';
import { ENTRY_WORK } from './entry';
import type { Library } from './library';
import { deleteItems } from './organize';
import { DAY, timePassed } from './timePassed';

export const KEPT_DAYS = 30;

export interface DeletedDocument extends DocumentDetails {
  id: string;
  updatedAt: number;
  daysLeft: number;
}

/** How long each deletion had been kept when the clock was last read. */
const agesJson = jsonList(
  z.object({ id: z.string(), deletedAt: z.number(), age: z.number(), readAt: z.number() }),
);
const agesFileOf = (library: Library) => cacheFile(library, TRASH_AGES_PATH, agesJson);

export const deletedIdsIn = ({ entries }: Library) =>
  [...entries.values()].filter(({ trash }) => trash).map(({ id }) => id);

async function agedTrash(library: Library, ids: readonly string[]) {
  const stored = new Map((await agesFileOf(library).read())?.map((one) => [one.id, one]));
  const readAt = library.clock();
  const aged = (id: string) => {
    const entry = library.entries.get(id);
    if (!entry?.trash) return [];
    const { updatedAt, trash } = entry;
    const known = stored.get(id);
    const last = known?.deletedAt === trash.deletedAt ? known : { age: 0, readAt: trash.deletedAt };
    return { id, updatedAt, ...trash, age: last.age + timePassed(last.readAt, readAt), readAt };
  };
  return (await library.inSlices(mapping(ids, aged, ENTRY_WORK))).flat();
}

/** Recently deleted, with the latest deletion first. */
export async function listTrash(
  library: Library,
  ids: readonly string[] = deletedIdsIn(library),
): Promise<DeletedDocument[]> {
  return (await agedTrash(library, ids))
    .sort((a, b) => a.age - b.age || b.deletedAt - a.deletedAt)
    .map(({ id, updatedAt, details, age }) => ({
      ...details,
      id,
      updatedAt,
      daysLeft: Math.max(1, KEPT_DAYS - Math.floor(age / DAY)),
    }));
}

/** What deleting these items for good would free. */
export async function bytesIn({ files }: Library, ids: readonly string[]): Promise<number> {
  const found = await Promise.all(ids.map((id) => files.list(id)));
  return found.flat().reduce((sum, { size }) => sum + size, 0);
}

/** Counts the time since the last call, and deletes for good what has had its 30 days. */
export async function expireTrash(library: Library): Promise<void> {
  const aged = await agedTrash(library, deletedIdsIn(library));
  if (aged.length === 0) return library.files.remove(TRASH_AGES_PATH);
  await agesFileOf(library).write(
    aged.map(({ id, deletedAt, age, readAt }) => ({ id, deletedAt, age, readAt })),
  );
  const expired = aged.filter(({ age }) => age >= KEPT_DAYS * DAY);
  if (expired.length === 0) return;
  // Another window may have restored one, and even deleted it again.
  await deleteItems(
    library,
    expired.map(({ id }) => id),
    ({ trash }) => expired.some(({ deletedAt }) => deletedAt === trash?.deletedAt),
  );
}
