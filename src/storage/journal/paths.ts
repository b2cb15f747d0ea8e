import type { FileEntry } from '@/platform/files/filesContract';
import { isId } from '../format/metadata';

export const INDEX_PATH = 'index';
export const SYNC_CURSOR_PATH = 'sync-cursor';

export const journalPath = (id: string, generation: number) => `${id}/${generation}.journal`;
/** Where a generation is written. It counts only once it has been renamed. */
export const partPath = (id: string) => `${id}/next.part`;
export const thumbnailPath = (id: string) => `${id}/thumbnail`;

/** 0 for a file that is no journal. */
export const generationOf = ({ path }: FileEntry) =>
  Number(/\/(\d+)\.journal$/.exec(path)?.[1] ?? 0);

export const oldestFirst = (found: readonly FileEntry[]) =>
  [...found].sort((a, b) => generationOf(a) - generationOf(b));

export function newestJournal(found: readonly FileEntry[]): FileEntry | undefined {
  return oldestFirst(found.filter(generationOf)).pop();
}

/** An item's files other than its thumbnail and the given generations. */
export function leftovers(id: string, found: readonly FileEntry[], generations: number[]) {
  const needed = [thumbnailPath(id), ...generations.map((number) => journalPath(id, number))];
  return oldestFirst(found).filter(({ path }) => !needed.includes(path));
}

export function groupByItem(found: readonly FileEntry[]): Map<string, FileEntry[]> {
  const items = new Map<string, FileEntry[]>();
  for (const file of found) {
    const [id = ''] = file.path.split('/');
    if (isId(id)) items.set(id, [...(items.get(id) ?? []), file]);
  }
  return items;
}
