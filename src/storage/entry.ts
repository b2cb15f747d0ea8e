import * as z from 'zod/mini';
import type { Journal } from './journal';
import { damageSchema, NEVER_SYNCED, NO_DAMAGE, subjectSchema, syncMarkSchema } from './schema';

export const entrySchema = z.object({
  id: z.string(),
  subject: subjectSchema,
  updatedAt: z.number(),
  sheetCount: z.number(),
  sync: syncMarkSchema,
  damage: damageSchema,
  /** The entry is true for as long as this is the item's newest journal, at this size. */
  savedAs: z.nullable(z.object({ path: z.string(), size: z.number() })),
});

/** What the library knows of an item without reading it. */
export type Entry = z.infer<typeof entrySchema>;

export function entryOf({ id, contents, savedAs }: Journal): Entry | null {
  if (!contents) return null;
  const { subject, updatedAt, sheetCount, sync, damage } = contents;
  return { id, subject, updatedAt, sheetCount, sync, damage, savedAs };
}

/** What an item is taken for when nothing readable says what it is. */
export function unknownEntry(id: string, now: number, title = 'Recovered document'): Entry {
  return {
    id,
    subject: {
      kind: 'document',
      title,
      folderId: null,
      paper: 'plain',
      pageColor: 'black',
      createdAt: now,
    },
    updatedAt: now,
    sheetCount: 1,
    sync: NEVER_SYNCED,
    damage: NO_DAMAGE,
    savedAs: null,
  };
}
