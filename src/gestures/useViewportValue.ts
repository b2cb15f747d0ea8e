import { useEffect, useEffectEvent, useState } from 'react';
import type { Steering } from '@/viewport/steeringState';
import type { Viewport } from './viewport';

/** One plain value from the camera, which renders only its reader, and only when it changes. */
export function useViewportValue<Value>(
  viewport: Viewport,
  read: (state: Steering) => Value,
  initial: Value,
): Value {
  const [value, setValue] = useState(initial);
  const update = useEffectEvent(() => setValue(read(viewport.state.get())));
  useEffect(() => {
    const listener = () => update();
    listener();
    return viewport.subscribe(listener);
  }, [viewport]);
  return value;
}
