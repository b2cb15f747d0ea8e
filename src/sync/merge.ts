import type { Pause } from '@/storage/checkpoint';
import { isLive, keepCopy, sameWriting } from '@/storage/copies';
import type { Contents } from '@/storage/contents';
import { wholeFrames } from '@/storage/frames';
import type { Journal } from '@/storage/journal';
import type { Library } from '@/storage/library';
import { Refusal } from '@/storage/refusal';
import type { SyncMark } from '@/storage/schema';
import { checkInk, unpack } from '@/storage/unpack';
import type { StoredRecord } from './syncStore';

/** `agreedAt` is null where this copy grows from the revision without being equal to it. */
export const markAt = (revision: number, agreedAt: number | null): SyncMark => ({
  revision,
  agreedAt,
  token: null,
  conflict: false,
});

/** The token that one version is uploaded under. */
export const tokenOf = ({ sync, updatedAt }: Contents) => `${sync.token} ${updatedAt}`;

const hasSeen = (mark: SyncMark | undefined, { revision }: StoredRecord) =>
  (mark?.revision ?? -Infinity) >= revision;

async function settle(library: Library, journal: Journal, record: StoredRecord, theirs: Contents) {
  const agreed = markAt(record.revision, theirs.updatedAt);
  const ours = journal.contents;
  if (!ours) return journal.replace(theirs.copy({ sync: agreed }));
  if (hasSeen(ours.sync, record)) return;
  // Our own upload, whose answer was lost.
  if (record.token.startsWith(`${ours.sync.token} `)) return journal.note({ sync: agreed });

  // Its answer may also have been lost before another device built on it.
  const wasUploaded = record.earlierTokens.includes(tokenOf(ours));
  const changedHere = ours.sync.agreedAt !== ours.updatedAt && !wasUploaded;
  if (changedHere && !ours.sync.conflict) journal.note({ sync: { ...ours.sync, conflict: true } });
  if (library.opened.has(record.id)) throw new Refusal('openElsewhere');

  const bothLive = isLive(ours) && isLive(theirs);
  // An edit beats a delete, whatever their dates.
  const oursWins = changedHere && (bothLive ? ours.updatedAt > theirs.updatedAt : isLive(ours));
  if (changedHere && bothLive && !sameWriting(ours, theirs)) {
    await keepCopy(library, record.id, oursWins ? theirs : ours, 'conflict copy');
  }
  if (oursWins) return journal.note({ sync: markAt(record.revision, null) });
  const local = isLive(theirs) ? { view: ours.view, damage: ours.damage } : {};
  return journal.replace(theirs.copy({ ...local, sync: agreed }));
}

/**
 * Takes in the store's version of an item. It resolves once the outcome is on disk, and rejects if
 * the record must wait: its document is in an editor, the disk is full, or it cannot be read.
 */
export async function merge(library: Library, record: StoredRecord, pause: Pause): Promise<void> {
  const known = library.entries.get(record.id);
  if (known?.savedAs && hasSeen(known.sync, record)) return;
  const theirs = unpack(wholeFrames(record.data));
  await checkInk(theirs, pause);
  await library.use(record.id, async (journal) => {
    await settle(library, journal, record, theirs);
    await journal.save();
  });
}
