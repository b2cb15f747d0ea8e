import { inSlices, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { migratingFormat1 } from './format1/migrate';
import { FORMAT, FRAME_WORK, HEADER_SIZE, type Salvage } from './frames';
import type { Item } from './item';
import { decodeRecord, type JournalRecord } from './records';

interface Transaction {
  /** The numbers of its first frame, and of the one after its last. */
  start: number;
  end: number;
  records: JournalRecord[];
  size: number;
}

function* transactionsIn({ frames }: Salvage): Steps<Transaction[]> {
  const transactions: Transaction[] = [];
  for (const { number, body } of frames) {
    const record = decodeRecord(body);
    yield FRAME_WORK;
    if (!record) continue;
    const start = number - record.index;
    if (transactions.at(-1)?.start !== start)
      transactions.push({ start, end: start + record.count, records: [], size: 0 });
    const transaction = transactions.at(-1)!;
    transaction.records.push(record);
    transaction.size += HEADER_SIZE + body.length;
  }
  return transactions;
}

function applyRecord(item: Item, record: JournalRecord): void {
  const { draft } = item;
  item.updatedAt = record.updatedAt;
  item.writtenAt = record.writtenAt;
  draft.sheetCount = record.sheetCount;
  draft.nextStrokeId = Math.max(draft.nextStrokeId, record.nextStrokeId);
  if (record.payload.type === 'metadata') Object.assign(item, record.payload.metadata);
  else draft.apply(record.payload);
}

/**
 * An edit that a kill cut short is left out whole: the next one starts inside its numbers. One that
 * lost a record to damage keeps the rest.
 */
function* replaying(file: Salvage, item: Item) {
  const transactions = yield* transactionsIn(file);
  const lastEnd = file.endsInDamage ? Infinity : file.nextNumber;
  for (const [index, { start, end, records }] of transactions.entries()) {
    const wasFinished = start === 0 || end <= (transactions[index + 1]?.start ?? lastEnd);
    if (!wasFinished) continue;
    for (const record of records) {
      applyRecord(item, record);
      yield FRAME_WORK;
    }
  }
  const [checkpoint] = transactions;
  const decoded = transactions.reduce((sum, { records }) => sum + records.length, 0);
  return {
    checkpointSize: checkpoint?.size ?? 0,
    isWhole:
      decoded === file.frames.length &&
      !!checkpoint &&
      checkpoint.records.length === checkpoint.end,
  };
}

/**
 * Applies files of any format to a new item, oldest first. Tells of the last whether its checkpoint
 * is whole and all its frames could be decoded.
 */
export async function replayFiles(files: readonly Salvage[], item: Item, pause: Pause) {
  const older = files.filter(isOutdated).flatMap(({ frames }) => frames.map(({ body }) => body));
  let outcome = { checkpointSize: 0, isWhole: false };
  if (older.length > 0) outcome.isWhole = await inSlices(migratingFormat1(older, item), pause);
  for (const file of files)
    if (!isOutdated(file)) outcome = await inSlices(replaying(file, item), pause);
  return outcome;
}

export const isOutdated = ({ frames }: Salvage) => (frames[0]?.format ?? FORMAT) < FORMAT;
