import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useStore } from 'zustand';
import { InkCanvas } from '@/canvas/inkCanvas';
import { BlockField } from '@/components/editor/BlockField';
import { MarkControls } from '@/components/editor/MarkControls';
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
      <MarkControls canvas={canvas} />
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
