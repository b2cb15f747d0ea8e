import { boxesOverlap, type Box } from '@/geometry/box';
import { byOrder, type Stroke } from '@/ink/stroke';
import type { Draft } from './draft';
import { isBlank, reversed, type Edit, type Marks, type TextBlock } from './edit';
import { blockBounds } from './text/layout';

/** The net change to one sort of mark over several edits. */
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

/** The draft as the writer sees it: with the change in hand, which may yet be dropped. */
export class ShownPage {
  private strokes = new NetChange<Stroke>();
  private blocks = new NetChange<TextBlock>();
  private readonly listeners = new Set<(change: Edit) => void>();

  constructor(readonly draft: Draft) {}

  marksIn(region: Box): Marks {
    const { strokes, blocks } = this.draft.marksIn(region);
    return {
      strokes: this.strokes
        .over(strokes, (stroke) => boxesOverlap(stroke.bounds, region))
        .sort(byOrder),
      blocks: this.blocks.over(blocks, (block) => boxesOverlap(blockBounds(block), region)),
    };
  }

  preview(change: Edit): void {
    this.strokes.include(change.removed.strokes, change.added.strokes);
    this.blocks.include(change.removed.blocks, change.added.blocks);
    this.announce(change);
  }

  /** Hands over all that was previewed, as one edit that the caller must apply to the draft. */
  takePreview(): Edit {
    const side = (name: 'removed' | 'added') => ({
      strokes: [...this.strokes[name].values()],
      blocks: [...this.blocks[name].values()],
    });
    const edit = { removed: side('removed'), added: side('added') };
    this.strokes = new NetChange();
    this.blocks = new NetChange();
    return edit;
  }

  dropPreview(): void {
    this.announce(reversed(this.takePreview()));
  }

  /** Calls `listener` with each change to what shows, until the returned function is called. */
  onChange(listener: (change: Edit) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  private announce(change: Edit): void {
    if (isBlank(change.removed) && isBlank(change.added)) return;
    this.listeners.forEach((listener) => listener(change));
  }
}
