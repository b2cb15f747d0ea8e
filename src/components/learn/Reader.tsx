import { useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Bookmark } from '@/book/places';
import type { Chapter } from '@/book/types';
import { Button } from '@/components/common/Button';
import { bookmarkIn, keepBookmark } from '@/store/reading';
import { SPACING } from '@/theme/metrics';
import { ChapterNeighbors } from './ChapterNeighbors';
import type { EnlargementName } from './Enlargement';
import { ChapterBody } from './page/ChapterBody';
import { SurfaceContext, useBookColors, type Surface } from './page/surface';
import { usePlaces } from './usePlaces';

interface ReaderProps {
  chapter: Chapter;
  /** False while another screen lies on top. */
  inFront: boolean;
  /** Puts another chapter in this one's place. */
  onTurnTo: (chapterId: string) => void;
  /** Opens another chapter on top of this one. */
  onFollowLink: (chapterId: string) => void;
  onEnlarge: (name: EnlargementName) => void;
}

export function Reader({ chapter, inFront, onTurnTo, onFollowLink, onEnlarge }: ReaderProps) {
  const { t } = useTranslation();
  const backgroundColor = useBookColors().paper;
  const { bottom } = useSafeAreaInsets();

  const [opening] = useState(() => bookmarkIn(chapter.id));
  const latest = useRef(opening);
  const keep = (bookmark: Bookmark) => {
    latest.current = bookmark;
    if (inFront) keepBookmark(chapter.id, bookmark);
  };
  useEffect(() => {
    if (inFront) keepBookmark(chapter.id, latest.current);
  }, [chapter.id, inFront]);
  const { scrollProps, contentRef, markPlace, linkToPlace } = usePlaces(opening, keep);
  // The first screen comes first, unless the reader is returning to a later one.
  const openingOnly = useDeferredValue(false, opening === undefined);

  const surface = useMemo<Surface>(
    () => ({
      markPlace,
      linkToPlace,
      linkToChapter: (chapterId) => ({
        role: 'link',
        href: `/learn/${chapterId}`,
        onPress: (event) => {
          event.preventDefault();
          onFollowLink(chapterId);
        },
      }),
      enlargeFigure: ({ id }) => onEnlarge({ view: 'figure', id }),
      diagramActions: ({ id }) => (
        <View style={styles.actions}>
          <Button
            look="primary"
            icon="play"
            label={t('learn.stepThrough')}
            testID="diagram-step"
            onPress={() => onEnlarge({ view: 'steps', id })}
            style={styles.action}
          />
          <Button
            icon="expand"
            label={t('learn.enlarge')}
            testID="diagram-enlarge"
            onPress={() => onEnlarge({ view: 'diagram', id })}
            style={styles.action}
          />
        </View>
      ),
    }),
    [markPlace, linkToPlace, onFollowLink, onEnlarge, t],
  );

  return (
    <ScrollView {...scrollProps} testID="chapter-scroller" style={{ backgroundColor }}>
      <View ref={contentRef} collapsable={false} style={[styles.page, { paddingBottom: bottom }]}>
        <SurfaceContext value={surface}>
          <ChapterBody chapter={chapter} openingOnly={openingOnly} />
        </SurfaceContext>
        {!openingOnly && (
          <ChapterNeighbors chapter={chapter} linkTo={(id) => ({ onPress: () => onTurnTo(id) })} />
        )}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, maxWidth: '100%' },
  action: { maxWidth: '100%' },
});
