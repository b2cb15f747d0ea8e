import type { Pause } from '@/platform/scheduling/timeSlices';
import type { Library } from '@/storage';
import { syncRound, unsyncedIds } from './round';
import type { SyncStore } from './syncStore';

export type RunningStatus = 'syncing' | 'upToDate' | 'unavailable';

const AFTER_EDIT_MS = 5000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 300_000;
/** A call gets this long, plus the retry delay, so that a slow line gets there in the end. */
const PATIENCE_MS = 30_000;

class TooSlow extends Error {}

interface SyncOptions {
  library: Library;
  store: SyncStore;
  pause: Pause;
  onStatus(status: RunningStatus): void;
}

/** Syncs round after round, from the moment it is made until it is stopped. */
export class SyncEngine {
  private status: RunningStatus = 'syncing';
  private retryDelay = 0;
  private stopped = false;
  /** Ends the wait or the call to the store that is under way. */
  private interrupt = () => {};
  private readonly finished: Promise<void>;

  constructor(private readonly options: SyncOptions) {
    this.finished = this.run();
  }

  /** The store is never called again. It resolves once the library is no longer being changed. */
  stop(): Promise<void> {
    this.stopped = true;
    this.interrupt();
    return this.finished;
  }

  private async run(): Promise<void> {
    const { library } = this.options;
    const stopWatching = library.onChange(() => {
      if (this.status !== 'upToDate' || unsyncedIds(library).length === 0) return;
      this.show('syncing');
      this.interrupt();
    });
    this.show('syncing');
    while (!this.stopped) {
      this.show(await this.tryRound());
      if (this.status === 'upToDate') {
        this.retryDelay = 0;
        await this.rest(POLL_MS);
        if (this.status !== 'upToDate') await this.rest(AFTER_EDIT_MS);
      } else {
        this.retryDelay = Math.min(this.retryDelay * 2 || FIRST_RETRY_MS, SLOWEST_RETRY_MS);
        await this.rest(this.retryDelay);
      }
    }
    stopWatching();
  }

  private async tryRound(): Promise<RunningStatus> {
    const { library, store } = this.options;
    const patientStore: SyncStore = {
      status: () => this.call(() => store.status()),
      pullSince: (date) => this.call(() => store.pullSince(date)),
      push: (record, base) => this.call(() => store.push(record, base)),
    };
    const pause = async () => {
      await this.options.pause();
      if (this.stopped) throw new Error('Stopped');
    };
    try {
      if ((await patientStore.status()) === 'unavailable') return 'unavailable';
      // An idle poll leaves "Up to date" standing.
      if (this.status === 'unavailable' || unsyncedIds(library).length > 0) this.show('syncing');
      return (await syncRound(library, patientStore, pause)) ? 'upToDate' : 'syncing';
    } catch (error) {
      return error instanceof TooSlow ? 'syncing' : 'unavailable';
    }
  }

  private call<Answer>(ask: () => Promise<Answer>): Promise<Answer> {
    if (this.stopped) return Promise.reject(new Error('Stopped'));
    const giveUp = this.rest(PATIENCE_MS + this.retryDelay).then(() =>
      Promise.reject(new TooSlow()),
    );
    const endWait = this.interrupt;
    return Promise.race([new Promise<Answer>((resolve) => resolve(ask())), giveUp]).finally(
      endWait,
    );
  }

  private rest(milliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      if (this.stopped) return resolve();
      const timer = setTimeout(resolve, milliseconds);
      this.interrupt = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private show(status: RunningStatus): void {
    this.status = status;
    if (!this.stopped) this.options.onStatus(status);
  }
}
