import { reversed } from './bidi';
import type { CellBox } from './cellBoxes';

/** Text of one direction, drawn from `x` with no kerning or ligatures. */
export interface TextRun {
  /** In the order in which it is read. */
  text: string;
  /** From the block's left edge. */
  x: number;
  width: number;
  /** False when the bundled font lacks it: the platform draws it, placed by `fitOf`. */
  bundled: boolean;
  rightToLeft: boolean;
}

/** For what draws characters as they come, from left to right. */
export const inVisualOrder = ({ text, rightToLeft }: TextRun) =>
  rightToLeft ? reversed(text) : text;

const WORD = /\p{L}\p{M}*\p{L}/u;
/** A word may be this much wider or narrower than its font has it before that shows. */
const UNSEEN_STRETCH = 1.1;

/**
 * How to draw a run whose width in the platform's font is not the estimated one. It keeps its
 * shape: it is made smaller if it is too wide, and centered if it is too narrow.
 */
export function fitOf(run: TextRun, naturalWidth: number) {
  const stretch = WORD.test(run.text) ? UNSEEN_STRETCH : 1;
  const scaleX = Math.min(run.width / naturalWidth, stretch);
  const scaleY = Math.min(scaleX * stretch, 1);
  return { inset: (run.width - naturalWidth * scaleX) / 2, scaleX, scaleY };
}

const shareRun = (a: CellBox, b: CellBox) =>
  a.cell.bundled === b.cell.bundled &&
  a.rightToLeft === b.rightToLeft &&
  (a.rightToLeft ? a.left === b.right : a.right === b.left);

/** In the order in which they are read. */
export function runsOf(row: readonly CellBox[]): TextRun[] {
  const boxes = row.filter(({ cell }) => cell.shown);
  while (boxes.at(-1)?.isSpace) boxes.pop();

  const runs: TextRun[] = [];
  boxes.forEach((box, index) => {
    const { cell, left, right, rightToLeft } = box;
    if (index === 0 || !shareRun(boxes[index - 1]!, box))
      runs.push({ text: '', x: left, width: 0, bundled: cell.bundled, rightToLeft });
    const run = runs[runs.length - 1]!;
    run.text += cell.shown;
    run.width = rightToLeft ? run.width + right - left : right - run.x;
    if (rightToLeft) run.x = left;
  });
  return runs;
}
