import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shelves } from '@/book/contents';
import { loadSearch } from '@/book/search/loadSearch';
import type { SearchResult } from '@/book/search/result';
import { Chip } from '@/components/common/Chip';
import { Page } from '@/components/common/Page';
import { SearchPill } from '@/components/common/fields/SearchPill';
import { ContinueCard } from '@/components/learn/ContinueCard';
import { NotLoaded } from '@/components/learn/lookup/NotLoaded';
import { SearchResults } from '@/components/learn/lookup/SearchResults';
import { usePlaces } from '@/components/learn/reader/usePlaces';
import { ShelfLinks } from '@/components/learn/ShelfLinks';
import { ShelfSection } from '@/components/learn/ShelfSection';
import { useLoaded } from '@/hooks/useLoaded';
import type { ScreenProps } from '@/navigation/routes';
import { prepareVisit } from '@/store/reading';
import { SPACING } from '@/theme/metrics';

export function ShelvesScreen({ navigation }: ScreenProps<'Shelves'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { scrollProps, scroll, markPlace, goTo } = usePlaces();
  const { ref: scroller } = scrollProps;
  const { contentRef } = scroll;
  const [query, setQuery] = useState('');
  const [focusedOnce, setFocusedOnce] = useState(false);
  const searching = query.trim() !== '';
  const { value: search, ...loading } = useLoaded(loadSearch, focusedOnce || searching);

  const open = useCallback(
    (chapterId: string) => navigation.navigate('Chapter', { chapterId }),
    [navigation],
  );
  const openResult = ({ destination, marks }: SearchResult) => {
    Keyboard.dismiss();
    navigation.navigate('Chapter', prepareVisit({ destination, marks }));
  };
  return (
    <Page
      title={t('common.learn')}
      backTestID="shelves-back"
      onBack={navigation.goBack}
      actions={
        <Chip
          icon="reader-outline"
          label={t('lookup.glossary')}
          testID="book-glossary"
          onPress={() => navigation.navigate('Glossary')}
        />
      }
    >
      <View style={[styles.column, styles.bar]}>
        <View style={styles.field}>
          <SearchPill
            label={t('lookup.search')}
            testID="book-search"
            query={query}
            onFocus={() => setFocusedOnce(true)}
            onChange={(typed) => {
              scroller.current?.scrollTo({ y: 0, animated: false });
              setQuery(typed);
            }}
          />
        </View>
        {!searching && <ShelfLinks onGoTo={goTo} />}
      </View>
      <ScrollView
        ref={scroller}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.column, styles.contents, { paddingBottom: bottom + SPACING }]}
        >
          {searching && !search && <NotLoaded {...loading} />}
          {searching && search && (
            <SearchResults search={search} query={query} onOpen={openResult} />
          )}
          {/* Hidden and not removed, so that clearing the field need not draw 31 pictures again. */}
          <View style={searching ? styles.hidden : styles.shelves}>
            <ContinueCard onOpen={open} />
            {shelves.map((shelf) => (
              <View key={shelf.id} collapsable={false} {...markPlace(shelf.id)}>
                <ShelfSection shelf={shelf} onOpen={open} />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 960, paddingHorizontal: SPACING },
  bar: { gap: 4, paddingVertical: 4 },
  field: { flexDirection: 'row' },
  contents: { paddingTop: 8 },
  shelves: { gap: 28 },
  hidden: { display: 'none' },
});
