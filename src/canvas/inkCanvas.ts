import { boxesOverlap, boxHolds, commonBox, joinBoxes, type Box } from '@/geometry/box';
import { createViewport, type Viewport } from '@/gestures/viewport';
import { decodeStrokes, encodeStrokes } from '@/ink/encoding';
import { add, group, remove } from '@/notebook/document/commands';
import type { Draft } from '@/notebook/document/draft';
import type { Marks } from '@/notebook/document/marks';
import { shiftIntoView } from '@/notebook/editor/copies';
import { Editor } from '@/notebook/editor/editor';
import { pageBox, SHEET_HEIGHT, SHEET_WIDTH } from '@/notebook/paper';
import { nextTypingSpot, typingSpotOf } from '@/notebook/editor/textBlocks';
import { toPage, toScreen, type ScreenPoint } from '@/viewport/camera/camera';
import { initialViewportState } from '@/viewport/camera/state';
import type { ViewPlace } from '@/viewport/camera/views';
import type { PointerKind } from '@/viewport/input/contact';
import type { ContactTracker } from '@/viewport/input/contactTracker';
import type { PointerSample } from '@/viewport/input/pointer';
import { PointerRouter } from '@/viewport/input/pointerRouter';
import type { PointerJob } from '@/viewport/input/strokeInput';
import { grabsThumb } from './grabsThumb';
import type { PageSource } from './pageViewContract';
import { RulerDrag } from './rulerDrag';
import { ToolDriver, type ToolDelegate } from './toolDriver';
import { WritingFollower } from './writingFollower';

const BOTTOM_INSET = 48;

/** What the canvas asks of, and tells, the screen around it. */
interface CanvasDelegate extends ToolDelegate {
  newBlockId(): string;
  stylusSeen(): void;
  sheetAdded(): void;
}

/** `offered` lets one finger draw a stroke, though not a dot, until the writer's way is known. */
export type FingerDraw = boolean | 'offered';

const contentOf = (draft: Draft) => ({
  width: SHEET_WIDTH,
  height: draft.sheetCount * SHEET_HEIGHT,
});

/** Joins pointers, camera and editor: samples go in at `route`, and come out as edits. */
export class InkCanvas implements PageSource {
  readonly editor: Editor;
  readonly viewport: Viewport;
  readonly contacts: ContactTracker;
  readonly follower: WritingFollower;
  private readonly driver: ToolDriver;
  private readonly router: PointerRouter;
  private readonly overlayListeners = new Set<() => void>();
  private fingerDraw: FingerDraw = false;
  private tapsType = false;

  constructor(
    readonly draft: Draft,
    place: ViewPlace,
    private readonly delegate: CanvasDelegate,
  ) {
    this.editor = new Editor(
      draft,
      () => delegate.newBlockId(),
      (places) => this.bringIntoView(places),
    );
    this.viewport = createViewport(
      initialViewportState(
        { content: contentOf(draft), sheetHeight: SHEET_HEIGHT, bottomInset: BOTTOM_INSET },
        place,
      ),
    );
    const { send, state } = this.viewport;
    this.follower = new WritingFollower(this.viewport);
    this.driver = new ToolDriver(this.editor, this.viewport, this.follower, delegate, () =>
      this.overlayChanged(),
    );
    const { begin, confirmed, extend, finish, abandon, lifted } = this.driver;
    this.router = new PointerRouter(
      {
        begin,
        confirmed,
        extend,
        finish,
        abandon,
        lifted,
        jobOf: (kind) => this.jobOf(kind),
        tap: (point) => this.tap(point),
      },
      {
        send,
        touched: () => send({ type: 'pageTouched' }),
        grabsThumb: (landing) => grabsThumb(state.get(), landing),
      },
      new RulerDrag(delegate, () => state.get().layout.window),
    );
    this.contacts = this.router.contacts;
    this.editor.status.subscribe(() => this.overlayChanged());
    let { sheetCount } = draft;
    this.onStrokeChanged(() => {
      this.follower.cancel();
      if (draft.sheetCount === sheetCount) return;
      if (draft.sheetCount > sheetCount) delegate.sheetAdded();
      sheetCount = draft.sheetCount;
      this.viewport.send({ type: 'setLayout', change: { content: contentOf(draft) } });
    });
  }

