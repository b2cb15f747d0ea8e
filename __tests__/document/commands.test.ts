import * as fc from 'fast-check';
import { readStrokes } from '@/ink/encoding';
import { remove, shiftBelow, spliceText } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import { middleOf } from '@/notebook/document/marks';
import { pageBox, SHEET_HEIGHT } from '@/notebook/paper';
import { seededRandom } from '../support/handwriting';
import { MemoryDisk } from '../support/memoryDisk';
import { randomCommand } from '../support/randomCommands';
import {
  draftOf,
  draw,
  fillSheets,
  newDocument,
  noPause,
  pagesOf,
  type,
  write,
} from '../support/writer';

jest.mock('@/ink/encoding', () => {
  const real = jest.requireActual('@/ink/encoding');
  return { ...real, readStrokes: jest.fn(real.readStrokes) };
});

afterEach(() => jest.mocked(readStrokes).mockClear());

const seeds = fc.integer({ min: 1 });

test('undo restores the draft exactly after any commands, and redo makes it again', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const [random, draft] = [seededRandom(seed), new Draft()];
      let steps = [];
      const perform = (command) => {
        const before = pagesOf(draft);
        const undo = draft.perform(command);
        if (undo) steps.push({ before, undo });
      };
      for (let count = 0; count < 40; count++) perform(randomCommand(random, draft));
      for (let pass = 0; pass < 2; pass++) {
        const taken = steps.reverse();
        steps = [];
        for (const { before, undo } of taken) {
          perform(undo);
          expect(JSON.stringify(pagesOf(draft))).toBe(JSON.stringify(before));
        }
      }
    }),
  );
});

test('the journal gives what was on screen, through undo and compaction', async () => {
  await fc.assert(
    fc.asyncProperty(seeds, async (seed) => {
      const [random, disk] = [seededRandom(seed), new MemoryDisk()];
      const library = await disk.launch();
      const id = await newDocument(library);
      let shown;
      for (let sitting = 0; sitting < 3; sitting++) {
        await write(library, id, async (draft) => {
          if (shown) expect(pagesOf(draft)).toEqual(shown);
          for (let count = 0; count < 15; count++) {
            const undo = draft.perform(randomCommand(random, draft));
            if (undo && random() < 0.2) draft.perform(undo);
            if (random() < 0.05) await library.use(id, (journal) => journal.compact(noPause));
          }
          shown = pagesOf(draft);
        });
      }
      expect(pagesOf(await draftOf(await disk.launch(), id))).toEqual(shown);
    }),
    { numRuns: 60 },
  );
});

test('a change that is applied twice does no more than once', () => {
  fc.assert(
    fc.property(seeds, (seed) => {
      const [random, draft, twice] = [seededRandom(seed), new Draft(), new Draft()];
      draft.onEdit((changes) =>
        changes.flatMap((one) => [one, one]).forEach((one) => twice.apply(one)),
      );
      for (let count = 0; count < 40; count++) draft.perform(randomCommand(random, draft));
      twice.countSheets();
      expect(pagesOf(twice)).toEqual(pagesOf(draft));
    }),
  );
});

test('a shift moves exactly what lies below its line', () => {
  const draft = new Draft();
  fillSheets(draft, 2);
  const heights = () =>
    new Map(draft.marksIn(pageBox(99)).strokes.map((one) => [one.id, middleOf(one)]));
  fc.assert(
    fc.property(fc.nat(70), fc.integer({ min: 1, max: 3 }), (row, rows) => {
      const expected = [...heights()].map(([id, y]) => [id, y < row * 24 ? y : y + rows * 24]);
      draft.perform(shiftBelow(row * 24, rows * 24));
      expect([...heights()].join()).toBe(expected.join());
    }),
    { numRuns: 30 },
  );
});

test('shifting dense sheets appends under 100 kB wherever the line is', async () => {
  const disk = new MemoryDisk();
  const library = await disk.launch();
  await write(library, await newDocument(library), async (draft) => {
    fillSheets(draft, 10);
    for (const row of [0, 16, 17, 50, 100]) {
      await library.saveAll();
      const before = disk.bytesWritten;
      draft.perform(shiftBelow(row * 24, 24));
      await library.saveAll();
      expect(disk.bytesWritten - before).toBeLessThan(row === 0 ? 300 : 50_000);
    }
  });
});

test('the sheets follow the writing, down to one', () => {
  const draft = new Draft();
  type(draft, 'Start');
  const undo = draft.perform(spliceText('block', { at: 5, cut: 0, text: '\nline'.repeat(2800) }));
  expect(draft.sheetCount).toBe(86);
  draft.perform(undo);
  expect(draft.sheetCount).toBe(1);
  const stroke = draw(draft, SHEET_HEIGHT - 95);
  expect(draft.sheetCount).toBe(2);
  draft.perform(remove({ strokes: [stroke] }));
  expect(draft.sheetCount).toBe(1);
});

test('only a dozen sheets stay decoded, edited or not', () => {
  const draft = new Draft();
  fillSheets(draft, 20);
  for (let sheet = 0; sheet < 20; sheet++)
    draft.perform(remove({ strokes: draft.strokesOn(sheet).slice(0, 1) }));
  const isDecoded = (sheet: number) => {
    jest.mocked(readStrokes).mockClear();
    expect(draft.snapshot().strokesOn(sheet)).toHaveLength(599);
    return jest.mocked(readStrokes).mock.calls.every(([bytes]) => bytes.length === 0);
  };
  expect([0, 6, 8, 19].map(isDecoded)).toEqual([false, false, true, true]);
});
