/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { format } from 'node:util';
import { BackHandler, Dimensions, Modal, Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { SheetPosition } from '@/components/editor/SheetPosition';
import { sharing } from '@/platform/sharing/shareMenu';
import { files } from '@/platform/files/files';
import { useSettings } from '@/store/settings';
import { showToast } from '@/store/toast';
import App from '../App';

jest.mock('@shopify/react-native-skia', () => {
  const skia = require('./support/skia').skiaWithPageFont();
  // A device's paragraphs start from the system's fonts, of which CanvasKit has none.
  const { ParagraphBuilder: builders, TypefaceFontProvider } = skia.Skia;
  const make = builders.Make.bind(builders);
  builders.Make = () => make({}, TypefaceFontProvider.Make());
  return skia;
});
jest.mock('@/platform/files/files', () => ({
  files: new (require('./support/memoryDisk').MemoryDisk)().files(),
}));
jest.mock('@/platform/sharing/shareMenu', () => ({
  sharing: { share: jest.fn(async () => {}), removeCopies: async () => {} },
}));
jest.mock('@/components/editor/SheetPosition', () => ({
  SheetPosition: jest.fn(jest.requireActual('@/components/editor/SheetPosition').SheetPosition),
}));
jest.useFakeTimers();

const TABLET = { width: 1024, height: 1366 };
const PHONE = { width: 390, height: 844 };

/** react-native-dropdown-picker imports it, for a list mode that the app does not use. */
const NOT_OURS = /^SafeAreaView has been deprecated/;

let complaints: string[];
beforeEach(() => {
  complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
  useSettings.setState(useSettings.getInitialState());
});
afterEach(async () => {
  // Long enough for toasts to go, and for the last saves.
  await wait(6000);
  expect(complaints.filter((words) => !NOT_OURS.test(words))).toEqual([]);
});

const wait = (ms = 100) => act(() => jest.advanceTimersByTimeAsync(ms));
const shows = (testID: string) => screen.queryAllByTestId(testID).length > 0;

async function press(...testIDs: string[]) {
  for (const testID of testIDs) {
    await act(async () => fireEvent.press(screen.getAllByTestId(testID)[0]));
    await wait();
  }
}

async function layOut(testID: string, size) {
  fireEvent(screen.getByTestId(testID), 'layout', { nativeEvent: { layout: size } });
  await wait();
}

async function launch(size) {
  const window = { ...size, scale: 1, fontScale: 1 };
  Dimensions.set({ window, screen: window });
  render(<App />);
  await screen.findByTestId('home-learn');
}

async function openNewDocument(size) {
  await launch(size);
  await press('home-write');
  await layOut('library-grid', size);
  await press('library-new');
  fireEvent.changeText(screen.getByTestId('new-title'), `Rivers at ${size.width}`);
  await press('new-confirm');
  await layOut('editor-canvas', { width: size.width, height: size.height - 120 });
}

/** Moves a pen through points on the writing area, as both native sources report it. */
async function pen(...points: [number, number][]) {
  const report = async (handler: string, [x, y]: number[], numberOfTouches = 1) => {
    const changedTouches = [{ id: 0, x, y, absoluteX: x, absoluteY: y }];
    const event = { changedTouches, numberOfTouches, pointerType: PointerType.STYLUS };
    act(() => getByGestureTestId('touches').handlers[handler](event, { fail() {} }));
    await wait(16);
  };
  const [clientX, clientY] = points[0];
  fireEvent(screen.getByTestId('pointer-surface'), 'pointerDown', {
    nativeEvent: { pointerType: 'pen', clientX, clientY, pressure: 0.5 },
  });
  await report('onTouchesDown', points[0]);
  for (const point of points.slice(1)) await report('onTouchesMove', point);
  await report('onTouchesUp', points.at(-1), 0);
  await wait();
}

/** iOS tells when a modal has gone, and only then can the next be presented. */
async function letSheetLeave() {
  if (Platform.OS === 'ios') act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
  await wait();
}

test('the book: shelves, a chapter, its diagram, a figure and the list of chapters', async () => {
  await launch(TABLET);
  await press('home-learn');
  expect(screen.getAllByTestId('shelf').length).toBeGreaterThan(1);
  await press('chapter-card', 'chapter-menu');
  // The drawer is revealed by an animated prop, which never reaches the rendered tree.
  const entry = screen.getByTestId('chapter-list-compare-contrast', { hidden: true });
  await act(async () => fireEvent.press(entry));
  await wait();
  expect(screen.getAllByTestId('structure-row').length).toBeGreaterThan(3);

  await press('diagram-step', 'stepper-next');
  expect(screen.getByTestId('stepper-position')).toHaveTextContent(/2/);
  await press('full-screen-close', 'diagram-enlarge');
  await layOut('diagram-viewer', TABLET);
  await press('diagram-viewer-zoom', 'zoom-actual');
  await wait(1000);
  expect(screen.getByTestId('diagram-viewer-zoom')).toHaveTextContent('100%');
  await press('full-screen-close', 'figure-enlarge');
  expect(shows('figure-viewer')).toBe(true);

  await press('full-screen-close', 'chapter-back');
  expect(shows('continue-reading')).toBe(true);
  await press('shelves-back');
  expect(shows('home-learn')).toBe(true);
});

test('the editor on a tablet: every tool, typing, the structure panel and sharing', async () => {
  await openNewDocument(TABLET);
  expect(screen.getByTestId('editor-undo')).toBeDisabled();
  await pen([200, 200], [250, 220], [300, 200]);
  expect(screen.getByTestId('editor-undo')).toBeEnabled();
  await press('tool-marker', 'tool-ruler');
  expect(shows('ruler-knob')).toBe(true);
  await pen([200, 400], [250, 400], [300, 400]);
  await press('tool-ruler', 'tool-eraser');
  await pen([250, 380], [250, 400], [250, 420]);
  await press('tool-lasso');
  await pen([150, 150], [350, 150], [350, 270], [150, 270], [150, 155]);
  await press('selection-delete', 'editor-undo');
  expect(screen.getByTestId('editor-redo')).toBeEnabled();

  await press('editor-keyboard');
  await pen([200, 600]);
  fireEvent.changeText(screen.getByTestId('text-field'), 'Two rivers, 两条河');
  expect(screen.getByTestId('text-field')).toHaveDisplayValue('Two rivers, 两条河');
  await press('tool-pen');
  expect(shows('text-field')).toBe(false);

  await press('editor-structure', 'panel-kind-compare-contrast');
  expect(shows('structure-diagram')).toBe(true);
  await press('panel-close');
  for (const opener of ['editor-title', 'editor-settings', 'editor-zoom', 'editor-position'])
    await press(opener, 'sheet-close');

  await press('editor-share');
  await wait(2000);
  expect(jest.mocked(sharing.share).mock.lastCall[0].name).toBe('Rivers at 1024.pdf');
  await press('editor-back');
  expect(screen.getByText('Rivers at 1024')).toBeTruthy();
  await press('document-actions', 'document-move', 'sheet-close', 'library-sort', 'sheet-close');
});

test('the editor on a phone shows one sheet at a time, and a toast above it', async () => {
  await openNewDocument(PHONE);
  await press('tool-pen');
  act(() => showToast('Not saved'));
  expect(screen.getAllByTestId('toast')).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Modal)).getByTestId('toast')).toBeTruthy();
  await press('sheet-close');
  expect(screen.getByTestId('toast')).toHaveTextContent('Not saved');

  await press('editor-more', 'editor-structure');
  expect(shows('structure-panel')).toBe(Platform.OS !== 'ios');
  await letSheetLeave();
  expect(shows('structure-panel')).toBe(true);
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

