import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Chapter } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { BookText } from './page/BookText';
import type { LinkProps } from './page/surface';
import { Thumbnail } from './Thumbnail';

interface ChapterCardProps {
  chapter: Chapter;
  link: LinkProps;
  style: StyleProp<ViewStyle>;
}

export function ChapterCard({ chapter, link, style }: ChapterCardProps) {
  const { t } = useTranslation();
  return (
    <Tappable testID="chapter-card" {...link} style={[styles.card, style]}>
      <Thumbnail chapter={chapter} style={styles.thumbnail} />
      <View style={styles.words}>
        <BookText variant="eyebrow" color="muted">
          {t('learn.chapter', { number: chapter.order })}
        </BookText>
        <BookText variant="strong">{chapter.title}</BookText>
        <BookText variant="small" color="muted">
          {chapter.summary}
        </BookText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 12 },
  thumbnail: { height: 128 },
  words: { gap: 2 },
});
