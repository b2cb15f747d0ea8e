import { cleanParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { spliceText } from '@/notebook/document/commands';
import expected from '../fixtures/format-2/expected.json';
import { MemoryDisk } from '../support/memoryDisk';
import { storedFile, storedLibrary } from '../support/storedLibrary';
import { everythingIn, restoreBytes } from '../support/writer';

const restored = async (fixture = 'format-2') => {
  const library = await new MemoryDisk().launch();
  await restoreBytes(library, storedFile(fixture, 'library.essaybackup'));
  return library;
};

const withoutIndex = () => {
  const disk = storedLibrary('format-2');
  disk.stored.delete('index');
  return disk.launch();
};

test.each([
  ['library', () => storedLibrary('format-2').launch()],
  ['library without its index', withoutIndex],
  ['backup', () => restored()],
])('a format-2 %s opens whole, with its marks still tied to their words', async (_, open) => {
  const library = await open();
  expect(await everythingIn(library)).toEqual(expected);

  const { draft, view, damage, updatedAt, writtenAt } = await library.read(
    expected.documents[0].id,
  );
  expect([damage.kept, updatedAt > writtenAt, draft.blocks[1].planLabel]).toEqual([[], true, '5']);
  expect(view).toMatchObject({ top: 96, zoomLocked: true, panelArrangement: 'block' });
  const before = draft.strokesOn(0);
  draft.perform(spliceText('block', { at: 0, cut: 0, text: '\n' }));
  expect(draft.strokesOn(0).map(({ y }, at) => y - before[at].y)).toEqual([24, 24, 0, 24, 0]);
});

test('a stored paragraph that inserted space split is still one paragraph', async () => {
  const library = await restored('format-2-space');
  const { draft } = await library.read([...library.entries.keys()][0]);
  expect(draft.blocks.map(({ y }) => y)).toEqual([48, 120]);
  expect(cleanParagraphs(draft.blocks)).toEqual(['Rome fell slowly. '.repeat(6).trim()]);
});
