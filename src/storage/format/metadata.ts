import * as z from '@/schema/zod';
import { documentDetailsSchema, documentViewSchema, FIRST_VIEW } from '@/notebook/document/details';
import { cleanFolderName, cleanTitle } from '@/notebook/names';

/** An id names a folder on disk, so nothing else may pass for one. */
export const isId = (text: string) => /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(text);

const count = z.int().check(z.nonnegative());

export const storedDocumentSchema = z.object({
  kind: z.literal('document'),
  ...documentDetailsSchema.shape,
  createdAt: count,
});

/** What an item is. Documents, folders and the tombstones of deleted ones are all stored alike. */
export const itemDetailsSchema = z.discriminatedUnion('kind', [
  storedDocumentSchema,
  z.object({ kind: z.literal('folder'), name: z.string(), createdAt: count }),
  z.object({ kind: z.literal('deleted') }),
]);
export type ItemDetails = z.infer<typeof itemDetailsSchema>;

export function withCleanName(details: ItemDetails): ItemDetails {
  if (details.kind === 'document') return { ...details, title: cleanTitle(details.title) };
  if (details.kind === 'deleted') return details;
  return { ...details, name: cleanFolderName(details.name) || cleanTitle('') };
}

export const syncMarkSchema = z.object({
  /** The store's revision that this copy grew from. */
  revision: z.nullable(count),
  /** The item's `updatedAt` when it last equaled that revision. */
  agreedAt: z.nullable(count),
  /** Goes with each upload until one is confirmed, so that we know our own if its answer is lost. */
  token: z.nullable(z.string()),
  conflict: z.boolean(),
});
export type SyncMark = z.infer<typeof syncMarkSchema>;
export const NEVER_SYNCED: SyncMark = {
  revision: null,
  agreedAt: null,
  token: null,
  conflict: false,
};

export const damageSchema = z.object({
  /** The generations that were found damaged. They stay until the item is deleted. */
  kept: z.array(count),
  /** Whether the writer has yet to dismiss the notice. */
  untold: z.boolean(),
});
export const NO_DAMAGE: z.infer<typeof damageSchema> = { kept: [], untold: false };

/** Set on a tombstone that is in Recently deleted, and so still holds its writing. */
export const trashSchema = z.object({
  details: storedDocumentSchema,
  deletedAt: count,
  /** The generation that has the writing, if that could not be read when it was deleted. */
  unreadGeneration: z.optional(count),
});

const metadataSchema = z.object({
  details: itemDetailsSchema,
  view: z.catch(documentViewSchema, FIRST_VIEW),
  sync: syncMarkSchema,
  damage: damageSchema,
  trash: z.nullable(trashSchema),
  /** The `updatedAt` of each earlier version that so far only the log holds. */
  versionsDue: z.array(count),
});
/** All that is stored of an item besides its writing and its dates. */
export type Metadata = z.infer<typeof metadataSchema>;

/** What a record leaves out stays as it was. */
export const metadataPatchSchema = z.partial(metadataSchema);
