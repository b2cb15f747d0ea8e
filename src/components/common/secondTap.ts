import type { GestureResponderEvent, PointerEvent } from 'react-native';
import { create } from 'zustand';

/** Under half a touch target, so that the middle of the next control is always out of reach. */
export const SECOND_TAP_REACH = 20;
export const SECOND_TAP_MS = 400;

type Spot = { x: number; y: number };

/** Where a control was just tapped. `SecondTapCover` covers the spot, and then clears it. */
export const useLastTap = create<{ spot: Spot | null }>(() => ({ spot: null }));

let landing: (Spot & { time: number }) | null = null;
/** Where a pointer landed just before `landing`, if it pressed no control. */
let earlierLanding: Spot | null = null;

/** A tap on the page can bring up controls too, but gets no cover: the next may select a word. */
export function noteLanding({ nativeEvent: { pageX, pageY }, timeStamp }: PointerEvent): void {
  earlierLanding = landing && timeStamp - landing.time < SECOND_TAP_MS ? landing : null;
  landing = { x: pageX, y: pageY, time: timeStamp };
}

/** For a tap on the page that has put other words under the finger. */
export function coverLanding(): void {
  if (landing) useLastTap.setState({ spot: landing });
}

/** Keeps the second tap of a double tap from pressing what the first put under the finger. */
export function withoutSecondTap(
  onPress: (event: GestureResponderEvent) => void,
  { repeatable = false } = {},
) {
  return (event?: GestureResponderEvent) => {
    // A press made with a key or a screen reader has no spot.
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    if (x || y) {
      const isNear = (spot: Spot | null) =>
        spot && Math.hypot(x - spot.x, y - spot.y) < SECOND_TAP_REACH;
      // On a device the second tap can land while the cover is still being rendered.
      if (isNear(useLastTap.getState().spot) || isNear(earlierLanding)) return;
      landing = null;
      if (!repeatable) useLastTap.setState({ spot: { x, y } });
    }
    onPress(event!);
  };
}
