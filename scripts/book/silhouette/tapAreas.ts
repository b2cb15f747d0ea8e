import type { Piece } from '@/book/types';
import { boxAround, boxHolds, joinBoxes, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import type { Lettering } from './lettering';
import { outlineHolds, type Outline } from './outline';

/** 44 points, where the drawing is at its narrowest. */
const LEAST_TAP = 56;
/** Patches follow a piece's edge to within half of this. */
const CELL = 8;

type Drawn = Outline & Lettering;

function tapBoxOf({ edge, hole, boxes }: Drawn, frame: Box): Box {
  // A ring's own box would cover everything inside it.
  const box = hole ? joinBoxes(boxes) : boxAround(edge);
  const width = Math.max(box.right - box.left, LEAST_TAP);
  const height = Math.max(box.bottom - box.top, LEAST_TAP);
  const left = clamp((box.left + box.right - width) / 2, 0, frame.right - width);
  const top = clamp((box.top + box.bottom - height) / 2, 0, frame.bottom - height);
  return { left, top, right: left + width, bottom: top + height };
}

/** Covers the cells whose middles are `wanted` with few boxes. */
function coverCells(frame: Box, wanted: (middle: PagePoint) => boolean): Box[] {
  const boxes: Box[] = [];
  for (let top = 0; top < frame.bottom; top += CELL) {
    const wantedAt = (x: number) =>
      x < frame.right && wanted({ x: x + CELL / 2, y: top + CELL / 2 });
    for (let left = 0; left < frame.right; left += CELL) {
      if (!wantedAt(left)) continue;
      let right = left + CELL;
      while (wantedAt(right)) right += CELL;
      const above = boxes.find((b) => b.bottom === top && b.left === left && b.right === right);
      if (above) above.bottom += CELL;
      else boxes.push({ left, top, right, bottom: top + CELL });
      left = right;
    }
  }
  return boxes;
}

/** Where each piece takes a tap. Later pieces lie on top, and lettering lies on top of all. */
export function tapAreas(drawn: Drawn[], frame: Box): Pick<Piece, 'tapBox' | 'tapPatches'>[] {
  const tapBoxes = drawn.map((piece) => tapBoxOf(piece, frame));
  const needsPatch = (index: number, point: PagePoint) => {
    const tapped = tapBoxes.findLastIndex((box) => boxHolds(box, point));
    if (tapped === index) return false;
    const lettered = drawn.findIndex(({ boxes }) => boxes.some((box) => boxHolds(box, point)));
    if (lettered >= 0) return lettered === index;
    return tapped >= 0 && drawn.findLastIndex((piece) => outlineHolds(piece, point)) === index;
  };
  return tapBoxes.map((tapBox, index) => ({
    tapBox,
    tapPatches: coverCells(frame, (point) => needsPatch(index, point)),
  }));
}
