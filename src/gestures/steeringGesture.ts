import {
  Gesture,
  PointerType,
  type GestureTouchEvent,
  type TouchData,
} from 'react-native-gesture-handler';
import type { Touch } from '@/viewport/steeringState';
import type { Viewport } from './viewport';

function touchOf({ id, x, y }: TouchData): Touch {
  'worklet';
  return { id, screenX: x, screenY: y };
}

/**
 * Feeds raw touches to the camera on the UI thread. Pan and Pinch would average pen and palm and
 * add a dead zone. It never activates, since that would cancel React Native's pointer events.
 */
export function steeringGesture({ dispatch }: Viewport, onlyFingers: boolean) {
  const lift = (type: 'touchUp' | 'touchCancel', event: GestureTouchEvent) => {
    'worklet';
    for (const { id } of event.changedTouches) dispatch({ type, id, time: Date.now() });
  };
  return Gesture.Manual()
    .withTestId('steering')
    .shouldCancelWhenOutside(false)
    .onTouchesDown((event) => {
      'worklet';
      // The type is known only of a lone pointer. A later pen is caught when the page is held.
      const draws = event.numberOfTouches === 1 && event.pointerType !== PointerType.TOUCH;
      if (draws && onlyFingers) return;
      for (const touch of event.changedTouches)
        dispatch({ type: 'touchDown', touch: touchOf(touch), time: Date.now() });
    })
    .onTouchesMove((event) => {
      'worklet';
      dispatch({
        type: 'touchesMove',
        touches: event.changedTouches.map((touch) => touchOf(touch)),
        time: Date.now(),
      });
    })
    .onTouchesUp((event, manager) => {
      'worklet';
      lift('touchUp', event);
      // A manual gesture stays begun until it is told otherwise.
      if (event.numberOfTouches === 0) manager.fail();
    })
    .onTouchesCancelled((event) => {
      'worklet';
      lift('touchCancel', event);
    });
}
