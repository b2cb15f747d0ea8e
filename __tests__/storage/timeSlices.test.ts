import { AppState } from 'react-native';
import { backgroundSlices, setPenDown, timeSlices } from '@/platform/scheduling/timeSlices';
import { inSlices, LONG_STEP_NEXT, WORK_PER_PAUSE } from '@/work/steps';

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
});
afterEach(async () => {
  await jest.runAllTimersAsync();
  jest.useRealTimers();
});

const workFor = (ms: number) => jest.setSystemTime(Date.now() + ms);

async function finishTask() {
  for (let turn = 0; turn < 10; turn++) await Promise.resolve();
}

/** Whether a pause after 100 ms of work lets that work go on before any timer has run. */
async function goesStraightOn() {
  const pause = backgroundSlices();
  workFor(100);
  const goOn = jest.fn();
  void pause().then(goOn);
  await finishTask();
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

test('work that starts inside other work gets only the rest of its slice', async () => {
  const goOn = jest.fn();
  timeSlices();
  workFor(3);
  const inner = timeSlices();
  workFor(3);
  void inner().then(goOn);
  await finishTask();
  expect(goOn).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(0);
  expect(goOn).toHaveBeenCalled();
});

test('each piece of waiting work goes on in a task of its own, once the thread is idle', async () => {
  const [whenIdle, goOn] = [[], jest.fn()];
  const pauses = [timeSlices()];
  globalThis.requestIdleCallback = (task) => whenIdle.push(task);
  pauses.push(timeSlices());
  workFor(100);
  for (const pause of pauses) void pause().then(goOn);
  for (const count of [1, 2]) {
    for (const task of whenIdle.splice(0)) task();
    await finishTask();
    expect(goOn).toHaveBeenCalledTimes(count);
  }
  delete globalThis.requestIdleCallback;
});

test('the pen waits for one piece of waiting work, however many there are', async () => {
  const order = [];
  const pauses = [timeSlices(), timeSlices(), timeSlices()];
  workFor(100);
  for (const pause of pauses) void pause().then(() => order.push('work'));
  setTimeout(() => order.push('pen'));
  await jest.runAllTimersAsync();
  expect(order).toEqual(['work', 'pen', 'work', 'work']);
});

test('a step that is known to be long waits for a slice of its own', async () => {
  const done = [];
  function* steps() {
    workFor(2);
    yield WORK_PER_PAUSE;
    done.push('short');
    yield LONG_STEP_NEXT;
    done.push('long');
  }
  void inSlices(steps(), backgroundSlices());
  for (let turn = 0; turn < 3; turn++) await finishTask();
  expect(done).toEqual(['short']);
  await jest.advanceTimersByTimeAsync(0);
  expect(done).toEqual(['short', 'long']);
});
