import { boxesOverlap, type Box } from '@/geometry/box';
import { byOrder, type Stroke } from '@/ink/stroke';
import { add, group, remove } from '../document/commands';
import {
  differenceBetween,
  differenceOf,
  type Difference,
  type Slide,
} from '../document/difference';
import type { Command, Draft } from '../document/draft';
import { isBlank, type Marks, type TextBlock } from '../document/marks';
import { ENDLESS_PAGE } from '../paper';
import { blockBounds } from '../text/layout';

/** The net change to one sort of mark over several previews. */
class NetChange<Mark extends Stroke | TextBlock> {
  readonly removed = new Map<Mark['id'], Mark>();
  readonly added = new Map<Mark['id'], Mark>();

  include(removed: readonly Mark[], added: readonly Mark[]): void {
    for (const mark of removed) if (!this.added.delete(mark.id)) this.removed.set(mark.id, mark);
    for (const mark of added) this.added.set(mark.id, mark);
  }

  over(marks: readonly Mark[], isInRegion: (mark: Mark) => boolean): Mark[] {
    return [
      ...marks.filter((mark) => !this.removed.has(mark.id)),
      ...[...this.added.values()].filter(isInRegion),
    ];
  }
}

function strokesOnlyIn({ strokes }: Marks, others: Marks): Stroke[] {
  const ids = new Set(others.strokes.map(({ id }) => id));
  return strokes.filter(({ id }) => !ids.has(id));
}

/** The draft as it is painted: with a tool's preview, and without the block in the text field. */
export class ShownPage {
  private strokes = new NetChange<Stroke>();
  private blocks = new NetChange<TextBlock>();
  /** A previewed command, and the draft as it would leave it. */
  private previewed: { command: Command; draft: Draft } | null = null;
  private hiddenBlockId: string | null = null;
  private readonly listeners = new Set<(difference: Difference) => void>();

  constructor(readonly draft: Draft) {}

  marksIn(region: Box): Marks {
    const { strokes, blocks } = this.withoutHidden(this.shownDraft.marksIn(region));
    return {
      strokes: this.strokes
        .over(strokes, (stroke) => boxesOverlap(stroke.bounds, region))
        .sort(byOrder),
      blocks: this.blocks.over(blocks, (block) => boxesOverlap(blockBounds(block), region)),
    };
  }

  preview(difference: Difference): void {
    this.strokes.include(difference.removed.strokes, difference.added.strokes);
    this.blocks.include(difference.removed.blocks, difference.added.blocks);
    this.announce(difference);
  }

  /** Shows what a command would do, which differs by `slide` from what shows now. */
  previewCommand(command: Command, slide: Slide): void {
    const draft = this.draft.snapshot();
    for (const change of command(draft)) draft.apply(change);
    const shifted = { ...ENDLESS_PAGE, top: slide.line + Math.min(0, slide.distance) };
    // Higher up, only what touches the sliding rows can change.
    const edge = { ...shifted, top: shifted.top - 1, bottom: slide.line };
    const removed = this.shownDraft.marksIn(edge);
    this.previewed = { command, draft };
    this.announce({ removed, added: draft.marksIn(edge), shifted, slide });
  }

  /** Makes the preview an edit, with nothing to repaint. Returns the command that undoes it. */
  keepPreview(): Command | null {
    const { removed, added } = this.takePreviewedMarks();
    const command = this.previewed?.command ?? group([remove(removed), add(added)]);
    this.previewed = null;
    return this.draft.perform(command);
  }

  dropPreview(): void {
    const { previewed } = this;
    this.previewed = null;
    if (previewed) this.announce(differenceBetween(previewed.draft, this.draft));
    const { removed, added } = this.takePreviewedMarks();
    this.announce({ removed: added, added: removed });
  }

  /** Edits the draft, in place of any preview of removed marks, and repaints what then differs. */
  perform(command: Command): { undo: Command | null; difference: Difference } {
    const lifted = this.takePreviewedMarks().removed;
    const before = this.draft.snapshot();
    const undo = this.draft.perform(command);
    const difference = differenceBetween(before, this.draft);
    const removed = this.withoutHidden(difference.removed);
    const added = this.withoutHidden(difference.added);
    this.announce({
      ...difference,
      removed: { ...removed, strokes: strokesOnlyIn(removed, lifted) },
      added: {
        strokes: [...added.strokes, ...strokesOnlyIn(lifted, removed)],
        blocks: [...added.blocks, ...lifted.blocks],
      },
    });
    return { undo, difference };
  }

  /** Shows again the block that was hidden before. */
  hideBlock(id: string | null): void {
    const withId = (one: string | null) => ({
      blocks: this.draft.blocks.filter((block) => block.id === one),
    });
    const difference = differenceOf({ removed: withId(id), added: withId(this.hiddenBlockId) });
    this.hiddenBlockId = id;
    this.announce(difference);
  }

  /** Calls `listener` with each change to what shows, until the returned function is called. */
  onChange(listener: (difference: Difference) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private get shownDraft(): Draft {
    return this.previewed?.draft ?? this.draft;
  }

  private takePreviewedMarks(): Difference {
    const side = (name: 'removed' | 'added') => ({
      strokes: [...this.strokes[name].values()],
      blocks: [...this.blocks[name].values()],
    });
    const difference = { removed: side('removed'), added: side('added') };
    this.strokes = new NetChange();
    this.blocks = new NetChange();
    return difference;
  }

  private withoutHidden({ strokes, blocks }: Marks): Marks {
    return { strokes, blocks: blocks.filter(({ id }) => id !== this.hiddenBlockId) };
  }

  private announce(difference: Difference): void {
    if (isBlank(difference.removed) && isBlank(difference.added) && !difference.shifted) return;
    this.listeners.forEach((listener) => listener(difference));
  }
}
