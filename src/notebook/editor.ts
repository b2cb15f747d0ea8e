import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { boxAround, boxHolds, growBox, type Box, type PagePoint } from '@/geometry/box';
import type { InkPoint, InkStyle } from '@/ink/stroke';
import type { Draft } from './draft';
import { editOf, isBlank, reversed, type Edit, type Marks, type TextBlock } from './edit';
import { ENDLESS_PAGE } from './paper';
import { ShownPage } from './shownPage';
import { blockAt, caretBox, caretOffsetAt, hasWords, reachOfTap } from './textBlocks';
import type { TextRange } from './textChange';
import { startEraser, type EraserMode } from './tools/eraser';
import { startLasso } from './tools/lasso';
import { startPen } from './tools/pen';
import type { Ruler } from './tools/ruler';
import { frameOverlay, selectionFrame, startMove, writtenBounds } from './tools/selection';
import type { Overlay, ToolContext, ToolRun } from './tools/toolRun';
import { Typing, withoutEmptyBlocks, type Step } from './typing';

export type Tool =
  { name: 'ink'; style: InkStyle } | { name: 'eraser'; mode: EraserMode } | { name: 'lasso' };

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  selection: Marks | null;
  /** The block in the text field, and where the editor last put its caret. */
  typing: { block: TextBlock; placedCaret: TextRange } | null;
}

const caretAt = (offset: number): TextRange => ({ start: offset, end: offset });

function changesDraft(step: Step): boolean {
  const { removed, added } = withoutEmptyBlocks(step);
  return !isBlank(removed) || !isBlank(added);
}

/** Where a change of text ends, in the block that it leaves. */
function caretAfter({ added, charactersAfter }: Step): number | null {
  return charactersAfter === undefined ? null : added.blocks[0]!.text.length - charactersAfter;
}

/** Where to look to see a step made. */
function placesOf(step: Step): Box[] {
  const caret = caretAfter(step);
  if (caret !== null) return [caretBox(step.added.blocks[0]!, caret)];
  return writtenBounds(isBlank(step.added) ? step.removed : step.added);
}

/** The notebook's editing rules, with no screen: tools, typing, selection and undo. */
export class Editor {
  readonly page: ShownPage;
  readonly status = createStore<EditorStatus>(() => ({
    canUndo: false,
    canRedo: false,
    selection: null,
    typing: null,
  }));
  private done: Step[] = [];
  private undone: Step[] = [];
  private run: ToolRun | null = null;
  private typing: Typing | null = null;

  constructor(
    readonly draft: Draft,
    private readonly newBlockId: () => string,
    /** Told of each change that is made from a distance, and so may be out of view. */
    private readonly bringIntoView: (places: Box[]) => void = () => undefined,
  ) {
    this.page = new ShownPage(draft);
  }

  begin(
    tool: Tool,
    start: InkPoint,
    screenUnit: number,
    ruler: Ruler | null = null,
    view: Box = ENDLESS_PAGE,
  ): void {
    this.settle();
    this.run = this.startTool(tool, { page: this.page, start, screenUnit, view }, ruler);
  }

  extend(point: InkPoint): void {
    this.run?.extend(point);
  }

  finish(): void {
    const { run } = this;
    if (!run) return;
    this.run = null;
    const selection = run.finish();
    this.keepPreview();
    this.publish({ selection });
  }

  abandon(): void {
    if (!this.run) return;
    this.run = null;
    this.page.dropPreview();
  }

  overlay(screenUnit: number): Overlay | null {
    const { selection } = this.status.getState();
    return this.run?.overlay() ?? (selection && frameOverlay(selection, screenUnit));
  }

  /** Makes a whole change at once, as one undo step. */
  perform(edit: Edit): void {
    this.deselect();
    this.page.preview(edit);
    this.keepPreview();
    this.bringIntoView(placesOf(edit));
  }

  deleteSelection(): void {
    const { selection } = this.status.getState();
    if (selection) this.perform(editOf({ removed: selection }));
  }

  deselect(): void {
    this.settle();
    this.publish({ selection: null });
  }

  undo(): void {
    this.replay('done', 'undone');
  }

  redo(): void {
    this.replay('undone', 'done');
  }

