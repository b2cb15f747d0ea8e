import { actsOnPurpose, classify, isFingertip, isTap } from './classify';
import {
  currentMovement,
  distanceBetween,
  extendPath,
  hasEnded,
  isHand,
  landedTogether,
  startContact,
  startPath,
  type Contact,
  type ContactArea,
  type ContactSample,
  type Path,
} from './contact';
import { PALM_SIZE, REST_MS } from './thresholds';
import { WritingHand } from './writingHand';

/** In layout points: the contacts of one resting hand lie this close together. */
const KNUCKLE_REACH = 130;
/** Browsers make up a size this small where the hardware gives none. */
const NOMINAL_SIZE = 2;

const placeOf = ({ last }: Contact) => last.inWindow;
const isIdle = ({ role, deliberate }: Contact) => role === 'palm' || !deliberate;

function relate(landing: Contact, earlier: Contact): void {
  const { time, size } = landing.first;
  const lyingStill = time - earlier.first.time > REST_MS && !currentMovement(earlier, time);
  earlier.resting ||= lyingStill && !earlier.deliberate && size < PALM_SIZE;
  if (landedTogether(landing, earlier) && distanceBetween(landing, earlier) < KNUCKLE_REACH)
    landing.paired = earlier.paired = true;
}

/** Keeps the history of everything on the glass, and each contact's role up to date with it. */
export class ContactTracker {
  /** Also set from outside, for a writer who has used a pen in another document. */
  penWasSeen = false;
  private readonly contacts = new Map<number, Contact>();
  private readonly listeners = new Set<(changed: Contact) => void>();
  private readonly hand = new WritingHand();
  private hover: Path | null = null;
  private firstSize: number | undefined;
  private sizesVary = false;
  private handHasRested = false;

  all(): Contact[] {
    return [...this.contacts.values()];
  }

  /** Tells `listener` of each sample of a contact, until the returned function is called. */
  subscribe(listener: (changed: Contact) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  land(sample: ContactSample, area: ContactArea): Contact {
    const contact = startContact(sample, area);
    if (sample.kind === 'touch') {
      for (const other of this.touches()) if (other.area === area) relate(contact, other);
      this.placeBesidePen(contact);
    }
    this.contacts.set(sample.id, contact);
    this.follow(contact, sample);
    return contact;
  }

  follow(contact: Contact, sample: ContactSample): void {
    extendPath(contact, sample);
    if (sample.kind === 'touch') this.measure(contact, sample.size);
    else if (contact.area !== 'controls') this.followPen(sample);
    this.classifyTouches(sample.time, contact);
    if (hasEnded(contact)) {
      this.contacts.delete(sample.id);
      if (contact.role === 'palm') this.hand.liftsAt(sample.inWindow);
      else if (this.showsHandHasLeft(contact)) this.hand.leaves();
    }
    this.listeners.forEach((listener) => listener(contact));
  }

  penHovers(sample: ContactSample): void {
    if (this.all().some(({ first }) => first.kind === 'pen')) return;
    extendPath((this.hover ??= startPath(sample)), sample);
    for (const touch of this.touches()) touch.penHovered = true;
    this.followPen(sample);
    this.classifyTouches(sample.time);
  }

  private touches(): Contact[] {
    return this.all().filter(({ role }) => role !== 'pen');
  }

  private measure(touch: Contact, size: number): void {
    touch.largestSize = Math.max(touch.largestSize, size);
    if (size === 0 || hasEnded(touch)) return;
    const reported = Math.max(size, NOMINAL_SIZE);
    this.sizesVary ||= reported !== (this.firstSize ??= reported);
  }

  /** A size that never changes is believed only until a resting hand has had it too. */
  private sizesAreReal(): boolean {
    return this.sizesVary || ((this.firstSize ?? 0) > NOMINAL_SIZE && !this.handHasRested);
  }

  private followPen({ kind, phase, inWindow }: ContactSample): void {
    if (kind === 'mouse') return this.hand.leaves();
    this.hand.penAt(inWindow);
    this.penWasSeen = true;
    if (phase !== 'hover') this.hover = null;
    if (phase === 'down' || phase === 'up') {
      const idle = this.touches().filter(isIdle);
      this.handHasRested ||= idle.length > 0;
      const broad = idle.filter(
        (touch) => touch.paired || !isFingertip(touch, this.sizesAreReal()),
      );
      this.hand.learnFrom(broad.map(placeOf));
    }
    for (const touch of this.touches()) this.placeBesidePen(touch);
  }

  private placeBesidePen(touch: Contact): void {
    const resting = this.touches().filter(
      (other) => other.besidePen && other.resting && isIdle(other),
    );
    touch.besidePen ||= this.hand.covers(touch.last.inWindow, resting.map(placeOf));
  }

  /** The touch that changed goes first, since the others may follow from it. */
  private classifyTouches(now: number, changed?: Contact): void {
    const touches = this.touches().sort((a, b) => Number(b === changed) - Number(a === changed));
    for (const touch of touches) {
      const around = {
        now,
        others: touches.filter((other) => other !== touch),
        penIsDown: this.all().some(({ role, area }) => role === 'pen' && area !== 'controls'),
        penWasSeen: this.penWasSeen,
        hover: this.hover,
        sizesAreReal: this.sizesAreReal(),
      };
      touch.besidePalm ||= around.others.some(
        (other) => other.role === 'palm' && distanceBetween(other, touch) < KNUCKLE_REACH,
      );
      if (around.penIsDown) Object.assign(touch, { resting: true, movement: null });
      if (actsOnPurpose(touch, around)) Object.assign(touch, { deliberate: true, resting: false });
      touch.role = classify(touch, around);
    }
  }

  /** A hand is not poised to write while it swipes where it used to lie, or taps a control. */
  private showsHandHasLeft(ended: Contact): boolean {
    const swiped = ended.role === 'finger' && ended.deliberate && ended.besidePen;
    return (swiped || (ended.area === 'controls' && isTap(ended))) && !this.all().some(isHand);
  }
}
