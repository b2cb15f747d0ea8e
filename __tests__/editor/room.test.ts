import * as fc from 'fast-check';
import { boxesOverlap } from '@/geometry/box';
import { strokeThrough } from '@/ink/stroke';
import { cleanParagraphs } from '@/notebook/cleanCopy/paragraphs';
import { add } from '@/notebook/document/commands';
import { Draft } from '@/notebook/document/draft';
import { shiftBelowThemselves } from '@/notebook/editor/copies';
import { Editor } from '@/notebook/editor/editor';
import { pageBox } from '@/notebook/paper';
import { blockBounds, layOutText } from '@/notebook/text/layout';
import { pagesOf, PEN } from '../support/writer';

const SENTENCE = 'A sentence that is long enough to fill most of a row on the page. ';
const at = (x: number, y: number) => ({ x, y, pressure: 0.5 });

function notebook() {
  let count = 0;
  const editor = new Editor(new Draft(), () => `block-${++count}`);
  const { draft } = editor;
  const drag = (name: string, ...points) => {
    editor.begin({ name, style: PEN }, points[0], 1);
    for (const point of points.slice(1)) editor.extend(point);
  };
  const apply = (name: string, ...points) => {
    drag(name, ...points);
    editor.finish();
  };
  const place = (y: number, text: string, x = 36, width = 540) =>
    editor.perform(add({ blocks: [{ id: `block-${++count}`, x, y, width, fontSize: 14, text }] }));
  const retype = (x: number, y: number, text: string) => {
    editor.typeAt(at(x, y));
    editor.changeBlock({ text });
    editor.commit();
  };
  const select = (left, top, right, bottom) => {
    apply('lasso', at(left, top), at(right, top), at(right, bottom), at(left, bottom));
    return editor.status.getState().selection;
  };
  const inkTops = (source = draft) => source.marksIn(pageBox(99)).strokes.map(({ y }) => y);
  const lines = () =>
    draft.blocks.flatMap((block) =>
      layOutText(block).flatMap(([run], row) => (run ? [[block.y + 24 * row, run.text]] : [])),
    );
  return { editor, draft, drag, apply, place, retype, select, inkTops, lines };
}

test('no typing, dragging, pasting or inserted space makes two blocks overlap, and all undoes', () => {
  const spot = fc.tuple(fc.integer({ min: 20, max: 590 }), fc.integer({ min: 0, max: 400 }));
  const text = fc.constantFrom('Word', SENTENCE, SENTENCE.repeat(5), 'One\n\n\nTwo\n\n', '');
  const action = fc.oneof(
    {
      weight: 3,
      arbitrary: fc.tuple(spot, text).map(
        ([spot, text]) =>
          (n) =>
            n.retype(...spot, text),
      ),
    },
    fc.tuple(spot, fc.nat(12), fc.constantFrom(80, 200, 500)).map(([spot, row, width]) => (n) => {
      n.editor.typeAt(at(...spot));
      n.editor.changeBlock({ x: 36, y: 24 * row, width });
      n.editor.dropBlock();
    }),
    fc.tuple(spot, spot).map(
      ([from, to]) =>
        (n) =>
          n.apply('space', at(...from), at(...to)),
    ),
    fc.tuple(spot, fc.boolean()).map(([to, copies]) => (n) => {
      n.editor.deselect();
      const selection = n.select(0, 0, 612, 100);
      if (selection && copies) n.editor.addCopies(selection, shiftBelowThemselves(selection));
      else if (selection)
        n.apply('lasso', at(selection.blocks[0].x, selection.blocks[0].y), at(...to));
    }),
  );
  fc.assert(
    fc.property(fc.array(action, { maxLength: 15, size: 'max' }), (actions) => {
      const opened = notebook();
      const { editor, draft } = opened;
      for (const act of actions) {
        act(opened);
        const boxes = draft.blocks.map(blockBounds);
        expect(
          boxes.filter((box, index) =>
            boxes.slice(0, index).some((other) => boxesOverlap(box, other)),
          ),
        ).toEqual([]);
      }
      while (editor.status.getState().canUndo) editor.undo();
      expect(draft.blocks).toEqual([]);
    }),
    { numRuns: 200 },
  );
});

test('a block that grows uses up the empty rows, then pushes text and ink down, as one step', () => {
  const { editor, draft, apply, place, retype, inkTops } = notebook();
  place(48, 'First');
  apply('ink', at(100, 134), at(200, 134));
  place(168, 'Second');
  const before = pagesOf(draft);
  retype(40, 50, 'First\n\n');
  expect([inkTops(), draft.blocks[1].y]).toEqual([[134], 168]);
  editor.undo();
  retype(40, 50, 'First\n\n\n\nand more');
  expect([inkTops(), draft.blocks[1].y]).toEqual([[182], 216]);
  editor.undo();
  expect(pagesOf(draft)).toEqual(before);
});

