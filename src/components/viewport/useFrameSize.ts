import { useCallback, useEffect, useRef } from 'react';
import { Platform, type LayoutChangeEvent, type View } from 'react-native';
import type { Viewport } from '@/gestures/viewport';
import type { Size } from '@/viewport/camera/camera';

/** Props for a view that tells a camera its size. */
export function useFrameSize(viewport: Viewport) {
  const ref = useRef<View & HTMLElement>(null);
  const resize = useCallback(
    ({ width, height }: Size) => {
      // A screen that is covered by another has no size, and must not lose its place.
      if (width > 0 && height > 0)
        viewport.send({ type: 'setLayout', change: { window: { width, height } } });
    },
    [viewport],
  );
  // A browser reports the first layout only after a frame, which would show no page.
  const measured = useRef<Size>(null);
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    measured.current = { width: ref.current!.offsetWidth, height: ref.current!.offsetHeight };
    resize(measured.current);
  }, [resize]);
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const known = measured.current;
    measured.current = null;
    // Telling the camera again would end a gesture that has begun since.
    if (layout.width !== known?.width || layout.height !== known.height) resize(layout);
  };
  return { ref, onLayout };
}
