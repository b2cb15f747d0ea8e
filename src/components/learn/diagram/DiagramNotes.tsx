import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FigureColor } from '@/book/figureColors';
import { thesisRowOf } from '@/book/lookups';
import type { Arrangement } from '@/book/types';
import { BookText, faces } from '../page/BookText';
import { DiagramKey } from './DiagramKey';

interface NoteProps {
  title: string;
  color: FigureColor;
  testID: string;
  children?: string;
}

function Note({ title, color, testID, children }: NoteProps) {
  return (
    <View testID={testID}>
      <BookText variant="eyebrow" color={color}>
        {title}
      </BookText>
      <BookText>{children}</BookText>
    </View>
  );
}

function ThesisNote({ arrangement }: { arrangement: Arrangement }) {
  const { t } = useTranslation();
  const row = thesisRowOf(arrangement);
  return (
    <Note title={t('learn.thesis')} color="claim" testID="diagram-thesis">
      {row
        ? t('learn.thesisIn', { number: row.paragraphIndex, role: row.role })
        : arrangement.impliedThesis}
    </Note>
  );
}

interface DiagramNotesProps {
  arrangement: Arrangement;
  breaksWhen?: string;
}

/** What the drawing shows, and how to read it. */
export function DiagramNotes({ arrangement, breaksWhen }: DiagramNotesProps) {
  const { t } = useTranslation();
  return (
    <View testID="diagram-notes" style={styles.notes}>
      <ThesisNote arrangement={arrangement} />
      <BookText variant="quoted" style={faces.serifItalic}>
        {arrangement.silhouette.caption}
      </BookText>
      {breaksWhen && (
        <Note title={t('learn.breaksWhen')} color="fault" testID="diagram-breaks">
          {breaksWhen}
        </Note>
      )}
      <DiagramKey rows={arrangement.rows} />
    </View>
  );
}

const styles = StyleSheet.create({
  notes: { gap: 14, paddingTop: 12 },
});
