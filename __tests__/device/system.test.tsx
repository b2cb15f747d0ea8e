/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import {
  killAndReopen,
  launch,
  layOutPage,
  moveAppTo,
  openLibrary,
  openNewDocument,
  PHONE,
  press,
  pressSystemBack,
  resizeWindow,
  shows,
  TABLET,
  type,
  wait,
} from '../support/wholeApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import {
  BackHandler,
  DeviceEventEmitter,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
} from 'react-native';
import { line } from '../../e2e/support/hands';
import { blockBounds } from '@/notebook/text/layout';
import { toScreen } from '@/viewport/camera/camera';
import { TOOLBAR } from '../support/nativeHands';
import { isInk, pagePixels, shownCanvas } from '../support/pagePixels';

const isAndroid = Platform.OS === 'android';
const [FIRST, SECOND, THIRD] = [250, 350, 450].map((y) => ({ x: 300, y }));
const through = ({ x, y }) => line({ x: x - 60, y }, { x: x + 60, y }, 4);
const turned = ({ width, height }) => ({ width: height, height: width });

/** The last bytes of room tear the write that takes them. Returns a function that makes room. */
function fillDisk(room = 9) {
  const { open } = File.prototype;
  const spies = [
    jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(0),
    jest.spyOn(File.prototype, 'open').mockImplementation(function (mode) {
      const handle = open.call(this, mode);
      const write = handle.writeBytes.bind(handle);
      handle.writeBytes = (bytes) => {
        write(bytes.subarray(0, room));
        room = 0;
        throw new Error(isAndroid ? 'ENOSPC (No space left on device)' : 'Das Volume ist voll.');
      };
      return handle;
    }),
  ];
  return () => spies.forEach((spy) => spy.mockRestore());
}

test('on a full disk writing goes on, and is stored on coming back from making room', async () => {
  const { pen } = await openNewDocument();
  await pen.draw(through(FIRST));
  await wait(1000);
  const makeRoom = fillDisk();
  try {
    for (const spot of [SECOND, THIRD]) await pen.draw(through(spot));
    await wait(5000);
    expect(screen.getByTestId('saving-notice')).toHaveTextContent(/Free up space/);
    expect([FIRST, SECOND, THIRD].map(pagePixels().hasInkAt)).toEqual([true, true, true]);
    await moveAppTo('background');
  } finally {
    makeRoom();
  }
  await moveAppTo('active');
  expect(shows('saving-notice')).toBe(false);
  await killAndReopen();
  expect([FIRST, SECOND, THIRD].map(pagePixels().hasInkAt)).toEqual([true, true, true]);
  expect(shows('damage-notice')).toBe(false);
});

describe('an app that is sent to the background and killed there keeps', () => {
  test('the stroke that the pen was still drawing, and the zoom', async () => {
    const { pen } = await openNewDocument();
    await press('editor-zoom', 'zoom-actual');
    await wait(600);
    const [start, ...rest] = through(THIRD);
    await pen.down(start);
    for (const spot of rest) await pen.move(spot);
    await moveAppTo('background');
    await killAndReopen();
    expect(screen.getByTestId('editor-zoom')).toHaveTextContent(/100%/);
    expect(pagePixels().hasInkAt(THIRD)).toBe(true);
  });

  test('the last key', async () => {
    await openNewDocument();
    await press('editor-keyboard');
    for (const text of ['L', 'Last word', 'Last words'])
      fireEvent.changeText(screen.getByTestId('text-field'), text);
    await moveAppTo('background');
    await killAndReopen();
    expect(shownCanvas().editor.draft.blocks.map(({ text }) => text)).toEqual(['Last words']);
  });
});

describe('turning the device', () => {
  test('fits the page to the new width, and the pen still writes under its tip', async () => {
    const { pen } = await openNewDocument();
    await pen.draw(through(FIRST));
    await wait(600);
    await resizeWindow(turned(TABLET));
    await layOutPage();
    const growth = (TABLET.height - 24) / (TABLET.width - 24);
    const ink = pagePixels().boxOf(isInk, { left: 200, top: TOOLBAR, right: 600, bottom: 400 });
    expect(ink.left - 12).toBeCloseTo((240 - 12) * growth, -1);
    expect(ink.right - 12).toBeCloseTo((360 - 12) * growth, -1);

    const beyondOldWidth = { x: 1000, y: 600 };
    await pen.draw(through(beyondOldWidth));
    await wait();
    expect(pagePixels().hasInkAt(beyondOldWidth)).toBe(true);
  });

  test('keeps the same fields open, though a phone’s toolbars change', async () => {
    await openNewDocument(PHONE);
    await press('editor-keyboard');
    await type('text-field', 'Half a thought');
    await press('editor-title');
    await type('rename-title', 'Half a title');
    const fields = () =>
      ['Half a thought', 'Half a title'].map((text) => screen.getByDisplayValue(text));
    const before = fields();
    await resizeWindow(turned(PHONE));
    await layOutPage();
    expect(fields().map((field, index) => field === before[index])).toEqual([true, true]);
  });
});

test('a phone wraps typing to its window, scrolls to the caret, and hands it to the page', async () => {
  await openNewDocument(PHONE);
  await press('editor-keyboard');
  const field = () => screen.getByTestId('text-field');
  const fieldStyle = () => StyleSheet.flatten(field().props.style);
  const layout = { width: PHONE.width, height: 300 };
  fireEvent(screen.getByTestId('text-window'), 'layout', { nativeEvent: { layout } });
  await type('text-field', 'A sentence that is too long for one line of a phone. '.repeat(30));
  expect(fieldStyle().width).toBeLessThan(PHONE.width);
  const [{ y }] = jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall;
  expect(y + layout.height).toBeGreaterThan(fieldStyle().minHeight);

  const selection = { start: 2, end: 10 };
  fireEvent(field(), 'selectionChange', { nativeEvent: { selection } });
  await press('text-on-page');
  expect(fieldStyle().width).toBe(540);
  expect(field().props.selection).toEqual(selection);
});

