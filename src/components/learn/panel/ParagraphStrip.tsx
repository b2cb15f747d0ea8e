import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StructureRow } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { BookText } from '../page/BookText';
import { useBookColors } from '../page/surface';

interface ParagraphStripProps {
  rows: StructureRow[];
  shown: number;
  onShow: (paragraph: number) => void;
}

/** The whole essay in one line, with a piece for each paragraph. */
export function ParagraphStrip({ rows, shown, onShow }: ParagraphStripProps) {
  const { t } = useTranslation();
  const colors = useBookColors();
  return (
    <View style={styles.strip}>
      {rows.map(({ paragraphIndex: number, role, job, weight }) => {
        const lit = number === shown;
        const backgroundColor = lit ? colors[job] : colors[`${job}-tint`];
        return (
          <Tappable
            key={number}
            testID={`panel-paragraph-${number}`}
            aria-label={t('learn.paragraphNamed', { number, role })}
            aria-current={lit}
            accessibilityState={{ selected: lit }}
            onPress={() => onShow(number)}
            style={[styles.target, { flexGrow: weight }]}
          >
            <View style={[styles.piece, { backgroundColor, borderColor: colors[job] }]}>
              <BookText variant="tag" color={lit ? 'paper' : job}>
                {number}
              </BookText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  // Seven targets need nearly all of the narrowest panel.
  strip: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 5, paddingTop: 4 },
  target: { justifyContent: 'center', paddingHorizontal: 3 },
  piece: { alignItems: 'center', paddingVertical: 4, borderWidth: 1, borderRadius: 6 },
});
