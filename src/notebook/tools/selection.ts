import { boxAround, growBox, joinBoxes, nearestIn, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { byOrder, moveStroke, snapToGrid, type Stroke } from '@/ink/stroke';
import { keepTextApart, move } from '../document/commands';
import { differenceOf } from '../document/difference';
import type { Draft } from '../document/draft';
import type { Marks, TextBlock } from '../document/marks';
import { paintMarks } from '../paintPage';
import { SHEET_WIDTH, SIDE_MARGIN, snapToRow } from '../paper';
import { blockBounds, layOutText } from '../text/layout';
import { dashedBox } from './dashedLoop';
import type { Overlay, ToolContext, ToolRun } from './toolRun';

const FRAME_MARGIN = 6;
/** In layout points, like any other control. */
const SMALLEST_TARGET = 44;

/** A block's width is room to wrap in, which may reach well past its words. */
function wordsBounds(block: TextBlock): Box {
  const ends = layOutText(block).flatMap((line) =>
    line.map((run) => ({ x: run.x + run.width, y: 0 })),
  );
  return { ...blockBounds(block), right: block.x + Math.max(0, boxAround(ends).right) };
}

export const writtenBounds = ({ strokes, blocks }: Marks): Box[] => [
  ...strokes.map((stroke) => stroke.bounds),
  ...blocks.map(wordsBounds),
];

const boundsOf = (marks: Marks) => joinBoxes(writtenBounds(marks));

export const selectionFrame = (selection: Marks) => growBox(boundsOf(selection), FRAME_MARGIN);

/** The same marks after an edit, which may have changed their ids, with all their text's ink. */
export function asInDraft(draft: Draft, marks: Marks): Marks {
  const keyOf = ({ order, x, y }: Stroke) => `${order} ${x} ${y}`;
  const keys = new Set(marks.strokes.map(keyOf));
  const { strokes } = draft.marksIn(joinBoxes(marks.strokes.map(({ bounds }) => bounds)));
  const own = strokes.filter((stroke) => keys.has(keyOf(stroke)));
  const byId = new Map(
    [...own, ...draft.text.annotationsIn(marks.blocks)].map((one) => [one.id, one]),
  );
  return {
    strokes: [...byId.values()].sort(byOrder),
    blocks: marks.blocks.flatMap(({ id }) => draft.text.block(id) ?? []),
  };
}

export const frameOverlay = (selection: Marks, screenUnit: number) =>
  dashedBox(selectionFrame(selection), screenUnit);

/** Where a drag takes hold of the selection. */
export function grabArea(selection: Marks, screenUnit: number): Box {
  const frame = selectionFrame(selection);
  const middle = { x: (frame.left + frame.right) / 2, y: (frame.top + frame.bottom) / 2 };
  return joinBoxes([frame, growBox(boxAround([middle]), (SMALLEST_TARGET * screenUnit) / 2)]);
}

/** Gives the nearest shift that keeps ink on the sheet, and words on their rows and in the margins. */
export function allowedShift(marks: Marks): (wanted: PagePoint) => PagePoint {
  const all = boundsOf(marks);
  const words = growBox(boundsOf({ ...marks, strokes: [] }), SIDE_MARGIN);
  const { left, right } = joinBoxes([all, words]);
  // Ink that moves with text must keep to the rows too, or a circle would leave its word.
  const snapDown = marks.blocks.length > 0 ? snapToRow : snapToGrid;
  return ({ x, y }) => ({
    x: snapToGrid(clamp(x, Math.min(0, -left), Math.max(0, SHEET_WIDTH - right))),
    y: snapDown(Math.max(y, Math.min(0, -all.top))),
  });
}

/** Drags the selection, which stays on the page, in view and all of a piece. */
export function startMove({ page, start, screenUnit }: ToolContext, selection: Marks): ToolRun {
  const bounds = boundsOf(selection);
  const allow = allowedShift(selection);
  const frame = frameOverlay(selection, screenUnit);
  const paint: Overlay['paint'] = (painter, pageColor) => {
    paintMarks(painter, bounds, selection, pageColor);
    frame.paint(painter, pageColor);
  };
  let shift: PagePoint = { x: 0, y: 0 };
  page.preview(differenceOf({ removed: selection }));
  return {
    scrollsAtEdges: true,
    extend(pointer, view) {
      // Short of the edge, since the selection may be held by the margin of its frame.
      const reach = joinBoxes([growBox(view, -2 * FRAME_MARGIN), boxAround([start])]);
      const { x, y } = nearestIn(reach, pointer);
      shift = allow({ x: x - start.x, y: y - start.y });
    },
    finish: () => ({
      ...selection,
      strokes: selection.strokes.map((one) => moveStroke(one, shift)),
    }),
    command: () => keepTextApart(move(selection, shift)),
    overlay: () => ({ bounds: frame.bounds, paint, shift }),
  };
}
