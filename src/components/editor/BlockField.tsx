import { useCallback, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import Animated from 'react-native-reanimated';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { FieldOnPage } from '@/components/viewport/FieldOnPage';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { EditorStatus } from '@/notebook/editor/editor';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { ROW_HEIGHT } from '@/notebook/paper';
import { layOutText } from '@/notebook/text/layout';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { BLOCK_LIMIT, caretBox, withPlainMarks } from '@/notebook/editor/textBlocks';
import { indented, type TextRange } from '@/notebook/text/indent';
import { showToast } from '@/store/toast';
import { PageTextInput } from './PageTextInput';

interface BlockFieldProps {
  canvas: InkCanvas;
  typing: NonNullable<EditorStatus['typing']>;
  pageColor: PageColor;
}

/** The platform's text field, lying exactly where the page will paint the block. */
export function BlockField({
  canvas: { editor, viewport },
  typing: { block, placedCaret },
  pageColor,
}: BlockFieldProps) {
  const { t } = useTranslation();
  const placement = usePagePlacement(viewport, block.x, block.y);
  const field = useRef<TextInput>(null);
  const caret = useRef(placedCaret.end);
  // Controlled only until it takes hold, since a controlled selection breaks input methods.
  const [selection, setSelection] = useState<TextRange | undefined>(placedCaret);
  const [lastPlaced, setLastPlaced] = useState(placedCaret);
  if (lastPlaced !== placedCaret) {
    setLastPlaced(placedCaret);
    setSelection(placedCaret);
  }
  useEffect(() => void (caret.current = placedCaret.end), [placedCaret]);
  // Undo and the handles take the focus when clicked, and typing must go on after them.
  useEffect(() => field.current?.focus(), [block]);
  const room = useViewportValue(
    viewport,
    ({ layout }) => `${layout.window.height} ${layout.content.height}`,
    '',
  );

  const showCaret = useCallback(() => {
    const current = editor.status.getState().typing;
    if (current) viewport.send({ type: 'reveal', region: caretBox(current.block, caret.current) });
  }, [editor, viewport]);
  // Also when a keyboard takes room away, or a new sheet gives more.
  useEffect(showCaret, [showCaret, block.text, room]);

  /** `range` is for text that the field did not make itself, which would send its caret to the end. */
  const changeText = (text: string, range?: TextRange) => {
    if (text.length > BLOCK_LIMIT)
      return showToast(t('editor.textTooLong', { limit: BLOCK_LIMIT.toLocaleString('en') }));
    const end = range?.end ?? caret.current + text.length - block.text.length;
    const plain = withPlainMarks(text);
    caret.current = end;
    setSelection(plain === text ? range : { start: end, end });
    editor.changeBlock({ text: plain }, end);
  };
  const indentOnTab = (press: TextInputKeyPressEvent) => {
    const event = press as unknown as KeyboardEvent<HTMLTextAreaElement>;
    if (event.key !== 'Tab' || event.shiftKey || event.nativeEvent.isComposing) return;
    event.preventDefault();
    const { value, selectionStart: start, selectionEnd: end } = event.currentTarget;
    const { text, ...range } = indented(value, { start, end });
    changeText(text, range);
  };

  const look = PAGE_LOOKS[pageColor];
  // A system font may wrap other scripts onto more rows than the layout estimates.
  const minHeight = layOutText(block).length * ROW_HEIGHT;
  return (
    <Animated.View style={[styles.frame, { outlineColor: look.selection }, placement]}>
      <FieldOnPage viewport={viewport}>
        <PageTextInput
          ref={field}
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
          onChangeText={changeText}
          // iOS types the tab itself, and Android does not report the key.
          onKeyPress={Platform.OS === 'web' ? indentOnTab : undefined}
          onSelectionChange={({ nativeEvent }) => {
            const { start, end } = nativeEvent.selection;
            setSelection(undefined);
            caret.current = end;
            if (start === end) showCaret();
          }}
          style={[
            styles.field,
            { width: block.width, minHeight, fontSize: block.fontSize, color: look.ink.default },
          ]}
        />
      </FieldOnPage>
    </Animated.View>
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
