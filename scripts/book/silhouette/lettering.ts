import { LABEL_SIZE } from '@/book/drawingMeasures';
import type { Piece } from '@/book/types';
import { boxAround, growBox, joinBoxes, shiftBox, type Box, type PagePoint } from '@/geometry/box';
import { clamp } from '@/geometry/clamp';
import { loopHolds } from '@/geometry/segments';
import { centroidOf, curvedPath, stepToward, type Polygon } from './polygon';

const LINE_HEIGHT = 15;
const GAP = 4;
/** Kept beside a line if the piece allows, or else the least that will do. */
const SIDE_MARGINS = [5, 3];
const OUTSIDE_WIDTH = 84;

/** The width of a label's line, in drawing units. */
export type MeasureText = (text: string) => number;

export interface Lettering extends Pick<Piece, 'number' | 'label' | 'leader'> {
  /** The room taken by the number, and then by each line. */
  boxes: Box[];
}

/** Every way to break the words into lines, fewest lines first and then narrowest. */
function lineBreaks(role: string, measure: MeasureText): string[][] {
  const [first = '', ...rest] = role.split(' ');
  const breaks = rest.reduce(
    (ways, word) =>
      ways.flatMap((lines) => [
        [...lines.slice(0, -1), `${lines.at(-1)} ${word}`],
        [...lines, word],
      ]),
    [[first]],
  );
  return breaks.sort((a, b) => a.length - b.length || widest(a, measure) - widest(b, measure));
}

function widest(lines: string[], measure: MeasureText): number {
  return Math.max(...lines.map(measure));
}

/** Sets the lines around `middle`, centred or ranged left. */
function setLines(lines: string[], middle: PagePoint, measure: MeasureText, rangedLeft = false) {
  const placed = lines.map((text, index) => {
    const half = measure(text) / 2;
    const x = rangedLeft ? middle.x - widest(lines, measure) / 2 + half : middle.x;
    const y = middle.y + (index - (lines.length - 1) / 2) * LINE_HEIGHT;
    const box = { left: -half, right: half, top: -LINE_HEIGHT / 2, bottom: LINE_HEIGHT / 2 };
    return { line: { text, x, y: y + LABEL_SIZE * 0.35 }, box: shiftBox(box, { x, y }) };
  });
  return { label: placed.map(({ line }) => line), boxes: placed.map(({ box }) => box) };
}

function withNumber(number: PagePoint, radius: number, text: ReturnType<typeof setLines>) {
  return { ...text, number, boxes: [growBox(boxAround([number]), radius), ...text.boxes] };
}

function fitsIn(edge: Polygon, { boxes: [number, ...lines] }: Lettering, margin: number): boolean {
  const padded = lines.map((box) => ({
    ...box,
    left: box.left - margin,
    right: box.right + margin,
  }));
  return [growBox(number!, 1), ...padded].every(({ left, top, right, bottom }) =>
    [left, (left + right) / 2, right].every((x) =>
      [top, bottom].every((y) => loopHolds(edge, { x, y })),
    ),
  );
}

/** Small shifts from a piece's centre, nearest first. */
const NUDGES = [0, -3, 3, -6, 6]
  .flatMap((x) => [0, -2, 2, -4, 4, -7, 7, -10, 10].map((y) => ({ x, y })))
  .sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/** The number above the role or else beside it, as near the piece's centre as it fits. */
export function letterInside(
  edge: Polygon,
  role: string,
  radius: number,
  measure: MeasureText,
): Lettering | undefined {
  const room = radius + GAP / 2;
  const above = (lines: string[], { x, y }: PagePoint) =>
    withNumber(
      { x, y: y - (lines.length * LINE_HEIGHT + GAP) / 2 },
      radius,
      setLines(lines, { x, y: y + room }, measure),
    );
  const beside = (lines: string[], { x, y }: PagePoint) =>
    withNumber(
      { x: x - widest(lines, measure) / 2 - GAP + 1, y },
      radius,
      setLines(lines, { x: x + room + 1, y }, measure, true),
    );
  const { left, top, right, bottom } = boxAround(edge);
  const squat = bottom - top < 60 && right - left > 2 * (bottom - top);
  const centre = centroidOf(edge);
  const breaks = lineBreaks(role, measure);
  for (const nudge of NUDGES) {
    const middle = { x: centre.x + nudge.x, y: centre.y + nudge.y };
    const candidates = (squat ? [beside, above] : [above, beside]).flatMap((arrange) =>
      breaks.map((lines) => arrange(lines, middle)),
    );
    for (const margin of SIDE_MARGINS) {
      const fitting = candidates.find((lettering) => fitsIn(edge, lettering, margin));
      if (fitting) return fitting;
    }
  }
  return undefined;
}

/** The role around `middle`, with a leader to the number on its piece. */
export function letterOutside(
  number: PagePoint,
  middle: PagePoint,
  role: string,
  radius: number,
  measure: MeasureText,
): Lettering {
  const breaks = lineBreaks(role, measure);
  const lines = breaks.find((way) => widest(way, measure) <= OUTSIDE_WIDTH) ?? breaks.at(-1)!;
  const text = setLines(lines, middle, measure);
  const { left, top, right, bottom } = growBox(joinBoxes(text.boxes), 2);
  const start = { x: clamp(number.x, left, right), y: clamp(number.y, top, bottom) };
  const leader = curvedPath([start, stepToward(number, start, radius)]);
  return { ...withNumber(number, radius, text), leader };
}
