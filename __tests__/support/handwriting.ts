import { strokeThrough, type InkPoint, type Stroke } from '../../src/ink/stroke';
import { SHEET_HEIGHT } from '../../src/notebook/paper';

/** Numbers from 0 to 1, the same for the same seed. */
export function seededRandom(seed: number) {
  let state = (Math.imul(seed, 2654435761) >>> 0) % 2147483646 || 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A looping letter-sized line of about 40 points. */
export function scribble(random: () => number, x: number, y: number): InkPoint[] {
  const count = 30 + Math.floor(random() * 21);
  const [turns, height, phase] = [1.5 + random() * 1.5, 4 + random() * 4, random() * 6];
  return Array.from({ length: count }, (_, index) => {
    const along = index / count;
    const angle = phase + along * turns * 2 * Math.PI;
    return {
      x: x + along * 20 + 3 * Math.cos(angle) + random() * 0.2,
      y: y + height * Math.sin(angle) + random() * 0.2,
      pressure: 0.5 + 0.25 * Math.sin(angle / 2) + random() * 0.05,
    };
  });
}

/** 600 strokes in 30 rows, with ids that no other sheet uses. */
export function denseSheet(sheet: number, seed = 1): Stroke[] {
  const random = seededRandom(seed * 100_003 + sheet);
  return Array.from({ length: 600 }, (_, index) => {
    const path = scribble(
      random,
      30 + (index % 20) * 27.5,
      sheet * SHEET_HEIGHT + 36 + Math.floor(index / 20) * 24,
    );
    return strokeThrough(
      path,
      { nib: 'pen', color: 'default', width: 1.5 },
      sheet * 600 + index + 1,
    );
  });
}
