import type { Files } from '@/platform/files/filesContract';
import { inSlices, mapping } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { FRAME_WORK, salvaging } from '../format/frames';
import { newItem, type Item } from '../format/item';
import { decodeRecord } from '../format/records';
import { replayFiles } from '../format/replay';
import { newestJournal } from '../journal/paths';

/** The document as it was at each of these dates, where its log still tells that in full. */
export async function versionsInLog(files: Files, id: string, dates: number[], pause: Pause) {
  const newest = dates.length > 0 && newestJournal(await files.list(id));
  const bytes = newest && (await files.read(newest.path));
  if (!bytes) return [];
  const log = (await inSlices(salvaging(bytes), pause)).frames;
  const dating = mapping(log, ({ body }) => decodeRecord(body)?.updatedAt, FRAME_WORK);
  const frameDates = await inSlices(dating, pause);
  const versions: Item[] = [];
  for (const date of dates) {
    const nextNumber = frameDates.lastIndexOf(date) + 1;
    const frames = log.slice(0, nextNumber);
    if (frames.at(-1)?.number !== nextNumber - 1) continue;
    const item = newItem({ kind: 'deleted' }, date);
    await replayFiles([{ frames, nextNumber, damaged: false, endsInDamage: false }], item, pause);
    versions.push(item);
  }
  return versions;
}
