import * as z from '@/schema/zod';
import { newItem, type Item } from '../format/item';
import { damageSchema, itemDetailsSchema, syncMarkSchema, trashSchema } from '../format/metadata';

/** What looking at one entry counts for as a step. */
export const ENTRY_WORK = 15;

const fileSchema = z.object({ path: z.string(), size: z.number() });

export const entrySchema = z.object({
  id: z.string(),
  details: itemDetailsSchema,
  updatedAt: z.number(),
  writtenAt: z.number(),
  sheetCount: z.number(),
  sync: syncMarkSchema,
  damage: damageSchema,
  trash: z.catch(z.nullable(trashSchema), null),
  /** The entry is true for as long as this is the item's newest journal, at this size. */
  savedAs: z.nullable(fileSchema),
  /** What `savedAs` was, while less than that is on disk. */
  cutFrom: z.optional(fileSchema),
});

/** What the library knows of an item without reading it. */
export type Entry = z.infer<typeof entrySchema>;

/** Read so that a library lists at once after an upgrade, before any item is migrated. */
export const format1EntrySchema = z.pipe(
  z.extend(z.omit(entrySchema, { details: true, writtenAt: true }), { subject: itemDetailsSchema }),
  z.transform(({ subject, ...entry }): Entry => ({
    ...entry,
    details: subject,
    writtenAt: entry.updatedAt,
  })),
);

type StoredItem = Pick<Entry, 'id' | 'savedAs' | 'cutFrom'> & { item: Item | null };

export function entryOf({ id, item, savedAs, cutFrom }: StoredItem): Entry | null {
  if (!item) return null;
  const { details, updatedAt, writtenAt, sync, damage, trash, draft } = item;
  const { sheetCount } = draft;
  return { id, details, updatedAt, writtenAt, sheetCount, sync, damage, trash, savedAs, cutFrom };
}

/** What an item is taken for when nothing readable says what it is. */
export function unknownEntry(id: string, now: number, title = 'Recovered document'): Entry {
  const page = { paper: 'plain', pageColor: 'black' } as const;
  const item = newItem({ kind: 'document', title, folderId: null, ...page, createdAt: now }, now);
  return entryOf({ id, item, savedAs: null })!;
}
