import type { Tail } from '../files/filesContract';

export type Unlock = () => void;

/** A browser may clear `evictable` files to make room. */
export type Persistence = 'device' | 'persistent' | 'evictable';

/** The windows that share the app's files. A device has only one. */
export interface Windows {
  /** The sole right to a name, or null if another window still has it after the wait. */
  lock(name: string, waitMs: number): Promise<Unlock | null>;
  /** Tells the other windows that files changed. */
  announce(): void;
  onAnnouncement(listener: () => void): void;
  /** As a browser leaves the page, keeps what is unsaved for whoever reads its file next. */
  keepOnLeaving(unsaved: () => Tail[]): void;
  /** Only a courtesy: an iPad never asks. */
  warnBeforeClosing(hasUnsavedWork: () => boolean): void;
  /** Asks that the files are never cleared to make room, and tells how they are kept. */
  requestPersistence(): Promise<Persistence>;
}
