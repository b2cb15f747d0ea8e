import type { ComponentPropsWithRef } from 'react';
import { TextInput, type TextInputKeyPressEvent } from 'react-native';
import { isForInputMethod } from '@/gestures/chords';

export function BaseTextInput({ onKeyPress, ...props }: ComponentPropsWithRef<typeof TextInput>) {
  const pressKey = (press: TextInputKeyPressEvent) => {
    const event = press.nativeEvent as KeyboardEvent;
    if (!isForInputMethod(event)) return onKeyPress?.(press);
    // A dialog closes as Escape is let go, and by then the composition that it canceled is over.
    if (event.code === 'Escape')
      window.addEventListener('keyup', (up) => up.stopPropagation(), { capture: true, once: true });
  };
  // Some browsers send text to a server to check its spelling.
  return <TextInput {...props} spellCheck={false} onKeyPress={pressKey} />;
}