test('a block that is started beside another stops short of it', () => {
  const { draft, place, retype } = notebook();
  place(48, SENTENCE.repeat(3), 350, 226);
  retype(60, 100, SENTENCE);
  expect(draft.blocks.map(blockBounds)).toMatchObject([{ top: 48 }, { top: 96, right: 338 }]);
});

describe('inserted space', () => {
  test('shows while it is dragged, changes nothing if canceled, and is one undo step', () => {
    const { editor, drag, apply, inkTops } = notebook();
    for (const y of [110, 134, 900]) apply('ink', at(100, y), at(200, y));
    drag('space', at(300, 122), at(300, 150), at(300, 175));
    expect([inkTops(editor.page), inkTops()]).toEqual([
      [110, 182, 948],
      [110, 134, 900],
    ]);
    editor.abandon();
    expect(inkTops(editor.page)).toEqual([110, 134, 900]);
    apply('space', at(300, 122), at(300, 150), at(300, 175));
    expect(inkTops()).toEqual([110, 182, 948]);
    editor.undo();
    expect(inkTops()).toEqual([110, 134, 900]);
  });

  test('closes only over empty rows', () => {
    const { apply, inkTops } = notebook();
    for (const y of [110, 254]) apply('ink', at(100, y), at(200, y));
    apply('space', at(300, 240), at(300, 0));
    expect(inkTops()).toEqual([110, 134]);
  });

  test.each([
    ['a paragraph', SENTENCE.repeat(6)],
    ['a list', SENTENCE.repeat(6).replaceAll('. ', '.\n')],
  ])('parts %s with its marks, which is whole again when the gap closes', (_, text) => {
    const { draft, apply, place, inkTops, lines } = notebook();
    place(48, text);
    for (const y of [62, 134]) apply('ink', at(36, y), at(140, y));
    const [before, linesBefore] = [pagesOf(draft), lines()];
    apply('space', at(300, 96), at(300, 168));
    expect(lines()).toEqual(linesBefore.map(([y, words]) => [y < 96 ? y : y + 72, words]));
    expect(inkTops()).toEqual([62, 206]);
    apply('space', at(300, 168), at(300, 20));
    expect(pagesOf(draft)).toEqual(before);
  });

  test('in a paragraph takes a sentence, and a clean copy still has one paragraph', () => {
    const { draft, apply, place, retype } = notebook();
    place(48, SENTENCE.repeat(3));
    apply('space', at(300, 72), at(300, 120));
    const [head, tail] = draft.blocks.map(({ text }) => text);
    retype(40, 100, 'Added.');
    expect(cleanParagraphs(draft.blocks)).toEqual([`${head}Added. ${tail.trim()}`]);
  });

  test('closes over the blank lines inside a block', () => {
    const { draft, apply, place } = notebook();
    place(48, 'One\n\n\n\nTwo');
    apply('space', at(300, 144), at(300, 96));
    expect(draft.blocks).toMatchObject([{ y: 48, text: 'One\n\nTwo' }]);
  });
});

describe('the lasso', () => {
  test('copies text with its marks into another document, where they still belong together', () => {
    const [first, second] = [notebook(), notebook()];
    first.place(48, 'Strike this');
    first.apply('ink', at(36, 62), at(76, 62));
    second.editor.addCopies(first.select(0, 30, 300, 90), { x: 0, y: 240 });
    expect(second.editor.status.getState().selection).toEqual(second.draft.marksIn(pageBox(1)));
    second.retype(40, 290, 'Title\nStrike this');
    expect([first.inkTops(), second.inkTops()]).toEqual([[62], [326]]);
  });

  test('moves text without changing its width, and typing on then stays on the sheet', () => {
    const { draft, apply, place, select, retype } = notebook();
    place(48, 'Name');
    select(0, 30, 300, 90);
    apply('lasso', at(50, 60), at(350, 60));
    expect(draft.blocks).toMatchObject([{ x: 336, width: 540 }]);
    retype(340, 60, SENTENCE);
    expect(blockBounds(draft.blocks[0]).right).toBe(576);
  });

  test('takes hold of a thin selection from 20 points away', () => {
    const { apply, select, inkTops } = notebook();
    apply('ink', at(100, 100), at(200, 100));
    select(50, 50, 250, 150);
    apply('lasso', at(150, 120), at(150, 220));
    expect(inkTops()).toEqual([200]);
  });

  test('catches a stroke that runs off the sheet by the part that shows', () => {
    const { editor, select } = notebook();
    const path = Array.from({ length: 20 }, (_, step) => at(580 + 10 * step, 100));
    editor.perform(add({ strokes: [strokeThrough(path, PEN, 1)] }));
    expect(select(560, 80, 612, 120).strokes).toHaveLength(1);
  });
});
