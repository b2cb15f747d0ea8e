import { randomUUID } from 'expo-crypto';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPTransaction } from 'idb';
import { joinBytes } from '../bytes';
import { FileCutShort, type FileEntry, type Files } from './filesContract';
import { isOutOfSpace } from './isOutOfSpace';
import { pageLeft } from '../windows/pageLeft';
import { withKeptTails } from './unsavedTails';

/** A file's chunks are keyed by `key` and offset, so that renaming it moves no data. */
interface StoredFile extends FileEntry {
  key: string;
}

interface Schema extends DBSchema {
  files: { key: string; value: StoredFile };
  chunks: { key: [string, number]; value: Uint8Array };
}

const STORES = ['files', 'chunks'] as const;
type Writing = IDBPTransaction<Schema, typeof STORES, 'readwrite'>;
type Reading = IDBPTransaction<Schema, typeof STORES>;

let connection: Promise<IDBPDatabase<Schema>> | undefined;
/** Lets an append be sent in one go, with no answer to wait for, so that a closing tab completes it. */
const lastSeen = new Map<string, StoredFile>();

const disconnectListeners = new Set<() => void>();
/** Each fails one piece of work that is under way. */
const interruptions = new Set<(error: Error) => void>();

/** The next connection may find other files than this one knew, or none. */
function disconnect(): void {
  connection?.then((opened) => opened.close()).catch(() => {});
  connection = undefined;
  lastSeen.clear();
}

function reportDisconnection(): void {
  disconnect();
  disconnectListeners.forEach((listener) => listener());
}

/** Chromium gives no answer to a transaction that was committing when it cleared the site. */
function reportTermination(): void {
  interruptions.forEach((interrupt) => interrupt(new Error('The browser closed the database')));
  reportDisconnection();
}

function unlessTerminated<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    interruptions.add(reject);
    void work.then(resolve, reject).then(() => interruptions.delete(reject));
  });
}

// An open connection would hold up another page that upgrades or deletes the database.
pageLeft.addEventListener('abort', disconnect);

/** A page that has been left answers no request, so its transaction would never end. */
function abortOnLeaving<Transaction extends Pick<Writing, 'abort' | 'done'>>(begun: Transaction) {
  const abort = () => {
    try {
      begun.abort();
    } catch {
      // It is already committing, and needs nothing more from this page.
    }
  };
  const forget = () => pageLeft.removeEventListener('abort', abort);
  pageLeft.addEventListener('abort', abort);
  begun.done.then(forget, forget);
  return begun;
}

async function database() {
  pageLeft.throwIfAborted();
  connection ??= openDB<Schema>('library', 1, {
    upgrade(created, _from, _to, upgrading) {
      abortOnLeaving(upgrading);
      created.createObjectStore('files', { keyPath: 'path' });
      created.createObjectStore('chunks');
    },
    blocking: reportDisconnection,
    terminated: reportTermination,
  }).catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return connection;
}

/** A connection can break with no event, as Safari's does, so a failure is followed by a new one. */
async function connected<Result>(work: (opened: IDBPDatabase<Schema>) => Promise<Result>) {
  try {
    return await unlessTerminated(work(await database()));
  } catch (error) {
    if (!isOutOfSpace(error)) disconnect();
    throw error;
  }
}

function transact<Result>(
  work: (writing: Writing) => Promise<Result>,
  durability: IDBTransactionDurability = 'relaxed',
): Promise<Result> {
  return connected(async (opened) => {
    const writing = abortOnLeaving(opened.transaction(STORES, 'readwrite', { durability }));
    try {
      return (await Promise.all([work(writing), writing.done]))[0];
    } catch (error) {
      // Requests only report that they were aborted; the transaction knows why.
      throw writing.error ?? error;
    }
  });
}

/** Tried twice, since only failed writes are retried by their callers. */
function query<Result>(work: (reading: Reading) => Promise<Result>): Promise<Result> {
  const attempt = () => connected((opened) => work(abortOnLeaving(opened.transaction(STORES))));
  return attempt().catch(attempt);
}

const chunksOf = ({ key }: StoredFile) => IDBKeyRange.bound([key, 0], [key, Infinity]);
const emptyFile = (path: string): StoredFile => ({ path, key: randomUUID(), size: 0 });

async function addChunk(writing: Writing, file: StoredFile, bytes: Uint8Array) {
  const longer = { ...file, size: file.size + bytes.length };
  const requests = [
    // A copy, because storing a view would store the whole buffer behind it.
    writing.objectStore('chunks').put(bytes.slice(), [file.key, file.size]),
    writing.objectStore('files').put(longer),
  ];
  writing.commit();
  await Promise.all(requests);
  return longer;
}

async function dropFile(writing: Writing, path: string) {
  lastSeen.delete(path);
  const file = await writing.objectStore('files').get(path);
  if (!file) return;
  await writing.objectStore('chunks').delete(chunksOf(file));
  await writing.objectStore('files').delete(path);
}

export const files: Files = withKeptTails({
  async list(folder) {
    const range = folder ? IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`) : undefined;
    const found = await query((reading) => reading.objectStore('files').getAll(range));
    return found.map(({ path, size }) => ({ path, size }));
  },
  read: (path) =>
    query(async (reading) => {
      const file = await reading.objectStore('files').get(path);
      if (!file) return null;
      lastSeen.set(path, file);
      return joinBytes(await reading.objectStore('chunks').getAll(chunksOf(file)));
    }),
  async append(path, bytes, leastSize = 0) {
    const longer = await transact(async (writing) => {
      const file = lastSeen.get(path) ?? (await writing.objectStore('files').get(path));
      if ((file?.size ?? 0) < leastSize) throw new FileCutShort();
      return addChunk(writing, file ?? emptyFile(path), bytes);
    });
    lastSeen.set(path, longer);
  },
  overwrite: (path, bytes) =>
    transact(async (writing) => {
      await dropFile(writing, path);
      await addChunk(writing, emptyFile(path), bytes);
    }),
  async rename(path, to) {
    const renamed = await transact(async (writing) => {
      const names = writing.objectStore('files');
      const file = await names.get(path);
      if (!file) throw new Error(`No file at ${path}`);
      await names.add({ ...file, path: to });
      await names.delete(path);
      return { ...file, path: to };
    }, 'strict');
    lastSeen.delete(path);
    lastSeen.set(to, renamed);
  },
  remove: (path) => transact((writing) => dropFile(writing, path)),
  onDisconnect: (listener) => disconnectListeners.add(listener),
});
