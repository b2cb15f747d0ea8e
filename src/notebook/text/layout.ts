import type { Box } from '@/geometry/box';
import type { TextBlock } from '../edit';
import { ROW_HEIGHT } from '../paper';

/** Drawn from `x` with no kerning or ligatures. */
export interface TextRun {
  text: string;
  /** From the block's left edge. */
  x: number;
  width: number;
  /** False when the bundled font lacks it: the platform draws it, fitted to `width`. */
  bundled: boolean;
}

/** Line `n` fills the row that starts at `block.y + n * ROW_HEIGHT`. */
export type TextLine = readonly TextRun[];

export function layOutText(block: TextBlock): readonly TextLine[] {
  return block.text.split('\n').map((text) => [{ text, x: 0, width: block.width, bundled: true }]);
}

export function blockBounds(block: TextBlock): Box {
  const { x, y, width } = block;
  return { left: x, top: y, right: x + width, bottom: y + layOutText(block).length * ROW_HEIGHT };
}
