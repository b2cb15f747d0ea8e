import { boxAround, boxesOverlap, boxHolds, type Box, type PagePoint } from '@/geometry/box';
import { distanceBetween } from '@/geometry/segments';
import { pathOf, type Stroke } from '@/ink/stroke';

/** Where a word stands on the page. */
export interface WordPlace {
  left: number;
  right: number;
  baseline: number;
  fontSize: number;
}

/** In ems above the baseline: what letters fill, and where the middle of a strike lies. */
const LETTERS = { top: 0.85, bottom: -0.2 };
const THROUGH = { top: 0.68, bottom: 0.13 };
/** In ems. A flatter loop is a strike there and back, and a taller stroke is about several lines. */
const FLATTEST_RING = 0.55;
const TALLEST_STRIKE = 2.5;
/** A ring goes this far round its middle, and keeps this share of its radius away from it. */
const RING_TURN = (5 / 3) * Math.PI;
const RING_HOLLOW = 0.3;
const STEEPEST_LEVEL_LINE = 0.35;
/** A word is struck when strikes cover more than half of these places along it. */
const PROBES = [0.05, 0.15, 0.25, 0.35, 0.45, 0.55, 0.65, 0.75, 0.85, 0.95];
/** In points. */
const SPACING = 0.5;

const sizeOf = ({ left, top, right, bottom }: Box) => ({
  width: right - left,
  height: bottom - top,
});

/** Evenly spaced, so that how fast the pen moved makes no difference. */
function pointsAlong(stroke: Stroke): PagePoint[] {
  const path = pathOf(stroke);
  const points: PagePoint[] = [];
  for (let index = 1, along = 0; index < path.length; index++) {
    const [from, to] = [path[index - 1]!, path[index]!];
    const length = distanceBetween(from, to);
    for (; along < length; along += SPACING) {
      const share = along / length;
      points.push({ x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share });
    }
    along -= length;
  }
  return points;
}

/** The sides of a ring cross the words next to those that it circles. */
function isRing(points: readonly PagePoint[], box: Box): boolean {
  const { width, height } = sizeOf(box);
  let [turn, last] = [0, undefined as PagePoint | undefined];
  for (const point of points) {
    const x = (2 * (point.x - box.left)) / width - 1;
    const y = (2 * (point.y - box.top)) / height - 1;
    if (Math.hypot(x, y) < RING_HOLLOW) return false;
    if (last) turn += Math.atan2(last.x * y - last.y * x, last.x * x + last.y * y);
    last = { x, y };
  }
  return Math.abs(turn) >= RING_TURN;
}

/** The part of a word that ink goes through the middle of. */
function partStruck(word: WordPlace, points: readonly PagePoint[], isTall: boolean): Box | null {
  const { left, right, baseline, fontSize } = word;
  const level = (ems: number) => baseline - ems * fontSize;
  const letters = { left, right, top: level(LETTERS.top), bottom: level(LETTERS.bottom) };
  const over = points.filter((point) => boxHolds(letters, point));
  const middle = over.reduce((sum, { y }) => sum + y, 0) / over.length;
  if (!(middle >= level(THROUGH.top) && middle <= level(THROUGH.bottom))) return null;
  const part = boxAround(over);
  const { width, height } = sizeOf(part);
  // An arrow on its way to another line crosses a word once, at a slant.
  const crossesOnce = over.length * SPACING < 1.5 * Math.hypot(width, height);
  return isTall && crossesOnce && height > STEEPEST_LEVEL_LINE * width ? null : part;
}

/**
 * The words that pen strokes strike through, cross or scribble out. Underlines, rings, arrows and
 * highlights strike nothing.
 */
export function struckAmong<Word extends WordPlace>(
  words: readonly Word[],
  strokes: readonly Stroke[],
): Word[] {
  const parts = new Map<Word, Box[]>();
  for (const stroke of strokes) {
    if (stroke.nib !== 'pen') continue;
    const near = words.filter(({ left, right, baseline, fontSize }) =>
      boxesOverlap(stroke.bounds, { left, right, top: baseline - fontSize, bottom: baseline }),
    );
    if (near.length === 0) continue;
    const points = pointsAlong(stroke);
    const box = boxAround(points);
    const ems = sizeOf(box).height / near[0]!.fontSize;
    if (ems >= FLATTEST_RING && isRing(points, box)) continue;
    for (const word of near) {
      const part = partStruck(word, points, ems > TALLEST_STRIKE);
      if (part) parts.set(word, [...(parts.get(word) ?? []), part]);
    }
  }
  return words.filter((word) => {
    const isCovered = (share: number) => {
      const x = word.left + share * (word.right - word.left);
      return parts.get(word)!.some(({ left, right }) => left <= x && x <= right);
    };
    return parts.has(word) && PROBES.filter(isCovered).length > PROBES.length / 2;
  });
}
