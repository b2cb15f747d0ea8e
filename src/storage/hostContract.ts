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

/** Bytes that belong at the end of a file of `offset` bytes. */
export interface Tail {
  path: string;
  offset: number;
  bytes: Uint8Array;
}

/** What the app runs in. */
export interface Host extends Windows {
  /** As a browser leaves the page, keeps what is unsaved for whoever reads its file next. */
  keepOnLeaving(unsaved: () => Tail[]): void;
  /** Only a courtesy: an iPad never asks. */
  warnBeforeClosing(hasUnsavedWork: () => boolean): void;
  /** Asks that the files are never cleared to make room, and tells how they are kept. */
  askToKeepFiles(): Promise<Keeping>;
}
