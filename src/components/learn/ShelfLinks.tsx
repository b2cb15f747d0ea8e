import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { shelves } from '@/book/contents';
import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/theme/metrics';

interface ShelfLinksProps {
  onGoTo: (shelfId: string) => void;
}

/** Leads to each shelf, since the last is many screens down. */
export function ShelfLinks({ onGoTo }: ShelfLinksProps) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="navigation"
      aria-label={t('learn.shelves')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {shelves.map(({ id, shortTitle }) => (
        <Chip key={id} label={shortTitle} testID="shelf-link" onPress={() => onGoTo(id)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -SPACING },
  chips: { gap: 6, paddingHorizontal: SPACING },
});
