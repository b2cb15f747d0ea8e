import { BaseTextInput } from '@/components/common/fields/BaseTextInput';
import type { PageTextInputProps } from './pageTextInputContract';

/** The field that a block is typed in. On a device it grows with its text by itself. */
export function PageTextInput(props: PageTextInputProps) {
  return <BaseTextInput {...props} />;
}
