import type { PointerKind, PointerSample } from '@/viewport/input/pointerRouter';

/** The two sources report one landing within this distance, in layout points, and this time. */
const SAME_PLACE = 24;
const LONGEST_WAIT_MS = 120;

/** One touch as gesture-handler tells it: a place, and a guess at what it is. */
export interface RawTouch extends Omit<PointerSample, 'kind' | 'pressure'> {
  windowX: number;
  windowY: number;
  guess: PointerKind;
}

interface Landing {
  kind: PointerKind;
  windowX: number;
  windowY: number;
  time: number;
}

interface Contact {
  first: RawTouch;
  kind: PointerKind | null;
  waiting: RawTouch[];
  lifted: boolean;
}

/**
 * Joins a device's two partial sources into whole pointer samples. Gesture-handler reports every
 * move of every touch, but cannot tell a pen once a palm is down. React Native's pointer events
 * can, but merge the moves of different pointers, so that a palm's would replace the pen's.
 */
export class TouchIdentifier {
  private contacts: Contact[] = [];
  private landings: Landing[] = [];
  private penPressure = 0;

  constructor(private readonly emit: (sample: PointerSample) => void) {}

  touch(touch: RawTouch): void {
    if (touch.phase === 'down') {
      const contact: Contact = { first: touch, kind: null, waiting: [], lifted: false };
      for (const other of this.contacts) other.lifted ||= other.first.id === touch.id;
      this.contacts.push(contact);
      // Ink must not be lost to a landing that is never confirmed.
      setTimeout(() => this.identify(contact, touch.guess), LONGEST_WAIT_MS);
    }
    const contact = this.contacts.find(({ first, lifted }) => first.id === touch.id && !lifted);
    if (!contact) return;
    contact.waiting.push(touch);
    contact.lifted = touch.phase === 'up' || touch.phase === 'cancel';
    this.match();
  }

  pointerLanded(landing: Landing, pressure: number): void {
    if (landing.kind === 'pen') this.penPressure = pressure;
    this.landings = [
      ...this.landings.filter(({ time }) => landing.time - time < LONGEST_WAIT_MS),
      landing,
    ];
    this.match();
  }

  /** Android gives a pen no buttons even while it writes, so hovering is told by the touches. */
  penMoved(pressure: number, time: number): void {
    this.penPressure = pressure;
    if (this.contacts.some(({ kind }) => kind === 'pen' || kind === null)) return;
    this.emit({ id: -1, kind: 'pen', phase: 'hover', screenX: 0, screenY: 0, pressure: 0, time });
  }

  private match(): void {
    for (const contact of this.contacts) {
      const { windowX, windowY, time } = contact.first;
      const landing = contact.kind
        ? undefined
        : this.landings.find(
            (other) =>
              Math.hypot(other.windowX - windowX, other.windowY - windowY) < SAME_PLACE &&
              time - other.time < LONGEST_WAIT_MS,
          );
      this.landings = this.landings.filter((other) => other !== landing);
      const kind = contact.kind ?? landing?.kind;
      if (kind) this.identify(contact, kind);
    }
  }

  private identify(contact: Contact, given: PointerKind): void {
    const kind = (contact.kind ??= given);
    for (const { id, phase, screenX, screenY, time } of contact.waiting.splice(0)) {
      this.emit({
        id,
        kind,
        phase,
        screenX,
        screenY,
        pressure: kind === 'pen' ? this.penPressure : 0,
        time,
      });
    }
    if (contact.lifted) this.contacts = this.contacts.filter((other) => other !== contact);
  }
}
