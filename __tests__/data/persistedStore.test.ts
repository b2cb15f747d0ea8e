import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from '@/schema/zod';
import { windows } from '@/platform/windows/windows';
import { persistedStore, persistedStoresLoaded } from '@/store/persistedStore';

const schema = z.object({
  sync: z.catch(z.boolean(), false),
  paper: z.catch(z.string(), 'ruled'),
  list: z.catch(z.array(z.number()), []),
});

const settled = () => new Promise((resolve) => setTimeout(resolve));
const stored = async () => JSON.parse(await AsyncStorage.getItem('test')).state;

/** A window, which hears of the others only when `hear` is called. */
async function newWindow() {
  const listening = jest.spyOn(windows, 'onPreferenceChange');
  const store = persistedStore('test', schema);
  const [, listener] = listening.mock.lastCall;
  await persistedStoresLoaded();
  return Object.assign(store, { hear: () => Promise.all([listener(), settled()]) });
}

beforeEach(() =>
  AsyncStorage.setItem('test', '{"state":{"sync":true,"paper":7,"list":[1]},"version":1}'),
);

test('what release 1.0 stored carries over, and a bad value costs only itself', async () => {
  expect((await newWindow()).getState()).toEqual({ sync: true, paper: 'ruled', list: [1] });
});

test('a stale window writes only the key that it changed', async () => {
  const [fresh, stale] = [await newWindow(), await newWindow()];
  fresh.setState({ sync: false });
  await settled();
  stale.setState({ paper: 'grid' });
  await settled();
  expect(await stored()).toEqual({ sync: false, paper: 'grid', list: [1] });
});

test('a window follows another without writing back, or losing a change of its own', async () => {
  const [first, second] = [await newWindow(), await newWindow()];
  const { list } = second.getState();
  first.setState({ sync: false });
  await settled();
  jest.mocked(AsyncStorage.setItem).mockClear();
  await Promise.all([second.hear(), second.setState({ paper: 'grid' })]);
  expect(second.getState()).toEqual({ sync: false, paper: 'grid', list });
  expect(second.getState().list).toBe(list);
  await first.hear();
  expect(first.getState()).toEqual(second.getState());
  expect(AsyncStorage.setItem).toHaveBeenCalledTimes(1);
});

test.each(['{"state', 'null'])('a failed write goes with the next, even over %s', async (junk) => {
  await AsyncStorage.setItem('test', junk);
  const store = await newWindow();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('QuotaExceededError'));
  store.setState({ sync: true });
  await settled();
  store.setState({ paper: 'grid' });
  await settled();
  expect(await stored()).toEqual({ sync: true, paper: 'grid' });
});
