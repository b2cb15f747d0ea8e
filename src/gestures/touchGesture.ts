import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { RawTouch } from './touchIdentifier';
import type { Viewport } from './viewport';

/** Clear of the ids of React Native's pointers, which are tracked alongside. */
const FIRST_ID = 1000;

/**
 * Feeds raw touches to the camera on the UI thread, and copies them to `onTouch`. Pan and Pinch
 * would average pen and palm, and add a dead zone. This gesture never activates, since that would
 * cancel React Native's pointer events.
 */
export function touchGesture({ dispatch }: Viewport, onTouch?: (touch: RawTouch) => void) {
  const report = (phase: 'down' | 'move' | 'up' | 'cancel', event: GestureTouchEvent) => {
    'worklet';
    const time = Date.now();
    // The type belongs to the event, so it says something only about a lone pointer.
    const lone = event.numberOfTouches === 1 ? event.pointerType : PointerType.TOUCH;
    const guess =
      lone === PointerType.STYLUS ? 'pen' : lone === PointerType.MOUSE ? 'mouse' : 'touch';
    const touches = event.changedTouches.map(({ id, x, y }) => ({
      id: FIRST_ID + id,
      screenX: x,
      screenY: y,
    }));
    if (phase === 'move') dispatch({ type: 'touchesMove', touches, time });
    touches.forEach((touch, index) => {
      if (phase === 'down' && !onTouch) dispatch({ type: 'touchDown', touch, time });
      if (phase === 'up' || phase === 'cancel')
        dispatch({ type: phase === 'up' ? 'touchUp' : 'touchCancel', id: touch.id, time });
      const { absoluteX, absoluteY } = event.changedTouches[index]!;
      const inWindow = { screenX: absoluteX, screenY: absoluteY };
      if (onTouch) scheduleOnRN(onTouch, { ...touch, phase, time, guess, inWindow });
    });
  };
  return Gesture.Manual()
    .withTestId('touches')
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => {
      'worklet';
      report('down', event);
    })
    .onTouchesMove((event) => {
      'worklet';
      report('move', event);
    })
    .onTouchesUp((event, manager) => {
      'worklet';
      report('up', event);
      // A manual gesture stays begun until it is told otherwise.
      if (event.numberOfTouches === 0) manager.fail();
    })
    .onTouchesCancelled((event) => {
      'worklet';
      report('cancel', event);
    });
}
