/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import {
  createDocument,
  killAndReopen,
  launch,
  layOut,
  layOutPage,
  openLibrary,
  openNewDocument,
  press,
  shows,
  TABLET,
  type,
  wait,
} from '../support/wholeApp';
import { screen, within } from '@testing-library/react-native';
import { line } from '../../e2e/support/hands';
import { useLibrary } from '@/store/library';
import { useTips } from '@/store/tips';
import { localSyncStore } from '@/sync/localSyncStore';
import { nativeDialogs } from '../support/nativeDialogs';
import { around, BLACK, isInk, pagePixels } from '../support/pagePixels';
import { readPdf } from '../support/readPdf';

const SPOT = { x: 300, y: 400 };
const through = ({ x, y }) => line({ x: x - 65, y }, { x: x + 65, y }, 4);
/** Window points to a page point, when the page fits the tablet's width. */
const SCALE = (TABLET.width - 24) / 612;

test('1: a fresh install has no documents, and says so', async () => {
  await openLibrary();
  expect(screen.getByText('No documents yet — tap New to start.')).toBeTruthy();
  expect(shows('document-card')).toBe(false);
});

test('2: a new ruled document is one black sheet with lines', async () => {
  await openLibrary();
  await createDocument('Ruled', 'new-paper', 'new-paper-ruled');
  const { colorAt } = pagePixels();
  const tenRows = Array.from({ length: 240 * SCALE }, (_, y) => colorAt(400, 215 + y));
  const lines = tenRows.filter(([red], y) => red > 0 && tenRows[y - 1]?.[0] === 0);
  expect([tenRows[0], lines.length]).toEqual([BLACK, 10]);
  expect(screen.getByTestId('editor-position')).toHaveTextContent(/Sheet 1 of 1/);
});

test('3: a circle drawn over a typed word lies on top of it', async () => {
  const { pen } = await openNewDocument();
  await press('ink-red', 'width-broad', 'editor-keyboard');
  await pen.draw([{ x: 80, y: SPOT.y }]);
  await type('text-field', 'Rivers make and remake the maps that name them, mile by mile.');
  await press('tool-pen');
  const typed = pagePixels();
  const circle = Array.from({ length: 25 }, (_, step) => ({
    x: SPOT.x + 40 * Math.cos((step * Math.PI) / 12),
    y: SPOT.y + 14 * Math.sin((step * Math.PI) / 12),
  }));
  await pen.draw(circle);
  await wait(600);

  const circled = pagePixels();
  const { left, top, right, bottom } = around(SPOT, 50);
  const lettersNow = new Set();
  for (let y = top; y < bottom; y++)
    for (let x = left; x < right; x++)
      if (isInk(typed.colorAt(x, y))) lettersNow.add(circled.colorAt(x, y).join());
  expect([...lettersNow]).toEqual(expect.arrayContaining(['255,255,255', '255,112,112']));
});

test('4: drawing near the bottom adds a sheet, and the canvas grows', async () => {
  const { pen } = await openNewDocument();
  const belowFirstSheet = () => pagePixels().colorAt(400, 1157);
  expect(belowFirstSheet()).not.toEqual(BLACK);
  await pen.draw(through({ x: 300, y: 1110 }));
  await wait(2500);
  expect(useLibrary.getState().documents[0].sheetCount).toBe(2);
  expect(screen.getByTestId('editor-position')).toHaveTextContent(/Sheet 1 of 2/);
  expect(belowFirstSheet()).toEqual(BLACK);
});

test('5: white ink on black is exported as dark ink on white', async () => {
  const system = nativeDialogs();
  const { pen } = await openNewDocument();
  await pen.draw(through(SPOT));
  await press('editor-export');
  await wait(2000);
  const [saved] = system.folder.list();
  expect(saved.name).toBe('Rivers.pdf');
  const [page] = readPdf(saved.bytesSync()).pages;
  expect(page.colorAt(300, 8)).toEqual([255, 255, 255]);
  const ink = page.boxOf(undefined, around({ x: 220, y: 220 }, 80));
  expect(ink.right - ink.left).toBeCloseTo(130 / SCALE, -1);
});

