import { PixelRatio, Platform } from 'react-native';

// A browser applies the reader's text size only to lengths in rems, which React Native cannot type.
const inRems = (points: number) => `${points / 16}rem` as unknown as number;

/** A font size or line height. Devices scale these themselves. */
export const typeSize = (points: number) => (Platform.OS === 'web' ? inRems(points) : points);

/** Any other length that should grow with the text. */
export const textLength = (points: number) =>
  Platform.OS === 'web' ? inRems(points) : points * PixelRatio.getFontScale();

export const HANGING_INDENT = textLength(32);
