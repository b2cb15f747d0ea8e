import { AppState } from 'react-native';
import type { DocumentView } from '@/notebook/document/details';
import type { Draft } from '@/notebook/document/draft';
import { throttled } from '@/platform/scheduling/throttled';
import { backgroundSlices, setPenDown } from '@/platform/scheduling/timeSlices';
import type { Library } from '../library/library';
import { saveIndex } from '../library/libraryIndex';
import { EditSession } from './editSession';

/** What can wait is written this long after it is first asked for. */
const DELAY_MS = 2000;
const FIRST_RETRY_MS = 500;
const SLOWEST_RETRY_MS = 15_000;

export interface OpenDocument {
  draft: Draft;
  /** As it was stored when the document opened. */
  view: DocumentView;
  /** May be called often. It is no edit, so it changes neither the date nor the sync state. */
  saveView(change: Partial<DocumentView>): void;
  close(): Promise<void>;
}

/**
 * Decides when a library is written. An edit goes at once, through its `EditSession`. The view,
 * compaction and the index follow within two seconds, and a write that fails is retried for ever.
 */
export class Autosave {
  private isRetrying = false;
  /** While an editor is open the index can wait: an outdated entry only costs one read at launch. */
  private readonly indexSaving = throttled(
    DELAY_MS,
    () => this.library.opened.size || this.writeIndex(),
  );

  constructor(private readonly library: Library) {}

  start(): void {
    const { library } = this;
    library.onChange(() => {
      if (library.failure && !this.isRetrying) void this.retryUntilSaved();
      this.indexSaving.request();
    });
    // Coming back counts too, since the writer may have left to make room.
    AppState.addEventListener('change', async (state) => {
      await library.saveAll();
      if (state === 'background') await this.writeIndex();
    });
    library.files.onDisconnect?.(() => void library.saveAll());
    library.windows.keepOnLeaving(() => library.unsavedTails);
    library.windows.warnBeforeClosing(() => library.hasUnsavedWork);
  }

  /** Rejects with a `StorageError` if the document cannot be opened. */
  async open(id: string): Promise<OpenDocument> {
    const session = await EditSession.open(this.library, id);
    let { view } = session;
    let isOpen = true;
    let versionKept: Promise<void> | undefined;

    const viewSaving = throttled(DELAY_MS, () => session.saveView(view));
    const leaving = AppState.addEventListener('change', viewSaving.flush);
    const compaction = throttled(DELAY_MS, async () => {
      const pause = backgroundSlices();
      // Until then only the log holds the earlier version.
      await versionKept;
      await pause();
      if (isOpen) await session.compactIfDue(pause).catch(() => {});
    });
    session.draft.onEdit(() => {
      versionKept ??= session.keepVersion(backgroundSlices());
      compaction.request();
    });

    return {
      draft: session.draft,
      view,
      saveView(change) {
        const next = { ...view, ...change };
        if (JSON.stringify(next) === JSON.stringify(view)) return;
        view = next;
        if (isOpen) viewSaving.request();
        else session.saveView(view);
      },
      close: async () => {
        isOpen = false;
        leaving.remove();
        setPenDown(false);
        viewSaving.flush();
        compaction.flush();
        await session.close().catch(() => {});
        this.indexSaving.request();
      },
    };
  }

  private async retryUntilSaved(): Promise<void> {
    const { library } = this;
    this.isRetrying = true;
    for (let wait = FIRST_RETRY_MS; library.failure; wait = Math.min(wait * 2, SLOWEST_RETRY_MS)) {
      await new Promise((resolve) => setTimeout(resolve, wait));
      await library.saveAll();
    }
    this.isRetrying = false;
  }

  private writeIndex(): Promise<void> {
    return saveIndex(this.library).catch(() => {});
  }
}
