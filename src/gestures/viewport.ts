import { reduceViewport, type ViewportEvent } from '@/viewport/camera/reducer';
import type { ViewportState } from '@/viewport/camera/state';
import type { LiveValue } from './contracts';
import { createLiveValue, onAppThread, onUiThread } from './uiThread';

const ONE_FRAME_MS = 16;

/** A running camera. On a device its state lives on the UI thread. */
export interface Viewport {
  state: LiveValue<ViewportState>;
  /** A worklet, for callers that are already on the UI thread. */
  dispatch(event: ViewportEvent): void;
  send(event: ViewportEvent): void;
  /** Tells React Native's thread of each change, until the returned function is called. */
  subscribe(listener: () => void): () => void;
}

export function createViewport(opening: ViewportState): Viewport {
  const state = createLiveValue(opening);
  const ticking = createLiveValue(false);
  const listeners = new Set<() => void>();
  const announce = () => listeners.forEach((listener) => listener());

  const dispatch = (event: ViewportEvent) => {
    'worklet';
    const apply = (next: ViewportEvent) => {
      const before = state.get();
      const after = reduceViewport(before, next);
      // Each change redraws the canvas, and a resting hand sends events all the time.
      if (after === before) return;
      state.set(after);
      onAppThread(announce);
    };
    const awaitFrame = (previous: number | null) => {
      const { animation, gesture } = state.get();
      ticking.set(Boolean(animation ?? gesture?.lag));
      if (!ticking.get()) return;
      requestAnimationFrame((now) => {
        apply({ type: 'tick', elapsed: previous === null ? ONE_FRAME_MS : now - previous });
        awaitFrame(now);
      });
    };
    apply(event);
    if (!ticking.get()) awaitFrame(null);
  };

  return {
    state,
    dispatch,
    send: (event) => onUiThread(dispatch, event),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
