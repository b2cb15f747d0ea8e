import { ROW_BASELINE, ROW_HEIGHT } from '../../paper';
import { cellBoxesOf } from '../../text/cellBoxes';
import { blockBounds, layOutText } from '../../text/layout';
import type { Command, Draft } from '../draft';
import { hasWords, middleOf, type TextBlock } from '../marks';
import { add } from './add';
import { remove } from './remove';
import { shiftBelow } from './shiftBelow';
import { spliceText } from './spliceText';

/** How much of `height` above a line is empty, in whole rows. */
function emptyHeightAbove(draft: Draft, line: number, height: number): number {
  const region = { left: -Infinity, top: line - height, right: Infinity, bottom: line };
  const { strokes, blocks } = draft.marksIn(region);
  const inkEnds = strokes
    .filter((stroke) => middleOf(stroke) < line)
    // A descender may hang into the next row, as far as it would in running handwriting.
    .map(({ bounds }) => Math.floor((bounds.bottom + ROW_BASELINE) / ROW_HEIGHT) * ROW_HEIGHT);
  const textEnds = blocks.map((block) => {
    const rows = layOutText(block).slice(0, (line - block.y) / ROW_HEIGHT);
    return block.y + (rows.findLastIndex((runs) => runs.length > 0) + 1) * ROW_HEIGHT;
  });
  const end = [...inkEnds, ...textEnds].reduce((a, b) => Math.max(a, b), Math.max(0, region.top));
  return Math.max(0, line - end);
}

/** The distance nearest to `wanted` that what lies below a line can move. */
export const possibleSpace = (draft: Draft, line: number, wanted: number) =>
  wanted < 0 ? -emptyHeightAbove(draft, line, -wanted) : wanted;

/** Where in a block's text the row under `line` starts. */
function offsetOfRow({ text }: Draft, blockId: string, line: number): number {
  let offset = 0;
  for (const paragraph of text.placedParagraphsOf(blockId)) {
    if (paragraph.bottom > line) {
      const row = (line - paragraph.top) / ROW_HEIGHT;
      const cells = cellBoxesOf(paragraph.text, paragraph.frame);
      return offset + (cells.find((cell) => cell.row === row)?.start ?? 0);
    }
    offset += paragraph.text.length + 1;
  }
  return offset;
}

/** Makes the rows below a line a block of their own. Nothing moves. */
function* splitBlock(draft: Draft, block: TextBlock, line: number, newId: string) {
  const offset = offsetOfRow(draft, block.id, line);
  const head = { ...block, text: block.text.slice(0, offset).replace(/\n$/, '') };
  const continues = head.text.length === offset ? block.id : undefined;
  const tail = { ...block, id: newId, y: line, text: block.text.slice(offset), continues };
  const strokes = draft.text.annotationsIn([block]).filter((stroke) => middleOf(stroke) >= line);
  const at = head.text.length;
  yield* remove({ strokes })(draft);
  yield* spliceText(block.id, { at, cut: block.text.length - at, text: '' })(draft);
  yield* remove({ blocks: hasWords(head) ? [] : [head] })(draft);
  yield* add({ blocks: [tail].filter(hasWords), strokes })(draft);
}

/** Drops the blank lines that a block has below `line`, and joins it to the one that starts there. */
function* closeUp(draft: Draft, { id }: TextBlock, line: number) {
  const { text } = draft.text.block(id)!;
  const at = offsetOfRow(draft, id, line) - 1;
  yield* spliceText(id, { at, cut: text.length - at, text: '' })(draft);

  const upper = draft.text.block(id)!;
  const keys = ['x', 'width', 'fontSize'] as const;
  const lower = draft.blocks.find(
    (one) => one.y === line && keys.every((key) => one[key] === upper[key]),
  );
  if (!lower || lower.planLabel !== undefined || upper.planLabel !== undefined) return;
  const strokes = draft.text.annotationsIn([lower]);
  yield* remove({ blocks: [lower], strokes })(draft);
  // The break stays until the marks are tied again, since without it the words may rewrap.
  yield* spliceText(id, { at, cut: 0, text: `\n${lower.text}` })(draft);
  yield* add({ strokes })(draft);
  if (lower.continues === id) yield* spliceText(id, { at, cut: 1, text: '' })(draft);
}

/**
 * Pushes everything below a line down, or pulls it up as far as the rows above are empty. A text
 * block that the line crosses is split, and is whole again once the gap is closed.
 */
export function insertSpace(line: number, wanted: number, newBlockId: () => string): Command {
  return function* (draft) {
    const distance = possibleSpace(draft, line, wanted);
    if (distance === 0) return;
    const above = () => draft.blocks.filter(({ y }) => y < line + Math.min(0, distance));
    for (const block of draft.blocks) {
      if (block.y < line && blockBounds(block).bottom > line)
        yield* splitBlock(draft, block, line, newBlockId());
    }
    const reached = above().filter((block) => blockBounds(block).bottom >= line + distance);
    yield* shiftBelow(line, distance)(draft);
    for (const block of reached) yield* closeUp(draft, block, line + distance);
  };
}
