export type Unclaim = () => void;

/** The windows that share one library. A device has only one. */
export interface Windows {
  /** The sole right to write one item, or null while another window has it. */
  claim(id: string): Promise<Unclaim | null>;
  /** Tells the other windows that files changed. */
  announce(): void;
  onAnnouncement(listener: () => void): void;
}

/** A browser may clear `evictable` files to make room. */
export type Keeping = 'device' | 'persistent' | 'evictable';

/** What the app runs in. */
export interface Host extends Windows {
  warnBeforeClosing(hasUnsavedWork: () => boolean): void;
  /** Asks that the files are never cleared to make room, and tells how they are kept. */
  askToKeepFiles(): Promise<Keeping>;
}
