import { EditSession } from '@/storage/autosave/editSession';
import { changeItem, createItem, deleteItem } from '@/storage/library/organize';
import { syncRound } from '../../src/sync/round';
import { seededRandom } from '../support/handwriting';
import { memoryCloud } from '../support/memoryCloud';
import { MemoryDisk } from '../support/memoryDisk';
import { draftOf, draw, everythingIn, listed, newDocument, noPause, type } from '../support/writer';

const DAY = 86_400_000;
const [SEEDS, STEPS] = [30, 200];

async function simulate(seed: number) {
  const random = seededRandom(seed);
  const pick = (items) => items[Math.floor(random() * items.length)];
  const cloud = memoryCloud();
  /** Each sentence is written once, and must survive unless a writer deleted a document that showed it. */
  const mustSurvive = new Set<string>();
  const late: (() => unknown)[] = [];
  let now = 1000 * DAY;

  const devices = await Promise.all(
    [-DAY, 0, DAY].map(async (skew) => {
      const [disk, clock] = [new MemoryDisk(), () => now + skew];
      return { disk, clock, library: await disk.launch(clock), open: null, offlineUntil: 0 };
    }),
  );

  async function writeOn(device) {
    const id = device.open?.id ?? pick(listed(device.library).documents)?.id;
    if (!id) return;
    device.open ??= { id, session: await EditSession.open(device.library, id) };
    const sentence = `sentence ${random()}`;
    type(device.open.session.draft, sentence, sentence);
    draw(device.open.session.draft, pick([100, 790]));
    await device.library.saveAll();
    if (!device.library.hasUnsavedWork) mustSurvive.add(sentence);
    if (random() < 0.7) await closeOn(device);
  }

  async function closeOn(device) {
    await device.open?.session.close();
    device.open = null;
  }

  /** Loses requests and answers, delivers late, and lets the others act in mid-call. */
  const unreliable =
    (device, call) =>
    async (...given) => {
      const luck = random();
      if (luck < 0.05) late.push(() => call(...given));
      if (luck < 0.1) throw new Error('Request lost');
      if (luck > 0.9) await writeOn(device);
      else if (luck > 0.8)
        await syncRound(pick(devices.filter((other) => other !== device)).library, cloud, noPause);
      const answer = await call(...given);
      if (luck < 0.2) throw new Error('Answer lost');
      return answer;
    };

  async function syncOn(device) {
    const store = {
      ...cloud,
      push: unreliable(device, cloud.push),
      pullSince: unreliable(device, cloud.pullSince),
    };
    let writesLeft = random() < 0.2 ? Math.floor(random() * 15) : Infinity;
    device.disk.killer = () => (writesLeft-- === 0 ? random() : undefined);
    await syncRound(device.library, store, noPause).catch(() => {});
    device.disk.killer = () => undefined;
    if (writesLeft < 0)
      Object.assign(device, { open: null, library: await device.disk.launch(device.clock) });
  }

  for (let step = 0; step < STEPS; step++) {
    now += Math.floor(random() * 600_000);
    const device = pick(devices);
    const { library } = device;
    const { documents, folders } = listed(library);
    const [document, folder, choice] = [pick(documents), pick(folders), random()];
    if (!document || choice < 0.03) await newDocument(library, `Essay ${step}`, folder?.id);
    else if (choice < 0.06) await createItem(library, { kind: 'folder', name: `Folder ${step}` });
    else if (choice < 0.1 && folder)
      await pick([deleteItem, changeItem])(library, folder.id, { name: `${step}` });
    else if (choice < 0.16)
      await changeItem(
        library,
        document.id,
        pick([{ title: `Title ${step}` }, { folderId: folder?.id }]),
      );
    else if (choice < 0.2 && document.id !== device.open?.id) {
      for (const { text } of (await draftOf(library, document.id)).blocks) mustSurvive.delete(text);
      await deleteItem(library, document.id);
    } else if (choice < 0.22) device.offlineUntil = step + random() * 80;
    else if (choice < 0.26) await late.shift()?.();
    else if (choice < 0.6) await writeOn(device);
    else if (step >= device.offlineUntil) await syncOn(device);
  }

  for (const device of devices) await closeOn(device);
  for (let lap = 0; lap < 3; lap++) {
    for (const { library } of devices) await syncRound(library, cloud, noPause);
  }
  const settled = new Map(cloud.records);
  const views = [];
  for (const { disk } of devices) {
    disk.kill();
    const library = await disk.launch();
    expect(await syncRound(library, cloud, noPause)).toBe(true);
    views.push(await everythingIn(library));
  }
  expect(cloud.records).toEqual(settled);
  expect(views.slice(1)).toEqual([views[0], views[0]]);
  const found = new Set(
    views[0].documents.flatMap(({ text }) => text.map((block) => block.at(-1))),
  );
  expect([...mustSurvive].filter((sentence) => !found.has(sentence))).toEqual([]);
  for (const { ink, text } of views[0].documents) {
    // Each sentence was saved along with one stroke.
    const saved = text.filter((block) => mustSurvive.has(block.at(-1)));
    expect(new Set(ink.flat()).size).toBeGreaterThanOrEqual(saved.length);
  }
  const copies = views[0].documents.filter(({ title }) => title.endsWith('(conflict copy)')).length;
  return { sentences: mustSurvive.size, copies };
}

test('three devices with failures, kills, offline spells and clocks a day apart agree and lose nothing', async () => {
  const total = { sentences: 0, copies: 0 };
  for (let seed = 1; seed <= SEEDS; seed++) {
    const { sentences, copies } = await simulate(seed).catch((error) => {
      throw new Error(`Seed ${seed}: ${error.stack}`);
    });
    total.sentences += sentences;
    total.copies += copies;
  }
  expect(total.sentences).toBeGreaterThan(SEEDS * 20);
  expect(total.copies).toBeGreaterThan(SEEDS);
});
