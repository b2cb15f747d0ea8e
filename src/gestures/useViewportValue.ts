import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { throttled } from '@/platform/scheduling/throttled';
import { isMoving, type ViewportState } from '@/viewport/camera/state';
import type { Viewport } from './viewport';

/** One plain value from the camera, which renders only its reader, and only when it changes. */
export function useViewportValue<Value>(
  viewport: Viewport,
  read: (state: ViewportState, last: Value) => Value,
  initial: Value,
  { delayWhileMoving = 0 } = {},
): Value {
  // A store renders in the frame that moves the page. React's state would cost a frame of its own.
  const [value] = useState(() => createStore(() => initial));
  const update = useEffectEvent(() =>
    value.setState((last) => read(viewport.state.get(), last), true),
  );
  useEffect(() => {
    update();
    const delayed = throttled(delayWhileMoving, () => update());
    return viewport.subscribe(() =>
      delayWhileMoving && isMoving(viewport.state.get()) ? delayed.request() : update(),
    );
  }, [viewport, delayWhileMoving]);
  return useStore(value);
}
