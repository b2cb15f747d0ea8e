import { piecesOf } from '@/platform/bytes';
import type { FileEntry, Files } from '@/platform/files/filesContract';
import { inSlices } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { framing, salvaging } from '../format/frames';
import { inWrites, WRITE_SIZE } from '../format/writes';
import { segmentOf, segmentPartPath, segmentPath, segmentsIn } from '../journal/paths';
import {
  decodeVersionRecord,
  encodeVersionRecord,
  type Manifest,
  type Piece,
  type VersionRecord,
} from './records';

/** All that a document's segments hold. */
export interface Archive {
  segments: FileEntry[];
  /** Oldest first. */
  manifests: Manifest[];
  pieces: Map<string, Piece>;
}

/** Every intact record. A piece that is lost is stored again by the next version that has it. */
export async function readArchive(files: Files, id: string, pause: Pause): Promise<Archive> {
  const segments = segmentsIn(await files.list(id));
  const manifests = new Map<number, Manifest>();
  const pieces = new Map<string, Piece>();
  for (const { path } of segments) {
    const bytes = await files.read(path);
    // It was merged into a later one between the two calls.
    if (!bytes) return readArchive(files, id, pause);
    for (const { body } of (await inSlices(salvaging(bytes), pause)).frames) {
      const record = decodeVersionRecord(body);
      if (record?.type === 'manifest') manifests.set(record.updatedAt, record);
      else if (record) pieces.set(record.key, record);
      await pause();
    }
  }
  const isWhole = (piece?: Piece) => piece && !piece.base;
  for (const { key, base } of pieces.values())
    if (base && !isWhole(pieces.get(base))) pieces.delete(key);
  return { segments, manifests: [...manifests.values()], pieces };
}

async function commitPart(files: Files, id: string): Promise<void> {
  const last = Math.max(0, ...(await files.list(id)).map(segmentOf));
  await files.rename(segmentPartPath(id), segmentPath(id, last + 1));
}

/** Runs one write, with the document's lock. It rejects if the document is no longer there. */
type Guard = (write: () => Promise<void>) => Promise<void>;

/** Adds a segment, whole or not at all. A failure gives back the room that it took. */
async function addSegment(
  files: Files,
  id: string,
  slices: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  guard: Guard,
) {
  const part = segmentPartPath(id);
  const step = (write: () => Promise<void>) =>
    guard(() =>
      write().catch(async (error: unknown) => {
        await files.remove(part);
        throw error;
      }),
    );
  let size = 0;
  for await (const bytes of slices) {
    await step(() => (size === 0 ? files.overwrite(part, bytes) : files.append(part, bytes, size)));
    size += bytes.length;
  }
  await step(() => commitPart(files, id));
}

function* encoded(records: readonly VersionRecord[]) {
  for (const record of records) yield encodeVersionRecord(record);
}

async function* slicesOf(records: readonly VersionRecord[], pause: Pause) {
  let number = 0;
  for await (const bodies of inWrites(encoded(records), pause)) {
    yield inSlices(framing(bodies, number), pause);
    number += bodies.length;
  }
}

export async function writeSegment(
  files: Files,
  id: string,
  records: readonly VersionRecord[],
  guard: Guard,
  { pause, replacesAll }: { pause: Pause; replacesAll?: boolean },
): Promise<void> {
  const replaced = replacesAll ? segmentsIn(await files.list(id)) : [];
  // A version would be lost with its manifest, so each is written twice.
  const doubled = records.flatMap((one): VersionRecord[] =>
    one.type === 'manifest' ? [one, one] : [one],
  );
  await addSegment(files, id, slicesOf(doubled, pause), guard);
  // Newest first, so that whatever a kill leaves still reads in order.
  for (const { path } of replaced.reverse()) await guard(() => files.remove(path));
}

/** The caller holds the locks of both items. */
export async function moveSegments(files: Files, from: string, to: string, pause: Pause) {
  for (const { path } of segmentsIn(await files.list(from))) {
    const bytes = await files.read(path);
    if (!bytes?.length) continue;
    await addSegment(files, to, piecesOf(bytes, WRITE_SIZE), (write) => pause().then(write));
  }
  for (const { path } of segmentsIn(await files.list(from))) await files.remove(path);
}
