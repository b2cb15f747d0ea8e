import { act, cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Modal, NativeModules, Platform } from 'react-native';
import { ToastHost } from '@/components/common/ToastHost';
import { YourData } from '@/components/data/YourData';
import { DocumentActions } from '@/components/library/DocumentActions';
import { files } from '@/platform/files/files';
import { pickFile } from '@/platform/sharing/pickFile';
import { deviceLibrary } from '@/storage/deviceLibrary';
import { eraseEverything, sendEditableCopy, useDataJob } from '@/store/backup';
import { createDocument, openDocument, useLibrary } from '@/store/library';
import { MemoryDisk } from '../support/memoryDisk';
import { nativeDialogs } from '../support/nativeDialogs';
import { storedFile } from '../support/storedLibrary';
import { draftOf, restoreBytes, titlesIn, type, write } from '../support/writer';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const isAndroid = Platform.OS === 'android';
const STILL_OPEN = /still open\. Close it, or restart the app/;

const pass = (milliseconds = 600) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const outcome = () => screen.queryByTestId('data-outcome');
const create = (title: string) =>
  createDocument({ title, folderId: null, paper: 'ruled', pageColor: 'black' });

async function press(testID: string, answer = 'accept') {
  system.answer = answer;
  fireEvent.press(screen.getByTestId(testID));
  await pass();
}

async function libraryFrom(bytes: Uint8Array) {
  const library = await new MemoryDisk().launch();
  await restoreBytes(library, bytes);
  return library;
}

let system, id: string;
let opening: jest.SpyInstance;
const { open } = File.prototype;

beforeEach(async () => {
  jest.useFakeTimers();
  system = nativeDialogs();
  system.toPick = storedFile('format-1', 'library.essaybackup');
  opening = jest.spyOn(File.prototype, 'open');
  id = await create('Why/not');
  await create('Other');
});

afterEach(async () => {
  cleanup();
  opening.mockRestore();
  const erasing = eraseEverything();
  await jest.advanceTimersByTimeAsync(20_000);
  await erasing;
  useDataJob.setState({ outcome: null });
});

describe.each([
  ['Back up', 'data-backup', /^Backup saved/, /^Couldn’t back up/],
  ['Restore', 'data-restore', /^Restored 2 documents/, /^Couldn’t read that file/],
])('%s', (_, button, success, failure) => {
  beforeEach(() => void render(<YourData />));

  test('says nothing if canceled, tells of a refusal, and then works', async () => {
    await press(button, 'cancel');
    expect(outcome()).toBeNull();
    await press(button, 'refuse');
    expect(outcome()).toHaveTextContent(failure);
    expect([system.folder.list(), titlesIn(deviceLibrary).length]).toEqual([[], 2]);
    expect(screen.getByTestId('data-last-backup')).toHaveTextContent(/^No backup/);
    await press(button);
    expect(outcome()).toHaveTextContent(success);
    expect(await files.list('exports')).toEqual([]);
  });

  test('locks nothing while its picker hangs, and takes a late answer', async () => {
    await press(button, 'hang');
    expect(screen.queryByTestId('data-progress')).toBeNull();
    await press(button);
    expect(outcome()).toHaveTextContent(STILL_OPEN);
    await press(button === 'data-backup' ? 'data-restore' : 'data-backup');
    expect(outcome()).toHaveTextContent(/^(Backup saved|Restored)/);
    system.answerLate('accept');
    await pass();
    expect(outcome()).toHaveTextContent(success);
  });
});

test('a backup goes through "Save as" on Android, which allows Downloads, and is dated', async () => {
  render(<YourData />);
  await press('data-backup');
  expect(system.shown).toEqual([isAndroid ? 'saveAs' : 'folder']);
  const [saved] = system.folder.list();
  expect(titlesIn(await libraryFrom(saved.bytesSync()))).toEqual(['Other', 'Why/not']);
  expect(screen.getByTestId('data-last-backup')).toHaveTextContent(/^Last backup: .*\d{4}/);
});

