import { FITTED_AT_START, type ViewPlace } from '@/viewport/camera/views';
import type { PageColor } from './pageColors';
import type { Paper } from './paper';

export type SyncState = 'local' | 'pending' | 'synced' | 'conflict';

/** Dates are milliseconds since 1970. */
export interface Folder {
  id: string;
  name: string;
  createdAt: number;
  updatedAt: number;
}

/** What the writer chooses about a document. */
export interface DocumentDetails {
  title: string;
  folderId: string | null;
  paper: Paper;
  pageColor: PageColor;
}

/** A document without its ink and text, which are its `Draft`. */
export interface DocumentInfo extends DocumentDetails {
  id: string;
  sheetCount: number;
  createdAt: number;
  updatedAt: number;
  syncState: SyncState;
}

/** How a document was last looked at. Changing it is not an edit. */
export interface DocumentView extends ViewPlace {
  /** The chapter id of the essay kind that the structure panel last showed. */
  panelKind: string | null;
}

export const FIRST_VIEW: DocumentView = { ...FITTED_AT_START, panelKind: null };
