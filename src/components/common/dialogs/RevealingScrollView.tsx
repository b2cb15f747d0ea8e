import {
  createContext,
  useCallback,
  useContext,
  useImperativeHandle,
  useRef,
  type Ref,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { SPACING } from '@/theme/metrics';

const RevealContext = createContext<(target: View | null) => void>(() => {});

/** Gives a function that scrolls a view into the nearest `RevealingScrollView`'s window. */
export const useReveal = () => useContext(RevealContext);

interface RevealingScrollViewProps extends Omit<ScrollViewProps, 'onScroll'> {
  ref?: Ref<ScrollView>;
}

/** A scroller that anything inside it can ask to be shown in. */
export function RevealingScrollView({ ref, children, ...props }: RevealingScrollViewProps) {
  const scroller = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => scroller.current!, []);
  const offset = useRef(0);
  const axis = props.horizontal ? 'x' : 'y';

  const reveal = useCallback(
    (target: View | null) => {
      const measure = (
        view: Pick<View, 'measureInWindow'> | null | undefined,
        report: (start: number, end: number) => void,
      ) =>
        view?.measureInWindow((x, y, width, height) =>
          axis === 'x' ? report(x, x + width) : report(y, y + height),
        );
      measure(scroller.current?.getNativeScrollRef(), (windowStart, windowEnd) =>
        measure(target, (start, end) => {
          // The shortest way. Of a target too long for the window, the start is shown.
          const way = Math.min(
            Math.max(0, end + SPACING - windowEnd),
            start - SPACING - windowStart,
          );
          if (way !== 0) scroller.current?.scrollTo({ [axis]: Math.max(0, offset.current + way) });
        }),
      );
    },
    [axis],
  );

  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset[axis])}
    >
      <RevealContext value={reveal}>{children}</RevealContext>
    </ScrollView>
  );
}
