import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { filterGlossary, type GlossaryEntry } from '@/book/glossary';
import type { Destination } from '@/book/places';
import { EmptyState } from '@/components/common/EmptyState';
import { SearchPill } from '@/components/common/fields/SearchPill';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING } from '@/theme/metrics';
import { Definition } from './Definition';

interface GlossaryListProps {
  glossary: GlossaryEntry[];
  onGoTo: (destination: Destination) => void;
}

export function GlossaryList({ glossary, onGoTo }: GlossaryListProps) {
  const { t } = useTranslation();
  const card = useCardStyle();
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState('');
  return (
    <>
      <View style={[styles.column, styles.bar]}>
        <SearchPill
          label={t('lookup.findTerm')}
          testID="glossary-search"
          query={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        // A new list starts at its top.
        key={query}
        testID="glossary"
        data={filterGlossary(glossary, query)}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.column, { paddingBottom: bottom + SPACING }]}
        ListEmptyComponent={<EmptyState icon="search" message={t('lookup.noTerm')} />}
        renderItem={({ item }) => (
          <View style={[card, styles.card]}>
            <Definition entry={item} link={{ onPress: () => onGoTo(item.taught) }} />
          </View>
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 720, paddingHorizontal: SPACING },
  bar: { flexDirection: 'row', paddingVertical: 4 },
  card: { marginTop: 12, paddingHorizontal: SPACING, paddingTop: 12, paddingBottom: 6 },
});
