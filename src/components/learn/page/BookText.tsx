import { StyleSheet, Text, type TextProps } from 'react-native';
import type { FigureColor } from '@/book/figureColors';
import { useMarked } from './marks';
import { useBookColors, useSurface } from './surface';
import { typeSize } from './textUnits';

/** Serif is for the book's prose and an essay's own words; sans is for talk about them. */
export const faces = StyleSheet.create({
  serif: { fontFamily: 'Literata_400Regular' },
  serifItalic: { fontFamily: 'Literata_400Regular_Italic' },
  serifStrong: { fontFamily: 'Literata_600SemiBold' },
  sans: { fontFamily: 'Inter_400Regular' },
  sansStrong: { fontFamily: 'Inter_600SemiBold' },
  capitals: { fontFamily: 'Inter_600SemiBold', letterSpacing: 0.5, textTransform: 'uppercase' },
});

/** On iOS the first run sets the line height of its whole paragraph, so a label must set none. */
export const runIn = { lineHeight: undefined };

const VARIANTS = {
  title: [faces.serifStrong, 32, 40],
  heading: [faces.serifStrong, 24, 32],
  prose: [faces.serif, 18, 30],
  quoted: [faces.serif, 16, 26],
  starter: [faces.serifItalic, 15, 24],
  subheading: [faces.sansStrong, 19, 26],
  lead: [faces.sans, 17, 25],
  strong: [faces.sansStrong, 15, 22],
  plain: [faces.sans, 15, 22],
  small: [faces.sans, 14, 20],
  fine: [faces.sans, 13, 18],
  tag: [faces.sansStrong, 13, 20],
  eyebrow: [faces.capitals, 12, 18],
} as const;

interface BookTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: FigureColor;
  headingLevel?: number;
}

export function BookText({
  variant = 'plain',
  color = 'ink',
  headingLevel,
  style,
  children,
  ...text
}: BookTextProps) {
  const colors = useBookColors();
  const { magnify = 1 } = useSurface();
  const words = useMarked(children);
  const [face, size, leading] = VARIANTS[variant];
  const set = { fontSize: typeSize(size * magnify), lineHeight: typeSize(leading * magnify) };
  const heading = headingLevel ? { role: 'heading' as const, 'aria-level': headingLevel } : null;
  return (
    <Text {...heading} {...text} style={[face, set, { color: colors[color] }, style]}>
      {words}
    </Text>
  );
}
