import { useEffect, useState } from 'react';

/** Follows a value one frame behind. A deferred value would wait for the whole chapter's text. */
export function useFrameLate<Value>(value: Value): Value {
  const [late, setLate] = useState(value);
  useEffect(() => {
    if (late === value) return;
    const frame = requestAnimationFrame(() => setLate(value));
    return () => cancelAnimationFrame(frame);
  }, [late, value]);
  return late;
}