test('a full device backs up its unsaved work straight into a folder elsewhere', async () => {
  opening.mockImplementation(function (mode) {
    if (this.uri.includes('/library/')) throw new Error('ENOSPC (No space left on device)');
    return open.call(this, mode);
  });
  await write(deviceLibrary, id, (draft) => type(draft, 'Only in memory'));
  render(<YourData />);
  await press('data-backup');
  expect(system.shown).toEqual(['folder']);
  const restored = await libraryFrom(system.folder.list()[0].bytesSync());
  expect((await draftOf(restored, id)).blocks[0].text).toBe('Only in memory');
});

test('with storage out of reach, a backup holds the open document and names the rest', async () => {
  const document = await openDocument(id);
  type(document.draft, 'Still open');
  const listing = jest.spyOn(files, 'list').mockRejectedValue(new Error('Input/output error'));
  render(<YourData />);
  await press('data-backup');
  listing.mockRestore();
  await act(() => document.close());
  expect(outcome()).toHaveTextContent(/“Other” couldn’t be read, and was left out/);
  const restored = await libraryFrom(system.folder.list()[0].bytesSync());
  expect((await draftOf(restored, id)).blocks[0].text).toBe('Still open');
});

test('a place that takes no bytes is a failure, and keeps no empty file', async () => {
  NativeModules.RNDocumentPicker.writeDocuments = async ({ uri }) => [
    { uri, name: null, error: 'No output stream found for destination file' },
  ];
  opening.mockImplementation(function (mode) {
    if (this.uri.startsWith(system.folder.uri)) throw new Error('Permission denied');
    return open.call(this, mode);
  });
  render(<YourData />);
  await press('data-backup');
  expect(outcome()).toHaveTextContent(/^Couldn’t back up/);
  expect(system.folder.list()).toEqual([]);
});

describe('a picked file', () => {
  const handles = () =>
    opening.mock.results
      .filter((_, call) => opening.mock.contexts[call].uri === system.picked.uri)
      .map(({ value }) => value);

  test('is opened once for all its reads, and closed', async () => {
    render(<YourData />);
    await press('data-restore');
    expect(handles()).toHaveLength(1);
    expect(() => handles()[0].readBytes(1)).toThrow(/closed/);
    // iOS hands over a copy, and Android the writer's own file.
    expect(system.picked.exists).toBe(isAndroid);
  });

  test('is still read after the system has closed its descriptor', async () => {
    const bytes = await pickFile(async (file) => {
      await file.read(0, 1);
      handles()[0].close();
      return file.read(19, 5);
    });
    expect(Buffer.from(bytes).toString()).toBe('Essay');
  });
});

describe('an editable copy', () => {
  async function send(answer: string) {
    system.answer = answer;
    void sendEditableCopy(id);
    await pass();
  }

  test('is shared once the menu has left, and restores as that document alone', async () => {
    await write(deviceLibrary, id, (draft) => type(draft, 'My words'));
    const document = useLibrary.getState().documents.find((one) => one.id === id);
    const { unmount } = render(<DocumentActions document={document} onClose={() => unmount()} />);
    await press('document-send');
    if (!isAndroid) {
      expect(system.shown).toEqual([]);
      act(() => screen.UNSAFE_getByType(Modal).props.onDismiss());
      await pass();
    }
    const [{ name, bytes }, ...others] = system.shared;
    const library = await libraryFrom(bytes);
    expect([name, others, titlesIn(library)]).toEqual(['Why not.essaybackup', [], ['Why/not']]);
    expect((await draftOf(library, id)).blocks[0].text).toBe('My words');
    expect(Buffer.from(bytes).includes('Other')).toBe(false);
  });

  test('says nothing if canceled, and keeps no copy of one that is refused', async () => {
    render(<ToastHost />);
    await send('cancel');
    expect(screen.queryByTestId('toast')).toBeNull();
    await send('refuse');
    expect(screen.getByTestId('toast')).toHaveTextContent(/Couldn’t send a copy/);
    expect(await files.list('exports')).toHaveLength(1);
  });

  test('can be sent again after the sheet hangs', async () => {
    render(<ToastHost />);
    await send('hang');
    if (isAndroid) {
      await send('accept');
      expect(screen.getByTestId('toast')).toHaveTextContent(STILL_OPEN);
      system.answerLate('cancel');
    }
    await send('accept');
    expect(system.shared).toHaveLength(1);
  });
});