test('the keyboard never covers the line that is being typed', async () => {
  const { pen } = await openNewDocument();
  const workspace = () => screen.UNSAFE_getAllByType(KeyboardAvoidingView)[0].children[0];
  const layout = { x: 0, y: 0, ...TABLET };
  await act(async () => workspace().props.onLayout({ persist() {}, nativeEvent: { layout } }));
  const lastLine = () => {
    const { editor, viewport } = shownCanvas();
    const { bottom } = blockBounds(editor.status.getState().typing.block);
    return TOOLBAR + toScreen(viewport.state.get().camera, { x: 0, y: bottom }).screenY;
  };
  await press('editor-keyboard');
  await pen.draw([{ x: 200, y: 950 }]);
  await wait(600);
  const keyboard = { screenX: 0, screenY: 780, width: TABLET.width, height: 400 };
  expect(lastLine()).toBeGreaterThan(keyboard.screenY);

  const shown = isAndroid ? 'keyboardDidShow' : 'keyboardWillShow';
  await act(async () => DeviceEventEmitter.emit(shown, { endCoordinates: keyboard }));
  await layOutPage(StyleSheet.flatten(workspace().props.style).paddingBottom);
  expect(lastLine()).toBeLessThanOrEqual(keyboard.screenY);
  await type('text-field', 'Down to the next sheet\n'.repeat(12));
  await wait(600);
  expect(lastLine()).toBeLessThanOrEqual(keyboard.screenY);
  expect(lastLine()).toBeGreaterThan(keyboard.screenY / 2);
  await act(async () => DeviceEventEmitter.emit(shown.replace('Show', 'Hide'), {}));
  expect(StyleSheet.flatten(workspace().props.style).paddingBottom).toBe(0);
});

(isAndroid ? describe : describe.skip)('Android’s Back closes one thing at a time', () => {
  async function expectBackToClose(open: string, staying: string) {
    // The drawer is revealed by an animated prop, which never reaches the rendered tree.
    const count = () => screen.queryAllByTestId(open, { hidden: open === 'chapter-list' }).length;
    expect({ [open]: count() > 0 }).toEqual({ [open]: true });
    await pressSystemBack();
    expect({ [open]: count(), [staying]: shows(staying) }).toEqual({ [open]: 0, [staying]: true });
  }

  test('a drop-down list, its dialog, the screen and then the app', async () => {
    const exit = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
    await openLibrary();
    await press('library-new', 'new-paper');
    await expectBackToClose('new-paper-grid', 'new-title');
    await expectBackToClose('new-title', 'library-new');
    await expectBackToClose('library-new', 'home-write');
    await press('home-settings', 'settings-paper');
    await expectBackToClose('settings-paper-grid', 'settings-sync');
    await expectBackToClose('settings-sync', 'home-write');
    expect(exit).not.toHaveBeenCalled();
    await pressSystemBack();
    expect(exit).toHaveBeenCalledTimes(1);
  });

  test('a dialog, a text block, a selection, the panel and then the editor', async () => {
    const { pen } = await openNewDocument();
    await pen.draw(through(THIRD));
    await press('editor-structure', 'editor-keyboard');
    await type('text-field', 'Kept');
    await press('editor-settings');
    await expectBackToClose('sheet-panel', 'text-field');
    await expectBackToClose('text-field', 'structure-panel');
    expect(shownCanvas().editor.draft.blocks[0].text).toBe('Kept');

    await press('tool-lasso');
    const corners = [
      [200, 400],
      [400, 400],
      [400, 500],
      [200, 500],
      [200, 405],
    ];
    await pen.draw(corners.map(([x, y]) => ({ x, y })));
    await expectBackToClose('selection-delete', 'structure-panel');
    await press('panel-kind-compare-contrast');
    await expectBackToClose('panel-change-kind', 'structure-panel');
    await expectBackToClose('structure-panel', 'editor-canvas');
    await expectBackToClose('editor-canvas', 'document-card');
  });

  test('a document that was found, and then the search', async () => {
    await openNewDocument(PHONE);
    await press('editor-back');
    await type('library-search', 'Rivers');
    await press('document-card', 'editor-more', 'editor-structure');
    await expectBackToClose('structure-panel', 'editor-canvas');
    await expectBackToClose('editor-canvas', 'library-search-clear');
    await expectBackToClose('library-search-clear', 'library-new');
  });

  test('whatever is over a chapter, and then the chapter', async () => {
    await launch();
    await press('home-learn');
    await press(await screen.findByText('Compare & Contrast'));
    await wait(2000);
    for (const [opener, opened] of [
      ['chapter-menu', 'chapter-list'],
      ['figure-enlarge', 'figure-viewer'],
      ['diagram-step', 'stepper-next'],
      ['term', 'term-meaning'],
      ['text-size', 'text-percent'],
    ]) {
      await press(opener);
      await expectBackToClose(opened, 'chapter-body');
    }
    await expectBackToClose('chapter-body', 'shelf');
  });

  test('a chapter that was found, and then the book’s search', async () => {
    await launch();
    await press('home-learn');
    await type('book-search', 'comma splice');
    await press('book-result');
    await expectBackToClose('chapter-body', 'book-result');
    await expectBackToClose('book-result', 'shelf');
    await press('book-glossary');
    await type('glossary-search', 'thesis');
    await expectBackToClose('glossary-search-clear', 'glossary');
    await expectBackToClose('glossary', 'shelf');
  });
});
