import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findChapter } from '@/book/contents';
import { Icon } from '@/components/common/Icon';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { useReading } from '@/store/reading';
import { usePalette } from '@/theme/usePalette';
import { Thumbnail } from './Thumbnail';

interface ContinueCardProps {
  onOpen: (chapterId: string) => void;
}

export function ContinueCard({ onOpen }: ContinueCardProps) {
  const { t } = useTranslation();
  const card = useCardStyle();
  const borderColor = usePalette().accent;
  const chapter = findChapter(useReading((reading) => reading.chapterId));
  if (!chapter) return null;
  return (
    <Tappable
      testID="continue-reading"
      onPress={() => onOpen(chapter.id)}
      style={[card, styles.card, { borderColor }]}
    >
      <Thumbnail chapter={chapter} style={styles.thumbnail} />
      <View style={styles.words}>
        <Label variant="section" color="accentText">
          {t('learn.continueReading')}
        </Label>
        <Label variant="strong">
          {t('learn.numberedTitle', { number: chapter.order, title: chapter.title })}
        </Label>
      </View>
      <Icon name="chevron-forward" color="accentText" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  thumbnail: { width: 56, height: 52 },
  words: { flex: 1, gap: 2 },
});
