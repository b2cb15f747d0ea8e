import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { places } from '@/book/places';
import type { Arrangement, StructureRow } from '@/book/types';
import { Tappable } from '@/components/common/Tappable';
import { BookText } from '../page/BookText';
import { useSurface } from '../page/surface';
import { textLength } from '../page/textUnits';
import { SilhouetteArt } from './SilhouetteArt';
import { TermTag } from './TermTag';

interface RowHeadingProps {
  arrangement: Arrangement;
  row: StructureRow;
}

/** Names a paragraph for what it does here, and as a classroom would. */
export function RowHeading({
  arrangement,
  row,
  termTestID,
}: RowHeadingProps & { termTestID: string }) {
  const { t } = useTranslation();
  const sameNames = row.role === row.term;
  const position = { number: row.paragraphIndex, total: arrangement.rows.length };
  return (
    <View style={styles.names}>
      <BookText variant="eyebrow" color={row.job}>
        {t('learn.position', position)} · {t(`learn.jobs.${row.job}`)}
      </BookText>
      <View style={styles.pair}>
        <BookText
          variant="subheading"
          headingLevel={3}
          testID={sameNames ? termTestID : undefined}
          style={styles.role}
        >
          {row.role}
        </BookText>
        {!sameNames && (
          <TermTag job={row.job} testID={termTestID}>
            {row.term}
          </TermTag>
        )}
      </View>
    </View>
  );
}

/** The silhouette in miniature with one paragraph lit, which leads back to the whole. */
export function RowLocator({ arrangement, row }: RowHeadingProps) {
  const { t } = useTranslation();
  const { linkToPlace } = useSurface();
  const art = <SilhouetteArt arrangement={arrangement} lit={row.paragraphIndex} />;
  if (!linkToPlace)
    return (
      <View aria-hidden style={styles.locator}>
        {art}
      </View>
    );
  return (
    <Tappable
      testID="row-to-shape"
      aria-label={t('learn.toShape')}
      {...linkToPlace(places.shape(arrangement.id))}
      style={styles.locator}
    >
      {art}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  names: { flexGrow: 1, flexShrink: 1, flexBasis: textLength(130), minHeight: 46 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  role: { maxWidth: '100%' },
  locator: { width: 60, height: 54 },
});
