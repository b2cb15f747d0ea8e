import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Search } from '@/book/search/loadSearch';
import type { SearchResult } from '@/book/search/result';
import { EmptyState } from '@/components/common/EmptyState';
import { Label } from '@/components/common/Label';
import { Tappable } from '@/components/common/Tappable';
import { useCardStyle } from '@/components/common/useCardStyle';
import { SPACING } from '@/theme/metrics';
import { usePalette } from '@/theme/usePalette';
import { BookText } from '../page/BookText';
import { MarkedRuns } from '../page/marks';
import { Definition } from './Definition';

interface SearchResultsProps {
  search: Search;
  query: string;
  onOpen: (result: SearchResult) => void;
}

export function SearchResults({ search, query, onOpen }: SearchResultsProps) {
  const { t } = useTranslation();
  const card = [useCardStyle(), styles.card];
  const backgroundColor = usePalette().accentTint;
  const { terms, results } = useMemo(() => search(query), [search, query]);
  return (
    <View testID="book-results" style={styles.results}>
      {terms.map((entry) => (
        <View key={entry.id} style={[card, { backgroundColor }]}>
          <Definition entry={entry} />
        </View>
      ))}
      <View aria-live="polite">
        {results.length > 0 ? (
          <Label variant="section" color="quietText" role="heading" aria-level={2}>
            {t('lookup.results')}
          </Label>
        ) : (
          <EmptyState icon="search" message={t('lookup.noMatch')} />
        )}
      </View>
      {results.map((result, index) => (
        <Tappable key={index} testID="book-result" onPress={() => onOpen(result)} style={card}>
          <BookText variant="eyebrow" color="muted">
            {result.chapter}
          </BookText>
          <BookText variant="strong" color="claim">
            {result.heading}
          </BookText>
          <BookText variant="quoted">
            <MarkedRuns runs={result.excerpt} />
          </BookText>
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: 12 },
  card: { gap: 2, paddingHorizontal: SPACING, paddingVertical: 12 },
});
