import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { boxAround, boxHolds, growBox, type Box, type PagePoint } from '@/geometry/box';
import type { InkPoint, InkStyle } from '@/ink/stroke';
import { add, group, keepTextApart, remove } from '../document/commands';
import type { Difference } from '../document/difference';
import type { Command, Draft } from '../document/draft';
import { hasWords, isBlank, type Marks, type TextBlock } from '../document/marks';
import { ENDLESS_PAGE } from '../paper';
import { caretBox, caretOffsetAt } from '../text/caret';
import type { TextRange } from '../text/indent';
import { startEraser, type EraserMode } from '../tools/eraser';
import { startLasso } from '../tools/lasso';
import { startPen } from '../tools/pen';
import type { Ruler } from '../tools/ruler';
import { asInDraft, frameOverlay, grabArea, startMove, writtenBounds } from '../tools/selection';
import { startSpace } from '../tools/space';
import type { Overlay, ToolContext, ToolRun } from '../tools/toolRun';
import { besideOthers } from './besideOthers';
import { copiesOf } from './copies';
import { History, type Direction, type UndoStep } from './history';
import { ShownPage } from './shownPage';
import { blockAt, reachOfTap } from './textBlocks';
import { Typing } from './typing';

export type Tool =
  | { name: 'ink'; style: InkStyle }
  | { name: 'eraser'; mode: EraserMode }
  | { name: 'lasso' | 'space' };

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  selection: Marks | null;
  /** The block in the text field, and where the editor last put its caret. */
  typing: { block: TextBlock; placedCaret: TextRange } | null;
}

const caretAt = (offset: number): TextRange => ({ start: offset, end: offset });

