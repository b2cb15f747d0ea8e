import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Modal, Platform } from 'react-native';
import { Button } from '@/components/common/Button';
import { CleanCopyDialog } from '@/components/editor/CleanCopyDialog';
import { ExportProgress } from '@/components/editor/ExportProgress';
import { usePdfExport } from '@/hooks/usePdfExport';
import '@/i18n';
import { Draft } from '@/notebook/document/draft';
import { shareMenu } from '@/platform/sharing/shareMenu';
import { files } from '@/platform/files/files';
import { showToast } from '@/store/toast';
import { readWord } from '../support/readWord';
import { documentOf, ink, typed } from './documents';
import { nativeDialogs } from '../support/nativeDialogs';

jest.mock('@/canvas/bitmaps', () => require('../support/paintedRuns'));
jest.mock('@/store/toast', () => ({
  ...jest.requireActual('@/store/toast'),
  showToast: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const SLOW = { timeout: 30_000 };

function Toolbar() {
  const { share, save, job } = usePdfExport(() => ({
    info: { title: 'Why/not', paper: 'ruled' },
    draft: new Draft(),
  }));
  return (
    <>
      <Button label="Share" testID="Share" onPress={() => share()} />
      <Button label="Export" testID="Export" onPress={() => save()} />
      <ExportProgress job={job} />
    </>
  );
}

const press = (name: string) => fireEvent.press(screen.getByRole('button', { name }));
const until = (check) => waitFor(check, SLOW);
const startOf = async (file: File) => Buffer.from(await file.bytes()).toString('latin1', 0, 5);

beforeEach(async () => {
  jest.clearAllMocks();
  await shareMenu.removeCopies();
  render(<Toolbar />);
});

test('Share opens the sheet once, on a copy in the library that the next launch removes', async () => {
  press('Share');
  press('Share');
  await until(() => expect(shareAsync).toHaveBeenCalled());
  const [[uri, options], ...others] = shareAsync.mock.calls;
  const copy = new File(uri);
  expect([copy.name, await startOf(copy)]).toEqual(['Why not.pdf', '%PDF-']);
  expect([options.mimeType, others]).toEqual(['application/pdf', []]);
  expect(await files.list('exports')).toHaveLength(1);
  expect(screen.queryByRole('progressbar')).toBeNull();

  await shareMenu.removeCopies();
  expect(copy.exists).toBe(false);
});

test('Export saves in the chosen folder, and keeps no copy', async () => {
  const { folder } = nativeDialogs();
  press('Export');
  await until(() => expect(showToast).toHaveBeenCalledWith('PDF exported.'));
  expect(await startOf(new File(folder, 'Why not.pdf'))).toBe('%PDF-');
  expect(await files.list('exports')).toEqual([]);
});

test.each([
  ['Cancel', () => press('Cancel')],
  ['leaving the editor', () => screen.unmount()],
])('%s stops the export', async (_, stop) => {
  press('Share');
  expect(screen.getByRole('progressbar')).toBeTruthy();
  stop();
  await until(() => expect(showToast).toHaveBeenCalledWith('PDF export canceled.'));
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['ENOSPC (No space left on device)', /Free up space/],
  ['EIO', "Couldn't create PDF. Try again."],
])('a write that fails with %s is explained, and leaves no copy', async (cause, message) => {
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(() => {
    throw new Error(cause);
  });
  press('Share');
  await screen.findByText(message, {}, SLOW);
  expect(await files.list('exports')).toEqual([]);
  press('Close');
  expect(screen.queryByText(message)).toBeNull();
});

describe('Clean copy', () => {
  function Preview({ doc }) {
    const exporting = usePdfExport(() => doc);
    return <CleanCopyDialog draft={doc.draft} exporting={exporting} onClose={() => {}} />;
  }
  const label = { ...typed('Introduction', 36, 0), planLabel: 'Introduction' };

  test('shows struck words, and shares a Word file once its dialog has gone', async () => {
    const strike = ink(
      [34, 96].map((x) => [x, 62]),
      { width: 1.5 },
    );
    render(
      <Preview doc={documentOf({ blocks: [label, typed('Needless words')], strokes: [strike] })} />,
    );
    expect(await screen.findByTestId('struck-words', {}, SLOW)).toHaveTextContent('Needless');
    press('Share as Word file');
    if (Platform.OS === 'ios') fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
    await until(() => expect(shareAsync).toHaveBeenCalledTimes(1));
    const [[uri, { mimeType }]] = shareAsync.mock.calls;
    expect(mimeType).toMatch(/wordprocessingml\.document$/);
    expect(readWord(await new File(uri).bytes()).paragraphs).toEqual(['Needless words']);
  });

  test('offers no file for a plan with nothing typed under its names', () => {
    render(<Preview doc={documentOf({ blocks: [label] })} />);
    expect(screen.getByTestId('clean-empty')).toHaveTextContent(/no typed text besides/);
    expect(screen.queryByTestId('clean-pdf')).toBeNull();
  });
});
