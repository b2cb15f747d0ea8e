import { createDrawerNavigator, getDrawerStatusFromState } from '@react-navigation/drawer';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { findChapter } from '@/book/contents';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { ChapterList } from '@/components/learn/ChapterList';
import { Reader } from '@/components/learn/Reader';
import type { ChapterRoutes, ScreenProps } from '@/navigation/routes';
import { usePalette } from '@/theme/usePalette';

const SideSheet = createDrawerNavigator<ChapterRoutes>();

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  const { t } = useTranslation();
  const { scrim } = usePalette();
  const { chapterId } = route.params;
  const chapter = findChapter(chapterId);

  const turnTo = (id: string) => navigation.setParams({ chapterId: id });
  const followLink = useCallback(
    (id: string) => navigation.push('Chapter', { chapterId: id }),
    [navigation],
  );
  const toShelves = () => navigation.popTo('Shelves');
  const goBack = () =>
    navigation.getState().routes.at(-2)?.name === 'Chapter' ? navigation.pop() : toShelves();

  return (
    <SideSheet.Navigator
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerPosition: 'right',
        drawerStyle: styles.sideSheet,
        overlayColor: scrim,
        swipeEdgeWidth: 0,
      }}
      drawerContent={({ state, navigation: drawer }) =>
        // A closed drawer's links would still be in the keyboard's way.
        getDrawerStatusFromState(state) === 'open' && (
          <ChapterList
            openId={chapterId}
            onClose={drawer.closeDrawer}
            onOpen={(id) => {
              drawer.closeDrawer();
              turnTo(id);
            }}
          />
        )
      }
    >
      <SideSheet.Screen name="Reading">
        {({ navigation: drawer }) => (
          <Page
            title={chapter ? t('learn.chapter', { number: chapter.order }) : t('common.learn')}
            backTestID="chapter-back"
            onBack={goBack}
            actions={
              <IconButton
                outlined
                icon="list"
                label={t('learn.chapters')}
                testID="chapter-menu"
                onPress={() => drawer.openDrawer()}
              />
            }
          >
            {chapter ? (
              <Reader
                key={chapter.id}
                chapter={chapter}
                onTurnTo={turnTo}
                onFollowLink={followLink}
              />
            ) : (
              <EmptyState icon="book-outline" message={t('learn.noSuchChapter')}>
                <Button
                  look="primary"
                  label={t('learn.seeShelves')}
                  testID="chapter-to-shelves"
                  onPress={toShelves}
                />
              </EmptyState>
            )}
          </Page>
        )}
      </SideSheet.Screen>
    </SideSheet.Navigator>
  );
}

const styles = StyleSheet.create({
  sideSheet: { width: 300 },
});
