import { act, renderHook } from '@testing-library/react-native';
import { useViewportValue } from '@/gestures/useViewportValue';

test('a delayed value catches up with fingers that pause, and at once when they lift', async () => {
  jest.useFakeTimers();
  let state = { scale: 1, gesture: null, animation: null };
  let announce;
  const viewport = {
    state: { get: () => state },
    subscribe: (listener) => void (announce = listener),
  };
  const change = (to) =>
    act(() => {
      state = { ...state, ...to };
      announce();
    });
  const { result } = await renderHook(() =>
    useViewportValue(viewport, ({ scale }) => scale, 0, { delayWhileMoving: 100 }),
  );

  await change({ scale: 2, gesture: {} });
  await change({ scale: 3 });
  expect(result.current).toBe(1);
  await act(() => jest.advanceTimersByTime(100));
  expect(result.current).toBe(3);
  await change({ scale: 4, gesture: null });
  expect(result.current).toBe(4);
});
