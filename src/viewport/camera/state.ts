import type { PagePoint } from '@/geometry/box';
import type { Camera, ScreenPoint, Size } from './camera';
import type { CameraAnimation } from './animation';
import type { ViewportLayout } from './layout';
import type { ViewPlace, ZoomMode } from './views';

export interface Touch extends ScreenPoint {
  id: number;
}

/** The touches `ids` count from the time `since`. `from` and `to` place every finger then and now. */
export interface TouchesJoin {
  type: 'touchesJoin';
  ids: number[];
  from: Touch[];
  since: number;
  to: Touch[];
  time: number;
}

/** `touchUndo` is for a touch that proves to be a palm: what it moved goes back. */
export interface TouchLeaves {
  type: 'touchUp' | 'touchCancel' | 'touchUndo';
  id: number;
  at?: ScreenPoint;
  time: number;
}

export type TouchEvent =
  TouchesJoin | { type: 'touchesMove'; touches: Touch[]; time: number } | TouchLeaves;

export interface CameraView {
  camera: Camera;
  mode: ZoomMode;
}

export interface Finger extends Touch {
  landed: ScreenPoint;
  landedAt: number;
  viewBefore: CameraView;
  /** It landed on the scroll indicator, and has been alone since. */
  holdsThumb: boolean;
}

/** A scroll or pinch, from the first finger that pans until the last lifts. */
export interface PanZoomGesture {
  before: CameraView;
  /** The page point under the middle of the fingers, before any resistance. */
  anchor: PagePoint;
  spread: number;
  /** How much the spread may change before it zooms. */
  drift: number;
  /** The scale at that spread: as shown, and as a log before any resistance. */
  scale: number;
  logScale: number;
  middle: ScreenPoint;
  /** The camera that the fingers ask for, and how far behind it the one shown is. */
  target: Camera;
  lag: { from: Camera; share: number } | null;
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
  /** A stroke is being drawn, and the page holds still for it. */
  frozen: boolean;
  /** A new size that came while the page was frozen, and waits for the stroke to end. */
  pendingWindow: Size | null;
  /** While frozen, the scale to come to rest at. */
  pendingScale: number | null;
  /** Where the writer last wrote or typed, which a new window keeps in view. */
  focus: PagePoint | null;
  /** The latest pointer to land was a finger that stopped a glide, and so is no tap. */
  stoppedFling: boolean;
  lastTap: (ScreenPoint & { time: number }) | null;
}

export function initialViewportState(
  content: Omit<ViewportLayout, 'window'>,
  place: ViewPlace & { zoomLocked?: boolean },
): ViewportState {
  return {
    layout: { ...content, window: { width: 0, height: 0 } },
    camera: { left: place.left, top: place.top, scale: place.zoomScale },
    mode: place.zoomMode,
    options: {
      oneFingerScrolls: true,
      doubleTapZooms: true,
      zoomLocked: place.zoomLocked ?? false,
      reducedMotion: false,
    },
    fingers: [],
    gesture: null,
    animation: null,
    frozen: false,
    pendingWindow: null,
    pendingScale: null,
    focus: null,
    stoppedFling: false,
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
