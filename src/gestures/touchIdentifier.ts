import { screenDistance } from '@/viewport/camera/camera';
import type { PointerKind } from '@/viewport/input/contact';
import type { PointerSample } from '@/viewport/input/pointer';
import type { NativePointer } from './nativePointer';

/** The two sources report one landing within this distance, in layout points, and this time. */
const SAME_PLACE = 24;
const LONGEST_WAIT_MS = 120;

type Identity = Pick<NativePointer, 'id' | 'kind' | 'size' | 'pressure' | 'eraser'>;

/** One touch as gesture-handler tells it: a place, and a guess at what it is. */
export interface RawTouch extends Omit<PointerSample, 'kind' | 'size' | 'pressure' | 'eraser'> {
  guess: PointerKind;
}

interface TrackedTouch {
  first: RawTouch;
  last: RawTouch;
  /** The latest of React Native's pointer events for it. */
  identity: Identity | null;
  waiting: RawTouch[];
  lifted: boolean;
}

/**
 * Joins a device's two partial sources into whole pointer samples. Gesture-handler reports every
 * move of every touch, but no size, and cannot tell a pen once a palm is down. React Native's
 * pointer events give both, but merge the moves of different pointers, so that a palm's would
 * replace the pen's.
 */
export class TouchIdentifier {
  private touches: TrackedTouch[] = [];
  private landings: NativePointer[] = [];

  constructor(private readonly emit: (sample: PointerSample) => void) {}

  touch(raw: RawTouch): void {
    if (raw.phase === 'down') {
      const touch = { first: raw, last: raw, identity: null, waiting: [], lifted: false };
      for (const other of this.touches) other.lifted ||= other.first.id === raw.id;
      this.touches.push(touch);
      // Ink must not be lost to a landing that is never confirmed.
      const guessed = { id: NaN, kind: raw.guess, size: 0, pressure: 0, eraser: false };
      setTimeout(() => this.identify(touch, guessed), LONGEST_WAIT_MS);
    }
    const touch = this.touches.find(({ first, lifted }) => first.id === raw.id && !lifted);
    if (!touch) return;
    touch.waiting.push((touch.last = raw));
    touch.lifted = raw.phase === 'up' || raw.phase === 'cancel';
    this.match();
  }

  pointerLanded(landing: NativePointer): void {
    const recent = this.landings.filter(({ time }) => landing.time - time < LONGEST_WAIT_MS);
    this.landings = [...recent, landing];
    this.match();
  }

  pointerMoved(pointer: NativePointer): void {
    const touch = this.touches.find(({ identity }) => identity?.id === pointer.id);
    if (touch) {
      const grew = pointer.kind === 'touch' && pointer.size > touch.identity!.size;
      touch.identity = { ...touch.identity!, size: pointer.size, pressure: pointer.pressure };
      // A palm may flatten without moving, which gesture-handler would not report.
      if (grew) this.touch({ ...touch.last, phase: 'move', time: pointer.time });
    } else if (pointer.kind === 'pen' && this.touches.every(({ identity }) => identity)) {
      // Android gives a pen no buttons even while it writes, so hovering is told by the touches.
      this.emit({ ...pointer, phase: 'hover', screenX: 0, screenY: 0 });
    }
  }

  private match(): void {
    for (const touch of this.touches) {
      const identity = touch.identity ?? this.takeLanding(touch.first);
      if (identity) this.identify(touch, identity);
    }
  }

  private takeLanding({ inWindow, time }: RawTouch): NativePointer | undefined {
    const landing = this.landings.find(
      (other) =>
        screenDistance(other.inWindow, inWindow) < SAME_PLACE &&
        time - other.time < LONGEST_WAIT_MS,
    );
    this.landings = this.landings.filter((other) => other !== landing);
    return landing;
  }

  private identify(touch: TrackedTouch, given: Identity): void {
    const { kind, size, pressure, eraser } = (touch.identity ??= given);
    for (const raw of touch.waiting.splice(0)) this.emit({ ...raw, kind, size, pressure, eraser });
    if (touch.lifted) this.touches = this.touches.filter((other) => other !== touch);
  }
}
