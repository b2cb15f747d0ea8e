import { boxAround, growBox, type PagePoint } from '@/geometry/box';
import { PAGE_LOOKS } from '../pageColors';
import type { Overlay } from './toolRun';

export function dashedLoop(points: readonly PagePoint[], screenUnit: number): Overlay {
  const width = 1.5 * screenUnit;
  return {
    bounds: growBox(boxAround(points), width),
    paint: (painter, pageColor) => painter.dashLoop(points, width, PAGE_LOOKS[pageColor].selection),
  };
}
