import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { BitmapMaker } from '../bitmapContract';
import { PageRenderer } from './pageRenderer';
import type { Frame, PageViewProps } from '../pageViewContract';

/** Runs a renderer for as long as its view is mounted. */
export function usePageRenderer<Image>(
  { source, paper, pageColor }: PageViewProps,
  maker: BitmapMaker<Image>,
  show: (frame: Frame<Image>) => void,
): RefObject<PageRenderer<Image> | null> {
  const renderer = useRef<PageRenderer<Image>>(null);
  const showFrame = useEffectEvent(show);
  const currentStyle = useEffectEvent(() => ({ paper, pageColor }));
  useEffect(() => {
    const started = new PageRenderer(source, currentStyle(), maker, (frame) => showFrame(frame));
    renderer.current = started;
    return () => started.dispose();
  }, [source, maker]);
  useEffect(() => renderer.current?.restyle({ paper, pageColor }), [paper, pageColor]);
  return renderer;
}
