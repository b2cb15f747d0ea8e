import type { ComponentPropsWithRef } from 'react';
import type { TextInput } from 'react-native';
import type { TextRange } from '@/notebook/text/indent';

export interface PageTextInputProps extends ComponentPropsWithRef<typeof TextInput> {
  value: string;
  selection: TextRange | undefined;
  /** `composing` says that an input method carries on with a character or phrase, where that is known. */
  onChangeText: (text: string, composing?: boolean) => void;
}
