import { useEffect, useRef, type CSSProperties } from 'react';
import type { PointerSurfaceProps } from './pointerSurfaceContract';
import { listenToPointers } from './domPointers';

export function PointerSurface({ viewport, onPointer, children, controls }: PointerSurfaceProps) {
  const surface = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const listening = new AbortController();
    listenToPointers(surface.current!, { viewport, onPointer }, listening.signal);
    return () => listening.abort();
  }, [viewport, onPointer]);
  return (
    <div style={FILL}>
      <div
        ref={surface}
        data-pointer-surface
        style={{ ...FILL, cursor: onPointer ? 'crosshair' : 'grab' }}
      >
        {children}
      </div>
      {controls}
    </div>
  );
}

// Clipped, not hidden: a browser would scroll a hidden overflow to show the caret.
const FILL: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};
