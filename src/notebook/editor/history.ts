import type { Command } from '../document/draft';
import type { TextBlock } from '../document/marks';

/** What a step does to the text field. The blocks hold their text only if it has no words. */
export interface FieldChange {
  from: TextBlock;
  to: TextBlock;
  /** How much text follows a change of text, which is the same before and after it. */
  charactersAfter?: number;
}

/** What one Undo or Redo does. It has no command if only an empty text field changes. */
export interface UndoStep {
  command: Command | null;
  field?: FieldChange;
}

export type Direction = 'undo' | 'redo';

export class History {
  private steps: Record<Direction, UndoStep[]> = { undo: [], redo: [] };

  can(direction: Direction): boolean {
    return this.steps[direction].length > 0;
  }

  record(step: UndoStep): void {
    this.steps.undo.push(step);
    this.steps.redo = [];
  }

  /** `perform` makes the step, and returns the command that takes it back. */
  go(direction: Direction, perform: (step: UndoStep) => Command | null): void {
    const step = this.steps[direction].pop();
    if (!step) return;
    const command = perform(step);
    const field = step.field && { ...step.field, from: step.field.to, to: step.field.from };
    this.steps[direction === 'undo' ? 'redo' : 'undo'].push({ command, field });
  }

  /** With the field closed, undoing a change to a block with no words would seem to do nothing. */
  dropFieldOnlySteps(): void {
    const { undo, redo } = this.steps;
    const changesDraft = ({ command }: UndoStep) => command !== null;
    this.steps = { undo: undo.filter(changesDraft), redo: redo.filter(changesDraft) };
  }
}
