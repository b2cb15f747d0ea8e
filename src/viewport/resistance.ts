'worklet';
import { within, type Range } from './stage';

/** Follows `value` inside the range, and beyond it moves less and less, never as far as `give`. */
export function resist(value: number, range: Range, give: number): number {
  const edge = within(value, range);
  const beyond = value - edge;
  return edge + (give * beyond) / (Math.abs(beyond) + 2 * give);
}

/** The inverse of `resist`, so that a new grip on a stretched page does not move it. */
export function unresist(value: number, range: Range, give: number): number {
  const edge = within(value, range);
  const beyond = value - edge;
  return edge + (2 * give * beyond) / Math.max(give - Math.abs(beyond), give / 1000);
}
