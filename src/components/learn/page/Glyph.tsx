import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { FigureColor } from '@/book/figureColors';
import { useBookColors } from './surface';

const PATHS = {
  tick: 'M3 8.5l3.5 3.5L13 4.5',
  cross: 'M4 4l8 8M12 4l-8 8',
  down: 'M8 3v10M4 9l4 4l4-4',
  up: 'M8 13V3M4 7l4-4l4 4',
  forward: 'M3 8h10M9 4l4 4l-4 4',
  repeat: 'M13 9A5.2 5.2 0 1 1 11.6 4.4M12.5 1.5v3.6H8.9',
  sizes: 'M1.5 13.5v-3h3v3zM7.5 13.5v-9h7v9z',
  tap: 'M6 10V5a1.2 1.2 0 0 1 2.4 0v3l4.4 1.2l-.8 5.3H7L3.4 10.4l.9-1zM3.5 4a3.8 3.8 0 0 1 7.4 0',
  swap: 'M2.5 5.5h11l-3-3M13.5 10.5h-11l3 3',
  enlarge: 'M9.5 2.5h4v4M13.5 2.5L9.5 6.5M6.5 13.5h-4v-4M2.5 13.5l4-4',
};

export type GlyphName = keyof typeof PATHS;

interface GlyphProps {
  name: GlyphName;
  color: FigureColor;
}

/** The book's few signs. They are drawn, so that the web edition needs no icon font. */
export const Glyph = memo(function Glyph({ name, color }: GlyphProps) {
  const colors = useBookColors();
  return (
    <View aria-hidden>
      <Svg width={16} height={16} viewBox="0 0 16 16">
        <Path
          d={PATHS[name]}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
