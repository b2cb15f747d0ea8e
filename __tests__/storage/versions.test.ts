import { remove, shiftBelow } from '@/notebook/document/commands';
import { FIRST_VIEW } from '@/notebook/document/details';
import { ROW_HEIGHT, SHEET_HEIGHT } from '@/notebook/paper';
import { EditSession } from '@/storage/autosave/editSession';
import { packItem } from '@/storage/format/checkpoint';
import { changeItem, deleteItem } from '@/storage/library/organize';
import { comparingWriting } from '@/storage/library/sameWriting';
import { DAY } from '@/storage/library/timePassed';
import { copyVersion, earlierVersions } from '@/storage/versions/earlierVersions';
import { seededRandom } from '../support/handwriting';
import { killAtEachWrite } from '../support/killAtEachWrite';
import { MemoryDisk } from '../support/memoryDisk';
import { randomCommand } from '../support/randomCommands';
import { sit, textOf, versionContents, versionTexts } from '../support/sittings';
import { storedLibrary } from '../support/storedLibrary';
import {
  draftOf,
  draw,
  fillSheets,
  listed,
  newDocument,
  noPause,
  pagesOf,
  titlesIn,
  type,
} from '../support/writer';

let disk: MemoryDisk, library, id: string, now: number;

const say = (text: string, pause?) => sit(library, id, (draft) => type(draft, text), pause);
const settled = () => new Promise((resolve) => setTimeout(resolve));
const versionPages = async () =>
  (await versionContents(library, id)).map(({ draft }) => pagesOf(draft));
const segments = () => disk.paths.filter((path) => path.includes('versions'));

beforeEach(async () => {
  [disk, now] = [new MemoryDisk(), 1000 * DAY];
  library = await disk.launch(() => now);
  id = await newDocument(library, 'Essay');
});

test('each version is the document as a sitting found it, whatever was done', async () => {
  for (let seed = 1; seed <= 12; seed++) {
    const random = seededRandom(seed);
    id = await newDocument(library);
    const expected = [];
    for (let sitting = 0; sitting < 8; sitting++) {
      await sit(library, id, async (draft) => {
        if (sitting > 0) expected.unshift(pagesOf(draft));
        for (let edits = 0; edits < 6; edits++) draft.perform(randomCommand(random, draft));
        draw(draft, 600);
      });
      if (random() < 0.3) await library.use(id, (journal) => journal.compact(noPause));
    }
    expect(await versionPages()).toEqual(expected);
  }
});

test('a blank page, a sitting with no edit and one that was undone add no version', async () => {
  await say('One');
  await sit(library, id, (_, session) => session.saveView({ ...FIRST_VIEW, top: 9 }));
  await changeItem(library, id, { title: 'Renamed' });
  expect(segments()).toEqual([]);
  await sit(library, id, (draft) => draft.perform(remove({ strokes: [draw(draft, 500)] })));
  await say('Two');
  expect(await versionTexts(library, id)).toEqual(['One']);
});

test('a version opens as a copy beside the original, which stays as it is', async () => {
  for (const text of ['One', 'Two']) await say(text);
  await changeItem(library, id, { title: 'Renamed' });
  const [version] = await earlierVersions(library, id, noPause);
  const copy = await copyVersion(library, id, version, noPause);
  expect(titlesIn(library)).toEqual(['Renamed', 'Renamed (earlier version)']);
  expect([textOf(await draftOf(library, copy)), textOf(await draftOf(library, id))]).toEqual([
    'One',
    'Two',
  ]);
});

test('a format-1 document is kept as it was before its first sitting', async () => {
  library = await storedLibrary('format-1').launch();
  [{ id }] = listed(library).documents;
  const pages = pagesOf(await draftOf(library, id));
  await say('Rewritten');
  expect(await versionPages()).toEqual([pages]);
});

test('two windows that take turns keep one history', async () => {
  const windows = [library, await disk.launch(() => now)];
  for (const turn of [0, 1, 2, 3])
    await sit(windows[turn % 2], id, (draft) => type(draft, `${turn}`));
  expect(await versionTexts(library, id)).toEqual(['2', '1', '0']);
});

