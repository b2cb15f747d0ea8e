import * as z from 'zod/mini';
import { FIRST_VIEW } from '@/notebook/document';
import { PAGE_COLORS } from '@/notebook/pageColors';
import { PAPERS } from '@/notebook/paper';
import { ZOOM_MODES } from '@/viewport/camera/views';

/** An id names a folder on disk, so nothing else may pass for one. */
export const isId = (text: string) => /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/.test(text);

const count = z.int().check(z.nonnegative());

/** What an item is. Documents, folders and the traces of deleted ones are all stored alike. */
export const subjectSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('document'),
    title: z.string(),
    folderId: z.nullable(z.string()),
    paper: z.enum(PAPERS),
    pageColor: z.enum(PAGE_COLORS),
    createdAt: count,
  }),
  z.object({ kind: z.literal('folder'), name: z.string(), createdAt: count }),
  z.object({ kind: z.literal('deleted') }),
]);
export type Subject = z.infer<typeof subjectSchema>;

export const syncMarkSchema = z.object({
  /** The store's revision that this copy grew from. */
  revision: z.nullable(count),
  /** The item's `updatedAt` when it last equalled that revision. */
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
type Damage = z.infer<typeof damageSchema>;
export const NO_DAMAGE: Damage = { kept: [], untold: false };

const blockPatchSchema = z.object({
  id: z.string(),
  x: z.number(),
  y: z.number(),
  width: z.number(),
  fontSize: z.number(),
  text: z.string(),
  /** When present, `text` replaces `cut` code units from `at` in a text that was `of` long. */
  splice: z.optional(z.object({ at: count, cut: count, of: count })),
});
export type BlockPatch = z.infer<typeof blockPatchSchema>;

const viewSchema = z.object({
  zoomMode: z.enum(ZOOM_MODES),
  zoomScale: z.number(),
  left: z.number(),
  top: z.number(),
  panelKind: z.nullable(z.string()),
});

/** All that a change may hold besides ink. What it leaves out stays as it was. */
export const notesSchema = z.partial(
  z.object({
    subject: subjectSchema,
    view: z.catch(viewSchema, FIRST_VIEW),
    sync: syncMarkSchema,
    damage: damageSchema,
    removedBlocks: z.array(z.string()),
    blocks: z.array(blockPatchSchema),
    /** Ends a checkpoint. */
    sealed: z.literal(true),
  }),
);
export type Notes = z.infer<typeof notesSchema>;
