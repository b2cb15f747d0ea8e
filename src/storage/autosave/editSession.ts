import type { Change } from '@/notebook/document/changes';
import type { DocumentView } from '@/notebook/document/details';
import { replay, type Draft } from '@/notebook/document/draft';
import type { Pause } from '@/platform/scheduling/timeSlices';
import { StorageError } from '../errors';
import { copyOf, type Item } from '../format/item';
import type { Journal } from '../journal/journal';
import type { Library } from '../library/library';
import { keepVersion } from '../versions/keepVersion';

/** Compaction waits for a log of this size, and of this share of its checkpoint. */
const SMALLEST_LOG = 1 << 17;
const LOG_SHARE = 1 / 8;

const isDocument = (journal: Journal) => journal.item?.details.kind === 'document';

/** A document in the editor: it is held in memory, and every edit is appended to its journal at once. */
export class EditSession {
  readonly draft: Draft;
  /** The document as this sitting found it. */
  private readonly before: Item;
  private isHeld = true;

  private constructor(
    private readonly library: Library,
    private readonly journal: Journal,
  ) {
    this.draft = journal.item!.draft;
    this.before = copyOf(journal.item!);
    this.draft.onEdit((changes) => this.write((current) => this.carryOver(changes, current)));
  }

  static open(library: Library, id: string): Promise<EditSession> {
    return library.use(id, (journal) => {
      if (!isDocument(journal)) throw new StorageError('missing');
      // Two editors of one draft could not each undo their own steps.
      if (library.opened.has(id)) throw new StorageError('openElsewhere');
      library.opened.add(id);
      return new EditSession(library, journal);
    });
  }

  get view(): DocumentView {
    return this.journal.item!.view;
  }

  saveView(view: DocumentView): void {
    this.write((journal) => journal.changeMetadata({ view }));
  }

  /** Called once, at the first edit, so that a sitting with none keeps nothing. */
  async keepVersion(pause: Pause): Promise<void> {
    if (this.isHeld) await keepVersion(this.library, this.journal, this.before, pause);
  }

  /** Also renews the library's entry. It awaits `pause` between slices. */
  compactIfDue(pause: Pause): Promise<void> {
    return this.library.use(this.journal.id, async (journal) => {
      await this.library.save(journal);
      const { checkpoint, log } = journal.sizes;
      if (journal.isSaved && log > Math.max(SMALLEST_LOG, checkpoint * LOG_SHARE))
        await journal.compact(pause);
    });
  }

  /** The library lets go of the document once it is all saved. */
  close(): Promise<void> {
    return this.library.use(this.journal.id, async (journal) => {
      await journal.checkFile();
      this.isHeld = false;
      this.library.opened.delete(journal.id);
    });
  }

  /** An editor ends its last stroke as it goes, which may be after the document was let go. */
  private carryOver(changes: readonly Change[], journal: Journal): void {
    const { draft } = journal.item!;
    if (draft === this.draft) return;
    draft.nextStrokeId = Math.max(draft.nextStrokeId, this.draft.nextStrokeId);
    draft.perform(replay(changes));
  }

  private write(record: (journal: Journal) => void): void {
    const recordIfThere = (journal: Journal) => isDocument(journal) && record(journal);
    if (this.isHeld) {
      recordIfThere(this.journal);
      void this.library.save(this.journal);
    } else {
      void this.library.use(this.journal.id, recordIfThere);
    }
  }
}
