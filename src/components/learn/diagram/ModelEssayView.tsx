import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, Structure, StructureRow } from '@/book/types';
import { BookText } from '../page/BookText';
import { Place } from '../page/Place';
import { GlyphLink, PlaceLink } from '../page/PlaceLink';
import { EssayTitle } from '../page/SampleViews';
import { useBookColors, useSurface } from '../page/surface';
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
        <RowHeading arrangement={arrangement} row={row} termTestID={`${part}-term`} />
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
  arrangement: Arrangement;
}

function OtherModels({ structure, arrangement }: ModelEssayViewProps) {
  const { t } = useTranslation();
  const { linkToArrangement } = useSurface();
  const others = structure.arrangements.filter((other) => other !== arrangement);
  return (
    <View style={styles.others}>
      {others.map(({ id, name }, index) => (
        <GlyphLink
          key={index}
          glyph="swap"
          testID="model-switch"
          {...linkToArrangement?.(id, places.modelEssay)}
        >
          {t('learn.switchTo', { name })}
        </GlyphLink>
      ))}
    </View>
  );
}

/** The essay in one piece, and after it the mistake that would break each paragraph. */
export const ModelEssayView = memo(function ModelEssayView({
  structure,
  arrangement,
}: ModelEssayViewProps) {
  const { t } = useTranslation();
  const rule = { borderColor: useBookColors().faint };
  const { title, note, paragraphs } = arrangement.model;
  return (
    <View testID="model-essay" style={styles.essay}>
      <View style={[styles.titlePage, rule]}>
        <BookText variant="eyebrow" color="muted" style={styles.centered}>
          {t('learn.modelOf', { name: arrangement.name })}
        </BookText>
        <EssayTitle title={title} note={note} />
        <OtherModels structure={structure} arrangement={arrangement} />
      </View>
      {arrangement.rows.map((row, index) => (
        <Passage key={index} part="model" arrangement={arrangement} row={row}>
          <MarkedParagraph row={row} paragraph={paragraphs[index]!} />
        </Passage>
      ))}
      <View style={[styles.titlePage, rule]}>
        <BookText variant="heading" headingLevel={2}>
          {t('learn.repairs')}
        </BookText>
        <BookText variant="small" color="muted">
          {t('learn.changeKey')}
        </BookText>
      </View>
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
  centered: { textAlign: 'center' },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 20 },
  passage: { gap: 8 },
  heading: { flexDirection: 'row', gap: 10 },
  wayBack: { alignItems: 'flex-end', marginTop: -8 },
});
