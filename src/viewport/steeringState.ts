import type { PagePoint } from '@/geometry/box';
import type { Camera, ScreenPoint, Size } from './camera';
import type { Motion } from './motion';
import type { Stage } from './stage';
import type { ViewPlace, ZoomMode } from './views';

export interface Touch extends ScreenPoint {
  id: number;
  /** The contact's diameter, where the platform tells it. */
  breadth?: number;
}

export interface Finger extends Touch {
  landed: ScreenPoint;
  landedAt: number;
  /**
   * `waiting` for a second finger; `doubtful` as one of a pair that landed near the pen and has
   * yet to move; `resting` as a palm, until it lifts.
   */
  role: 'steering' | 'waiting' | 'doubtful' | 'resting';
}

export interface Pose {
  camera: Camera;
  mode: ZoomMode;
}

/** The fingers' hold on the page, from the first that steers until the last lifts. */
export interface Grip {
  /** Where things stood, to take back a palm's drift. */
  before: Pose;
  /** The page point under the middle of the fingers, before any resistance. */
  anchor: PagePoint;
  spread: number;
  logScale: number;
  middle: ScreenPoint;
  /** The middle of the fingers when there were last two. */
  pinchedAt: ScreenPoint | null;
  /** The latest running totals of the middle's travel, for its speed at release. */
  trail: (ScreenPoint & { time: number })[];
}

export interface SteeringRules {
  oneFingerScrolls: boolean;
  doubleTapZooms: boolean;
  zoomLocked: boolean;
  reducedMotion: boolean;
}

export interface Steering extends Pose {
  stage: Stage;
  rules: SteeringRules;
  fingers: Finger[];
  grip: Grip | null;
  motion: Motion | null;
  /** A pen or mouse is drawing, and the page holds still for it. */
  held: boolean;
  /** A new size that came while the page was held, and waits for the stroke to end. */
  nextWindow: Size | null;
  /** The latest pointer to land was a finger that stopped a glide, and so is no tap. */
  caughtGlide: boolean;
  penSeenAt: number;
  lastTap: (ScreenPoint & { time: number }) | null;
}

export function openingSteering(content: Omit<Stage, 'window'>, place: ViewPlace): Steering {
  return {
    stage: { ...content, window: { width: 0, height: 0 } },
    camera: { left: place.left, top: place.top, scale: place.zoomScale },
    mode: place.zoomMode,
    rules: {
      oneFingerScrolls: true,
      doubleTapZooms: true,
      zoomLocked: false,
      reducedMotion: false,
    },
    fingers: [],
    grip: null,
    motion: null,
    held: false,
    nextWindow: null,
    caughtGlide: false,
    penSeenAt: -Infinity,
    lastTap: null,
  };
}

/** Where the camera is, or will come to rest. */
export function placeOf({ camera, motion, mode }: Steering): ViewPlace {
  const { left, top, scale } = motion?.goal ?? camera;
  return { zoomMode: mode, zoomScale: scale, left, top };
}

export function isInMotion({ grip, motion }: Steering): boolean {
  return grip !== null || motion !== null;
}
