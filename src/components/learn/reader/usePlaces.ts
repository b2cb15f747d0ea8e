import { useCallback, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  Animated,
  Platform,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { bookmarkAt, scrollTopOf, type Bookmark, type PlaceSpan } from '@/book/places';
import type { Surface } from '../page/surface';

/** Left above a place that a link leads to. */
const HEADROOM = 12;

function measure(view: View, content: View, place: string): Promise<PlaceSpan> {
  return new Promise((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) => resolve({ place, top, height })),
  );
}

/** Takes the keyboard and the screen reader along to where a link leads. */
function moveFocusTo(view: View): void {
  if (Platform.OS !== 'web') return AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
  const element = view as unknown as HTMLElement;
  element.tabIndex = -1;
  element.focus({ preventScroll: true });
}

/**
 * Knows where each place is in a scrolling page. It follows links between them, and keeps the
 * reader on the same passage whenever the page is laid out again.
 */
export function usePlaces(
  opening?: Bookmark,
  onMove?: (bookmark: Bookmark, spans: PlaceSpan[], scrollTop: number) => void,
) {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const views = useRef(new Map<string, View>());
  const measured = useRef({ spans: [] as PlaceSpan[], height: 0 });
  const bookmark = useRef(opening);
  /** Where a link leads that was followed before its place was drawn. */
  const awaited = useRef<string>(undefined);
  const [scroll] = useState(() => ({ offset: new Animated.Value(0), contentRef }));

  const markPlace = useCallback<Required<Surface>['markPlace']>(
    (place) => ({
      ref: (view) => {
        if (view) views.current.set(place, view);
        else views.current.delete(place);
      },
    }),
    [],
  );

  const goTo = useCallback(async (place: string) => {
    const view = views.current.get(place);
    awaited.current = view ? undefined : place;
    if (!view || !contentRef.current) return;
    // The page may grow before the scroll is reported.
    bookmark.current = { place, scrollOffset: 0 };
    const { top } = await measure(view, contentRef.current, place);
    scrollRef.current?.scrollTo({ y: Math.max(top - HEADROOM, 0), animated: false });
    moveFocusTo(view);
  }, []);

  const linkToPlace = useCallback<Required<Surface>['linkToPlace']>(
    (place) => ({ onPress: () => goTo(place) }),
    [goTo],
  );

  /** The page is about to change. It will then show `place`, or stay where it is. */
  const expectChange = useCallback((place?: string) => {
    awaited.current = undefined;
    if (place) bookmark.current = { place, scrollOffset: 0 };
  }, []);

  const onContentSizeChange = async (_width: number, height: number) => {
    const content = contentRef.current;
    if (!content || height === 0) return;
    const spans = await Promise.all(
      [...views.current].map(([place, view]) => measure(view, content, place)),
    );
    measured.current = { spans, height };
    if (bookmark.current)
      scrollRef.current?.scrollTo({ y: scrollTopOf(spans, bookmark.current), animated: false });
    if (awaited.current) await goTo(awaited.current);
  };

  const listener = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { spans, height } = measured.current;
    // A page of another height has been laid out again, and it was not the reader who moved.
    if (Math.abs(nativeEvent.contentSize.height - height) > 1) return;
    bookmark.current = bookmarkAt(spans, nativeEvent.contentOffset.y);
    onMove?.(bookmark.current, spans, nativeEvent.contentOffset.y);
  };
  // eslint-disable-next-line react-hooks/refs -- the listener runs on a scroll, not in a render
  const onScroll = Animated.event([{ nativeEvent: { contentOffset: { y: scroll.offset } } }], {
    useNativeDriver: Platform.OS !== 'web',
    listener,
  });

  const scrollProps = { ref: scrollRef, onContentSizeChange, onScroll, scrollEventThrottle: 16 };
  return { scrollProps, scroll, markPlace, goTo, linkToPlace, expectChange };
}
