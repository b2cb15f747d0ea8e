import { clamp } from '@/geometry/clamp';

/**
 * Fits the browser's page, dialogs included, to the room that the on-screen keyboard leaves.
 * Safari does not resize a page for its keyboard: it shrinks and pans only the visual viewport.
 */
export function keepAboveKeyboard(viewport: VisualViewport): void {
  const fit = () => {
    const room = Math.round(viewport.height * viewport.scale);
    const covered = Math.max(0, document.documentElement.clientHeight - room);
    Object.assign(document.body.style, {
      height: `calc(100% - ${covered}px)`,
      // A transform also makes the body the frame of fixed elements, which dialogs are.
      transform: covered > 0 ? `translateY(${clamp(viewport.pageTop, 0, covered)}px)` : '',
    });
  };
  viewport.addEventListener('scroll', fit);
  viewport.addEventListener('resize', () => {
    fit();
    // The editor's textarea is left out, since the camera brings its caret into view.
    document.querySelector('input:focus')?.scrollIntoView({ block: 'nearest' });
  });
}
