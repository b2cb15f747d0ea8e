import { shiftBelow, spliceText } from '@/notebook/document/commands';
import { pageBox } from '@/notebook/paper';
import { HEADER_SIZE, wholeFrames } from '@/storage/format/frames';
import { MemoryDisk } from '../support/memoryDisk';
import { draw, newDocument, noPause, type, write } from '../support/writer';

/** The item as it reads with each of its journal's frames spoilt in turn. */
async function withEachFrameLost(work) {
  const disk = new MemoryDisk();
  const library = await disk.launch();
  const id = await newDocument(library, 'Essay');
  await write(library, id, (draft) =>
    work(draft, () => library.use(id, (one) => one.compact(noPause))),
  );
  const path = disk.paths.at(-1);
  const items = [];
  let end = 0;
  for (const { body } of wholeFrames(disk.stored.get(path))) {
    const broken = new MemoryDisk();
    broken.stored.set(path, disk.stored.get(path).slice());
    broken.stored.get(path)[(end += HEADER_SIZE + body.length) - 1] ^= 1;
    items.push(await (await broken.launch()).read(id));
  }
  return { whole: (await library.read(id)).draft, items };
}

const strokesIn = (draft) => draft.marksIn(pageBox(99)).strokes;

test('a lost record costs one paragraph or one sheet’s ink, and moves nothing else', async () => {
  const paragraphs = ['First thoughts.', 'Second thoughts.', 'Third thoughts.', 'Last thoughts.'];
  const { whole, items } = await withEachFrameLost(async (draft, compact) => {
    type(draft, paragraphs.slice(0, 2).join('\n'));
    for (const y of [400, 600, 1200, 2000]) draw(draft, y);
    await compact();
    draft.perform(shiftBelow(0, 48));
    type(draft, paragraphs.join('\n'));
    draft.perform(shiftBelow(504, 240));
    for (const y of [600, 1500]) draw(draft, y);
  });
  for (const { draft, details, damage } of items) {
    const [block] = draft.blocks;
    const kept = strokesIn(draft);
    const lost = strokesIn(whole).filter(({ id }) => !kept.some((stroke) => stroke.id === id));
    const lostParagraphs = paragraphs.filter((text, at) => block.text.split('\n')[at] !== text);
    const misplaced = kept.filter(
      ({ id, y }) => y !== strokesIn(whole).find((one) => one.id === id).y,
    );
    expect([details.title, damage.untold, block.y]).toEqual(['Essay', true, 96]);
    expect(lostParagraphs.length + Math.sign(lost.length)).toBeLessThanOrEqual(1);
    expect(Math.abs((lost.at(-1)?.y ?? 0) - (lost[0]?.y ?? 0))).toBeLessThan(792);
    // Only the loss of a removal leaves ink where it used to be, and then it is also where it belongs.
    for (const { id } of misplaced)
      expect(kept.filter((stroke) => stroke.id === id)).toHaveLength(2);
  }
});

test('typing after a lost edit cuts nothing, even where the length comes out the same', async () => {
  const words = 'alpha bravo charlie delta echo';
  const { items } = await withEachFrameLost(async (draft, compact) => {
    type(draft, words);
    await compact();
    draft.perform(spliceText('block', { at: 0, cut: 11, text: 'bravo alpha' }));
    draft.perform(spliceText('block', { at: 0, cut: 6, text: '' }));
  });
  expect(items.at(-2).draft.blocks[0].text).toBe(words);
});

test('a lost keystroke is mended by the typing after it', async () => {
  const sentence = 'A sentence that is typed a letter at a time, and runs on for a good while yet.';
  const { items } = await withEachFrameLost((draft) => {
    for (let length = 1; length <= sentence.length; length++)
      type(draft, sentence.slice(0, length));
  });
  expect(new Set(items.slice(0, 60).map(({ draft }) => draft.blocks[0].text))).toEqual(
    new Set([sentence]),
  );
});
