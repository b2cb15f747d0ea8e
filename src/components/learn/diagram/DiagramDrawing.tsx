import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { NARROWEST_DRAWING, WIDEST_DRAWING } from '@/book/drawingMeasures';
import { places } from '@/book/places';
import type { Arrangement } from '@/book/types';
import { SPACING } from '@/theme/metrics';
import { BookText } from '../page/BookText';
import { Glyph } from '../page/Glyph';
import { useBookColors, useSurface } from '../page/surface';
import { SilhouetteMap } from './SilhouetteMap';

/** The row that is being read. It changes with the scroll, so it is kept out of `Surface`. */
export const ParagraphInViewContext = createContext<number | undefined>(undefined);

/** The whole shape, which leads to each row, and what can be done with it. */
export function DiagramDrawing({ arrangement }: { arrangement: Arrangement }) {
  const { t } = useTranslation();
  const { linkToPlace, diagramActions, compact, short, narrow } = useSurface();
  const backgroundColor = useBookColors().paper;
  return (
    <View
      style={[
        styles.stage,
        compact && styles.withRail,
        short && styles.low,
        narrow && styles.edgeToEdge,
        { backgroundColor },
      ]}
    >
      <View testID="diagram-overview" style={compact ? styles.besideRail : styles.picture}>
        <SilhouetteMap
          arrangement={arrangement}
          lit={useContext(ParagraphInViewContext)}
          linkTo={linkToPlace && ((number) => linkToPlace(places.row(arrangement.id, number)))}
        />
        {linkToPlace && (
          <View testID="diagram-hint" style={styles.hint}>
            <Glyph name="tap" color="claim" />
            <BookText variant="fine" color="claim" style={styles.hintWords}>
              {t('learn.tapAPiece')}
            </BookText>
          </View>
        )}
      </View>
      {diagramActions?.(arrangement)}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { gap: 10, paddingVertical: 8 },
  withRail: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
    marginHorizontal: -8,
  },
  low: { paddingTop: 2, paddingBottom: 4 },
  edgeToEdge: { columnGap: 0, marginHorizontal: -SPACING },
  picture: { alignSelf: 'center', width: '100%', maxWidth: WIDEST_DRAWING },
  // Its share of the spare width keeps the actions to one column while they fit beside it.
  besideRail: { flexGrow: 100, flexShrink: 1, flexBasis: NARROWEST_DRAWING, maxWidth: 400 },
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: 4,
    paddingHorizontal: 8,
  },
  hintWords: { flexShrink: 1 },
});
