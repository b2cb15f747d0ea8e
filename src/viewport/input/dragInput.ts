import type { Touch, TouchEvent } from '../camera/state';
import { currentMovement, hasEnded, type Contact } from './contact';
import type { Pointer, PointerSample } from './pointer';
import { PALM_SIZE, TOGETHER_MS } from './thresholds';

const touchOf = ({ id, screenX, screenY }: PointerSample): Touch => ({ id, screenX, screenY });

/** The sample from which a pointer began the movement that it is making. */
function startOf({ contact, samples }: Pointer, now: number): PointerSample {
  const since = currentMovement(contact, now)?.from ?? contact.lastStep.time;
  return samples.find(({ time }) => time >= since) ?? samples[0];
}

function sampleAt({ samples }: Pointer, moment: number): PointerSample {
  return samples.findLast(({ time }) => time <= moment) ?? samples[0];
}

function setOffAt(contact: Contact, now: number): number {
  const noticedAt = currentMovement(contact, now)?.noticedAt ?? -Infinity;
  return Math.max(contact.first.time, noticedAt - TOGETHER_MS);
}

/**
 * Hands pointers to something that they drag, for as long as their role allows. One that is
 * accepted late joins from where it set off, so none of its movement is lost.
 */
export class DragInput {
  private readonly dragging = new Set<Pointer>();
  private joinedAt = NaN;

  constructor(
    private readonly accepts: (contact: Contact) => boolean,
    private readonly send: (event: TouchEvent) => void,
  ) {}

  /** `pointers` are all those on the thing, including one that has just ended. */
  update(pointers: Pointer[], time: number): void {
    for (const pointer of this.dragging) {
      const { contact } = pointer;
      if (this.accepts(contact)) continue;
      this.dragging.delete(pointer);
      const type = contact.largestSize >= PALM_SIZE ? 'touchUndo' : 'touchCancel';
      this.send({ type, id: contact.first.id, time });
    }
    const joining = pointers.filter(
      (each) => !this.dragging.has(each) && this.accepts(each.contact),
    );
    if (joining.length > 0) this.join(joining, time);
    // A frame's samples come one by one, and the rest of this frame was too early to count.
    else if (time === this.joinedAt)
      this.send({ type: 'touchesMove', touches: this.places(), time });
    for (const pointer of this.dragging) {
      if (!hasEnded(pointer.contact)) continue;
      this.dragging.delete(pointer);
      const last = pointer.samples.at(-1)!;
      const type = last.phase === 'up' ? 'touchUp' : 'touchCancel';
      this.send({ type, id: last.id, at: touchOf(last), time });
    }
  }

  private join(joining: Pointer[], time: number): void {
    const since = Math.max(...joining.map(({ contact }) => setOffAt(contact, time)));
    const from = [
      ...[...this.dragging].map((pointer) => touchOf(sampleAt(pointer, since))),
      ...joining.map((pointer) => touchOf(startOf(pointer, time))),
    ];
    for (const pointer of joining) this.dragging.add(pointer);
    this.joinedAt = time;
    const ids = joining.map(({ contact }) => contact.first.id);
    this.send({ type: 'touchesJoin', ids, from, since, to: this.places(), time });
  }

  private places(): Touch[] {
    return [...this.dragging].map(({ samples }) => touchOf(samples.at(-1)!));
  }
}
