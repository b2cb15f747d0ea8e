import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useStore } from 'zustand';
import { InkCanvas } from '@/canvas/inkCanvas';
import { BlockField } from '@/components/editor/typing/BlockField';
import { BlockControls } from '@/components/editor/typing/BlockControls';
import '@/i18n';
import { FIRST_VIEW } from '@/notebook/document/details';
import { Draft } from '@/notebook/document/draft';

function OpenBlock({ canvas }) {
  return (
    <>
      <BlockField
        canvas={canvas}
        typing={useStore(canvas.editor.status).typing}
        pageColor="black"
      />
      <BlockControls canvas={canvas} />
    </>
  );
}

async function openField() {
  jest.useFakeTimers();
  const canvas = new InkCanvas(new Draft(), FIRST_VIEW, { newBlockId: () => 'block' });
  canvas.editor.typeAt({ x: 100, y: 100 });
  render(<OpenBlock canvas={canvas} />);
  await act(() => jest.advanceTimersByTimeAsync(100));
  return { editor: canvas.editor, field: screen.getByTestId('text-field') };
}

const caretAt = (end: number) => ({ nativeEvent: { selection: { start: end, end } } });

test('undo gives the native field its text and caret, and then lets go of the caret', async () => {
  const { editor, field } = await openField();
  fireEvent.changeText(field, 'See thing');
  fireEvent(field, 'selectionChange', caretAt(4));
  fireEvent.changeText(field, 'See tthing');
  act(() => editor.undo());
  expect(field.props).toMatchObject({ value: 'See thing', selection: { start: 4, end: 4 } });
  fireEvent(field, 'selectionChange', caretAt(4));
  expect(field.props.selection).toBeUndefined();
});

test('Tab is left to the native field, and no key presses the bin', async () => {
  const { field } = await openField();
  fireEvent(field, 'keyPress', { nativeEvent: { key: 'Tab' } });
  expect(field.props.value).toBe('');
  expect(screen.getByTestId('text-delete').props.focusable).toBe(false);
});

test('the handle moves its block with the finger, as one undo step', async () => {
  const { editor, field } = await openField();
  fireEvent.changeText(field, 'See thing');
  const [{ y }] = editor.draft.blocks;
  await act(async () =>
    fireGestureHandler(getByGestureTestId('text-move'), [
      { state: State.BEGAN, absoluteX: 500, absoluteY: 200 },
      ...[201, 224, 272].map((absoluteY) => ({ state: State.ACTIVE, absoluteX: 500, absoluteY })),
      { state: State.END },
    ]),
  );
  expect(editor.draft.blocks).toMatchObject([{ y: y + 72 }]);
  act(() => editor.undo());
  expect(editor.draft.blocks).toMatchObject([{ y, text: 'See thing' }]);
});

test('a refused paste leaves the selection alone', async () => {
  const { field } = await openField();
  fireEvent.changeText(field, 'See thing');
  fireEvent(field, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 3 } } });
  act(() => {
    field.props.onChangeText('word '.repeat(40_001));
    field.props.onSelectionChange(caretAt(200_005));
  });
  expect(field.props).toMatchObject({ value: 'See thing', selection: { start: 1, end: 3 } });
});

test.each([
  ['Hangul', ['ㄱ', '가', '간', '가나', '가낟', '가나다']],
  [
    'Japanese',
    ['k', 'か', 'かn', 'かんj', 'かんじ', 'pause', '感じ', 'pause', '漢字', '漢字w', '漢字を'],
  ],
  ['a dead key', ['d', 'd´', 'pause', 'dé', 'déj', 'déj`', 'déjà']],
])('a word typed with %s is one undo step', async (_, states) => {
  const { editor, field } = await openField();
  fireEvent.changeText(field, 'Pasted: ');
  for (const state of states) {
    if (state === 'pause') await act(() => jest.advanceTimersByTimeAsync(2000));
    else fireEvent.changeText(field, `Pasted: ${state}`);
  }
  act(() => editor.undo());
  expect(field.props.value).toBe('Pasted: ');
});

test('a key changes only its own place in text that was stored with Word’s symbols', async () => {
  const { editor, field } = await openField();
  act(() => editor.changeBlock({ text: '\uf0d8 Point' }));
  fireEvent(field, 'selectionChange', caretAt(7));
  fireEvent.changeText(field, '\uf0d8 Point\uf0fc');
  expect(field.props.value).toBe('\uf0d8 Point✓');
});
