import type { Stroke } from '@/ink/stroke';

/** Immutable. `y` is the top of a row. */
export interface TextBlock {
  id: string;
  x: number;
  y: number;
  width: number;
  text: string;
  fontSize: number;
}

export interface Marks {
  strokes: readonly Stroke[];
  blocks: readonly TextBlock[];
}

export const NO_MARKS: Marks = { strokes: [], blocks: [] };

/**
 * One change to a draft: the undo step, the record on disk and the region to repaint. Removal
 * comes first, so a mark is changed by removing it and adding it again under the same id.
 */
export interface Edit {
  removed: Marks;
  added: Marks;
}

export function editOf(change: { removed?: Partial<Marks>; added?: Partial<Marks> }): Edit {
  return { removed: { ...NO_MARKS, ...change.removed }, added: { ...NO_MARKS, ...change.added } };
}

export const reversed = ({ removed, added }: Edit): Edit => ({ removed: added, added: removed });

export const isBlank = ({ strokes, blocks }: Marks) => strokes.length + blocks.length === 0;
