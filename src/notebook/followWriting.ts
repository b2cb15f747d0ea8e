import { boxAround, joinBoxes, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { ROW_HEIGHT, SHEET_WIDTH, SIDE_MARGIN } from './paper';

/** How long the pen must stay up: longer than it takes to go back and dot an i. */
export const WORD_PAUSE_MS = 700;
export const ROW_PAUSE_MS = 1200;

// Lengths are in page points.
const TALLEST_LETTER = 2 * ROW_HEIGHT;
const SAME_ROW = 0.7 * ROW_HEIGHT;
/** Wider than a letter, which may be drawn against the direction of its script. */
const SHOWS_DIRECTION = 18;
/** A stroke further back than this is a correction. */
const LONG_WORD = 96;
const SHORT_WORD = 24;
/** Shares of the window: writing past the first slides back to the second. */
const NEAR_EDGE = 0.7;
const AFTER_SLIDE = 0.3;
const BEFORE_MARGIN = 12;

/** The strokes that were written one after another along a row. */
export interface WrittenRow {
  startX: number;
  bounds: Box;
  lastStroke: Box;
  /** The mean height of the latest strokes, which follows a row that slopes. */
  y: number;
}

export interface Slide {
  by: PagePoint;
  afterMs: number;
}

/** The row after one more stroke. Null if that was a drawing. */
export function rowAfter(row: WrittenRow | null, path: readonly PagePoint[]): WrittenRow | null {
  const stroke = boxAround(path);
  if (!path[0] || stroke.bottom - stroke.top > TALLEST_LETTER) return null;
  const y = (stroke.top + stroke.bottom) / 2;
  if (!row || Math.abs(y - row.y) > SAME_ROW)
    return { startX: path[0].x, bounds: stroke, lastStroke: stroke, y };
  return {
    startX: row.startX,
    bounds: joinBoxes([row.bounds, stroke]),
    lastStroke: stroke,
    y: row.y + (y - row.y) / 4,
  };
}

function slideRightward({ bounds, lastStroke }: WrittenRow, view: Box): Slide | null {
  const width = view.right - view.left;
  if (bounds.right - lastStroke.right > LONG_WORD) return null;
  if (bounds.right > SHEET_WIDTH - SIDE_MARGIN - SHORT_WORD) {
    // The next row comes to the hand's height, unless that would hide the one just written.
    const y = clamp(lastStroke.top - view.top, 0, ROW_HEIGHT);
    return { by: { x: SIDE_MARGIN - BEFORE_MARGIN - view.left, y }, afterMs: ROW_PAUSE_MS };
  }
  const share = (bounds.right - view.left) / width;
  const x = Math.min((share - AFTER_SLIDE) * width, SHEET_WIDTH - view.right);
  return share > NEAR_EDGE && x > 0 ? { by: { x, y: 0 }, afterMs: WORD_PAUSE_MS } : null;
}

function mirrored(box: Box): Box {
  return { ...box, left: SHEET_WIDTH - box.right, right: SHEET_WIDTH - box.left };
}

/** How the view should move on if the pen now stays up. Each row shows its own direction. */
export function slideAfter(row: WrittenRow, view: Box): Slide | null {
  const showsWholeRow = view.left <= SIDE_MARGIN && view.right >= SHEET_WIDTH - SIDE_MARGIN;
  const progress = row.bounds.left + row.bounds.right - 2 * row.startX;
  if (showsWholeRow || Math.abs(progress) < SHOWS_DIRECTION) return null;
  if (progress > 0) return slideRightward(row, view);
  const slide = slideRightward(
    { ...row, bounds: mirrored(row.bounds), lastStroke: mirrored(row.lastStroke) },
    mirrored(view),
  );
  return slide && { ...slide, by: { x: -slide.by.x, y: slide.by.y } };
}
