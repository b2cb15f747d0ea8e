import type { Stroke } from '@/ink/stroke';
import { ROW_HEIGHT, SHEET_HEIGHT, sheetAt } from '../../paper';
import { cellBoxesOf } from '../../text/cellBoxes';
import { splitParagraphs } from '../../text/layout';
import { attachToText } from '../annotations/attach';
import { layoutChange, type ChunkPlace, type Extent } from '../changes';
import type { Command, Draft } from '../draft';
import { extentOnPage, joinExtents } from '../inkLayer';
import { middleOf, type Marks, type TextBlock } from '../marks';
import { wholeParagraph } from '../paragraph';

/** A sheet, and the strokes that cross its edges. */
const TALLEST_CHUNK = SHEET_HEIGHT + 2 * ROW_HEIGHT;

interface Target {
  place: ChunkPlace;
  sheet: number;
  extent: Extent;
  strokes: Stroke[];
}

function* addToChunks({ ink }: Draft, strokes: readonly Stroke[]) {
  const targetAt = (place: ChunkPlace, extent: Extent): Target => {
    return { place, extent, sheet: sheetAt((extent.top + extent.bottom) / 2), strokes: [] };
  };
  const targets = ink.chunks.map((chunk) => targetAt(chunk, extentOnPage(chunk)));
  for (const stroke of strokes) {
    const sheet = sheetAt(middleOf(stroke));
    const hasRoom = ({ extent }: Target) => {
      const { top, bottom } = joinExtents(extent, stroke.bounds);
      return bottom - top <= TALLEST_CHUNK;
    };
    let target = targets.find((one) => one.sheet === sheet && hasRoom(one));
    if (!target) targets.push((target = targetAt(ink.newChunk(), stroke.bounds)));
    target.extent = joinExtents(target.extent, stroke.bounds);
    target.strokes.push(stroke);
  }
  for (const target of targets) {
    if (target.strokes.length > 0) yield ink.addition(target.place, target.strokes);
  }
}

function* addBlock(draft: Draft, { text, ...frame }: TextBlock) {
  const paragraphs = splitParagraphs(text).map((words) => ({
    ...draft.text.newParagraph(frame.id),
    text: words,
  }));
  yield layoutChange({ blocks: [{ frame, paragraphIds: paragraphs.map(({ id }) => id) }] });
  yield* paragraphs.flatMap(wholeParagraph);
}

/**
 * Adds text blocks, then strokes. A stroke over typed text is tied to it, by where `layOut` says
 * that the letters stood when it was drawn.
 */
export function add({ strokes = [], blocks = [] }: Partial<Marks>, layOut = cellBoxesOf): Command {
  return function* (draft) {
    for (const block of blocks) yield* addBlock(draft, block);
    // A piece of a split annotation becomes a stroke of its own.
    const whole = strokes.map((stroke) =>
      Number.isInteger(stroke.id) ? stroke : { ...stroke, id: draft.takeStrokeId() },
    );
    for (const { id } of whole) draft.nextStrokeId = Math.max(draft.nextStrokeId, id + 1);
    const { changes, unattached } = attachToText(draft.text, whole, layOut);
    yield* changes;
    yield* addToChunks(draft, unattached);
  };
}
