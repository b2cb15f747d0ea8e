import { TaskQueue } from '@/platform/scheduling/taskQueue';
import type { Unlock } from '@/platform/windows/windowsContract';
import { StorageError } from '../errors';
import { isId } from '../format/metadata';

/** Runs the tasks of each item one at a time, in the order given. */
export class ItemQueues {
  private readonly busy = new Map<string, { queue: TaskQueue; length: number }>();

  isBusy(id: string): boolean {
    return this.busy.has(id);
  }

  async run<Result>(id: string, task: () => Promise<Result>): Promise<Result> {
    if (!isId(id)) throw new StorageError('missing');
    const waiting = this.busy.get(id) ?? { queue: new TaskQueue(), length: 0 };
    this.busy.set(id, waiting);
    waiting.length++;
    try {
      return await waiting.queue.run(task);
    } finally {
      if (--waiting.length === 0) this.busy.delete(id);
    }
  }

  /** Does `work` with all these items locked and their queues stopped, or not at all. */
  async whileBlocked(
    ids: readonly string[],
    lock: (id: string) => Promise<Unlock | null>,
    work: () => Promise<void>,
  ): Promise<void> {
    let finish = () => {};
    const finished = new Promise<void>((resolve) => (finish = resolve));
    const block = (id: string) =>
      new Promise<Unlock | null>((resolve, reject) => {
        this.run(id, async () => {
          const unlock = await lock(id);
          resolve(unlock);
          await finished;
          unlock?.();
        }).catch(reject);
      });
    try {
      if ((await Promise.all(ids.map(block))).includes(null))
        throw new StorageError('openElsewhere');
      await work();
    } finally {
      finish();
    }
  }
}
