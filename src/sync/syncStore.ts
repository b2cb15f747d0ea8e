/** One folder or document, or the tombstone of a deleted one. A store needs to look inside none of it. */
export interface SyncRecord {
  id: string;
  /** Lets a device know its own upload when it meets it again. */
  token: string;
  /** The item's checkpoint, as docs/formats.md describes it. */
  data: Uint8Array;
}

export interface StoredRecord extends SyncRecord {
  /** Set by the store, and higher with each push of this id that it accepts. */
  revision: number;
  /** The tokens of the revisions before this one. A store may forget the oldest. */
  earlierTokens: string[];
}

export type PushResult =
  { accepted: true; revision: number } | { accepted: false; current: StoredRecord };

/** The writer's own private cloud database. docs/sync.md says what one must guarantee. */
export interface SyncStore {
  status(): Promise<'available' | 'unavailable'>;
  /** Accepted only if the store holds `baseRevision` of this id, or nothing. */
  push(record: SyncRecord, baseRevision: number | null): Promise<PushResult>;
  /**
   * The next records accepted after `date`, and the date to ask from next time. Both dates are on
   * the store's clock. No records means that there are no more.
   */
  pullSince(date: number): Promise<{ records: StoredRecord[]; until: number }>;
}
