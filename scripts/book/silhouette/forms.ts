import { arcAround, type Polygon } from './polygon';

export const toPoint = ([x, y]: readonly [number, number]) => ({ x, y });
const through = (...corners: [number, number][]): Polygon => corners.map(toPoint);
const arc = (x: number, y: number, radius: number, from: number, to: number) =>
  arcAround({ x, y }, radius, from, to);

/** Outlines at any size. Each is stretched until its area matches its paragraph's weight. */
export const FORMS = {
  block: through([0, 0], [1, 0], [1, 1], [0, 1]),
  disc: arc(0, 0, 1, 0, 355),
  link: [...arc(1.6, 0, 1, 0, 180), ...arc(-1.6, 0, 1, 180, 360)],
  door: [...arc(0, 0, 1, -90, 90), ...through([1, 1.4], [-1, 1.4])],
  eye: [...arc(0, 0.5, 1, -60, 55), ...arc(0, -0.5, 1, 120, 235)],
  pin: [...arc(0, 0, 1, -130, 130), { x: 0, y: 1.5 }],
  diamond: through([1, 0], [2, 1], [1, 2], [0, 1]),
  bin: through([0, 0], [10, 0], [9, 1], [1, 1]),
};

export type FormName = keyof typeof FORMS;
