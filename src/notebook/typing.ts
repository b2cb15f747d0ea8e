import { editOf, NO_MARKS, type Edit, type TextBlock } from './edit';
import type { ShownPage } from './shownPage';
import { hasWords } from './textBlocks';

/** However fast the typing, it reaches the draft, and so the disk, this often. */
const SAVE_EVERY_MS = 250;

const unlessEmpty = (block: TextBlock) => ({ ...NO_MARKS, blocks: hasWords(block) ? [block] : [] });

/** One spell of editing a block, which the page leaves to a text field until it ends. */
export class Typing {
  private saved: TextBlock;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private block: TextBlock;

  constructor(
    private readonly page: ShownPage,
    private readonly original: TextBlock,
  ) {
    this.saved = this.block = original;
    page.preview(editOf({ removed: { blocks: [original] } }));
  }

  change(block: TextBlock): void {
    this.block = block;
    this.timer ??= setTimeout(() => this.save(), SAVE_EVERY_MS);
  }

  save(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    const { saved, block } = this;
    this.saved = block;
    if (saved !== block && (hasWords(saved) || hasWords(block))) {
      this.page.draft.apply({ removed: unlessEmpty(saved), added: unlessEmpty(block) });
    }
  }

  /** Returns the whole spell as one undo step, or null if it changed nothing. */
  end(): Edit | null {
    this.save();
    const step = { removed: unlessEmpty(this.original), added: unlessEmpty(this.block) };
    this.page.preview(editOf({ added: step.added }));
    this.page.takePreview();
    return JSON.stringify(step.removed) === JSON.stringify(step.added) ? null : step;
  }
}
