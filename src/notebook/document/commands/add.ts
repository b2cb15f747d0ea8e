import type { Stroke } from '@/ink/stroke';
import { atOnce, type Steps } from '@/work/steps';
import { ROW_HEIGHT, SHEET_HEIGHT, sheetAt } from '../../paper';
import { findingCellBoxes } from '../../text/cellBoxes';
import { splitParagraphs } from '../../text/layout';
import { attachingToText } from '../annotations/attach';
import { layoutChange, type Change, type ChunkPlace, type Extent } from '../changes';
import type { Command, Draft } from '../draft';
import { extentOnPage, joinExtents } from '../inkLayer';
import { middleOf, type Marks, type TextBlock } from '../marks';
import { wholeParagraph } from '../paragraph';

/** A sheet, and the strokes that cross its edges. */
const TALLEST_CHUNK = SHEET_HEIGHT + 2 * ROW_HEIGHT;
/** What finding a stroke's chunk counts for as a step. */
const STROKE_WORK = 10;

interface Target {
  place: ChunkPlace;
  sheet: number;
  extent: Extent;
  strokes: Stroke[];
}

function* addingToChunks({ ink }: Draft, strokes: readonly Stroke[]): Steps<Change[]> {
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
    yield STROKE_WORK;
  }
  const changes: Change[] = [];
  for (const { place, strokes: own } of targets)
    if (own.length > 0) changes.push(yield* ink.additionInSteps(place, own));
  return changes;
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
 * The changes that add strokes. One over typed text is tied to it, by where `layOut` says that the
 * letters stood when it was drawn.
 */
export function* addingStrokes(
  draft: Draft,
  strokes: readonly Stroke[],
  layOut = findingCellBoxes,
): Steps<Change[]> {
  // A piece of a split annotation becomes a stroke of its own.
  const whole = strokes.map((stroke) =>
    Number.isInteger(stroke.id) ? stroke : { ...stroke, id: draft.takeStrokeId() },
  );
  for (const { id } of whole) draft.nextStrokeId = Math.max(draft.nextStrokeId, id + 1);
  const { changes, unattached } = yield* attachingToText(draft.text, whole, layOut);
  return [...changes, ...(yield* addingToChunks(draft, unattached))];
}

/** Adds text blocks, then strokes. */
export function add({ strokes = [], blocks = [] }: Partial<Marks>): Command {
  return function* (draft) {
    for (const block of blocks) yield* addBlock(draft, block);
    yield* atOnce(addingStrokes(draft, strokes));
  };
}
