import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findChapter } from '@/book/contents';
import { outlineOf } from '@/book/lookups';
import type { Arrangement, Chapter } from '@/book/types';
import { IconButton } from '@/components/common/IconButton';
import { Page } from '@/components/common/Page';
import { ChapterDrawer } from '@/components/learn/ChapterDrawer';
import { ChapterLayers } from '@/components/learn/ChapterLayers';
import { Reader, type ReaderHandle } from '@/components/learn/reader/Reader';
import { TextSizeButton } from '@/components/learn/reader/TextSizeButton';
import { WrongAddress } from '@/components/learn/WrongAddress';
import { useStartPlan } from '@/hooks/useStartPlan';
import type { ScreenProps } from '@/navigation/routes';
import { prepareVisit } from '@/store/reading';

export function ChapterScreen({ navigation, route }: ScreenProps<'Chapter'>) {
  const { t } = useTranslation();
  const inFront = useIsFocused();
  const chapter = findChapter(route.params.chapterId);
  const reader = useRef<ReaderHandle>(null);
  const [section, setSection] = useState<string>();
  const title = chapter
    ? t(section ? 'learn.numberedTitle' : 'learn.chapter', {
        number: chapter.order,
        title: chapter.title,
      })
    : t('common.learn');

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
  const goBack = () => {
    const below = navigation.getState().routes.at(-2)?.name;
    return below === 'Chapter' || below === 'Glossary' ? navigation.pop() : toShelves();
  };

  return (
    <ChapterLayers chapter={chapter}>
      {(enlarge) => (
        <ChapterDrawer
          openId={route.params.chapterId}
          section={section}
          onOpen={turnTo}
          onGoTo={(place) => reader.current?.goTo(place)}
        >
          {(showList) => (
            <Page
              title={title}
              backTestID="chapter-back"
              onBack={goBack}
              actions={
                <>
                  {chapter && <TextSizeButton />}
                  <IconButton
                    outlined
                    icon="list"
                    label={t('learn.chapters')}
                    testID="chapter-menu"
                    onPress={showList}
                  />
                </>
              }
            >
              {chapter ? (
                <Reader
                  key={chapter.id}
                  ref={reader}
                  chapter={chapter}
                  arrangementId={route.params.arrangementId}
                  inFront={inFront}
                  onArrange={arrange}
                  onTurnTo={turnTo}
                  onFollowLink={followLink}
                  onPlan={plan}
                  onVisit={(destination) =>
                    navigation.push('Chapter', prepareVisit({ destination }))
                  }
                  onSection={setSection}
                  onEnlarge={enlarge}
                />
              ) : (
                <WrongAddress message={t('learn.noSuchChapter')} onToShelves={toShelves} />
              )}
            </Page>
          )}
        </ChapterDrawer>
      )}
    </ChapterLayers>
  );
}
