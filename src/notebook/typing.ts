import { shallow } from 'zustand/vanilla/shallow';
import { editOf, type Edit, type TextBlock } from './edit';
import type { ShownPage } from './shownPage';
import { hasWords } from './textBlocks';
import { changeBetween, type TextChange } from './textChange';

/** However fast the typing, it reaches the draft, and so the disk, this often. */
const SAVE_EVERY_MS = 250;
/** A pause this long ends an undo step. */
const PAUSE_MS = 1000;
const ONE_CHARACTER = /^[^]$/u;
const SENTENCE_END = /([.!?] |\n)$/;

/** What one Undo takes back. A change of text knows its place, for the caret. */
export type Step = Edit & Partial<Pick<TextChange, 'charactersAfter'>>;

/** An edit as the draft takes it: a block with no words exists only in the text field. */
export const withoutEmptyBlocks = ({ removed, added }: Edit): Edit => ({
  removed: { ...removed, blocks: removed.blocks.filter(hasWords) },
  added: { ...added, blocks: added.blocks.filter(hasWords) },
});

const replacing = (before: TextBlock, after: TextBlock) =>
  editOf({ removed: { blocks: [before] }, added: { blocks: [after] } });

/** Single keys of one kind gather into a step, as the moves of one drag do. */
type Action = 'type' | 'delete' | 'drag' | 'other';

function actionOf({ removed, inserted }: TextChange): Action {
  if (inserted) return ONE_CHARACTER.test(inserted) ? 'type' : 'other';
  if (removed) return ONE_CHARACTER.test(removed) ? 'delete' : 'other';
  return 'drag';
}

interface OpenStep {
  from: TextBlock;
  action: Action;
  change: TextChange;
  lastChangedAt: number;
}

/** Whether `change` carries a step on, in the same place. `joined` is the two taken together. */
function continues(step: OpenStep, change: TextChange, joined: TextChange): boolean {
  if (step.action !== actionOf(change) || step.action === 'other') return false;
  if (step.action === 'drag') return true;
  if (Date.now() - step.lastChangedAt >= PAUSE_MS) return false;
  if (step.action === 'delete') return !joined.inserted;
  return (
    !change.removed &&
    joined.removed.length <= step.change.removed.length &&
    !SENTENCE_END.test(step.change.inserted)
  );
}

/** One spell of editing a block, which the page leaves to a text field until it ends. */
export class Typing {
  private saved: TextBlock;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private step: OpenStep | null = null;

  constructor(
    private readonly page: ShownPage,
    private block: TextBlock,
    private readonly record: (step: Step) => void,
  ) {
    this.saved = block;
    page.preview(editOf({ removed: { blocks: [block] } }));
  }

  change(block: TextBlock, caret: number): void {
    const since = ({ text }: TextBlock) => changeBetween(text, block.text, caret);
    const change = since(this.block);
    const joined = this.step ? since(this.step.from) : change;
    if (this.step && !continues(this.step, change, joined)) this.endStep();
    this.step = {
      from: this.step?.from ?? this.block,
      action: actionOf(change),
      change: this.step ? joined : change,
      lastChangedAt: Date.now(),
    };
    this.block = block;
    // A first word may be below the last sheet, and must not wait for its paper.
    if (hasWords(this.saved)) this.timer ??= setTimeout(() => this.save(), SAVE_EVERY_MS);
    else this.save();
  }

  /** Goes to an earlier or later state of the block, which makes no new step. */
  restore(block: TextBlock): void {
    this.block = block;
    this.save();
  }

  endStep(): void {
    const { step, block } = this;
    this.step = null;
    if (!step || shallow(step.from, block)) return;
    this.record({
      ...replacing(step.from, block),
      charactersAfter: step.action === 'drag' ? undefined : step.change.charactersAfter,
    });
  }

  save(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { saved, block } = this;
    this.saved = block;
    if (saved !== block && (hasWords(saved) || hasWords(block)))
      this.page.draft.apply(withoutEmptyBlocks(replacing(saved, block)));
  }

  end(): void {
    this.endStep();
    this.save();
    this.page.preview(withoutEmptyBlocks(editOf({ added: { blocks: [this.block] } })));
    this.page.takePreview();
  }
}
