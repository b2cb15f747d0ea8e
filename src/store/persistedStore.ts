import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodMiniType } from 'zod/mini';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const hydrations: Promise<void>[] = [];
const resets: (() => void)[] = [];

/**
 * A store kept in AsyncStorage, for preferences and never for writing. Every field of `schema`
 * must `catch` to its default, so that one bad value costs only itself.
 */
export function persistedStore<State>(name: string, schema: ZodMiniType<State>) {
  const store = create<State>()(
    persist(() => schema.parse({}), {
      name,
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, defaults) => schema.safeParse(stored).data ?? defaults,
      skipHydration: true,
    }),
  );
  hydrations.push(Promise.resolve(store.persist.rehydrate()));
  resets.push(() => store.setState(schema.parse({}), true));
  return store;
}

export async function persistedStoresLoaded(): Promise<void> {
  await Promise.all(hydrations);
}

export async function clearPersistedStores(): Promise<void> {
  resets.forEach((reset) => reset());
  await AsyncStorage.multiRemove(await AsyncStorage.getAllKeys());
}
