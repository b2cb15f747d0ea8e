import type { FileEntry } from '@/platform/files/filesContract';
import type { Steps } from '@/work/steps';
import { isId } from '../format/metadata';

/** What sorting out one file counts for as a step. */
const FILE_WORK = 5;

export const INDEX_PATH = 'index';
export const SYNC_CURSOR_PATH = 'sync-cursor';
export const TRASH_AGES_PATH = 'deleted-ages';

export const journalPath = (id: string, generation: number) => `${id}/${generation}.journal`;
/** Where a generation is written. It counts only once it has been renamed. */
export const partPath = (id: string) => `${id}/next.part`;
export const thumbnailPath = (id: string) => `${id}/thumbnail`;
export const segmentPath = (id: string, number: number) => `${id}/${number}.versions`;
export const segmentPartPath = (id: string) => `${id}/versions.part`;

/** 0 for a file that is no segment of earlier versions. */
export const segmentOf = ({ path }: FileEntry) => Number(/\/(\d+)\.versions$/.exec(path)?.[1] ?? 0);

export const segmentsIn = (found: readonly FileEntry[]) =>
  found.filter(segmentOf).sort((a, b) => segmentOf(a) - segmentOf(b));

/** 0 for a file that is no journal. */
export const generationOf = ({ path }: FileEntry) =>
  Number(/\/(\d+)\.journal$/.exec(path)?.[1] ?? 0);

export const oldestFirst = (found: readonly FileEntry[]) =>
  [...found].sort((a, b) => generationOf(a) - generationOf(b));

export function newestJournal(found: readonly FileEntry[]): FileEntry | undefined {
  return oldestFirst(found.filter(generationOf)).pop();
}

/** An item's files but for the given generations and, unless it is gone, its picture and versions. */
export function leftovers(
  id: string,
  found: readonly FileEntry[],
  generations: number[],
  isGone: boolean,
) {
  const journals = generations.map((number) => journalPath(id, number));
  const isKept = (file: FileEntry) =>
    !isGone && (file.path === thumbnailPath(id) || segmentOf(file) > 0);
  return oldestFirst(found).filter((file) => !journals.includes(file.path) && !isKept(file));
}

export function* groupingByItem(found: readonly FileEntry[]): Steps<Map<string, FileEntry[]>> {
  const items = new Map<string, FileEntry[]>();
  for (const file of found) {
    const [id = ''] = file.path.split('/');
    if (isId(id)) items.set(id, [...(items.get(id) ?? []), file]);
    yield FILE_WORK;
  }
  return items;
}
