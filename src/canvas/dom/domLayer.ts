import type { PagePoint } from '@/geometry/box';
import type { Camera } from '@/viewport/camera/camera';
import { pixelAligned } from '../placement';

/** An element that holds pixels of the page, from `origin` on. */
export interface Layer {
  element: HTMLElement;
  origin: PagePoint;
  density: number;
}

export const MOVABLE = 'position:absolute;left:0;top:0;transform-origin:0 0;will-change:transform';

export function placeLayer({ element, origin, density }: Layer, camera: Camera): void {
  const { screenX, screenY } = pixelAligned(camera, origin, devicePixelRatio);
  element.style.transform = `translate(${screenX}px,${screenY}px) scale(${camera.scale / density})`;
  // Pixels that lie on the screen's own need no smoothing, which triples the compositor's work.
  element.style.imageRendering = density === camera.scale * devicePixelRatio ? 'pixelated' : '';
}
