import { useViewportValue } from '@/gestures/useViewportValue';
import type { LiveTextProps } from './liveTextContract';

export function LiveText({ viewport, read }: LiveTextProps) {
  return useViewportValue(viewport, read, '');
}
