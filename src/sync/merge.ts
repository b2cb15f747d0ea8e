import type { Pause } from '@/platform/scheduling/timeSlices';
import {
  comparingWriting,
  copyOf,
  isLive,
  keepCopy,
  replaceItem,
  StorageError,
  trashOf,
  unpackItem,
  type Item,
  type Journal,
  type Library,
  type SyncMark,
} from '@/storage';
import type { StoredRecord } from './syncStore';

/** `agreedAt` is null where this copy grows from the revision without being equal to it. */
export const markAt = (revision: number, agreedAt: number | null): SyncMark => ({
  revision,
  agreedAt,
  token: null,
  conflict: false,
});

/** The token that one version is uploaded under. */
export const tokenOf = ({ sync, updatedAt }: Item) => `${sync.token} ${updatedAt}`;

const hasSeen = (mark: SyncMark | undefined, { revision }: StoredRecord) =>
  (mark?.revision ?? -Infinity) >= revision;

async function reconcile(library: Library, journal: Journal, record: StoredRecord, theirs: Item) {
  const agreed = markAt(record.revision, theirs.updatedAt);
  const ours = journal.item;
  if (!ours) return replaceItem(library, journal, copyOf(theirs, { sync: agreed }));
  if (hasSeen(ours.sync, record)) return;
  // Our own upload, whose answer was lost.
  if (record.token.startsWith(`${ours.sync.token} `))
    return journal.changeMetadata({ sync: agreed });

  // Its answer may also have been lost before another device built on it.
  const wasUploaded = record.earlierTokens.includes(tokenOf(ours));
  const changedHere = ours.sync.agreedAt !== ours.updatedAt && !wasUploaded;
  if (changedHere && !ours.sync.conflict)
    journal.changeMetadata({ sync: { ...ours.sync, conflict: true } });
  if (library.opened.has(record.id)) throw new StorageError('openElsewhere');

  const bothLive = isLive(ours) && isLive(theirs);
  // An edit beats a delete, whatever their dates.
  const oursWins = changedHere && (bothLive ? ours.updatedAt > theirs.updatedAt : isLive(ours));
  if (changedHere && bothLive && !(await library.inSlices(comparingWriting(ours, theirs)))) {
    await keepCopy(library, record.id, oursWins ? theirs : ours, 'conflict copy');
  }
  if (oursWins) return journal.changeMetadata({ sync: markAt(record.revision, null) });
  const trash = !isLive(theirs) && trashOf(library, ours);
  if (trash) {
    const { details, updatedAt } = theirs;
    const writtenAt = Math.min(ours.writtenAt, updatedAt);
    return journal.replace({
      ...copyOf(ours, { details, trash, sync: agreed }),
      updatedAt,
      writtenAt,
    });
  }
  const local = isLive(theirs) ? { view: ours.view, damage: ours.damage } : {};
  return replaceItem(library, journal, copyOf(theirs, { ...local, sync: agreed }));
}

/**
 * Takes in the store's version of an item. It resolves once the outcome is on disk, and rejects if
 * the record must wait: its document is in an editor, the disk is full, or it cannot be read.
 */
export async function merge(library: Library, record: StoredRecord, pause: Pause): Promise<void> {
  const known = library.entries.get(record.id);
  if (known?.savedAs && hasSeen(known.sync, record)) return;
  const theirs = await unpackItem(record.data, pause);
  await library.use(record.id, async (journal) => {
    await reconcile(library, journal, record, theirs);
    await journal.save();
  });
}