  /** Edits the block at a point, or starts one there. */
  typeAt(point: PagePoint): void {
    const current = this.status.getState().typing?.block;
    this.typing?.save();
    const under = (region: Box) => this.draft.marksIn(region).blocks.at(-1);
    const tapped = under(growBox(boxAround([point]), 0.01)) ?? under(reachOfTap(point));
    if (tapped && tapped.id === current?.id) return;
    this.deselect();
    if (!boxHolds(ENDLESS_PAGE, point)) return;
    const block = tapped ?? blockAt(point, this.newBlockId());
    this.typing = new Typing(this.page, block, (step) => this.record(step));
    this.publish({ typing: { block, placedCaret: caretAt(caretOffsetAt(block, point)) } });
  }

  /** `caret` is where a change of text left the caret. */
  changeBlock(change: Partial<Omit<TextBlock, 'id'>>, caret = Infinity): void {
    const { typing } = this.status.getState();
    if (!typing) return;
    const block = { ...typing.block, ...change };
    if (shallow(block, typing.block)) return;
    this.typing?.change(block, caret);
    this.publish({ typing: { ...typing, block }, canUndo: true, canRedo: false });
  }

  /** Ends a move or resize of the block, which is one undo step however long it took. */
  dropBlock(): void {
    const block = this.status.getState().typing?.block;
    if (!block) return;
    this.typing?.endStep();
    this.publish({});
    this.bringIntoView(writtenBounds({ strokes: [], blocks: [block] }));
  }

  /** Two undo steps, so that undoing the deletion brings back what was just typed. */
  deleteBlock(): void {
    const block = this.status.getState().typing?.block;
    this.settle();
    if (block && hasWords(block)) this.perform(editOf({ removed: { blocks: [block] } }));
  }

  /** Puts the latest keystrokes in the draft, and leaves the field open. */
  saveTyping(): void {
    this.typing?.save();
  }

  /** Completes whatever is in hand, so that the draft is all there is. */
  settle(): void {
    this.finish();
    if (!this.typing) return;
    this.typing.end();
    this.typing = null;
    // With the field closed, undoing a change to a block with no words would seem to do nothing.
    this.done = this.done.filter(changesDraft);
    this.undone = this.undone.filter(changesDraft);
    this.publish({ typing: null });
  }

  private startTool(tool: Tool, context: ToolContext, ruler: Ruler | null): ToolRun {
    if (tool.name === 'ink') return startPen(context, tool.style, ruler);
    if (tool.name === 'eraser') return startEraser(context, tool.mode);
    const { selection } = this.status.getState();
    return selection && boxHolds(selectionFrame(selection), context.start)
      ? startMove(context, selection)
      : startLasso(context);
  }

  private keepPreview(): void {
    const edit = this.page.takePreview();
    if (!changesDraft(edit)) return;
    this.draft.apply(edit);
    this.record(edit);
  }

  private record(step: Step): void {
    this.done.push(step);
    this.undone = [];
    this.publish({});
  }

  /** Reverses the last step of one stack, and keeps that reversal on the other. */
  private replay(from: 'done' | 'undone', to: 'done' | 'undone'): void {
    this.finish();
    this.typing?.endStep();
    const step = this[from].pop();
    if (!step) return;
    const reversal = { ...step, ...reversed(step) };
    this[to].push(reversal);
    if (!this.replayInField(reversal)) {
      this.deselect();
      this.page.preview(withoutEmptyBlocks(reversal));
      this.draft.apply(this.page.takePreview());
    }
    this.bringIntoView(placesOf(reversal));
  }

  /** A step that changes only the open block leaves its field open. */
  private replayInField(step: Step): boolean {
    const { typing } = this.status.getState();
    const [block, ...others] = step.added.blocks;
    if (!typing || block?.id !== typing.block.id || !isBlank({ ...step.added, blocks: others }))
      return false;
    this.typing?.restore(block);
    const caret = caretAfter(step);
    this.publish({
      typing: { block, placedCaret: caret === null ? typing.placedCaret : caretAt(caret) },
    });
    return true;
  }

  private publish(change: Partial<EditorStatus>): void {
    this.status.setState({
      canUndo: this.done.length > 0,
      canRedo: this.undone.length > 0,
      ...change,
    });
  }
}
