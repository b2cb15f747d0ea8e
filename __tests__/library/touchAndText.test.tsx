import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import {
  DeviceEventEmitter,
  Dimensions,
  Keyboard,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import '@/i18n';
import { HomeScreen } from '@/screens/HomeScreen';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { createDocument, createFolder, useLibrary } from '@/store/library';
import { navigation } from '../support/navigation';

jest.mock('@/platform/files/files', () => ({
  files: new (require('../support/memoryDisk').MemoryDisk)().files(),
}));
jest.mock('@/canvas/thumbnail', () => ({ drawThumbnail: async () => 'cGljdHVyZQ==' }));
jest.useFakeTimers();

const props = { navigation, route: {} } as any;
const TITLE = `${'The decline and fall of the Roman Empire '.repeat(2)}(restored copy)`;
const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };
/** Each system's largest text. */
const LARGEST = Platform.select({ ios: 3.571, android: 2 });

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const press = (testID: string) => act(async () => fireEvent.press(screen.getByTestId(testID)));
const styleOf = (testID: string) => StyleSheet.flatten(screen.getByTestId(testID).props.style);

async function show(Screen, size = PHONE, fontScale = 1) {
  const window = { ...size, scale: 2, fontScale };
  Dimensions.set({ window, screen: window });
  render(<Screen {...props} />);
  await settle();
}

/** A text's size as the system draws it. */
const drawnSize = ({ props: { style, maxFontSizeMultiplier = Infinity } }, key = 'fontSize') =>
  StyleSheet.flatten(style)[key] * Math.min(LARGEST, maxFontSizeMultiplier);

beforeAll(() =>
  createDocument({ title: TITLE, folderId: null, paper: 'plain', pageColor: 'black' }),
);
beforeEach(() => jest.clearAllMocks());

test('a long press on a card opens its actions and not the document, and a tap does the reverse', async () => {
  await show(LibraryScreen);
  const finger = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await finger.longPress(screen.getByTestId('document-card'), { duration: 700 });
  expect(screen.getByTestId('document-duplicate')).toBeTruthy();
  expect(navigation.navigate).not.toHaveBeenCalled();

  await press('sheet-close');
  await finger.press(screen.getByTestId('document-card'));
  expect(navigation.navigate).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('sheet-panel')).toBeNull();
});

test.each([
  ['a short, slow pull leaves a sheet open', 40, 600, true],
  ['a flick closes it', 40, 50, false],
  ['a long pull closes it', 120, 900, false],
])('%s', async (_, distance, timestamp, staysOpen) => {
  await show(LibraryScreen);
  await press('document-actions');
  const handle = screen.getByTestId('sheet-handle');
  const end = { nativeEvent: { pageY: 500 + distance, timestamp } };
  fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 500, timestamp: 0 } });
  fireEvent(handle, 'responderMove', end);
  expect(styleOf('sheet-panel').transform).toEqual([{ translateY: distance }]);
  fireEvent(handle, 'responderRelease', end);
  await settle();
  if (staysOpen) expect(styleOf('sheet-panel').transform).toEqual([{ translateY: 0 }]);
  else expect(screen.queryByTestId('sheet-panel')).toBeNull();
});

