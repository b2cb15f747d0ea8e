import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, Structure } from '@/book/types';
import { Place } from '../page/Place';
import { StickyColumn } from '../page/StickyColumn';
import { useSurface } from '../page/surface';
import { textLength } from '../page/textUnits';
import { DiagramDrawing } from './DiagramDrawing';
import { DiagramNotes } from './DiagramNotes';
import { DiagramRows } from './DiagramRows';
import { SpineEnd } from './spine';

const DRAWING_COLUMN = 300;
const ROWS_COLUMN = 380;
const GUTTER = 24;
/** The least width, at the usual text size, at which the drawing stands beside the rows. */
export const TWO_COLUMNS = DRAWING_COLUMN + GUTTER + ROWS_COLUMN;
/** The least window height in which a drawing that stays put is whole, with its buttons. */
export const STICKY_HEIGHT = 600;

interface StructureDiagramProps {
  structure: Structure;
  arrangement: Arrangement;
  /** It has a screen to itself, where the drawing stands large above the rows. */
  alone?: boolean;
}

export const StructureDiagram = memo(function StructureDiagram({
  structure,
  arrangement,
  alone,
}: StructureDiagramProps) {
  const { t } = useTranslation();
  const { compact, stickyDrawing } = useSurface();
  const { id, name, rows } = arrangement;
  const isMain = arrangement === structure.arrangements[0];
  const notes = (
    <DiagramNotes
      arrangement={arrangement}
      breaksWhen={isMain ? structure.breaksWhen : undefined}
    />
  );
  return (
    <Place
      name={places.shape(id)}
      role="region"
      aria-label={t('learn.shape', { name, paragraphs: rows.length })}
      testID="structure-diagram"
      style={[styles.diagram, !alone && styles.columns]}
    >
      <View testID="diagram-aside" style={!alone && [styles.aside, compact && styles.wholeLine]}>
        <StickyColumn sticks={!!stickyDrawing} head={<DiagramDrawing arrangement={arrangement} />}>
          {!compact && notes}
        </StickyColumn>
      </View>
      <View style={!alone && styles.rows}>
        <DiagramRows arrangement={arrangement} alone={alone} />
        <SpineEnd job={rows.at(-1)!.job} />
        {compact && <Place name={places.notes}>{notes}</Place>}
      </View>
    </Place>
  );
});

const styles = StyleSheet.create({
  diagram: { columnGap: GUTTER, rowGap: 24, paddingBottom: 24 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 0 },
  aside: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(DRAWING_COLUMN) },
  wholeLine: { flexBasis: '100%' },
  rows: { flexGrow: 2, flexShrink: 1, flexBasis: textLength(ROWS_COLUMN), paddingTop: 8 },
});
