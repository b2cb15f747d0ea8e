export type RefusalReason =
  | 'missing'
  | 'newerFormat'
  | 'openElsewhere'
  | 'unreadable'
  | 'notABackup'
  | 'cutOff'
  | 'damagedFile'
  | 'tooLarge';

/** Something that storage will not do, for a reason that the writer can be told. */
export class Refusal extends Error {
  constructor(readonly reason: RefusalReason) {
    super(reason);
  }
}

export const reasonOf = (error: unknown): RefusalReason =>
  error instanceof Refusal ? error.reason : 'unreadable';
