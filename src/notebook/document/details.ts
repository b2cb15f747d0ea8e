import * as z from '@/schema/zod';
import { FITTED_AT_START, ZOOM_MODES } from '@/viewport/camera/views';
import { PAGE_COLORS } from '../pageColors';
import { PAPERS } from '../paper';

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** Dates are milliseconds since 1970. */
export interface Folder {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
}

export const documentDetailsSchema = z.object({
  title: z.string(),
  folderId: z.nullable(z.string()),
  paper: z.enum(PAPERS),
  pageColor: z.enum(PAGE_COLORS),
});

/** What the writer chooses about a document. */
export type DocumentDetails = z.infer<typeof documentDetailsSchema>;

export interface IdentifiedDetails extends DocumentDetails {
  id: string;
}

/** A document without its ink and text, which are its `Draft`. */
export interface DocumentInfo extends IdentifiedDetails {
  sheetCount: number;
  createdAt: number;
  updatedAt: number;
  /** When its ink or text last changed. */
  writtenAt: number;
  syncState: SyncState;
}

export const documentViewSchema = z.object({
  zoomMode: z.catch(z.enum(ZOOM_MODES), FITTED_AT_START.zoomMode),
  zoomScale: z.catch(z.number(), FITTED_AT_START.zoomScale),
  left: z.catch(z.number(), FITTED_AT_START.left),
  top: z.catch(z.number(), FITTED_AT_START.top),
  zoomLocked: z.catch(z.boolean(), false),
  keyboardMode: z.catch(z.boolean(), false),
  panelOpen: z.catch(z.boolean(), false),
  /** The chapter id of the essay kind that the structure panel last showed. */
  panelKind: z.catch(z.nullable(z.string()), null),
  panelArrangement: z.catch(z.nullable(z.string()), null),
  /** Counted from 1. */
  panelParagraph: z.catch(z.int(), 1),
});

/** How a document was last looked at. Changing it is not an edit. */
export type DocumentView = z.infer<typeof documentViewSchema>;

export const FIRST_VIEW: DocumentView = documentViewSchema.parse({});
