import '@/platform/scheduling/loadAhead';
import type { FileEntry, Files, Tail } from '@/platform/files/filesContract';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { inSlices, type Steps } from '@/work/steps';
import type { Pause } from '@/platform/scheduling/timeSlices';
import type { Unlock, Windows } from '@/platform/windows/windowsContract';
import { StorageError } from '../errors';
import { copyOf, type Item } from '../format/item';
import { Journal } from '../journal/journal';
import { groupingByItem, oldestFirst } from '../journal/paths';
import { recover, standInFor } from '../journal/recovery';
import { entryOf, unknownEntry, type Entry } from './entry';
import { ItemQueues } from './itemQueues';

/** Long enough for another window to finish a rename, or to close. */
const LOCK_WAIT_MS = 1500;

export type SaveFailure = 'full' | 'other';

interface Held {
  journal: Journal;
  unlock: Unlock;
  failure: SaveFailure | null;
}

interface LibraryOptions {
  clock?: () => number;
  /** Gives the pause for reading, migrating, comparing or replacing one item. */
  newPause?: () => Pause;
}

/**
 * Hands out items to one piece of work at a time, in one window at a time. An item stays in memory,
 * and locked, for as long as it is open in the editor or has anything unsaved.
 */
export class Library {
  readonly entries = new Map<string, Entry>();
  /** The documents that an editor shows. */
  readonly opened = new Set<string>();
  /** The items that could not be read when that was last tried. */
  readonly unreadable = new Set<string>();
  private readonly held = new Map<string, Held>();
  private readonly queues = new ItemQueues();
  private readonly backgroundWork = new ItemQueues();
  private readonly listeners = new Set<() => void>();
  private readonly itemListeners = new Set<(id: string, item: Item | null) => void>();
  readonly clock: () => number;
  readonly newPause: () => Pause;

  constructor(
    readonly files: Files,
    readonly windows: Windows,
    { clock = () => Date.now(), newPause = () => async () => {} }: LibraryOptions = {},
  ) {
    this.clock = clock;
    this.newPause = newPause;
  }

  get failure(): SaveFailure | null {
    const failures = [...this.held.values()].map(({ failure }) => failure);
    return failures.includes('full') ? 'full' : (failures.find(Boolean) ?? null);
  }

  /** The items whose last save failed. */
  get failedIds(): string[] {
    return [...this.held].filter(([, { failure }]) => failure).map(([id]) => id);
  }

  get hasUnsavedWork(): boolean {
    return [...this.held.values()].some(({ journal }) => !journal.isSaved);
  }

  get unsavedTails(): Tail[] {
    return [...this.held.values()].flatMap(({ journal }) => journal.unsavedTail ?? []);
  }

