'worklet';
import { clampToRange, type Range } from './layout';

/** Follows `value` inside the range, and beyond it moves less and less, never as far as `maxStretch`. */
export function rubberBand(value: number, range: Range, maxStretch: number): number {
  const edge = clampToRange(value, range);
  const beyond = value - edge;
  return edge + (maxStretch * beyond) / (Math.abs(beyond) + 2 * maxStretch);
}

/** The inverse of `rubberBand`, so that a new gesture on a stretched page does not move it. */
export function inverseRubberBand(value: number, range: Range, maxStretch: number): number {
  const edge = clampToRange(value, range);
  const beyond = value - edge;
  return (
    edge + (2 * maxStretch * beyond) / Math.max(maxStretch - Math.abs(beyond), maxStretch / 1000)
  );
}
