import * as z from '@/schema/zod';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { jsonList, utf8 } from '../format/json';
import { isId, itemDetailsSchema } from '../format/metadata';

/** In bytes. Nothing is compressed, so a file is as large as it is unpacked. */
export const BACKUP_LIMITS = { file: 8e9, item: 5e8 };

export const OPENING = utf8('Essay Notebook backup');
export const ENDING = utf8('End of backup');
/** Followed by a JSON list of every item's id and details. Format 1 has none. */
export const MANIFEST_LABEL = 'Items ';
/** Followed by the id of the item whose checkpoint comes next. */
export const ITEM_LABEL = 'Item ';
export const LABEL_SIZE = ITEM_LABEL.length + 36;

export const manifestJson = jsonList(
  z.object({ id: z.string().check(z.refine(isId)), details: itemDetailsSchema }),
);

export interface Progress {
  /** Told the share of the work that is done, from 0 to 1. */
  report(share: number): void;
  pause: Pause;
}
