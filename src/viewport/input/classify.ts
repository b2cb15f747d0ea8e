import { screenDistance } from '../camera/camera';
import {
  distanceBetween,
  hasEnded,
  landedTogether,
  movedLately,
  type Contact,
  type ContactRole,
  type Path,
} from './contact';
import { FINGERTIP_SIZE, LONG_SWIPE, NUDGE, PALM_SIZE, SWIPE, TOGETHER_MS } from './thresholds';

/** A palm lands no larger than a fingertip, and takes up to this long to flatten. */
const FLATTEN_MS = 120;
const LONGEST_PRESS_MS = 600;

/** What is known besides a touch's own history. */
export interface Surroundings {
  now: number;
  /** The other touches on the glass. */
  others: Contact[];
  penIsDown: boolean;
  penWasSeen: boolean;
  /** The pen's path through the air since it last lifted. */
  hover: Path | null;
  sizesAreReal: boolean;
}

export function isFingertip(touch: Contact, sizesAreReal: boolean): boolean {
  return sizesAreReal && touch.largestSize < FINGERTIP_SIZE;
}

function isFlattening({ first, largestSize }: Contact, now: number): boolean {
  return now - first.time < FLATTEN_MS && largestSize > 1.2 * first.size;
}

function looksLikeHand(touch: Contact, around: Surroundings): boolean {
  if (touch.resting || touch.besidePalm) return true;
  if (isFingertip(touch, around.sizesAreReal)) return false;
  return touch.besidePen || (around.penWasSeen && touch.largestSize >= FINGERTIP_SIZE);
}

function partnersOf(touch: Contact, { others }: Surroundings): Contact[] {
  return others.filter((other) => other.area === touch.area && other.role !== 'palm');
}

/** A hand that shifts takes its pen and its knuckles along. */
function movesWithHand(touch: Contact, { others, hover, now }: Surroundings): boolean {
  const hand: Path[] = touch.besidePalm ? others.filter(({ role }) => role === 'palm') : [];
  if (touch.besidePen && hover) hand.push(hover);
  return hand.some((part) => movedLately(part, now) > movedLately(touch, now) / 2);
}

function swipes(touch: Contact, { now, sizesAreReal }: Surroundings): boolean {
  if (touch.besidePen && !isFingertip(touch, sizesAreReal))
    return movedLately(touch, now) > LONG_SWIPE;
  const slowButLong = touch.role !== 'likelyPalm' && touch.length > LONG_SWIPE;
  return slowButLong || movedLately(touch, now) > (touch.paired ? NUDGE : SWIPE);
}

/** Whether two touches set off together, in a pinch or in a scroll that `other` has proved. */
function movesInStep(touch: Contact, other: Contact, now: number): boolean {
  const [own, others] = [movedLately(touch, now), movedLately(other, now)];
  if (Math.min(own, others) <= 0.4 * Math.max(own, others)) return false;
  if (Math.abs(touch.movement!.noticedAt - other.movement!.noticedAt) > TOGETHER_MS) return false;
  const firstGap = screenDistance(touch.first.inWindow, other.first.inWindow);
  const pinches = Math.abs(distanceBetween(touch, other) - firstGap) > SWIPE;
  return (other.deliberate && !other.resting) || (pinches && own + others > SWIPE);
}

/** Whether a touch is doing what a resting hand does not. */
export function actsOnPurpose(touch: Contact, around: Surroundings): boolean {
  if (around.penIsDown || touch.role === 'palm' || movesWithHand(touch, around)) return false;
  const mayAnchor = !looksLikeHand(touch, around) && !isFlattening(touch, around.now);
  return (
    swipes(touch, around) ||
    partnersOf(touch, around).some(
      (other) =>
        movesInStep(touch, other, around.now) ||
        (mayAnchor && other.deliberate && landedTogether(touch, other)),
    )
  );
}

/** Whether a touch that nothing speaks against may move things before it has swiped. */
function isTrusted(touch: Contact, around: Surroundings): boolean {
  const { now } = around;
  if (hasEnded(touch) && touch.length === 0) return true;
  const fingers = partnersOf(touch, around).filter(({ role }) => role === 'finger');
  if (fingers.some((other) => hasEnded(other) && landedTogether(touch, other))) return true;
  if (!around.sizesAreReal) return !around.penWasSeen;
  if (touch.role === 'finger' && !isFlattening(touch, now)) return true;
  const sizeIsFinal = hasEnded(touch) || now - touch.first.time >= FLATTEN_MS;
  return (
    sizeIsFinal && (fingers.length > 0 || movedLately(touch, now) > (touch.besidePen ? NUDGE : 0))
  );
}

/** The one rule for what a touch is. docs/input.md gives the reasons. */
export function classify(touch: Contact, around: Surroundings): ContactRole {
  const flattenedFinger = touch.role === 'finger' && touch.length > LONG_SWIPE;
  if (touch.role === 'palm' || (touch.largestSize >= PALM_SIZE && !flattenedFinger)) return 'palm';
  if (around.penIsDown) return touch.besidePen && !touch.deliberate ? 'palm' : 'likelyPalm';
  if (touch.deliberate && !touch.resting) return 'finger';
  if (touch.paired || looksLikeHand(touch, around)) {
    const outlastsFinger = around.others.some((other) => other.deliberate && hasEnded(other));
    return touch.resting && !touch.deliberate && outlastsFinger ? 'palm' : 'likelyPalm';
  }
  return isTrusted(touch, around) ? 'finger' : 'likelyFinger';
}

/** A press is aimed and easy to see, so place alone does not rule out a clean, brief one. */
export function mayPress(contact: Contact, now: number): boolean {
  if (contact.role !== 'likelyPalm') return contact.role !== 'palm';
  const { length, resting, besidePalm, penHovered, first } = contact;
  return (
    length === 0 && !resting && !besidePalm && !penHovered && now - first.time < LONGEST_PRESS_MS
  );
}

export function isTap(contact: Contact): boolean {
  const { last, length } = contact;
  return last.phase === 'up' && length === 0 && mayPress(contact, last.time);
}
