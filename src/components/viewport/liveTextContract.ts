import type { Viewport } from '@/gestures/viewport';
import type { ViewportState } from '@/viewport/camera/state';

/** A `LiveText` goes inside a text element, and may change in every frame of a gesture. */
export interface LiveTextProps {
  viewport: Viewport;
  read: (state: ViewportState) => string;
}
