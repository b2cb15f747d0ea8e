import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { NEVER_SYNCED, NO_DAMAGE, type ItemDetails, type Metadata } from './metadata';

/** A document, a folder or a tombstone, as it is in memory. Only a document's draft holds anything. */
export interface Item extends Metadata {
  /** Of its last edit, rename or move. Always later than the one before, so it names a version. */
  updatedAt: number;
  /** Of the last change to its ink or text. */
  writtenAt: number;
  draft: Draft;
}

export function newItem(details: ItemDetails, date: number): Item {
  return {
    details,
    view: FIRST_VIEW,
    sync: NEVER_SYNCED,
    damage: NO_DAMAGE,
    updatedAt: date,
    writtenAt: date,
    draft: new Draft(),
  };
}

/** A copy that later changes leave alone. */
export function copyOf(item: Item, differences: Partial<Metadata> = {}): Item {
  return { ...item, ...differences, draft: item.draft.snapshot() };
}

export const isLive = (item: Item | null) => item !== null && item.details.kind !== 'deleted';
