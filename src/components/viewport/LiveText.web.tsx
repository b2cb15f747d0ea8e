import { useLayoutEffect, useRef } from 'react';
import type { LiveTextProps } from './liveTextContract';

export function LiveText({ viewport, read }: LiveTextProps) {
  const element = useRef<HTMLSpanElement>(null);
  useLayoutEffect(() => {
    const text = new Text(read(viewport.state.get()));
    element.current!.replaceChildren(text);
    return viewport.subscribe(() => {
      const now = read(viewport.state.get());
      if (text.data !== now) text.data = now;
    });
  }, [viewport, read]);
  return <span ref={element} />;
}
