import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { BookText } from './BookText';
import { Glyph, type GlyphName } from './Glyph';
import { useSurface } from './surface';

interface GlyphLinkProps extends TappableProps {
  glyph: GlyphName;
  children: string;
}

export function GlyphLink({ glyph, children, ...tappable }: GlyphLinkProps) {
  return (
    <Tappable {...tappable} style={styles.link}>
      <Glyph name={glyph} color="claim" />
      <BookText variant="tag" color="claim" style={styles.caption}>
        {children}
      </BookText>
    </Tappable>
  );
}

interface PlaceLinkProps {
  name: 'toModel' | 'toRepair' | 'toRow';
  place: string;
  paragraph: number;
  testID: string;
}

/** Leads between a paragraph's row, its place in the model and its repair. */
export function PlaceLink({ name, place, paragraph, testID }: PlaceLinkProps) {
  const { t } = useTranslation();
  const { linkToPlace } = useSurface();
  if (!linkToPlace) return null;
  const link = t(`learn.${name}`);
  return (
    <GlyphLink
      glyph={name === 'toRow' ? 'up' : 'down'}
      aria-label={t('learn.linkForParagraph', { link, number: paragraph })}
      testID={testID}
      {...linkToPlace(place)}
    >
      {link}
    </GlyphLink>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%' },
  caption: { flexShrink: 1 },
});
