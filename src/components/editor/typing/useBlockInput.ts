import { useCallback, useEffect, useRef, useState, type KeyboardEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import type { InkCanvas } from '@/canvas/inkCanvas';
import { useViewportValue } from '@/gestures/useViewportValue';
import type { TextBlock } from '@/notebook/document/marks';
import type { EditorStatus } from '@/notebook/editor/editor';
import { BLOCK_LIMIT } from '@/notebook/editor/textBlocks';
import { PAGE_LOOKS, type PageColor } from '@/notebook/pageColors';
import { indented, type TextRange } from '@/notebook/text/indent';
import { PAGE_FONT } from '@/notebook/text/pageFont';
import { applySplice, spliceBetween } from '@/notebook/text/splice';
import { withPlainMarks } from '@/notebook/text/wordSymbols';
import { showToast } from '@/store/toast';
import type { PageTextInputProps } from './pageTextInputContract';

export interface OpenBlockProps {
  canvas: InkCanvas;
  typing: NonNullable<EditorStatus['typing']>;
  pageColor: PageColor;
}

/** The props of the field that edits the open block. `reveal` brings a place in it into view. */
export function useBlockInput(
  { canvas: { editor, viewport }, typing: { block, placedCaret }, pageColor }: OpenBlockProps,
  reveal: (block: TextBlock, offset: number) => void,
): PageTextInputProps {
  const { t } = useTranslation();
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
  // Another field may take over the block.
  useEffect(() => () => editor.placeCaret(block.id, caret.current), [editor, block.id]);
  // A tap beside the page may have taken the focus, and typing must go on after Undo.
  useEffect(() => field.current?.focus(), [block]);

  const room = useViewportValue(
    viewport,
    ({ layout }) => `${layout.window.height} ${layout.content.height}`,
    '',
  );
  const showCaret = useCallback(() => {
    const current = editor.status.getState().typing;
    if (current) reveal(current.block, caret.current.end);
  }, [editor, reveal]);
  // Also when a keyboard takes room away, or a new sheet gives more.
  useEffect(showCaret, [showCaret, block.text, placedCaret, room]);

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

  return {
    ref: field,
    testID: 'text-field',
    'aria-label': t('editor.typedText'),
    multiline: true,
    autoFocus: true,
    allowFontScaling: false,
    scrollEnabled: false,
    textBreakStrategy: 'simple',
    disableFullscreenUI: true,
    value: block.text,
    selection,
    onChangeText: changeText,
    // iOS types the tab itself, and Android does not report the key.
    onKeyPress: Platform.OS === 'web' ? indentOnTab : undefined,
    onSelectionChange({ nativeEvent }) {
      const { start, end } = nativeEvent.selection;
      // One that has been asked for since the last render has yet to take hold.
      if (selection) setSelection((wanted) => (wanted === selection ? undefined : wanted));
      caret.current = { start, end };
      if (start === end) showCaret();
    },
    style: [styles.field, { color: PAGE_LOOKS[pageColor].ink.default }],
  };
}

const styles = StyleSheet.create({
  field: {
    padding: 0,
    paddingTop: 0,
    fontFamily: PAGE_FONT,
    textAlignVertical: 'top',
    includeFontPadding: false,
  },
});
