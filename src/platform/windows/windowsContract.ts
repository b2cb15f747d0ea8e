import type { Tail } from '../files/filesContract';

export type Unlock = () => void;

/** A browser may clear `evictable` files to make room. */
export type Persistence = 'device' | 'persistent' | 'evictable';

/** In an iPad's or iPhone's browser, whether the app was opened from the Home Screen. */
export type HomeScreen = 'added' | 'notAdded' | 'notNeeded';

/** The windows that share the app's files. A device has only one. */
export interface Windows {
  /** The sole right to a name, or null if another window still has it after the wait. */
  lock(name: string, waitMs: number): Promise<Unlock | null>;
  /** Tells the other windows that files changed. */
  announce(): void;
  onAnnouncement(listener: () => void): void;
  /** Calls `listener` when another window changes or removes this key of AsyncStorage. */
  onPreferenceChange(key: string, listener: () => void): void;
  /** Makes known which documents this window has failed to save, until it says otherwise or closes. */
  declareUnsaved(titles: string[]): void;
  /** The titles that the other windows have declared. */
  unsavedElsewhere(): Promise<string[]>;
  /** As a browser leaves the page, keeps what is unsaved for whoever reads its file next. */
  keepOnLeaving(unsaved: () => Tail[]): void;
  /** Only a courtesy: an iPad never asks. */
  warnBeforeClosing(hasUnsavedWork: () => boolean): void;
  /** Asks that the files are never cleared to make room, and tells how they are kept. */
  requestPersistence(): Promise<Persistence>;
  homeScreen(): HomeScreen;
}
