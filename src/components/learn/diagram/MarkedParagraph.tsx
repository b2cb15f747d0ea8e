import { StyleSheet, Text } from 'react-native';
import type { ModelParagraph, StructureRow } from '@/book/types';
import { BookText } from '../page/BookText';
import { useBookColors } from '../page/surface';

const unbroken = (words: string) => ` ${words} `.replaceAll(' ', '\u00a0');

interface MarkedParagraphProps {
  row: StructureRow;
  paragraph: ModelParagraph;
}

/** A model paragraph, in which the words that make each move follow its number and name. */
export function MarkedParagraph({ row, paragraph }: MarkedParagraphProps) {
  const colors = useBookColors();
  const tint = { backgroundColor: colors[`${row.job}-tint`] };
  return (
    <BookText variant="prose">
      {paragraph.runs.map(({ text, move }, index) =>
        move ? (
          <Text key={index} testID="model-move" style={tint}>
            <BookText
              variant="tag"
              color="paper"
              style={[styles.tag, { backgroundColor: colors[row.job] }]}
            >
              {unbroken(`${move} ${row.moves[move - 1]!.name}`)}
            </BookText>{' '}
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </BookText>
  );
}

const styles = StyleSheet.create({
  // On iOS the first run sets the line height of the whole paragraph, so a tag must set none.
  tag: { lineHeight: undefined, borderRadius: 4 },
});
