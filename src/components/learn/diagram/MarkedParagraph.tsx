import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import type { ModelParagraph, StructureRow } from '@/book/types';
import { BookText, runIn } from '../page/BookText';
import { useBookColors } from '../page/surface';

const unbroken = (words: string) => ` ${words} `.replaceAll(' ', '\u00a0');

function MoveLabel({ row: { job, moves }, number }: { row: StructureRow; number: number }) {
  const { t } = useTranslation();
  const backgroundColor = useBookColors()[job];
  const { name, term } = moves[number - 1]!;
  return (
    <>
      <BookText variant="tag" color="paper" style={[styles.tag, { backgroundColor }]}>
        {unbroken(`${number} ${name}`)}
      </BookText>
      {term && (
        <BookText variant="tag" color={job} style={runIn}>
          {` (${t(`learn.moveTerms.${term}`).toLowerCase()})`}
        </BookText>
      )}
    </>
  );
}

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
            <MoveLabel row={row} number={move} /> {text}
          </Text>
        ) : (
          text
        ),
      )}
    </BookText>
  );
}

const styles = StyleSheet.create({
  tag: { ...runIn, borderRadius: 4 },
});
