import { useCallback, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { FieldOnPage } from '@/components/viewport/FieldOnPage';
import { usePagePlacement } from '@/components/viewport/usePagePlacement';
import { MovingView } from '@/gestures/MovingView';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { EditorStatus } from '@/notebook/editor/editor';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { ROW_HEIGHT } from '@/notebook/paper';
import { caretBox } from '@/notebook/text/caret';
import { blockBounds } from '@/notebook/text/layout';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { BLOCK_LIMIT } from '@/notebook/editor/textBlocks';
import { indented, type TextRange } from '@/notebook/text/indent';
import { applySplice, spliceBetween } from '@/notebook/text/splice';
import { withPlainMarks } from '@/notebook/text/wordSymbols';
import { showToast } from '@/store/toast';
import { PageTextInput } from './PageTextInput';

/** In layout points. Smaller text is brought to its actual size to be typed in. */
const SMALLEST_READABLE = 11;
/** On a page that is wider than the window, this much shows on each side of the caret. */
const CARET_CONTEXT = 24;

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
  const place = usePagePlacement(block.x, block.y);
  const field = useRef<TextInput>(null);
  const caret = useRef(placedCaret);
  // Controlled only until it takes hold, since a controlled selection breaks input methods.
  const [selection, setSelection] = useState<TextRange | undefined>(placedCaret);
  const [lastPlaced, setLastPlaced] = useState(placedCaret);
  if (lastPlaced !== placedCaret) {
    setLastPlaced(placedCaret);
    setSelection(placedCaret);
  }
  useEffect(() => void (caret.current = placedCaret), [placedCaret]);
  // Undo and the handles take the focus when clicked, and typing must go on after them.
  useEffect(() => field.current?.focus(), [block]);
  const room = useViewportValue(
    viewport,
    ({ layout }) => `${layout.window.height} ${layout.content.height}`,
    '',
  );

  const { fontSize } = block;
  useEffect(() => {
    const { camera, options } = viewport.state.get();
    if (fontSize * camera.scale < SMALLEST_READABLE && !options.zoomLocked)
      viewport.send({ type: 'showView', mode: 'actual' });
  }, [viewport, fontSize]);
  const showCaret = useCallback(() => {
    const current = editor.status.getState().typing;
    if (!current) return;
    const box = caretBox(current.block, caret.current.end);
    const { camera, layout } = viewport.state.get();
    // From the start of the line, whenever that fits in the window too.
    const fits =
      box.right + 2 * CARET_CONTEXT - current.block.x < layout.window.width / camera.scale;
    const left = fits ? current.block.x : box.left - CARET_CONTEXT;
    viewport.send({ type: 'reveal', region: { ...box, left, right: box.right + CARET_CONTEXT } });
  }, [editor, viewport]);
  // Also when a keyboard takes room away, or a new sheet gives more.
  useEffect(showCaret, [showCaret, block.text, room]);

  const refuse = () => {
    setSelection({ ...caret.current });
    showToast(t('editor.textTooLong', { limit: BLOCK_LIMIT.toLocaleString('en') }));
  };
  /** `range` is for text that the field did not make itself, which would send its caret to the end. */
  const changeText = (text: string, composing = false, range?: TextRange) => {
    if (text.length > BLOCK_LIMIT) return refuse();
    const before = caret.current;
    const end = range?.end ?? before.end + text.length - block.text.length;
    const splice = spliceBetween(block.text, text, end);
    // With nothing selected, only an input method replaces text.
    const rewrites = before.start === before.end && splice.cut > 0 && splice.text !== '';
    const plain = withPlainMarks(splice.text);
    const isPlain = plain === splice.text;
    caret.current = range ?? { start: Math.max(end, splice.at), end: Math.max(end, splice.at) };
    setSelection(isPlain ? range : caret.current);
    editor.changeBlock(
      { text: isPlain ? text : applySplice(block.text, { ...splice, text: plain }) },
      caret.current.end,
      composing || rewrites,
    );
  };
  const indentOnTab = (press: TextInputKeyPressEvent) => {
    const event = press as unknown as KeyboardEvent<HTMLTextAreaElement>;
    if (event.key !== 'Tab' || event.shiftKey || event.ctrlKey || event.altKey || event.metaKey)
      return;
    event.preventDefault();
    const { value, selectionStart: start, selectionEnd: end } = event.currentTarget;
    const { text, ...range } = indented(value, { start, end });
    changeText(text, false, range);
  };

  const look = PAGE_LOOKS[pageColor];
  // A system font may wrap other scripts onto more rows than the layout estimates.
  const minHeight = blockBounds(block).bottom - block.y;
  return (
    <MovingView
      follows={viewport.state}
      place={place}
      style={[styles.frame, { outlineColor: look.selection }]}
    >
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
          value={block.text}
          selection={selection}
          onChangeText={changeText}
          // iOS types the tab itself, and Android does not report the key.
          onKeyPress={Platform.OS === 'web' ? indentOnTab : undefined}
          onSelectionChange={({ nativeEvent }) => {
            const { start, end } = nativeEvent.selection;
            // One that has been asked for since the last render has yet to take hold.
            if (selection) setSelection((wanted) => (wanted === selection ? undefined : wanted));
            caret.current = { start, end };
            if (start === end) showCaret();
          }}
          style={[
            styles.field,
            { width: block.width, minHeight, fontSize: block.fontSize, color: look.ink.default },
          ]}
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
  field: {
    padding: 0,
    paddingTop: 0,
    fontFamily: PAGE_FONT,
    lineHeight: ROW_HEIGHT,
    textAlignVertical: 'top',
    includeFontPadding: false,
  },
});