describe('a version that is still being kept', () => {
  let resume, sitting;
  beforeEach(async () => {
    for (const text of ['One', 'Two']) await say(text);
    const resumed = new Promise((resolve) => (resume = resolve));
    disk.reads = [];
    sitting = say('Three', () => resumed);
    await settled();
  });

  test('holds up no opening, save or closing', async () => {
    const session = await EditSession.open(library, id);
    type(session.draft, 'Four');
    await session.close();
    expect([library.hasUnsavedWork, disk.reads]).toEqual([false, [`${id}/1.journal`]]);
  });

  test('outlives a kill, and the compaction after the next sitting', async () => {
    disk.kill();
    library = await disk.launch(() => now);
    expect(await versionTexts(library, id)).toEqual(['Two', 'One']);
    await say('Four');
    await library.use(id, (journal) => journal.compact(noPause));
    expect(await versionTexts(library, id)).toEqual(['Three', 'Two', 'One']);
  });

  test.each([
    ['deleting for good', () => deleteItem(library, id)],
    ['erasing', () => library.erase()],
  ])('is not written after %s', async (_, destroy) => {
    await destroy();
    resume();
    await sitting;
    expect([segments(), library.hasUnsavedWork, titlesIn(library)]).toEqual([[], false, []]);
  });
});

test('a version that finds no room takes none from the writing, and is kept later', async () => {
  await sit(library, id, (draft) => [type(draft, 'One'), fillSheets(draft, 1)]);
  disk.capacity = disk.used + 20_000;
  await sit(library, id, async (draft) => {
    draw(draft, 900);
    await settled();
    draw(draft, 950);
  });
  expect([library.failure, library.hasUnsavedWork, segments()]).toEqual([null, false, []]);
  expect(await versionTexts(library, id)).toEqual(['One']);
  disk.capacity = Infinity;
  await say('Two');
  expect((await versionPages()).map(({ ink }) => ink[1].length)).toEqual([2, 0]);
});

describe('thinning', () => {
  test('keeps all of the last week and one a day for 30 days, in a few files', async () => {
    for (let day = 0; day < 45; day++) {
      for (const half of ['am', 'pm']) {
        await say(`${day} ${half}`);
        now += DAY / 2;
      }
    }
    const days = (await versionTexts(library, id)).map((text) => parseInt(text));
    const countOn = (day: number) => days.filter((one) => one === day).length;
    expect([43, 38, 35, 20, 15, 13, 0].map(countOn)).toEqual([2, 2, 1, 1, 1, 0, 0]);
    expect(segments().length).toBeLessThan(20);
  });

  test('takes nothing for a clock that jumps either way, and keeps the order', async () => {
    for (const [index, days] of [0, 0, 0, 400, -900, 3000, 0].entries()) {
      now += days * DAY;
      await say(`${index}`);
    }
    expect(await versionTexts(library, id)).toEqual(['5', '4', '3', '2', '1', '0']);
  });

  test('loses none to a kill while the files are merged', async () => {
    for (let count = 0; count < 33; count++) await say(`${count}`);
    const before = await versionTexts(library, id);
    let fewest = Infinity;
    await killAtEachWrite(
      disk,
      (first) => sit(first, id, (draft) => type(draft, 'Last')),
      async (next, { paths }) => {
        expect((await versionTexts(next, id)).slice(-32)).toEqual(before);
        fewest = Math.min(fewest, paths.length);
      },
    );
    expect(fewest).toBe(2);
  });
});

// SHEETS=100 runs it at the size that docs/recovery.md quotes.
const SHEETS = Number(process.env.SHEETS ?? 10);
const SITTINGS = (SHEETS * 3) / 10;

test(`${SHEETS} dense sheets and the versions of ${SITTINGS} sittings take under twice the document’s size`, async () => {
  const compactIfDue = () => sit(library, id, (_, session) => session.compactIfDue(noPause));
  await sit(library, id, (draft) => fillSheets(draft, SHEETS));
  await compactIfDue();
  let last;
  for (let sitting = 0; sitting < SITTINGS; sitting++) {
    now += DAY / 8;
    if (sitting === SITTINGS - 1) last = await library.read(id);
    await sit(library, id, (draft) => {
      for (const sheet of [3 * sitting + 2, 3 * sitting + 3]) {
        draft.perform(remove({ strokes: draft.strokesOn(sheet).slice(100, 120) }));
        for (let count = 0; count < 20; count++) draw(draft, sheet * SHEET_HEIGHT + 400);
      }
      draft.perform(shiftBelow(2 * ROW_HEIGHT, ROW_HEIGHT));
    });
  }
  const versions = await earlierVersions(library, id, noPause);
  expect(versions).toHaveLength(SITTINGS);
  const newest = { ...last, ...(await versions[0].read(noPause)) };
  expect(await library.inSlices(comparingWriting(last, newest))).toBe(true);
  const size = (await packItem(await library.read(id), noPause)).length;
  expect(disk.used / size).toBeLessThan(2);
});
