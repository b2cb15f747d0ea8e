import type { ScreenPoint } from '@/viewport/camera/camera';
import type { PointerSample } from '@/viewport/input/pointer';
import { domSample } from './domSample';
import type { PointerSurfaceProps } from './pointerSurfaceContract';

const ERASER_BUTTON = 5;
const WHEEL_LINE = 32;
/** A mouse wheel's notch is far larger than a trackpad's step, and would zoom too much at once. */
const LARGEST_ZOOM_STEP = 22;

const isField = (target: EventTarget | null) => target instanceof HTMLTextAreaElement;

/** Feeds a browser's pointers and wheel to the camera and to `onPointer`, until `signal` aborts. */
export function listenToPointers(
  surface: HTMLElement,
  { viewport, onPointer }: Pick<PointerSurfaceProps, 'viewport' | 'onPointer'>,
  signal: AbortSignal,
): void {
  const frame = surface.parentElement!;
  const options = { signal, passive: false };
  const pressed = new Set<number>();
  let corner = surface.getBoundingClientRect();
  const pointOf = (event: MouseEvent): ScreenPoint => ({
    screenX: event.clientX - corner.left,
    screenY: event.clientY - corner.top,
  });

  const sendToCamera = (phase: PointerSample['phase'], event: PointerEvent) => {
    const { pointerId: id, timeStamp: time } = event;
    const touch = { id, ...pointOf(event) };
    if (phase === 'down' && !onPointer) viewport.send({ type: 'touchDown', touch, time });
    else if (phase === 'move') viewport.send({ type: 'touchesMove', touches: [touch], time });
    else if (phase === 'up' || phase === 'cancel')
      viewport.send({ type: phase === 'up' ? 'touchUp' : 'touchCancel', id, time });
  };
  const report = (phase: PointerSample['phase'], event: PointerEvent) => {
    const { id, kind } = domSample(event, phase);
    const batch = phase === 'move' ? (event.getCoalescedEvents?.() ?? []) : [];
    for (const sample of batch.length > 0 ? batch : [event]) {
      onPointer?.({
        ...domSample(sample, phase),
        id,
        kind,
        ...pointOf(sample),
        pressure: kind === 'pen' ? sample.pressure : 0,
        eraser: event.button === ERASER_BUTTON,
      });
    }
    sendToCamera(phase, event);
  };

  surface.addEventListener(
    'pointerdown',
    (event) => {
      const selectsText = isField(event.target) && event.pointerType === 'mouse';
      if ((event.button !== 0 && event.button !== ERASER_BUTTON) || selectsText) return;
      if (!isField(event.target)) event.preventDefault();
      corner = surface.getBoundingClientRect();
      pressed.add(event.pointerId);
      report('down', event);
    },
    options,
  );
  // On the window, so that a stroke may run past the surface or outlive the field it began on.
  window.addEventListener(
    'pointermove',
    (event) => {
      if (pressed.has(event.pointerId) && event.buttons === 0 && pressed.delete(event.pointerId))
        report('cancel', event);
      if (pressed.has(event.pointerId)) report('move', event);
      else if (event.pointerType === 'pen') report('hover', event);
    },
    { signal, capture: true },
  );
  for (const [type, phase] of [
    ['pointerup', 'up'],
    ['pointercancel', 'cancel'],
  ] as const) {
    window.addEventListener(
      type,
      (event) => pressed.delete(event.pointerId) && report(phase, event),
      { signal, capture: true },
    );
  }

  // A long press would open a menu, a tap would take the focus, and Safari would zoom the page or
  // give the Pencil's strokes to Scribble.
  for (const type of ['contextmenu', 'touchstart', 'touchmove', 'touchend', 'gesturestart']) {
    surface.addEventListener(
      type,
      (event) => isField(event.target) || !event.cancelable || event.preventDefault(),
      options,
    );
  }
  frame.addEventListener(
    'wheel',
    (event) => {
      event.preventDefault();
      const unit = event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : WHEEL_LINE;
      const [across, down] = [event.deltaX * unit, event.deltaY * unit];
      // Some systems turn a wheel sideways for Shift themselves, and the rest leave it to the page.
      const by = event.shiftKey
        ? { screenX: across || down, screenY: 0 }
        : { screenX: across, screenY: down };
      if (!event.ctrlKey && !event.metaKey) return viewport.send({ type: 'scrollBy', by });
      corner = surface.getBoundingClientRect();
      const step = Math.sign(down) * Math.min(Math.abs(down), LARGEST_ZOOM_STEP);
      viewport.send({ type: 'zoomByFactor', factor: Math.exp(-step / 100), about: pointOf(event) });
    },
    options,
  );
}
