import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { findChapter } from '@/book/contents';
import type { GlossaryEntry } from '@/book/glossary';
import { BookText, runIn } from '../page/BookText';
import { GlyphLink } from '../page/PlaceLink';
import type { LinkProps } from '../page/surface';

interface DefinitionProps {
  entry: GlossaryEntry;
  /** Leads to where the term is taught. */
  link?: LinkProps;
}

/** A term's meaning and example, for under a heading that names it. */
export function Meaning({ entry: { meaning, example, taught }, link }: DefinitionProps) {
  const { t } = useTranslation();
  const { order, title } = findChapter(taught.chapterId)!;
  return (
    <View testID="term-meaning" style={styles.lines}>
      <BookText variant="lead">{meaning}</BookText>
      <BookText variant="quoted" color="muted">
        <BookText variant="eyebrow" color="muted" style={runIn}>
          {t('lookup.example')}
          {'\u2002'}
        </BookText>
        {example}
      </BookText>
      {link && (
        <View style={styles.link}>
          <GlyphLink glyph="forward" testID="term-taught" {...link}>
            {t('lookup.taughtIn', { number: order, title })}
          </GlyphLink>
        </View>
      )}
    </View>
  );
}

export function Definition({ entry, link }: DefinitionProps) {
  return (
    <View testID="glossary-entry" style={styles.lines}>
      <BookText variant="subheading" headingLevel={2}>
        {entry.term}
      </BookText>
      <Meaning entry={entry} link={link} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 4 },
  link: { alignItems: 'flex-start' },
});
