import { boxAround, growBox, type Box, type PagePoint } from '@/geometry/box';
import { PAGE_LOOKS } from '../pageColors';
import type { Overlay } from './toolRun';

export function dashedLoop(points: readonly PagePoint[], screenUnit: number): Overlay {
  const width = 1.5 * screenUnit;
  return {
    bounds: growBox(boxAround(points), width),
    paint: (painter, pageColor) => painter.dashLoop(points, width, PAGE_LOOKS[pageColor].selection),
  };
}

export function dashedBox({ left, top, right, bottom }: Box, screenUnit: number): Overlay {
  const corners = [
    { x: left, y: top },
    { x: right, y: top },
    { x: right, y: bottom },
    { x: left, y: bottom },
  ];
  return dashedLoop(corners, screenUnit);
}
