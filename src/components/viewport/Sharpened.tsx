import { createContext, useContext, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { clamp } from '@/geometry/clamp';

/** A square of this side takes 64 MB, and Android refuses to draw a bitmap of over 100. */
const MOST_PIXELS_A_SIDE = 4096;

/** How far a zoomable view enlarges its content. Null outside one, and in a browser. */
export const RestingScaleContext = createContext<number | null>(null);

interface SharpenedProps {
  /** An SVG that has a `viewBox` and fills its parent. */
  children: ReactNode;
}

/**
 * A device draws an SVG as a bitmap of its layout size, which a zoom would stretch. So under a
 * zoom it is laid out as large as it is shown, and scaled back into its place.
 */
export function Sharpened({ children }: SharpenedProps) {
  const scale = useContext(RestingScaleContext);
  const [mostGrowth, setMostGrowth] = useState(1);
  if (scale === null) return children;

  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    setMostGrowth(MOST_PIXELS_A_SIDE / PixelRatio.get() / Math.max(layout.width, layout.height));
  const growth = clamp(scale, 1, mostGrowth);
  const side = `${100 * growth}%` as const;
  const grown = { width: side, height: side, transform: [{ scale: 1 / growth }] };
  return (
    <View testID="sharpened" style={styles.place} onLayout={measure}>
      <View style={[styles.picture, grown]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { width: '100%', height: '100%' },
  picture: { position: 'absolute', left: 0, top: 0, transformOrigin: '0px 0px' },
});
