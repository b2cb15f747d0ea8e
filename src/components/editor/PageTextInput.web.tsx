import { useImperativeHandle, useLayoutEffect, useRef, type ComponentPropsWithRef } from 'react';
import { TextInput, type TextStyle } from 'react-native';

/** A textarea that is always as tall as its text. Not every browser has `field-sizing`. */
export function PageTextInput({ ref, style, ...props }: ComponentPropsWithRef<typeof TextInput>) {
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => input.current!, []);
  useLayoutEffect(() => {
    const field = input.current!;
    field.style.height = '0';
    field.style.height = `${field.scrollHeight}px`;
  });
  return <TextInput {...props} ref={input} style={[style, ON_THE_PAGE]} />;
}

const ON_THE_PAGE = {
  // Unhinted advances, as the page's layout assumes.
  textRendering: 'geometricPrecision',
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'text',
  outlineStyle: 'none',
} as unknown as TextStyle;
