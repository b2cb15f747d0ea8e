import * as fc from 'fast-check';
import { growBox, joinBoxes } from '@/geometry/box';
import { strokeThrough } from '@/ink/stroke';
import { add, move, reframe, remove, shiftBelow, spliceText } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import { cellBoxesOf, spansOf } from '@/notebook/text/cellBoxes';
import { scribble, seededRandom } from '../support/handwriting';
import { pagesOf, PEN } from '../support/writer';

const MARKER = { nib: 'marker', color: 'yellow', width: 14 };
const TEXT =
  'The library should open on Sundays because students who work all week have nowhere else to study in quiet.\nA second paragraph follows.';

function essay(text = TEXT) {
  const draft = new Draft();
  draft.perform(add({ blocks: [{ id: 'b', x: 36, y: 48, width: 400, fontSize: 14, text }] }));
  const offsetOf = (words: string) => draft.blocks[0].text.indexOf(words);
  /** Where words stand on the page, a box for each row. */
  const boxesOf = (words: string) =>
    draft.text.placedParagraphsOf('b').flatMap(({ text, frame, top }) => {
      const start = text.indexOf(words);
      const spans = start < 0 ? [] : spansOf(cellBoxesOf(text, frame), start, start + words.length);
      return spans.map(({ row, left, right }) => ({
        left: frame.x + left,
        right: frame.x + right,
        top: top + 24 * row,
      }));
    });
  const ink = (points, style = PEN) => {
    const path = points.map((point) => ({ pressure: 0.5, ...point }));
    const stroke = strokeThrough(path, style, draft.takeStrokeId());
    draft.perform(add({ strokes: [stroke] }));
    return stroke;
  };
  const line = (words: string, drop: number, style = PEN) => {
    const [{ left, right, top }] = boxesOf(words);
    return ink(
      [left, right].map((x) => ({ x, y: top + drop })),
      style,
    );
  };
  const marks = {
    strike: (words) => line(words, 14),
    underline: (words) => line(words, 21),
    highlight: (words) => line(words, 13, MARKER),
    circle(words) {
      const [{ left, right, top }] = boxesOf(words);
      return ink(
        Array.from({ length: 25 }, (_, step) => ({
          x: (left + right) / 2 + ((right - left) / 2 + 7) * Math.cos((step * Math.PI) / 12),
          y: top + 13 + 13 * Math.sin((step * Math.PI) / 12),
        })),
      );
    },
  };
  const piecesOf = ({ order }) =>
    draft
      .marksIn({ left: -99, top: -99, right: 999, bottom: 1e6 })
      .strokes.filter((stroke) => stroke.order === order);
  const extentsOf = (stroke) =>
    piecesOf(stroke).map(({ bounds, width }) => growBox(bounds, -width));
  const edit = (at: number, cut: number, text = '') =>
    draft.perform(spliceText('b', { at, cut, text }));
  return { draft, offsetOf, boxesOf, ink, marks, piecesOf, extentsOf, edit };
}

const near = (value: number) => expect.closeTo(value, -Math.log10(6));

test('no run of edits, moves, resizes and shifts parts a mark from its word', () => {
  const typed = fc.constantFrom('very ', 'a rather long phrase of seven words ', '\n', '漢字 ', '');
  const step = fc.oneof(
    { weight: 5, arbitrary: fc.record({ at: fc.nat(), cutsWord: fc.boolean(), typed }) },
    fc.record({ width: fc.integer({ min: 120, max: 500 }) }),
    fc.record({ by: fc.record({ x: fc.nat(9), y: fc.constantFrom(0, 24, 792) }) }),
    fc.record({ shift: fc.constantFrom(24, 240) }),
  );
  const kind = fc.constantFrom('strike', 'underline', 'highlight', 'circle');
  const word = fc.constantFrom('library', 'students', 'nowhere', 'second');
  fc.assert(
    fc.property(kind, word, fc.array(step, { maxLength: 12 }), (kind, word, steps) => {
      const { draft, boxesOf, marks, extentsOf, edit } = essay();
      const mark = marks[kind](word);
      const fromWord = () => {
        const [box] = boxesOf(word);
        return extentsOf(mark).map(({ left, right, top }) => [
          left - box.left,
          right - box.right,
          top - box.top,
        ]);
      };
      const [drawn] = fromWord();
      for (const { at, cutsWord, typed, width, by, shift } of steps) {
        if (width) draft.perform(reframe('b', { width }));
        else if (by) draft.perform(move({ strokes: [], blocks: draft.blocks }, by));
        else if (shift) draft.perform(shiftBelow(0, shift));
        else {
          const words = [...draft.blocks[0].text.matchAll(/\S+\s*/g)];
          const { index, 0: found } = words[at % words.length];
          edit(index, cutsWord && !found.includes(word) ? found.length : 0, typed);
        }
        expect(fromWord()).toEqual([drawn.map((length) => expect.closeTo(length, 0))]);
      }
    }),
    { numRuns: 200 },
  );
});

