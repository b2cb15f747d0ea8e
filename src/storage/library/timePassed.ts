import { clamp } from '@/geometry/clamp';

export const DAY = 86_400_000;

/**
 * Between two readings of the clock. A long gap looks just like a wrong clock, so it counts as one
 * day, and a step back as nothing.
 */
export const timePassed = (from: number, to: number) => clamp(to - from, 0, DAY);
