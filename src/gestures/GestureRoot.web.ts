// A browser's gestures come from its own pointer events, which need no root.
export { View as GestureRoot } from 'react-native';
