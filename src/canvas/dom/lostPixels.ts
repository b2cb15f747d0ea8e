/** Calls `listener` whenever the browser may have dropped its canvases' pixels, until `signal` aborts. */
export function onLostPixels(listener: () => void, signal: AbortSignal): void {
  // Only a 2D context that has been drawn on is told, and the tiles have none.
  const context = document.createElement('canvas').getContext('2d')!;
  const draw = () => context.fillRect(0, 0, 1, 1);
  draw();
  context.canvas.addEventListener('contextrestored', draw);
  context.canvas.addEventListener('contextrestored', listener, { signal });
  // Safari tells nothing, and takes the memory of tabs that are hidden.
  document.addEventListener('visibilitychange', () => document.hidden || listener(), { signal });
}
