import type { Draft } from '@/notebook/document/draft';
import type { TextFrame } from '@/notebook/document/marks';
import { inSlices, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { StorageError } from '../errors';
import { readingWhole, type Frame } from './frames';
import { newItem, type Item } from './item';
import { mending } from './mend';
import { NEVER_SYNCED, NO_DAMAGE, withCleanName, type ItemDetails } from './metadata';
import { replayFiles } from './replay';

/** Far above anything a writer makes, and low enough for the editor's sums to stay exact. */
const MOST = { sheets: 1e6, strokeId: 2 ** 40, length: 1e9, date: 8e15 };
const UNSTATED: ItemDetails = { kind: 'deleted' };

function check(holds: boolean): asserts holds {
  if (!holds) throw new StorageError('damagedFile');
}

const areInRange = (lengths: number[]) => lengths.every((one) => Math.abs(one) <= MOST.length);

const isSound = ({ x, y, width, fontSize }: TextFrame) =>
  fontSize > 0 && areInRange([x, y, width, fontSize]);

/** Refuses what no writer could have made, and drops what concerns only the device it came from. */
function checked(item: Item): Item {
  const { details, updatedAt, writtenAt, draft } = item;
  check(draft.sheetCount > 0 && draft.sheetCount <= MOST.sheets);
  check(draft.nextStrokeId <= MOST.strokeId && writtenAt >= 0);
  check(Math.max(updatedAt, 'createdAt' in details ? details.createdAt : 0) <= MOST.date);
  check(draft.text.layouts.every(({ frame }) => isSound(frame)));
  check(draft.ink.chunks.every(({ offset, top, bottom }) => areInRange([offset, top, bottom])));
  return { ...item, details: withCleanName(details), sync: NEVER_SYNCED, damage: NO_DAMAGE };
}

/** The checkpoint of an item from elsewhere. It is taken whole or refused. */
export async function unpack(checkpoint: readonly Frame[], pause: Pause): Promise<Item> {
  const frames = checkpoint.map((frame, number) => ({ ...frame, number }));
  const file = { frames, nextNumber: frames.length, damaged: false, endsInDamage: false };
  const item = newItem(UNSTATED, 0);
  const outcome = await replayFiles([file], item, pause).catch(() => null);
  check(!!outcome?.isWhole && item.details !== UNSTATED);
  return checked(item);
}

function* checkingInk({ ink, text, nextStrokeId }: Draft): Steps {
  try {
    for (const owner of [...ink.chunks, ...text.allParagraphs()]) {
      for (const { id, bounds } of yield* owner.ink.decodeInSteps()) {
        check(id < nextStrokeId && areInRange(Object.values(bounds)));
        yield 1;
      }
    }
  } catch {
    throw new StorageError('damagedFile');
  }
}

/** Decodes all the ink once, because the editor trusts whatever a journal holds. */
export const checkInk = (draft: Draft, pause: Pause) => inSlices(checkingInk(draft), pause);

/** What `packItem` made, with all its ink checked. */
export async function unpackItem(bytes: Uint8Array, pause: Pause): Promise<Item> {
  const item = await unpack(await inSlices(readingWhole(bytes), pause), pause);
  await checkInk(item.draft, pause);
  return item;
}

/**
 * An item from whichever records of its checkpoint are left, with all its ink checked. It has the
 * `presumed` details if none of them says what it is. Null if they are not sound.
 */
export async function unpackRemains(
  frames: Frame[],
  presumed: ItemDetails,
  isWhole: boolean,
  pause: Pause,
): Promise<Item | null> {
  const file = { frames, nextNumber: Infinity, damaged: true, endsInDamage: true };
  const remains = newItem(presumed, 0);
  try {
    await replayFiles([file], remains, pause);
    const { draft } = checked(remains);
    await checkInk(draft, pause);
    if (!isWhole) await inSlices(mending(draft), pause);
    return checked(remains);
  } catch {
    return null;
  }
}
