/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import {
  excuse,
  launch,
  layOut,
  openNewDocument,
  PHONE,
  press,
  resizeWindow,
  shows,
  TABLET,
  wait,
} from './support/wholeApp';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Modal, Platform } from 'react-native';
import { SheetPosition } from '@/components/editor/overview/SheetPosition';
import { files } from '@/platform/files/files';
import { showToast } from '@/store/toast';
import { nativeDialogs } from './support/nativeDialogs';
import { nativeHands, TOOLBAR } from './support/nativeHands';

jest.mock('@/components/editor/overview/SheetPosition', () => ({
  SheetPosition: jest.fn(
    jest.requireActual('@/components/editor/overview/SheetPosition').SheetPosition,
  ),
}));

/** Moves a pen through points on the writing area. */
async function pen(...points: [number, number][]) {
  await nativeHands().pen.draw(points.map(([x, y]) => ({ x, y: TOOLBAR + y })));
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

  const system = nativeDialogs();
  await press('editor-share');
  await wait(2000);
  expect(system.shared.map(({ name }) => name)).toEqual(['Rivers.pdf']);
  await press('editor-back');
  expect(screen.getByText('Rivers')).toBeTruthy();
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
  expect(await isStored('Last words')).toBe(false);
  for (const text of ['-', '- Last words'])
    fireEvent.changeText(screen.getByTestId('text-field'), text);

  drawPosition.mockImplementation(() => {
    throw new Error('Render failed');
  });
  await resizeWindow(PHONE);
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
  excuse(/Render failed/);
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
