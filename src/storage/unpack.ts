import type { Stroke } from '@/ink/stroke';
import type { TextBlock } from '@/notebook/edit';
import { sheetAt } from '@/notebook/paper';
import { decodeChange } from './change';
import type { Pause } from './checkpoint';
import { Contents } from './contents';
import { withCleanName } from './organise';
import { Refusal } from './refusal';
import { NEVER_SYNCED, NO_DAMAGE } from './schema';

/** Far above anything a writer makes, and low enough for the editor's sums to stay exact. */
const MOST = { sheets: 1e6, strokeId: 2 ** 48, length: 1e9, date: 8e15 };
const SHEETS_BETWEEN_PAUSES = 8;

function check(holds: boolean): asserts holds {
  if (!holds) throw new Refusal('damagedFile');
}

const isSound = ({ x, y, width, fontSize }: TextBlock) =>
  fontSize > 0 && [x, y, width, fontSize].every((length) => Math.abs(length) <= MOST.length);

/** An item from a backup or the cloud. Unlike our own journals, it is taken whole or refused. */
export function unpack(records: readonly Uint8Array[]): Contents {
  const changes = records.map(decodeChange).filter((change) => change !== null);
  const last = changes[changes.length - 1]?.notes;
  check(changes.length === records.length && !!last?.sealed && !!last.subject);
  const contents = new Contents(last.subject, 0);
  for (const change of changes) contents.apply(change);
  const { subject, sheetCount, nextStrokeId, updatedAt } = contents;
  check(sheetCount <= MOST.sheets && nextStrokeId <= MOST.strokeId);
  check(Math.max(updatedAt, 'createdAt' in subject ? subject.createdAt : 0) <= MOST.date);
  check([...contents.blocks.values()].every(isSound));
  return contents.copy({ subject: withCleanName(subject), sync: NEVER_SYNCED, damage: NO_DAMAGE });
}

/** Decodes all the ink once, because the editor trusts whatever a journal holds. */
export async function checkInk(contents: Contents, pause: Pause): Promise<void> {
  const belongsOn = (sheet: number, { id, bounds }: Stroke) =>
    id < contents.nextStrokeId &&
    sheetAt(bounds.top) <= sheet &&
    sheet <= sheetAt(bounds.bottom) &&
    sheetAt(bounds.bottom) < contents.sheetCount;
  for (const [index, sheet] of contents.inkedSheets().entries()) {
    try {
      check(contents.readSheet(sheet).every((stroke) => belongsOn(sheet, stroke)));
    } catch {
      throw new Refusal('damagedFile');
    }
    if ((index + 1) % SHEETS_BETWEEN_PAUSES === 0) await pause();
  }
}