test.each([
  ['wrap', ({ draft }) => draft.perform(reframe('b', { width: 130 }))],
  ['are parted by Enter', ({ edit, offsetOf }) => edit(offsetOf('open'), 0, '\n')],
  ['have another put between them', ({ edit, offsetOf }) => edit(offsetOf('open'), 0, 'never ')],
])('a line is split when its words %s, and undo joins it', (_, part) => {
  const page = essay();
  const strike = page.marks.strike('should open');
  const undo = part(page);
  expect(page.extentsOf(strike)).toMatchObject(
    ['should', 'open']
      .flatMap(page.boxesOf)
      .map(({ left, right, top }) => ({ left: near(left), right: near(right), top: top + 14 })),
  );
  page.draft.perform(undo);
  expect(page.piecesOf(strike)).toEqual([strike]);
});

test('erasing one piece of a split line leaves the other on its word', () => {
  const { draft, marks, piecesOf, extentsOf, boxesOf } = essay();
  const strike = marks.strike('should open');
  draft.perform(reframe('b', { width: 130 }));
  draft.perform(remove({ strokes: piecesOf(strike).slice(0, 1) }));
  draft.perform(reframe('b', { width: 400 }));
  const [{ left, right }] = boxesOf('open');
  expect(extentsOf(strike)).toMatchObject([{ left: near(left), right: near(right) }]);
});

test('a mark whose words are gone moves to the margin of its line, and undo puts it back', () => {
  const { draft, marks, piecesOf, edit, offsetOf } = essay();
  const circle = marks.circle('nowhere');
  const undo = edit(offsetOf('nowhere'), 8);
  const [{ bounds }] = piecesOf(circle);
  expect([bounds.left > 0, bounds.right < 36, bounds.top]).toEqual([true, true, circle.bounds.top]);
  draft.perform(undo);
  expect(piecesOf(circle)).toEqual([circle]);
});

test.each([
  [
    'between the lines',
    [
      [100, 73],
      [122, 73],
      [144, 73],
    ],
  ],
  [
    'in the margin',
    [
      [445, 80],
      [468, 80],
      [445, 96],
      [445, 112],
    ],
  ],
])('a note %s goes with its line, as a whole', (_, spots) => {
  const { ink, piecesOf, edit } = essay(TEXT.replace('\n', ' '));
  const note = spots.map(([x, y]) => ink(scribble(seededRandom(3), x, y)));
  const shifts = () =>
    note.map((one) =>
      piecesOf(one)
        .map(({ x, y }) => [x - one.x, y - one.y])
        .join(),
    );
  edit(0, 0, 'So ');
  expect(new Set(shifts())).toEqual(new Set(['0,0']));
  edit(0, 0, 'A title\n\n');
  expect(new Set(shifts())).toEqual(new Set(['0,48']));
});

test('ink clear of the text stays where it is, as do the marks of a deleted block', () => {
  const { draft, ink, marks, piecesOf, edit } = essay();
  const below = ink(scribble(seededRandom(1), 100, 300));
  const strike = marks.strike('library');
  edit(0, 0, 'Title\n');
  const { ink: before } = pagesOf(draft);
  draft.perform(remove({ blocks: draft.blocks }));
  expect([pagesOf(draft).ink, piecesOf(below)]).toEqual([before, [below]]);
  expect(joinBoxes(piecesOf(strike).map(({ bounds }) => bounds)).top).toBe(strike.bounds.top + 24);
});