describe('the keyboard', () => {
  /** Android tells of the keyboard only once it has moved. */
  const moveKeyboard = (change: 'Show' | 'Hide', { width, height: bottom }, height: number) =>
    act(async () => {
      const endCoordinates = { screenX: 0, screenY: bottom - height, width, height };
      for (const tense of Platform.select({ ios: ['Will', 'Did'], android: ['Did'] }))
        DeviceEventEmitter.emit(`keyboard${tense}${change}`, { endCoordinates, duration: 0 });
    });

  test.each([PHONE, TABLET])(
    'lifts a dialog, whose button takes the first tap, at %j',
    async (size) => {
      await show(LibraryScreen, size);
      await press('library-new');
      const layout = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, ...size } } };
      await act(async () => fireEvent(screen.getByTestId('sheet-stage'), 'layout', layout));
      await moveKeyboard('Show', size, 336);
      expect(styleOf('sheet-stage').paddingBottom).toBe(336);
      expect(styleOf('sheet-panel').flexShrink).toBe(1);
      const scroller = within(screen.getByTestId('sheet-panel')).UNSAFE_getByType(ScrollView);
      expect(scroller.props.keyboardShouldPersistTaps).toBe('handled');
      expect(within(scroller).getAllByTestId(/^new-(title|confirm)$/)).toHaveLength(2);

      await moveKeyboard('Hide', size, 0);
      expect(styleOf('sheet-stage').paddingBottom).toBe(0);
    },
  );

  test('leaves at a tap outside the dialog, and what was typed stays', async () => {
    const dismiss = jest.spyOn(Keyboard, 'dismiss');
    await show(LibraryScreen);
    await press('library-new');
    fireEvent.changeText(screen.getByTestId('new-title'), 'Carthage');
    dismiss.mockClear();
    fireEvent.press(screen.getByTestId('sheet-backdrop', { includeHiddenElements: true }));
    expect(dismiss).toHaveBeenCalled();
    expect(screen.getByDisplayValue('Carthage')).toBeTruthy();
  });

  test.each(['library-new', 'document-actions', 'library-sort'])(
    'of a search does not stay over the dialog of %s',
    async (control) => {
      await show(LibraryScreen);
      const dismiss = jest.spyOn(Keyboard, 'dismiss');
      await press(control);
      expect(dismiss).toHaveBeenCalled();
    },
  );
});

describe('with the largest system text', () => {
  test.each([
    [1, 'row'],
    [LARGEST, undefined],
  ])(
    'Home’s tiles stand side by side only while their words fit (%d×)',
    async (scale, direction) => {
      await show(HomeScreen, TABLET, scale);
      expect(styleOf('home-tiles').flexDirection).toBe(direction);
    },
  );

  test('Home’s title still fits a word to a phone’s line, and body text at least doubles', async () => {
    await show(HomeScreen, PHONE, LARGEST);
    expect(drawnSize(screen.getByText('Essay Notebook'))).toBeLessThanOrEqual(48);
    expect(drawnSize(screen.getByText(/^A notebook for pen/))).toBeGreaterThanOrEqual(32);
  });

  test('the Library has one column, keeps its title, and scrolls clear of New', async () => {
    await show(LibraryScreen, PHONE, LARGEST);
    expect(screen.UNSAFE_getByProps({ numColumns: 1 })).toBeTruthy();
    expect(screen.getByLabelText('New folder')).not.toHaveTextContent(/New folder/);
    const { paddingBottom } = StyleSheet.flatten(
      screen.getByTestId('library-grid').props.contentContainerStyle,
    );
    const { bottom, paddingVertical } = styleOf('library-new');
    expect(paddingBottom).toBeGreaterThan(
      bottom + 2 * paddingVertical + drawnSize(screen.getByText('New'), 'lineHeight'),
    );
    expect(screen.getByText('(restored copy)')).toBeTruthy();
  });

  test('a dialog widens within the window, and its uncut title leaves room for the answers', async () => {
    await show(LibraryScreen, TABLET, LARGEST);
    await press('document-actions');
    await press('document-delete');
    expect(styleOf('sheet-panel').width).toBe(TABLET.width - 32);
    const question = screen.getByText(`Delete “${TITLE}”?`);
    expect([question.props.numberOfLines, drawnSize(question)]).toEqual([undefined, 24]);
  });
});

test('folders that came with one name are told apart, and each can be used', async () => {
  await createFolder('English');
  jest.advanceTimersByTime(1);
  const second = await createFolder('English');
  await show(LibraryScreen);
  await press('document-actions');
  await press('document-move');
  const targets = screen.getAllByTestId('move-target');
  expect(targets.map((row) => row.props.accessibilityLabel)).toEqual([
    'Unfiled',
    'English',
    'English (2)',
  ]);
  fireEvent.press(targets[2]);
  await settle();
  expect(useLibrary.getState().documents[0].folderId).toBe(second);
});
