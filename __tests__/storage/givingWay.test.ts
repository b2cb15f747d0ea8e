import { AppState } from 'react-native';
import { givingWayToPen, holdUpkeep } from '../../src/store/givingWay';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Whether a pause after 100 ms of work lets that work go on before any timer has run. */
async function goesStraightOn() {
  const pause = givingWayToPen();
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
  holdUpkeep(true);
  void givingWayToPen()().then(goOn);
  await jest.advanceTimersByTimeAsync(5000);
  expect(goOn).not.toHaveBeenCalled();
  holdUpkeep(false);
  await jest.advanceTimersByTimeAsync(0);
  expect(goOn).toHaveBeenCalled();
});
