import type { Box, PagePoint } from '@/geometry/box';
import type { InkPoint, Stroke } from '@/ink/stroke';
import type { Command } from '../document/draft';
import type { Marks } from '../document/marks';
import type { PageColor } from '../pageColors';
import type { Painter } from '../painter';
import type { ShownPage } from '../editor/shownPage';

/** Something drawn over the page for a moment, such as the stroke under the pen. */
export interface Overlay {
  bounds: Box;
  /** While this stays the same function, its pixels are reused. */
  paint(painter: Painter, pageColor: PageColor): void;
  shift?: PagePoint;
  /** The earlier parts of a long stroke. The list only grows, so each is painted once. */
  trail?: readonly Stroke[];
}

export interface ToolContext {
  page: ShownPage;
  start: InkPoint;
  /** The size of a layout point on the page, so that tools feel alike at every zoom. */
  screenUnit: number;
  /** What the window shows. The pointer may run on past it, but the tool stops at its edge. */
  view: Box;
}

/**
 * One use of a tool, from landing to lifting. It changes the page only by previews, which the
 * editor then keeps as one edit, or drops if the run is cancelled.
 */
export interface ToolRun {
  /** The page then scrolls while it is held at the window's edge, and so `view` changes. */
  scrollsAtEdges?: true;
  extend(point: InkPoint, view: Box): void;
  /** Returns what is selected afterwards. */
  finish(): Marks | null;
  /** The edit to make on lifting, for a tool that does more than remove and add what it previewed. */
  command?(): Command;
  overlay(): Overlay | null;
}
