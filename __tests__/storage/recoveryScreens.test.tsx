import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ToastHost } from '@/components/common/ToastHost';
import { files } from '@/platform/files/files';
import { DeletedScreen } from '@/screens/DeletedScreen';
import { VersionsScreen } from '@/screens/VersionsScreen';
import { deviceLibrary } from '@/storage';
import { createDocument, openDocument, useLibrary } from '@/store/library';
import { deleteWithUndo } from '@/store/trash';
import { textOf } from '../support/sittings';
import { draftOf, type } from '../support/writer';

jest.mock('@/canvas/thumbnail', () => ({
  drawThumbnail: async () => 'png',
  drawSheet: async () => 'png',
}));

const pass = (milliseconds = 600) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const essay = () => useLibrary.getState().documents.find((document) => document.id === id);

async function press(...testIDs: string[]) {
  for (const testID of testIDs) {
    await pass();
    fireEvent.press(screen.getByTestId(testID));
  }
  await pass();
}

async function filesHolding(words: RegExp) {
  const holding = [];
  for (const { path } of await files.list())
    if (words.test(Buffer.from(await files.read(path)).toString())) holding.push(path);
  return holding;
}

let id: string;

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  id = await createDocument({ title: 'Essay', folderId: null, paper: 'ruled', pageColor: 'black' });
  for (const text of ['First thoughts', 'Second thoughts']) {
    const document = await openDocument(id);
    type(document.draft, text);
    await document.close();
    await pass(10_000);
  }
});

afterEach(async () => {
  await act(() => deviceLibrary.erase());
  await pass(20_000);
});

test('a deletion is undone, restored, and at last leaves no word in any file', async () => {
  render(
    <>
      <DeletedScreen navigation={{}} />
      <ToastHost />
    </>,
  );
  for (const control of ['toast-action', 'deleted-restore']) {
    await act(() => deleteWithUndo(essay()));
    expect(essay()).toBeUndefined();
    await press(control);
    expect([essay().title, screen.queryByTestId('deleted-item')]).toEqual(['Essay', null]);
  }
  await pass(10_000);
  await act(() => deleteWithUndo(essay()));
  await press('deleted-for-good', 'confirm-accept');
  expect(await filesHolding(/Essay|thoughts|piece/)).toEqual([]);
});

test('the editor’s last sitting left a version, which opens as a copy', async () => {
  const navigation = { isFocused: () => true, replace: jest.fn() };
  render(<VersionsScreen navigation={navigation} route={{ params: { documentId: id } }} />);
  await press('version-choice');
  expect(screen.getByLabelText(/First thoughts/)).toBeTruthy();
  await press('version-open-copy');
  const [[, { documentId }]] = navigation.replace.mock.calls;
  expect(textOf(await draftOf(deviceLibrary, documentId))).toBe('First thoughts');
});
