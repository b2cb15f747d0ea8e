import { Draft } from '@/notebook/document/draft';
import { EditSession } from '@/storage/autosave/editSession';
import { saveIndex } from '@/storage/library/libraryIndex';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { seededRandom } from '../support/handwriting';
import { MemoryDisk } from '../support/memoryDisk';
import { randomCommand } from '../support/randomCommands';
import { storedLibrary } from '../support/storedLibrary';
import {
  backupBytes,
  draftOf,
  draw,
  everythingIn,
  listed,
  newDocument,
  noPause,
  pagesOf,
  restoreBytes,
  type,
  write,
} from '../support/writer';

const SEEDS = 150;
const LIVES = 10;

const GONE = 'null';

/**
 * The model: for each item, the states that it has been in since it was last known to be saved. After
 * a kill it must be in exactly one of them.
 */
class Model {
  history = new Map<string, string[]>();
  now = (id: string) => JSON.parse(this.history.get(id).at(-1));
  live = (kind: string) => [...this.history.keys()].filter((id) => this.now(id)?.kind === kind);

  become(id: string, state) {
    this.history.set(id, [...(this.history.get(id) ?? [GONE]), JSON.stringify(state)]);
  }

  saved() {
    for (const [id, states] of this.history) this.history.set(id, states.slice(-1));
  }

  async check(library) {
    for (const id of new Set([...this.history.keys(), ...library.entries.keys()])) {
      const item = await library.read(id);
      const found = stateOf(item);
      expect(this.history.get(id)).toContain(found);
      expect(item?.damage.kept ?? []).toEqual([]);
      this.history.set(id, [found]);
    }
  }
}

function stateOf(item) {
  const { kind, name, title, folderId } = item?.details ?? { kind: 'deleted' };
  const pages = kind === 'document' ? pagesOf(item.draft) : undefined;
  return kind === 'deleted' ? GONE : JSON.stringify({ kind, name, title, folderId, pages });
}

/** Every other run starts from a library of format 1, which is migrated as the kills fall. */
async function startingPoint(seed: number) {
  const model = new Model();
  if (seed % 2) return { disk: new MemoryDisk(), model };
  const library = await storedLibrary('format-1').launch();
  for (const id of library.entries.keys()) model.history.set(id, [stateOf(await library.read(id))]);
  return { disk: storedLibrary('format-1'), model };
}

const isMigrating = ({ stored }: MemoryDisk, path: string) => {
  const journals = [...stored].filter(
    ([other]) => other.startsWith(path.slice(0, 36)) && other.endsWith('journal'),
  );
  return (
    path.endsWith('part') && journals.length > 0 && journals.every(([, bytes]) => bytes[2] === 1)
  );
};

/** Writes at random until the disk kills it. */
async function liveOnce(disk: MemoryDisk, library, model: Model, random, isDead: () => boolean) {
  const pick = (items) => items[Math.floor(random() * items.length)];
  let open: { id: string; session: EditSession } | undefined;
  const edit = () => {
    const { draft } = open.session;
    draft.perform(randomCommand(random, draft));
    model.become(open.id, { ...model.now(open.id), pages: pagesOf(draft) });
  };
  const create = async (details, state) => {
    const before = new Set(library.entries.keys());
    await createItem(library, details).catch(() => {});
    for (const id of library.entries.keys()) if (!before.has(id)) model.become(id, state);
  };

  while (!isDead()) {
    const [choice, name] = [random(), `Name ${Math.floor(random() * 1e9)}`];
    const document = pick(model.live('document'));
    const folderId = pick(model.live('folder')) ?? null;
    if (!document || choice < 0.04) {
      const state = { kind: 'document', title: name, folderId };
      await create(
        { ...state, paper: 'grid', pageColor: 'white' },
        { ...state, pages: pagesOf(new Draft()) },
      );
    } else if (choice < 0.07) {
      await create({ kind: 'folder', name }, { kind: 'folder', name });
    } else if (choice < 0.12) {
      const doomed = pick([document, folderId]);
      if (!doomed || doomed === open?.id) continue;
      model.become(doomed, null);
      await deleteItem(library, doomed);
    } else if (choice < 0.18) {
      model.become(document, { ...model.now(document), title: name, folderId });
      await changeItem(library, document, { title: name, folderId });
    } else if (choice < 0.21) {
      await saveIndex(library);
    } else if (choice < 0.29) {
      disk.capacity =
        disk.capacity === Infinity ? disk.used + Math.floor(random() * 300) : Infinity;
      await library.saveAll();
    } else if (!open) {
      open = { id: document, session: await EditSession.open(library, document) };
    } else if (choice < 0.35) {
      await open.session.close();
      open = undefined;
    } else if (choice < 0.47) {
      await library.use(
        open.id,
        (journal) => journal.isSaved && journal.compact(async () => edit()),
      );
    } else {
      for (let burst = pick([1, 1, 3]); burst > 0; burst--) edit();
      await library.saveAll();
    }
    if (!isDead() && !library.hasUnsavedWork) model.saved();
    else if (!isDead() && disk.capacity === Infinity) await library.saveAll();
    if (!isDead() && disk.capacity === Infinity) expect(library.hasUnsavedWork).toBe(false);
  }
}

