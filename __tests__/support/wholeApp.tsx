// Runs the whole app on its native adapters, with stand-ins only for the libraries under them.
// Import it first, in `skiaEnvironment.js`. Each test starts as a fresh install.
import { act, cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { format } from 'node:util';
import { AppState, DeviceEventEmitter, Dimensions, Modal, Platform } from 'react-native';
import { files } from '@/platform/files/files';
import { deviceLibrary, scan } from '@/storage';
import { eraseEverything } from '@/store/backup';
import { showLibrary } from '@/store/library';
import App from '../../App';
import { nativeHands, TOOLBAR, waitInReact } from './nativeHands';

jest.mock('@shopify/react-native-skia', () => {
  const skia = require('./skia').skiaWithPageFont();
  // A device's paragraphs start from the system's fonts, of which CanvasKit has none.
  const { ParagraphBuilder: builders, TypefaceFontProvider } = skia.Skia;
  const make = builders.Make.bind(builders);
  builders.Make = () => make({}, TypefaceFontProvider.Make());
  return skia;
});
// Jest has one thread, so a call to a function that the UI thread lacks would go unnoticed.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  const requireWorklets = (closure) => {
    for (const [name, value] of Object.entries(closure)) {
      if (typeof value !== 'function') continue;
      if (!value.__workletHash) throw new Error(`${name} runs on the UI thread, but is no worklet`);
      requireWorklets(value.__closure);
    }
  };
  const checking = (hook) => (updater, dependencies) => {
    requireWorklets({ updater });
    return hook(updater, dependencies);
  };
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedStyle: checking(reanimated.useAnimatedStyle),
    useDerivedValue: checking(reanimated.useDerivedValue),
  };
});
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.useFakeTimers();

export const TABLET = { width: 820, height: 1180 };
export const PHONE = { width: 390, height: 844 };

/** The drop-down and drawer libraries import them. */
const NOT_OURS = /^(SafeAreaView|InteractionManager) has been deprecated/;

let complaints: string[];
/** Any other warning or error fails the test. */
export function excuse(expected: RegExp) {
  complaints = complaints.filter((words) => !expected.test(words));
}

const stateListeners = new Set<(state: string) => void>();
jest.mocked(AppState.addEventListener).mockImplementation((_change, listener) => {
  stateListeners.add(listener);
  return { remove: () => stateListeners.delete(listener) };
});

beforeEach(() => {
  AppState.currentState = 'active';
  complaints = [];
  for (const level of ['error', 'warn'] as const)
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(format(...words)));
});
afterEach(async () => {
  await uninstall();
  excuse(NOT_OURS);
  expect(complaints).toEqual([]);
});

async function uninstall() {
  await cleanupAsync();
  await wait(3000);
  const erasing = eraseEverything();
  await wait(20_000);
  await erasing;
}

export const wait = (ms = 100) => waitInReact(ms);
export const shows = (testID: string) => screen.queryAllByTestId(testID).length > 0;

/** A browser shows these, and a device does not. */
const stringsOutsideText = (node) =>
  typeof node === 'string'
    ? [node]
    : node.type.includes('Text')
      ? []
      : (node.children ?? []).flatMap(stringsOutsideText);

/** Presses each control, given as an element or as the first with a testID. */
export async function press(...controls) {
  for (const control of controls) {
    const [element] =
      typeof control === 'string' ? await screen.findAllByTestId(control) : [control];
    await act(async () => fireEvent.press(element, { nativeEvent: {}, preventDefault() {} }));
    await wait();
    expect([screen.toJSON()].flat().flatMap(stringsOutsideText)).toEqual([]);
  }
}

export async function type(testID: string, text: string) {
  fireEvent.changeText(await screen.findByTestId(testID), text);
  await wait();
}

export async function layOut(testID: string, size) {
  const layout = { x: 0, y: 0, ...size };
  fireEvent(await screen.findByTestId(testID), 'layout', { nativeEvent: { layout } });
  await wait();
}

/** Gives the page what the toolbar and `covered` leave of the window. */
export async function layOutPage(covered = 0) {
  const { width, height } = Dimensions.get('window');
  await layOut('editor-canvas', { width, height: height - TOOLBAR - covered });
  await wait(600);
}

export async function resizeWindow(size) {
  const window = { ...size, scale: 1, fontScale: 1 };
  await act(async () => Dimensions.set({ window, screen: window }));
}

export async function launch(size = TABLET) {
  await resizeWindow(size);
  render(<App />);
  await screen.findByTestId('home-learn');
}

export async function openLibrary(size = TABLET) {
  await launch(size);
  await press('home-write');
  await layOut('library-grid', size);
}

/** From the Library. `choices` are pressed in the dialog. */
export async function createDocument(title = 'Rivers', ...choices: string[]) {
  await press('library-new');
  await type('new-title', title);
  await press(...choices, 'new-confirm');
  await layOutPage();
  return nativeHands();
}

export async function openNewDocument(size = TABLET) {
  await openLibrary(size);
  return createDocument();
}

/** No timer runs meanwhile, since Android stops them in the background. */
export async function moveAppTo(state: 'background' | 'active') {
  for (const step of Platform.OS === 'ios' ? ['inactive', state] : [state]) {
    AppState.currentState = step;
    await act(async () => [...stateListeners].forEach((listener) => listener(step)));
  }
}

/** Keeps nothing but the bytes that are on disk at this moment, and opens the first document. */
export async function killAndReopen() {
  const paths = (await files.list()).map(({ path }) => path);
  const contents = await Promise.all(paths.map((path) => files.read(path)));
  await uninstall();
  for (const [index, path] of paths.entries()) await files.overwrite(path, contents[index]);
  await Promise.all([scan(deviceLibrary).then(showLibrary), wait()]);
  AppState.currentState = 'active';
  await openLibrary();
  await press('document-card');
  await layOutPage();
}

/** Android gives Back to the modal in front, and to `BackHandler` only when there is none. */
export async function pressSystemBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  await act(async () =>
    modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
  );
  await wait();
}
