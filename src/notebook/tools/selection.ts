import { boxAround, growBox, joinBoxes, nearestIn, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { moveStroke, snapToGrid, type Stroke } from '@/ink/stroke';
import { move } from '../document/commands';
import { boundsOfEach, differenceOf } from '../document/difference';
import type { Draft } from '../document/draft';
import type { Marks, TextBlock } from '../document/marks';
import { paintMarks } from '../paintPage';
import { ROW_HEIGHT, SHEET_WIDTH } from '../paper';
import { blockBounds, layOutText } from '../text/layout';
import { dashedLoop } from './dashedLoop';
import type { Overlay, ToolContext, ToolRun } from './toolRun';

const FRAME_MARGIN = 6;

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

/** The same marks after an edit, which may have given their strokes other ids. */
export function asInDraft(draft: Draft, marks: Marks): Marks {
  const keyOf = ({ order, x, y }: Stroke) => `${order} ${x} ${y}`;
  const keys = new Set(marks.strokes.map(keyOf));
  const { strokes } = draft.marksIn(joinBoxes(boundsOfEach(marks)));
  return {
    strokes: strokes.filter((stroke) => keys.has(keyOf(stroke))),
    blocks: marks.blocks.flatMap(({ id }) => draft.text.block(id) ?? []),
  };
}

export function frameOverlay(selection: Marks, screenUnit: number): Overlay {
  const { left, top, right, bottom } = selectionFrame(selection);
  return dashedLoop(
    [
      { x: left, y: top },
      { x: right, y: top },
      { x: right, y: bottom },
      { x: left, y: bottom },
    ],
    screenUnit,
  );
}

/** Drags the selection, which stays on the page, in view and all of a piece. */
export function startMove(
  { page, start, screenUnit, view }: ToolContext,
  selection: Marks,
): ToolRun {
  const bounds = boundsOf(selection);
  // A block keeps its width, so all of that stays on the sheet.
  const { right } = joinBoxes(boundsOfEach(selection));
  const frame = frameOverlay(selection, screenUnit);
  const paint: Overlay['paint'] = (painter, pageColor) => {
    paintMarks(painter, bounds, selection, pageColor);
    frame.paint(painter, pageColor);
  };
  // Text keeps to its rows, and ink that moves with it must too, or a circle would leave its word.
  const snapDown =
    selection.blocks.length > 0
      ? (y: number) => Math.round(y / ROW_HEIGHT) * ROW_HEIGHT
      : snapToGrid;
  // Short of the edge, since the selection may be held by the margin of its frame.
  const reach = joinBoxes([growBox(view, -2 * FRAME_MARGIN), boxAround([start])]);
  let shift: PagePoint = { x: 0, y: 0 };
  page.preview(differenceOf({ removed: selection }));
  return {
    extend(pointer) {
      const { x, y } = nearestIn(reach, pointer);
      shift = {
        x: snapToGrid(
          clamp(x - start.x, Math.min(0, -bounds.left), Math.max(0, SHEET_WIDTH - right)),
        ),
        y: snapDown(Math.max(y - start.y, Math.min(0, -bounds.top))),
      };
    },
    finish() {
      page.dropPreview();
      return {
        strokes: selection.strokes.map((stroke) => moveStroke(stroke, shift)),
        blocks: selection.blocks,
      };
    },
    command: () => move(selection, shift),
    overlay: () => ({ bounds: frame.bounds, paint, shift }),
  };
}
