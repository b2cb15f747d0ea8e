import { toPage } from '@/viewport/camera/camera';
import { fingerReach, isOnThumb } from '@/viewport/camera/scrollThumb';
import type { ViewportState } from '@/viewport/camera/state';
import { GUTTER } from '@/viewport/camera/views';
import type { PointerSample } from '@/viewport/input/pointer';

/** A mouse or a pen must land right on the scroll indicator, and a pen off the paper too. */
export function grabsThumb(state: ViewportState, landing: PointerSample): boolean {
  if (landing.kind === 'touch') return isOnThumb(state, landing, fingerReach(state));
  const onPaper = toPage(state.camera, landing).x <= state.layout.content.width;
  return isOnThumb(state, landing, GUTTER) && !(landing.kind === 'pen' && onPaper);
}
