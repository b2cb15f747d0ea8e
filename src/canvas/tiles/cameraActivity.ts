import { sameCamera, type Camera } from '@/viewport/camera/camera';
import { isMoving, type ViewportState } from '@/viewport/camera/state';

/**
 * `zooming` keeps the pixels there are, `skimming` is too fast to read and needs no sharp ones,
 * and `writing` paints only what shows.
 */
export type Activity = 'zooming' | 'skimming' | 'moving' | 'writing' | 'idle';

/** How long the camera must stay the same to count as steady: by wheel, and in a pinch. */
const STEADY_MS = 70;
const STEADY_IN_PINCH_MS = 300;
/** In screen points a millisecond. */
const SKIMMING_SPEED = 2;

/** Tells from the camera's frames what the writer is doing, and so what is worth painting. */
export class CameraActivity {
  /** The opening zoom counts as the end of an easing, so that nothing waits for it to settle. */
  private zoom = { scale: 0, since: -Infinity, eased: true };
  private scroll = { top: 0, since: -Infinity, speed: 0 };
  /** Where the camera stood when a key last moved ink. The next key will move it again. */
  typedAt: Camera | null = null;

  /** One that `expires` ends with no event, as when a wheel stops, and must be asked for again. */
  in(state: ViewportState, now: number): { activity: Activity; expires?: boolean } {
    const zooming = this.isZooming(state, now);
    const speed = this.scrollSpeed(state.camera, now);
    if (state.frozen) return { activity: 'writing' };
    if (zooming) return { activity: 'zooming', expires: true };
    if (speed > 0)
      return { activity: speed > SKIMMING_SPEED ? 'skimming' : 'moving', expires: true };
    if (isMoving(state)) return { activity: 'moving' };
    const typing = this.typedAt && sameCamera(state.camera, this.typedAt);
    return { activity: typing ? 'writing' : 'idle' };
  }

  private isZooming(state: ViewportState, now: number): boolean {
    const { scale, top } = state.camera;
    const inMotion = isMoving(state);
    if (scale !== this.zoom.scale) {
      this.zoom = { scale, since: now, eased: inMotion || this.zoom.eased };
      this.scroll = { top, since: -Infinity, speed: 0 };
    }
    // The end of a pinch or an easing is known, and a wheel's can only be waited for.
    if (!inMotion && this.zoom.eased) this.zoom = { scale, since: -Infinity, eased: false };
    return now - this.zoom.since < (state.gesture ? STEADY_IN_PINCH_MS : STEADY_MS);
  }

  /** A single jump has no speed, so that its page is sharpened at once. */
  private scrollSpeed({ top, scale }: Camera, now: number): number {
    const last = this.scroll;
    const elapsed = now - last.since;
    const speed = top === last.top ? last.speed : (Math.abs(top - last.top) * scale) / elapsed;
    const since = top === last.top ? last.since : now;
    this.scroll = { top, since, speed: elapsed < STEADY_MS ? speed : 0 };
    return this.scroll.speed;
  }
}
