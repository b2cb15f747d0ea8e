import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, StructureRow } from '@/book/types';
import { BookText, faces } from '../page/BookText';
import { Place } from '../page/Place';
import { useBookColors } from '../page/surface';
import { textLength } from '../page/textUnits';
import { MoveStop } from './MoveStop';
import { RowHeading } from './RowHeading';
import { MistakeSign, ParagraphSign, Spine, Stop } from './spine';

interface DiagramRowProps {
  arrangement: Arrangement;
  row: StructureRow;
  locator?: ReactNode;
  links?: ReactNode;
}

/** A paragraph as a stretch of line: its moves are the stops, and its mistake is a dead end. */
export function DiagramRow({ arrangement, row, locator, links }: DiagramRowProps) {
  const { t } = useTranslation();
  const colors = useBookColors();
  const { job } = row;
  return (
    <Place
      name={places.row(arrangement.id, row.paragraphIndex)}
      testID="structure-row"
      style={styles.row}
    >
      <Spine job={job} />
      <Stop sign={<ParagraphSign row={row} />} style={styles.introduction}>
        <View style={styles.heading}>
          <RowHeading arrangement={arrangement} row={row} termTestID="row-term" />
          {locator}
        </View>
        <BookText variant="lead" testID="row-purpose">
          {row.purpose}
        </BookText>
        {row.repeats && (
          <BookText variant="small" color={job} testID="row-repeats">
            <BookText variant="small" color={job} style={faces.sansStrong}>
              {t('learn.repeats')}
            </BookText>{' '}
            {row.repeats}
          </BookText>
        )}
        {row.subjects && (
          <View style={styles.subjects}>
            {row.subjects.map(({ letter, name }) => (
              <BookText
                key={letter}
                variant="tag"
                color={letter === 'A' ? 'paper' : 'ink'}
                style={[
                  styles.subject,
                  { borderColor: colors.muted },
                  letter === 'A' && { backgroundColor: colors.muted },
                ]}
              >
                {letter} · {name}
              </BookText>
            ))}
          </View>
        )}
      </Stop>
      <View role="list" style={styles.moves}>
        {row.moves.map((move, index) => (
          <MoveStop
            key={index}
            move={move}
            number={index + 1}
            job={job}
            sampleOpening={arrangement.sampleOpenings}
          />
        ))}
      </View>
      <View style={styles.ending}>
        <Stop sign={<MistakeSign />}>
          <View testID="row-mistake" style={[styles.mistake, { borderColor: colors.fault }]}>
            <BookText variant="strong" color="fault" style={styles.mistakeTerm}>
              {t('learn.mistake')}
            </BookText>
            <BookText style={styles.mistakeDetail}>{row.breakingMistake}</BookText>
          </View>
        </Stop>
        {links && <Stop style={styles.links}>{links}</Stop>}
      </View>
    </Place>
  );
}

const wrapping = { flexDirection: 'row', flexWrap: 'wrap' } as const;

const styles = StyleSheet.create({
  row: { gap: 14, paddingBottom: 22 },
  introduction: { gap: 4 },
  heading: { ...wrapping, columnGap: 8 },
  subjects: { ...wrapping, gap: 6, marginTop: 2 },
  subject: { paddingHorizontal: 10, borderWidth: 1.5, borderRadius: 12, flexShrink: 1 },
  moves: { gap: 10 },
  ending: { marginTop: 2 },
  mistake: {
    ...wrapping,
    columnGap: 12,
    paddingVertical: 8,
    paddingLeft: 31,
    borderWidth: 1,
    borderStyle: 'dashed',
    paddingRight: 12,
    borderRadius: 8,
  },
  mistakeTerm: { flexShrink: 1, flexBasis: textLength(158) },
  mistakeDetail: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(318) },
  links: { ...wrapping, columnGap: 20 },
});
