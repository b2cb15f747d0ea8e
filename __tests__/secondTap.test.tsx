import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { useState } from 'react';
import { Modal, Platform, processColor, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/dialogs/ConfirmDialog';
import { noteLanding, useLastTap } from '@/components/common/secondTap';
import { SecondTapCover } from '@/components/common/SecondTapCover';
import '@/i18n';

jest.useFakeTimers();

const acted = jest.fn();

function Controls() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button label="Delete" testID="delete" onPress={() => setAsking(true)} />
      <Button label="Save" testID="save" onPress={acted} />
      <Button repeatable label="Undo" testID="undo" onPress={acted} />
      {asking && (
        <ConfirmDialog
          title="Delete?"
          message="For good"
          confirmLabel="Delete"
          onConfirm={acted}
          onClose={() => setAsking(false)}
        />
      )}
      <SecondTapCover />
    </>
  );
}

const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const covers = (scope = screen) => scope.queryAllByTestId('second-tap-cover', { hidden: true });
const tap = (testID, pageX = 100, pageY = 200) =>
  fireEvent.press(screen.getByTestId(testID, { hidden: true }), { nativeEvent: { pageX, pageY } });

beforeEach(() => {
  acted.mockClear();
  useLastTap.setState({ spot: null });
  render(<Controls />);
});

test.each([60, 300])(
  'a second tap after %i ms confirms nothing, and a later one does',
  async (gap) => {
    tap('delete');
    await wait(gap);
    tap('confirm-accept', 108, 194);
    expect(acted).not.toHaveBeenCalled();
    await wait(500 - gap);
    expect(covers().length).toBe(0);
    tap('confirm-accept');
    expect(acted).toHaveBeenCalledTimes(1);
  },
);

test('the spot is covered in a window that the tap opens, and in one that it returns to', async () => {
  tap('delete');
  await wait(60);
  const [cover] = covers(within(screen.UNSAFE_getByType(Modal)));
  expect(cover).toHaveStyle({ left: 80, top: 180, width: 40, height: 40 });
  expect(cover.props.onStartShouldSetResponder()).toBe(true);

  tap('sheet-backdrop', 300, 50);
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);
  expect(covers()[0]).toHaveStyle({ left: 280, top: 30 });
});

test('a third tap is covered too', async () => {
  tap('save');
  await wait(300);
  fireEvent(covers()[0], 'pointerDown', { preventDefault() {} });
  await wait(300);
  expect(covers().length).toBe(1);
});

test.each([
  ['a control acts once', 1, () => tap('save'), () => tap('save')],
  ['a repeatable control acts twice', 2, () => tap('undo'), () => tap('undo')],
  ['a tap elsewhere acts at once', 2, () => tap('save'), () => tap('save', 122)],
  ['a screen reader is never held', 2, () => tap('save', 0, 0), () => tap('save', 0, 0)],
])('%s', (_, times, first, second) => {
  first();
  second();
  expect(acted).toHaveBeenCalledTimes(times);
});

test('a tap on the page is not covered, yet its second tap presses nothing', () => {
  const land = (timeStamp) => noteLanding({ nativeEvent: { pageX: 100, pageY: 200 }, timeStamp });
  land(1000);
  land(1300);
  tap('save');
  expect(covers().length).toBe(0);
  expect(acted).not.toHaveBeenCalled();
  land(1800);
  tap('save');
  expect(acted).toHaveBeenCalledTimes(1);
});

test('on Android the cover has the background that stops gesture-handler', () => {
  const orchestrator = readFileSync(
    'node_modules/react-native-gesture-handler/android/src/main/java/com/swmansion/gesturehandler/core/GestureHandlerOrchestrator.kt',
    'utf8',
  );
  expect(orchestrator).toContain('view !is ViewGroup || view.getBackground() != null');
  tap('save');
  const { backgroundColor } = StyleSheet.flatten(covers()[0].props.style);
  expect(Boolean(processColor(backgroundColor))).toBe(Platform.OS === 'android');
});
