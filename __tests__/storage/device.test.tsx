import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  act,
  cleanup,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { type Directory, File, Paths } from 'expo-file-system';
import { StrictMode } from 'react';
import { Platform } from 'react-native';
import { drawThumbnail } from '../../src/canvas/thumbnail';
import { DamageNotice } from '../../src/components/data/DamageNotice';
import { EraseEverything } from '../../src/components/data/EraseEverything';
import { SavingNotice } from '../../src/components/data/SavingNotice';
import { YourData } from '../../src/components/data/YourData';
import { useOpenDocument } from '../../src/hooks/useOpenDocument';
import { useThumbnail } from '../../src/hooks/useThumbnail';
import { files } from '@/platform/files/files';
import { saveFile } from '@/platform/sharing/saveFile';
import { eraseEverything } from '../../src/store/backup';
import { deviceLibrary } from '@/storage/deviceLibrary';
import { createDocument, openDocument, useLibrary } from '../../src/store/library';
import { setPenDown } from '@/platform/scheduling/timeSlices';
import { useSettings } from '../../src/store/settings';
import { followSyncSetting, useSyncStatus } from '../../src/store/sync';
import { localSyncStore } from '../../src/sync/localSyncStore';
import { nativeDialogs } from '../support/nativeDialogs';
import { draftOf, draw, fillSheets } from '../support/writer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../../src/canvas/thumbnail', () => ({
  drawThumbnail: jest.fn(async (draft) => `strokes${draft.strokesOn(0).length}`),
}));

const pass = (milliseconds: number) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const info = () => useLibrary.getState().documents[0];
const pathsOnDisk = async () => (await files.list()).map(({ path }) => path);

async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await pass(100);
}

let id: string;
let system;
let chosenFolder: Directory;

beforeEach(async () => {
  jest.useFakeTimers();
  id = await createDocument({ title: 'Essay', folderId: null, paper: 'ruled', pageColor: 'black' });
  system = nativeDialogs();
  chosenFolder = system.folder;
});

afterEach(async () => {
  cleanup();
  const erasing = eraseEverything();
  await jest.advanceTimersByTimeAsync(20_000);
  await erasing;
  jest.useRealTimers();
});

test('the entry follows a steady writer within 2 s, and compaction waits for the pen', async () => {
  const document = await openDocument(id);
  fillSheets(document.draft, 2);
  setPenDown(true);
  await pass(5000);
  expect(await pathsOnDisk()).toEqual([`${id}/1.journal`]);
  setPenDown(false);
  await pass(200);
  expect(await pathsOnDisk()).toContain(`${id}/2.journal`);

  for (let stroke = 0; stroke < 3; stroke++) {
    draw(document.draft, 2350);
    await pass(720);
  }
  expect(info().sheetCount).toBe(4);
  await document.close();
});

test('the hook opens once under StrictMode, and keeps the view and a last edit on unmount', async () => {
  const first = renderHook(() => useOpenDocument(id), { wrapper: StrictMode });
  await pass(0);
  const { document } = first.result.current.outcome;
  document.saveView({ top: 300 });
  first.unmount();
  draw(document.draft);

  const second = renderHook(() => useOpenDocument(id));
  await pass(0);
  expect(second.result.current.outcome.document.view.top).toBe(300);
  expect(second.result.current.outcome.document.draft.strokesOn(0)).toHaveLength(1);
});

test('a thumbnail is drawn once for each version, and never under an open editor', async () => {
  jest.mocked(drawThumbnail).mockClear();
  const useCard = () => useThumbnail(useLibrary((library) => library.documents[0]));
  const card = renderHook(useCard);
  await pass(100);
  const document = await act(() => openDocument(id));
  draw(document.draft);
  await pass(3000);
  expect(card.result.current).toBe('data:image/png;base64,strokes0');
  await act(() => document.close());
  await pass(100);
  const later = renderHook(useCard);
  await pass(100);
  expect(later.result.current).toBe('data:image/png;base64,strokes1');
  expect(drawThumbnail).toHaveBeenCalledTimes(2);
});

