import { Draft } from '@/notebook/draft';
import type { Edit } from '@/notebook/edit';
import type { Pause } from './checkpoint';
import type { Journal } from './journal';
import type { Library } from './library';
import { Refusal } from './refusal';
import type { Notes } from './schema';

const isDocument = (journal: Journal) => journal.contents?.subject.kind === 'document';

/** A document in the editor: a draft whose every edit is appended to its journal at once. */
export class Editing {
  readonly draft: Draft;
  private isHeld = true;

  private constructor(
    private readonly library: Library,
    private readonly journal: Journal,
  ) {
    this.draft = new Draft(journal.contents!.toSource());
    this.draft.onEdit((edit) => this.write((current) => this.recordEdit(current, edit)));
  }

  static open(library: Library, id: string): Promise<Editing> {
    return library.use(id, (journal) => {
      if (!isDocument(journal)) throw new Refusal('missing');
      // Two drafts of one document would give out the same stroke ids.
      if (library.opened.has(id)) throw new Refusal('openElsewhere');
      library.opened.add(id);
      return new Editing(library, journal);
    });
  }

  get view() {
    return this.journal.contents!.view;
  }

  note(notes: Notes): void {
    this.write((journal) => journal.note(notes));
  }

  /** Renews the library's entry, and compacts a long log, awaiting `pause` between slices. */
  upkeep(pause: Pause): Promise<void> {
    return this.library.use(this.journal.id, async (journal) => {
      await this.library.save(journal);
      if (journal.isDueForCompaction) await journal.compact(pause);
    });
  }

  close(): Promise<void> {
    return this.library.use(this.journal.id, ({ id }) => {
      this.isHeld = false;
      this.library.opened.delete(id);
    });
  }

  private recordEdit(journal: Journal, edit: Edit): void {
    const contents = journal.contents!;
    const updatedAt = this.library.dateAfter(contents);
    journal.record({ ...contents.changeFor(edit, this.draft), updatedAt });
  }

  private write(record: (journal: Journal) => void): void {
    const recordIfThere = (journal: Journal) => isDocument(journal) && record(journal);
    if (this.isHeld) {
      recordIfThere(this.journal);
      void this.library.save(this.journal);
    } else {
      // The editor hands over its last typing as it goes, which may be after the close.
      void this.library.use(this.journal.id, recordIfThere);
    }
  }
}
