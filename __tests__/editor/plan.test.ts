import fc from 'fast-check';
import { cleanParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { remove } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import { isPlanLabel } from '@/notebook/document/planLabels';
import { addPlan, clearPlan, repeatPart } from '@/notebook/editor/plan';
import { nextTypingSpot } from '@/notebook/editor/textBlocks';
import { pageBox, ROW_HEIGHT, SHEET_HEIGHT } from '@/notebook/paper';
import { draw, pagesOf, type } from '../support/writer';

const PARTS = [
  { name: 'Introduction: Claim', weight: 2 },
  { name: 'Body paragraph: Reason', weight: 3 },
  { name: 'Conclusion: Consequence', weight: 2 },
];
const [INTRODUCTION, BODY, CONCLUSION] = PARTS.map(({ name }) => name);

let blocksMade = 0;
const newId = () => `block-${++blocksMade}`;
const textsOf = (draft) => draft.blocks.map(({ text }) => text);

function planned(parts = PARTS, draft = new Draft()) {
  draft.perform(addPlan(parts, newId));
  return draft;
}

test('every name has its room, in order and clear of the sheet’s edges, however parts repeat', () => {
  const weights = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 2, maxLength: 7 });
  fc.assert(
    fc.property(weights, fc.array(fc.nat(), { maxLength: 6 }), (all, repeats) => {
      const parts = all.map((weight, index) => ({ name: `${index}`, weight }));
      const draft = planned(parts);
      for (const { y } of draft.blocks) {
        expect(y % SHEET_HEIGHT).toBeGreaterThan(ROW_HEIGHT);
        expect(y % SHEET_HEIGHT).toBeLessThan(SHEET_HEIGHT - 2 * ROW_HEIGHT);
      }
      for (const pick of repeats) draft.perform(repeatPart(parts, pick % parts.length, newId()));
      const expected = [...all.keys(), ...repeats.map((pick) => pick % parts.length)].sort();
      expect(textsOf(draft).map(Number)).toEqual(expected);
      draft.blocks.slice(1).forEach(({ y }, at) => {
        const rows = (y - draft.blocks[at].y) / ROW_HEIGHT;
        expect(Number.isInteger(rows) && rows > 3 * all[expected[at]]).toBe(true);
      });
    }),
    { seed: 1 },
  );
});

test('a plan goes under what is already written', () => {
  const draft = new Draft();
  type(draft, 'My notes');
  const { bounds } = draw(draft, 400);
  expect(planned(PARTS, draft).blocks[1].y).toBeGreaterThan(bounds.bottom);
});

test('a repeated part moves the later names down with their ink, and can be undone', () => {
  const draft = planned();
  const inkTops = () =>
    draft
      .strokesOn(0)
      .concat(draft.strokesOn(1))
      .map(({ bounds }) => bounds.top);
  for (const { y } of draft.blocks.slice(1)) draw(draft, y + 60);
  const [before, [bodyInk, endInk], end] = [pagesOf(draft), inkTops(), draft.blocks[2].y];
  const undo = draft.perform(repeatPart(PARTS, 1, newId()));
  expect(textsOf(draft)).toEqual([INTRODUCTION, BODY, BODY, CONCLUSION]);
  expect(inkTops()).toEqual([bodyInk, expect.closeTo(endInk + draft.blocks[3].y - end)]);
  draft.perform(undo);
  expect(pagesOf(draft)).toEqual(before);
});

test('typing starts under the first name that has nothing written under it', () => {
  const draft = planned();
  const page = pageBox(1);
  const rowsUnder = (name) => {
    const { y } = draft.blocks.find(({ text }) => text === name);
    return Math.floor((nextTypingSpot(draft.marksIn(page), page).y - y) / ROW_HEIGHT);
  };
  expect(rowsUnder(INTRODUCTION)).toBe(1);
  draw(draft, draft.blocks[0].y + 60);
  expect(rowsUnder(BODY)).toBe(1);
});

test('a part whose name was deleted comes back in its place', () => {
  const draft = planned();
  draft.perform(remove({ blocks: [draft.blocks[1]] }));
  draft.perform(repeatPart(PARTS, 1, newId()));
  expect(textsOf(draft)).toEqual([INTRODUCTION, BODY, CONCLUSION]);
});

test.each([
  [BODY, []],
  [`${BODY}\n\nBuses cost less.\nThey run late.`, ['Buses cost less.', 'They run late.']],
  [`${BODY} Buses cost less.`, ['Buses cost less.']],
  [`First of all.\n${BODY}\nBuses cost less.`, ['First of all.', 'Buses cost less.']],
  ['Body paragraph: Buses cost less.', ['Buses cost less.']],
  ['Body language says more.', ['Body language says more.']],
])('of %j, clearing and a clean copy keep the writer’s own words alone', (text, kept) => {
  const draft = planned();
  type(draft, text, draft.blocks[1].id);
  draw(draft, draft.blocks[0].y + 12);
  const before = pagesOf(draft);
  expect(cleanParagraphs(draft.blocks)).toEqual(kept);

  const undo = draft.perform(clearPlan);
  expect(textsOf(draft).join('\n')).toBe(kept.join('\n'));
  expect(draft.blocks.some(isPlanLabel)).toBe(false);
  expect(draft.strokesOn(0)).toHaveLength(1);
  draft.perform(undo);
  expect(pagesOf(draft)).toEqual(before);
  expect(cleanParagraphs(draft.blocks)).toEqual(kept);
});