test('6: the documents of a deleted folder are Unfiled', async () => {
  await openLibrary();
  await press('library-new-folder');
  await type('folder-title', 'History');
  await press('folder-confirm', 'folder-chip');
  for (const title of ['Rome', 'Carthage']) {
    await createDocument(title);
    await press('editor-back');
  }
  await press('folder-unfiled');
  expect(shows('document-card')).toBe(false);
  await press('folder-chip', 'folder-actions', 'folder-delete', 'confirm-accept', 'folder-unfiled');
  expect(shows('folder-chip')).toBe(false);
  expect(screen.getAllByTestId('document-card')).toHaveLength(2);
});

test('7: a stroke outlives a force-quit within a second', async () => {
  const { pen } = await openNewDocument();
  const second = { x: 300, y: 500 };
  for (const spot of [SPOT, second]) await pen.draw(through(spot));
  await wait(200);
  await killAndReopen();
  expect([SPOT, second].map(pagePixels().hasInkAt)).toEqual([true, true]);
});

test('8 and 9: 31 chapters stand on 4 shelves, and a kind opens with its diagram', async () => {
  await launch();
  await press('home-learn');
  const shelves = await screen.findAllByTestId('shelf');
  expect([shelves.length, screen.getAllByTestId('chapter-card').length]).toEqual([4, 31]);
  const kinds = within(shelves[1]).getAllByTestId('chapter-card');
  expect(kinds).toHaveLength(9);
  [
    'Argumentative',
    'Compare & Contrast',
    'Cause & Effect',
    'Definition',
    'Descriptive',
    'Illustration',
    'Narrative',
    'Process',
    'Classification & Division',
  ].forEach((title, index) => expect(kinds[index]).toHaveTextContent(title, { exact: false }));

  await press(kinds[0]);
  await wait(2000);
  const chapter = within(await screen.findByTestId('chapter-body'));
  const [first] = chapter.getAllByTestId(/^(structure-diagram|figure|worked-example)$/);
  expect(first.props.testID).toBe('structure-diagram');
  const rows = within(first).getAllByTestId('structure-row');
  expect(rows.length).toBeGreaterThan(3);
  for (const row of rows)
    for (const part of ['row-purpose', 'row-move', 'row-mistake'])
      expect(within(row).getAllByTestId(part)[0]).toHaveTextContent(/\w+ \w+/);
  expect(chapter.UNSAFE_queryAllByType('TextInput').length).toBe(0);
});

test('10: with sync off, editing calls neither the network nor the sync store', async () => {
  const network = ['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => {
    Object.defineProperty(globalThis, name, { value: jest.fn(), configurable: true });
    return globalThis[name];
  });
  const store = ['push', 'pullSince', 'status'].map((name) => jest.spyOn(localSyncStore, name));
  const { pen } = await openNewDocument();
  await pen.draw(through(SPOT));
  await press('editor-keyboard');
  await type('text-field', 'For my eyes only');
  await press('editor-back');
  await wait(60_000);
  for (const call of [...network, ...store]) expect(call).not.toHaveBeenCalled();
});

test('11: sync with no cloud account says so, and documents stay whole', async () => {
  const { pen } = await openNewDocument();
  await pen.draw(through(SPOT));
  await press('editor-back', 'library-back', 'home-settings', 'settings-sync');
  await wait(5000);
  expect(screen.getByTestId('sync-status')).toHaveTextContent(/Cloud account unavailable/);
  await press('settings-back', 'home-write');
  await layOut('library-grid', TABLET);
  await press('document-card');
  await layOutPage();
  expect(pagePixels().hasInkAt(SPOT)).toBe(true);
});

test('12: a canceled tip stores no record and locks nothing', async () => {
  await launch();
  await press('home-settings', 'settings-tip', 'tip-tier', 'tip-cancel', 'sheet-close');
  expect([useTips.getState().records, shows('tip-remembered')]).toEqual([[], false]);
  await press('settings-back', 'home-write');
  const { pen } = await createDocument();
  await pen.draw(through(SPOT));
  await wait();
  expect(pagePixels().hasInkAt(SPOT)).toBe(true);
  expect(screen.getByTestId('editor-export')).toBeEnabled();
});
