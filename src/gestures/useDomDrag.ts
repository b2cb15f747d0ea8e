import { useEffect, useEffectEvent, useRef } from 'react';
import type { View } from 'react-native';
import type { ScreenPoint } from '@/viewport/camera/camera';

interface DomDrag {
  start?(): void;
  move?(by: ScreenPoint): void;
  /** With the whole travel, unless the browser or a second pointer cut the drag short. */
  end(by?: ScreenPoint): void;
}

/** A ref for a view, which follows one pointer from its landing there to wherever it lifts. */
export function useDomDrag(touchAction: 'none' | 'pan-y', drag: DomDrag) {
  const area = useRef<View & HTMLElement>(null);
  const landing = useRef<PointerEvent>(null);
  const hear = useEffectEvent((event: PointerEvent) => {
    const first = landing.current;
    const end = (by?: ScreenPoint) => {
      landing.current = null;
      drag.end(by);
    };
    if (event.type === 'pointerdown') {
      if (first) return end();
      if (event.button !== 0) return;
      landing.current = event;
      return drag.start?.();
    }
    if (event.pointerId !== first?.pointerId) return;
    const by = { screenX: event.clientX - first.clientX, screenY: event.clientY - first.clientY };
    if (event.type === 'pointermove') drag.move?.(by);
    else end(event.type === 'pointerup' ? by : undefined);
  });
  useEffect(() => {
    const element = area.current!;
    Object.assign(element.style, { touchAction, userSelect: 'none', webkitUserSelect: 'none' });
    const listening = new AbortController();
    const options = { signal: listening.signal, capture: true };
    const listener = (event: PointerEvent) => hear(event);
    element.addEventListener('pointerdown', listener, options);
    for (const type of ['pointermove', 'pointerup', 'pointercancel'] as const)
      window.addEventListener(type, listener, options);
    return () => listening.abort();
  }, [touchAction]);
  return area;
}
