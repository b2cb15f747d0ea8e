import type { ScreenPoint } from '../camera/camera';
import type { TouchEvent } from '../camera/state';
import { hasEnded, isHand, type Contact } from './contact';
import { ContactTracker } from './contactTracker';
import { DragInput } from './dragInput';
import type { Pointer, PointerSample } from './pointer';
import { StrokeInput, type DrawingTarget } from './strokeInput';

export interface CameraTarget {
  /** What may be a finger has landed on the page. */
  touched(): void;
  /** Whether a pointer that lands here drags the scroll indicator, and so draws nothing. */
  grabsThumb(landing: PointerSample): boolean;
  /** Hears which fingers join and leave. Their moves reach it from the platform, on its thread. */
  send(event: TouchEvent): void;
}

export interface RulerTarget {
  isUnder(point: ScreenPoint): boolean;
  /** While `held`, ink is being drawn along it, and it must stay where it is. */
  send(event: TouchEvent, held: boolean): void;
}

/** Shares the viewport's pointers out among ink, camera and ruler, by the role of each. */
export class PointerRouter {
  readonly contacts = new ContactTracker();
  private readonly pointers = new Map<number, Pointer>();
  private readonly onThumb = new WeakSet<Contact>();
  private readonly strokes: StrokeInput;
  private readonly cameraDrag: DragInput;
  private readonly rulerDrag: DragInput;

  constructor(
    ink: DrawingTarget,
    private readonly camera: CameraTarget,
    private readonly ruler: RulerTarget,
  ) {
    this.strokes = new StrokeInput(ink);
    this.cameraDrag = new DragInput(
      (contact) =>
        contact.role === 'finger' || (contact.role === 'pen' && this.onThumb.has(contact)),
      (event) => camera.send(event),
    );
    this.rulerDrag = new DragInput(
      ({ role }) => role === 'finger' || role === 'pen',
      (event) => this.tellRuler(event),
    );
  }

  route(sample: PointerSample): void {
    const pointer = this.pointers.get(sample.id);
    if (sample.phase === 'hover') this.contacts.penHovers(sample);
    else if (sample.phase === 'down') this.land(sample, pointer);
    else if (pointer) this.follow(pointer, sample);

    const all = [...this.pointers.values()];
    const onPage = all.filter(({ contact }) => contact.area === 'page');
    const onRuler = all.filter(({ contact }) => contact.area === 'ruler');
    // Ink goes first, so that a pen freezes the page just as the writer sees it.
    this.strokes.update(onPage);
    this.cameraDrag.update(onPage, sample.time);
    this.rulerDrag.update(onRuler, sample.time);
    for (const { contact } of all) if (hasEnded(contact)) this.pointers.delete(contact.first.id);
  }

  /** Ends every contact, since no lift will be reported. Ink that is surely meant is kept. */
  interrupt(): void {
    this.strokes.interrupt();
    for (const pointer of this.pointers.values()) this.cancel(pointer);
  }

  private land(sample: PointerSample, neverLifted: Pointer | undefined): void {
    if (neverLifted) this.cancel(neverLifted);
    const contact = this.contacts.land(sample, this.ruler.isUnder(sample) ? 'ruler' : 'page');
    const pointer: Pointer = { contact, samples: [sample] };
    this.pointers.set(sample.id, pointer);
    if (contact.area === 'page' && this.camera.grabsThumb(sample)) {
      this.onThumb.add(contact);
      this.strokes.passOver(pointer);
    }
    if (contact.area === 'page' && sample.kind === 'touch' && !isHand(contact))
      this.camera.touched();
  }

  private follow({ contact, samples }: Pointer, sample: PointerSample): void {
    this.contacts.follow(contact, sample);
    if (contact.role !== 'palm') samples.push(sample);
    if (contact.area === 'ruler' && sample.phase !== 'cancel' && !isHand(contact))
      this.tellRuler({ type: 'touchesMove', touches: [sample], time: sample.time });
  }

  private cancel({ contact, samples }: Pointer): void {
    this.route({ ...samples.at(-1)!, phase: 'cancel', time: contact.last.time });
  }

  private tellRuler(event: TouchEvent): void {
    this.ruler.send(event, this.strokes.isDrawing);
  }
}
