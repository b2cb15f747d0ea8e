import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement } from '@/book/types';
import { BookText, faces } from '../page/BookText';
import { Place } from '../page/Place';
import { useSurface } from '../page/surface';
import { textLength } from '../page/textUnits';
import { DiagramKey } from './DiagramKey';
import { SilhouetteMap } from './SilhouetteMap';

interface DiagramOverviewProps {
  arrangement: Arrangement;
  breaksWhen?: string;
}

/** The whole shape at a glance, with how to read it and when to choose it. */
export function DiagramOverview({ arrangement, breaksWhen }: DiagramOverviewProps) {
  const { t } = useTranslation();
  const { linkToPlace, diagramActions } = useSurface();
  const { id, name, chooseWhen, rows, silhouette } = arrangement;
  return (
    <Place name={places.shape(id)} testID="diagram-overview" style={styles.overview}>
      <View style={styles.masthead}>
        <View style={styles.title}>
          <BookText variant="eyebrow" color="muted">
            {t('learn.shape', { paragraphs: rows.length })}
          </BookText>
          <BookText variant="heading" headingLevel={2}>
            {name}
          </BookText>
        </View>
        {diagramActions?.(arrangement)}
      </View>
      <View style={styles.spread}>
        <View style={styles.picture}>
          <SilhouetteMap
            arrangement={arrangement}
            linkTo={linkToPlace && ((paragraph) => linkToPlace(places.row(id, paragraph)))}
          />
        </View>
        <View style={styles.commentary}>
          <BookText variant="quoted" style={faces.serifItalic}>
            {silhouette.caption}
          </BookText>
          <View>
            <BookText variant="eyebrow" color="muted">
              {t('learn.chooseWhen')}
            </BookText>
            <BookText>{chooseWhen}</BookText>
          </View>
          {breaksWhen && (
            <View>
              <BookText variant="eyebrow" color="fault">
                {t('learn.breaksWhen')}
              </BookText>
              <BookText>{breaksWhen}</BookText>
            </View>
          )}
        </View>
      </View>
      <DiagramKey rows={rows} />
    </Place>
  );
}

const styles = StyleSheet.create({
  overview: { gap: 18 },
  masthead: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(240) },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 32,
    rowGap: 16,
  },
  picture: { flexGrow: 3, flexShrink: 1, flexBasis: textLength(380), maxWidth: textLength(520) },
  commentary: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(230), gap: 14 },
});
