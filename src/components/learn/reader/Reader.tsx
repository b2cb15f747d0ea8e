import {
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useMemo,
  useState,
  type Ref,
} from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { headingsOf } from '@/book/headings';
import { places, type Destination, type PlaceSpan } from '@/book/places';
import type { Arrangement, Chapter } from '@/book/types';
import { SPACING } from '@/theme/metrics';
import { ChapterNeighbors } from '../ChapterNeighbors';
import { ParagraphInViewContext } from '../diagram/DiagramDrawing';
import type { EnlargementName } from '../Enlargement';
import { TermDialog } from '../lookup/TermDialog';
import { ChapterBody } from '../page/ChapterBody';
import { ScrollContext } from '../page/stickyContract';
import { SurfaceContext, useBookColors, type LinkProps, type Surface } from '../page/surface';
import { DiagramActions } from './DiagramActions';
import { useDiagramLayout } from './useDiagramLayout';
import { usePlaces } from './usePlaces';
import { useReadingPlace } from './useReadingPlace';

/** A row or section is in view once its top has come this near the top of the page's window. */
const READING_LINE = 200;
/** How far down the page a chapter's title ends, at the usual text size. */
const TITLE_FOOT = 72;

function paragraphInView({ id, rows }: Arrangement, passed: PlaceSpan[]) {
  const row = rows.findLast(({ paragraphIndex }) =>
    passed.some(({ place }) => place === places.row(id, paragraphIndex)),
  );
  return row?.paragraphIndex ?? 1;
}

function sectionInView(chapter: Chapter, passed: PlaceSpan[]) {
  const section = headingsOf(chapter).findLast((heading) =>
    passed.some(({ place }) => place === heading.place),
  );
  return section?.place ?? places.opening;
}

/** Has an address to copy, and is followed without loading a page. */
const appLink = (href: string, follow: () => void): LinkProps => ({
  role: 'link',
  href,
  onPress: (event) => {
    event.preventDefault();
    follow();
  },
});

export interface ReaderHandle {
  goTo: (place: string) => void;
}

interface ReaderProps {
  ref: Ref<ReaderHandle>;
  chapter: Chapter;
  /** The one in the address. Without it, the chapter shows the one last read. */
  arrangementId?: string;
  /** False while another screen lies on top. */
  inFront: boolean;
  /** Puts an arrangement in the address. */
  onArrange: (arrangementId: string) => void;
  /** Puts another chapter in this one's place. */
  onTurnTo: (chapterId: string) => void;
  /** Opens another chapter on top of this one. */
  onFollowLink: (chapterId: string) => void;
  onPlan: (chapter: Chapter, arrangement: Arrangement) => void;
  /** Opens a passage on top of this chapter. */
  onVisit: (destination: Destination) => void;
  /** Gives the place of the section being read, or nothing while the title is in view. */
  onSection: (place?: string) => void;
  onEnlarge: (name: EnlargementName) => void;
}

export function Reader({
  ref,
  chapter,
  arrangementId,
  inFront,
  onArrange,
  onTurnTo,
  onFollowLink,
  onPlan,
  onVisit,
  onSection,
  onEnlarge,
}: ReaderProps) {
  const backgroundColor = useBookColors().paper;
  const { bottom } = useSafeAreaInsets();
  const layout = useDiagramLayout();

  const { arrangement, openingBookmark, marks, onMove } = useReadingPlace(
    chapter,
    arrangementId,
    inFront,
  );
  const addressed = arrangementId ?? chapter.structure?.arrangements[0].id;
  useEffect(() => {
    if (arrangement && arrangement.id !== addressed) onArrange(arrangement.id);
  }, [arrangement, addressed, onArrange]);

  const [paragraph, setParagraph] = useState(1);
  const { scrollProps, scroll, markPlace, goTo, linkToPlace, expectChange } = usePlaces(
    openingBookmark,
    (bookmark, spans, scrollTop) => {
      onMove(bookmark);
      const passed = spans.filter(({ top }) => top <= scrollTop + READING_LINE);
      if (arrangement) setParagraph(paragraphInView(arrangement, passed));
      const titleInView = scrollTop < TITLE_FOOT * layout.magnify;
      onSection(titleInView ? undefined : sectionInView(chapter, passed));
    },
  );
  useImperativeHandle(ref, () => ({ goTo }), [goTo]);
  useEffect(() => () => onSection(undefined), [onSection]);
  const [termId, setTermId] = useState<string>();
  const { contentRef } = scroll;
  // The first screen comes first, unless the reader is returning to a later one.
  const openingOnly = useDeferredValue(false, openingBookmark === undefined);

  const surface = useMemo<Surface>(
    () => ({
      ...layout,
      marks,
      markPlace,
      linkToPlace,
      linkToChapter: (id) => appLink(`/learn/${id}`, () => onFollowLink(id)),
      linkToTerm: (id) => appLink('/learn/glossary', () => setTermId(id)),
      linkToArrangement: (id, place) =>
        appLink(`/learn/${chapter.id}/${id}`, () => {
          expectChange(place);
          onArrange(id);
        }),
      enlargeFigure: ({ id }) => onEnlarge({ view: 'figure', id }),
      diagramActions: (shown) => (
        <DiagramActions
          onStep={() => onEnlarge({ view: 'steps', id: shown.id })}
          onPlan={() => onPlan(chapter, shown)}
          onEnlarge={() => onEnlarge({ view: 'diagram', id: shown.id })}
        />
      ),
    }),
    [
      chapter,
      layout,
      marks,
      markPlace,
      linkToPlace,
      expectChange,
      onArrange,
      onFollowLink,
      onPlan,
      onEnlarge,
    ],
  );

  return (
    <SurfaceContext value={surface}>
      <Animated.ScrollView {...scrollProps} testID="chapter-scroller" style={{ backgroundColor }}>
        <View ref={contentRef} collapsable={false} style={[styles.page, { paddingBottom: bottom }]}>
          <ScrollContext value={scroll}>
            <ParagraphInViewContext value={layout.stickyDrawing ? paragraph : undefined}>
              <ChapterBody chapter={chapter} arrangement={arrangement} openingOnly={openingOnly} />
            </ParagraphInViewContext>
          </ScrollContext>
          {!openingOnly && (
            <ChapterNeighbors
              chapter={chapter}
              linkTo={(id) => ({ onPress: () => onTurnTo(id) })}
            />
          )}
        </View>
      </Animated.ScrollView>
      {termId && (
        <TermDialog
          termId={termId}
          chapterId={chapter.id}
          onClose={() => setTermId(undefined)}
          onGoTo={onVisit}
        />
      )}
    </SurfaceContext>
  );
}

const styles = StyleSheet.create({
  page: { paddingHorizontal: SPACING },
});