test(`${SEEDS * LIVES} kills, with torn writes and full disks, lose nothing that was saved`, async () => {
  const killedIn = new Map<string, number>();
  let [killedWhenFull, killedMigrating] = [0, 0];
  for (let seed = 1; seed <= SEEDS; seed++) {
    const random = seededRandom(seed);
    const { disk, model } = await startingPoint(seed);
    for (let life = 0; life < LIVES; life++) {
      let writesLeft = Math.floor(random() * 60);
      disk.killer = (operation, path) => {
        if (writesLeft-- !== 0) return undefined;
        const place = `${operation} ${path.replace(/.*\./, '')}`;
        killedIn.set(place, (killedIn.get(place) ?? 0) + 1);
        if (disk.capacity !== Infinity) killedWhenFull++;
        if (isMigrating(disk, path)) killedMigrating++;
        return Math.min(1, Math.max(0, random() * 1.2 - 0.1));
      };
      const isDead = () => writesLeft < 0;
      try {
        // A launch writes too, so it can be killed like anything else.
        const library = await disk.launch();
        if (!isDead()) await model.check(library);
        await liveOnce(disk, library, model, random, isDead);
      } catch (error) {
        if (!isDead() || error.matcherResult)
          throw new Error(`Seed ${seed}, life ${life}: ${error.stack}`);
      }
    }
    disk.capacity = Infinity;
    const library = await disk.launch();
    await model.check(library);
    await saveIndex(library);
    // One file for each item and the index: no older generation or part outlives a launch.
    expect(disk.paths).toHaveLength(library.entries.size + Math.min(1, library.entries.size));
  }
  expect([...killedIn.values()].reduce((a, b) => a + b)).toBe(SEEDS * LIVES);
  expect(killedWhenFull).toBeGreaterThan(100);
  expect(killedMigrating).toBeGreaterThan(10);
  for (const place of [
    'append journal',
    'append part',
    'rename part',
    'remove journal',
    'overwrite index',
  ]) {
    expect(killedIn.get(place)).toBeGreaterThan(20);
  }
});

test('a stop at every byte of a stroke keeps the one before, and the next is saved after it', async () => {
  const start = new MemoryDisk();
  const first = await start.launch();
  const id = await newDocument(first);
  await write(first, id, (draft) => draw(draft));
  const path = `${id}/1.journal`;
  const before = start.stored.get(path).length;
  await write(first, id, (draft) => draw(draft, 200));

  for (let size = before; size < start.stored.get(path).length; size++) {
    const disk = new MemoryDisk();
    disk.stored.set(path, start.stored.get(path).slice(0, size));
    await write(await disk.launch(), id, (draft) => draw(draft, 300));
    const item = await (await disk.launch()).read(id);
    expect(item.draft.strokesOn(0).map(({ y }) => Math.round(y / 100))).toEqual([1, 3]);
    expect(item.damage.untold).toBe(false);
  }
});

/** Runs `act` on a copy of the disk once for each of its writes, killed halfway through that one. */
async function killAtEachWrite(start: MemoryDisk, act, check) {
  for (let fatal = 0; ; fatal++) {
    const disk = new MemoryDisk();
    disk.stored = new Map(start.stored);
    const library = await disk.launch();
    let writes = 0;
    disk.killer = () => (writes++ === fatal ? 0.49 : undefined);
    await act(library).catch(() => {});
    disk.killer = () => undefined;
    await check(await disk.launch(), disk);
    if (writes <= fatal) return expect(fatal).toBeGreaterThan(2);
  }
}

async function filedLibrary() {
  const disk = new MemoryDisk();
  const library = await disk.launch();
  const folder = await createItem(library, { kind: 'folder', name: 'History' });
  const ids = [
    await newDocument(library, 'One', folder),
    await newDocument(library, 'Two', folder),
  ];
  for (const id of ids) {
    await write(library, id, async (draft) => {
      type(draft, 'older words');
      await library.use(id, (journal) => journal.compact(noPause));
      type(draft, 'newer words');
    });
  }
  await saveIndex(library);
  return { disk, library, folder, ids };
}

test('a kill while deleting a folder leaves both documents in it, or both unfiled', async () => {
  const { disk, folder } = await filedLibrary();
  const seen = new Set();
  await killAtEachWrite(
    disk,
    (library) => deleteItem(library, folder),
    (library) => {
      const { documents, folders } = listed(library);
      const place = folders[0]?.id ?? null;
      expect(documents.map(({ folderId }) => folderId)).toEqual([place, place]);
      seen.add(place);
    },
  );
  expect(seen).toEqual(new Set([folder, null]));
});

test('after a kill while restoring, restoring again completes the library', async () => {
  const { library } = await filedLibrary();
  const [backup, whole] = [await backupBytes(library), await everythingIn(library)];
  await killAtEachWrite(
    new MemoryDisk(),
    (empty) => restoreBytes(empty, backup),
    async (partial) => {
      await restoreBytes(partial, backup);
      expect(await everythingIn(partial)).toEqual(whole);
    },
  );
});

test('a kill while erasing never brings an older version back', async () => {
  const { disk } = await filedLibrary();
  await killAtEachWrite(
    disk,
    (library) => library.erase(),
    async (library) => {
      for (const { id } of listed(library).documents) {
        expect((await draftOf(library, id)).blocks[0].text).toBe('newer words');
      }
    },
  );
});
