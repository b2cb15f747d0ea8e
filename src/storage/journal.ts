import { encodeChange, type Change } from './change';
import { checkpointOf, type Pause } from './checkpoint';
import type { Contents } from './contents';
import type { Files } from './filesContract';
import { framed } from './frames';
import type { Tail } from './hostContract';
import { isOutOfSpace } from './isOutOfSpace';
import { journalPath, leftovers, oldestFirst, partPath, thumbnailPath } from './paths';
import type { JournalEnd, Recovered } from './recovery';
import type { Notes } from './schema';
import { Turns } from './turns';

/** Compaction waits for a log of this size, and of this share of its checkpoint. */
const SMALLEST_LOG = 1 << 17;
const LOG_SHARE = 1 / 8;

const NO_FILE: JournalEnd = { generation: 0, size: 0, checkpointSize: 0, nextNumber: 0 };

/**
 * One item, in memory and on disk. A change takes effect in memory at once and is then appended.
 * No byte of a journal is ever written twice: anything else makes a new generation beside it.
 */
export class Journal {
  /** Null while there is no such item. */
  contents: Contents | null;
  private end: JournalEnd;
  /** The file cannot be appended to, since it is missing, damaged or holds what was deleted. */
  private needsCheckpoint: boolean;
  private unsaved: Uint8Array[] = [];
  /** Records made since a running compaction took its copy. */
  private meanwhile: Uint8Array[] | null = null;
  private failedCompactionAt = 0;
  private readonly writes = new Turns();

  constructor(
    private readonly files: Files,
    readonly id: string,
    recovered: Recovered | null,
  ) {
    this.contents = recovered?.contents ?? null;
    this.end = recovered?.end ?? NO_FILE;
    this.needsCheckpoint = recovered?.damaged ?? false;
  }

  get isSaved(): boolean {
    return !this.needsCheckpoint && this.unsaved.length === 0;
  }

  /** The file that holds exactly `contents`, if one does. */
  get savedAs() {
    const { generation, size } = this.end;
    return this.isSaved ? { path: journalPath(this.id, generation), size } : null;
  }

  /** What the next save will append, if it can. */
  get unsavedTail(): Tail | null {
    if (this.needsCheckpoint || this.unsaved.length === 0) return null;
    const { generation, size: offset, nextNumber } = this.end;
    return {
      path: journalPath(this.id, generation),
      offset,
      bytes: framed(this.unsaved, nextNumber),
    };
  }

  get isDueForCompaction(): boolean {
    const { size, checkpointSize } = this.end;
    const log = size - Math.max(checkpointSize, this.failedCompactionAt);
    return this.isSaved && log > Math.max(SMALLEST_LOG, checkpointSize * LOG_SHARE);
  }

  record(change: Change): void {
    const body = encodeChange(change);
    this.contents!.apply(change);
    this.unsaved.push(body);
    this.meanwhile?.push(body);
  }

  /** Records something that is no edit, and so leaves `updatedAt` alone. */
  note(notes: Notes): void {
    this.record(this.contents!.changeOf(notes));
  }

  /** Starts the item afresh in memory. The next save removes all that it was before. */
  restart(contents: Contents | null): Promise<void> {
    return this.writes.take(() => {
      this.contents = contents;
      this.unsaved = [];
      this.needsCheckpoint = contents !== null;
    });
  }

  /** Resolves once all that was recorded before the call is on disk. */
  save(): Promise<void> {
    return this.writes.take(async () => {
      const count = this.unsaved.length;
      const tail = this.unsavedTail;
      if (this.needsCheckpoint) {
        await this.writeGeneration(this.contents!.copy());
      } else if (tail) {
        await this.files.append(tail.path, tail.bytes);
        this.end = advanced(this.end, tail.bytes, count);
      }
      this.unsaved.splice(0, count);
    });
  }

  /** Puts other contents in this item's place. If that cannot be written, nothing changes. */
  replace(contents: Contents): Promise<void> {
    return this.writes.take(async () => {
      if (this.contents) await this.files.remove(thumbnailPath(this.id));
      await this.writeGeneration(contents);
      this.contents = contents;
      this.unsaved = [];
    });
  }

  /**
   * Folds the log into a new checkpoint, while edits go on being saved to the old one. That stays
   * until the next `tidy`, because a device gives no way to know when the new one is safe from a
   * power cut.
   */
  async compact(pause: Pause): Promise<void> {
    const meanwhile: Uint8Array[] = (this.meanwhile = []);
    const copy = this.contents!.copy();
    try {
      await this.tidy();
      const checkpointEnd = await this.writePart(copy, pause);
      await this.writes.take(async () => {
        const count = this.unsaved.length;
        const bytes = framed(meanwhile, checkpointEnd.nextNumber);
        const end = advanced(checkpointEnd, bytes, meanwhile.length);
        if (bytes.length > 0) await this.files.append(partPath(this.id), bytes);
        await this.commitPart(end);
        this.unsaved.splice(0, count);
      });
    } catch {
      // Nothing is lost: the log stays as it is until it has grown as much again.
      this.failedCompactionAt = this.end.size;
      await this.dropPart();
    } finally {
      this.meanwhile = null;
    }
  }

  /** Removes older generations and stopped writes. Whatever resists is tried again at next launch. */
  async tidy(contents = this.contents): Promise<void> {
    if (this.needsCheckpoint) return;
    const needed = [this.end.generation, ...(contents?.damage.kept ?? [])];
    try {
      const found = await this.files.list(this.id);
      for (const { path } of leftovers(this.id, found, needed)) await this.files.remove(path);
    } catch {}
  }

  private async writeGeneration(contents: Contents): Promise<void> {
    const write = async () => {
      try {
        await this.commitPart(await this.writePart(contents));
      } catch (error) {
        await this.dropPart();
        throw error;
      }
    };
    if (contents.subject.kind === 'deleted') {
      await this.files.remove(thumbnailPath(this.id));
      // Deleting is how a writer makes room, so it must not need any.
      await write().catch(async (error: unknown) => {
        if (!isOutOfSpace(error)) throw error;
        for (const { path } of oldestFirst(await this.files.list(this.id))) {
          await this.files.remove(path);
        }
        await write();
      });
    } else {
      await write();
    }
    // The first generation leaves nothing behind.
    if (this.end.generation > 1) await this.tidy(contents);
  }

  private async writePart(contents: Contents, pause?: Pause): Promise<JournalEnd> {
    const { subject, view, sync, damage } = contents;
    const extras = subject.kind === 'document' ? { view, sync, damage } : { sync, damage };
    let end = { ...NO_FILE, generation: this.end.generation + 1 };
    for (const slice of checkpointOf(contents, extras)) {
      const bytes = framed(slice, end.nextNumber);
      // The first slice replaces whatever a stopped write left.
      await this.files[end.size === 0 ? 'overwrite' : 'append'](partPath(this.id), bytes);
      end = advanced(end, bytes, slice.length);
      await pause?.();
    }
    return { ...end, checkpointSize: end.size };
  }

  private async commitPart(end: JournalEnd): Promise<void> {
    await this.files.rename(partPath(this.id), journalPath(this.id, end.generation));
    this.end = end;
    this.needsCheckpoint = false;
    this.failedCompactionAt = 0;
  }

  private dropPart(): Promise<void> {
    return this.files.remove(partPath(this.id)).catch(() => {});
  }
}

function advanced(end: JournalEnd, bytes: Uint8Array, frames: number): JournalEnd {
  return { ...end, size: end.size + bytes.length, nextNumber: end.nextNumber + frames };
}