test.each([
  ['Input/output error', 1e9, /^Saving failed — your work is kept in memory$/],
  ['Das Volume ist voll', 0, /Free up space/],
])(
  '"%s" shows the banner until a retry, with backoff, gets through',
  async (error, free, words) => {
    render(<SavingNotice />);
    const document = await openDocument(id);
    const space = jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(free);
    const open = jest.spyOn(File.prototype, 'open').mockImplementation(() => {
      throw new Error(error);
    });
    draw(document.draft);
    await act(() => document.close());
    await pass(60_000);
    expect(screen.getByText(words)).toBeTruthy();
    expect(open.mock.calls.length).toBeLessThan(20);

    open.mockRestore();
    space.mockRestore();
    await pass(15_000);
    expect(screen.queryByTestId('saving-notice')).toBeNull();
    expect((await draftOf(deviceLibrary, id)).strokesOn(0)).toHaveLength(1);
  },
);

test('damage is told until it is dismissed', async () => {
  await files.append(`${id}/1.journal`, new Uint8Array(30));
  const document = await openDocument(id);
  render(<DamageNotice documentId={id} />);
  await press('damage-dismiss');
  expect(screen.queryByTestId('damage-notice')).toBeNull();
  await act(() => document.close());
});

test('back up, erase and restore, leaving no copy in the picker’s temporary folder', async () => {
  useSettings.setState({ defaultPaper: 'grid' });
  render(
    <>
      <YourData />
      <EraseEverything onStart={() => {}} />
    </>,
  );
  await press('data-backup');
  await press('data-backup');
  const saved = chosenFolder.list() as File[];
  expect(saved.map(({ name }) => name.replace(/\d{4}-\d\d-\d\d/, 'date')).sort()).toEqual([
    // Android numbers the second file itself.
    `Essay Notebook date ${Platform.OS === 'android' ? '(1)' : '2'}.essaybackup`,
    'Essay Notebook date.essaybackup',
  ]);

  await press('data-erase');
  await press('confirm-accept');
  await pass(5000);
  expect([await pathsOnDisk(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
  expect(useSettings.getState().defaultPaper).toBe('ruled');

  const inbox = new File(Paths.cache, 'tmp/app-Inbox/picked');
  inbox.create({ intermediates: true });
  inbox.write(await saved[0].bytes());
  for (const [picked, words] of [
    [inbox, /Restored 1 document/],
    [saved[1], /already in your library/],
  ] as const) {
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [{ uri: picked.uri }] });
    await press('data-restore');
    expect(screen.getByTestId('data-outcome')).toHaveTextContent(words);
  }
  expect([info().title, inbox.exists, saved[1].exists]).toEqual(['Essay', false, true]);
});

test('a saved file joins its pieces, through a handle on iOS and never on Android', async () => {
  const open = jest.spyOn(File.prototype, 'open');
  const chunks = [Uint8Array.of(1, 2), Uint8Array.of(3)];
  await saveFile({ name: 'a.pdf', mimeType: 'application/pdf', chunks });
  const opened = open.mock.contexts.filter(({ uri }) => uri.startsWith(chosenFolder.uri));
  expect(opened).toHaveLength(Platform.OS === 'android' ? 0 : 2);
  open.mockRestore();
  expect([...(await new File(chosenFolder, 'a.pdf').bytes())]).toEqual([1, 2, 3]);
});

test('a saved file that is cancelled or fails leaves no file', async () => {
  function* failing() {
    yield Uint8Array.of(1);
    throw new Error('Broke');
  }
  const file = { name: 'a.pdf', mimeType: 'application/pdf', chunks: failing() };
  system.answer = 'cancel';
  expect(await saveFile({ ...file, chunks: [Uint8Array.of(1)] })).toBe('cancelled');
  system.answer = 'accept';
  await expect(saveFile(file)).rejects.toThrow('Broke');
  expect([chosenFolder.list(), await files.list('exports')]).toEqual([[], []]);
});

test('the sync store is called only while sync is on', async () => {
  const status = jest.spyOn(localSyncStore, 'status').mockClear();
  const stop = followSyncSetting();
  const { result } = renderHook(useSyncStatus);
  await pass(600_000);
  expect([result.current, info().syncState, status.mock.calls.length]).toEqual(['off', 'local', 0]);

  act(() => void useSettings.setState({ syncEnabled: true }));
  await waitFor(() => expect(result.current).toBe('unavailable'));
  expect(info().syncState).toBe('pending');

  act(() => void useSettings.setState({ syncEnabled: false }));
  status.mockClear();
  await pass(600_000);
  expect([result.current, info().title, status.mock.calls.length]).toEqual(['off', 'Essay', 0]);
  stop();
});
