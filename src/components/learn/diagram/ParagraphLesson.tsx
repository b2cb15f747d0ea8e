import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Arrangement } from '@/book/types';
import { BookText } from '../page/BookText';
import { DiagramRow } from './DiagramRow';
import { MarkedParagraph } from './MarkedParagraph';
import { Repair } from './Repair';
import { SpineEnd } from './spine';

interface ParagraphLessonProps {
  arrangement: Arrangement;
  number: number;
}

/** All that the book shows of one paragraph: its row, its model and its repair. */
export function ParagraphLesson({ arrangement, number }: ParagraphLessonProps) {
  const { t } = useTranslation();
  const { rows, model } = arrangement;
  const row = rows[number - 1]!;
  const paragraph = model.paragraphs[number - 1]!;
  return (
    <View style={styles.lesson}>
      <View>
        <DiagramRow arrangement={arrangement} row={row} />
        {number === rows.length && <SpineEnd job={row.job} />}
      </View>
      <View testID="model-paragraph" style={styles.part}>
        <BookText variant="eyebrow" color="muted" headingLevel={4}>
          {t('learn.inModel', { title: model.title })}
        </BookText>
        <MarkedParagraph row={row} paragraph={paragraph} />
        <BookText variant="fine" color="muted">
          {model.note}
        </BookText>
      </View>
      <View style={styles.part}>
        <BookText variant="eyebrow" color="muted" headingLevel={4}>
          {t('learn.repair')}
        </BookText>
        <Repair paragraph={paragraph} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lesson: { gap: 20 },
  part: { gap: 8 },
});
