/** @jest-environment ./__tests__/support/skiaEnvironment.js */
import {
  createDocument,
  excuse,
  openLibrary,
  openNewDocument,
  press,
  shows,
  wait,
} from '../support/wholeApp';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { line } from '../../e2e/support/hands';
import { ToolTray } from '@/components/editor/ToolTray';
import { files } from '@/platform/files/files';
import { deviceLibrary } from '@/storage';

jest.mock('@/components/editor/ToolTray', () => ({
  ToolTray: jest.fn(jest.requireActual('@/components/editor/ToolTray').ToolTray),
}));

const { read } = files;
afterEach(() => (files.read = read));

function readsTake(ms: number) {
  files.read = (path) => new Promise((resolve) => setTimeout(() => resolve(read(path)), ms));
}

/** With no wait after it. */
const tap = (element) => act(async () => fireEvent.press(element, { nativeEvent: {} }));

async function libraryWith(...titles: string[]) {
  await openLibrary();
  for (const title of titles) {
    await createDocument(title);
    await press('editor-back');
  }
  await wait(3000);
}

test('the Library stays until a document has been read, and its editor then arrives whole', async () => {
  await libraryWith('Rivers');
  readsTake(50);
  await tap(screen.getByText('Rivers'));
  const seen = new Set();
  for (let step = 0; step < 20; step++) {
    seen.add(shows('editor-canvas') ? 'editor' : shows('library-new') ? 'library' : 'nothing');
    await wait(5);
  }
  expect([...seen]).toEqual(['library', 'editor']);
});

test('a slow read does not keep the Library waiting', async () => {
  await libraryWith('Rivers');
  readsTake(1000);
  await tap(screen.getByText('Rivers'));
  await wait(150);
  expect([shows('library-new'), shows('editor-canvas')]).toEqual([false, false]);
  await wait(1000);
  expect(shows('editor-canvas')).toBe(true);
});

test('of two cards tapped at once, only the last is opened and held', async () => {
  await libraryWith('Rivers', 'Maps');
  readsTake(30);
  for (const title of ['Rivers', 'Maps']) await tap(screen.getByText(title));
  await wait(500);
  expect(screen.getByTestId('editor-title')).toHaveTextContent('Maps');
  await press('editor-back');
  expect([shows('library-new'), deviceLibrary.opened.size]).toEqual([true, 0]);
});

test.each([
  ['library-back', 'home-write'],
  ['library-deleted', 'deleted-back'],
])('%s pressed while a document is being read lets go of it', async (control, destination) => {
  await libraryWith('Rivers');
  readsTake(50);
  await tap(screen.getByText('Rivers'));
  await tap(screen.getByTestId(control));
  await wait(500);
  expect([shows(destination), deviceLibrary.opened.size]).toEqual([true, 0]);
});

test('an editor that fails as it first renders leaves its document free', async () => {
  await libraryWith('Rivers');
  await jest.mocked(ToolTray).withImplementation(
    () => {
      throw new Error('No tools');
    },
    () => press('document-card'),
  );
  excuse(/No tools/);
  await press('failed-back');
  expect([shows('library-new'), deviceLibrary.opened.size]).toEqual([true, 0]);
});

test('writing and saving render no toolbar again', async () => {
  const { pen } = await openNewDocument();
  const write = async (y) => {
    await pen.draw(line({ x: 200, y }, { x: 400, y }, 4));
    await wait(3000);
  };
  await write(300);
  jest.mocked(ToolTray).mockClear();
  await write(400);
  expect(ToolTray).not.toHaveBeenCalled();
});
