import * as z from '@/schema/zod';
import type { SyncState } from '@/notebook/document/details';
import { jsonValue } from '../format/json';
import { SYNC_CURSOR_PATH } from '../journal/paths';
import { cacheFile } from './cacheFile';
import type { Entry } from './entry';
import type { Library } from './library';

export function syncStateOf({ sync, updatedAt }: Entry, syncEnabled: boolean): SyncState {
  if (sync.conflict) return 'conflict';
  if (sync.agreedAt === updatedAt) return 'synced';
  return syncEnabled || sync.revision !== null ? 'pending' : 'local';
}

/** How far sync has pulled, on the store's clock. */
export const syncCursorOf = (library: Library) =>
  cacheFile(library, SYNC_CURSOR_PATH, jsonValue(z.number()));
