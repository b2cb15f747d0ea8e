import { AppState } from 'react-native';
import { backgroundSlices, setPenDown } from '@/platform/scheduling/timeSlices';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Whether a pause after 100 ms of work lets that work go on before any timer has run. */
async function goesStraightOn() {
  const pause = backgroundSlices();
  jest.setSystemTime(Date.now() + 100);
  const goOn = jest.fn();
  void pause().then(goOn);
  for (let turn = 0; turn < 10; turn++) await Promise.resolve();
  return goOn.mock.calls.length > 0;
}

test('long work lets input through, but not so often in a hidden tab, where timers are slow', async () => {
  AppState.currentState = 'active';
  expect(await goesStraightOn()).toBe(false);
  AppState.currentState = 'background';
  expect(await goesStraightOn()).toBe(true);
});

test('long work waits for the pen to lift', async () => {
  const goOn = jest.fn();
  setPenDown(true);
  void backgroundSlices()().then(goOn);
  await jest.advanceTimersByTimeAsync(5000);
  expect(goOn).not.toHaveBeenCalled();
  setPenDown(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(goOn).toHaveBeenCalled();
});
