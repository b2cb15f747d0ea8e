import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable } from '@/components/common/Tappable';
import { BookText } from './BookText';
import { Glyph } from './Glyph';
import { useSurface } from './surface';

interface PlaceLinkProps {
  name: 'toModel' | 'toRepair' | 'toRow';
  place: string;
  paragraph: number;
  testID: string;
}

/** Leads between a paragraph's row, its place in the model and its broken version. */
export function PlaceLink({ name, place, paragraph, testID }: PlaceLinkProps) {
  const { t } = useTranslation();
  const { linkToPlace } = useSurface();
  if (!linkToPlace) return null;
  const link = t(`learn.${name}`);
  return (
    <Tappable
      aria-label={t('learn.linkForParagraph', { link, number: paragraph })}
      testID={testID}
      {...linkToPlace(place)}
      style={styles.link}
    >
      <Glyph name={name === 'toRow' ? 'up' : 'down'} color="claim" />
      <BookText variant="tag" color="claim" style={styles.caption}>
        {link}
      </BookText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  caption: { flexShrink: 1 },
});
