import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Shelf } from '@/book/types';
import { Label } from '@/components/common/Label';
import { useCardStyle } from '@/components/common/useCardStyle';
import { clamp } from '@/geometry/clamp';
import { ChapterCard } from './ChapterCard';

const GAP = 16;
/** Two fit across the smallest phone. */
const NARROWEST_CARD = 136;
/** Three across shows the nine kinds as a square. */
const MOST_COLUMNS = 3;

interface ShelfSectionProps {
  shelf: Shelf;
  onOpen: (chapterId: string) => void;
}

export const ShelfSection = memo(function ShelfSection({ shelf, onOpen }: ShelfSectionProps) {
  const card = useCardStyle();
  const { width, fontScale } = useWindowDimensions();
  const fitting = Math.floor((width - GAP) / (NARROWEST_CARD * fontScale + GAP));
  // Rounded down, or three thirds can add up to more than a row.
  const cellWidth = `${Math.floor(1000 / clamp(fitting, 1, MOST_COLUMNS)) / 10}%` as const;
  return (
    <View testID="shelf" style={styles.shelf}>
      <Label variant="section" color="quietText" role="heading" aria-level={2}>
        {shelf.title}
      </Label>
      <View style={styles.grid}>
        {shelf.chapters.map((chapter) => (
          <View key={chapter.id} style={[styles.cell, { width: cellWidth }]}>
            <ChapterCard
              chapter={chapter}
              link={{ onPress: () => onOpen(chapter.id) }}
              style={[card, styles.card]}
            />
          </View>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  shelf: { gap: 10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  card: { flexGrow: 1 },
});
