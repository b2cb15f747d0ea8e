import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import { Label } from '@/components/common/Label';
import { useStruckPassages } from '@/hooks/useStruckPassages';
import type { Draft } from '@/notebook/document/draft';
import { RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';

interface StruckWordsProps {
  draft: Draft;
}

/** A clean copy leaves out the strike and keeps the word, which the writer may not expect. */
export function StruckWords({ draft }: StruckWordsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const passages = useStruckPassages(draft);
  if (!passages) {
    return (
      <Label variant="small" color="quietText">
        {t('exporting.cleanCopy.searching')}
      </Label>
    );
  }
  if (passages.length === 0) return null;
  return (
    <View testID="clean-struck" style={[styles.box, { backgroundColor: palette.cautionTint }]}>
      <View role="alert">
        <Label variant="strong" color="cautionText">
          {t('exporting.cleanCopy.struck')}
        </Label>
        <Label variant="small" color="cautionText">
          {t('exporting.cleanCopy.struckHint')}
        </Label>
      </View>
      {passages.map(({ before, words, after }, index) => (
        <Label key={index} variant="small">
          {before}
          <Text testID="struck-words" style={styles.struck}>
            {words}
          </Text>
          {after}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { gap: 6, padding: 12, borderRadius: RADIUS },
  struck: { fontWeight: '600', textDecorationLine: 'line-through' },
});
