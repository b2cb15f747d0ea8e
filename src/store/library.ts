import { create } from 'zustand';
import { i18n } from '@/i18n';
import type { DocumentDetails, DocumentInfo, Folder } from '@/notebook/document/details';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { throttled } from '@/platform/scheduling/throttled';
import { windows } from '@/platform/windows/windows';
import {
  autosave,
  changeItem,
  createItem,
  deleteItem,
  deviceLibrary,
  duplicateItem,
  listingOf,
  reasonOf,
  scan,
  sweep,
  type OpenDocument,
  type SaveFailure,
} from '@/storage';
import { updateSearch } from './librarySearch';
import { useSettings } from './settings';
import { showToast } from './toast';

/** Changes that come in a burst, from a restore or another window, are shown together. */
const BURST_MS = 100;

interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  documents: DocumentInfo[];
  folders: Folder[];
  /** The documents whose damage the writer has yet to acknowledge. */
  damagedIds: string[];
  /** Whether an editor is open. */
  editing: boolean;
  saveFailure: SaveFailure | null;
}

export const useLibrary = create<LibraryState>(() => ({
  status: 'loading',
  documents: [],
  folders: [],
  damagedIds: [],
  editing: false,
  saveFailure: null,
}));

/** Keeps the objects that did not change, so that their cards do not render again. */
function reusing<Item extends { id: string }>(old: Item[], fresh: Item[]): Item[] {
  const known = new Map(old.map((item) => [item.id, item]));
  const items = fresh.map((item) => {
    const before = known.get(item.id);
    const keys = Object.keys(item) as (keyof Item)[];
    return before && keys.every((key) => before[key] === item[key]) ? before : item;
  });
  return items.length === old.length && items.every((item, at) => item === old[at]) ? old : items;
}

export function showLibrary(): void {
  const { entries } = deviceLibrary;
  const { documents, folders } = listingOf(entries, useSettings.getState().syncEnabled);
  useLibrary.setState((shown) => ({
    documents: reusing(shown.documents, documents),
    folders: reusing(shown.folders, folders),
    editing: deviceLibrary.opened.size > 0,
    damagedIds: documents.map(({ id }) => id).filter((id) => entries.get(id)?.damage.untold),
  }));
}

const scans = new TaskQueue();
const rescan = () => scans.run(() => scan(deviceLibrary));
let isWatching = false;

function watchLibrary(): void {
  isWatching = true;
  autosave.start();
  useLibrary.subscribe(updateSearch);
  deviceLibrary.onChange(() => {
    const { failure } = deviceLibrary;
    if (failure !== useLibrary.getState().saveFailure)
      useLibrary.setState({ saveFailure: failure });
  });
  deviceLibrary.onChange(throttled(BURST_MS, showLibrary).request);
  windows.onAnnouncement(throttled(BURST_MS, () => rescan().catch(() => {})).request);
  useSettings.subscribe((now, before) => now.syncEnabled !== before.syncEnabled && showLibrary());
}

let loading: Promise<void> | null = null;

async function load(): Promise<void> {
  if (!isWatching) watchLibrary();
  useLibrary.setState({ status: 'loading' });
  try {
    await rescan();
    showLibrary();
    useLibrary.setState({ status: 'ready' });
    sweep(deviceLibrary).catch(() => {});
  } catch {
    loading = null;
    useLibrary.setState({ status: 'failed' });
  }
}

/** Loads once. After a failure, calling it tries again. */
export const loadLibrary = () => (loading ??= load());

/** A failed write is retried and shown by the notice. Anything else that goes wrong is told here. */
async function attempt<Result>(action: () => Promise<Result>): Promise<Result | undefined> {
  await loadLibrary();
  try {
    return await action();
  } catch (error) {
    showToast(i18n.t(`data.errors.${reasonOf(error)}`));
    return undefined;
  } finally {
    showLibrary();
  }
}

const succeeds = async (action: () => Promise<void>) =>
  (await attempt(() => action().then(() => true))) ?? false;

export async function createDocument(details: DocumentDetails): Promise<string> {
  const { title, folderId, paper, pageColor } = details;
  const subject = { kind: 'document', title, folderId, paper, pageColor } as const;
  // Browsers that ask the writer do so now, when there is first something to keep.
  windows.requestPersistence().catch(() => {});
  return (await attempt(() => createItem(deviceLibrary, subject))) ?? '';
}

/** Rejects with a `StorageError` if the document cannot be opened. */
export async function openDocument(id: string): Promise<OpenDocument> {
  await loadLibrary();
  const document = await autosave.open(id);
  showLibrary();
  return { ...document, close: () => document.close().then(showLibrary) };
}

export const changeDocument = (id: string, change: Partial<DocumentDetails>) =>
  succeeds(() => changeItem(deviceLibrary, id, change));

export const deleteDocument = (id: string) => succeeds(() => deleteItem(deviceLibrary, id));

export const duplicateDocument = (id: string) =>
  attempt(async () =>
    duplicateItem(deviceLibrary, await deviceLibrary.read(id)).catch((error: unknown) => {
      if (!isOutOfSpace(error)) throw error;
      showToast(i18n.t('library.duplicateFull'));
    }),
  );

export const createFolder = async (name: string) =>
  (await attempt(() => createItem(deviceLibrary, { kind: 'folder', name }))) ?? '';

export const renameFolder = (id: string, name: string) =>
  succeeds(() => changeItem(deviceLibrary, id, { name }));

export const deleteFolder = deleteDocument;

export const acknowledgeDamage = (id: string) =>
  attempt(() =>
    deviceLibrary.use(id, (journal) => {
      if (journal.item)
        journal.changeMetadata({ damage: { ...journal.item.damage, untold: false } });
    }),
  );
