import { add, group, keepTextApart, reframe, remove, spliceText } from '../document/commands';
import type { Command } from '../document/draft';
import { hasWords, type TextBlock } from '../document/marks';
import { splitParagraphs } from '../text/layout';
import { applySplice, spliceBetween, type Splice } from '../text/splice';
import type { FieldChange, UndoStep } from './history';
import type { ShownPage } from './shownPage';
import { widthInMargins } from './textBlocks';

/** A pause this long ends an undo step. */
const PAUSE_MS = 1000;
const ONE_CHARACTER = /^[^]$/u;
const SENTENCE_END = /([.!?؟।] |[。！？\n])$/;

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

/** Whether `splice` changes what a step has put in. An input method does, however long it is given. */
function rewritesTyping({ splice: typed }: OpenStep, { at, cut }: Splice): boolean {
  return typed.text !== '' && at <= typed.at + typed.text.length && at + cut >= typed.at;
}

/** A block with no words exists only in the text field. */
function commandFor(before: TextBlock, after: TextBlock, splice: Splice): Command {
  if (!hasWords(before)) return add({ blocks: [after].filter(hasWords) });
  const typed = spliceText(after.id, splice);
  if (!hasWords(after)) return group([typed, remove({ blocks: [after] })]);
  const width = widthInMargins(before);
  return width < before.width ? group([typed, reframe(after.id, { width })]) : typed;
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

  change(typed: TextBlock, caret?: number, composing = false): void {
    const before = this.block;
    const splice = spliceBetween(before.text, typed.text, caret);
    const recomposes = composing && this.step !== null && rewritesTyping(this.step, splice);
    const action = recomposes ? 'type' : actionOf(before.text, splice);
    splice.text = splitParagraphs(splice.text).join('\n');
    const block = { ...typed, text: applySplice(before.text, splice) };
    const joined = this.step && spliceBetween(this.step.from.text, block.text, caret);
    if (this.step && !recomposes && !continues(this.step, action, splice, joined!)) this.endStep();
    this.step = {
      from: before,
      undos: [],
      ...this.step,
      action,
      splice: this.step ? joined! : splice,
      lastChangedAt: Date.now(),
    };
    this.block = block;
    // A drag reaches the draft only when it ends, so that it pushes nothing that it passes over.
    if (action !== 'drag') this.perform(commandFor(before, block, splice));
  }

  endStep(): void {
    const { step, block } = this;
    if (!step) return;
    const { id, x, y, width, text } = block;
    const { from, splice, action, undos } = step;
    if (action === 'drag' && !sameFrame(from, block)) this.perform(reframe(id, { x, y, width }));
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
    const { undo } = this.page.perform(keepTextApart(command));
    if (undo) this.step!.undos.unshift(undo);
    this.block = this.page.draft.text.block(this.block.id) ?? this.block;
  }
}
