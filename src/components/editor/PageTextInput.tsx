/** The field that a block is typed in. On a device it grows with its text by itself. */
export { TextInput as PageTextInput } from 'react-native';
