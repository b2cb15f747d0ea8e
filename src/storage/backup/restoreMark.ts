import * as z from '@/schema/zod';
import { StorageError } from '../errors';
import { jsonValue } from '../format/json';
import { cacheFile } from '../library/cacheFile';
import type { Library } from '../library/library';

/** Of a file that stays until a restore ends, and of a lock that is held while one runs. */
const NAME = 'restoring';
/** Long enough for a page that was just reloaded to let go. */
const LOCK_WAIT_MS = 1000;

// Among the library's files, because a killed browser loses its last writes to localStorage.
const markOf = (library: Library) => cacheFile(library, NAME, jsonValue(z.literal(true)));

export const forgetUnfinishedRestore = ({ files }: Library) => files.remove(NAME);

/** Whether the file itself is refused, so that restoring it again would not help. */
export const isRefusal = (error: unknown) =>
  error instanceof StorageError && ['newerFormat', 'tooLarge'].includes(error.reason);

/** Leaves a mark behind if `work` fails, or the app is killed first. */
export async function markedAsRestoring<Result>(library: Library, work: () => Promise<Result>) {
  const unlock = await library.windows.lock(NAME, LOCK_WAIT_MS);
  try {
    await markOf(library).write(true);
    const result = await work();
    await forgetUnfinishedRestore(library);
    return result;
  } catch (error) {
    if (isRefusal(error)) await forgetUnfinishedRestore(library);
    throw error;
  } finally {
    unlock?.();
  }
}

/** One that is still running, in any window, is not unfinished. */
export async function hasUnfinishedRestore(library: Library): Promise<boolean> {
  if (!(await markOf(library).read())) return false;
  const unlock = await library.windows.lock(NAME, LOCK_WAIT_MS);
  const isMarked = unlock && (await markOf(library).read());
  unlock?.();
  return !!isMarked;
}
