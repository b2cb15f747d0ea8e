import * as fc from 'fast-check';
import { Draft } from '@/notebook/document/draft';
import { Editor } from '@/notebook/editor/editor';

const ESSAY = 'An essay of many words. '.repeat(180);
const PEN = { name: 'ink', style: { nib: 'pen', color: 'default', width: 1.5 } };
const SPOT = { x: 100, y: 100, pressure: 0.5 };

beforeEach(() => jest.useFakeTimers());

function openBlock() {
  const editor = new Editor(new Draft(), () => 'block');
  editor.typeAt(SPOT);
  const typing = () => editor.status.getState().typing;
  const block = () => typing()?.block ?? editor.draft.blocks[0];
  const text = () => block()?.text ?? '';
  const replace = (start: number, end: number, words: string) =>
    editor.changeBlock(
      { text: text().slice(0, start) + words + text().slice(end) },
      start + words.length,
    );
  const type = (words: string, at = text().length) =>
    [...words].forEach((letter, index) => replace(at + index, at + index, letter));
  const undoAll = (read = text) => {
    const states = [];
    while (editor.status.getState().canUndo) {
      editor.undo();
      states.push(read());
    }
    return states;
  };
  return { editor, typing, block, text, replace, type, undoAll };
}

describe.each(['open', 'closed'])('with the field %s', (field) => {
  const leave = (editor) => field === 'closed' && editor.commit();

  test('undo takes a wrong letter and leaves the pasted essay, in the draft too', () => {
    const { editor, typing, replace, type } = openBlock();
    replace(0, 0, ESSAY);
    type('x');
    leave(editor);
    editor.undo();
    expect(editor.draft.blocks).toMatchObject([{ text: ESSAY }]);
    expect(typing() ? 'open' : 'closed').toBe(field);
  });

  test('a pause, a sentence, a deletion, a jump and typing over each end a step', () => {
    const { editor, replace, type, undoAll } = openBlock();
    type('One');
    jest.advanceTimersByTime(1000);
    type(' two. Three');
    replace(13, 14, '');
    replace(12, 13, '');
    type('ow');
    type('No ', 0);
    replace(0, 3, 'A');
    leave(editor);
    expect(undoAll()).toEqual([
      'No One two. Throw',
      'One two. Throw',
      'One two. Thr',
      'One two. Three',
      'One two. ',
      'One',
      '',
    ]);
  });

  test('a move and a resize are a step each, however slow', () => {
    const { editor, block, type, undoAll } = openBlock();
    type('Words');
    editor.changeBlock({ y: 120 });
    jest.advanceTimersByTime(3000);
    editor.changeBlock({ y: 240 });
    editor.dropBlock();
    editor.changeBlock({ width: 200 });
    editor.dropBlock();
    leave(editor);
    expect(undoAll(block).slice(0, -1)).toMatchObject([
      { text: 'Words', y: 240, width: 476 },
      { text: 'Words', y: 96, width: 476 },
    ]);
  });

  test.each(['', ' '])('a new block that was replaced by %j comes back', (left) => {
    const { editor, replace } = openBlock();
    replace(0, 0, ESSAY);
    replace(0, ESSAY.length, left);
    leave(editor);
    editor.undo();
    expect(editor.draft.blocks).toMatchObject([{ text: ESSAY }]);
  });
});

test('undo and redo leave the caret at the change, even among repeated letters', () => {
  const { editor, typing, replace, type } = openBlock();
  replace(0, 0, 'See thing');
  type('the ', 4);
  editor.undo();
  expect(typing()).toMatchObject({ block: { text: 'See thing' }, placedCaret: { end: 4 } });
  editor.redo();
  editor.redo();
  expect(typing()).toMatchObject({ block: { text: 'See the thing' }, placedCaret: { end: 8 } });
});

test('spaces alone are a step only while their field is open', () => {
  const { editor, text, type } = openBlock();
  editor.begin(PEN, SPOT, 1);
  editor.typeAt(SPOT);
  type('\t');
  editor.undo();
  expect([text(), editor.draft.strokesOn(0).length]).toEqual(['', 1]);
  type('\t');
  editor.commit();
  editor.undo();
  expect(editor.draft.strokesOn(0)).toEqual([]);
});

test('undo passes only through what was typed, and stops before each paste or cut', () => {
  const edit = fc.tuple(
    fc.nat(12),
    fc.constantFrom(0, 0, 1, 5),
    fc.constantFrom('', 'a', 'b', ' ', 'PASTE'),
  );
  fc.assert(
    fc.property(fc.array(edit, { maxLength: 20 }), (edits) => {
      const { text, replace, undoAll } = openBlock();
      const [typed, stops] = [[''], ['']];
      for (const [start, length, words] of edits) {
        const before = text();
        replace(start, start + length, words);
        typed.push(text());
        if (Math.abs(text().length - before.length) > 1) stops.push(before);
      }
      const visited = [text(), ...undoAll()];
      expect(typed).toEqual(expect.arrayContaining(visited));
      expect(visited).toEqual(expect.arrayContaining(stops));
    }),
    { numRuns: 300, seed: 13 },
  );
});
