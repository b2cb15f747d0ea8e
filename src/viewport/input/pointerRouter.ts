import { clamp } from '@/geometry/clamp';
import { screenDistance, type ScreenPoint } from '../camera/camera';
import { hasMoved, PALM_DRIFT, penIsNear } from './thresholds';

export type PointerKind = 'pen' | 'touch' | 'mouse';

export interface PointerSample extends ScreenPoint {
  id: number;
  kind: PointerKind;
  phase: 'down' | 'move' | 'up' | 'cancel' | 'hover';
  /** From 0 to 1, where 0 means that the device did not measure it. */
  pressure: number;
  time: number;
}

export interface PressedPoint extends ScreenPoint {
  pressure: number;
}

/** `drawOrTap` draws once it has moved, and is otherwise a tap. */
export type PointerJob = 'draw' | 'drawOrTap' | 'tap';

export interface DrawingTarget {
  jobOf(kind: PointerKind): PointerJob;
  penNear(time: number): void;
  /** A pointer that may draw has landed; `lifted` always follows. */
  landed(kind: PointerKind): void;
  /** A finger's stroke has gone too far to be a palm's, or the start of a pinch. */
  confirmed(): void;
  lifted(kind: PointerKind): void;
  begin(point: PressedPoint, kind: PointerKind): void;
  extend(point: PressedPoint): void;
  finish(kind: PointerKind): void;
  abandon(): void;
  tap(point: ScreenPoint): void;
}

interface Contact {
  first: PointerSample;
  last: PointerSample;
  job: PointerJob;
  /** Points held back until it is clear that this is no tap; null once drawing. */
  undecided: PressedPoint[] | null;
  /** The length of its path up to `measuredTo`, in steps too long to be a tremor. */
  travel: number;
  measuredTo: ScreenPoint;
}

/** A slow line is a little heavier than a quick one, as with real ink. */
function pressureFromSpeed(previous: PointerSample, sample: PointerSample): number {
  const speed = screenDistance(previous, sample) / Math.max(sample.time - previous.time, 4);
  return previous.pressure + (clamp(0.58 - 0.15 * speed, 0.38, 0.58) - previous.pressure) / 4;
}

/** Decides which one pointer, if any, is drawing. Fingers that pan are the camera's business. */
export class PointerRouter {
  private contact: Contact | null = null;
  private penSeenAt = -Infinity;
  /** Touches on the glass, other than those taken for the writing hand. */
  private readonly fingers = new Set<number>();

  constructor(private readonly target: DrawingTarget) {}

  route(sample: PointerSample): void {
    if (sample.kind === 'pen') this.noticePen(sample);
    const { first } = this.contact ?? {};
    const ours = first?.id === sample.id && first.kind === sample.kind;
    if (sample.phase === 'down') {
      if (ours) this.interrupt();
      return this.land(sample);
    }
    if (sample.kind === 'touch' && sample.phase !== 'move') this.fingers.delete(sample.id);
    if (!ours) return;
    if (sample.phase === 'move') this.move(sample);
    else if (sample.phase === 'up') this.lift(sample);
    // The system cancels what it takes for a palm, so it takes more to prove it wrong.
    else this.interrupt(2 * PALM_DRIFT);
  }

  /** Ends a contact that was never lifted. Its ink is kept, unless a palm could have left it. */
  interrupt(palmTravel = PALM_DRIFT): void {
    const { contact } = this;
    if (!contact) return;
    this.contact = null;
    const { kind } = contact.first;
    if (!contact.undecided) {
      if (kind === 'touch' && contact.travel <= palmTravel) this.target.abandon();
      else this.target.finish(kind);
    }
    this.target.lifted(kind);
  }

  private isWriting(): boolean {
    const { contact } = this;
    return contact !== null && (contact.first.kind !== 'touch' || contact.travel > PALM_DRIFT);
  }

  private noticePen(sample: PointerSample): void {
    this.penSeenAt = sample.time;
    this.fingers.clear();
    if (!this.isWriting()) this.interrupt();
    if (sample.phase !== 'move') this.target.penNear(sample.time);
  }

  private land(landing: PointerSample): void {
    const { kind } = landing;
    if (kind === 'touch') {
      if (this.isWriting() || penIsNear(this.penSeenAt, landing.time)) return;
      this.fingers.add(landing.id);
      if (this.fingers.size > 1) return this.interrupt();
    } else if (kind === 'mouse' && this.contact?.first.kind === 'pen') {
      return;
    }
    this.interrupt();
    const first = { ...landing, pressure: landing.pressure || 0.5 };
    const job = this.target.jobOf(kind);
    const undecided = job === 'draw' ? null : [first];
    this.contact = { first, last: first, job, undecided, travel: 0, measuredTo: first };
    this.target.landed(kind);
    if (job === 'draw') this.target.begin(first, kind);
  }

  private move(moved: PointerSample): void {
    const contact = this.contact!;
    const sample = { ...moved, pressure: moved.pressure || pressureFromSpeed(contact.last, moved) };
    contact.last = sample;
    if (contact.job !== 'tap') this.measure(contact);
    if (!contact.undecided) return this.target.extend(sample);
    contact.undecided.push(sample);
    if (!hasMoved(contact.first, sample)) return;
    if (contact.job === 'tap') return this.interrupt();
    const heldBack = contact.undecided.slice(1);
    contact.undecided = null;
    this.target.begin(contact.first, sample.kind);
    for (const point of heldBack) this.target.extend(point);
  }

  private measure(contact: Contact): void {
    if (!hasMoved(contact.measuredTo, contact.last)) return;
    const wasWriting = this.isWriting();
    contact.travel += screenDistance(contact.measuredTo, contact.last);
    contact.measuredTo = contact.last;
    if (!wasWriting && this.isWriting()) this.target.confirmed();
  }

  private lift(sample: PointerSample): void {
    this.move({ ...sample, pressure: this.contact!.last.pressure });
    const { contact } = this;
    if (!contact) return;
    this.contact = null;
    if (!contact.undecided) this.target.finish(sample.kind);
    this.target.lifted(sample.kind);
    if (contact.undecided) this.target.tap(contact.first);
  }
}
