import { Draft } from '@/notebook/document/draft';
import { EditSession } from '@/storage/autosave/editSession';
import { saveIndex } from '@/storage/library/libraryIndex';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { deleteForGood, restoreDocument, trashDocument } from '@/storage/library/trash';
import { expireTrash } from '@/storage/library/trashListing';
import { copyVersion, earlierVersions } from '@/storage/versions/earlierVersions';
import { seededRandom } from '../support/handwriting';
import { MemoryDisk } from '../support/memoryDisk';
import { randomCommand } from '../support/randomCommands';
import { storedLibrary } from '../support/storedLibrary';
import { noPause, pagesOf } from '../support/writer';

const SEEDS = 250;
const LIVES = 10;

const GONE = 'null';

/**
 * The model: for each item, the states that it has been in since it was last known to be saved. After
 * a kill it must be in exactly one of them.
 */
class Model {
  history = new Map<string, string[]>();
  /** For each document, its pages before each sitting, and whether they are owed as a version. */
  versions = new Map<string, Map<string, 'maybe' | 'inLog' | 'kept'>>();
  now = (id: string) => JSON.parse(this.history.get(id).at(-1));
  live = (kind: string) => [...this.history.keys()].filter((id) => this.now(id)?.kind === kind);

  become(id: string, state) {
    this.history.set(id, [...(this.history.get(id) ?? [GONE]), JSON.stringify(state)]);
  }

  versionsOf(id: string) {
    if (!this.versions.has(id)) this.versions.set(id, new Map());
    return this.versions.get(id);
  }

  /** These versions may now go. */
  release(id: string, ...standings: string[]) {
    for (const [pages, standing] of this.versionsOf(id))
      if (standings.includes(standing)) this.versionsOf(id).set(pages, 'maybe');
  }

  async checkVersions(library, id: string) {
    const found = [];
    for (const version of await earlierVersions(library, id, noPause))
      found.push(JSON.stringify(pagesOf((await version.read(noPause)).draft)));
    const known = [...this.versionsOf(id)];
    const lost = known.filter(
      ([pages, standing]) => standing !== 'maybe' && !found.includes(pages),
    );
    expect([lost, found.filter((pages) => !this.versionsOf(id).has(pages))]).toEqual([[], []]);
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
      if (found === GONE) this.versions.get(id)?.clear();
      if (this.versions.has(id)) await this.checkVersions(library, id);
    }
  }
}

function stateOf(item) {
  const details = item?.trash ? { ...item.trash.details, kind: 'trashed' } : item?.details;
  const { kind, name, title, folderId } = details ?? { kind: 'deleted' };
  const pages = title ? pagesOf(item.draft) : undefined;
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
  let open: { id: string; session: EditSession; keeping?: Promise<void> } | undefined;
  const edit = () => {
    const { draft } = open.session;
    draft.perform(randomCommand(random, draft));
    model.become(open.id, { ...model.now(open.id), pages: pagesOf(draft) });
  };
  /** As the app does it: later edits go on while the version is kept. */
  const editFirst = async () => {
    const { id, session } = open;
    const { draft } = session;
    // A migration that found no room is done by the next save, and leaves no log.
    const isAppendable = await library.use(id, (journal) => journal.isSaved && !journal.isOutdated);
    const before = pagesOf(draft);
    const stop = draft.onEdit(
      () => (open.keeping ??= session.keepVersion(async () => random() < 0.1 && edit())),
    );
    edit();
    stop();
    const isBlank =
      before.ink.flat().length === 0 && !before.text.some((block) => /\S/.test(block.at(-1)));
    if (!open.keeping || isBlank) return library.saveAll();
    const [versions, pages] = [model.versionsOf(id), JSON.stringify(before)];
    const reach = (standing) => versions.get(pages) !== 'kept' && versions.set(pages, standing);
    if (!versions.has(pages)) reach('maybe');
    await library.saveAll();
    if (!isDead() && isAppendable && !library.hasUnsavedWork) reach('inLog');
    await open.keeping;
    if (!isDead() && disk.capacity === Infinity) reach('kept');
  };
  const create = async (make, state) => {
    const idsNow = () =>
      new Set([
        ...library.entries.keys(),
        ...disk.paths.flatMap((path) => path.split('/').slice(0, -1)),
      ]);
    const before = idsNow();
    await make().catch(() => {});
    for (const id of idsNow()) if (!before.has(id)) model.become(id, state);
  };

  while (!isDead()) {
    const [choice, name] = [random(), `Name ${Math.floor(random() * 1e9)}`];
    const document = pick(model.live('document'));
    const trashed = pick(model.live('trashed'));
    const folderId = pick(model.live('folder')) ?? null;
    if (!document || choice < 0.04) {
      const state = { kind: 'document', title: name, folderId };
      await create(() => createItem(library, { ...state, paper: 'grid', pageColor: 'white' }), {
        ...state,
        pages: pagesOf(new Draft()),
      });
    } else if (choice < 0.07) {
      await create(() => createItem(library, { kind: 'folder', name }), { kind: 'folder', name });
    } else if (choice < 0.12) {
      const doomed = pick([document, folderId]);
      if (!doomed || doomed === open?.id) continue;
      model.become(doomed, doomed === document ? { ...model.now(doomed), kind: 'trashed' } : null);
      await (doomed === document ? trashDocument : deleteItem)(library, doomed);
    } else if (choice > 0.97 && trashed) {
      model.become(trashed, { ...model.now(trashed), kind: 'document' });
      await restoreDocument(library, trashed);
    } else if (choice > 0.94 && trashed) {
      model.become(trashed, null);
      model.release(trashed, 'inLog', 'kept');
      await deleteForGood(library, [trashed]);
    } else if (choice > 0.92 && trashed) {
      await expireTrash(library);
    } else if (choice > 0.9 && choice < 0.92 && model.versions.has(document)) {
      const version = pick(await earlierVersions(library, document, noPause));
      if (!version) continue;
      const pages = pagesOf((await version.read(noPause)).draft);
      const state = model.now(document);
      await create(() => copyVersion(library, document, version, noPause), {
        ...state,
        title: `${state.title} (earlier version)`,
        pages,
      });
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
    } else if (!open.keeping && choice > 0.3) {
      await editFirst();
    } else if (choice < 0.37) {
      await open.session.close();
      open = undefined;
    } else if (choice < 0.49) {
      model.release(open.id, 'inLog');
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
        const place = `${operation} ${path.endsWith('versions.part') ? 'versions' : path.replace(/.*\./, '')}`;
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
    await expireTrash(library);
    // No older generation or part outlives a launch, nor a version its document.
    const isVersions = (path) => path.endsWith('.versions') && model.now(path.slice(0, 36));
    expect(disk.paths.filter((path) => !isVersions(path) && path !== 'deleted-ages')).toHaveLength(
      library.entries.size + Math.min(1, library.entries.size),
    );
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
    'overwrite versions',
    'rename versions',
  ]) {
    expect(killedIn.get(place)).toBeGreaterThan(20);
  }
}, 600_000);
