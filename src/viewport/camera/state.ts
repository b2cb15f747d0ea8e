import type { PagePoint } from '@/geometry/box';
import type { Camera, ScreenPoint, Size } from './camera';
import type { CameraAnimation } from './animation';
import type { ViewportLayout } from './layout';
import type { ViewPlace, ZoomMode } from './views';

export interface Touch extends ScreenPoint {
  id: number;
  /** The contact's diameter, where the platform tells it. */
  size?: number;
}

export interface Finger extends Touch {
  landed: ScreenPoint;
  landedAt: number;
  /**
   * `waiting` for a second finger; `unconfirmed` as one of a pair that landed near the pen and has
   * yet to move; `palm` until it lifts.
   */
  role: 'panning' | 'waiting' | 'unconfirmed' | 'palm';
}

export interface CameraView {
  camera: Camera;
  mode: ZoomMode;
}

/** A scroll or pinch, from the first finger that pans until the last lifts. */
export interface PanZoomGesture {
  /** Where things stood, to take back a palm's drift. */
  before: CameraView;
  /** The page point under the middle of the fingers, before any resistance. */
  anchor: PagePoint;
  spread: number;
  logScale: number;
  middle: ScreenPoint;
  /** The middle of the fingers when there were last two. */
  pinchedAt: ScreenPoint | null;
  /** The latest running totals of the middle's travel, for its speed at release. */
  velocitySamples: (ScreenPoint & { time: number })[];
}

export interface ViewportOptions {
  oneFingerScrolls: boolean;
  doubleTapZooms: boolean;
  zoomLocked: boolean;
  reducedMotion: boolean;
}

export interface ViewportState extends CameraView {
  layout: ViewportLayout;
  options: ViewportOptions;
  fingers: Finger[];
  gesture: PanZoomGesture | null;
  animation: CameraAnimation | null;
  /** A pen or mouse is drawing, and the page holds still for it. */
  frozen: boolean;
  /** A new size that came while the page was frozen, and waits for the stroke to end. */
  pendingWindow: Size | null;
  /** The latest pointer to land was a finger that stopped a glide, and so is no tap. */
  stoppedFling: boolean;
  penSeenAt: number;
  lastTap: (ScreenPoint & { time: number }) | null;
}

export function initialViewportState(
  content: Omit<ViewportLayout, 'window'>,
  place: ViewPlace,
): ViewportState {
  return {
    layout: { ...content, window: { width: 0, height: 0 } },
    camera: { left: place.left, top: place.top, scale: place.zoomScale },
    mode: place.zoomMode,
    options: {
      oneFingerScrolls: true,
      doubleTapZooms: true,
      zoomLocked: false,
      reducedMotion: false,
    },
    fingers: [],
    gesture: null,
    animation: null,
    frozen: false,
    pendingWindow: null,
    stoppedFling: false,
    penSeenAt: -Infinity,
    lastTap: null,
  };
}

/** Where the camera is, or will come to rest. */
export function restingPlace({ camera, animation, mode }: ViewportState): ViewPlace {
  const { left, top, scale } = animation?.goal ?? camera;
  return { zoomMode: mode, zoomScale: scale, left, top };
}

export function isMoving({ gesture, animation }: ViewportState): boolean {
  return gesture !== null || animation !== null;
}
