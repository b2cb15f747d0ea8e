import { AppState } from 'react-native';
import type { DocumentView } from '@/notebook/document';
import type { Draft } from '@/notebook/draft';
import { Editing } from '@/storage/editing';
import { deviceLibrary } from './deviceLibrary';
import { givingWayToPen, holdUpkeep } from './givingWay';
import { loadLibrary, showLibrary } from './library';
import { indexUpkeep } from './saving';
import { deferred, UPKEEP_DELAY_MS } from './upkeep';

export interface OpenDocument {
  draft: Draft;
  /** As it was stored when the document opened. */
  view: DocumentView;
  /** May be called often. It is no edit, so it changes neither the date nor the sync state. */
  saveView(change: Partial<DocumentView>): void;
  /** Holds compaction and thumbnails while the pen is down. */
  holdUpkeep(penDown: boolean): void;
  close(): Promise<void>;
}

/** Rejects with a `Refusal` if the document cannot be opened. */
export async function openDocument(id: string): Promise<OpenDocument> {
  await loadLibrary();
  const editing = await Editing.open(deviceLibrary, id);
  showLibrary();
  let { view } = editing;
  let isOpen = true;

  const viewSaving = deferred(UPKEEP_DELAY_MS, () => editing.note({ view }));
  const upkeep = deferred(UPKEEP_DELAY_MS, async () => {
    const pause = givingWayToPen();
    await pause();
    if (isOpen) await editing.upkeep(pause).catch(() => {});
  });
  editing.draft.onEdit(upkeep.request);
  const leaving = AppState.addEventListener('change', viewSaving.flush);

  return {
    draft: editing.draft,
    view,
    holdUpkeep,
    saveView(change) {
      const next = { ...view, ...change };
      if (JSON.stringify(next) === JSON.stringify(view)) return;
      view = next;
      if (isOpen) viewSaving.request();
      else editing.note({ view });
    },
    async close() {
      isOpen = false;
      leaving.remove();
      holdUpkeep(false);
      viewSaving.flush();
      upkeep.flush();
      await editing.close().catch(() => {});
      showLibrary();
      indexUpkeep.request();
    },
  };
}
