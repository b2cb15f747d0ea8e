import { useEffect, useRef, type CSSProperties } from 'react';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { bitmaps } from './bitmaps.web';
import { DomScreen } from './dom/domScreen';
import { onLostPixels } from './dom/lostPixels';
import type { PageViewProps } from './pageViewContract';
import { usePageRenderer } from './tiles/usePageRenderer';

export function PageView(props: PageViewProps) {
  const { viewport } = props.source;
  const root = useRef<HTMLDivElement>(null);
  const screen = useRef<DomScreen>(null);
  useEffect(() => {
    const opened = new DomScreen(root.current!);
    screen.current = opened;
    const unsubscribe = viewport.subscribe(() => opened.follow(viewport.state.get()));
    return () => {
      unsubscribe();
      opened.dispose();
    };
  }, [viewport]);
  const renderer = usePageRenderer(props, bitmaps, (frame) =>
    screen.current?.show(frame, viewport.state.get()),
  );
  useEffect(() => {
    const mounted = new AbortController();
    onLostPixels(() => {
      screen.current?.overlay.hide();
      renderer.current?.repaint();
    }, mounted.signal);
    return () => mounted.abort();
  }, [renderer]);
  const colors = { '--page': PAGE_LOOKS[props.pageColor].page, '--desk': props.deskColor };
  return <div ref={root} aria-hidden style={{ ...DESK, ...colors }} />;
}

const DESK: CSSProperties = {
  position: 'absolute',
  inset: 0,
  contain: 'strict',
  pointerEvents: 'none',
  background: 'var(--desk)',
};
