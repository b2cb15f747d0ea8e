import { boxesOverlap, joinBoxes, type Box } from '@/geometry/box';
import { byOrder, moveStroke, type Stroke } from '@/ink/stroke';
import { mapping, WORK_PER_PAUSE, type Steps } from '@/work/steps';
import { ROW_HEIGHT } from '../../paper';
import { rowAt, type CellBox, type findingCellBoxes } from '../../text/cellBoxes';
import { blockBounds } from '../../text/layout';
import { inkPatch } from '../encodedInk';
import { middleOf } from '../marks';
import { paragraphChange } from '../paragraph';
import type { PlacedParagraph, TextLayer } from '../textLayer';
import { ANNOTATION_REACH, type Anchor } from './anchor';
import { wordsMarkedBy } from './markedWords';

/** How far from a block ink is still about its text. */
const NEAR_BLOCK = { beside: 72, above: 6 };
/** An underline may hang this far into the row below its words. */
const UNDERLINE_DROP = 3;
/** Strokes this close together are one note, up to this far from its line. */
const NOTE = { gapAcross: 14, gapDown: 7, height: 6 * ROW_HEIGHT };
/** Beside a note, a narrower stroke than this is one of its letters, whatever it crosses. */
const LETTER_WIDTH = 16;

/** A line of typed text. */
interface Line {
  paragraph: PlacedParagraph;
  row: number;
}

interface NoteStroke extends Line {
  at: number;
  bounds: Box;
}

const topOf = ({ paragraph, row }: Line) => paragraph.top + row * ROW_HEIGHT;

const fromLine = (stroke: Stroke, line: Line) =>
  moveStroke(stroke, { x: -line.paragraph.frame.x, y: -topOf(line) });

function lineUnder(text: TextLayer, stroke: Stroke): Line | undefined {
  const { left, top, right, bottom } = stroke.bounds;
  if (bottom - top > ANNOTATION_REACH) return undefined;
  const y = middleOf(stroke) - UNDERLINE_DROP;
  const distanceTo = (box: Box) => Math.max(box.left - right, left - box.right);
  const [nearest] = text.blocks
    .filter((block) => block.y - NEAR_BLOCK.above <= middleOf(stroke))
    .map((block) => ({ id: block.id, box: blockBounds(block) }))
    .filter(({ box }) => y < box.bottom && distanceTo(box) <= NEAR_BLOCK.beside)
    .sort((a, b) => distanceTo(a.box) - distanceTo(b.box));
  const paragraph = nearest && text.placedParagraphsOf(nearest.id).find((one) => y < one.bottom);
  return paragraph && { paragraph, row: Math.max(0, Math.floor((y - paragraph.top) / ROW_HEIGHT)) };
}

function isPartOf(note: NoteStroke, stroke: Stroke): boolean {
  const { left, top, right, bottom } = note.bounds;
  const { gapAcross, gapDown } = NOTE;
  const around = {
    left: left - gapAcross,
    top: top - gapDown,
    right: right + gapAcross,
    bottom: bottom + gapDown,
  };
  return (
    boxesOverlap(around, stroke.bounds) && Math.abs(middleOf(stroke) - topOf(note)) <= NOTE.height
  );
}

/** Ties each stroke that lies on or beside typed text to its words or its line. */
export function* attachingToText(
  text: TextLayer,
  strokes: readonly Stroke[],
  layOut: typeof findingCellBoxes,
) {
  const layouts = new Map<PlacedParagraph, CellBox[]>();
  function* cellsOf(paragraph: PlacedParagraph): Steps<CellBox[]> {
    if (!layouts.has(paragraph))
      layouts.set(paragraph, yield* layOut(paragraph.text, paragraph.frame));
    return layouts.get(paragraph)!;
  }
  const notes: NoteStroke[] = [];
  for (const paragraph of text.annotatedParagraphs(
    joinBoxes(strokes.map(({ bounds }) => bounds)),
  )) {
    const anchors = new Map(paragraph.anchors.map((anchor) => [anchor.id, anchor]));
    for (const { id, bounds } of text.annotationsOf(paragraph)) {
      const anchor = anchors.get(id);
      if (!anchor || !('at' in anchor)) continue;
      const { at } = anchor;
      notes.push({ paragraph, row: rowAt(yield* cellsOf(paragraph), at), at, bounds });
    }
    yield WORK_PER_PAUSE;
  }

  function tie(stroke: Stroke, line: Line, allCells: CellBox[]): [Line, Anchor] {
    const { id, bounds } = stroke;
    const cells = allCells.filter(({ row }) => row === line.row);
    const words = wordsMarkedBy(fromLine(stroke, line), cells);
    const neighbor = notes.find((note) => isPartOf(note, stroke));
    if (words.length > 0 && !(neighbor && bounds.right - bounds.left < LETTER_WIDTH))
      return [line, { id, words }];
    // A line's middle stays on it through the small rewraps that move its ends.
    const at = cells[Math.floor(cells.length / 2)]?.start ?? 0;
    const note = { ...(neighbor ?? { ...line, at }), bounds };
    notes.push(note);
    return [note, { id, at: note.at }];
  }

  const attached = new Map<PlacedParagraph, { strokes: Stroke[]; anchors: Anchor[] }>();
  const unattached: Stroke[] = [];
  for (const stroke of [...strokes].sort(byOrder)) {
    yield stroke.points.length / 3;
    const under = lineUnder(text, stroke);
    if (!under) {
      unattached.push(stroke);
      continue;
    }
    const [line, anchor] = tie(stroke, under, yield* cellsOf(under.paragraph));
    if (!attached.has(line.paragraph)) attached.set(line.paragraph, { strokes: [], anchors: [] });
    attached.get(line.paragraph)!.strokes.push(fromLine(stroke, line));
    attached.get(line.paragraph)!.anchors.push(anchor);
  }
  const changes = yield* mapping(attached, ([paragraph, own]) =>
    paragraphChange(paragraph, { ...inkPatch(own.strokes), anchors: own.anchors }),
  );
  return { changes, unattached };
}
