import type { ScreenPoint, Size } from '@/viewport/camera/camera';
import type { Touch, TouchEvent } from '@/viewport/camera/state';
import type { RulerTarget } from '@/viewport/input/pointerRouter';
import { knobDistance, RULER_HANDLE, withinReach, type RulerPose } from './rulerPose';

/** It settles on a multiple of 45° from this near, in radians. */
const DETENT = 0.03;

export interface MovableRuler {
  /** Null while it is put away. */
  ruler(): RulerPose | null;
  moveRuler(pose: RulerPose): void;
}

function partUnder(pose: RulerPose, point: ScreenPoint): 'body' | 'knob' | null {
  const [x, y] = [point.screenX - pose.screenX, point.screenY - pose.screenY];
  const along = x * Math.cos(pose.angle) + y * Math.sin(pose.angle);
  const across = y * Math.cos(pose.angle) - x * Math.sin(pose.angle);
  if (Math.abs(across) > RULER_HANDLE / 2 || Math.abs(along) > pose.length / 2) return null;
  return Math.abs(along - knobDistance(pose.length)) <= RULER_HANDLE / 2 ? 'knob' : 'body';
}

const bearing = (from: ScreenPoint, to: ScreenPoint) =>
  Math.atan2(to.screenY - from.screenY, to.screenX - from.screenX);

function turnedBy(pose: RulerPose, turn: number): RulerPose {
  const angle = pose.angle + turn;
  const detent = (Math.round(angle / (Math.PI / 4)) * Math.PI) / 4;
  return { ...pose, angle: Math.abs(angle - detent) < DETENT ? detent : angle };
}

interface Hold {
  from: ScreenPoint;
  to: ScreenPoint;
  poseBefore: RulerPose;
}

function dragged(pose: RulerPose, a: Hold, b: Hold | undefined): RulerPose {
  if (!b && partUnder(pose, a.from) === 'knob')
    return turnedBy(pose, bearing(pose, a.to) - bearing(pose, a.from));
  const other = b ?? a;
  const moved = (axis: keyof ScreenPoint) =>
    pose[axis] + (a.to[axis] - a.from[axis] + other.to[axis] - other.from[axis]) / 2;
  return {
    ...(b ? turnedBy(pose, bearing(a.to, b.to) - bearing(a.from, b.from)) : pose),
    screenX: moved('screenX'),
    screenY: moved('screenY'),
  };
}

/** Moves the ruler by its body, and turns it by its knob or with two fingers. */
export class RulerDrag implements RulerTarget {
  private readonly holds = new Map<number, Hold>();
  /** The pose when the holds were at their `from`, and now. Null while nothing holds it. */
  private poses: { start: RulerPose; current: RulerPose } | null = null;

  constructor(
    private readonly movable: MovableRuler,
    private readonly windowSize: () => Size,
  ) {}

  isUnder(point: ScreenPoint): boolean {
    const pose = this.movable.ruler();
    return pose !== null && partUnder(pose, point) !== null;
  }

  send(event: TouchEvent, held: boolean): void {
    const pose = this.poses?.current ?? this.movable.ruler();
    if (!pose) return;
    if (event.type === 'touchesMove') return this.move(event.touches, held);
    if (event.type === 'touchesJoin') {
      for (const from of event.from)
        if (event.ids.includes(from.id))
          this.holds.set(from.id, { from, to: from, poseBefore: pose });
      this.restartFrom(pose);
      return this.move(event.to, held);
    }
    const undone = event.type === 'touchUndo' && !held && this.holds.get(event.id)?.poseBefore;
    if (undone) this.movable.moveRuler(undone);
    this.holds.delete(event.id);
    this.restartFrom(undone || pose);
  }

  private restartFrom(pose: RulerPose): void {
    for (const hold of this.holds.values()) hold.from = hold.to;
    this.poses = this.holds.size > 0 ? { start: pose, current: pose } : null;
  }

  private move(touches: Touch[], held: boolean): void {
    for (const touch of touches) {
      const hold = this.holds.get(touch.id);
      if (hold) hold.to = touch;
    }
    const [first, second] = this.holds.values();
    if (!this.poses || !first) return;
    if (held) return this.restartFrom(this.poses.current);
    this.poses.current = withinReach(dragged(this.poses.start, first, second), this.windowSize());
    this.movable.moveRuler(this.poses.current);
  }
}
