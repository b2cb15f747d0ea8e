import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodMiniType } from '@/schema/zod';
import { create } from 'zustand';
import { TaskQueue } from '@/platform/scheduling/taskQueue';
import { windows } from '@/platform/windows/windows';

const hydrations: Promise<void>[] = [];
const resets: (() => Promise<void>)[] = [];

/** The fields of `now` that differ from those of `before`. */
function changedFields<State extends object>(before: State, now: State): Partial<State> {
  const differs = ([key, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(before[key as keyof State]);
  return Object.fromEntries(Object.entries(now).filter(differs)) as Partial<State>;
}

async function storedFields(name: string): Promise<object> {
  const json = await AsyncStorage.getItem(name);
  try {
    return { ...(JSON.parse(json ?? '{}') as { state?: object }).state };
  } catch {
    return {};
  }
}

/**
 * A store kept in AsyncStorage, for preferences and never for writing. Every field of `schema`
 * must `catch` to its default, so that one bad value costs only itself.
 *
 * A window writes only the fields that it changed, and follows what the others write. zustand's
 * `persist` writes the whole state, with which a stale window would undo their changes.
 */
export function persistedStore<State extends object>(name: string, schema: ZodMiniType<State>) {
  const store = create<State>(() => schema.parse({}));
  const queue = new TaskQueue();
  /** Oldest first. After a failed write they wait for the next. */
  const unwritten: Partial<State>[] = [];
  const withUnwritten = (stored: object): object => Object.assign(stored, ...unwritten);
  let adopted: State | undefined;

  /** Changes the state without writing it. Fields that are equal keep their identity. */
  function adopt(fields: object): void {
    const state = store.getState();
    adopted = { ...state, ...changedFields(state, schema.parse(fields)) };
    store.setState(adopted, true);
  }

  async function write(): Promise<void> {
    if (unwritten.length === 0) return;
    const state = withUnwritten(await storedFields(name));
    const count = unwritten.length;
    await AsyncStorage.setItem(name, JSON.stringify({ state, version: 1 }));
    unwritten.splice(0, count);
  }

  const load = () =>
    queue.run(async () => adopt(withUnwritten(await storedFields(name)))).catch(() => {});

  store.subscribe((now, before) => {
    const changed = now === adopted ? {} : changedFields(before, now);
    if (Object.keys(changed).length === 0) return;
    unwritten.push(changed);
    queue.run(write).catch(() => {});
  });
  windows.onPreferenceChange(name, () => void load());
  hydrations.push(load());
  resets.push(() =>
    queue.run(() => {
      unwritten.length = 0;
      adopt({});
    }),
  );
  return store;
}

export async function persistedStoresLoaded(): Promise<void> {
  await Promise.all(hydrations);
}

export async function clearPersistedStores(): Promise<void> {
  await Promise.all(resets.map((reset) => reset()));
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
