import { joinBytes } from '../../src/platform/bytes';
import { FileCutShort, type Files } from '../../src/platform/files/filesContract';
import { windows } from '../../src/platform/windows/windows';
import { Library } from '../../src/storage/library/library';
import { scan, sweep } from '../../src/storage/library/libraryIndex';

/** A disk in memory that can fill up, and can kill its app at any byte of any write. */
export class MemoryDisk {
  stored = new Map<string, Uint8Array>();
  capacity = Infinity;
  /** Called before each write. Returning a share from 0 to 1 kills the app that far into it. */
  killer: (operation: string, path: string) => number | undefined = () => undefined;
  /** Paths that fail to be read, as on a bad sector. */
  unreadable = new Set<string>();
  reads: string[] = [];
  bytesWritten = 0;
  private life = 0;
  private locks = new Set<string>();

  get used() {
    return [...this.stored.values()].reduce((sum, bytes) => sum + bytes.length, 0);
  }

  get paths() {
    return [...this.stored.keys()].sort();
  }

  holds(text: string) {
    return [...this.stored.values()].some((bytes) => Buffer.from(bytes).includes(text));
  }

  /** Ends every window. What they try afterwards fails and changes nothing. */
  kill() {
    this.life++;
    this.locks = new Set();
  }

  /** A new window on this disk, started as the app starts. */
  async launch(clock?: () => number) {
    const library = new Library(this.files(), this.windows(), { clock });
    await scan(library);
    await sweep(library);
    return library;
  }

  files(): Files {
    const { life, stored } = this;
    const live = () => {
      if (life !== this.life) throw new Error('Killed');
    };
    const write = async (operation: string, path: string, act: (share: number) => void) => {
      live();
      const share = this.killer(operation, path);
      if (share !== undefined) this.kill();
      act(share ?? 1);
      live();
    };
    const add = (path: string, bytes: Uint8Array, share: number) => {
      const room = Math.max(0, this.capacity - this.used);
      const taken = bytes.subarray(0, Math.min(Math.round(bytes.length * share), room));
      stored.set(path, joinBytes([stored.get(path) ?? new Uint8Array(), taken]));
      this.bytesWritten += taken.length;
      if (bytes.length > room) throw new Error('write failed: ENOSPC (No space left on device)');
    };
    return {
      list: async (folder?: string) => {
        live();
        return [...stored]
          .filter(([path]) => !folder || path.startsWith(`${folder}/`))
          .map(([path, bytes]) => ({ path, size: bytes.length }));
      },
      read: async (path: string) => {
        live();
        this.reads.push(path);
        if (this.unreadable.has(path)) throw new Error('Input/output error');
        return stored.get(path)?.slice() ?? null;
      },
      append: (path, bytes, leastSize = 0) =>
        write('append', path, (share) => {
          if ((stored.get(path)?.length ?? 0) < leastSize) throw new FileCutShort();
          add(path, bytes, share);
        }),
      overwrite: (path, bytes) =>
        write('overwrite', path, (share) => {
          stored.delete(path);
          add(path, bytes, share);
        }),
      rename: (path, to) =>
        write('rename', path, (share) => {
          if (!stored.has(path) || stored.has(to)) throw new Error('Cannot rename');
          if (share < 0.5) return;
          stored.set(to, stored.get(path)!);
          stored.delete(path);
        }),
      remove: (path) => write('remove', path, (share) => share >= 0.5 && stored.delete(path)),
    };
  }

  windows() {
    const { locks } = this;
    return {
      ...windows,
      lock: async (id: string) =>
        locks.has(id) ? null : locks.add(id) && (() => locks.delete(id)),
    };
  }
}
