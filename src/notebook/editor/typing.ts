import { add, group, reframe, remove, spliceText } from '../document/commands';
import type { Command } from '../document/draft';
import { hasWords, type TextBlock } from '../document/marks';
import { splitParagraphs } from '../text/layout';
import { applySplice, spliceBetween, type Splice } from '../text/splice';
import type { FieldChange, UndoStep } from './history';
import type { ShownPage } from './shownPage';

/** A pause this long ends an undo step. */
const PAUSE_MS = 1000;
const ONE_CHARACTER = /^[^]$/u;
const SENTENCE_END = /([.!?] |\n)$/;

/** Single keys of one kind gather into a step, as the moves of one drag do. */
type Action = 'type' | 'delete' | 'drag' | 'other';

function actionOf(before: string, { at, cut, text }: Splice): Action {
  if (text) return ONE_CHARACTER.test(text) ? 'type' : 'other';
  if (cut) return ONE_CHARACTER.test(before.slice(at, at + cut)) ? 'delete' : 'other';
  return 'drag';
}

interface OpenStep {
  from: TextBlock;
  action: Action;
  /** All its changes of text, taken together. */
  splice: Splice;
  lastChangedAt: number;
  /** The latest first. */
  undos: Command[];
}

/** Whether `splice` carries a step on, in the same place. `joined` is the two taken together. */
function continues(step: OpenStep, action: Action, splice: Splice, joined: Splice): boolean {
  if (step.action !== action || action === 'other') return false;
  if (action === 'drag') return true;
  if (Date.now() - step.lastChangedAt >= PAUSE_MS) return false;
  if (action === 'delete') return !joined.text;
  return !splice.cut && joined.cut <= step.splice.cut && !SENTENCE_END.test(step.splice.text);
}

/** A block with no words exists only in the text field. */
function commandFor(before: TextBlock, after: TextBlock, splice: Splice): Command {
  if (!hasWords(before)) return add({ blocks: [after].filter(hasWords) });
  const typed = spliceText(after.id, splice);
  return hasWords(after) ? typed : group([typed, remove({ blocks: [after] })]);
}

const sameFrame = (a: TextBlock, b: TextBlock) => a.x === b.x && a.y === b.y && a.width === b.width;

/** The draft has a block's words, so the history need not keep a copy for each step. */
const withoutWords = (block: TextBlock) => (hasWords(block) ? { ...block, text: '' } : block);

/** One spell of editing a block in the text field. Each key goes into the draft at once. */
export class Typing {
  private step: OpenStep | null = null;

  constructor(
    private readonly page: ShownPage,
    public block: TextBlock,
    private readonly record: (step: UndoStep) => void,
  ) {
    page.hideBlock(block.id);
  }

  change(typed: TextBlock, caret?: number): void {
    const before = this.block;
    const splice = spliceBetween(before.text, typed.text, caret);
    const action = actionOf(before.text, splice);
    splice.text = splitParagraphs(splice.text).join('\n');
    const block = { ...typed, text: applySplice(before.text, splice) };
    const joined = this.step && spliceBetween(this.step.from.text, block.text, caret);
    if (this.step && !continues(this.step, action, splice, joined!)) this.endStep();
    this.step = {
      from: before,
      undos: [],
      ...this.step,
      action,
      splice: this.step ? joined! : splice,
      lastChangedAt: Date.now(),
    };
    this.perform(commandFor(before, block, splice));
    const stored = this.page.draft.text.block(block.id);
    // The draft's own object, where it can be, so that the two share one layout.
    this.block = stored && sameFrame(stored, block) ? stored : block;
  }

  endStep(): void {
    const { step, block } = this;
    if (!step) return;
    const { id, x, y, width, text } = block;
    const { from, splice, action, undos } = step;
    if (!sameFrame(from, block)) this.perform(reframe(id, { x, y, width }));
    this.step = null;
    if (sameFrame(from, block) && from.text === text) return;
    const field: FieldChange = { from: withoutWords(block), to: withoutWords(from) };
    if (action !== 'drag') field.charactersAfter = text.length - splice.at - splice.text.length;
    this.record({ command: undos.length > 0 ? group(undos) : null, field });
  }

  end(): void {
    this.endStep();
    this.page.hideBlock(null);
  }

  private perform(command: Command): void {
    const { undo } = this.page.perform(command);
    if (undo) this.step!.undos.unshift(undo);
  }
}
