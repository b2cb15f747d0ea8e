import { screenDistance, type ScreenPoint } from '../camera/camera';
import { hasMoved, REST_MS, TOGETHER_MS } from './thresholds';

export type PointerKind = 'pen' | 'touch' | 'mouse';

export interface ContactSample {
  id: number;
  kind: PointerKind;
  phase: 'down' | 'move' | 'up' | 'cancel' | 'hover';
  /** From the corner of the app's window, so that the page and its controls share one frame. */
  inWindow: ScreenPoint;
  /** The contact's diameter. Hardware that does not measure it gives 0, 1 or a constant. */
  size: number;
  time: number;
}

/** A mouse counts as a pen, and any part of a resting hand as a palm. */
export type ContactRole = 'pen' | 'finger' | 'likelyFinger' | 'likelyPalm' | 'palm';

/** What a contact landed on. Only contacts in one area make a gesture together. */
export type ContactArea = 'page' | 'ruler' | 'controls';

/** A pointer's path, measured in steps that are too long to be a tremor. */
export interface Path {
  last: ContactSample;
  lastStep: ContactSample;
  length: number;
  /** The latest stretch with no rest in it: when it left its place, and when that showed. */
  movement: { from: number; noticedAt: number; length: number } | null;
}

/** The history of one pointer, from its landing on. */
export interface Contact extends Path {
  first: ContactSample;
  area: ContactArea;
  role: ContactRole;
  largestSize: number;
  /** It has been where the writing hand lies. */
  besidePen: boolean;
  /** It has been close enough to a palm to be a knuckle of the same hand. */
  besidePalm: boolean;
  /** It landed together with another, close by: two fingers, or two parts of a hand. */
  paired: boolean;
  /** The pen has hovered while it was down. */
  penHovered: boolean;
  /** It has moved on purpose, or held still as part of a gesture that did. */
  deliberate: boolean;
  /** It lay still while the pen or a finger went to work, and has not moved on purpose since. */
  resting: boolean;
}

export function startPath(sample: ContactSample): Path {
  return { last: sample, lastStep: sample, length: 0, movement: null };
}

export function startContact(sample: ContactSample, area: ContactArea): Contact {
  return {
    ...startPath(sample),
    first: sample,
    area,
    role: sample.kind === 'touch' ? 'likelyFinger' : 'pen',
    largestSize: sample.size,
    besidePen: false,
    besidePalm: false,
    paired: false,
    penHovered: false,
    deliberate: false,
    resting: false,
  };
}

export function currentMovement(path: Path, now: number): Path['movement'] {
  return now - path.lastStep.time <= REST_MS ? path.movement : null;
}

export function extendPath(path: Path, sample: ContactSample): void {
  const { lastStep } = path;
  path.last = sample;
  if (!hasMoved(lastStep.inWindow, sample.inWindow)) return;
  const step = screenDistance(lastStep.inWindow, sample.inWindow);
  const fresh = { from: lastStep.time, noticedAt: sample.time, length: 0 };
  path.movement = currentMovement(path, sample.time) ?? fresh;
  path.movement.length += step;
  path.length += step;
  path.lastStep = sample;
}

/** How far a pointer has gone since it was last at rest. */
export function movedLately(path: Path, now: number): number {
  const movement = currentMovement(path, now);
  if (!movement) return 0;
  return movement.length + screenDistance(path.lastStep.inWindow, path.last.inWindow);
}

export function distanceBetween(a: Path, b: Path): number {
  return screenDistance(a.last.inWindow, b.last.inWindow);
}

export function landedTogether(a: Contact, b: Contact): boolean {
  return Math.abs(a.first.time - b.first.time) < TOGETHER_MS;
}

export function hasEnded({ last }: Contact): boolean {
  return last.phase === 'up' || last.phase === 'cancel';
}

export function isHand({ role }: Contact): boolean {
  return role === 'palm' || role === 'likelyPalm';
}
