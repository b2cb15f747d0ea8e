import { AppState } from 'react-native';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { i18n } from '@/i18n';
import type { DocumentDetails, DocumentInfo, Folder } from '@/notebook/document/details';
import { isOutOfSpace } from '@/platform/files/isOutOfSpace';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { throttled } from '@/platform/scheduling/throttled';
import { timeSlices } from '@/platform/scheduling/timeSlices';
import { windows } from '@/platform/windows/windows';
import {
  autosave,
  changeItem,
  copyVersion,
  createItem,
  deletedIdsIn,
  deleteItem,
  deviceLibrary,
  duplicateItem,
  earlierVersions,
  expireTrash,
  listingOf,
  reasonOf,
  scan,
  sweep,
  trashDocument,
  type EarlierVersion,
  type OpenDocument,
  type SaveFailure,
} from '@/storage';
import { updateSearch } from './librarySearch';
import { useSettings } from './settings';
import { showToast } from './toast';
import { measureTrash, withSpaceHint } from './trashSize';

/** Changes that come in a burst, from a restore or another window, are shown together. */
const BURST_MS = 100;

interface LibraryState {
  status: 'loading' | 'ready' | 'failed';
  documents: DocumentInfo[];
  /** `documents`, held still under an editor, where sorting at each save would slow the pen. */
  listed: DocumentInfo[];
  folders: Folder[];
  /** The documents whose damage the writer has yet to acknowledge. */
  damagedIds: string[];
  /** The documents in Recently deleted. */
  deletedIds: string[];
  /** Whether an editor is open. */
  editing: boolean;
  saveFailure: SaveFailure | null;
}

export const useLibrary = create<LibraryState>(() => ({
  status: 'loading',
  documents: [],
  listed: [],
  folders: [],
  damagedIds: [],
  deletedIds: [],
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
  const listing = listingOf(entries, useSettings.getState().syncEnabled);
  const deletedIds = deletedIdsIn(deviceLibrary);
  const shown = useLibrary.getState();
  const documents = reusing(shown.documents, listing.documents);
  const editing = deviceLibrary.opened.size > 0;
  useLibrary.setState({
    documents,
    listed: editing ? shown.listed : documents,
    folders: reusing(shown.folders, listing.folders),
    deletedIds: shallow(shown.deletedIds, deletedIds) ? shown.deletedIds : deletedIds,
    editing,
    damagedIds: documents.map(({ id }) => id).filter((id) => entries.get(id)?.damage.untold),
  });
}

const scans = new TaskQueue();
const rescan = () => scans.run(() => scan(deviceLibrary));
const expireDeleted = () => expireTrash(deviceLibrary).catch(() => {});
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
  const rescanning = throttled(BURST_MS, () => rescan().catch(() => {}));
  windows.onAnnouncement(rescanning.request);
  deviceLibrary.files.onDisconnect?.(rescanning.request);
  useLibrary.subscribe(
    ({ deletedIds }, before) => deletedIds !== before.deletedIds && measureTrash(deletedIds),
  );
  AppState.addEventListener('change', (state) => {
    if (state === 'active' && useLibrary.getState().status === 'ready') void expireDeleted();
  });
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
    void expireDeleted();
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
    if (isOutOfSpace(error)) showToast(withSpaceHint(i18n.t('recovery.full')));
    else showToast(i18n.t(`data.errors.${reasonOf(error)}`));
    return undefined;
  } finally {
    showLibrary();
  }
}

export const succeeds = async (action: () => Promise<void>) =>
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

export const deleteDocument = (id: string) => succeeds(() => trashDocument(deviceLibrary, id));

export const loadEarlierVersions = (id: string, signal: AbortSignal) =>
  loadLibrary().then(() => earlierVersions(deviceLibrary, id, timeSlices(signal)));

/** Resolves to the id of the copy, if one was made. */
export const copyEarlierVersion = (id: string, version: EarlierVersion) =>
  attempt(() => copyVersion(deviceLibrary, id, version, timeSlices()));

export const duplicateDocument = (id: string) =>
  attempt(async () => duplicateItem(deviceLibrary, await deviceLibrary.read(id)));

export const createFolder = async (name: string) =>
  (await attempt(() => createItem(deviceLibrary, { kind: 'folder', name }))) ?? '';

export const renameFolder = (id: string, name: string) =>
  succeeds(() => changeItem(deviceLibrary, id, { name }));

export const deleteFolder = (id: string) => succeeds(() => deleteItem(deviceLibrary, id));

export const acknowledgeDamage = (id: string) =>
  attempt(() =>
    deviceLibrary.use(id, (journal) => {
      if (journal.item)
        journal.changeMetadata({ damage: { ...journal.item.damage, untold: false } });
    }),
  );
