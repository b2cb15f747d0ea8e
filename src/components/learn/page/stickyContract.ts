import { createContext, type ReactNode, type RefObject } from 'react';
import type { Animated, View } from 'react-native';

/** A column that fills its parent. Its head stays at the top of the window while the rest passes. */
export interface StickyColumnProps {
  sticks: boolean;
  head: ReactNode;
  children: ReactNode;
}

/** The scrolling page around a sticky column, which a device has to be told of. */
export const ScrollContext = createContext<{
  offset: Animated.Value;
  contentRef: RefObject<View | null>;
} | null>(null);
