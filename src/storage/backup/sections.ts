import { mapping, type Steps } from '@/work/steps';
import { decodeFormat1Record } from '../format/format1/records';
import type { Frame } from '../format/frames';
import { decodeRecord } from '../format/records';

/** Of an item: a label, and the two records that say what it is. */
export const FEWEST_FRAMES = 3;

/** What is left of one item in a backup: its label, and the records of its checkpoint. */
export interface Section {
  label?: { id: string; number: number };
  frames: Frame[];
  /** The number of the next label, or of the ending, if that is what came next. */
  nextLabel?: number;
}

/** Whether the first record found after a label is of that label's item. */
export function isUnderLabel(label: number, { format, number, body }: Frame): boolean {
  // In format 1, only if too few frames are lost for that item to have ended and another begun.
  return format > 1
    ? decodeRecord(body)?.index === number - label - 1
    : number - label <= FEWEST_FRAMES;
}

/** Whether two records are of one checkpoint, when the frames between them are lost. */
export function areOfOneItem(before: Frame, after: Frame): boolean {
  if (before.format !== after.format) return false;
  if (after.number === before.number + 1) return true;
  if (before.format > 1) {
    const startOf = ({ number, body }: Frame) => number - (decodeRecord(body)?.index ?? NaN);
    return startOf(before) === startOf(after);
  }
  // Format 1 does not number its records, but all of a checkpoint's bear the same date.
  const [a, b] = [before, after].map(({ body }) => decodeFormat1Record(body));
  return (
    !!a && !a.fields.sealed && a.updatedAt === b?.updatedAt && a.nextStrokeId === b.nextStrokeId
  );
}

function* checkingFormat1({ label, frames, nextLabel }: Section): Steps<boolean> {
  const [first, last] = [frames[0]!, frames.at(-1)!];
  const records = yield* mapping(frames, ({ body }) => decodeFormat1Record(body)?.fields);
  const [opening, closing] = [records[0], records.at(-1)];
  const isOpened = !!opening?.subject && !opening.sealed;
  if (last.number - first.number !== frames.length - 1 || records.includes(undefined)) return false;
  return closing?.sealed
    ? isOpened || first.number - 2 === label?.number
    : isOpened && last.number + 2 === nextLabel;
}

/** A checkpoint says the same at both ends, so losing a record there need not cost anything. */
export function* checkingWhole(section: Section): Steps<boolean> {
  const { frames } = section;
  if (frames[0]?.format === 1) return yield* checkingFormat1(section);
  const known = new Set<number>();
  let total = NaN;
  for (const record of yield* mapping(frames, ({ body }) => decodeRecord(body))) {
    if (!record || record.index >= record.count) return false;
    const { index, count, payload } = record;
    known.add(index);
    if (payload.type === 'metadata' || payload.type === 'layout') known.add(count - 1 - index);
    total = count;
  }
  return known.size === total;
}
