import { createStore } from 'zustand/vanilla';
import { boxAround, boxHolds, growBox, type Box, type PagePoint } from '@/geometry/box';
import type { InkPoint, InkStyle } from '@/ink/stroke';
import type { Draft } from './draft';
import { editOf, isBlank, reversed, type Edit, type Marks, type TextBlock } from './edit';
import { pageBox } from './paper';
import { ShownPage } from './shownPage';
import { blockAt, caretOffsetAt, hasWords, reachOfTap } from './textBlocks';
import { startEraser, type EraserMode } from './tools/eraser';
import { startLasso } from './tools/lasso';
import { startPen } from './tools/pen';
import type { Ruler } from './tools/ruler';
import { frameOverlay, selectionFrame, startMove } from './tools/selection';
import type { Overlay, ToolContext, ToolRun } from './tools/toolRun';
import { Typing } from './typing';

export type Tool =
  { name: 'ink'; style: InkStyle } | { name: 'eraser'; mode: EraserMode } | { name: 'lasso' };

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  selection: Marks | null;
  /** The block in the text field, and where its caret began. */
  typing: { block: TextBlock; firstCaret: number } | null;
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
  private readonly done: Edit[] = [];
  private undone: Edit[] = [];
  private run: ToolRun | null = null;
  private typing: Typing | null = null;

  constructor(
    readonly draft: Draft,
    private readonly newBlockId: () => string,
  ) {
    this.page = new ShownPage(draft);
  }

  begin(tool: Tool, start: InkPoint, screenUnit: number, ruler: Ruler | null = null): void {
    this.settle();
    this.run = this.startTool(tool, { page: this.page, start, screenUnit }, ruler);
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
  }

  deleteSelection(): void {
    const { selection } = this.status.getState();
    if (selection) this.perform(editOf({ removed: selection }));
  }

  deselect(): void {
    this.settle();
    this.publish({ selection: null });
  }

  /** Returns the change that it made, as `redo` does. */
  undo(): Edit | null {
    this.deselect();
    return this.replay(this.done, this.undone);
  }

  redo(): Edit | null {
    this.deselect();
    return this.replay(this.undone, this.done);
  }

  /** Edits the block at a point, or starts one there. */
  typeAt(point: PagePoint): void {
    const current = this.status.getState().typing?.block;
    this.typing?.save();
    const under = (region: Box) => this.draft.marksIn(region).blocks.at(-1);
    const tapped = under(growBox(boxAround([point]), 0.01)) ?? under(reachOfTap(point));
    if (tapped && tapped.id === current?.id) return;
    this.deselect();
    if (!boxHolds(pageBox(this.draft.sheetCount), point)) return;
    const block = tapped ?? blockAt(point, this.newBlockId());
    this.typing = new Typing(this.page, block);
    this.publish({ typing: { block, firstCaret: caretOffsetAt(block, point) } });
  }

  changeBlock(change: Partial<Omit<TextBlock, 'id'>>): void {
    const { typing } = this.status.getState();
    if (!typing) return;
    const block = { ...typing.block, ...change };
    this.typing?.change(block);
    this.status.setState({ typing: { ...typing, block }, canUndo: true });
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
    const step = this.typing.end();
    this.typing = null;
    if (step) this.record(step);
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
    if (isBlank(edit.removed) && isBlank(edit.added)) return;
    this.draft.apply(edit);
    this.record(edit);
  }

  private record(step: Edit): void {
    this.done.push(step);
    this.undone = [];
    this.publish({});
  }

  /** Reverses the last step of one stack, and keeps that reversal on the other. */
  private replay(from: Edit[], to: Edit[]): Edit | null {
    const step = from.pop();
    if (!step) return null;
    const reversal = reversed(step);
    this.page.preview(reversal);
    this.draft.apply(this.page.takePreview());
    to.push(reversal);
    this.publish({});
    return reversal;
  }

  private publish(change: Partial<EditorStatus>): void {
    this.status.setState({
      canUndo: this.done.length > 0,
      canRedo: this.undone.length > 0,
      ...change,
    });
  }
}