  readonly route = (sample: PointerSample): void => {
    if (sample.kind === 'pen') this.delegate.stylusSeen();
    this.router.route(sample);
  };

  /** The whole drawing's ink. Saving does not use it: that goes by edit, and opening by sheet. */
  getData(): Uint8Array {
    return encodeStrokes(this.allStrokes());
  }

  /** Replaces all ink, as one undo step. Throws on a bad blob, and then changes nothing. */
  setData(blob: Uint8Array): void {
    const strokes = decodeStrokes(blob);
    this.editor.perform(group([remove({ strokes: this.allStrokes() }), add({ strokes })]));
  }

  /** Calls `listener` after each change to the drawing, until the returned function is called. */
  onStrokeChanged(listener: () => void): () => void {
    return this.draft.onEdit(listener);
  }

  onOverlayChange(listener: () => void): () => void {
    this.overlayListeners.add(listener);
    return () => this.overlayListeners.delete(listener);
  }

  setFingerDraw(fingerDraw: FingerDraw): void {
    this.fingerDraw = fingerDraw;
    this.sendOptions();
  }

  setKeyboardMode(on: boolean): void {
    this.tapsType = on;
    if (!on && this.editor.status.getState().typing) this.editor.commit();
    this.sendOptions();
  }

  /** Where the writer last wrote, if that is in view: the place that a change of zoom keeps. */
  writingSpot(): ScreenPoint | undefined {
    const { camera, layout } = this.viewport.state.get();
    const spot = this.driver.lastWritten && toScreen(camera, this.driver.lastWritten);
    const inView =
      spot &&
      spot.screenX > 0 &&
      spot.screenX < layout.window.width &&
      spot.screenY > 0 &&
      spot.screenY < layout.window.height;
    return inView ? spot : undefined;
  }

  /** Opens a text block with no tap to say where. */
  typeInView(): void {
    const region = commonBox(pageBox(this.draft.sheetCount), this.driver.view);
    this.editor.typeAt(nextTypingSpot(this.draft.marksIn(region), region));
  }

  paste(marks: Marks): void {
    this.editor.addCopies(marks, shiftIntoView(marks, this.driver.view));
  }

  /** Ends the stroke in hand, as the app is about to stop. */
  flush(): void {
    this.router.interrupt();
    this.follower.cancel();
  }

  /** Writing must not come or go unseen: shows all of a change, or some if it is too large. */
  private bringIntoView(places: Box[]): void {
    const view = this.driver.view;
    const shows = ({ left, top, right, bottom }: Box) =>
      boxHolds(view, { x: (left + right) / 2, y: (top + bottom) / 2 });
    if (places.every(shows)) return;
    const all = joinBoxes(places);
    const fits =
      all.right - all.left <= view.right - view.left &&
      all.bottom - all.top <= view.bottom - view.top;
    if (fits || !places.some((place) => boxesOverlap(place, view)))
      this.viewport.send({ type: 'reveal', region: fits ? all : places[0]! });
  }

  private allStrokes() {
    return this.draft.marksIn(pageBox(this.draft.sheetCount)).strokes;
  }

  private jobOf(kind: PointerKind): PointerJob {
    if (kind !== 'touch' || this.fingerDraw === true) return this.tapsType ? 'drawOrTap' : 'draw';
    return this.fingerDraw && !this.tapsType ? 'drawOrTap' : 'tap';
  }

  private sendOptions(): void {
    const oneFingerScrolls = this.jobOf('touch') === 'tap';
    const doubleTapZooms = this.fingerDraw !== true && !this.tapsType;
    this.viewport.send({ type: 'setOptions', change: { oneFingerScrolls, doubleTapZooms } });
  }

  private overlayChanged(): void {
    this.overlayListeners.forEach((listener) => listener());
  }

  private tap(point: ScreenPoint): void {
    if (!this.tapsType || this.viewport.state.get().stoppedFling) return;
    const spot = typingSpotOf(toPage(this.driver.camera, point), this.draft);
    this.driver.lastWritten = spot;
    this.editor.typeAt(spot);
  }
}
