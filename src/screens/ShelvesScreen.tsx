import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shelves } from '@/book/contents';
import { Page } from '@/components/common/Page';
import { ContinueCard } from '@/components/learn/ContinueCard';
import { ShelfSection } from '@/components/learn/ShelfSection';
import type { ScreenProps } from '@/navigation/routes';
import { SPACING } from '@/theme/metrics';

export function ShelvesScreen({ navigation }: ScreenProps<'Shelves'>) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const open = useCallback(
    (chapterId: string) => navigation.navigate('Chapter', { chapterId }),
    [navigation],
  );
  return (
    <Page title={t('common.learn')} backTestID="shelves-back" onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View style={styles.shelves}>
          <ContinueCard onOpen={open} />
          {shelves.map((shelf) => (
            <ShelfSection key={shelf.id} shelf={shelf} onOpen={open} />
          ))}
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  shelves: { alignSelf: 'center', width: '100%', maxWidth: 960, gap: 28, padding: SPACING },
});
