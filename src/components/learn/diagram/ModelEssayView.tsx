import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, Structure, StructureRow } from '@/book/types';
import { BookText, faces } from '../page/BookText';
import { Place } from '../page/Place';
import { PlaceLink } from '../page/PlaceLink';
import { useBookColors } from '../page/surface';
import { MarkedParagraph } from './MarkedParagraph';
import { Repair } from './Repair';
import { RowHeading } from './RowHeading';
import { ParagraphSign } from './spine';

interface PassageProps {
  part: 'model' | 'repair';
  arrangement: Arrangement;
  row: StructureRow;
  children: ReactNode;
}

function Passage({ part, arrangement, row, children }: PassageProps) {
  const paragraph = row.paragraphIndex;
  return (
    <Place name={places[part](paragraph)} testID={`${part}-paragraph`} style={styles.passage}>
      <View style={styles.heading}>
        <ParagraphSign row={row} />
        <RowHeading arrangement={arrangement} row={row} />
      </View>
      {children}
      <View style={styles.wayBack}>
        <PlaceLink
          name="toRow"
          testID={`${part}-to-row`}
          place={places.row(arrangement.id, paragraph)}
          paragraph={paragraph}
        />
      </View>
    </Place>
  );
}

interface ModelEssayViewProps {
  structure: Structure;
}

/** The essay in one piece, and after it the mistake that would break each paragraph. */
export const ModelEssayView = memo(function ModelEssayView({ structure }: ModelEssayViewProps) {
  const { t } = useTranslation();
  const rule = { borderColor: useBookColors().faint };
  const [arrangement] = structure.arrangements;
  const { title, note, paragraphs } = arrangement.model;
  return (
    <View testID="model-essay" style={styles.essay}>
      <View style={[styles.titlePage, rule]}>
        <BookText variant="heading" headingLevel={2} style={[styles.centred, faces.serifItalic]}>
          {title}
        </BookText>
        <BookText variant="small" color="muted" style={styles.centred}>
          {note}
        </BookText>
      </View>
      {arrangement.rows.map((row, index) => (
        <Passage key={index} part="model" arrangement={arrangement} row={row}>
          <MarkedParagraph row={row} paragraph={paragraphs[index]!} />
        </Passage>
      ))}
      <BookText variant="heading" headingLevel={2} style={[styles.titlePage, rule]}>
        {t('learn.repairs')}
      </BookText>
      {arrangement.rows.map((row, index) => (
        <Passage key={index} part="repair" arrangement={arrangement} row={row}>
          <BookText color="fault">{row.breakingMistake}</BookText>
          <Repair paragraph={paragraphs[index]!} />
        </Passage>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  essay: { gap: 8, paddingTop: 8 },
  titlePage: { gap: 4, paddingTop: 24, paddingBottom: 12, borderTopWidth: 1 },
  centred: { textAlign: 'center' },
  passage: { gap: 8 },
  heading: { flexDirection: 'row', gap: 10 },
  wayBack: { alignItems: 'flex-end', marginTop: -8 },
});
