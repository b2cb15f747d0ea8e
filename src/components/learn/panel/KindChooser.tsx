import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { kindChapters } from '@/book/contents';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { PanelScrollView } from '@/components/common/PanelScrollView';
import { SPACING } from '@/theme/metrics';
import { useBookColors } from '../page/surface';
import { textLength } from '../page/textUnits';
import { Thumbnail } from '../Thumbnail';

interface KindChooserProps {
  chosenId: string | null;
  onChoose: (chapterId: string) => void;
}

export function KindChooser({ chosenId, onChoose }: KindChooserProps) {
  const { t } = useTranslation();
  const card = useCardStyle();
  const chosenCard = { borderColor: useBookColors().claim };
  return (
    <PanelScrollView contentContainerStyle={styles.contents}>
      <View role="radiogroup" aria-label={t('learn.essayKind')} style={styles.kinds}>
        {kindChapters.map((chapter) => (
          <Tappable
            key={chapter.id}
            role="radio"
            aria-label={chapter.title}
            aria-checked={chapter.id === chosenId}
            testID={`panel-kind-${chapter.id}`}
            onPress={() => onChoose(chapter.id)}
            style={[card, styles.kind, chapter.id === chosenId && chosenCard]}
          >
            <Thumbnail chapter={chapter} style={styles.thumbnail} />
            <Label variant="small" style={styles.kindName}>
              {chapter.title}
            </Label>
          </Tappable>
        ))}
      </View>
    </PanelScrollView>
  );
}

const styles = StyleSheet.create({
  contents: { padding: SPACING },
  kinds: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  kind: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(110),
    alignItems: 'center',
    gap: 6,
    padding: 10,
  },
  thumbnail: { width: 80, height: 72 },
  kindName: { textAlign: 'center' },
});
