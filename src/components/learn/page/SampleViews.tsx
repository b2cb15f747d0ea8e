import { StyleSheet, View } from 'react-native';
import type { Sample } from '@/book/types';
import { BookText, faces } from './BookText';
import { HangingText } from './HangingText';
import { StyledRuns } from './StyledRuns';
import { useBookColors } from './surface';

export function EssayTitle({ title, note }: Pick<Sample, 'title' | 'note'>) {
  return (
    <View style={styles.heading}>
      <BookText variant="heading" headingLevel={2} style={[styles.centered, faces.serifItalic]}>
        {title}
      </BookText>
      <BookText variant="small" color="muted" style={styles.centered}>
        {note}
      </BookText>
    </View>
  );
}

/** A whole essay, ruled off from the chapter's own prose. */
export function EssayView({ essay }: { essay: Sample }) {
  const borderColor = useBookColors().faint;
  return (
    <View testID="sample-essay" style={[styles.essay, { borderColor }]}>
      <EssayTitle title={essay.title} note={essay.note} />
      {essay.paragraphs.map((runs, index) => (
        <BookText key={index} variant="prose">
          <StyledRuns runs={runs} />
        </BookText>
      ))}
    </View>
  );
}

/** Set as it would be on an essay's last page, so the note stands outside it. */
export function ReferenceList({ list }: { list: Sample }) {
  const borderColor = useBookColors().faint;
  return (
    <View testID="reference-list" style={styles.references}>
      <View style={[styles.page, { borderColor }]}>
        <BookText variant="quoted" style={styles.centered}>
          {list.title}
        </BookText>
        <View role="list" style={styles.entries}>
          {list.paragraphs.map((runs, index) => (
            <View key={index} role="listitem">
              <HangingText runs={runs} />
            </View>
          ))}
        </View>
      </View>
      <BookText variant="small" color="muted" style={styles.centered}>
        {list.note}
      </BookText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 4 },
  centered: { textAlign: 'center' },
  essay: {
    gap: 16,
    marginVertical: 8,
    paddingVertical: 24,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  references: { gap: 10, paddingVertical: 12 },
  page: { gap: 12, padding: 16, borderWidth: 1, borderRadius: 8 },
  entries: { gap: 8 },
});
