import type { Contents } from './contents';
import { entryOf, unknownEntry, type Entry } from './entry';
import type { Files } from './filesContract';
import type { Tail, Unclaim, Windows } from './hostContract';
import { isOutOfSpace } from './isOutOfSpace';
import { Journal } from './journal';
import { groupByItem, oldestFirst } from './paths';
import { recover } from './recovery';
import { Refusal } from './refusal';
import { isId } from './schema';
import { Turns } from './turns';

export type SaveFailure = 'full' | 'other';

interface Held {
  journal: Journal;
  unclaim: Unclaim;
  failure: SaveFailure | null;
}

/**
 * Hands out items to one piece of work at a time, in one window at a time. An item stays in memory,
 * and claimed, for as long as it is open in the editor or has anything unsaved.
 */
export class Library {
  readonly entries = new Map<string, Entry>();
  /** The documents that an editor shows. */
  readonly opened = new Set<string>();
  private readonly held = new Map<string, Held>();
  private readonly turns = new Map<string, Turns>();
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly files: Files,
    private readonly windows: Windows,
    private readonly clock: () => number = () => Date.now(),
  ) {}

  get failure(): SaveFailure | null {
    const failures = [...this.held.values()].map(({ failure }) => failure);
    return failures.includes('full') ? 'full' : (failures.find(Boolean) ?? null);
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

  /** Every edit gets a later date than the last, whatever the clock says, so a date names a version. */
  dateAfter(contents: Contents | null): number {
    return Math.max(this.clock(), (contents?.updatedAt ?? 0) + 1);
  }

  /** Lets `work` change an item, then saves it. A failed save shows in `failure`, and does not reject. */
  use<Result>(id: string, work: (journal: Journal) => Result | Promise<Result>): Promise<Result> {
    return this.inTurn(id, async () => {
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
          held.unclaim();
        }
        this.publish(id, entryOf(journal));
        if (JSON.stringify(journal.savedAs) !== before) this.windows.announce();
      }
    });
  }

  /** Saves a held item without waiting for its turn, so that no other work delays a stroke. */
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

  /** An item as it is now, unsaved work included. It needs no claim, and also renews its entry. */
  read(id: string): Promise<Contents | null> {
    return this.inTurn(id, async () => {
      const journal = this.held.get(id)?.journal ?? (await this.load(id));
      this.publish(id, entryOf(journal));
      return journal.contents?.copy() ?? null;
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
    // Each item's turn is kept until the end, so that no waiting work writes it back.
    const stall = (id: string) =>
      new Promise<Unclaim | null>((resolve, reject) => {
        this.inTurn(id, async () => {
          const unclaim = this.held.has(id) ? () => {} : await this.windows.claim(id);
          resolve(unclaim);
          await erased;
          unclaim?.();
        }).catch(reject);
      });
    try {
      if ((await Promise.all([...ids].map(stall))).includes(null))
        throw new Refusal('openElsewhere');
      for (const { journal, unclaim } of this.held.values()) {
        await journal.restart(null);
        unclaim();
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

  private inTurn<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
    if (!isId(id)) return Promise.reject(new Refusal('missing'));
    if (!this.turns.has(id)) this.turns.set(id, new Turns());
    return this.turns.get(id)!.take(task);
  }

  private async hold(id: string): Promise<Held> {
    const unclaim = await this.windows.claim(id);
    if (!unclaim) throw new Refusal('openElsewhere');
    try {
      const held = { journal: await this.load(id), unclaim, failure: null };
      if (held.journal.contents) await held.journal.tidy();
      this.held.set(id, held);
      return held;
    } catch (error) {
      unclaim();
      throw error;
    }
  }

  private async load(id: string): Promise<Journal> {
    const lastKnown = this.entries.get(id) ?? unknownEntry(id, this.clock());
    return new Journal(this.files, id, await recover(this.files, id, lastKnown));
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
