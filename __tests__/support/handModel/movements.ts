import type { Spot } from '../../../e2e/support/hands';

/** One report from the glass, `time` ms into a step. `who` is 'pen' or a touch's id. */
export type Report = { time: number; who: 'pen' | number; phase: string; spot: Spot };

export const FRAME = 16;

export function seededChance(seed: number) {
  let state = Math.imul(seed, 0x9e3779b1) | 1;
  const between = (least: number, most: number) => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return least + ((most - least) * (state >>> 0)) / 2 ** 32;
  };
  return {
    between,
    odds: (share: number) => between(0, 1) < share,
    oneOf: (...choices) => choices[Math.floor(between(0, choices.length))],
  };
}

export const toward = (from: Spot, degrees: number, distance: number): Spot => ({
  ...from,
  x: from.x + distance * Math.cos((degrees * Math.PI) / 180),
  y: from.y + distance * Math.sin((degrees * Math.PI) / 180),
});

/** Moves that speed up and slow down, with the size changing along the way. */
export function glide(
  who,
  from: Spot,
  to: Spot,
  start: number,
  ms: number,
  every = FRAME,
): Report[] {
  const count = Math.max(1, Math.round(ms / every));
  return Array.from({ length: count }, (_, index) => {
    const done = (index + 1) / count;
    const eased = (key) => from[key] + (to[key] - from[key]) * done * done * (3 - 2 * done);
    const spot = { x: eased('x'), y: eased('y'), size: from.size && eased('size') };
    return { time: start + (index + 1) * every, who, phase: 'move', spot };
  });
}

export const report = (who, phase: string, spot: Spot, time: number): Report => ({
  time,
  who,
  phase,
  spot,
});

/** Lands, moves, waits for `hold` ms and lifts; or stays, if `hold` is null. */
export function touch(
  who,
  from: Spot,
  to: Spot,
  { start = 0, delay = 0, ms, hold, every = FRAME },
) {
  const moves = glide(who, from, to, start + delay, ms, every);
  const lift = hold === null ? [] : [report(who, 'up', to, moves.at(-1).time + hold)];
  return [report(who, 'down', from, start), ...moves, ...lift];
}
