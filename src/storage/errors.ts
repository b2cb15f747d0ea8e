export type StorageErrorReason =
  | 'missing'
  | 'newerFormat'
  | 'openElsewhere'
  | 'unreadable'
  | 'notABackup'
  | 'damagedFile'
  | 'tooLarge';

/** Something that storage will not do, for a reason that the writer can be told. */
export class StorageError extends Error {
  constructor(readonly reason: StorageErrorReason) {
    super(reason);
  }
}

export const reasonOf = (error: unknown): StorageErrorReason =>
  error instanceof StorageError ? error.reason : 'unreadable';
