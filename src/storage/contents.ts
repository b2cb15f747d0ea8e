import { decodeStrokes, encodeStrokes } from '@/ink/encoding';
import { byOrder, type Stroke } from '@/ink/stroke';
import { FIRST_VIEW, type DocumentView } from '@/notebook/document';
import { groupBySheet, type Draft, type DraftSource } from '@/notebook/draft';
import type { Edit, TextBlock } from '@/notebook/edit';
import { patchBetween, patched } from './blockPatch';
import type { Change, SheetChange } from './change';
import { NEVER_SYNCED, NO_DAMAGE, type Notes, type Subject } from './schema';

/** An item as its changes have left it. Ink stays encoded until a sheet is asked for. */
export class Contents {
  sheetCount = 1;
  nextStrokeId = 1;
  view: DocumentView = FIRST_VIEW;
  sync = NEVER_SYNCED;
  damage = NO_DAMAGE;
  blocks = new Map<string, TextBlock>();
  private sheets = new Map<number, SheetChange[]>();

  constructor(
    public subject: Subject,
    public updatedAt: number,
  ) {}

  apply({ updatedAt, sheetCount, nextStrokeId, ink, notes }: Change): void {
    this.updatedAt = updatedAt;
    this.sheetCount = Math.max(this.sheetCount, sheetCount);
    this.nextStrokeId = Math.max(this.nextStrokeId, nextStrokeId);
    this.subject = notes.subject ?? this.subject;
    this.view = notes.view ?? this.view;
    this.sync = notes.sync ?? this.sync;
    this.damage = notes.damage ?? this.damage;
    for (const change of ink) {
      if (!this.sheets.has(change.sheet)) this.sheets.set(change.sheet, []);
      this.sheets.get(change.sheet)!.push(change);
    }
    for (const id of notes.removedBlocks ?? []) this.blocks.delete(id);
    for (const patch of notes.blocks ?? []) {
      const block = patched(this.blocks.get(patch.id), patch);
      // An edited block goes last, as it does in a `Draft`.
      this.blocks.delete(block.id);
      this.blocks.set(block.id, block);
    }
  }

  /** A change that leaves the date and the size as they are. */
  changeOf(notes: Notes, ink: SheetChange[] = []): Change {
    const { updatedAt, sheetCount, nextStrokeId } = this;
    return { updatedAt, sheetCount, nextStrokeId, ink, notes };
  }

  /** The change that stores an edit, once `draft` has taken it. */
  changeFor({ removed, added }: Edit, { sheetCount, nextStrokeId }: Draft): Change {
    const gone = groupBySheet(removed.strokes);
    const come = groupBySheet(added.strokes);
    const ink = [...new Set([...gone.keys(), ...come.keys()])].map((sheet) => ({
      sheet,
      removedIds: (gone.get(sheet) ?? []).map(({ id }) => id),
      added: encodeStrokes((come.get(sheet) ?? []).sort(byOrder)),
    }));
    const blocks = added.blocks.map((block) => patchBetween(this.blocks.get(block.id), block));
    const removedBlocks = removed.blocks
      .map(({ id }) => id)
      .filter((id) => !blocks.some((patch) => patch.id === id));
    const notes: Notes = {
      ...(removedBlocks.length > 0 && { removedBlocks }),
      ...(blocks.length > 0 && { blocks }),
    };
    return { ...this.changeOf(notes, ink), sheetCount, nextStrokeId };
  }

  /** The sheets that have ever held ink, from the top. */
  inkedSheets(): number[] {
    return [...this.sheets.keys()].sort((a, b) => a - b);
  }

  readSheet(sheet: number): Stroke[] {
    const strokes = new Map<number, Stroke>();
    for (const { removedIds, added } of this.sheets.get(sheet) ?? []) {
      for (const id of removedIds) strokes.delete(id);
      for (const stroke of decodeStrokes(added)) strokes.set(stroke.id, stroke);
    }
    return [...strokes.values()].sort(byOrder);
  }

  /** A sheet's strokes, encoded. Equal ink gives equal bytes, and an untouched sheet costs nothing. */
  packSheet(sheet: number): Uint8Array {
    const changes = this.sheets.get(sheet) ?? [];
    return changes.length === 1 ? changes[0]!.added : encodeStrokes(this.readSheet(sheet));
  }

  /** A copy that later changes leave alone. It shares the encoded ink. */
  copy(differences: Pick<Notes, 'subject' | 'view' | 'sync' | 'damage'> = {}): Contents {
    return Object.assign(new Contents(this.subject, this.updatedAt), this, differences, {
      blocks: new Map(this.blocks),
      sheets: new Map([...this.sheets].map(([sheet, changes]) => [sheet, [...changes]])),
    });
  }

  toSource(): DraftSource {
    const frozen = this.copy();
    return {
      sheetCount: frozen.sheetCount,
      nextStrokeId: frozen.nextStrokeId,
      blocks: [...frozen.blocks.values()],
      readSheet: (sheet) => frozen.readSheet(sheet),
    };
  }
}
