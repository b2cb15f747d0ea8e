import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { PointerType } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

/** How far down the window the pointer surface starts. */
export const TOOLBAR = 101;
const PEN_ID = 9;

export const waitInReact = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Returns a function that sends a pointer event down to a view and back up, as React does. */
export function pointerEventsTo(view) {
  const path = [];
  for (let each = view; each; each = each.parent)
    if (typeof each.type === 'string') path.push(each.props);
  return (name, pointerId, pointerType, { x, y, size = 0, pressure = 0.5 }) => {
    const nativeEvent = {
      pointerId,
      pointerType,
      clientX: x,
      clientY: y,
      width: size,
      height: size,
      pressure: Platform.OS === 'ios' ? pressure : 0.5,
    };
    for (const props of path.toReversed()) props[`${name}Capture`]?.({ nativeEvent });
    for (const props of path) props[name]?.({ nativeEvent });
  };
}

/** Hands on the pointer surface that emit only what each native source really does. */
export function nativeHands({
  pointerEvents = true,
  penType = 'pen',
  wait = waitInReact,
  emit = async (events) => {
    act(events);
    await wait(16);
  },
} = {}) {
  const down = new Map();
  const send = pointerEventsTo(screen.getByTestId('pointer-surface'));
  const { handlers } = getByGestureTestId('touches');
  let firstType;
  const pointerEvent = (name, id, spot) => {
    if (pointerEvents) send(name, id, id === PEN_ID ? penType : 'touch', spot);
  };
  const touchEvent = (handler, spots) => {
    const changedTouches = spots.map(([id, { x, y }]) => ({
      id,
      x,
      y: y - TOOLBAR,
      absoluteX: x,
      absoluteY: y,
    }));
    handlers[handler](
      { changedTouches, numberOfTouches: down.size, pointerType: firstType },
      { fail() {} },
    );
  };
  const land = (id, spot) =>
    emit(() => {
      const stylus = penType === 'pen' ? PointerType.STYLUS : PointerType.OTHER;
      if (down.size === 0) firstType = id === PEN_ID ? stylus : PointerType.TOUCH;
      down.set(id, spot);
      // The two sources reach React Native's thread in either order.
      if (Platform.OS === 'ios') pointerEvent('onPointerDown', id, spot);
      touchEvent('onTouchesDown', [[id, spot]]);
      jest.runAllTicks();
      if (Platform.OS !== 'ios') pointerEvent('onPointerDown', id, spot);
    });
  const move = (spots) =>
    emit(() => {
      const moved = Object.entries(spots).map(([id, spot]) => [Number(id), spot]);
      for (const [id, spot] of moved) down.set(id, spot);
      // Moves are merged into the last: on iOS of those that moved, on Android of all that are down.
      pointerEvent('onPointerMove', ...(Platform.OS === 'ios' ? moved : [...down]).at(-1));
      touchEvent('onTouchesMove', moved);
    });
  const lift = (handler, ids) =>
    emit(() => {
      const spots = ids.map((id) => [id, down.get(id)]);
      for (const id of ids) down.delete(id);
      touchEvent(handler, spots);
    });
  const sweep = async (paths) => {
    for (const [id, path] of paths) await land(id, path[0]);
    for (let step = 1; step < paths[0][1].length; step++)
      await move(Object.fromEntries(paths.map(([id, path]) => [id, path[step]])));
    for (const [id] of paths) await lift('onTouchesUp', [id]);
  };
  return {
    wait,
    pen: {
      hover: (spot) => emit(() => pointerEvent('onPointerMove', PEN_ID, spot)),
      down: (spot) => land(PEN_ID, spot),
      move: (spot) => move({ [PEN_ID]: spot }),
      up: () => lift('onTouchesUp', [PEN_ID]),
      draw: (path) => sweep([[PEN_ID, path]]),
    },
    fingers: {
      down: land,
      move,
      up: (id) => lift('onTouchesUp', [id]),
      cancel: () => lift('onTouchesCancelled', [...down.keys()]),
      sweep: (...paths) => sweep([...paths.entries()]),
    },
  };
}
