import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { ChangeRun, ModelParagraph } from '@/book/types';
import { BookText } from '../page/BookText';
import { JudgedText } from '../page/JudgedText';
import { useBookColors } from '../page/surface';
import { textLength } from '../page/textUnits';

function Version({ runs, repaired }: { runs: ChangeRun[]; repaired: boolean }) {
  const { t } = useTranslation();
  const colors = useBookColors();
  const color = repaired ? 'support' : 'fault';
  const mark = { backgroundColor: colors[`${color}-tint`], textDecorationColor: colors[color] };
  return (
    <JudgedText
      holds={repaired}
      mark={t(repaired ? 'learn.repaired' : 'learn.broken')}
      words={runs.map(({ text, changed }, index) =>
        changed ? (
          <Text key={index} testID="changed-words" style={[styles.changed, mark]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      style={styles.version}
    />
  );
}

interface RepairProps {
  paragraph: ModelParagraph;
}

/** A passage that makes the breaking mistake beside its repair, with the words that differ marked. */
export function Repair({ paragraph: { broken, repaired, reason } }: RepairProps) {
  return (
    <View testID="repair" style={styles.repair}>
      <View style={styles.pair}>
        <Version runs={broken} repaired={false} />
        <Version runs={repaired} repaired />
      </View>
      <BookText>{reason}</BookText>
    </View>
  );
}

const styles = StyleSheet.create({
  repair: { gap: 10 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  version: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: textLength(240),
    backgroundColor: 'transparent',
  },
  changed: { textDecorationLine: 'underline' },
});
