import type { ReactNode } from 'react';
import type { PointerSample } from '@/viewport/input/pointer';
import type { Viewport } from './viewport';

export interface PointerSurfaceProps {
  viewport: Viewport;
  /** Hears every pointer, and picks those that move the camera. Without it they all do. */
  onPointer?: (sample: PointerSample) => void;
  children: ReactNode;
  /** Lies over the surface and takes its own pointers. */
  controls?: ReactNode;
}
