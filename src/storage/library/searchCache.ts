import { str as crc32 } from 'crc-32';
import * as z from '@/schema/zod';
import { searchable, type TypedText } from '@/notebook/search';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { jsonList } from '../format/json';
import { cacheFile } from './cacheFile';
import type { Library } from './library';

const FOLDER = 'search';
/** Documents share a file by the first digit of their id: few files to read, and little to rewrite. */
const SHARDS = Array.from('0123456789abcdef');

const cachedTextSchema = z.object({ id: z.string(), version: z.string(), text: z.string() });
type CachedText = z.infer<typeof cachedTextSchema>;
const shardJson = jsonList(cachedTextSchema);

/** A file's name says which versions it holds, so an outdated one is known without reading it. */
function pathOf(shard: string, held: readonly Omit<CachedText, 'text'>[]): string | null {
  const versions = held.map(({ id, version }) => `${id} ${version}`).sort();
  return held.length > 0 ? `${FOLDER}/${shard}.${crc32(versions.join()) >>> 0}` : null;
}

/**
 * The typed text of every listed document, kept so that a search reads no journals. A text counts
 * only while its version is the library's. The library must have been scanned before any call.
 */
export class SearchCache {
  private readonly texts = new Map<string, CachedText>();
  private readonly searchables = new WeakMap<CachedText, TypedText>();
  /** One change of the files at a time, so that none writes back what another removed. */
  private readonly changes = new TaskQueue();

  constructor(private readonly library: Library) {
    library.onItem((id, item) => {
      const version = this.versionOf(id);
      if (!item || !version) return void this.texts.delete(id);
      if (this.texts.get(id)?.version === version) return;
      this.texts.set(id, {
        id,
        version,
        text: item.draft.blocks.map(({ text }) => text).join('\n'),
      });
    });
  }

  /** The text of each document as it is now, by id. */
  async read(pause: Pause): Promise<Map<string, TypedText>> {
    const paths = await this.paths().catch(() => []);
    const found = new Map<string, TypedText>();
    for (const shard of SHARDS) {
      for (const cached of await this.gather(shard, paths, pause)) {
        const { id, text } = cached;
        const typed = this.searchables.get(cached) ?? { text, searchable: searchable(text) };
        this.searchables.set(cached, typed);
        found.set(id, typed);
        await pause();
      }
    }
    return found;
  }

  /** Removes every file that may hold text that is gone. It needs no room, and reads no journal. */
  prune(): Promise<void> {
    return this.changes.run(async () => {
      const pause = this.library.newPause();
      for (const path of await this.paths()) {
        await pause();
        const shard = path.charAt(FOLDER.length + 1);
        if (path === pathOf(shard, this.listedIn(shard))) continue;
        await this.takeFrom(path);
        await this.library.files.remove(path);
      }
      for (const id of this.texts.keys()) if (!this.isListed(id)) this.texts.delete(id);
    });
  }

  /** Writes the files that are missing or outdated. */
  async save(pause: Pause): Promise<void> {
    const paths = await this.paths();
    for (const shard of SHARDS) {
      const [listed, stored] = [this.listedIn(shard), inShard(paths, shard)];
      if (listed.length + stored.length === 0) continue;
      await pause();
      if (stored.join() === pathOf(shard, listed)) continue;
      await this.gather(shard, paths, pause);
      await this.changes.run(() => this.write(shard));
    }
  }

  private isListed(id: string): boolean {
    return this.library.entries.get(id)?.details.kind === 'document';
  }

  /** An edit changes the date. A restore, sync or repair may keep that, but starts a new journal. */
  private versionOf(id: string): string | null {
    const entry = this.library.entries.get(id);
    if (!entry || !this.isListed(id)) return null;
    return `${entry.updatedAt} ${entry.savedAs?.path.slice(id.length) ?? 'unsaved'}`;
  }

  private listedIn(shard: string) {
    return [...this.library.entries.keys()]
      .filter((id) => id[0] === shard)
      .flatMap((id) => {
        const version = this.versionOf(id);
        return version ? { id, version } : [];
      });
  }

  private knownIn(shard: string): CachedText[] {
    return this.listedIn(shard).flatMap(({ id }) => this.known(id) ?? []);
  }

  private known(id: string): CachedText | null {
    const cached = this.texts.get(id);
    return cached?.version === this.versionOf(id) ? cached : null;
  }

  private async paths(): Promise<string[]> {
    return (await this.library.files.list(FOLDER)).map(({ path }) => path);
  }

  /** From memory, then from the shard's file, and last from the documents themselves. */
  private async gather(shard: string, paths: readonly string[], pause: Pause) {
    const missing = this.listedIn(shard).filter(({ id }) => !this.known(id));
    if (missing.length > 0) for (const path of inShard(paths, shard)) await this.takeFrom(path);
    for (const { id } of missing) {
      if (this.known(id)) continue;
      // One that cannot be read is still found by its title.
      await this.library.read(id).catch(() => {});
      await pause();
    }
    return this.knownIn(shard);
  }

  private async takeFrom(path: string): Promise<void> {
    const { files } = this.library;
    const stored = await cacheFile(this.library, path, shardJson).read();
    // Left there, a torn file's name would pass it off as current.
    if (!stored) return files.remove(path).catch(() => {});
    for (const cached of stored) {
      const { id, version } = cached;
      if (version === this.versionOf(id) && !this.known(id)) this.texts.set(id, cached);
    }
  }

  private async write(shard: string): Promise<void> {
    const { library } = this;
    for (const old of inShard(await this.paths(), shard)) await library.files.remove(old);
    const known = this.knownIn(shard);
    const path = pathOf(shard, known);
    // Writing that waits for room comes first.
    if (!path || library.failure) return;
    const areStillListed = () => known.every(({ id }) => this.isListed(id));
    await cacheFile(library, path, shardJson).write(known, areStillListed);
  }
}

const inShard = (paths: readonly string[], shard: string) =>
  paths.filter((path) => path.startsWith(`${FOLDER}/${shard}`));
