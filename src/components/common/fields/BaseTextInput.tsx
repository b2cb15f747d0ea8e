/** What every text field of the app is made of. */
export { TextInput as BaseTextInput } from 'react-native';
