import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { FigureColor } from '@/book/figureColors';
import { useBookColors } from './surface';

const PATHS = {
  tick: 'M3 8.5l3.5 3.5L13 4.5',
  cross: 'M4 4l8 8M12 4l-8 8',
  down: 'M8 3v10M4 9l4 4l4-4',
  up: 'M8 13V3M4 7l4-4l4 4',
  repeat: 'M13 9A5.2 5.2 0 1 1 11.6 4.4M12.5 1.5v3.6H8.9',
  sizes: 'M1.5 13.5v-3h3v3zM7.5 13.5v-9h7v9z',
  enlarge: 'M9.5 2.5h4v4M13.5 2.5L9.5 6.5M6.5 13.5h-4v-4M2.5 13.5l4-4',
};

interface GlyphProps {
  name: keyof typeof PATHS;
  color: FigureColor;
}

/** The book's few signs. They are drawn, so that the web edition needs no icon font. */
export function Glyph({ name, color }: GlyphProps) {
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
}