/** Where to look to see a change made. */
function placesOf({ removed, added, shifted }: Difference): Box[] {
  const places = writtenBounds(isBlank(added) ? removed : added);
  return places.length === 0 && shifted ? [{ ...shifted, bottom: shifted.top }] : places;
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
  private readonly history = new History();
  private run: ToolRun | null = null;
  private startingView = ENDLESS_PAGE;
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
    this.commit();
    this.startingView = view;
    this.run = this.startTool(tool, { page: this.page, start, screenUnit, view }, ruler);
  }

  /** Whether the page should scroll when the tool in use reaches the window's edge. */
  get scrollsAtEdges(): boolean {
    return this.run?.scrollsAtEdges ?? false;
  }

  extend(point: InkPoint, view = this.startingView): void {
    this.run?.extend(point, view);
  }

  finish(): void {
    const { run, page, draft } = this;
    if (!run) return;
    this.run = null;
    const selection = run.finish();
    const command = run.command?.();
    this.record(command ? page.perform(command).undo : page.keepPreview());
    this.publish({ selection: selection && asInDraft(draft, selection) });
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
  perform(command: Command): void {
    this.deselect();
    const { undo, difference } = this.page.perform(command);
    this.record(undo);
    this.bringIntoView(placesOf(difference));
  }

  /** Adds copies of marks, about `by` away from them, and selects those. */
  addCopies(marks: Marks, by: PagePoint): void {
    const copies = copiesOf(marks, by, this.draft, this.newBlockId);
    this.perform(keepTextApart(add(copies)));
    this.publish({ selection: asInDraft(this.draft, copies) });
  }

  deleteSelection(): void {
    const { selection } = this.status.getState();
    if (selection) this.perform(remove(selection));
  }

  deselect(): void {
    this.commit();
    this.publish({ selection: null });
  }

  undo(): void {
    this.go('undo');
  }

  redo(): void {
    this.go('redo');
  }

  /** Edits the block at a point, or starts one there. */
  typeAt(point: PagePoint): void {
    const under = (region: Box) => this.draft.marksIn(region).blocks.at(-1);
    const tapped = under(growBox(boxAround([point]), 0.01)) ?? under(reachOfTap(point));
    if (tapped && tapped.id === this.typing?.block.id) return;
    this.deselect();
    if (!boxHolds(ENDLESS_PAGE, point)) return;
    const block = tapped ?? besideOthers(blockAt(point, this.newBlockId()), point.x, this.draft);
    this.typing = new Typing(this.page, block, (step) => this.history.record(step));
    this.publish({ typing: { block, placedCaret: caretAt(caretOffsetAt(block, point)) } });
  }

  /** `caret` is where a change of text left the caret. An input method is `composing`. */
  changeBlock(change: Partial<Omit<TextBlock, 'id'>>, caret?: number, composing = false): void {
    const { typing } = this.status.getState();
    if (!typing || !this.typing) return;
    const block = { ...typing.block, ...change };
    if (shallow(block, typing.block)) return;
    this.typing.change(block, caret, composing);
    this.publish({
      typing: { ...typing, block: this.typing.block },
      canUndo: true,
      canRedo: false,
    });
  }

  /** Does nothing unless that block is the open one. */
  placeCaret(blockId: string, placedCaret: TextRange): void {
    const { typing } = this.status.getState();
    if (typing?.block.id === blockId) this.publish({ typing: { ...typing, placedCaret } });
  }

  /** Ends a move or resize of the block, which is one undo step however long it took. */
  dropBlock(): void {
    const { typing } = this.status.getState();
    if (!typing || !this.typing) return;
    this.typing.endStep();
    this.publish({ typing: { ...typing, block: this.typing.block } });
    this.bringIntoView(writtenBounds({ strokes: [], blocks: [this.typing.block] }));
  }

  /** Two undo steps, so that undoing the deletion brings back what was just typed. */
  deleteBlock(): void {
    const block = this.typing?.block;
    this.commit();
    if (block && hasWords(block)) this.perform(remove({ blocks: [block] }));
  }

  /** Finishes the stroke and closes the text field, so that the draft is all there is. */
  commit(): void {
    this.finish();
    if (!this.typing) return;
    this.typing.end();
    this.typing = null;
    this.history.dropFieldOnlySteps();
    this.publish({ typing: null });
  }

  private startTool(tool: Tool, context: ToolContext, ruler: Ruler | null): ToolRun {
    if (tool.name === 'ink') return startPen(context, tool.style, ruler);
    if (tool.name === 'eraser') return startEraser(context, tool.mode);
    if (tool.name === 'space') return startSpace(context, this.newBlockId);
    const { selection } = this.status.getState();
    return selection && boxHolds(grabArea(selection, context.screenUnit), context.start)
      ? startMove(context, selection)
      : startLasso(context);
  }

  private record(undo: Command | null): void {
    if (undo) this.history.record({ command: undo });
    this.publish({});
  }

  private go(direction: Direction): void {
    this.finish();
    this.typing?.endStep();
    this.history.go(direction, (step) => this.performStep(step));
    this.publish({});
  }

  /** A step that changes the open block leaves its field open. */
  private performStep({ command, field }: UndoStep): Command | null {
    if (!field || field.to.id !== this.typing?.block.id) this.deselect();
    const { undo, difference } = this.page.perform(command ?? group([]));
    const block = field && (this.draft.text.block(field.to.id) ?? field.to);
    const caret =
      field?.charactersAfter === undefined ? null : block!.text.length - field.charactersAfter;
    const { typing } = this.status.getState();
    if (typing && this.typing && block) {
      this.typing.block = block;
      this.publish({
        typing: { block, placedCaret: caret === null ? typing.placedCaret : caretAt(caret) },
      });
    }
    this.bringIntoView(caret === null ? placesOf(difference) : [caretBox(block!, caret)]);
    return undo;
  }

  private publish(change: Partial<EditorStatus>): void {
    const { history } = this;
    this.status.setState({ canUndo: history.can('undo'), canRedo: history.can('redo'), ...change });
  }
}
