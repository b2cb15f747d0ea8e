import { randomUUID } from 'expo-crypto';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { copyOf, packItem, syncCursorOf, syncStateOf, type Item, type Library } from '@/storage';
import { markAt, merge, tokenOf } from './merge';
import type { SyncStore } from './syncStore';

/** The entry of an item that has failed may be out of date, so it proves nothing. */
export function unsyncedIds({ entries, unreadable, failedIds }: Library): string[] {
  const failed = new Set([...unreadable, ...failedIds]);
  return [...entries.values()]
    .filter((entry) => syncStateOf(entry, true) !== 'synced' || failed.has(entry.id))
    .map(({ id }) => id);
}

/** Trouble with one item on this device must not hold up the others. */
const succeeds = (work: Promise<unknown>) =>
  work.then(
    () => true,
    () => false,
  );

/** True if every record was taken in. The saved cursor never passes one that was not. */
async function pullAll(library: Library, store: SyncStore, pause: Pause): Promise<boolean> {
  const cursor = syncCursorOf(library);
  let date = (await cursor.read()) ?? 0;
  let complete = true;
  for (;;) {
    const { records, until } = await store.pullSince(date);
    if (records.length === 0) return complete;
    for (const record of records) {
      await pause();
      if (!(await succeeds(merge(library, record, pause)))) complete = false;
    }
    date = until;
    if (complete) await cursor.write(date);
  }
}

/** The version to upload. It and its token are on disk first, so the cloud is never ahead of us. */
function prepare(library: Library, id: string): Promise<Item | undefined> {
  return library.use(id, async (journal) => {
    const { item } = journal;
    if (!item || item.sync.agreedAt === item.updatedAt) return undefined;
    if (!item.sync.token) journal.changeMetadata({ sync: { ...item.sync, token: randomUUID() } });
    const version = copyOf(item);
    await journal.save();
    return version;
  });
}

async function pushOne(library: Library, store: SyncStore, id: string, pause: Pause) {
  const version = await prepare(library, id).catch(() => undefined);
  if (!version?.sync.token) return;
  const { token, revision } = version.sync;
  const record = { id, token: tokenOf(version), data: await packItem(version, pause) };
  const result = await store.push(record, revision);
  await succeeds(
    result.accepted
      ? library.use(id, (journal) => {
          // Agreed as of the version sent, so that an edit made meanwhile stays pending.
          const sync = markAt(result.revision, version.updatedAt);
          if (journal.item?.sync.token === token) journal.changeMetadata({ sync });
        })
      : merge(library, result.current, pause),
  );
}

/** Pulls, then pushes. True if both sides now agree. It rejects if the store or `pause` does. */
export async function syncRound(
  library: Library,
  store: SyncStore,
  pause: Pause,
): Promise<boolean> {
  const pulled = await pullAll(library, store, pause);
  for (const id of unsyncedIds(library)) await pushOne(library, store, id, pause);
  return pulled && unsyncedIds(library).length === 0;
}
