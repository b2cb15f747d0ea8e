import { clamp } from '@/geometry/clamp';
import type { ScreenPoint, Size } from '@/viewport/camera/camera';

/** In layout points: how near the window's edge scrolling starts, and its top speed in a second. */
const EDGE = 40;
const TOP_SPEED = 900;
/** A drag that only passes by the edge moves nothing. */
const DWELL_MS = 200;

/** From -1 at the start of a length to 1 at its end, and 0 between its edges. */
const depthAlong = (position: number, length: number) =>
  clamp((position - clamp(position, EDGE, length - EDGE)) / EDGE, -1, 1);

/** Scrolls, frame after frame, for as long as a drag is held at the window's edge. */
export class EdgeScroller {
  private frame: number | null = null;
  private lastScrolledAt = 0;

  /** `scroll` is given the distance, in layout points. */
  dragAt({ screenX, screenY }: ScreenPoint, window: Size, scroll: (by: ScreenPoint) => void): void {
    const [across, down] = [depthAlong(screenX, window.width), depthAlong(screenY, window.height)];
    if (this.frame === null) this.lastScrolledAt = Date.now() + DWELL_MS;
    this.stop();
    const step = () => {
      this.frame = requestAnimationFrame(step);
      const distance = (TOP_SPEED * (Date.now() - this.lastScrolledAt)) / 1000;
      if (distance <= 0) return;
      this.lastScrolledAt = Date.now();
      scroll({ screenX: across * distance, screenY: down * distance });
    };
    if (across || down) this.frame = requestAnimationFrame(step);
  }

  stop(): void {
    if (this.frame !== null) cancelAnimationFrame(this.frame);
    this.frame = null;
  }
}
