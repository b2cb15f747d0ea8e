import { hasWords } from '@/notebook/document/marks';
import { sizeOf } from '@/platform/bytes';
import { inSlices, WORK_PER_PAUSE } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { StorageError } from '../errors';
import { documentDetailsOf, type Item } from '../format/item';
import type { Journal } from '../journal/journal';
import type { Library } from '../library/library';
import { timePassed } from '../library/timePassed';
import { versionsInLog } from './fromLog';
import { takingApart } from './pieces';
import { keysIn, type Manifest, type Piece } from './records';
import { readArchive, writeSegment, type Archive } from './segments';
import { thinned } from './thinning';

/** Segments are merged once there are this many, or this share of their pieces serves no version. */
const MOST_SEGMENTS = 32;
const MOST_WASTE = 1 / 8;

const lookOf = ({ details, blocks, paragraphs, chunks }: Manifest) =>
  JSON.stringify([details.paper, details.pageColor, blocks, paragraphs, chunks]);

async function addTo(archive: Archive, version: Item, keptAt: number, pause: Pause) {
  const { manifests, pieces } = archive;
  const { updatedAt, writtenAt, draft, damage } = version;
  const details = documentDetailsOf(version);
  if (!details) return;
  const last = manifests.at(-1);
  const manifest: Manifest = {
    type: 'manifest',
    details,
    updatedAt,
    writtenAt,
    sheetCount: draft.sheetCount,
    nextStrokeId: draft.nextStrokeId,
    damageCount: damage.kept.length,
    keptAt,
    elapsed: last ? last.elapsed + timePassed(last.keptAt, keptAt) : 0,
    ...(await inSlices(takingApart(draft, pieces), pause)),
  };
  // The sitting between the two may have undone all that it did.
  if (!last || lookOf(last) !== lookOf(manifest)) manifests.push(manifest);
}

/** What is left after thinning, if that is worth writing in the place of all the segments. */
function* mergingRecords({ segments, manifests, pieces }: Archive) {
  const kept = thinned(manifests);
  const keys = new Set<string | undefined>();
  for (const manifest of kept) {
    for (const key of keysIn(manifest)) keys.add(key).add(pieces.get(key)?.base);
    yield WORK_PER_PAUSE;
  }
  const all = [...pieces.values()];
  const needed = all.filter(({ key }) => keys.has(key));
  const bytesIn = (some: Piece[]) => sizeOf(some.map(({ data }) => data));
  const isDue =
    segments.length >= MOST_SEGMENTS || bytesIn(needed) < bytesIn(all) * (1 - MOST_WASTE);
  return isDue ? [...needed, ...kept] : null;
}

async function archiveDueVersions(library: Library, journal: Journal, before: Item, pause: Pause) {
  const { files } = library;
  const { id, item } = journal;
  // Each write takes its own turn, so that the document can be closed or deleted in between.
  const guard = async (write: () => Promise<void> | void) => {
    await pause();
    await library.use(id, (current) => {
      if (current.item !== item || !documentDetailsOf(item)) throw new StorageError('missing');
      return write();
    });
  };

  await pause();
  const archive = await readArchive(files, id, pause);
  const stored = { pieces: archive.pieces.size, manifests: archive.manifests.length };
  const isNew = (date: number) => !archive.manifests.some(({ updatedAt }) => updatedAt === date);
  const missed = await versionsInLog(files, id, before.versionsDue.filter(isNew), pause);
  for (const version of [...missed, before])
    if (isNew(version.updatedAt)) await addTo(archive, version, library.clock(), pause);

  const added = [
    ...[...archive.pieces.values()].slice(stored.pieces),
    ...archive.manifests.slice(stored.manifests),
  ];
  if (added.length > 0) await writeSegment(files, id, added, guard, { pause });
  await guard(() => {
    const versionsDue = item!.versionsDue.filter((date) => date > before.updatedAt);
    journal.changeMetadata({ versionsDue });
  });

  const merged = await inSlices(mergingRecords(archive), pause);
  if (merged) await writeSegment(files, id, merged, guard, { pause, replacesAll: true });
}

/**
 * Keeps a held document as it stood `before` this sitting. The journal at once notes that the
 * version is due, so that after a kill or on a full disk it is read from the log. Never rejects.
 */
export async function keepVersion(library: Library, journal: Journal, before: Item, pause: Pause) {
  const { id, item } = journal;
  const { draft, updatedAt } = before;
  const hasInk = draft.ink.chunks.length + draft.text.annotatedParagraphs().length > 0;
  const isBlank = !hasInk && !draft.blocks.some(hasWords);
  if (isBlank || item?.details.kind !== 'document') return;
  journal.changeMetadata({ versionsDue: [...item.versionsDue, updatedAt] });
  const saved = library.save(journal);
  const archiveOnceSaved = async () => {
    await saved;
    if (journal.item === item) await archiveDueVersions(library, journal, before, pause);
  };
  await library.inBackground(id, archiveOnceSaved).catch(() => {});
}
