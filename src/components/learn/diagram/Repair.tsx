import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ModelParagraph } from '@/book/types';
import { BookText } from '../page/BookText';
import { JudgedText } from '../page/JudgedText';
import { textLength } from '../page/textUnits';

interface RepairProps {
  paragraph: ModelParagraph;
}

/** A paragraph's breaking mistake beside the sound version, with the reason. */
export function Repair({ paragraph: { broken, repaired, reason } }: RepairProps) {
  const { t } = useTranslation();
  return (
    <View testID="repair" style={styles.repair}>
      <View style={styles.pair}>
        <JudgedText holds={false} mark={t('learn.broken')} words={broken} style={styles.half} />
        <JudgedText holds mark={t('learn.sound')} words={repaired} style={styles.half} />
      </View>
      <BookText>{reason}</BookText>
    </View>
  );
}

const styles = StyleSheet.create({
  repair: { gap: 10 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  half: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(240) },
});
