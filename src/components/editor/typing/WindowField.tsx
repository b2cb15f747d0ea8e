import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { coverLanding } from '@/components/common/secondTap';
import { clamp } from '@/geometry/clamp';
import type { TextBlock } from '@/notebook/document/marks';
import { PAGE_LOOKS } from '@/notebook/pageColors';
import { ROW_HEIGHT } from '@/notebook/paper';
import { caretBox } from '@/notebook/text/caret';
import { blockBounds, joinParagraphs, paragraphsOf } from '@/notebook/text/layout';
import { SPACING, typeScale } from '@/theme/metrics';
import type { Size } from '@/viewport/camera/camera';
import { PageTextInput } from './PageTextInput';
import { useBlockInput, type OpenBlockProps } from './useBlockInput';

const { fontSize } = typeScale.body;

/** The open block in front of the page, wrapped to the window so that no line runs out of it. */
export function WindowField(props: OpenBlockProps) {
  const { t } = useTranslation();
  const { viewport } = props.canvas;
  const look = PAGE_LOOKS[props.pageColor];
  const { fontScale, ...app } = useWindowDimensions();
  const [size, setSize] = useState<Size>(app);
  const scroller = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const width = size.width - 2 * SPACING;
  useLayoutEffect(coverLanding, []);

  const rewrapped = useCallback(
    (block: TextBlock) =>
      joinParagraphs({ ...block, y: 0, width: width / fontScale, fontSize }, paragraphsOf(block)),
    [width, fontScale],
  );
  const reveal = useCallback(
    (block: TextBlock, offset: number) => {
      // The page follows too, and so is at the same place when the field closes.
      viewport.send({ type: 'reveal', region: caretBox(block, offset) });
      const { top, bottom } = caretBox(rewrapped(block), offset);
      const least = (bottom + ROW_HEIGHT) * fontScale + 2 * SPACING - size.height;
      const y = clamp(scrolled.current, least, top * fontScale);
      if (y !== scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    },
    [viewport, rewrapped, fontScale, size.height],
  );
  const { style, ...input } = useBlockInput(props, reveal);

  const textHeight = blockBounds(rewrapped(props.typing.block)).bottom * fontScale;
  const minHeight = Math.max(textHeight, size.height - 2 * SPACING);
  const type = { fontSize: fontSize * fontScale, lineHeight: ROW_HEIGHT * fontScale };
  return (
    <ScrollView
      ref={scroller}
      testID="text-window"
      keyboardShouldPersistTaps="always"
      scrollEventThrottle={16}
      style={[StyleSheet.absoluteFill, { backgroundColor: look.page }]}
      contentContainerStyle={styles.margins}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
    >
      <PageTextInput
        {...input}
        placeholder={t('editor.typeHere')}
        placeholderTextColor={look.selection}
        style={[style, type, { width, minHeight }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ margins: { padding: SPACING } });