  /** Calls `listener` whenever entries or `failure` change, until the returned function is called. */
  onChange(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Shows `listener` each item that has just been used or read, to spare it reading the item again. */
  onItem(listener: (id: string, item: Item | null) => void): void {
    this.itemListeners.add(listener);
  }

  /** Every edit gets a later date than the last, whatever the clock says. */
  readonly dateAfter = (item: Item | null) => Math.max(this.clock(), (item?.updatedAt ?? 0) + 1);

  inSlices<Result>(steps: Steps<Result>): Promise<Result> {
    return inSlices(steps, this.newPause());
  }

  async filesByItem(): Promise<Map<string, FileEntry[]>> {
    return this.inSlices(groupingByItem(await this.files.list()));
  }

  /** Lets `work` change an item, then saves it. A failed save shows in `failure`, and does not reject. */
  use<Result>(
    id: string,
    work: (journal: Journal) => Result | Promise<Result>,
    { evenIfUnreadable = false } = {},
  ): Promise<Result> {
    return this.queues.run(id, async () => {
      const held = this.held.get(id) ?? (await this.hold(id, evenIfUnreadable));
      const { journal } = held;
      const before = JSON.stringify(this.entries.get(id)?.savedAs);
      try {
        return await work(journal);
      } finally {
        if (!journal.isSaved) this.publish(id, entryOf(journal));
        await this.save(journal);
        if (journal.isSaved && !this.opened.has(id) && !this.backgroundWork.isBusy(id)) {
          this.held.delete(id);
          held.unlock();
        }
        this.publish(id, entryOf(journal));
        this.itemListeners.forEach((listener) => listener(id, journal.item));
        if (JSON.stringify(journal.savedAs) !== before) this.windows.announce();
      }
    });
  }

  /** Keeps a held item in memory for long work, which lets other work in between its own uses. */
  async inBackground(id: string, work: () => Promise<void>): Promise<void> {
    await this.backgroundWork.run(id, work).finally(() => this.use(id, () => {}));
  }

  /** Saves a held item without waiting in its queue, so that no other work delays a stroke. */
  async save(journal: Journal): Promise<void> {
    const failure = await journal.save().then(
      () => null,
      (error: unknown) => (isOutOfSpace(error) ? 'full' : 'other'),
    );
    const held = this.held.get(journal.id);
    if (!held || held.failure === failure) return;
    held.failure = failure;
    this.notify();
  }

  async saveAll(): Promise<void> {
    await Promise.allSettled(
      [...this.held.keys()].map((id) => this.use(id, (journal) => journal.checkFile())),
    );
  }

  /** An item as it is now, unsaved work included. It needs no lock, and also renews its entry. */
  read(id: string): Promise<Item | null> {
    return this.queues.run(id, async () => {
      const journal = this.held.get(id)?.journal ?? (await this.load(id));
      this.publish(id, entryOf(journal));
      this.itemListeners.forEach((listener) => listener(id, journal.item));
      return journal.item && copyOf(journal.item);
    });
  }

  /** Takes an entry from the index, unless this window knows better. */
  adopt(entry: Entry): void {
    if (!this.held.has(entry.id)) this.publish(entry.id, entry);
  }

  /** Removes every file, unless another window is using one. */
  async erase(): Promise<void> {
    const ids = new Set([...(await this.filesByItem()).keys(), ...this.entries.keys()]);
    const lock = async (id: string) =>
      this.held.has(id) ? () => {} : this.windows.lock(id, LOCK_WAIT_MS);
    const removeAll = async () => {
      for (const { journal, unlock } of this.held.values()) {
        await journal.restart(null);
        unlock();
      }
      this.held.clear();
      // First, so that an index saved meanwhile lists nothing.
      this.entries.clear();
      for (const { path } of oldestFirst(await this.files.list())) await this.files.remove(path);
    };
    try {
      // So that no waiting work writes an item back.
      await this.queues.whileBlocked([...ids], lock, removeAll);
    } finally {
      this.notify();
      this.windows.announce();
    }
  }

  private async hold(id: string, evenIfUnreadable: boolean): Promise<Held> {
    const unlock = await this.windows.lock(id, LOCK_WAIT_MS);
    if (!unlock) throw new StorageError('openElsewhere');
    try {
      const journal = await this.load(id, evenIfUnreadable);
      const isRead = !this.unreadable.has(id);
      // Migrating is compacting, so a kill or a full disk leaves the old file as the truth.
      if (isRead && journal.isOutdated && journal.isSaved) await journal.compact(this.newPause());
      else if (journal.item) await journal.tidy();
      const held = { journal, unlock, failure: null };
      this.held.set(id, held);
      return held;
    } catch (error) {
      unlock();
      throw error;
    }
  }

  private async load(id: string, evenIfUnreadable = false): Promise<Journal> {
    const lastKnown = this.entries.get(id) ?? unknownEntry(id, this.clock());
    try {
      const recovered = await recover(this.files, id, lastKnown, this.newPause());
      this.unreadable.delete(id);
      return new Journal(this.files, id, recovered, this.dateAfter, this.newPause);
    } catch (error) {
      this.unreadable.add(id);
      this.notify();
      // A newer format is no damage, and is left as it is.
      if (!evenIfUnreadable || error instanceof StorageError) throw error;
      const standIn = await standInFor(this.files, id, lastKnown);
      return new Journal(this.files, id, standIn, this.dateAfter, this.newPause);
    }
  }

  private publish(id: string, entry: Entry | null): void {
    if (JSON.stringify(entry) === JSON.stringify(this.entries.get(id) ?? null)) return;
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);
    this.notify();
  }

  private notify(): void {
    this.listeners.forEach((listener) => listener());
  }
}
