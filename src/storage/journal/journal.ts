import {
  FileCutShort,
  type FileEntry,
  type Files,
  type Tail,
} from '@/platform/files/filesContract';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { framed } from '../format/frames';
import { copyOf, type Item } from '../format/item';
import type { ItemDetails, Metadata } from '../format/metadata';
import { encodeTransaction, type Payload } from '../format/records';
import { advanced, Generations, NO_FILE, type JournalEnd } from './generations';
import { journalPath, thumbnailPath } from './paths';
import type { Recovered } from './recovery';

/**
 * One item, in memory and on disk. An edit of its draft takes effect at once and is then appended.
 * No byte of a journal is ever written twice: anything else makes a new generation beside it.
 */
export class Journal {
  /** Null while there is no such item. */
  item: Item | null = null;
  /** The file is in an earlier format, so nothing can be appended to it. */
  isOutdated: boolean;
  /** What the index remembers of a file that has lost its end, until a new one is written. */
  cutFrom?: FileEntry;
  private readonly generations: Generations;
  private end: JournalEnd;
  /** The file is missing, is damaged or holds what was deleted. */
  private needsCheckpoint: boolean;
  private unsaved: Uint8Array[] = [];
  /** Records made since a running compaction took its copy. */
  private meanwhile: Uint8Array[] | null = null;
  private failedCompactionAt = 0;
  private stopRecording?: () => void;
  private readonly writes = new TaskQueue();

  constructor(
    private readonly files: Files,
    readonly id: string,
    recovered: Recovered | null,
    private readonly dateAfter: (item: Item | null) => number,
    private readonly newPause: () => Pause,
  ) {
    this.generations = new Generations(files, id);
    this.takeOn(recovered?.item ?? null);
    this.cutFrom = recovered?.cutFrom;
    this.end = recovered?.end ?? NO_FILE;
    this.needsCheckpoint = recovered?.damaged ?? false;
    this.isOutdated = recovered?.outdated ?? false;
  }

  get isSaved(): boolean {
    return !this.needsCheckpoint && this.unsaved.length === 0;
  }

  /** The file that holds exactly `item`, if one does. */
  get savedAs() {
    const { generation, size } = this.end;
    return this.isSaved ? { path: journalPath(this.id, generation), size } : null;
  }

  /** What the next save will append, if it can. */
  get unsavedTail(): Tail | null {
    if (this.needsCheckpoint || this.isOutdated || this.unsaved.length === 0) return null;
    const { generation, size: offset, nextNumber } = this.end;
    return {
      path: journalPath(this.id, generation),
      offset,
      bytes: framed(this.unsaved, nextNumber),
    };
  }

  /** In bytes. A log that could not be compacted counts from that attempt. */
  get sizes() {
    const { size, checkpointSize: checkpoint } = this.end;
    return { checkpoint, log: size - Math.max(checkpoint, this.failedCompactionAt) };
  }

  changeDetails(details: ItemDetails, metadata: Partial<Metadata> = {}): void {
    this.item!.updatedAt = this.dateAfter(this.item!);
    this.changeMetadata({ ...metadata, details });
  }

  /** It is no edit, and so leaves the dates alone. */
  changeMetadata(metadata: Partial<Metadata>): void {
    Object.assign(this.item!, metadata);
    this.record([{ type: 'metadata', metadata }]);
  }

  /** Starts the item afresh in memory. The next save removes all that it was before. */
  restart(item: Item | null): Promise<void> {
    return this.writes.run(() => {
      this.takeOn(item);
      this.needsCheckpoint = item !== null;
    });
  }

  /** Resolves once all that was recorded before the call is on disk. */
  save(): Promise<void> {
    return this.writes.run(async () => {
      try {
        await this.writeUnsaved();
      } catch (error) {
        if (!(error instanceof FileCutShort)) throw error;
        this.needsCheckpoint = true;
        await this.writeUnsaved();
      }
    });
  }

  /** If the file no longer holds what was saved, the next save writes the item whole from memory. */
  async checkFile(): Promise<void> {
    const { savedAs, item } = this;
    if (!savedAs || !item) return;
    const found = await this.files.list(this.id).catch(() => []);
    if (!found.some(({ path, size }) => path === savedAs.path && size >= savedAs.size))
      this.needsCheckpoint = true;
  }

  /** Puts another item in this one's place. If that cannot be written, nothing changes. */
  replace(item: Item): Promise<void> {
    return this.writes.run(async () => {
      if (this.item) await this.files.remove(thumbnailPath(this.id));
      await this.replaceFiles(item, this.newPause());
      this.takeOn(item);
    });
  }

  /**
   * Folds the log into a new checkpoint, while edits go on being saved to the old one. That stays
   * until the next `tidy`, because a device gives no way to know when the new one is safe from a
   * power cut.
   */
  async compact(pause: Pause): Promise<void> {
    const meanwhile: Uint8Array[] = (this.meanwhile = []);
    const copy = copyOf(this.item!);
    try {
      await this.tidy();
      const checkpointEnd = await this.generations.writePart(copy, this.end, pause);
      await this.writes.run(async () => {
        const count = this.unsaved.length;
        this.moveTo(await this.generations.commitPart(checkpointEnd, meanwhile));
        this.unsaved.splice(0, count);
      });
    } catch {
      // Nothing is lost: the log stays as it is until it has grown as much again.
      this.failedCompactionAt = this.end.size;
      await this.generations.dropPart();
    } finally {
      this.meanwhile = null;
    }
  }

  /** Removes older generations and stopped writes. Whatever resists is tried again at next launch. */
  async tidy(item = this.item): Promise<void> {
    if (this.needsCheckpoint) return;
    const needed = [this.end.generation, ...(item?.damage.kept ?? [])];
    await this.generations.removeAllBut(needed, item).catch(() => {});
  }

  private takeOn(item: Item | null): void {
    this.stopRecording?.();
    this.item = item;
    this.unsaved = [];
    this.stopRecording = item?.draft.onEdit((changes) => {
      item.updatedAt = this.dateAfter(item);
      // By the clock alone, so that one wrong date is not handed on.
      item.writtenAt = Math.min(item.updatedAt, this.dateAfter(null));
      this.record(changes);
    });
  }

  private record(payloads: readonly Payload[]): void {
    for (const body of encodeTransaction(this.item!, payloads)) {
      this.unsaved.push(body);
      this.meanwhile?.push(body);
    }
  }

  private async writeUnsaved(): Promise<void> {
    const count = this.unsaved.length;
    const tail = this.unsavedTail;
    if (tail) {
      await this.files.append(tail.path, tail.bytes, tail.offset);
      this.end = advanced(this.end, tail.bytes, count);
    } else if (this.needsCheckpoint) {
      if (this.meanwhile) throw new Error('A compaction is writing the next generation');
      await this.replaceFiles(copyOf(this.item!));
    } else if (count > 0) {
      this.moveTo(await this.generations.write(copyOf(this.item!), this.end));
    }
    this.unsaved.splice(0, count);
  }

  /** Writes a new generation, and removes those before it. */
  private async replaceFiles(item: Item, pause?: Pause): Promise<void> {
    this.moveTo(await this.generations.write(item, this.end, pause));
    // The first generation leaves nothing behind.
    if (this.end.generation > 1) await this.tidy(item);
  }

  private moveTo(end: JournalEnd): void {
    this.end = end;
    this.needsCheckpoint = this.isOutdated = false;
    this.cutFrom = undefined;
    this.failedCompactionAt = 0;
  }
}