test('a screen that fails stores what was being typed, says so and leads back', async () => {
  const drawPosition = jest.mocked(SheetPosition);
  const asUsual = drawPosition.getMockImplementation();
  const isStored = async (words: string) => {
    const stored = await Promise.all((await files.list()).map(({ path }) => files.read(path)));
    return stored.some((bytes) => Buffer.from(bytes).includes(words));
  };
  await openNewDocument(TABLET);
  await press('editor-keyboard');
  await pen([200, 600]);
  // The first change is stored at once, and the next ones a moment later.
  for (const text of ['-', '- Last words'])
    fireEvent.changeText(screen.getByTestId('text-field'), text);
  expect(await isStored('Last words')).toBe(false);

  drawPosition.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await act(async () => Dimensions.set({ window: { ...PHONE, scale: 1, fontScale: 1 } }));
  await wait(1);
  expect(screen.getByText(/couldn’t be shown. Your writing is saved/)).toBeTruthy();
  expect(await isStored('Last words')).toBe(true);

  await press('failed-back');
  expect(shows('library-new')).toBe(true);
  await press('document-card', 'failed-home', 'home-write');
  await layOut('library-grid', PHONE);
  await press('document-card');
  drawPosition.mockImplementation(asUsual);
  await press('failed-retry');
  expect(shows('editor-canvas')).toBe(true);
  complaints = complaints.filter((words) => !words.includes('Render failed'));
});

test('Settings and its sheets, left by the system’s back button', async () => {
  const listening = jest.spyOn(BackHandler, 'addEventListener');
  await launch(TABLET);
  await press('home-settings', 'settings-tip');
  expect(shows('tip-tier')).toBe(true);
  await press('sheet-close', 'data-erase');
  expect(shows('confirm-accept')).toBe(true);
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  expect(shows('confirm-accept')).toBe(false);

  act(() => void listening.mock.lastCall[1]());
  await wait();
  expect(shows('settings-tip')).toBe(false);
  expect(shows('home-learn')).toBe(true);
});
