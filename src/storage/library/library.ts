import type { Files, Tail } from '@/platform/files/filesContract';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import type { Pause } from '@/platform/scheduling/timeSlices';
import type { Unlock, Windows } from '@/platform/windows/windowsContract';
import { StorageError } from '../errors';
import { copyOf, type Item } from '../format/item';
import { isId } from '../format/metadata';
import { Journal } from '../journal/journal';
import { groupByItem, oldestFirst } from '../journal/paths';
import { recover } from '../journal/recovery';
import { entryOf, unknownEntry, type Entry } from './entry';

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
  /** Gives the pause for one migration. */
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
  private readonly held = new Map<string, Held>();
  private readonly queues = new Map<string, TaskQueue>();
  private readonly listeners = new Set<() => void>();
  private readonly itemListeners = new Set<(id: string, item: Item | null) => void>();
  private readonly clock: () => number;
  private readonly newPause: () => Pause;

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

  /** Lets `work` change an item, then saves it. A failed save shows in `failure`, and does not reject. */
  use<Result>(id: string, work: (journal: Journal) => Result | Promise<Result>): Promise<Result> {
    return this.enqueue(id, async () => {
      const held = this.held.get(id) ?? (await this.hold(id));
      const { journal } = held;
      const before = JSON.stringify(this.entries.get(id)?.savedAs);
      try {
        return await work(journal);
      } finally {
        if (!journal.isSaved) this.publish(id, entryOf(journal));
        await this.save(journal);
        if (journal.isSaved && !this.opened.has(id)) {
          this.held.delete(id);
          held.unlock();
        }
        this.publish(id, entryOf(journal));
        this.itemListeners.forEach((listener) => listener(id, journal.item));
        if (JSON.stringify(journal.savedAs) !== before) this.windows.announce();
      }
    });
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
    await Promise.allSettled([...this.held.keys()].map((id) => this.use(id, () => {})));
  }

  /** An item as it is now, unsaved work included. It needs no lock, and also renews its entry. */
  read(id: string): Promise<Item | null> {
    return this.enqueue(id, async () => {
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
    const ids = new Set([...groupByItem(await this.files.list()).keys(), ...this.entries.keys()]);
    let finish = () => {};
    const erased = new Promise<void>((resolve) => (finish = resolve));
    // Each item's queue is blocked until the end, so that no waiting work writes it back.
    const block = (id: string) =>
      new Promise<Unlock | null>((resolve, reject) => {
        this.enqueue(id, async () => {
          const unlock = this.held.has(id) ? () => {} : await this.windows.lock(id, LOCK_WAIT_MS);
          resolve(unlock);
          await erased;
          unlock?.();
        }).catch(reject);
      });
    try {
      if ((await Promise.all([...ids].map(block))).includes(null))
        throw new StorageError('openElsewhere');
      for (const { journal, unlock } of this.held.values()) {
        await journal.restart(null);
        unlock();
      }
      this.held.clear();
      // First, so that an index saved meanwhile lists nothing.
      this.entries.clear();
      for (const { path } of oldestFirst(await this.files.list())) await this.files.remove(path);
    } finally {
      finish();
      this.notify();
      this.windows.announce();
    }
  }

  private enqueue<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
    if (!isId(id)) return Promise.reject(new StorageError('missing'));
    if (!this.queues.has(id)) this.queues.set(id, new TaskQueue());
    return this.queues.get(id)!.run(task);
  }

  private async hold(id: string): Promise<Held> {
    const unlock = await this.windows.lock(id, LOCK_WAIT_MS);
    if (!unlock) throw new StorageError('openElsewhere');
    try {
      const journal = await this.load(id);
      // Migrating is compacting, so a kill or a full disk leaves the old file as the truth.
      if (journal.isOutdated && journal.isSaved) await journal.compact(this.newPause());
      else if (journal.item) await journal.tidy();
      const held = { journal, unlock, failure: null };
      this.held.set(id, held);
      return held;
    } catch (error) {
      unlock();
      throw error;
    }
  }

  private async load(id: string): Promise<Journal> {
    const lastKnown = this.entries.get(id) ?? unknownEntry(id, this.clock());
    const recovered = await recover(this.files, id, lastKnown, this.newPause());
    return new Journal(this.files, id, recovered, this.dateAfter);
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
