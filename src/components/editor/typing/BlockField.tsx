import { useCallback, useEffect } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { FieldOnPage } from '@/components/viewport/FieldOnPage';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { MovingView } from '@/gestures/MovingView';
import type { TextBlock } from '@/notebook/document/marks';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { ROW_HEIGHT } from '@/notebook/paper';
import { caretBox } from '@/notebook/text/caret';
import { blockBounds } from '@/notebook/text/layout';
import { isReadableAt } from '@/notebook/text/readability';
import { restingPlace } from '@/viewport/camera/state';
import { PageTextInput } from './PageTextInput';
import { useBlockInput, type OpenBlockProps } from './useBlockInput';

/** On a page that is wider than the window, this much shows on each side of the caret. */
const CARET_CONTEXT = 24;

/** The platform's text field, lying exactly where the page will paint the block. */
export function BlockField(props: OpenBlockProps) {
  const { viewport } = props.canvas;
  const { block } = props.typing;
  const { x, y, width, fontSize } = block;
  const place = usePagePlacement(x, y);
  useEffect(() => {
    const state = viewport.state.get();
    if (!isReadableAt({ fontSize }, restingPlace(state).zoomScale) && !state.options.zoomLocked)
      viewport.send({ type: 'showView', mode: 'actual' });
  }, [viewport, fontSize]);
  const reveal = useCallback(
    (current: TextBlock, offset: number) => {
      const box = caretBox(current, offset);
      const state = viewport.state.get();
      const shown = state.layout.window.width / restingPlace(state).zoomScale;
      // From the start of the line, whenever that fits in the window too.
      const fits = box.right + 2 * CARET_CONTEXT - current.x < shown;
      const left = fits ? current.x : box.left - CARET_CONTEXT;
      viewport.send({ type: 'reveal', region: { ...box, left, right: box.right + CARET_CONTEXT } });
    },
    [viewport],
  );
  const { style, ...input } = useBlockInput(props, reveal);

  const outlineColor = PAGE_LOOKS[props.pageColor].selection;
  // A system font may wrap other scripts onto more rows than the layout estimates.
  const minHeight = blockBounds(block).bottom - y;
  return (
    <MovingView follows={viewport.state} place={place} style={[styles.frame, { outlineColor }]}>
      <FieldOnPage viewport={viewport}>
        <PageTextInput
          {...input}
          style={[style, styles.field, { width, minHeight, fontSize, lineHeight: ROW_HEIGHT }]}
        />
      </FieldOnPage>
    </MovingView>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: 0,
    top: 0,
    transformOrigin: '0px 0px',
    outlineWidth: 1,
    outlineStyle: 'dashed',
    outlineOffset: 3,
  },
  // A browser would take a swipe on it from the camera.
  field: { touchAction: 'none' } as TextStyle,
});
