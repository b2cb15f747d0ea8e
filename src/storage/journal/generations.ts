import type { Files } from '@/platform/files/filesContract';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { atOnce, inSlices } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { checkpointOf } from '../format/checkpoint';
import { framing } from '../format/frames';
import { documentDetailsOf, isGone, type Item } from '../format/item';
import { journalPath, leftovers, oldestFirst, partPath } from './paths';

/** Where an item's current journal ends. */
export interface JournalEnd {
  generation: number;
  size: number;
  checkpointSize: number;
  nextNumber: number;
}

export const NO_FILE: JournalEnd = { generation: 0, size: 0, checkpointSize: 0, nextNumber: 0 };

export function advanced(end: JournalEnd, bytes: Uint8Array, frames: number): JournalEnd {
  return { ...end, size: end.size + bytes.length, nextNumber: end.nextNumber + frames };
}

/** Makes and removes the generations of one item's journal. */
export class Generations {
  private readonly part: string;

  constructor(
    private readonly files: Files,
    private readonly id: string,
  ) {
    this.part = partPath(id);
  }

  /** Writes the generation that follows `last`, whole or not at all. */
  async write(item: Item, last: JournalEnd, pause?: Pause): Promise<JournalEnd> {
    try {
      return await this.writeWhole(item, last, pause);
    } catch (error) {
      if (!isGone(item) || !isOutOfSpace(error)) throw error;
      // Deleting for good is how a writer makes room, so it must not need any.
      for (const { path } of oldestFirst(await this.files.list(this.id)))
        await this.files.remove(path);
      return this.writeWhole(item, last, pause);
    }
  }

  async writePart(item: Item, last: JournalEnd, pause?: Pause): Promise<JournalEnd> {
    const { view, sync, damage, trash, versionsDue } = item;
    const extras = { sync, damage, ...(documentDetailsOf(item) && { view, trash, versionsDue }) };
    let end = { ...NO_FILE, generation: last.generation + 1 };
    for await (const slice of checkpointOf(item, extras, pause)) {
      end = await this.addToPart(end, slice, pause);
      await pause?.();
    }
    return { ...end, checkpointSize: end.size };
  }

  /** Makes the part count, with `log` after its checkpoint. */
  async commitPart(checkpointEnd: JournalEnd, log: Uint8Array[] = []): Promise<JournalEnd> {
    const end = log.length > 0 ? await this.addToPart(checkpointEnd, log) : checkpointEnd;
    await this.files.rename(this.part, journalPath(this.id, end.generation));
    return end;
  }

  dropPart(): Promise<void> {
    return this.files.remove(this.part).catch(() => {});
  }

  async removeAllBut(generations: number[], item: Item | null): Promise<void> {
    const found = await this.files.list(this.id);
    for (const { path } of leftovers(this.id, found, generations, isGone(item)))
      await this.files.remove(path);
  }

  private async writeWhole(item: Item, last: JournalEnd, pause?: Pause): Promise<JournalEnd> {
    try {
      return await this.commitPart(await this.writePart(item, last, pause));
    } catch (error) {
      await this.dropPart();
      throw error;
    }
  }

  private async addToPart(end: JournalEnd, records: Uint8Array[], pause?: Pause) {
    const steps = framing(records, end.nextNumber);
    const bytes = pause ? await inSlices(steps, pause) : atOnce(steps);
    const next = advanced(end, bytes, records.length);
    // The first slice replaces whatever a stopped write left.
    if (end.size === 0) await this.files.overwrite(this.part, bytes);
    else await this.files.append(this.part, bytes, end.size);
    return next;
  }
}
