import { EditSession } from '@/storage/autosave/editSession';
import { SyncEngine } from '../../src/sync/engine';
import { localSyncStore } from '../../src/sync/localSyncStore';
import { memoryCloud } from '../support/memoryCloud';
import { MemoryDisk } from '../support/memoryDisk';
import { draw, listed, newDocument, noPause, titlesIn, write } from '../support/writer';

let disk: MemoryDisk, library, id: string, engine: SyncEngine, statuses: string[];

const pass = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const state = () => listed(library, true).documents[0].syncState;
async function start(store) {
  const onStatus = (status) => statuses.at(-1) !== status && statuses.push(status);
  engine = new SyncEngine({ library, store, pause: noPause, onStatus });
  await pass(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  [disk, statuses] = [new MemoryDisk(), []];
  library = await disk.launch();
  id = await newDocument(library);
});

afterEach(async () => {
  await engine.stop();
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});

test('the store that ships is unavailable, and no file changes', async () => {
  const before = new Map(disk.stored);
  await start(localSyncStore);
  await pass(3600);
  expect([statuses, disk.stored]).toEqual([['syncing', 'unavailable'], before]);
});

test('up to date comes only with acceptance, and an edit ends it until that is accepted too', async () => {
  const cloud = memoryCloud();
  await start(cloud);
  expect([statuses, state()]).toEqual([['syncing', 'upToDate'], 'synced']);
  await write(library, id, (draft) => draw(draft));
  expect([statuses.at(-1), cloud.records.get(id).revision]).toEqual(['syncing', 1]);
  await pass(5);
  expect([statuses.at(-1), cloud.records.get(id).revision]).toEqual(['upToDate', 2]);
});

test('a save or a read that fails ends up to date at once, until it succeeds', async () => {
  await start(memoryCloud());
  const session = await EditSession.open(library, id);
  disk.capacity = disk.used;
  draw(session.draft);
  await pass(600);
  expect(statuses).toEqual(['syncing', 'upToDate', 'syncing']);
  disk.capacity = Infinity;
  await session.close();
  await pass(600);

  statuses = [statuses.at(-1)];
  disk.unreadable.add(`${id}/1.journal`);
  await expect(library.read(id)).rejects.toThrow();
  await pass(600);
  expect(statuses).toEqual(['upToDate', 'syncing']);
  disk.unreadable.clear();
  await pass(600);
  expect(statuses.at(-1)).toBe('upToDate');
});

test('another device’s work arrives by itself', async () => {
  const cloud = memoryCloud();
  await start(cloud);
  const other = await new MemoryDisk().launch();
  await newDocument(other, 'From afar');
  const theirs = new SyncEngine({ library: other, store: cloud, pause: noPause, onStatus() {} });
  await pass(61);
  await theirs.stop();
  expect(titlesIn(library)).toEqual(['Draft', 'From afar']);
});

test('a failing store is retried at growing intervals until it accepts', async () => {
  const cloud = memoryCloud();
  const [began, tries] = [Date.now(), []];
  const push = (...given) =>
    tries.push((Date.now() - began) / 1000) < 5
      ? Promise.reject(new Error('Down'))
      : cloud.push(...given);
  await start({ ...cloud, push });
  await pass(29);
  expect([statuses.at(-1), state()]).toEqual(['unavailable', 'pending']);
  await pass(1);
  expect([tries, statuses.at(-1)]).toEqual([[0, 2, 6, 14, 30], 'upToDate']);
});

test('a store that never answers leaves it syncing, is asked again, and never blocks the editor', async () => {
  const push = jest.fn(() => new Promise(() => {}));
  await start({ ...memoryCloud(), push });
  await write(library, id, (draft) => draw(draft));
  expect(library.hasUnsavedWork).toBe(false);
  await pass(33);
  expect([statuses, state(), push.mock.calls.length]).toEqual([['syncing'], 'pending', 2]);
});

test('once stopped, even in mid-call, it calls nothing, writes nothing and deletes nothing', async () => {
  const cloud = memoryCloud();
  let answer;
  const store = {
    ...cloud,
    status: jest.fn(cloud.status),
    push: jest.fn(() => new Promise((resolve) => (answer = resolve))),
  };
  await start(store);
  await engine.stop();
  const before = new Map(disk.stored);
  answer({ accepted: true, revision: 1 });
  await pass(3600);
  expect([store.status.mock.calls.length, store.push.mock.calls.length]).toEqual([1, 1]);
  expect([disk.stored, titlesIn(library)]).toEqual([before, ['Draft']]);
});
