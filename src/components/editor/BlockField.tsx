import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextStyle } from 'react-native';
import Animated from 'react-native-reanimated';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { EditorStatus } from '@/notebook/editor';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { ROW_HEIGHT } from '@/notebook/paper';
import { layOutText } from '@/notebook/text/layout';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { caretBox } from '@/notebook/textBlocks';

interface BlockFieldProps {
  canvas: InkCanvas;
  typing: NonNullable<EditorStatus['typing']>;
  pageColor: PageColor;
}

/** The platform's text field, lying exactly where the page will paint the block. */
export function BlockField({
  canvas: { editor, viewport },
  typing: { block, firstCaret },
  pageColor,
}: BlockFieldProps) {
  const { t } = useTranslation();
  const placement = usePagePlacement(viewport, block.x, block.y);
  const caret = useRef(firstCaret);
  // Controlled only until it takes hold, since a controlled selection breaks input methods.
  const [selection, setSelection] = useState<{ start: number; end: number } | undefined>({
    start: firstCaret,
    end: firstCaret,
  });
  // A system font may wrap other scripts onto more rows than the layout estimates.
  const [contentHeight, setContentHeight] = useState(0);
  const windowHeight = useViewportValue(viewport, (state) => state.stage.window.height, 0);

  const showCaret = () => {
    const current = editor.status.getState().typing;
    if (current) viewport.send({ type: 'reveal', region: caretBox(current.block, caret.current) });
  };
  // eslint-disable-next-line react-hooks/exhaustive-deps -- only new text or a keyboard moves the caret
  useEffect(showCaret, [block.text, windowHeight]);

  const look = PAGE_LOOKS[pageColor];
  const height = Math.max(layOutText(block).length * ROW_HEIGHT, contentHeight);
  return (
    <Animated.View style={[styles.frame, { outlineColor: look.selection }, placement]}>
      <TextInput
        testID="text-field"
        aria-label={t('editor.typedText')}
        multiline
        autoFocus
        allowFontScaling={false}
        scrollEnabled={false}
        textBreakStrategy="simple"
        disableFullscreenUI
        // Some browsers send text to a server to check its spelling.
        spellCheck={Platform.OS !== 'web'}
        value={block.text}
        selection={selection}
        onChangeText={(text) => {
          caret.current += text.length - block.text.length;
          setSelection(undefined);
          editor.changeBlock({ text });
        }}
        onSelectionChange={({ nativeEvent }) => {
          const { start, end } = nativeEvent.selection;
          setSelection(undefined);
          caret.current = end;
          if (start === end) showCaret();
        }}
        onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
        style={[
          styles.field,
          AS_THE_PAGE_LAYS_IT_OUT,
          { width: block.width, height, fontSize: block.fontSize, color: look.ink.default },
        ]}
      />
    </Animated.View>
  );
}

const AS_THE_PAGE_LAYS_IT_OUT = Platform.select({
  web: {
    fontKerning: 'none',
    fontVariantLigatures: 'none',
    textRendering: 'geometricPrecision',
    overflow: 'hidden',
    touchAction: 'none',
    userSelect: 'text',
    outlineStyle: 'none',
  } as unknown as TextStyle,
  default: { fontVariant: ['no-common-ligatures'] },
} satisfies Record<string, TextStyle>);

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
  field: {
    padding: 0,
    paddingTop: 0,
    fontFamily: PAGE_FONT,
    lineHeight: ROW_HEIGHT,
    textAlign: 'left',
    textAlignVertical: 'top',
    includeFontPadding: false,
  },
});
