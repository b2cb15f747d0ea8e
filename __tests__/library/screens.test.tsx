import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import '@/i18n';
import { LibraryScreen } from '@/screens/LibraryScreen';
import { PreferencesScreen } from '@/screens/PreferencesScreen';
import { files } from '@/platform/files/files';
import { deviceLibrary } from '@/storage/deviceLibrary';
import { createDocument, createFolder, deleteDocument, useLibrary } from '@/store/library';
import { useSettings } from '@/store/settings';
import { followSyncSetting } from '@/store/sync';
import { useToastStore } from '@/store/toast';
import { navigation } from '../support/navigation';

jest.mock('@/platform/files/files', () => ({
  files: new (require('../support/memoryDisk').MemoryDisk)().files(),
}));
jest.mock('@/canvas/thumbnail', () => ({ drawThumbnail: async () => 'cGljdHVyZQ==' }));
jest.mock('expo-haptics', () => ({ ImpactFeedbackStyle: {}, impactAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => {}) }));
jest.useFakeTimers();

const props = { navigation, route: {} } as any;
const DRAFT = { title: 'Draft', folderId: null, paper: 'plain', pageColor: 'black' } as const;

const press = (testID: string) => act(async () => fireEvent.press(screen.getByTestId(testID)));

async function showLibrary() {
  render(<LibraryScreen {...props} />);
  await screen.findByTestId('library-new');
}

beforeEach(() => jest.clearAllMocks());

// The library loads once, so this runs first.
test('the Library shows skeletons, then a failure to load, and can try again', async () => {
  jest.spyOn(files, 'list').mockRejectedValueOnce(new Error('Unreadable'));
  render(<LibraryScreen {...props} />);
  expect(screen.getByTestId('library-loading')).toBeTruthy();
  await screen.findByTestId('library-retry');
  expect(screen.queryByTestId('library-new')).toBeNull();
  await press('library-retry');
  expect(await screen.findByText('No documents yet — tap New to start.')).toBeTruthy();
});

describe('the loaded Library', () => {
  afterEach(() =>
    act(async () => {
      for (const { id } of useLibrary.getState().documents) await deleteDocument(id);
    }),
  );

  test('creates one document as chosen, however often Create is tapped', async () => {
    const folderId = await createFolder('History');
    await showLibrary();
    await press('library-new');
    fireEvent.changeText(screen.getByTestId('new-title'), 'Rome');
    for (const control of ['paper', 'paper-grid', 'color-white', 'folder', `folder-${folderId}`]) {
      await press(`new-${control}`);
    }
    const create = screen.getByTestId('new-confirm');
    fireEvent.press(create);
    fireEvent.press(create);
    await screen.findByTestId('document-thumbnail', { includeHiddenElements: true });

    const { documents } = useLibrary.getState();
    expect(documents).toMatchObject([
      { title: 'Rome', paper: 'grid', pageColor: 'white', folderId },
    ]);
    expect(navigation.navigate.mock.calls).toEqual([['Editor', { documentId: documents[0]!.id }]]);
  });

  test('deletes a document with a haptic, once that is confirmed', async () => {
    await createDocument(DRAFT);
    await showLibrary();
    fireEvent(screen.getByTestId('document-card'), 'longPress');
    await press('document-delete');
    expect(impactAsync).not.toHaveBeenCalled();
    await press('confirm-accept');
    await waitFor(() => expect(impactAsync).toHaveBeenCalledTimes(1));
    expect(screen.queryByTestId('document-card')).toBeNull();
  });

  test('does not claim a deletion that was refused', async () => {
    await createDocument(DRAFT);
    await showLibrary();
    await press('document-actions');
    await press('document-delete');
    jest.spyOn(deviceLibrary, 'use').mockRejectedValueOnce(new Error('Unreadable'));
    act(() => useToastStore.setState({ message: null }));
    await press('confirm-accept');
    expect(useToastStore.getState().message).toMatch(/^(?!Deleted)./);
    expect(impactAsync).not.toHaveBeenCalled();
    expect(screen.getByTestId('document-card')).toBeTruthy();
  });

  test('mounts only the first rows of 1,000 documents, and searches them all', async () => {
    await createDocument(DRAFT);
    const [model] = useLibrary.getState().documents;
    await showLibrary();
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const documents = Array.from({ length: 1000 }, (_, index) => ({
      ...model!,
      id: `${index}`,
      title: `Essay ${index}`,
      writtenAt: -index,
    }));
    act(() => useLibrary.setState({ listed: documents }));
    expect(screen.getAllByTestId('document-card').length).toBeLessThan(50);
    fireEvent.changeText(screen.getByTestId('library-search'), 'essay 999');
    expect(screen.getByTestId('document-title')).toHaveTextContent('Essay 999');
    act(() => useLibrary.setState({ listed: [model!] }));
  });
});

describe('Settings', () => {
  async function showSettings() {
    render(<PreferencesScreen {...props} />);
    await act(() => jest.advanceTimersByTimeAsync(0));
  }

  afterEach(() => delete process.env.EXPO_PUBLIC_BOOK_URL);

  test('sets sync and the default paper', async () => {
    const stopFollowing = followSyncSetting();
    await showSettings();
    expect(screen.getByTestId('sync-status')).toHaveTextContent('Off');
    await press('settings-sync');
    expect(await screen.findByText('Cloud account unavailable')).toBeTruthy();
    await press('settings-sync');
    await press('settings-paper');
    await press('settings-paper-plain');
    expect(useSettings.getState()).toMatchObject({ syncEnabled: false, defaultPaper: 'plain' });
    stopFollowing();
  });

  test('neither links to nor claims a web edition that has no address', async () => {
    await showSettings();
    expect(screen.getByText(/The whole book is in the app/)).toBeTruthy();
    expect(screen.queryByText(/on the web/)).toBeNull();
  });

  test('opens the web edition at the address that the build was given', async () => {
    process.env.EXPO_PUBLIC_BOOK_URL = 'https://book.example/essays/';
    await showSettings();
    await press('settings-book');
    expect(openBrowserAsync).toHaveBeenCalledWith('https://book.example/essays/');
  });
});
