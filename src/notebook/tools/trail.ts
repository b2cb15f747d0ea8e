import { strokeThrough, type InkPoint, type InkStyle, type Stroke } from '@/ink/stroke';

const SAMPLES_PER_PART = 96;

/** The curve passes through the middle of each step, so parts that meet there join smoothly. */
function middleBefore(path: readonly InkPoint[], index: number): InkPoint[] {
  const [a, b] = [path[index - 1], path[index]];
  if (!a || !b) return [];
  return [{ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, pressure: (a.pressure + b.pressure) / 2 }];
}

/** Splits the earlier parts off a stroke as it grows, so that a frame redraws only its end. */
export class Trail {
  readonly parts: Stroke[] = [];
  private readonly splitOff = new Map<readonly InkPoint[], number>();

  /** Parts are painted on the sheets, so none may reach below `pageEnd`. */
  constructor(
    private readonly style: InkStyle,
    private readonly pageEnd: number,
  ) {}

  /** The end of a path, which is in no part yet. */
  restOf(path: readonly InkPoint[]): Stroke {
    let from = this.splitOff.get(path) ?? 0;
    while (path.length > from + SAMPLES_PER_PART) {
      const part = this.between(path, from, from + SAMPLES_PER_PART);
      if (part.bounds.bottom > this.pageEnd) break;
      this.parts.push(part);
      this.splitOff.set(path, (from += SAMPLES_PER_PART));
    }
    return this.between(path, from, path.length);
  }

  private between(path: readonly InkPoint[], from: number, to: number): Stroke {
    const points = [
      ...middleBefore(path, from),
      ...path.slice(from, to),
      ...middleBefore(path, to),
    ];
    return strokeThrough(points, this.style, 0);
  }
}
