import { clamp } from '@/geometry/clamp';
import { screenDistance, type ScreenPoint } from '../camera/camera';
import { isTap } from './classify';
import { hasEnded, isHand, landedTogether, type Contact, type PointerKind } from './contact';
import type { Pointer, PointerSample, PressedPoint } from './pointer';
import { LONG_SWIPE, TOGETHER_MS } from './thresholds';

/** In layout points. Up to here a finger's stroke may be the start of a pinch, or a palm's. */
const BARELY_BEGUN = 64;

/** `drawOrTap` draws once it has moved, and is otherwise a tap. */
export type PointerJob = 'draw' | 'drawOrTap' | 'tap';

export interface DrawingTarget {
  jobOf(kind: PointerKind): PointerJob;
  /** The pointer is surely writing: a pen at once, and a finger when it has gone some way. */
  confirmed(): void;
  /** The pointer that might have drawn is done, whether it drew or not. */
  lifted(): void;
  begin(first: PointerSample): void;
  extend(point: PressedPoint): void;
  finish(kind: PointerKind): void;
  abandon(): void;
  tap(point: ScreenPoint): void;
}

interface Stroke {
  pointer: Pointer;
  job: PointerJob;
  confirmed: boolean;
  /** How many of the pointer's samples the target has had, and the last of them. */
  sent: number;
  last: PointerSample;
}

function pressureOf(sample: PointerSample, previous: PointerSample): number {
  if (sample.phase === 'up') return previous.pressure;
  if (sample.pressure > 0) return sample.pressure;
  if (sample.phase === 'down') return 0.5;
  // A slow line is a little heavier than a quick one, as with real ink.
  const speed = screenDistance(previous, sample) / Math.max(sample.time - previous.time, 4);
  return previous.pressure + (clamp(0.58 - 0.15 * speed, 0.38, 0.58) - previous.pressure) / 4;
}

/** The system cancels what it takes for a palm, so it takes a longer line to prove it wrong. */
function isWorthKeeping({ role, length, last }: Contact): boolean {
  if (role === 'pen' || role === 'palm') return role === 'pen';
  return length > (last.phase === 'cancel' ? LONG_SWIPE : BARELY_BEGUN);
}

/** Picks the one pointer that draws, and feeds it to the target. */
export class StrokeInput {
  private stroke: Stroke | null = null;
  /** Pointers that have had their turn, or have been part of something else. */
  private readonly passedOver = new WeakSet<Pointer>();

  constructor(private readonly target: DrawingTarget) {}

  get isDrawing(): boolean {
    return (this.stroke?.sent ?? 0) > 0;
  }

  /** `pointers` are all those on the page, including one that has just ended. */
  update(pointers: Pointer[]): void {
    if (this.stroke) this.giveWay(this.stroke, pointers);
    const fingers = pointers.filter(({ contact }) => contact.role === 'finger');
    for (const pointer of pointers) {
      const inGesture = fingers.length > 1 && fingers.includes(pointer);
      if (inGesture || pointer.contact.resting || this.stroke?.confirmed)
        this.passedOver.add(pointer);
    }
    this.stroke ??= this.start(pointers);
    if (this.stroke) this.advance(this.stroke, pointers);
  }

  /** Keeps a pointer that has other work from drawing or tapping. */
  passOver(pointer: Pointer): void {
    this.passedOver.add(pointer);
  }

  /** Ends a stroke that was never lifted. Its ink is kept, unless a palm could have left it. */
  interrupt(): void {
    if (this.stroke) this.end(this.stroke, isWorthKeeping(this.stroke.pointer.contact));
  }

  private giveWay(stroke: Stroke, pointers: Pointer[]): void {
    const others = pointers.filter((other) => other !== stroke.pointer);
    const penLanded = others.some(
      (other) => other.contact.first.kind === 'pen' && !this.passedOver.has(other),
    );
    if (penLanded || isHand(stroke.pointer.contact)) this.interrupt();
    else if (!stroke.confirmed && others.some(({ contact }) => contact.role === 'finger'))
      this.end(stroke, false);
  }

  private start(pointers: Pointer[]): Stroke | null {
    for (const pointer of pointers) {
      if (this.passedOver.has(pointer)) continue;
      const { contact, samples } = pointer;
      const job = samples[0].eraser ? 'draw' : this.target.jobOf(contact.first.kind);
      if (isHand(contact) && (job === 'draw' || !isTap(contact))) continue;
      this.passedOver.add(pointer);
      return { pointer, job, confirmed: false, sent: 0, last: samples[0] };
    }
    return null;
  }

  private advance(stroke: Stroke, pointers: Pointer[]): void {
    const { contact, samples } = stroke.pointer;
    const moved = contact.length > 0;
    if (contact.last.phase === 'cancel' || (moved && stroke.job === 'tap')) return this.interrupt();
    if (!stroke.confirmed && this.isSurelyWriting(contact, pointers)) {
      stroke.confirmed = true;
      this.target.confirmed();
    }
    while ((moved || stroke.job === 'draw') && stroke.sent < samples.length) {
      const sample = samples[stroke.sent++]!;
      stroke.last = { ...sample, pressure: pressureOf(sample, stroke.last) };
      if (stroke.sent === 1) this.target.begin(stroke.last);
      else this.target.extend(stroke.last);
    }
    if (!hasEnded(contact)) return;
    this.end(stroke, true);
    if (stroke.sent === 0) this.target.tap(samples[0]);
  }

  private isSurelyWriting(contact: Contact, pointers: Pointer[]): boolean {
    if (contact.role === 'pen') return true;
    const mayBeTwoFingers =
      contact.last.time - contact.first.time < 2 * TOGETHER_MS &&
      pointers.some(
        ({ contact: other }) =>
          other !== contact && other.role !== 'palm' && landedTogether(contact, other),
      );
    return contact.length > BARELY_BEGUN && !mayBeTwoFingers;
  }

  private end({ pointer, sent }: Stroke, keep: boolean): void {
    const { kind } = pointer.contact.first;
    this.stroke = null;
    if (sent > 0 && keep) this.target.finish(kind);
    else if (sent > 0) this.target.abandon();
    this.target.lifted();
  }
}
