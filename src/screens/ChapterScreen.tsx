import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { findChapter } from '@/book/contents';
import { outlineOf } from '@/book/lookups';
import type { Arrangement, Chapter } from '@/book/types';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { ChapterDrawer } from '@/components/learn/ChapterDrawer';
import { ChapterLayers } from '@/components/learn/ChapterLayers';
import { Reader } from '@/components/learn/reader/Reader';
import { useStartPlan } from '@/hooks/useStartPlan';
import type { ScreenProps } from '@/navigation/routes';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  const { t } = useTranslation();
  const inFront = useIsFocused();
  const chapter = findChapter(route.params.chapterId);

  const turnTo = (chapterId: string) =>
    navigation.setParams({ chapterId, arrangementId: undefined });
  const arrange = useCallback(
    (arrangementId: string) => navigation.setParams({ arrangementId }),
    [navigation],
  );
  const followLink = useCallback(
    (chapterId: string) => navigation.push('Chapter', { chapterId }),
    [navigation],
  );
  const startPlan = useStartPlan(
    useCallback(
      (documentId: string) => navigation.navigate('Editor', { documentId }),
      [navigation],
    ),
  );
  const plan = useCallback(
    (kind: Chapter, arrangement: Arrangement) =>
      startPlan({
        title: t('learn.plan.title', { kind: kind.title, arrangement: arrangement.name }),
        parts: outlineOf(arrangement),
        view: { panelOpen: true, panelKind: kind.id, panelArrangement: arrangement.id },
      }),
    [startPlan, t],
  );
  const toShelves = () => navigation.popTo('Shelves');
  const goBack = () =>
    navigation.getState().routes.at(-2)?.name === 'Chapter' ? navigation.pop() : toShelves();

  return (
    <ChapterLayers chapter={chapter}>
      {(enlarge) => (
        <ChapterDrawer openId={route.params.chapterId} onOpen={turnTo}>
          {(showList) => (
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
                  onPress={showList}
                />
              }
            >
              {chapter ? (
                <Reader
                  key={chapter.id}
                  chapter={chapter}
                  arrangementId={route.params.arrangementId}
                  inFront={inFront}
                  onArrange={arrange}
                  onTurnTo={turnTo}
                  onFollowLink={followLink}
                  onPlan={plan}
                  onEnlarge={enlarge}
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
        </ChapterDrawer>
      )}
    </ChapterLayers>
  );
}
