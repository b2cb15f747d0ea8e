import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { isCramped } from '@/notebook/text/readability';
import { restingPlace } from '@/viewport/camera/state';
import { GUTTER, type ZoomMode } from '@/viewport/camera/views';

/**
 * Whether the open block is typed in the whole window and not on the page. It is settled for each
 * block and view, so that turning the device never replaces the field under an input method.
 */
export function useTypesInWindow({ editor, viewport }: InkCanvas): boolean {
  const [inWindow] = useState(() => createStore(() => false));
  useEffect(() => {
    let settled: { blockId: string; zoomMode: ZoomMode } | null = null;
    const settle = () => {
      const block = editor.status.getState().typing?.block;
      if (!block) {
        settled = null;
        return inWindow.setState(false);
      }
      const state = viewport.state.get();
      const { zoomMode, zoomScale } = restingPlace(state);
      if (block.id === settled?.blockId && (state.gesture || zoomMode === settled.zoomMode)) return;
      settled = { blockId: block.id, zoomMode };
      inWindow.setState(isCramped(block, zoomScale, state.layout.window.width - 2 * GUTTER));
    };
    const subscriptions = [editor.status.subscribe(settle), viewport.subscribe(settle)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [editor, viewport, inWindow]);
  return useStore(inWindow);
}
