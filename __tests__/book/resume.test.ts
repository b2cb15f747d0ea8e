import { chapters, findChapter } from '@/book/contents';
import NUMBERED_PASSAGES from '@/book/numberedPassages.json';
import { arrangementAt, resumeChapter } from '@/book/resume';

const comparing = findChapter('compare-contrast');

function resume(place, { chapter = comparing, arrangementId, linkedId } = {}) {
  const leftOff = { bookmark: { place, scrollOffset: 0.5 }, arrangementId };
  const { arrangement, bookmark } = resumeChapter(chapter, leftOff, linkedId);
  return [arrangement?.id, bookmark?.place];
}

describe('a place stored by version 1.0', () => {
  test.each([
    ['point-by-point-3', 'point-by-point', 'point-by-point-3'],
    ['block-4', 'block', 'block-4'],
    ['block-shape', 'block', 'block-shape'],
    ['model-4', 'point-by-point', 'model-4'],
    ['repair-2', 'point-by-point', 'repair-2'],
    ['passage-9', 'point-by-point', 'passage-three-rulers'],
    ['passage-19', 'block', 'block-shape'],
  ])('%s opens %s at %s', (stored, ...opened) => {
    expect(resume(stored)).toEqual(opened);
  });

  test('opens at what replaced its passage, however much was added above', () => {
    const names = ['new', 'newer', 'three-rulers', 'rewritten', 'finishing-a-contrast'];
    const chapter = { ...comparing, blocks: names.map((name) => ({ place: `passage-${name}` })) };
    expect(resume('passage-10', { chapter })[1]).toBe('passage-rewritten');
  });

  test('always leads to a place that the chapter has', () => {
    const lost = chapters.flatMap((chapter) =>
      NUMBERED_PASSAGES[chapter.id].split(' ').filter((_, index) => {
        const [, place] = resume(`passage-${index + 1}`, { chapter });
        return !arrangementAt(chapter, place) && !chapter.blocks.some((one) => one.place === place);
      }),
    );
    expect(lost).toEqual([]);
  });
});

test('a link to another arrangement opens at its top, and one to the same keeps the place', () => {
  const linked = (linkedId) => resume('model-4', { arrangementId: 'block', linkedId });
  expect(linked('point-by-point')).toEqual(['point-by-point', undefined]);
  expect(linked('block')).toEqual(['block', 'model-4']);
  expect(linked('sonnet')).toEqual(['block', 'model-4']);
});
