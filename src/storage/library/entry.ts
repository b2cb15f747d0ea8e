import * as z from 'zod/mini';
import { newItem, type Item } from '../format/item';
import { damageSchema, itemDetailsSchema, syncMarkSchema } from '../format/metadata';

export const entrySchema = z.object({
  id: z.string(),
  details: itemDetailsSchema,
  updatedAt: z.number(),
  writtenAt: z.number(),
  sheetCount: z.number(),
  sync: syncMarkSchema,
  damage: damageSchema,
  /** The entry is true for as long as this is the item's newest journal, at this size. */
  savedAs: z.nullable(z.object({ path: z.string(), size: z.number() })),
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

type StoredItem = Pick<Entry, 'id' | 'savedAs'> & { item: Item | null };

export function entryOf({ id, item, savedAs }: StoredItem): Entry | null {
  if (!item) return null;
  const { details, updatedAt, writtenAt, sync, damage, draft } = item;
  return { id, details, updatedAt, writtenAt, sheetCount: draft.sheetCount, sync, damage, savedAs };
}

/** What an item is taken for when nothing readable says what it is. */
export function unknownEntry(id: string, now: number, title = 'Recovered document'): Entry {
  const page = { paper: 'plain', pageColor: 'black' } as const;
  const item = newItem({ kind: 'document', title, folderId: null, ...page, createdAt: now }, now);
  return entryOf({ id, item, savedAs: null })!;
}
