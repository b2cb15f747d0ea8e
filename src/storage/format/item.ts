import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';
import { NEVER_SYNCED, NO_DAMAGE, type ItemDetails, type Metadata } from './metadata';

/** A document, a folder or a tombstone, as it is in memory. */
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
    trash: null,
    versionsDue: [],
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

/** Those of a document, in the Library or in Recently deleted. Nothing else holds any writing. */
export function documentDetailsOf(item: Pick<Item, 'details' | 'trash'> | null | undefined) {
  return item?.details.kind === 'document' ? item.details : item?.trash?.details;
}

/** Deleted for good, or never there. */
export const isGone = (item: Pick<Item, 'details' | 'trash'> | null | undefined) =>
  !item || (item.details.kind === 'deleted' && !item.trash);
