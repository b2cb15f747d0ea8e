import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { PanelScrollView } from '@/components/common/PanelScrollView';
import { Tappable } from '@/components/common/Tappable';
import { PalmGuard } from '@/gestures/PalmGuard';
import { ContactTracker } from '@/viewport/input/contactTracker';
import { pointerEventsTo } from '../support/nativeHands';

const PALM = [1, 'touch', { x: 300, y: 800, size: 90 }];
const FINGER = [2, 'touch', { x: 20, y: 20, size: 30 }];
const PEN = [3, 'pen', { x: 20, y: 20 }];

const onPress = jest.fn();
const send = (testID, name, pointer) =>
  act(() => pointerEventsTo(screen.getByTestId(testID))(name, ...pointer));
/** What React Native's responder does when the last touch on a Pressable lifts. */
const releaseResponder = () =>
  fireEvent(screen.getByTestId('button'), 'press', { nativeEvent: { changedTouches: [{}] } });

beforeEach(() => {
  onPress.mockClear();
  render(
    <PalmGuard contacts={new ContactTracker()}>
      <PanelScrollView testID="panel">
        <Tappable testID="button" onPress={onPress} />
      </PanelScrollView>
    </PalmGuard>,
  );
});

test.each([
  ['a palm', PALM, 0],
  ['a finger', FINGER, 1],
  ['a pen', PEN, 1],
])('%s on a button presses it as often as it means to', (_name, pointer, presses) => {
  send('button', 'onPointerDown', pointer);
  send('button', 'onPointerUp', pointer);
  releaseResponder();
  expect(onPress).toHaveBeenCalledTimes(presses);
});

test('a screen reader still presses a button that a palm has left', () => {
  send('button', 'onPointerDown', PALM);
  send('button', 'onPointerUp', PALM);
  fireEvent(screen.getByTestId('button'), 'press', { nativeEvent: {} });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('beside a palm, a finger and a pen press once each, with the responder or without', () => {
  send('panel', 'onPointerDown', PALM);
  send('button', 'onPointerDown', FINGER);
  send('button', 'onPointerUp', FINGER);
  expect(onPress).toHaveBeenCalledTimes(1);
  send('button', 'onPointerDown', PEN);
  releaseResponder();
  send('button', 'onPointerUp', PEN);
  releaseResponder();
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('the panel scrolls under a finger, and not while a palm is on it', () => {
  const scrolls = () => screen.getByTestId('panel').props.scrollEnabled;
  send('panel', 'onPointerDown', [1, 'touch', { ...PALM[2], size: 40 }]);
  expect(scrolls()).toBe(true);
  send('panel', 'onPointerMove', PALM);
  expect(scrolls()).toBe(false);
  send('panel', 'onPointerUp', PALM);
  expect(scrolls()).toBe(true);
  send('button', 'onPointerDown', PALM);
  expect(scrolls()).toBe(false);
});
