import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { ViewportState } from '@/viewport/camera/state';
import type { Viewport } from './viewport';

/** One plain value from the camera, which renders only its reader, and only when it changes. */
export function useViewportValue<Value>(
  viewport: Viewport,
  read: (state: ViewportState, last: Value) => Value,
  initial: Value,
): Value {
  // A store renders in the frame that moves the page. React's state would cost a frame of its own.
  const [value] = useState(() => createStore(() => initial));
  const update = useEffectEvent(() =>
    value.setState((last) => read(viewport.state.get(), last), true),
  );
  useEffect(() => {
    const listener = () => update();
    listener();
    return viewport.subscribe(listener);
  }, [viewport]);
  return useStore(value);
}
