import type { PagePoint } from '@/geometry/box';
import type { Viewport } from '@/gestures/viewport';
import { rowAfter, slideAfter, type Slide, type WrittenRow } from '@/notebook/followWriting';
import { visibleBox, type Camera } from '@/viewport/camera/camera';

/** Follow my writing: hears of each stroke, and slides the page once the pen has stayed up. */
export class WritingFollower {
  private enabled = false;
  /** The stroke in hand, if it is to be followed. */
  private path: PagePoint[] | null = null;
  private row: WrittenRow | null = null;
  private due: (Slide & { from: Camera }) | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly viewport: Viewport) {}

  setEnabled(enabled: boolean): void {
    this.enabled = enabled;
    this.cancel();
  }

  begin(isHandwriting: boolean): void {
    clearTimeout(this.timer);
    this.path = this.enabled && isHandwriting ? [] : null;
  }

  extend(point: PagePoint): void {
    this.path?.push(point);
  }

  finish(from: Camera): void {
    const view = visibleBox(from, this.viewport.state.get().layout.window);
    this.row = this.path && rowAfter(this.row, this.path);
    const slide = this.row && slideAfter(this.row, view);
    this.due = slide && { ...slide, from };
  }

  /** Starts the wait, or starts it again after a stroke that proved to be a palm's. */
  lifted(): void {
    clearTimeout(this.timer);
    if (!this.due) return;
    const { from, by, afterMs } = this.due;
    this.timer = setTimeout(() => {
      this.due = null;
      this.viewport.send({ type: 'slide', from, by });
    }, afterMs);
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.due = null;
  }
}
