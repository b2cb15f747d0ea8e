import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { neighborsOf } from '@/book/contents';
import type { Chapter } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { RADIUS } from '@/theme/metrics';
import { BookText } from './page/BookText';
import { useBookColors, type LinkProps } from './page/surface';
import { textLength } from './page/textUnits';
import { useReadingColumn } from './page/useReadingColumn';

interface ChapterNeighborsProps {
  chapter: Chapter;
  linkTo: (chapterId: string) => LinkProps;
}

export function ChapterNeighbors({ chapter, linkTo }: ChapterNeighborsProps) {
  const { t } = useTranslation();
  const borderColor = useBookColors().faint;
  const column = useReadingColumn();
  const neighbors = neighborsOf(chapter);
  return (
    <View style={[column, styles.pair]}>
      {(['previous', 'next'] as const).map((side) => {
        const neighbor = neighbors[side];
        return (
          neighbor && (
            <Tappable
              key={side}
              testID={`chapter-${side}`}
              {...linkTo(neighbor.id)}
              style={[styles.neighbor, { borderColor }]}
            >
              <BookText variant="eyebrow" color="muted" style={styles[side]}>
                {t(`learn.${side}`)}
              </BookText>
              <BookText variant="strong" color="claim" style={styles[side]}>
                {t('learn.numberedTitle', { number: neighbor.order, title: neighbor.title })}
              </BookText>
            </Tappable>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: {
    marginHorizontal: 'auto',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 12,
    paddingVertical: 40,
  },
  neighbor: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(200),
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS,
  },
  previous: { textAlign: 'left' },
  next: { textAlign: 'right' },
});
