import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import type { TextInput, TextInputChangeEvent, TextStyle } from 'react-native';
import { BaseTextInput } from '@/components/common/fields/BaseTextInput';
import type { PageTextInputProps } from './pageTextInputContract';

/** As on a device. A pressed control would take the focus, and with it the next keys. */
function leaveFocusAlone(press: MouseEvent): void {
  const control = press.target instanceof Element && press.target.closest('[role][tabindex]');
  if (control && !control.closest('[aria-modal=true]')) press.preventDefault();
}

/** A textarea that is always as tall as its text. Not every browser has `field-sizing`. */
export function PageTextInput({
  ref,
  style,
  value,
  selection,
  onChangeText,
  ...props
}: PageTextInputProps) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  const shown = useRef('');
  const composing = useRef(false);
  useImperativeHandle(ref, () => input.current!, []);
  useEffect(() => {
    const field = input.current!;
    const listening = new AbortController();
    const { signal } = listening;
    field.addEventListener('compositionend', () => (composing.current = false), { signal });
    window.addEventListener('mousedown', leaveFocusAlone, { signal, capture: true });
    return () => listening.abort();
  }, []);
  // React is not given the text, because it would copy all of it into the markup at every key.
  useLayoutEffect(() => {
    const field = input.current!;
    if (shown.current !== value) field.value = shown.current = value;
    if (selection) field.setSelectionRange(selection.start, selection.end);
  }, [value, selection]);
  useLayoutEffect(() => {
    const field = input.current!;
    field.style.height = '';
    if (field.scrollHeight > field.clientHeight) field.style.height = `${field.scrollHeight}px`;
  });

  const change = ({ nativeEvent }: TextInputChangeEvent) => {
    shown.current = nativeEvent.text;
    onChangeText(nativeEvent.text, composing.current);
    composing.current = (nativeEvent as unknown as InputEvent).isComposing;
  };
  return (
    <BaseTextInput
      {...props}
      ref={input}
      numberOfLines={1}
      style={[style, ON_THE_PAGE]}
      onChange={change}
    />
  );
}

const ON_THE_PAGE = {
  // Unhinted advances, as the page's layout assumes.
  textRendering: 'geometricPrecision',
  overflow: 'hidden',
  userSelect: 'text',
  outlineStyle: 'none',
} as unknown as TextStyle;
