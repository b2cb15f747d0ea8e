import type { ReactNode } from 'react';
import type { PointerSample } from '@/viewport/input/pointerRouter';
import type { Viewport } from './viewport';

export interface PointerSurfaceProps {
  viewport: Viewport;
  /** Hears every pointer. Without it nothing draws, so a pen or mouse pans like a finger. */
  onPointer?: (sample: PointerSample) => void;
  children: ReactNode;
  /** Lies over the surface and takes its own pointers. */
  controls?: ReactNode;
}
