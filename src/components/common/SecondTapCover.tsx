import { useEffect } from 'react';
import { Platform, StyleSheet, View, type PointerEvent } from 'react-native';
import { SECOND_TAP_MS, SECOND_TAP_REACH, useLastTap } from './secondTap';

/** Takes the second tap of a double tap. Each window has one, as its last child. */
export function SecondTapCover() {
  const spot = useLastTap((lastTap) => lastTap.spot);
  // Timed from the render, so that a screen that is slow to appear does not use the time up.
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => useLastTap.setState({ spot: null }), SECOND_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);
  if (!spot) return null;

  const absorb = (event: PointerEvent) => {
    // A browser would take the focus from a field that the first tap opened.
    event.preventDefault();
    // Starts the time again, for a third tap.
    useLastTap.setState({ spot: { ...spot } });
  };
  return (
    <View
      aria-hidden
      testID="second-tap-cover"
      onStartShouldSetResponder={() => true}
      onPointerDown={absorb}
      // A browser clicks whatever is there on lifting, and by then the cover may have gone.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      style={[styles.cover, { left: spot.x - SECOND_TAP_REACH, top: spot.y - SECOND_TAP_REACH }]}
    />
  );
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * SECOND_TAP_REACH,
    height: 2 * SECOND_TAP_REACH,
    // On Android, gesture-handler reaches through a view that has no background.
    backgroundColor: Platform.select({ android: '#80808001' }),
  },
});
