import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { JOBS, type StructureRow } from '@/book/types';
import { BookText } from '../page/BookText';
import { Glyph } from '../page/Glyph';
import { useBookColors } from '../page/surface';

function Entry({ sign, children }: { sign: ReactNode; children: ReactNode }) {
  return (
    <View style={styles.entry}>
      {sign}
      <BookText variant="small" color="muted" style={styles.meaning}>
        {children}
      </BookText>
    </View>
  );
}

interface DiagramKeyProps {
  rows: StructureRow[];
}

/** Lists each colour with its paragraphs, so that it can be read without seeing colour. */
export function DiagramKey({ rows }: DiagramKeyProps) {
  const { t } = useTranslation();
  const colors = useBookColors();
  return (
    <View style={styles.key}>
      {JOBS.map((job) => {
        const numbers = rows.filter((row) => row.job === job).map((row) => row.paragraphIndex);
        const paint = { backgroundColor: colors[`${job}-tint`], borderColor: colors[job] };
        return (
          numbers.length > 0 && (
            <Entry key={job} sign={<View style={[styles.swatch, paint]} />}>
              {t(`learn.jobs.${job}`)}{' '}
              <BookText variant="tag" color={job}>
                {numbers.join(', ')}
              </BookText>
            </Entry>
          )
        );
      })}
      <Entry sign={<Glyph name="sizes" color="muted" />}>{t('learn.sizeKey')}</Entry>
      {rows.some((row) => row.repeats) && (
        <Entry sign={<Glyph name="repeat" color="muted" />}>{t('learn.repeatKey')}</Entry>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, rowGap: 4 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  swatch: { width: 14, height: 14, margin: 1, borderWidth: 1.5, borderRadius: 3 },
  meaning: { flexShrink: 1 },
});
